import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import ConfirmSheet from '../components/ConfirmSheet';
import { MAX_LINE_QTY } from '../constants/limits';
import { useOpenOverlay } from '../context/OverlayContext';
import { useServices } from '../context/ServicesContext';
import { useToastActions } from '../context/ToastContext';
import { holdCurrentCart, resumeHeldCart } from '../db/carts';
import {
  allowOverselling,
  changeLineQty,
  createCart,
  getLineQty,
  isCartEmpty,
  mergeCarts,
  needsSoldOutWarning,
} from '../domain/cart';
import { useDatabaseWrite } from './useDatabaseWrite';

/** Returns the seller's actions on the current cart. Their identity is stable, so memoized tiles can take them. */
export function useCartActions({ boothId, cartStore }) {
  const { t } = useTranslation();
  const { createId, haptics } = useServices();
  const { showToast } = useToastActions();
  const openOverlay = useOpenOverlay();
  const writeDatabase = useDatabaseWrite();

  return useMemo(() => {
    function changeQty(product, qtyDelta) {
      cartStore.updateState((cart) => changeLineQty(cart, product.id, qtyDelta));
      haptics.playTap();
    }

    function addUnit(product) {
      const cart = cartStore.getState();
      const qty = getLineQty(cart, product.id);

      if (qty === MAX_LINE_QTY) showToast({ tone: 'warning', title: t('cart.qtyLimit', { maxQty: MAX_LINE_QTY }) });
      else if (needsSoldOutWarning(cart, product)) addSoldOutUnit(product, qty);
      else changeQty(product, 1);
    }

    async function addSoldOutUnit(product, qty) {
      const isConfirmed = await openOverlay(ConfirmSheet, {
        title: t('tile.soldOut'),
        message: t(qty === 0 ? 'pos.soldOut.noStock' : 'pos.soldOut.allInCart', { name: product.name }),
        confirmLabel: t('pos.soldOut.confirm'),
      });
      if (!isConfirmed) return;
      cartStore.updateState((cart) => allowOverselling(cart, product.id));
      changeQty(product, 1);
    }

    function removeUnit(product) {
      changeQty(product, -1);
    }

    function clearCart() {
      const clearedCart = cartStore.getState();
      cartStore.updateState(() => createCart(createId()));
      showToast({
        title: t('cart.cleared'),
        actionLabel: t('common.undo'),
        onAction: () => cartStore.updateState((cart) => mergeCarts(cart, clearedCart)),
      });
    }

    /** Resolves with whether the cart was held. */
    async function holdCart() {
      const isHeld = await cartStore.commitState(async (cart) => {
        if (isCartEmpty(cart)) return cart;
        const { isSaved } = await writeDatabase(holdCurrentCart, { boothId, cart });
        return isSaved ? createCart(createId()) : cart;
      });
      if (isHeld) showToast({ title: t('heldCarts.heldTitle'), message: t('heldCarts.heldMessage') });
      return isHeld;
    }

    /** Resolves with whether the cart was resumed. A current cart with lines is held in exchange. */
    function resumeCart(cartId) {
      return cartStore.commitState(async (currentCart) => {
        const { isSaved, result } = await writeDatabase(resumeHeldCart, { boothId, cartId, currentCart });
        return isSaved ? result : currentCart;
      });
    }

    return { addUnit, removeUnit, clearCart, holdCart, resumeCart };
  }, [boothId, cartStore, createId, haptics, openOverlay, showToast, t, writeDatabase]);
}
