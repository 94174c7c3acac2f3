import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { space } from '../../constants/theme';
import { useAndroidBackButton } from '../../hooks/useAndroidBackButton';
import { splitIntoChunks } from '../../utils/collections';
import { sharedStyles } from '../sharedStyles';
import MethodTotalsCard from './MethodTotalsCard';
import ProductBarBlock, { ROW_PITCH, ROWS_PER_BLOCK } from './ProductBarBlock';
import ProductBarHeader from './ProductBarHeader';
import RevenueCard from './RevenueCard';
import SelectionPresetChips from './SelectionPresetChips';
import SelectionSumBar from './SelectionSumBar';

// In viewport heights. It bounds the number of mounted canvases.
const LIST_WINDOW_SIZE = 5;

/** Shows a result of `getSalesStats`. A tap on a product plots it or, in Sum selected mode, checks it. */
export default function SalesBreakdown({ stats, members, onPlotProduct }) {
  const { methodTotals, productTotals } = stats.totals;
  const isFocused = useIsFocused();
  const listRef = useRef(null);
  const summaryHeightRef = useRef(0);
  const [headerHeight, setHeaderHeight] = useState(0);
  // Null outside Sum selected mode.
  const [checkedIds, setCheckedIds] = useState(null);

  const isSumMode = checkedIds !== null;
  const blocks = useMemo(() => splitIntoChunks(productTotals, ROWS_PER_BLOCK), [productTotals]);

  useEffect(() => {
    if (isSumMode) listRef.current.scrollToOffset({ offset: summaryHeightRef.current });
  }, [isSumMode]);

  const plotProduct = useCallback(
    (productId, isPlotted) => {
      onPlotProduct(isPlotted ? productId : null);
      if (isPlotted) listRef.current.scrollToOffset({ offset: 0 });
    },
    [onPlotProduct],
  );

  const checkProduct = useCallback((productId, isChecked) => {
    setCheckedIds((ids) => new Set(isChecked ? [...ids, productId] : [...ids].filter((id) => id !== productId)));
  }, []);

  function toggleSumMode() {
    onPlotProduct(null);
    setCheckedIds(isSumMode ? null : new Set());
  }

  useAndroidBackButton(isFocused && isSumMode, toggleSumMode);

  function storeSummaryHeight(event) {
    summaryHeightRef.current = event.nativeEvent.layout.height;
  }

  function getBlockLayout(listedBlocks, index) {
    return {
      index,
      offset: headerHeight + index * ROWS_PER_BLOCK * ROW_PITCH,
      length: listedBlocks[index].length * ROW_PITCH,
    };
  }

  const header = (
    <View onLayout={(event) => setHeaderHeight(event.nativeEvent.layout.height)}>
      <View onLayout={storeSummaryHeight} style={styles.summary}>
        <RevenueCard stats={stats} onClearProduct={() => onPlotProduct(null)} />
        <MethodTotalsCard methodTotals={methodTotals} />
      </View>
      <ProductBarHeader isSumMode={isSumMode} onToggleSumMode={toggleSumMode} />
      {isSumMode && (
        <View style={styles.presets}>
          <SelectionPresetChips
            members={members}
            products={productTotals}
            checkedIds={checkedIds}
            onChange={setCheckedIds}
          />
        </View>
      )}
    </View>
  );

  return (
    <>
      <FlatList
        ref={listRef}
        data={blocks}
        keyExtractor={(_block, index) => String(index)}
        getItemLayout={getBlockLayout}
        initialNumToRender={1}
        maxToRenderPerBatch={1}
        windowSize={LIST_WINDOW_SIZE}
        contentContainerStyle={sharedStyles.listContent}
        ListHeaderComponent={header}
        renderItem={({ item: products, index }) => (
          <ProductBarBlock
            products={products}
            maxRevenue={productTotals[0].revenue}
            isFirst={index === 0}
            isLast={index === blocks.length - 1}
            isSumMode={isSumMode}
            selectedIds={checkedIds ?? new Set([stats.plottedProduct?.id])}
            onSelectChange={isSumMode ? checkProduct : plotProduct}
          />
        )}
      />
      {isSumMode && (
        <SelectionSumBar
          products={productTotals.filter((product) => checkedIds.has(product.id))}
          onClear={() => setCheckedIds(new Set())}
          onDone={toggleSumMode}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { gap: space.md, paddingTop: space.xs },
  presets: { marginHorizontal: -space.page, marginTop: -space.md },
});
