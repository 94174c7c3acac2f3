import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { elevations, maxFontScales, palette, radii, sizes, space } from '../../constants/theme';
import { useOpenOverlay } from '../../context/OverlayContext';
import { useViewport } from '../../context/ViewportContext';
import { useCartSummary } from '../../hooks/useCartStore';
import { useHeldCarts } from '../../hooks/useHeldCarts';
import { describeCartSize } from '../../utils/cartText';
import { formatWon } from '../../utils/money';
import ActionButton from '../ActionButton';
import AppIcon from '../AppIcon';
import AppText from '../AppText';
import MoneyText from '../MoneyText';
import PressableArea from '../PressableArea';
import CartSheet from './CartSheet';
import HeldCartsButton from './HeldCartsButton';

const CHECKOUT_WIDTH_RATIO = 0.48;

// The bar re-renders on every tile tap, and these parts of it do not change.
const MemoizedActionButton = memo(ActionButton);
const MemoizedAppIcon = memo(AppIcon);

/** The cart on a phone. Its height never changes, so the grid above it stays still. */
export default function CartBar({ catalog, cartStore, cartActions, isReadOnly, onCheckout }) {
  const { t } = useTranslation();
  const viewport = useViewport();
  const openOverlay = useOpenOverlay();
  const summary = useCartSummary(cartStore, catalog);
  const { heldCartCount, openHeldCarts } = useHeldCarts({ catalog, cartStore, cartActions });

  const canCheckOut = summary.unitCount > 0 && !isReadOnly;
  const hasHeldCarts = heldCartCount > 0 && !isReadOnly;
  const caption = canCheckOut ? describeCartSize(t, summary) : t(isReadOnly ? 'pos.readOnly' : 'cart.emptyHint');
  const total = canCheckOut ? summary.total : 0;
  const sharedWidth = viewport.width - 2 * space.page - space.sm - (hasHeldCarts ? sizes.touchTarget + space.sm : 0);
  const checkoutWidth = Math.round(sharedWidth * CHECKOUT_WIDTH_RATIO);

  return (
    <View style={styles.bar}>
      <PressableArea
        aria-label={`${caption}, ${formatWon(total)}, ${t('cart.title')}`}
        disabled={!canCheckOut}
        onPress={() => openOverlay(CartSheet, { catalog, cartStore, cartActions, onCheckout })}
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
          {canCheckOut && <MemoizedAppIcon name="chevron-up" size={14} color={palette.muted} />}
        </View>
        <MoneyText
          amount={total}
          variant="figure"
          color={canCheckOut ? palette.text : palette.muted}
          maxWidth={sharedWidth - checkoutWidth}
        />
      </PressableArea>
      {hasHeldCarts && <HeldCartsButton cartCount={heldCartCount} onPress={openHeldCarts} />}
      <View style={{ width: checkoutWidth }}>
        <MemoizedActionButton
          label={t('checkout.title')}
          disabled={!canCheckOut}
          onPress={onCheckout}
          style={styles.checkout}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.page,
    paddingVertical: space.md,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: palette.card,
    ...elevations.bar,
  },
  summary: { flex: 1 },
  captionRow: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  caption: { flexShrink: 1, letterSpacing: -0.3 },
  checkout: { paddingHorizontal: space.xs },
});
