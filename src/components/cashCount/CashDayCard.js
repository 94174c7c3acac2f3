import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { space } from '../../constants/theme';
import { useOpenOverlay } from '../../context/OverlayContext';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import ActionButton from '../ActionButton';
import AppText from '../AppText';
import CalculationPanel from '../CalculationPanel';
import SurfaceCard from '../SurfaceCard';
import CashCountSheet from './CashCountSheet';
import CashFloatSheet from './CashFloatSheet';
import CashResultPanel from './CashResultPanel';

/** `cashDay` and `previousCashDay`, which is undefined for the first day, come from `getCashCountOverview`. */
export default function CashDayCard({ booth, cashDay, previousCashDay, isToday }) {
  const { t } = useTranslation();
  const openOverlay = useOpenOverlay();
  const formatDateAs = useDateFormatter();
  const { day, cashFloat, cashRevenue, expectedTotal, countedTotal, difference } = cashDay;
  const dateLabel = formatDateAs('weekdayDate', day);
  const isCounted = countedTotal !== null;
  const sheetProps = { boothId: booth.id, cashDay, dateLabel };

  return (
    <SurfaceCard style={styles.card}>
      <AppText role="heading" weight="bold">
        {isToday ? `${t('common.today')} · ${dateLabel}` : dateLabel}
      </AppText>
      <CalculationPanel
        terms={[
          { label: t('cashCount.cashFloat'), amount: cashFloat },
          { operator: '+', label: t('cashCount.cashRevenue'), amount: cashRevenue },
        ]}
        result={{ label: t('cashCount.expectedTotal'), amount: expectedTotal }}
      />
      {isCounted && <CashResultPanel countedTotal={countedTotal} difference={difference} />}
      {!booth.readOnlyReason && (
        <View style={styles.actions}>
          <ActionButton
            variant="neutral"
            label={t('cashCount.setFloat')}
            onPress={() => openOverlay(CashFloatSheet, { ...sheetProps, previousCashDay })}
            style={styles.action}
          />
          <ActionButton
            variant={isCounted || cashRevenue === 0 ? 'secondary' : 'primary'}
            label={t(isCounted ? 'cashCount.editCount' : 'cashCount.countCash')}
            onPress={() => openOverlay(CashCountSheet, sheetProps)}
            style={styles.action}
          />
        </View>
      )}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md },
  actions: { flexDirection: 'row', gap: space.sm },
  action: { flex: 1, paddingHorizontal: space.sm },
});
