import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import HubTabLayout from '../components/HubTabLayout';
import CartBar from '../components/pos/CartBar';
import EmptyCatalog from '../components/pos/EmptyCatalog';
import ProductBrowser from '../components/pos/ProductBrowser';
import SideCart from '../components/pos/SideCart';
import TodayTotal from '../components/pos/TodayTotal';
import QueryContent from '../components/QueryContent';
import { sharedStyles } from '../components/sharedStyles';
import { useCurrentBooth } from '../context/BoothContext';
import { useViewport } from '../context/ViewportContext';
import { getPointOfSaleData } from '../db/pointOfSale';
import { createCatalog } from '../domain/cart';
import { useCartActions } from '../hooks/useCartActions';
import { useCartStore } from '../hooks/useCartStore';
import { useCheckout } from '../hooks/useCheckout';
import { useDatabaseQuery } from '../hooks/useDatabaseQuery';
import { useTileLayout } from '../hooks/useTileLayout';
import { useWakeLock } from '../hooks/useWakeLock';

export default function PointOfSaleScreen() {
  const booth = useCurrentBooth();
  const query = useDatabaseQuery(getPointOfSaleData, { boothId: booth.id });
  useWakeLock();

  return (
    <HubTabLayout action={<TodayTotal boothId={booth.id} />}>
      <QueryContent query={query}>{(data) => <PointOfSale booth={booth} {...data} />}</QueryContent>
    </HubTabLayout>
  );
}

function PointOfSale({ booth, products, offers, storedCart }) {
  const { isTablet } = useViewport();
  const layout = useTileLayout(products.some((product) => product.photoName !== null));
  const catalog = useMemo(() => createCatalog(products, offers), [products, offers]);
  const cartStore = useCartStore({ boothId: booth.id, storedCart, catalog });
  const cartActions = useCartActions({ boothId: booth.id, cartStore });
  const openCheckout = useCheckout({ booth, catalog, cartStore, cartActions });
  const isReadOnly = booth.readOnlyReason !== null;
  const CartPanel = isTablet ? SideCart : CartBar;

  if (catalog.products.length === 0) return <EmptyCatalog booth={booth} hasHiddenProducts={products.length > 0} />;
  return (
    <View style={[sharedStyles.fill, isTablet && styles.sideBySide]}>
      <ProductBrowser
        products={catalog.products}
        layout={layout}
        cartStore={cartStore}
        cartActions={cartActions}
        isReadOnly={isReadOnly}
      />
      <CartPanel
        catalog={catalog}
        cartStore={cartStore}
        cartActions={cartActions}
        isReadOnly={isReadOnly}
        onCheckout={openCheckout}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row' },
});
