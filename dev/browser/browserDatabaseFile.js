import { backupDatabaseAsync, deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import { DATABASE_NAME, databaseFile } from '../../src/services/databaseFile';
import { AppError } from '../../src/utils/AppError';

// SQLite's browser storage holds only a few files, so every renamed database takes this one name.
const RENAMED_DATABASE_NAME = 'wanpan-damaged.db';

/**
 * Stands in for src/services/databaseFile.js. A browser reaches the file only through SQLite.
 * With `firstErrorCode`, the first `open` rejects with that code, which shows the load error screen.
 */
export function createBrowserDatabaseFile(firstErrorCode) {
  let openCount = 0;

  return {
    async open() {
      openCount += 1;
      if (firstErrorCode && openCount === 1) throw new AppError(firstErrorCode, `firstErrorCode is ${firstErrorCode}`);
      return databaseFile.open();
    },

    async readBytes() {
      const handle = await databaseFile.open();
      return handle.serializeAsync().finally(() => handle.closeAsync());
    },

    async renameTo() {
      const sourceDatabase = await databaseFile.open();
      const destDatabase = await openDatabaseAsync(RENAMED_DATABASE_NAME);
      await backupDatabaseAsync({ sourceDatabase, destDatabase });
      await Promise.all([sourceDatabase.closeAsync(), destDatabase.closeAsync()]);
      await deleteDatabaseAsync(DATABASE_NAME);
    },
  };
}
