import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_PRODUCT_NAME_LENGTH, MAX_STOCK } from '../../constants/limits';
import { space } from '../../constants/theme';
import { useViewport } from '../../context/ViewportContext';
import ChoiceField from '../ChoiceField';
import FormMoneyField from '../FormMoneyField';
import FormNumberField from '../FormNumberField';
import FormTextField from '../FormTextField';
import SurfaceCard from '../SurfaceCard';
import SwitchRow from '../SwitchRow';
import ColorField from './ColorField';

// Fits the largest stock beside its sold count at font scale 1. Below it, the two number fields are stacked.
const NUMBER_FIELD_MIN_WIDTH = 156;

/** The inputs of the item editor. `form` is the result of `useForm`, and `soldQty` is shown beside the stock. */
export default function ProductFields({ form, members, soldQty, isNew, isReadOnly }) {
  const { t } = useTranslation();
  const { fontScale } = useViewport();
  const { control, setFocus } = form;
  const numberFieldStyle = [styles.numberField, { flexBasis: NUMBER_FIELD_MIN_WIDTH * fontScale }];
  const ownerOptions = [
    { value: null, label: t('common.shared') },
    ...members.map((member) => ({ value: member.id, label: member.name })),
  ];

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('productEditor.name')}
        placeholder={t('productEditor.namePlaceholder')}
        maxLength={MAX_PRODUCT_NAME_LENGTH}
        requiredMessage={t('productEditor.nameRequired')}
        readOnly={isReadOnly}
        autoFocus={isNew}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('price')}
      />
      <View style={styles.numberFields}>
        <FormMoneyField
          control={control}
          name="price"
          label={t('productEditor.price')}
          requiredMessage={t('productEditor.priceRequired')}
          readOnly={isReadOnly}
          style={numberFieldStyle}
        />
        <FormNumberField
          control={control}
          name="initialStock"
          label={t('productEditor.initialStock')}
          placeholder={t('common.optional')}
          suffix={soldQty > 0 ? t('productEditor.soldQty', { soldQty }) : undefined}
          maxValue={MAX_STOCK}
          readOnly={isReadOnly}
          style={numberFieldStyle}
        />
      </View>
      <Controller
        control={control}
        name="color"
        render={({ field }) => (
          <ColorField
            label={t('productEditor.color')}
            value={field.value}
            onChange={field.onChange}
            disabled={isReadOnly}
          />
        )}
      />
      <Controller
        control={control}
        name="ownerMemberId"
        render={({ field }) => (
          <ChoiceField
            label={t('productEditor.owner')}
            hint={members.length === 0 ? t('productEditor.noMembersHint') : undefined}
            options={ownerOptions}
            value={field.value}
            onChange={field.onChange}
            disabled={isReadOnly}
          />
        )}
      />
      <Controller
        control={control}
        name="active"
        render={({ field }) => (
          <SurfaceCard style={styles.switchCard}>
            <SwitchRow
              label={t('productEditor.active')}
              description={t(field.value ? 'productEditor.activeDescription' : 'productEditor.hiddenDescription')}
              value={field.value}
              onChange={field.onChange}
              disabled={isReadOnly}
            />
          </SurfaceCard>
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  numberFields: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.tileGap, rowGap: space.lg },
  numberField: { flexGrow: 1, flexShrink: 1 },
  switchCard: { paddingVertical: space.md },
});
