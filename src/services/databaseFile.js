import { File, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';

export const DATABASE_NAME = 'wanpan.db';

// expo-sqlite's default directory on both platforms.
const DATABASE_DIRECTORY_NAME = 'SQLite';
// SQLite finds a rollback journal by its database's name. The database moves first, so it is never opened without it.
const FILE_SUFFIXES = ['', '-journal'];

function getFile(fileName) {
  return new File(Paths.document, DATABASE_DIRECTORY_NAME, fileName);
}

export const databaseFile = {
  // Without useNewConnection, Android shares one native handle between opens and frees it with the first wrapper.
  open: () => openDatabaseAsync(DATABASE_NAME, { useNewConnection: true }),

  readBytes: () => getFile(DATABASE_NAME).bytes(),

  /** Renames the closed database and its journal, so that the next `open` creates a new one. */
  async renameTo(fileName) {
    for (const suffix of FILE_SUFFIXES) {
      const file = getFile(DATABASE_NAME + suffix);
      if (file.exists) file.rename(fileName + suffix);
    }
  },
};
