import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';

import { useOpenOverlay } from '../../context/OverlayContext';
import { moveProduct } from '../../db/productOrder';
import { useDatabaseWrite } from '../../hooks/useDatabaseWrite';
import { useGridPages } from '../../hooks/useGridPages';
import { useMoveMode } from '../../hooks/useMoveMode';
import { useTileLayout } from '../../hooks/useTileLayout';
import { sharedStyles } from '../sharedStyles';
import GridPager from './GridPager';
import ProductSearchSheet from './ProductSearchSheet';
import { ArrangeToolbar, MoveToolbar } from './SetupToolbars';
import SortableProductGrid from './SortableProductGrid';

/** The paged grid of the non-empty list `products`, under a toolbar that ends with `toolbarActions`. */
export default function ProductArranger({ booth, products, toolbarActions }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openOverlay = useOpenOverlay();
  const writeDatabase = useDatabaseWrite();
  const layout = useTileLayout(products.some((product) => product.photoName !== null));
  const { pages, page, showProductIndex } = useGridPages(products, layout.columnCount);
  const boothId = booth.id;
  const isReadOnly = booth.readOnlyReason !== null;

  const saveMove = useCallback(
    async (product, toIndex) => {
      const { isSaved } = await writeDatabase(moveProduct, { boothId, productId: product.id, toIndex });
      if (isSaved) {
        showProductIndex(toIndex);
        AccessibilityInfo.announceForAccessibility(t('setup.moved', { name: product.name, position: toIndex + 1 }));
      }
      return isSaved;
    },
    [boothId, writeDatabase, showProductIndex, t],
  );
  const openEditor = useCallback(
    (product) => navigation.navigate('ProductEditor', { boothId, productId: product.id }),
    [navigation, boothId],
  );
  const moveMode = useMoveMode(saveMove);
  const handleTilePress = moveMode.isActive ? moveMode.handleTilePress : openEditor;

  async function searchProducts() {
    const product = await openOverlay(ProductSearchSheet, { products });
    if (!product) return;
    const index = products.indexOf(product);
    showProductIndex(index);
    handleTilePress(product, index);
  }

  return (
    <View style={sharedStyles.fill}>
      {moveMode.isActive ? (
        <MoveToolbar selectedProduct={moveMode.selectedProduct} onDone={moveMode.stopMoving} />
      ) : (
        <ArrangeToolbar productCount={products.length} isReadOnly={isReadOnly} onStartMoving={moveMode.startMoving}>
          {toolbarActions}
        </ArrangeToolbar>
      )}
      <SortableProductGrid
        key={page.startIndex}
        page={page}
        productCount={products.length}
        layout={layout}
        selectedProductId={moveMode.selectedProduct?.id}
        isReadOnly={isReadOnly}
        onPressTile={handleTilePress}
        onMove={saveMove}
      />
      {pages.length > 1 && (
        <GridPager
          pages={pages}
          page={page}
          productCount={products.length}
          onChange={showProductIndex}
          onSearch={searchProducts}
        />
      )}
    </View>
  );
}
