import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_LINE_QTY, MAX_OFFER_TIER_COUNT } from '../../constants/limits';
import { palette, space, typography } from '../../constants/theme';
import { BLANK_TIER_VALUES, MIN_TIER_QTY, parseTierValues } from '../../domain/offerForm';
import { calculateTierSavings } from '../../domain/offerSavings';
import { parseWholeNumber } from '../../domain/wholeNumber';
import FormMoneyField from '../FormMoneyField';
import FormNumberField from '../FormNumberField';
import IconButton from '../IconButton';
import PillChip from '../PillChip';
import SurfaceCard from '../SurfaceCard';
import SavingsNote from './SavingsNote';

export default function TierListField({ control, selectedProducts, isReadOnly }) {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control, name: 'tiers' });
  const tiers = useWatch({ control, name: 'tiers' }).map(parseTierValues);

  function renderSavings(tier) {
    if (!tier || selectedProducts.length === 0) return null;
    const smallerTiers = tiers.filter((other) => other !== null && other.qty < tier.qty);
    return <SavingsNote {...calculateTierSavings(tier, smallerTiers, selectedProducts)} />;
  }

  return (
    <View style={styles.stack}>
      {fields.map((field, index) => (
        <SurfaceCard key={field.id} style={styles.stack}>
          <TierInputs
            control={control}
            index={index}
            isReadOnly={isReadOnly}
            onRemove={fields.length > 1 && !isReadOnly ? () => remove(index) : undefined}
          />
          {renderSavings(tiers[index])}
        </SurfaceCard>
      ))}
      {fields.length < MAX_OFFER_TIER_COUNT && !isReadOnly && (
        <PillChip
          icon="add"
          label={t('offers.addTier')}
          onPress={() => append(BLANK_TIER_VALUES)}
          style={styles.addButton}
        />
      )}
    </View>
  );
}

function TierInputs({ control, index, isReadOnly, onRemove }) {
  const { t } = useTranslation();
  const tierNumber = index + 1;

  function validateUniqueQty(qty, { tiers }) {
    const isRepeated = tiers.slice(0, index).some((tier) => parseWholeNumber(tier.qty).value === qty);
    return isRepeated ? t('offers.qtyRepeated') : undefined;
  }

  return (
    <View style={styles.inputs}>
      <FormNumberField
        control={control}
        name={`tiers.${index}.qty`}
        label={t('offers.qty')}
        aria-label={`${t('offers.qty')} ${tierNumber}`}
        minValue={MIN_TIER_QTY}
        maxValue={MAX_LINE_QTY}
        requiredMessage={t('validation.too_small', { minValue: MIN_TIER_QTY })}
        validate={validateUniqueQty}
        readOnly={isReadOnly}
        style={styles.qty}
      />
      <FormMoneyField
        control={control}
        name={`tiers.${index}.price`}
        label={t('offers.price')}
        aria-label={`${t('offers.price')} ${tierNumber}`}
        requiredMessage={t('offers.priceRequired')}
        readOnly={isReadOnly}
        style={styles.price}
      />
      {onRemove && (
        <IconButton
          icon="remove-circle-outline"
          color={palette.muted}
          label={t('offers.removeTier', { tierNumber })}
          onPress={onRemove}
          style={styles.removeButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.sm },
  inputs: { flexDirection: 'row', alignItems: 'flex-start' },
  qty: { flex: 1, marginRight: space.sm },
  price: { flex: 2 },
  removeButton: { marginTop: typography.label.lineHeight + space.sm, marginRight: -space.md },
  addButton: { alignSelf: 'flex-start' },
});
