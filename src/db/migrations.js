import { AppError } from '../utils/AppError';
import { INITIAL_SCHEMA } from './initialSchema';

/** The script at index N upgrades `user_version` N to N + 1. A released script never changes: append another. */
export const MIGRATIONS = [INITIAL_SCHEMA];

export async function migrateDatabase(connection, migrations = MIGRATIONS) {
  const { userVersion } = await connection.getFirst('PRAGMA user_version');
  if (userVersion > migrations.length) {
    throw new AppError('database_too_new', `user_version must be at most ${migrations.length}, got ${userVersion}`);
  }
  for (let version = userVersion; version < migrations.length; version += 1) {
    await connection.runTransaction(async () => {
      await connection.executeScript(migrations[version]);
      await connection.executeScript(`PRAGMA user_version = ${version + 1}`);
    });
  }
}
