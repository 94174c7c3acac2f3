import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { space } from '../../constants/theme';
import { useOpenOverlay } from '../../context/OverlayContext';
import { parseProductForm } from '../../domain/productForm';
import { listCategories } from '../../domain/productSearch';
import { useTileLayout } from '../../hooks/useTileLayout';
import PillChip from '../PillChip';
import ProductTile, { describeProductTile } from '../ProductTile';
import CategorySheet from './CategorySheet';

/** A live preview of the tile, with its photo and category controls. `photo` is from `useDraftPhoto`. */
export default function ProductPreviewSection({ control, photo, products, soldQty, isReadOnly }) {
  const { t } = useTranslation();
  const openOverlay = useOpenOverlay();
  const { value: category, onChange: setCategory } = useController({ control, name: 'category' }).field;
  const fields = parseProductForm(useWatch({ control }));
  const draft = { ...fields, name: fields.name || t('productEditor.previewName'), price: fields.price ?? 0, soldQty };
  const productsWithDraft = [...products, draft];
  const layout = useTileLayout(productsWithDraft.some((product) => product.photoName !== null));

  async function chooseCategory() {
    const categories = listCategories(productsWithDraft);
    const chosenCategory = await openOverlay(CategorySheet, { categories, selectedCategory: category });
    if (chosenCategory !== undefined) setCategory(chosenCategory);
  }

  return (
    <View style={styles.section}>
      <View accessible role="img" aria-label={t('productEditor.preview', { tile: describeProductTile(t, draft) })}>
        <ProductTile product={draft} layout={layout} />
      </View>
      <View style={styles.controls}>
        <PillChip
          icon="image-outline"
          label={t(photo.photoName ? 'productEditor.changePhoto' : 'productEditor.addPhoto')}
          isBusy={photo.isPicking}
          disabled={isReadOnly}
          onPress={photo.openPhotoMenu}
        />
        <PillChip
          icon="folder-outline"
          label={category ? t('productEditor.category', { category }) : t('productEditor.addCategory')}
          disabled={isReadOnly}
          onPress={chooseCategory}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  controls: { flex: 1, alignItems: 'flex-start' },
});
