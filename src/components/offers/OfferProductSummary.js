import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { palette, radii, space } from '../../constants/theme';
import AppText from '../AppText';
import ProductThumbnail from '../ProductThumbnail';
import { sharedStyles } from '../sharedStyles';

const PREVIEW_COUNT = 3;

/** Overlapping thumbnails and names of the first few `products`, with their count. */
export default function OfferProductSummary({ products, style }) {
  const { t } = useTranslation();
  const previewProducts = products.slice(0, PREVIEW_COUNT);
  const names = previewProducts.map((product) => product.name).join(', ');
  const otherCount = products.length - previewProducts.length;

  return (
    <View style={[styles.row, style]}>
      <View style={styles.thumbnails}>
        {previewProducts.map((product) => (
          <View key={product.id} style={styles.thumbnail}>
            <ProductThumbnail product={product} size={36} />
          </View>
        ))}
      </View>
      <View style={sharedStyles.fill}>
        <AppText variant="label">{t('common.itemCount', { count: products.length })}</AppText>
        <AppText variant="small" color={palette.muted} numberOfLines={2}>
          {otherCount > 0 ? t('offers.namesAndMore', { names, otherCount }) : names}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  thumbnails: { flexDirection: 'row', paddingLeft: space.md },
  thumbnail: { marginLeft: -space.md, padding: 2, borderRadius: radii.field + 2, backgroundColor: palette.card },
});
