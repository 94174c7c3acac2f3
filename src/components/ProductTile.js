import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import { LOW_STOCK_THRESHOLD } from '../constants/limits';
import { elevations, maxFontScales, palette, radii, space } from '../constants/theme';
import { calculateRemainingStock } from '../domain/stock';
import { usePhotoSource } from '../hooks/usePhotoSource';
import { getProductTint } from '../utils/colors';
import { formatWon } from '../utils/money';
import AppText from './AppText';
import MoneyText from './MoneyText';
import StatusBadge from './StatusBadge';

const CAPTION_PADDING = 10;

/**
 * The face of a product in POS, Setup and the editor's preview. It is not interactive: wrap it in a pressable named
 * by `describeProductTile`. `layout` comes from `useTileLayout`.
 */
export default function ProductTile({ product, layout, isBadgeHidden = false }) {
  const { t } = useTranslation();
  const photo = usePhotoSource(product.photoName);
  const badge = isBadgeHidden ? null : getTileBadge(t, product);
  const tint = product.active ? getProductTint(product.color) : palette.track;

  return (
    <View
      style={[
        styles.tile,
        photo.source && styles.photoTile,
        { width: layout.tileWidth, height: layout.tileHeight, backgroundColor: tint },
      ]}
    >
      {photo.source && (
        <Image {...photo} aria-hidden fadeDuration={0} style={[styles.photo, !product.active && styles.hiddenPhoto]} />
      )}
      <View style={[styles.caption, photo.source && product.active && styles.photoCaption]}>
        <AppText variant="label" numberOfLines={2} maxFontSizeMultiplier={maxFontScales.fixed} style={styles.name}>
          {product.name}
        </AppText>
        <MoneyText amount={product.price} maxWidth={layout.tileWidth - 2 * CAPTION_PADDING} />
      </View>
      {badge && <StatusBadge {...badge} style={styles.badge} />}
    </View>
  );
}

/** Returns a tile's accessible name, such as "Cat sticker, ₩3,000, 46 left". */
export function describeProductTile(t, product) {
  return [product.name, formatWon(product.price), getTileBadge(t, product)?.label].filter(Boolean).join(', ');
}

function getTileBadge(t, product) {
  if (!product.active) return { label: t('tile.hidden'), icon: 'eye-off-outline', tone: 'light' };

  const remainingStock = calculateRemainingStock(product);
  if (remainingStock === null) return null;
  if (remainingStock <= 0) return { label: t('tile.soldOut'), tone: 'dark' };
  return {
    label: t('tile.remaining', { count: remainingStock }),
    tone: remainingStock <= LOW_STOCK_THRESHOLD ? 'warning' : 'light',
  };
}

const styles = StyleSheet.create({
  tile: { justifyContent: 'flex-end', borderRadius: radii.card },
  // A rounded clip and a shadow are costly to draw, and a plain tinted tile needs neither.
  photoTile: { overflow: 'hidden', ...elevations.card },
  photo: { flex: 1, width: '100%' },
  hiddenPhoto: { opacity: 0.35 },
  caption: { paddingHorizontal: CAPTION_PADDING, paddingTop: space.xs + 2, paddingBottom: space.sm },
  photoCaption: { backgroundColor: palette.card },
  name: { lineHeight: 18, letterSpacing: -0.2 },
  badge: { position: 'absolute', top: space.xs + 2, right: space.xs + 2 },
});
