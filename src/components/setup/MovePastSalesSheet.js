import { useTranslation } from 'react-i18next';

import ConfirmSheet from '../ConfirmSheet';

/**
 * Closes with true to give a product's past sales to `newOwner`, a member or undefined for the shared pool.
 * It closes with false to leave them as they are.
 */
export default function MovePastSalesSheet({ newOwner, onClose }) {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      icon="people-outline"
      tone="rose"
      title={t('ownerChange.title')}
      message={newOwner ? t('ownerChange.toMember', { name: newOwner.name }) : t('ownerChange.toPool')}
      confirmLabel={t('ownerChange.move')}
      cancelLabel={t('ownerChange.keep')}
      onClose={onClose}
    />
  );
}
