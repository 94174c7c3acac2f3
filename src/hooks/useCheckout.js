import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import CheckoutSheet from '../components/checkout/CheckoutSheet';
import { useDatabase } from '../context/DatabaseContext';
import { useOpenOverlay } from '../context/OverlayContext';
import { useServices } from '../context/ServicesContext';
import { useToastActions } from '../context/ToastContext';
import { voidSale } from '../db/saleCorrections';
import { insertSale } from '../db/sales';
import { createCart, isCartEmpty, mergeCarts } from '../domain/cart';
import { describeError } from '../utils/AppError';
import { formatWon } from '../utils/money';
import { useDatabaseWrite } from './useDatabaseWrite';
import { useValueStore } from './useValueStore';

// Checkout opens only in a writable booth. It may then finish, and be undone, even if the plan lapses meanwhile.
const OPEN_CHECKOUT_WRITE_OPTIONS = { isReadOnlyExempt: true };

/** Returns `openCheckout()`, which takes payment for the current cart, saves the sale and offers Undo. */
export function useCheckout({ booth, catalog, cartStore, cartActions }) {
  const { t } = useTranslation();
  const { createId, haptics } = useServices();
  const { showToast, hideToast } = useToastActions();
  const navigation = useNavigation();
  const openOverlay = useOpenOverlay();
  const database = useDatabase();
  const writeDatabase = useDatabaseWrite();
  // Checkout can open while an edit of a price or of the account details is still loading.
  const boothStore = useValueStore(booth);
  const catalogStore = useValueStore(catalog);
  const boothId = booth.id;

  /** Resolves with whether the sale was saved. */
  function saveSale({ saleId, lines, method, received }) {
    // During a slow write, the previous sale's Undo would be mistaken for this sale's.
    hideToast();
    return cartStore.commitState(async (cart) => {
      if (cart.id !== saleId) return cart;
      const params = { boothId, saleId, lines, method, received };
      const { isSaved, result: sale } = await writeDatabase(insertSale, params, OPEN_CHECKOUT_WRITE_OPTIONS);
      if (!isSaved) return cart;

      haptics.playSuccess();
      showToast({
        title: t('checkout.saved'),
        message: describePayment(t, sale),
        actionLabel: t('common.undo'),
        onAction: () => undoSale(cart),
      });
      return createCart(createId());
    });
  }

  async function undoSale(soldCart) {
    try {
      await database.runMutation(voidSale, { boothId, saleId: soldCart.id }, OPEN_CHECKOUT_WRITE_OPTIONS);
    } catch (error) {
      // The usual "Nothing was saved" would read as a successful Undo.
      showToast({ tone: 'error', title: t('checkout.notUndone'), message: describeError(t, error) });
      return;
    }

    const refillsCart = isCartEmpty(cartStore.getState());
    if (refillsCart) cartStore.updateState((cart) => mergeCarts(cart, soldCart));
    showToast({ title: t('checkout.undone'), message: refillsCart ? t('checkout.cartRefilled') : undefined });
  }

  return function openCheckout() {
    if (isCartEmpty(cartStore.getState())) return;
    openOverlay(CheckoutSheet, {
      boothStore,
      catalogStore,
      cartStore,
      onConfirm: saveSale,
      onHold: cartActions.holdCart,
      onEditTransferDetails: () => navigation.navigate('TransferDetails', { boothId }),
    });
  };
}

function describePayment(t, { method, total, change }) {
  if (method === 'cash') return t('checkout.changeDue', { amount: change });
  return `${t(`methods.${method}`)} · ${formatWon(total)}`;
}
