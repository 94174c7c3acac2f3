import { Canvas, Group, RoundedRect } from '@shopify/react-native-skia';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { maxFontScales, palette, space } from '../../constants/theme';
import { useViewport } from '../../context/ViewportContext';
import { useCardContentWidth } from '../../hooks/useCardContentWidth';
import CardSegment from '../CardSegment';
import ProductBarRow, { BAR_CENTER_Y, BAR_LEFT, ROW_HEIGHT } from './ProductBarRow';

/** A canvas is a costly native view, so rows share one. This many stay under a 4,096-pixel texture at 3.5× density. */
export const ROWS_PER_BLOCK = 16;

const DIVIDER_HEIGHT = 1;
export const ROW_PITCH = ROW_HEIGHT + DIVIDER_HEIGHT;
const BAR_HEIGHT = 8;
// The space to the right of a bar, for the row's quantity.
const QTY_COLUMN_WIDTH = 76;

/** Consecutive rows of the bar list, with their bars on one canvas. A bar of `maxRevenue` fills its track. */
export default function ProductBarBlock({
  products,
  maxRevenue,
  isFirst,
  isLast,
  isSumMode,
  selectedIds,
  onSelectChange,
}) {
  const fontScale = Math.min(useViewport().fontScale, maxFontScales.fixed);
  const textWidth = useCardContentWidth() - BAR_LEFT;

  return (
    <View>
      {products.map((product, index) => (
        <CardSegment key={product.id} isFirst={isFirst && index === 0} isLast={isLast && index === products.length - 1}>
          <ProductBarRow
            product={product}
            textWidth={textWidth}
            isSumMode={isSumMode}
            isSelected={selectedIds.has(product.id)}
            onSelectChange={onSelectChange}
          />
        </CardSegment>
      ))}
      <View aria-hidden style={styles.bars}>
        <BarCanvas products={products} maxRevenue={maxRevenue} width={textWidth - QTY_COLUMN_WIDTH * fontScale} />
      </View>
    </View>
  );
}

const BarCanvas = memo(function BarCanvas({ products, maxRevenue, width }) {
  return (
    <Canvas style={{ width, height: (products.length - 1) * ROW_PITCH + BAR_HEIGHT }}>
      {products.map(({ id, color, revenue }, index) => {
        const shape = { x: 0, y: index * ROW_PITCH, height: BAR_HEIGHT, r: BAR_HEIGHT / 2 };
        return (
          <Group key={id}>
            <RoundedRect {...shape} width={width} color={palette.track} />
            {revenue > 0 && (
              <RoundedRect {...shape} width={Math.max(BAR_HEIGHT, (width * revenue) / maxRevenue)} color={color} />
            )}
          </Group>
        );
      })}
    </Canvas>
  );
});

const styles = StyleSheet.create({
  bars: { position: 'absolute', top: BAR_CENTER_Y - BAR_HEIGHT / 2, left: space.lg + BAR_LEFT, pointerEvents: 'none' },
});
