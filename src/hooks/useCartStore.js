import { useEffect, useMemo, useState, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentBooth } from '../context/BoothContext';
import { useDatabase } from '../context/DatabaseContext';
import { useServices } from '../context/ServicesContext';
import { useToastActions } from '../context/ToastContext';
import { saveCurrentCart } from '../db/carts';
import {
  createCart,
  getLineQty,
  isCartEmpty,
  listUnavailableProductIds,
  removeLines,
  summarizeCart,
} from '../domain/cart';
import { describeError } from '../utils/AppError';
import { createPersistedStore } from '../utils/createPersistedStore';
import { useStoreState } from './useValueStore';

/**
 * Returns the store of the booth's current cart, which starts as `storedCart` and drops lines that leave `catalog`.
 * A cart change never re-renders the caller: components subscribe with the hooks below.
 */
export function useCartStore({ boothId, storedCart, catalog }) {
  const { t } = useTranslation();
  const { createId } = useServices();
  const { showToast } = useToastActions();
  const database = useDatabase();
  const { readOnlyReason } = useCurrentBooth();

  const [cartStore] = useState(() =>
    createPersistedStore({
      initialState: storedCart ?? createCart(createId()),
      saveState: (cart) => database.runMutation(saveCurrentCart, { boothId, cart }, { isSilent: true }),
      onSaveError: (error) => {
        // A checkout that outlives the plan can still change its cart, which then stays in memory.
        if (error.code === 'booth_read_only') return;
        showToast({ tone: 'error', title: t('cart.notStored'), message: describeError(t, error) });
      },
    }),
  );

  useEffect(() => {
    // A read-only booth cannot store the removal, so the notice would repeat on every visit.
    if (readOnlyReason) return undefined;

    function removeUnavailableLines() {
      const productIds = listUnavailableProductIds(cartStore.getState(), catalog);
      if (productIds.length === 0) return;
      cartStore.updateState((cart) => removeLines(cart, productIds));
      showToast({
        tone: 'warning',
        title: t('cart.removedTitle', { count: productIds.length }),
        message: t('cart.removedMessage'),
      });
    }

    removeUnavailableLines();
    return cartStore.subscribe(removeUnavailableLines);
  }, [cartStore, catalog, readOnlyReason, showToast, t]);

  return cartStore;
}

/** Re-renders only when the product's own qty changes. */
export function useLineQty(cartStore, productId) {
  return useSyncExternalStore(cartStore.subscribe, () => getLineQty(cartStore.getState(), productId));
}

export function useIsCartEmpty(cartStore) {
  return useSyncExternalStore(cartStore.subscribe, () => isCartEmpty(cartStore.getState()));
}

export function useCartSummary(cartStore, catalog) {
  const cart = useStoreState(cartStore);
  return useMemo(() => summarizeCart(cart, catalog), [cart, catalog]);
}
