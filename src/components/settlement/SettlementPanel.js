import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { palette, space } from '../../constants/theme';
import { useCurrentBooth } from '../../context/BoothContext';
import { getSettlementReport } from '../../db/settlementReport';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import CashSummaryBadge from '../cashCount/CashSummaryBadge';
import Divider from '../Divider';
import ListRow from '../ListRow';
import MoneyText from '../MoneyText';
import QueryContent from '../QueryContent';
import ScrollPage from '../ScrollPage';
import SurfaceCard from '../SurfaceCard';
import BalanceCard from './BalanceCard';
import NoMembersCard from './NoMembersCard';
import PayoutCard from './PayoutCard';
import SettlementCard from './SettlementCard';

export default function SettlementPanel() {
  const navigation = useNavigation();
  const booth = useCurrentBooth();
  const reportQuery = useDatabaseQuery(getSettlementReport, { boothId: booth.id });
  const editBooth = booth.readOnlyReason ? undefined : () => navigation.navigate('BoothEditor', { boothId: booth.id });

  return (
    <QueryContent query={reportQuery}>
      {(report) => (
        <ScrollPage contentStyle={styles.content}>
          {report.members.length === 0 ? (
            <NoMembersCard revenue={report.settlement.revenue} onAddMembers={editBooth} />
          ) : (
            <SettlementCard boothId={booth.id} report={report} onEditShares={editBooth} />
          )}
          <LinkCard boothId={booth.id} expenseTotal={report.expenseTotal} />
          {report.payoutBlocker !== 'too_few_members' && <PayoutCard booth={booth} report={report} />}
          {!report.payoutBlocker && <BalanceCard report={report} />}
        </ScrollPage>
      )}
    </QueryContent>
  );
}

function LinkCard({ boothId, expenseTotal }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <SurfaceCard isList>
      <ListRow
        icon="wallet-outline"
        label={t('expenses.title')}
        onPress={() => navigation.navigate('ExpenseList', { boothId })}
      >
        <MoneyText amount={expenseTotal} variant="small" weight="regular" color={palette.muted} />
      </ListRow>
      <Divider />
      <ListRow
        icon="cash-outline"
        label={t('cashCount.title')}
        onPress={() => navigation.navigate('CashCount', { boothId })}
      >
        <CashSummaryBadge boothId={boothId} />
      </ListRow>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.md, paddingTop: space.xs },
});
