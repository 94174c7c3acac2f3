import { lightFormat } from 'date-fns/lightFormat';
import { useTranslation } from 'react-i18next';

import ConfirmSheet from '../components/ConfirmSheet';
import { useOpenOverlay } from '../context/OverlayContext';
import { useServices } from '../context/ServicesContext';
import { useToastActions } from '../context/ToastContext';
import { useAsyncAction } from './useAsyncAction';

const DATABASE_MIME_TYPE = 'application/octet-stream';

/** The actions on a database file that failed to open. `reopenDatabase` is called once that file has been renamed. */
export function useDatabaseRecovery(reopenDatabase) {
  const { t } = useTranslation();
  const { databaseFile, files } = useServices();
  const { showToast } = useToastActions();
  const openOverlay = useOpenOverlay();

  function showFailure(titleKey) {
    showToast({ tone: 'error', title: t(titleKey), message: t('recovery.nothingDeleted') });
  }

  const [shareDatabase, isPreparingShare] = useAsyncAction(async () => {
    try {
      const uri = await files.writeOutboxFile({ fileName: buildFileName(), bytes: await databaseFile.readBytes() });
      // Not awaited, because on iOS it may never settle.
      files.shareFile({ uri, mimeType: DATABASE_MIME_TYPE }).catch(() => showFailure('recovery.shareFailed'));
    } catch {
      showFailure('recovery.shareFailed');
    }
  });

  async function startNewDatabase() {
    const isConfirmed = await openOverlay(ConfirmSheet, {
      tone: 'error',
      title: t('recovery.startNew.title'),
      message: t('recovery.startNew.message'),
      confirmLabel: t('recovery.startNew.confirm'),
    });
    if (!isConfirmed) return;

    try {
      await databaseFile.renameTo(buildFileName());
      reopenDatabase();
    } catch {
      showFailure('recovery.startNew.failed');
    }
  }

  return { shareDatabase, isPreparingShare, startNewDatabase };
}

function buildFileName() {
  return `wanpan-damaged_${lightFormat(Date.now(), 'yyyy-MM-dd_HHmmss')}.db`;
}
