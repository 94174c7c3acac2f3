import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { space } from '../../constants/theme';
import { splitIntoChunks } from '../../utils/collections';
import { sharedStyles } from '../sharedStyles';
import MethodTotalsCard from './MethodTotalsCard';
import ProductBarBlock, { ROWS_PER_BLOCK } from './ProductBarBlock';
import ProductBarHeader from './ProductBarHeader';
import RevenueCard from './RevenueCard';
import SelectionPresetChips from './SelectionPresetChips';
import SelectionSumBar from './SelectionSumBar';

// In viewport heights. It bounds the number of mounted canvases.
const LIST_WINDOW_SIZE = 5;

/** Shows `totals`, a result of `getSaleTotals`. A tap on a product plots it or, in Sum selected mode, checks it. */
export default function SalesBreakdown({ booth, day, totals }) {
  const { methodTotals, productTotals } = totals;
  const listRef = useRef(null);
  const summaryHeightRef = useRef(0);
  const [plottedProductId, setPlottedProductId] = useState(null);
  // Null outside Sum selected mode.
  const [checkedIds, setCheckedIds] = useState(null);

  const isSumMode = checkedIds !== null;
  const plottedProduct = productTotals.find((product) => product.id === plottedProductId) ?? null;
  const blocks = useMemo(() => splitIntoChunks(productTotals, ROWS_PER_BLOCK), [productTotals]);

  useEffect(() => {
    if (isSumMode) listRef.current.scrollToOffset({ offset: summaryHeightRef.current });
  }, [isSumMode]);

  const plotProduct = useCallback((productId, isPlotted) => {
    setPlottedProductId(isPlotted ? productId : null);
    if (isPlotted) listRef.current.scrollToOffset({ offset: 0 });
  }, []);

  const checkProduct = useCallback((productId, isChecked) => {
    setCheckedIds((ids) => new Set(isChecked ? [...ids, productId] : [...ids].filter((id) => id !== productId)));
  }, []);

  function toggleSumMode() {
    setPlottedProductId(null);
    setCheckedIds(isSumMode ? null : new Set());
  }

  function storeSummaryHeight(event) {
    summaryHeightRef.current = event.nativeEvent.layout.height;
  }

  const header = (
    <>
      <View onLayout={storeSummaryHeight} style={styles.summary}>
        <RevenueCard
          boothId={booth.id}
          day={day}
          totals={totals}
          product={plottedProduct}
          onClearProduct={() => setPlottedProductId(null)}
        />
        <MethodTotalsCard methodTotals={methodTotals} />
      </View>
      <ProductBarHeader isSumMode={isSumMode} onToggleSumMode={toggleSumMode} />
      {isSumMode && (
        <View style={styles.presets}>
          <SelectionPresetChips
            members={booth.members}
            products={productTotals}
            checkedIds={checkedIds}
            onChange={setCheckedIds}
          />
        </View>
      )}
    </>
  );

  return (
    <>
      <FlatList
        ref={listRef}
        data={blocks}
        keyExtractor={(_block, index) => String(index)}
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
            selectedIds={checkedIds ?? new Set([plottedProductId])}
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
