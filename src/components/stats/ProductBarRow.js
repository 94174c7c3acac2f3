import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { maxFontScales, palette, radii, space } from '../../constants/theme';
import { formatWon } from '../../utils/money';
import AppIcon from '../AppIcon';
import AppText from '../AppText';
import CheckboxMark from '../CheckboxMark';
import MoneyText from '../MoneyText';
import PressableArea from '../PressableArea';
import ProductThumbnail from '../ProductThumbnail';
import StatusBadge from '../StatusBadge';

const LEADING_SIZE = 44;
const NAME_LINE_HEIGHT = 28;
const BAR_LINE_HEIGHT = 20;
const MAX_AMOUNT_WIDTH_FRACTION = 0.55;

// The row has fixed dimensions, because ProductBarBlock draws the bar over it.
export const ROW_HEIGHT = 68;
export const BAR_LEFT = LEADING_SIZE + space.md;
export const BAR_CENTER_Y = (ROW_HEIGHT + NAME_LINE_HEIGHT) / 2;

/** `product` is an element of `listProductTotals`. A press calls `onSelectChange(productId, isSelected)`. */
function ProductBarRow({ product, textWidth, isSumMode, isSelected, onSelectChange }) {
  const { t } = useTranslation();
  const isPlotted = isSelected && !isSumMode;
  const deletedText = product.deletedAt === null ? null : t('stats.deleted');
  const qtyText = t('stats.soldCount', { count: product.qty });

  return (
    <PressableArea
      role={isSumMode ? 'checkbox' : 'radio'}
      aria-label={[product.name, deletedText, qtyText, formatWon(product.revenue)].filter(Boolean).join(', ')}
      aria-checked={isSelected}
      onPress={() => onSelectChange(product.id, !isSelected)}
      style={styles.row}
    >
      {isPlotted && <View style={styles.highlight} />}
      <View style={styles.leading}>
        {isSumMode ? (
          <CheckboxMark isChecked={isSelected} />
        ) : (
          <ProductThumbnail product={product} size={LEADING_SIZE} />
        )}
      </View>
      <View style={styles.text}>
        <View style={styles.nameLine}>
          <AppText
            weight="semibold"
            numberOfLines={1}
            ellipsizeMode="middle"
            maxFontSizeMultiplier={maxFontScales.fixed}
            style={styles.name}
          >
            {product.name}
          </AppText>
          {deletedText !== null && <StatusBadge label={deletedText} />}
          {isPlotted && <AppIcon name="analytics" size={18} color={palette.rose} />}
          <MoneyText
            amount={product.revenue}
            color={product.qty === 0 ? palette.muted : palette.text}
            maxWidth={textWidth * MAX_AMOUNT_WIDTH_FRACTION}
            style={styles.amount}
          />
        </View>
        <View style={styles.barLine}>
          <AppText variant="small" color={palette.muted} isTabular maxFontSizeMultiplier={maxFontScales.fixed}>
            {qtyText}
          </AppText>
        </View>
      </View>
    </PressableArea>
  );
}

export default memo(ProductBarRow);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, height: ROW_HEIGHT },
  highlight: {
    position: 'absolute',
    top: space.xs,
    bottom: space.xs,
    left: -space.sm,
    right: -space.sm,
    borderRadius: radii.field,
    backgroundColor: palette.roseTint,
  },
  leading: { width: LEADING_SIZE, alignItems: 'center' },
  text: { flex: 1 },
  nameLine: { flexDirection: 'row', alignItems: 'center', gap: space.xs + 2, height: NAME_LINE_HEIGHT },
  name: { flexShrink: 1 },
  amount: { marginLeft: 'auto' },
  barLine: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', height: BAR_LINE_HEIGHT },
});
