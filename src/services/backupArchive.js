import { BYTES_PER_MEGABYTE, MAX_BACKUP_BYTES } from '../constants/limits';
import {
  BACKUP_FORMAT_NAME,
  BACKUP_FORMAT_VERSION,
  createDamagedBackupError,
  decodeSnapshot,
  encodeSnapshot,
  listPhotoNames,
} from '../domain/backupFormat';
import { AppError } from '../utils/AppError';
import { sumBy } from '../utils/collections';

const MANIFEST_ENTRY = 'wanpan-backup.json';
const BOOTHS_ENTRY = 'booths.json';
const FIRST_ENTRY_NAME_OFFSET = 30;

// Required on first use, so that launch does not evaluate them.
function loadLibraries() {
  return { ...require('fflate'), calculateChecksum: require('crc-32').buf };
}

function getPhotoEntryName(photoName) {
  return `photos/${photoName}`;
}

export function assertBackupSize(byteCount) {
  if (byteCount <= MAX_BACKUP_BYTES) return;
  throw new AppError('backup_too_large', `byteCount must be at most ${MAX_BACKUP_BYTES}, got ${byteCount}`, {
    details: { maxMegabytes: MAX_BACKUP_BYTES / BYTES_PER_MEGABYTE },
  });
}

/** Returns the bytes of a backup file. `photos` is a Map from photo name to JPEG bytes. */
export function packBackup({ createdAt, snapshots, photos }) {
  const { calculateChecksum, strToU8, zipSync } = loadLibraries();
  const entries = [
    [BOOTHS_ENTRY, strToU8(JSON.stringify(snapshots.map(encodeSnapshot)))],
    ...Array.from(photos, ([photoName, bytes]) => [getPhotoEntryName(photoName), bytes]),
  ];
  assertBackupSize(sumBy(entries, ([, bytes]) => bytes.length));

  // fflate does not verify the ZIP's own checksums when it reads, so the manifest repeats them.
  const checksums = Object.fromEntries(entries.map(([entryName, bytes]) => [entryName, calculateChecksum(bytes)]));
  const manifest = { format: BACKUP_FORMAT_NAME, version: BACKUP_FORMAT_VERSION, createdAt, checksums };
  // JPEG data does not compress, and deflating the rest in JavaScript is the slowest step on a phone.
  const archive = zipSync(
    { [MANIFEST_ENTRY]: strToU8(JSON.stringify(manifest)), ...Object.fromEntries(entries) },
    { level: 0 },
  );
  assertBackupSize(archive.length);
  return archive;
}

/**
 * Reverses `packBackup`.
 * Throws an AppError with the code 'backup_foreign', 'backup_damaged', 'backup_too_new' or 'backup_too_large'.
 */
export function unpackBackup(archive) {
  try {
    return readEntries(unzipEntries(archive));
  } catch (error) {
    if (error instanceof AppError) throw error;
    if (startsWithManifest(archive)) throw createDamagedBackupError(error.message, error);
    throw new AppError('backup_foreign', error.message, { cause: error });
  }
}

// A truncated ZIP has lost its directory, which is at the end, but still names its first entry.
function startsWithManifest(archive) {
  const nameBytes = archive.subarray(FIRST_ENTRY_NAME_OFFSET, FIRST_ENTRY_NAME_OFFSET + MANIFEST_ENTRY.length);
  return String.fromCharCode(...nameBytes) === MANIFEST_ENTRY;
}

function unzipEntries(archive) {
  const { unzipSync } = loadLibraries();
  let unpackedByteCount = 0;
  unzipSync(archive, {
    filter({ originalSize }) {
      unpackedByteCount += originalSize;
      return false;
    },
  });
  assertBackupSize(unpackedByteCount);
  return unzipSync(archive);
}

function readEntries(entries) {
  const { calculateChecksum, strFromU8 } = loadLibraries();
  if (!entries[MANIFEST_ENTRY]) throw new Error(`The archive has no ${MANIFEST_ENTRY}`);

  const { format, version, createdAt, checksums } = JSON.parse(strFromU8(entries[MANIFEST_ENTRY]));
  if (format !== BACKUP_FORMAT_NAME) throw new Error(`format must be ${BACKUP_FORMAT_NAME}, got ${format}`);
  if (version > BACKUP_FORMAT_VERSION) {
    throw new AppError('backup_too_new', `version must be at most ${BACKUP_FORMAT_VERSION}, got ${version}`);
  }
  if (!Number.isInteger(createdAt)) throw createDamagedBackupError(`createdAt must be an integer, got ${createdAt}`);
  for (const [entryName, checksum] of Object.entries(checksums)) {
    if (!entries[entryName] || calculateChecksum(entries[entryName]) !== checksum) {
      throw createDamagedBackupError(`Entry ${entryName} is missing or does not have the checksum ${checksum}`);
    }
  }

  const snapshots = JSON.parse(strFromU8(entries[BOOTHS_ENTRY])).map(decodeSnapshot);
  const photos = listPhotoNames(snapshots).map((photoName) => [photoName, entries[getPhotoEntryName(photoName)]]);
  return { createdAt, snapshots, photos: new Map(photos.filter(([, bytes]) => bytes)) };
}
