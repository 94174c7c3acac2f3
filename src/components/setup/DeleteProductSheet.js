import { useTranslation } from 'react-i18next';

import { describeOffer } from '../../utils/offerText';
import ConfirmSheet from '../ConfirmSheet';
import NoticeBanner from '../NoticeBanner';

/** Closes with true to delete `product`. `usage` is from `getProductEditorData`. */
export default function DeleteProductSheet({ product, usage, onClose }) {
  const { t } = useTranslation();
  const { hasSales, dependentOffer } = usage;

  return (
    <ConfirmSheet
      icon="trash"
      tone="error"
      title={t('productDelete.title', { name: product.name })}
      message={t(hasSales ? 'productDelete.withSales' : 'productDelete.withoutSales')}
      confirmLabel={t('common.delete')}
      onClose={onClose}
    >
      {dependentOffer && (
        <NoticeBanner
          icon="pricetags"
          message={t(`productDelete.offer.${dependentOffer.kind}`, { name: describeOffer(t, dependentOffer) })}
        />
      )}
    </ConfirmSheet>
  );
}
