import { useTranslation } from 'react-i18next';

import QueryContent from '../components/QueryContent';
import ScreenLayout from '../components/ScreenLayout';
import ProductEditorForm from '../components/setup/ProductEditorForm';
import { getProductEditorData } from '../db/productEdits';
import { buildBlankFormValues, buildCopyFormValues, buildStoredFormValues } from '../domain/productForm';
import { useDatabaseQuery } from '../hooks/useDatabaseQuery';

/** Edits the product `productId`. Without it, the form adds a product: a copy of `sourceProductId`, or a blank one. */
export default function ProductEditorScreen({ route }) {
  const { t } = useTranslation();
  const { boothId, productId, sourceProductId } = route.params;
  const query = useDatabaseQuery(getProductEditorData, { boothId, productId });

  // A failed reload keeps the previous data, so the form and its unsaved input stay mounted.
  if (!query.data) {
    return (
      <ScreenLayout isModal title={t(productId ? 'productEditor.editTitle' : 'productEditor.newTitle')}>
        <QueryContent query={query} />
      </ScreenLayout>
    );
  }

  const { products } = query.data;
  const product = products.find(({ id }) => id === productId);
  const sourceProduct = products.find(({ id }) => id === sourceProductId);

  function buildDefaultValues() {
    if (product) return buildStoredFormValues(product);
    if (sourceProduct) return buildCopyFormValues(sourceProduct, t('productEditor.copySuffix'));
    return buildBlankFormValues(products.length);
  }

  return <ProductEditorForm {...query.data} product={product} defaultValues={buildDefaultValues()} />;
}
