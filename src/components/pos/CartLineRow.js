import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { maxFontScales, palette, radii, sizes, space } from '../../constants/theme';
import AppText from '../AppText';
import IconButton from '../IconButton';
import MoneyText from '../MoneyText';
import ProductThumbnail from '../ProductThumbnail';
import { sharedStyles } from '../sharedStyles';

const THUMBNAIL_SIZE = 44;
const MIN_WIDTH_FOR_THUMBNAIL = 320;
const QTY_WIDTH = 32;
const STEPPER_WIDTH = 2 * sizes.touchTarget + QTY_WIDTH;

function CartLineRow({ product, qty, width, cartActions }) {
  const { t } = useTranslation();
  const hasThumbnail = width >= MIN_WIDTH_FOR_THUMBNAIL;
  const textWidth = width - STEPPER_WIDTH - space.md - (hasThumbnail ? THUMBNAIL_SIZE + space.md : 0);

  return (
    <View style={styles.row}>
      {hasThumbnail && <ProductThumbnail product={product} size={THUMBNAIL_SIZE} />}
      <View style={sharedStyles.fill}>
        <AppText weight="semibold" numberOfLines={2}>
          {product.name}
        </AppText>
        <MoneyText
          amount={product.price * qty}
          variant="small"
          weight="regular"
          color={palette.secondary}
          maxWidth={textWidth}
        />
      </View>
      <View style={styles.stepper}>
        <IconButton
          icon="remove"
          size={20}
          label={t('cart.removeUnit', { name: product.name })}
          onPress={() => cartActions.removeUnit(product)}
        />
        <AppText weight="bold" isCentered isTabular maxFontSizeMultiplier={maxFontScales.fixed} style={styles.qty}>
          {qty}
        </AppText>
        <IconButton
          icon="add"
          size={20}
          label={t('cart.addUnit', { name: product.name })}
          onPress={() => cartActions.addUnit(product)}
        />
      </View>
    </View>
  );
}

export default memo(CartLineRow);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.sm + 2 },
  stepper: { flexDirection: 'row', alignItems: 'center', borderRadius: radii.pill, backgroundColor: palette.inset },
  qty: { minWidth: QTY_WIDTH },
});
