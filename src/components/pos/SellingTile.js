import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { maxFontScales, palette, radii, space } from '../../constants/theme';
import { useLineQty } from '../../hooks/useCartStore';
import AppText from '../AppText';
import PressableArea from '../PressableArea';
import ProductTile, { describeProductTile } from '../ProductTile';

const CONTROL_SIZE = 32;
const CONTROL_INSET = space.xs + 2;

const MemoizedProductTile = memo(ProductTile);

/** A tile that adds one unit per tap. It subscribes to its own qty, so a tap on another tile does not re-render it. */
function SellingTile({ product, layout, cartStore, cartActions, isReadOnly }) {
  const { t } = useTranslation();
  const qty = useLineQty(cartStore, product.id);
  const isInCart = qty > 0 && !isReadOnly;
  const description = describeProductTile(t, product);

  return (
    <View>
      <PressableArea
        aria-label={isInCart ? `${description}, ${t('cart.inCart', { qty })}` : description}
        disabled={isReadOnly}
        onPress={() => cartActions.addUnit(product)}
      >
        <MemoizedProductTile product={product} layout={layout} isBadgeHidden={isInCart} />
        {isInCart && <QtyOverlay qty={qty} />}
      </PressableArea>
      {isInCart && <RemoveUnitButton product={product} onRemoveUnit={cartActions.removeUnit} />}
    </View>
  );
}

export default memo(SellingTile);

function QtyOverlay({ qty }) {
  return (
    <View style={styles.outline}>
      <View style={[styles.control, styles.qtyBadge]}>
        <AppText weight="bold" color={palette.inverse} maxFontSizeMultiplier={maxFontScales.fixed}>
          {qty}
        </AppText>
      </View>
    </View>
  );
}

const RemoveUnitButton = memo(function RemoveUnitButton({ product, onRemoveUnit }) {
  const { t } = useTranslation();
  return (
    <PressableArea
      aria-label={t('cart.removeUnit', { name: product.name })}
      onPress={() => onRemoveUnit(product)}
      style={styles.removeTarget}
    >
      <View style={[styles.control, styles.removeCircle]}>
        <View style={styles.minusSign} />
      </View>
    </PressableArea>
  );
});

const styles = StyleSheet.create({
  outline: {
    ...StyleSheet.absoluteFill,
    alignItems: 'flex-end',
    padding: CONTROL_INSET - 2,
    borderWidth: 2,
    borderColor: palette.rose,
    borderRadius: radii.card,
  },
  control: {
    minWidth: CONTROL_SIZE,
    height: CONTROL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  qtyBadge: { paddingHorizontal: space.xs, backgroundColor: palette.rose },
  removeTarget: { position: 'absolute', top: 0, left: 0, alignItems: 'flex-start', padding: CONTROL_INSET },
  removeCircle: { borderWidth: 1, borderColor: palette.divider, backgroundColor: palette.card },
  minusSign: { width: 14, height: 2, borderRadius: radii.pill, backgroundColor: palette.text },
});
