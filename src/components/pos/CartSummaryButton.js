import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { maxFontScales, palette, space } from '../../constants/theme';
import { useCartSummary } from '../../hooks/useCartStore';
import { describeCartSize } from '../../utils/cartText';
import { formatWon } from '../../utils/money';
import AppIcon from '../AppIcon';
import AppText from '../AppText';
import MoneyText from '../MoneyText';
import PressableArea from '../PressableArea';

const MemoizedAppIcon = memo(AppIcon);

/** The cart's size and total: the only part of the cart bar that re-renders on every tile tap. */
export default function CartSummaryButton({ catalog, cartStore, isReadOnly, width, onPress }) {
  const { t } = useTranslation();
  const summary = useCartSummary(cartStore, catalog);
  const hasUnits = summary.unitCount > 0 && !isReadOnly;
  const caption = hasUnits ? describeCartSize(t, summary) : t(isReadOnly ? 'pos.readOnly' : 'cart.emptyHint');
  const total = hasUnits ? summary.total : 0;

  return (
    <PressableArea
      aria-label={`${caption}, ${formatWon(total)}, ${t('cart.title')}`}
      disabled={!hasUnits}
      onPress={onPress}
      style={styles.summary}
    >
      <View style={styles.captionRow}>
        <AppText
          variant="small"
          color={palette.muted}
          numberOfLines={1}
          maxFontSizeMultiplier={maxFontScales.fixed}
          style={styles.caption}
        >
          {caption}
        </AppText>
        {hasUnits && <MemoizedAppIcon name="chevron-up" size={14} color={palette.muted} />}
      </View>
      <MoneyText amount={total} variant="figure" color={hasUnits ? palette.text : palette.muted} maxWidth={width} />
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1 },
  captionRow: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  caption: { flexShrink: 1, letterSpacing: -0.3 },
});
