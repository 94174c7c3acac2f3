import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { palette, sizes, space } from '../../constants/theme';
import { useCartSummary } from '../../hooks/useCartStore';
import { useHeldCarts } from '../../hooks/useHeldCarts';
import AppText from '../AppText';
import IconCircle from '../IconCircle';
import CartFooter from './CartFooter';
import CartHeader from './CartHeader';
import CartLineList from './CartLineList';
import HeldCartsButton from './HeldCartsButton';

const CONTENT_WIDTH = sizes.sideCartWidth - 2 * space.page;

/** The cart on a tablet, beside the grid. */
export default function SideCart({ catalog, cartStore, cartActions, isReadOnly, onCheckout }) {
  const { t } = useTranslation();
  const summary = useCartSummary(cartStore, catalog);
  const { heldCartCount, openHeldCarts } = useHeldCarts({ catalog, cartStore, cartActions });
  const canCheckOut = summary.unitCount > 0 && !isReadOnly;

  return (
    <View style={styles.panel}>
      <View style={styles.section}>
        <CartHeader summary={canCheckOut ? summary : null} onClear={cartActions.clearCart}>
          {heldCartCount > 0 && !isReadOnly && <HeldCartsButton cartCount={heldCartCount} onPress={openHeldCarts} />}
        </CartHeader>
      </View>
      {canCheckOut ? (
        <CartLineList summary={summary} contentWidth={CONTENT_WIDTH} cartActions={cartActions} />
      ) : (
        <View style={styles.placeholder}>
          <IconCircle icon={isReadOnly ? 'lock-closed-outline' : 'cart-outline'} tone="neutral" size={64} />
          <AppText color={palette.muted} isCentered>
            {t(isReadOnly ? 'pos.readOnly' : 'cart.emptyHint')}
          </AppText>
        </View>
      )}
      <View style={styles.section}>
        <CartFooter
          total={canCheckOut ? summary.total : 0}
          contentWidth={CONTENT_WIDTH}
          disabled={!canCheckOut}
          onHold={cartActions.holdCart}
          onCheckout={onCheckout}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    width: sizes.sideCartWidth,
    gap: space.sm,
    paddingVertical: space.md,
    borderLeftWidth: 1,
    borderLeftColor: palette.divider,
    backgroundColor: palette.card,
  },
  section: { paddingHorizontal: space.page },
  placeholder: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: space.md, padding: space.xl },
});
