import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { elevations, palette, radii, sizes, space } from '../../constants/theme';
import { useOpenOverlay } from '../../context/OverlayContext';
import { useViewport } from '../../context/ViewportContext';
import { useIsCartEmpty } from '../../hooks/useCartStore';
import { useHeldCarts } from '../../hooks/useHeldCarts';
import ActionButton from '../ActionButton';
import CartSheet from './CartSheet';
import CartSummaryButton from './CartSummaryButton';
import HeldCartsButton from './HeldCartsButton';

const CHECKOUT_WIDTH_RATIO = 0.48;

/** The cart on a phone. Its height never changes, so the grid above it stays still. */
export default function CartBar({ catalog, cartStore, cartActions, isReadOnly, onCheckout }) {
  const { t } = useTranslation();
  const viewport = useViewport();
  const openOverlay = useOpenOverlay();
  const isEmpty = useIsCartEmpty(cartStore);
  const { heldCartCount, openHeldCarts } = useHeldCarts({ catalog, cartStore, cartActions });

  const canCheckOut = !isEmpty && !isReadOnly;
  const hasHeldCarts = heldCartCount > 0 && !isReadOnly;
  const sharedWidth = viewport.width - 2 * space.page - space.sm - (hasHeldCarts ? sizes.touchTarget + space.sm : 0);
  const checkoutWidth = Math.round(sharedWidth * CHECKOUT_WIDTH_RATIO);

  return (
    <View style={styles.bar}>
      <CartSummaryButton
        catalog={catalog}
        cartStore={cartStore}
        isReadOnly={isReadOnly}
        width={sharedWidth - checkoutWidth}
        onPress={() => openOverlay(CartSheet, { catalog, cartStore, cartActions, onCheckout })}
      />
      {hasHeldCarts && <HeldCartsButton cartCount={heldCartCount} onPress={openHeldCarts} />}
      <View style={{ width: checkoutWidth }}>
        <ActionButton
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
  checkout: { paddingHorizontal: space.xs },
});
