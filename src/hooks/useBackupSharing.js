import { useTranslation } from 'react-i18next';

import { useDatabase } from '../context/DatabaseContext';
import { useServices } from '../context/ServicesContext';
import { useToastActions } from '../context/ToastContext';
import { BACKUP_MIME_TYPE, createBackup } from '../services/backups';
import { describeError } from '../utils/AppError';
import { useAsyncAction } from './useAsyncAction';
import { useStoredSetting } from './useStoredSetting';

/** Returns `{ shareBackup, isBackingUp, lastBackupAt }`. A backup counts once its share sheet has closed. */
export function useBackupSharing() {
  const { t } = useTranslation();
  const database = useDatabase();
  const { files, photoStore } = useServices();
  const { showToast } = useToastActions();
  const [lastBackupAt, setLastBackupAt] = useStoredSetting('lastBackupAt');

  function reportFailure(error) {
    showToast({ tone: 'error', title: t('backup.failed'), message: describeError(t, error, 'backup.checkStorage') });
  }

  const [shareBackup, isBackingUp] = useAsyncAction(async () => {
    try {
      const { fileName, bytes, createdAt } = await createBackup({ database, photoStore });
      const uri = await files.writeOutboxFile({ fileName, bytes });
      // Not awaited: on iOS the promise stays pending while the share sheet is open.
      files.shareFile({ uri, mimeType: BACKUP_MIME_TYPE }).then(() => setLastBackupAt(createdAt), reportFailure);
    } catch (error) {
      reportFailure(error);
    }
  });

  return { shareBackup, isBackingUp, lastBackupAt };
}
