import { openDatabaseAsync } from 'expo-sqlite';

export const DATABASE_NAME = 'wanpan.db';

export const databaseFile = {
  // Without useNewConnection, Android shares one native handle between opens and frees it with the first wrapper.
  open: () => openDatabaseAsync(DATABASE_NAME, { useNewConnection: true }),
};
