import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { palette, space } from '../../constants/theme';
import { useOpenOverlay } from '../../context/OverlayContext';
import { MIN_PRODUCT_COUNTS } from '../../domain/offerForm';
import AppIcon from '../AppIcon';
import AppText from '../AppText';
import FieldFrame from '../FieldFrame';
import PressableArea from '../PressableArea';
import { sharedStyles } from '../sharedStyles';
import OfferProductSheet from './OfferProductSheet';
import OfferProductSummary from './OfferProductSummary';

export default function OfferProductsField({ control, products, selectedProducts, otherOffers, isReadOnly }) {
  const { t } = useTranslation();
  const openOverlay = useOpenOverlay();

  function validateProductIds(productIds, { kind }) {
    const count = MIN_PRODUCT_COUNTS[kind];
    return productIds.length < count ? t('offers.productsRequired', { count }) : undefined;
  }

  const { field, fieldState } = useController({ control, name: 'productIds', rules: { validate: validateProductIds } });
  const error = fieldState.error?.message;

  function openProductSheet() {
    openOverlay(OfferProductSheet, {
      products: isReadOnly ? selectedProducts : products,
      otherOffers,
      initialIds: field.value,
      isReadOnly,
      onChange: field.onChange,
    });
  }

  return (
    <FieldFrame label={t('offers.products')} error={error} hint={t('offers.productsHint')}>
      <PressableArea
        onPress={openProductSheet}
        style={[sharedStyles.fieldBox, styles.box, Boolean(error) && sharedStyles.invalidFieldBox]}
      >
        {selectedProducts.length > 0 ? (
          <OfferProductSummary products={selectedProducts} style={sharedStyles.fill} />
        ) : (
          <>
            <AppIcon name="add-circle" size={22} color={palette.rose} />
            <AppText weight="semibold" color={palette.rose} style={sharedStyles.fill}>
              {t('offers.chooseProducts')}
            </AppText>
          </>
        )}
        <AppIcon name="chevron-forward" size={18} color={palette.muted} />
      </PressableArea>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: { gap: space.sm, paddingVertical: space.sm },
});
