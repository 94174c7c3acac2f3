import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MAX_CATEGORY_LENGTH } from '../../constants/limits';
import { palette } from '../../constants/theme';
import { useOpenOverlay } from '../../context/OverlayContext';
import { resolveCategory } from '../../domain/productForm';
import ActionButton from '../ActionButton';
import AppText from '../AppText';
import BottomSheet from '../BottomSheet';
import ChoiceField from '../ChoiceField';
import DiscardChangesSheet from '../DiscardChangesSheet';
import FormTextField from '../FormTextField';

/** Closes with one of `categories`, with a newly typed one, or with null for no category. */
export default function CategorySheet({ categories, selectedCategory, onClose }) {
  const { t } = useTranslation();
  const openOverlay = useOpenOverlay();
  const { control, handleSubmit, formState } = useForm({ defaultValues: { category: '' } });
  const { isDirty } = formState;
  const submitCategory = handleSubmit(({ category }) => onClose(resolveCategory(category, categories)));
  const options = [
    { value: null, label: t('productCategory.none') },
    ...categories.map((category) => ({ value: category, label: category })),
  ];

  return (
    <BottomSheet
      title={t('productCategory.title')}
      canDismiss={() => !isDirty || openOverlay(DiscardChangesSheet)}
      footer={<ActionButton label={t('productCategory.create')} disabled={!isDirty} onPress={submitCategory} />}
    >
      <AppText color={palette.secondary}>{t('productCategory.message')}</AppText>
      {categories.length > 0 && (
        <ChoiceField
          label={t('productCategory.existing')}
          options={options}
          value={selectedCategory}
          onChange={onClose}
        />
      )}
      <FormTextField
        control={control}
        name="category"
        label={t('productCategory.new')}
        placeholder={t('productCategory.placeholder')}
        maxLength={MAX_CATEGORY_LENGTH}
        requiredMessage={t('productCategory.required')}
        autoFocus={categories.length === 0}
        enterKeyHint="done"
        onSubmitEditing={() => submitCategory()}
      />
    </BottomSheet>
  );
}
