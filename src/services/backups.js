import { insertBoothSnapshots, listBoothSnapshots } from '../db/boothSnapshots';
import { listPhotoNames } from '../domain/backupFormat';
import { AppError } from '../utils/AppError';
import { toDay } from '../utils/dates';
import { assertBackupSize, packBackup, unpackBackup } from './backupArchive';

export const BACKUP_MIME_TYPE = 'application/zip';

/**
 * Resolves with `{ fileName, bytes, createdAt }` of a file that holds every booth and photo, but no plan state.
 * Rejects with 'backup_empty' when there is no booth, because that file could overwrite a backup of the same date.
 */
export async function createBackup({ database, photoStore }) {
  const createdAt = Date.now();
  const snapshots = await database.runQuery(listBoothSnapshots);
  if (snapshots.length === 0) throw new AppError('backup_empty', 'A backup must have at least 1 booth, got 0');

  const photos = new Map();
  for (const photoName of listPhotoNames(snapshots)) {
    const bytes = await photoStore.readPhoto(photoName);
    if (bytes) photos.set(photoName, bytes);
  }
  return {
    fileName: `wanpan-backup_${toDay(createdAt)}.zip`,
    bytes: packBackup({ createdAt, snapshots, photos }),
    createdAt,
  };
}

/** Resolves with `{ createdAt, snapshots, photos }` of a result of `files.pickFile`, and writes nothing. */
export async function readBackup(pickedFile) {
  assertBackupSize(pickedFile.size);
  return unpackBackup(await pickedFile.readBytes());
}

/** Adds the booths of `snapshots` and their photos, all or nothing. It overwrites no row and no photo. */
export async function restoreBooths({ database, photoStore }, { snapshots, photos }) {
  const addedPhotoNames = [];
  try {
    // Photos go first, so that a committed booth never lacks them.
    for (const photoName of listPhotoNames(snapshots)) {
      if (!photos.has(photoName) || (await photoStore.readPhoto(photoName))) continue;
      addedPhotoNames.push(photoName);
      await photoStore.writePhoto(photoName, photos.get(photoName));
    }
    return await database.runMutation(insertBoothSnapshots, { snapshots }, { isReadOnlyExempt: true });
  } catch (error) {
    await Promise.allSettled(addedPhotoNames.map((photoName) => photoStore.deletePhoto(photoName)));
    throw error;
  }
}
