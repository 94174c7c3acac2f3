import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { space } from '../../constants/theme';
import { parseOfferPrice } from '../../domain/offerForm';
import { calculateBundleSavings } from '../../domain/offerSavings';
import { sumBy } from '../../utils/collections';
import FormMoneyField from '../FormMoneyField';
import SurfaceCard from '../SurfaceCard';
import SavingsNote from './SavingsNote';

export default function BundlePriceField({ control, selectedProducts, isReadOnly }) {
  const { t } = useTranslation();
  const price = parseOfferPrice(useWatch({ control, name: 'price' }));
  const hasProducts = selectedProducts.length > 0;
  const regularPrice = sumBy(selectedProducts, (product) => product.price);

  return (
    <SurfaceCard style={styles.card}>
      <FormMoneyField
        control={control}
        name="price"
        label={t('offers.price')}
        hint={hasProducts && t('offers.regularPrice', { amount: regularPrice })}
        requiredMessage={t('offers.priceRequired')}
        readOnly={isReadOnly}
      />
      {hasProducts && price !== null && <SavingsNote {...calculateBundleSavings(price, selectedProducts)} />}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm },
});
