import { useTranslation } from 'react-i18next';

import { describeError } from '../../utils/AppError';
import ConfirmSheet from '../ConfirmSheet';

/** Explains `error` and closes with true for Retry, which it does not offer for a booth past the size limit. */
export default function ExportFailureSheet({ error, onClose }) {
  const { t } = useTranslation();
  const canRetry = error.code !== 'export_too_large';

  return (
    <ConfirmSheet
      icon="alert-circle"
      title={t('salesExport.failure.title')}
      message={describeError(t, error, 'salesExport.failure.message')}
      confirmLabel={t(canRetry ? 'common.retry' : 'salesExport.failure.dismiss')}
      cancelLabel={canRetry ? t('common.cancel') : null}
      onClose={(isConfirmed) => onClose(isConfirmed && canRetry)}
    />
  );
}
