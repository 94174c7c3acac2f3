import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { DOUBLE_TAP_TIMEOUT_MS } from '../../constants/limits';
import { durations } from '../../constants/theme';
import { useCartSummary } from '../../hooks/useCartStore';
import { useSheetContentWidth } from '../../hooks/useSheetContentWidth';
import BottomSheet from '../BottomSheet';
import CartFooter from './CartFooter';
import CartHeader from './CartHeader';
import CartLineList from './CartLineList';

/** The cart's lines on a phone. It closes when the cart becomes empty. */
export default function CartSheet({ catalog, cartStore, cartActions, onCheckout, onClose }) {
  const { t } = useTranslation();
  const summary = useCartSummary(cartStore, catalog);
  const contentWidth = useSheetContentWidth();
  const isEmpty = summary.unitCount === 0;

  useEffect(() => {
    if (isEmpty) onClose();
  }, [isEmpty, onClose]);

  // Confirm takes the position of this sheet's Checkout button, so the sheet stays mounted to absorb a second tap.
  function openCheckout() {
    setTimeout(onClose, DOUBLE_TAP_TIMEOUT_MS - durations.exitMs);
    setTimeout(onCheckout, DOUBLE_TAP_TIMEOUT_MS);
  }

  return (
    <BottomSheet
      label={t('cart.title')}
      isScrollable={false}
      header={<CartHeader summary={summary} onClear={cartActions.clearCart} />}
      footer={
        <CartFooter
          total={summary.total}
          contentWidth={contentWidth}
          onHold={cartActions.holdCart}
          onCheckout={openCheckout}
        />
      }
    >
      <CartLineList summary={summary} contentWidth={contentWidth} cartActions={cartActions} />
    </BottomSheet>
  );
}
