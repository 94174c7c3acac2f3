import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { palette, space } from '../../constants/theme';
import { useViewport } from '../../context/ViewportContext';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { formatWon } from '../../utils/money';
import AppText from '../AppText';
import CardSegment from '../CardSegment';
import MoneyText from '../MoneyText';
import PressableArea from '../PressableArea';
import StatusBadge from '../StatusBadge';
import SaleIcon from './SaleIcon';

const MAX_TOTAL_WIDTH_RATIO = 0.34;

function SaleRow({ sale, isFirst, isLast, onPress }) {
  const { t } = useTranslation();
  const { width } = useViewport();
  const formatDateAs = useDateFormatter();

  const isVoided = sale.status === 'voided';
  const linesText = sale.lines.map(describeLine).join(', ');
  const paymentText = `${formatDateAs('time', sale.createdAt)} · ${t(`methods.${sale.method}`)}`;
  const nameParts = [linesText, paymentText, formatWon(sale.total), isVoided && t('records.voided')];

  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <PressableArea aria-label={nameParts.filter(Boolean).join(', ')} onPress={() => onPress(sale)} style={styles.row}>
        <SaleIcon sale={sale} />
        <View style={styles.text}>
          <AppText weight="semibold" numberOfLines={1} style={isVoided && styles.voided}>
            {linesText}
          </AppText>
          <View style={styles.payment}>
            <AppText variant="small" color={palette.muted} style={styles.paymentText}>
              {paymentText}
            </AppText>
            {isVoided && <StatusBadge tone="error" label={t('records.voided')} style={styles.badge} />}
          </View>
        </View>
        <MoneyText amount={sale.total} maxWidth={width * MAX_TOTAL_WIDTH_RATIO} style={isVoided && styles.voided} />
      </PressableArea>
    </CardSegment>
  );
}

export default memo(SaleRow);

function describeLine({ nameSnapshot, qty }) {
  return qty === 1 ? nameSnapshot : `${nameSnapshot} ×${qty}`;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.sm + 2 },
  text: { flex: 1 },
  payment: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.xs },
  paymentText: { maxWidth: '100%' },
  // As tall as the text beside it, so that a void does not move the rows below.
  badge: { paddingVertical: 2 },
  voided: { color: palette.muted, textDecorationLine: 'line-through' },
});
