import { useTranslation } from 'react-i18next';

import { useOpenOverlay } from '../../context/OverlayContext';
import { deleteHeldCart, listHeldCartsWithLaterSales } from '../../db/carts';
import { listProductsSoldOutDuringHold, summarizeCart } from '../../domain/cart';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useDatabaseWrite } from '../../hooks/useDatabaseWrite';
import BottomSheet from '../BottomSheet';
import ConfirmSheet from '../ConfirmSheet';
import NoticeBanner from '../NoticeBanner';
import QueryContent from '../QueryContent';
import HeldCartCard from './HeldCartCard';

/** `onResume(cartId)` resolves with whether the cart was resumed. */
export default function HeldCartsSheet({ boothId, catalog, hasCurrentCart, onResume, onClose }) {
  const { t } = useTranslation();
  const openOverlay = useOpenOverlay();
  const writeDatabase = useDatabaseWrite();
  const query = useDatabaseQuery(listHeldCartsWithLaterSales, { boothId });

  function confirmOverselling(products) {
    return openOverlay(ConfirmSheet, {
      title: t('tile.soldOut'),
      message: t('pos.soldOut.duringHold', { names: products.map((product) => product.name).join(', ') }),
      confirmLabel: t('pos.soldOut.confirm'),
    });
  }

  async function resumeCart(cart) {
    const soldOutProducts = listProductsSoldOutDuringHold(cart, catalog);
    if (soldOutProducts.length > 0 && !(await confirmOverselling(soldOutProducts))) return;
    if (await onResume(cart.id)) onClose();
  }

  async function discardCart(cartId) {
    const isConfirmed = await openOverlay(ConfirmSheet, {
      icon: 'trash',
      tone: 'error',
      title: t('heldCarts.discardTitle'),
      message: t('heldCarts.discardMessage'),
      confirmLabel: t('heldCarts.discard'),
    });
    if (!isConfirmed) return;
    const { isSaved } = await writeDatabase(deleteHeldCart, { boothId, cartId });
    if (isSaved && query.data.length === 1) onClose();
  }

  return (
    <BottomSheet title={t('heldCarts.title')}>
      {hasCurrentCart && <NoticeBanner icon="swap-vertical" tone="info" message={t('heldCarts.swapNotice')} />}
      <QueryContent query={query}>
        {(heldCarts) =>
          heldCarts.map((cart) => (
            <HeldCartCard
              key={cart.id}
              heldAt={cart.heldAt}
              summary={summarizeCart(cart, catalog)}
              onResume={() => resumeCart(cart)}
              onDiscard={() => discardCart(cart.id)}
            />
          ))
        }
      </QueryContent>
    </BottomSheet>
  );
}
