import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import ConfirmSheet from '../components/ConfirmSheet';
import DeleteProductSheet from '../components/setup/DeleteProductSheet';
import MovePastSalesSheet from '../components/setup/MovePastSalesSheet';
import { useOpenOverlay } from '../context/OverlayContext';
import { useToastActions } from '../context/ToastContext';
import { deleteProduct, updateProduct } from '../db/productEdits';
import { insertProducts } from '../db/products';
import { parseProductForm } from '../domain/productForm';
import { useDatabaseWrite } from './useDatabaseWrite';
import { useDiscardGuard } from './useDiscardGuard';

// Shorter than the default, because the toast covers the header's buttons.
const CONFIRMATION_TIMEOUT_MS = 1_500;

/**
 * Returns the item editor's actions on `form`, and guards its unsaved changes. `product` is undefined for a new one.
 * `useDraftPhoto` deletes the photo files that these actions leave unreferenced.
 */
export function useProductActions({ form, booth, product, usage }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openOverlay = useOpenOverlay();
  const { showToast } = useToastActions();
  const writeDatabase = useDatabaseWrite();
  const { isDirty } = form.formState;
  const disableGuard = useDiscardGuard(isDirty);
  const boothId = booth.id;

  function closeEditor() {
    disableGuard();
    navigation.goBack();
  }

  function showConfirmation(title, productName) {
    showToast({ title, message: productName, timeoutMs: CONFIRMATION_TIMEOUT_MS });
  }

  async function insertFields(fields) {
    const { isSaved } = await writeDatabase(insertProducts, { boothId, products: [fields] });
    if (isSaved) showConfirmation(t('productEditor.added'), fields.name);
    return isSaved;
  }

  async function updateFields(fields) {
    let movesPastSales = false;
    if (usage.hasSales && fields.ownerMemberId !== product.ownerMemberId) {
      const newOwner = booth.members.find((member) => member.id === fields.ownerMemberId);
      movesPastSales = await openOverlay(MovePastSalesSheet, { newOwner });
      if (movesPastSales === undefined) return false;
    }
    const { isSaved } = await writeDatabase(updateProduct, { boothId, productId: product.id, fields, movesPastSales });
    return isSaved;
  }

  /** Validates and stores the form. Resolves with whether it was stored. */
  async function saveProduct() {
    const writeFields = product ? updateFields : insertFields;
    let isSaved = false;
    await form.handleSubmit(async (values) => {
      isSaved = await writeFields(parseProductForm(values));
    })();
    return isSaved;
  }

  async function saveAndClose() {
    if (await saveProduct()) closeEditor();
  }

  async function duplicateProduct() {
    if (isDirty) {
      const isConfirmed = await openOverlay(ConfirmSheet, {
        icon: 'copy-outline',
        tone: 'rose',
        title: t('productEditor.saveFirstTitle'),
        message: t('productEditor.saveFirstMessage'),
        confirmLabel: t('productEditor.saveAndDuplicate'),
        cancelLabel: t('discard.cancel'),
      });
      if (!isConfirmed || !(await saveProduct())) return;
    }
    disableGuard();
    navigation.replace('ProductEditor', { boothId, sourceProductId: product.id });
  }

  async function confirmAndDelete() {
    if (!(await openOverlay(DeleteProductSheet, { product, usage }))) return;
    const { isSaved } = await writeDatabase(deleteProduct, { boothId, productId: product.id });
    if (!isSaved) return;
    showConfirmation(t('productEditor.deleted'), product.name);
    closeEditor();
  }

  return { saveProduct, saveAndClose, duplicateProduct, confirmAndDelete };
}
