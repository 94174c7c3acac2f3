import { useTranslation } from 'react-i18next';

import ConfirmSheet from './ConfirmSheet';

/** Closes with true when the user agrees to lose unsaved input. */
export default function DiscardChangesSheet({ onClose }) {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      icon="create-outline"
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
      onClose={onClose}
    />
  );
}
