import { memo } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { space } from '../../constants/theme';
import { useViewport } from '../../context/ViewportContext';
import SellingTile from './SellingTile';

// In viewport heights: the visible one, one above it and one below it.
const RENDER_WINDOW_SIZE = 3;

/** The virtualized POS grid. It starts again from the top when `filterKey` changes. */
function SellingGrid({ products, filterKey, hasToolbar, layout, cartStore, cartActions, isReadOnly }) {
  const viewport = useViewport();
  const rowHeight = layout.tileHeight + space.tileGap;
  const paddingTop = hasToolbar ? 0 : space.page;

  return (
    <FlatList
      // FlatList cannot change `numColumns` while it is mounted.
      key={`${layout.columnCount}:${filterKey}`}
      data={products}
      numColumns={layout.columnCount}
      keyExtractor={(product) => product.id}
      renderItem={({ item: product }) => (
        <SellingTile
          product={product}
          layout={layout}
          cartStore={cartStore}
          cartActions={cartActions}
          isReadOnly={isReadOnly}
        />
      )}
      getItemLayout={(_products, index) => ({ index, length: rowHeight, offset: paddingTop + rowHeight * index })}
      initialNumToRender={Math.ceil(viewport.height / rowHeight)}
      windowSize={RENDER_WINDOW_SIZE}
      // Disabled tiles take no focus, so the list must take it for a keyboard to scroll.
      tabIndex={isReadOnly ? 0 : undefined}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      columnWrapperStyle={styles.row}
      contentContainerStyle={[styles.content, { paddingTop }]}
    />
  );
}

export default memo(SellingGrid);

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.page, paddingBottom: space.sm },
  row: { gap: space.tileGap, paddingBottom: space.tileGap },
});
