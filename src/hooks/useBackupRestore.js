import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDatabase } from '../context/DatabaseContext';
import { useServices } from '../context/ServicesContext';
import { listBoothSaleCounts } from '../db/boothSnapshots';
import { listRestoreCandidates, selectSnapshotsToRestore } from '../domain/restoreSelection';
import { readBackup, restoreBooths } from '../services/backups';
import { describeError } from '../utils/AppError';
import { useAsyncAction } from './useAsyncAction';

/**
 * Holds the state of a restore. `preview` is null until a readable file is chosen; `failure` is `{ title, message }`.
 * `onRestored` receives `{ boothCount, archivedCount }`.
 */
export function useBackupRestore({ onRestored }) {
  const { t } = useTranslation();
  const database = useDatabase();
  const { createId, files, photoStore } = useServices();
  const [preview, setPreview] = useState(null);
  const [failure, setFailure] = useState(null);

  const [chooseFile, isReading] = useAsyncAction(async () => {
    try {
      const pickedFile = await files.pickFile();
      if (!pickedFile) return;
      const { createdAt, snapshots, photos } = await readBackup(pickedFile);
      const candidates = listRestoreCandidates(snapshots, await database.runQuery(listBoothSaleCounts));
      setPreview({ fileName: pickedFile.name, createdAt, photos, candidates });
      setFailure(null);
    } catch (error) {
      setPreview(null);
      setFailure({
        title: t('restore.unreadableTitle'),
        message: describeError(t, error, 'restore.unreadableMessage'),
      });
    }
  });

  const [restoreSelection, isRestoring] = useAsyncAction(async () => {
    try {
      const getCopyName = (name) => t('restore.copyName', { name });
      const snapshots = selectSnapshotsToRestore(preview.candidates, { createId, getCopyName });
      const { archivedCount } = await restoreBooths({ database, photoStore }, { snapshots, photos: preview.photos });
      onRestored({ boothCount: snapshots.length, archivedCount });
    } catch (error) {
      setFailure({ title: t('restore.failed'), message: describeError(t, error, 'backup.checkStorage') });
    }
  });

  function setCandidateSelected(boothId, isSelected) {
    const candidates = preview.candidates.map((candidate) =>
      candidate.booth.id === boothId ? { ...candidate, isSelected } : candidate,
    );
    setPreview({ ...preview, candidates });
  }

  return { preview, failure, chooseFile, isReading, setCandidateSelected, restoreSelection, isRestoring };
}
