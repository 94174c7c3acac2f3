import { useRef } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_PRODUCT_COUNT } from '../../constants/limits';
import { palette, space } from '../../constants/theme';
import { buildNextFormValues } from '../../domain/productForm';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDraftPhoto } from '../../hooks/useDraftPhoto';
import { useProductActions } from '../../hooks/useProductActions';
import ActionButton from '../ActionButton';
import IconButton from '../IconButton';
import NoticeBanner from '../NoticeBanner';
import ReadOnlyBanner from '../ReadOnlyBanner';
import ScreenLayout from '../ScreenLayout';
import ScrollPage from '../ScrollPage';
import ProductFields from './ProductFields';
import ProductPreviewSection from './ProductPreviewSection';

const PHOTO_PICKER_OPTIONS = { maxDimension: 480, jpegQuality: 80, isCroppedToSquare: true };

/** Edits `product`, or a new product without it. `booth`, `products` and `usage` are from `getProductEditorData`. */
export default function ProductEditorForm({ booth, products, usage, product, defaultValues }) {
  const { t } = useTranslation();
  const scrollRef = useRef(null);
  const form = useForm({ defaultValues });
  const photo = useDraftPhoto({
    form,
    name: 'photoName',
    menuTitle: t('productEditor.photo'),
    pickerOptions: PHOTO_PICKER_OPTIONS,
  });
  const actions = useProductActions({ form, booth, product, usage });
  // One lock covers every button, so that a second tap on any of them cannot write twice.
  const [runAction] = useAsyncAction((action) => action());

  const isReadOnly = booth.readOnlyReason !== null;
  const isBoothFull = !product && products.length >= MAX_PRODUCT_COUNT;
  const isSaveDisabled = isBoothFull || photo.isPicking;
  const soldQty = product?.soldQty ?? 0;
  const storedProductTitle = t(isReadOnly ? 'productEditor.viewTitle' : 'productEditor.editTitle');

  async function saveAndAddAnother() {
    if (!(await actions.saveProduct())) return;
    form.reset(buildNextFormValues(form.getValues(), products.length + 1), { keepFieldsRef: true });
    form.setFocus('name');
    scrollRef.current?.scrollTo({ y: 0 });
  }

  const deleteButton = product && (
    <IconButton
      icon="trash-outline"
      color={palette.error}
      label={t('productEditor.delete')}
      onPress={() => runAction(actions.confirmAndDelete)}
    />
  );
  const footer = (
    <View style={styles.footer}>
      <ActionButton
        variant="secondary"
        label={t(product ? 'productEditor.duplicate' : 'productEditor.saveAndAddAnother')}
        disabled={isSaveDisabled}
        onPress={() => runAction(product ? actions.duplicateProduct : saveAndAddAnother)}
        style={styles.secondaryButton}
      />
      <ActionButton
        label={t('common.save')}
        disabled={isSaveDisabled}
        isBusy={form.formState.isSubmitting}
        onPress={() => runAction(actions.saveAndClose)}
        style={styles.saveButton}
      />
    </View>
  );

  return (
    <ScreenLayout
      isModal
      title={product ? storedProductTitle : t('productEditor.newTitle')}
      action={!isReadOnly && deleteButton}
      footer={!isReadOnly && footer}
    >
      <ScrollPage ref={scrollRef}>
        <ReadOnlyBanner booth={booth} />
        {isBoothFull && <NoticeBanner message={t('errors.product_limit', { maxCount: MAX_PRODUCT_COUNT })} />}
        <ProductPreviewSection
          control={form.control}
          photo={photo}
          products={products}
          soldQty={soldQty}
          isReadOnly={isReadOnly}
        />
        <ProductFields form={form} members={booth.members} soldQty={soldQty} isNew={!product} isReadOnly={isReadOnly} />
      </ScrollPage>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', gap: space.sm },
  secondaryButton: { flexShrink: 1, minWidth: '36%', paddingHorizontal: space.lg },
  saveButton: { flexGrow: 1, minWidth: '38%' },
});
