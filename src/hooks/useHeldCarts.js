import HeldCartsSheet from '../components/pos/HeldCartsSheet';
import { useCurrentBooth } from '../context/BoothContext';
import { useOpenOverlay } from '../context/OverlayContext';
import { listHeldCarts } from '../db/carts';
import { isCartEmpty } from '../domain/cart';
import { useDatabaseQuery } from './useDatabaseQuery';

/** Returns the open booth's `heldCartCount`, and `openHeldCarts()` to list them. */
export function useHeldCarts({ catalog, cartStore, cartActions }) {
  const boothId = useCurrentBooth().id;
  const openOverlay = useOpenOverlay();
  const { data: heldCarts } = useDatabaseQuery(listHeldCarts, { boothId });

  function openHeldCarts() {
    const hasCurrentCart = !isCartEmpty(cartStore.getState());
    openOverlay(HeldCartsSheet, { boothId, catalog, hasCurrentCart, onResume: cartActions.resumeCart });
  }

  return { heldCartCount: heldCarts?.length ?? 0, openHeldCarts };
}
