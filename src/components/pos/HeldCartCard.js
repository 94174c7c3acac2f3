import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { palette, radii, sizes, space } from '../../constants/theme';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useToday } from '../../hooks/useToday';
import { toDay } from '../../utils/dates';
import { formatWon } from '../../utils/money';
import ActionButton from '../ActionButton';
import AppText from '../AppText';
import MoneyText from '../MoneyText';
import StatusBadge from '../StatusBadge';

export default function HeldCartCard({ heldAt, summary, onResume, onDiscard }) {
  const { t } = useTranslation();
  const formatDateAs = useDateFormatter();
  const today = useToday();
  const heldTime = formatDateAs(toDay(heldAt) === today ? 'time' : 'dateTime', heldAt);
  const cartName = `${formatWon(summary.total)}, ${heldTime}`;
  const hasLines = summary.lines.length > 0;

  return (
    <View style={styles.card}>
      <View style={styles.heading}>
        <MoneyText amount={summary.total} variant="title" />
        <StatusBadge icon="time-outline" tone="warning" label={heldTime} />
      </View>
      <AppText variant="small" color={palette.secondary} numberOfLines={2}>
        {hasLines
          ? summary.lines.map(({ product, qty }) => `${product.name} ×${qty}`).join(', ')
          : t('heldCarts.unavailable')}
      </AppText>
      <View style={styles.actions}>
        <ActionButton
          variant="neutral"
          label={t('heldCarts.discard')}
          aria-label={`${t('heldCarts.discard')}, ${cartName}`}
          onPress={onDiscard}
          style={styles.action}
        />
        <ActionButton
          label={t('heldCarts.resume')}
          aria-label={`${t('heldCarts.resume')}, ${cartName}`}
          disabled={!hasLines}
          onPress={onResume}
          style={styles.action}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, padding: space.lg, borderWidth: 1, borderColor: palette.divider, borderRadius: radii.card },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  actions: { flexDirection: 'row', gap: space.sm, marginTop: space.sm },
  action: { flex: 1, minHeight: sizes.touchTarget, paddingHorizontal: space.sm },
});
