import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { palette, space } from '../../constants/theme';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { formatWon } from '../../utils/money';
import AppText from '../AppText';
import CardSegment from '../CardSegment';
import MoneyText from '../MoneyText';
import PressableArea from '../PressableArea';
import { sharedStyles } from '../sharedStyles';
import StatusBadge from '../StatusBadge';
import SaleIcon from './SaleIcon';

function SaleRow({ sale, isFirst, isLast, onPress }) {
  const { t } = useTranslation();
  const formatDateAs = useDateFormatter();

  const isVoided = sale.status === 'voided';
  const linesText = sale.lines.map(describeLine).join(', ');
  const paymentText = `${formatDateAs('time', sale.createdAt)} · ${t(`methods.${sale.method}`)}`;
  const nameParts = [linesText, paymentText, formatWon(sale.total), isVoided && t('records.voided')];

  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <PressableArea aria-label={nameParts.filter(Boolean).join(', ')} onPress={() => onPress(sale)} style={styles.row}>
        <SaleIcon sale={sale} />
        <View style={sharedStyles.fill}>
          <View style={styles.summary}>
            <AppText weight="semibold" numberOfLines={1} style={[sharedStyles.fill, isVoided && styles.voided]}>
              {linesText}
            </AppText>
            <MoneyText amount={sale.total} style={isVoided && styles.voided} />
          </View>
          <View style={styles.payment}>
            <AppText variant="small" color={palette.muted} style={styles.paymentText}>
              {paymentText}
            </AppText>
            {isVoided && <StatusBadge tone="error" label={t('records.voided')} style={styles.badge} />}
          </View>
        </View>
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
  summary: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  payment: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.xs },
  paymentText: { maxWidth: '100%' },
  // As tall as the text beside it, so that a void does not move the rows below.
  badge: { paddingVertical: 2 },
  voided: { color: palette.muted, textDecorationLine: 'line-through' },
});
