import { Image, StyleSheet, View } from 'react-native';

import { radii } from '../constants/theme';
import { usePhotoSource } from '../hooks/usePhotoSource';
import { getProductTint } from '../utils/colors';
import AppIcon from './AppIcon';

/** A decorative square with the product's photo, or a tag in its color. */
export default function ProductThumbnail({ product, size = 44 }) {
  const photo = usePhotoSource(product.photoName);
  const dimensions = { width: size, height: size };

  return (
    <View aria-hidden style={[styles.frame, dimensions, { backgroundColor: getProductTint(product.color) }]}>
      {photo.source ? (
        <Image {...photo} style={dimensions} />
      ) : (
        <AppIcon name="pricetag" size={size * 0.42} color={product.color} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden', borderRadius: radii.field },
});
