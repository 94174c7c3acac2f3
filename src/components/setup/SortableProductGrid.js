import { useCallback, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import { durations, palette, radii, space } from '../../constants/theme';
import { useServices } from '../../context/ServicesContext';
import { useFocusCount } from '../../hooks/useFocusCount';
import SetupTile from './SetupTile';

/**
 * One `page` of a grid of `productCount` tiles. Indexes given to the callbacks count from the start of the whole grid:
 * `onPressTile(product, index)`, and `onMove(product, toIndex)`, which resolves with whether the move was stored.
 */
export default function SortableProductGrid({
  page,
  productCount,
  layout,
  selectedProductId,
  isReadOnly,
  onPressTile,
  onMove,
}) {
  const { haptics } = useServices();
  const scrollRef = useAnimatedRef();
  const focusCount = useFocusCount();
  const [failedDropCount, setFailedDropCount] = useState(0);
  const { startIndex } = page;

  // Sortable.Grid keeps a dropped order internally, so it is remounted to show the stored order after a failed write.
  // On iOS it is also remounted on focus, because gesture-handler 2 can lose its gestures while a tab is detached.
  const gridKey = failedDropCount + (Platform.OS === 'ios' ? focusCount : 0);

  const renderTile = useCallback(
    ({ item: product, index: indexInPage }) => {
      const index = startIndex + indexInPage;
      return (
        <SetupTile
          product={product}
          layout={layout}
          isSelected={product.id === selectedProductId}
          canMoveEarlier={!isReadOnly && index > 0}
          canMoveLater={!isReadOnly && index < productCount - 1}
          onPress={() => onPressTile(product, index)}
          onMoveBy={(offset) => onMove(product, index + offset)}
        />
      );
    },
    [startIndex, productCount, layout, selectedProductId, isReadOnly, onPressTile, onMove],
  );

  async function handleDragEnd({ data, fromIndex, toIndex }) {
    if (fromIndex === toIndex) return;
    const isSaved = await onMove(data[toIndex], startIndex + toIndex);
    if (!isSaved) setFailedDropCount((count) => count + 1);
  }

  return (
    <Animated.ScrollView ref={scrollRef} contentContainerStyle={styles.content}>
      <Sortable.Grid
        key={gridKey}
        data={page.products}
        renderItem={renderTile}
        columns={layout.columnCount}
        columnGap={space.tileGap}
        rowGap={space.tileGap}
        sortEnabled={!isReadOnly}
        scrollableRef={scrollRef}
        showDropIndicator
        dropIndicatorStyle={styles.dropIndicator}
        activationAnimationDuration={durations.exitMs}
        dropAnimationDuration={durations.enterMs}
        activeItemScale={1.08}
        inactiveItemOpacity={1}
        itemEntering={null}
        itemExiting={null}
        onDragStart={haptics.playTap}
        onDragEnd={handleDragEnd}
      />
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: space.page, paddingBottom: space.page },
  dropIndicator: {
    flex: 1,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: palette.roseOnDark,
    borderRadius: radii.card,
    backgroundColor: palette.roseTint,
  },
});
