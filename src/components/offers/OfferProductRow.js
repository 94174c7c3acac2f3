import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { palette, space } from '../../constants/theme';
import { formatWon } from '../../utils/money';
import { describeOffer } from '../../utils/offerText';
import AppIcon from '../AppIcon';
import AppText from '../AppText';
import CheckboxMark from '../CheckboxMark';
import PressableArea from '../PressableArea';
import ProductThumbnail from '../ProductThumbnail';
import { sharedStyles } from '../sharedStyles';

/** A checkbox for `product`, locked when it belongs to `otherOffer`. */
export default function OfferProductRow({ product, otherOffer, isSelected, isReadOnly, onChange }) {
  const { t } = useTranslation();
  const details = [
    formatWon(product.price),
    !product.active && t('tile.hidden'),
    otherOffer && t('offers.inOtherOffer', { offerName: describeOffer(t, otherOffer) }),
  ];

  return (
    <PressableArea
      role="checkbox"
      aria-checked={isSelected}
      disabled={isReadOnly || Boolean(otherOffer)}
      onPress={() => onChange(!isSelected)}
      style={styles.row}
    >
      <ProductThumbnail product={product} />
      <View style={sharedStyles.fill}>
        <AppText weight="semibold" color={otherOffer ? palette.muted : palette.text}>
          {product.name}
        </AppText>
        <AppText variant="small" color={palette.muted}>
          {details.filter(Boolean).join(' · ')}
        </AppText>
      </View>
      {otherOffer ? (
        <AppIcon name="lock-closed-outline" size={24} color={palette.controlOutline} />
      ) : (
        <CheckboxMark isChecked={isSelected} />
      )}
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.sm },
});
