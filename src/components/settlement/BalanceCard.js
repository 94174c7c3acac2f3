import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { palette, space } from '../../constants/theme';
import { useOpenOverlay } from '../../context/OverlayContext';
import AmountEntry from '../AmountEntry';
import AppText from '../AppText';
import BottomSheet from '../BottomSheet';
import CalculationPanel from '../CalculationPanel';
import MemberAvatar from '../MemberAvatar';
import SurfaceCard from '../SurfaceCard';
import MemberSheetHeader from './MemberSheetHeader';

/** Lists the balances of `report`. Each one opens its calculation. */
export default function BalanceCard({ report }) {
  const { t } = useTranslation();

  return (
    <SurfaceCard style={styles.card}>
      <AppText role="heading" weight="bold">
        {t('balances.title')}
      </AppText>
      <AppText variant="small" color={palette.muted}>
        {t('balances.description')}
      </AppText>
      {report.members.map((member, index) => (
        <BalanceRow key={member.id} member={member} memberBalance={report.balances[index]} />
      ))}
    </SurfaceCard>
  );
}

function BalanceRow({ member, memberBalance }) {
  const { t } = useTranslation();
  const openOverlay = useOpenOverlay();
  const { label, amount, color } = describeBalance(t, memberBalance.balance);

  return (
    <AmountEntry
      picture={<MemberAvatar member={member} size={40} />}
      label={member.name}
      description={label}
      amount={amount}
      amountColor={color}
      onPress={() => openOverlay(BalanceSheet, { member, memberBalance })}
    />
  );
}

function BalanceSheet({ member, memberBalance }) {
  const { t } = useTranslation();
  const { earned, held, expensesPaid, expenseShare, undistributedKept, balance } = memberBalance;
  const terms = [
    { label: t('balances.earned'), amount: earned },
    { operator: '−', label: t('balances.held'), amount: held },
    { operator: '+', label: t('balances.expensesPaid'), amount: expensesPaid },
    { operator: '−', label: t('balances.expenseShare'), amount: expenseShare },
  ];
  if (undistributedKept > 0) {
    terms.push({ operator: '+', label: t('settlement.undistributed'), amount: undistributedKept });
  }

  return (
    <BottomSheet label={member.name} header={<MemberSheetHeader member={member} />}>
      <CalculationPanel terms={terms} result={describeBalance(t, balance)} />
      {undistributedKept > 0 && (
        <AppText variant="small" color={palette.muted}>
          {t('balances.undistributedNote')}
        </AppText>
      )}
    </BottomSheet>
  );
}

// The label carries the sign, so the amount is never negative.
function describeBalance(t, balance) {
  if (balance > 0) return { label: t('balances.receives'), amount: balance, color: palette.success };
  if (balance < 0) return { label: t('balances.pays'), amount: -balance, color: palette.rose };
  return { label: t('balances.even'), amount: 0, color: palette.muted };
}

const styles = StyleSheet.create({
  card: { paddingBottom: space.sm },
});
