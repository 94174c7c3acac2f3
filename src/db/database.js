import { AppError } from '../utils/AppError';
import { createTaskQueue } from '../utils/createTaskQueue';
import { assertBoothWritable } from './boothAccess';
import { createConnection } from './connection';
import { migrateDatabase } from './migrations';

// An upper bound. A booth of 10,000 sales takes 13 MB, and SQLite's default of 2 MB rereads pages constantly.
const PAGE_CACHE_KIBIBYTES = 32 * 1024;

/** Opens, checks and migrates the database. A failure closes the connection and leaves the file as it was. */
export async function openDatabase({ databaseFile, createId }) {
  const handle = await databaseFile.open();
  const connection = createConnection(handle, createId);
  try {
    await connection.executeScript('PRAGMA foreign_keys = ON; PRAGMA synchronous = FULL;');
    await connection.executeScript(`PRAGMA cache_size = -${PAGE_CACHE_KIBIBYTES}`);
    await assertIntegrity(connection);
    await migrateDatabase(connection);
  } catch (error) {
    await handle.closeAsync();
    throw error;
  }
  return createDatabase(connection, handle);
}

async function assertIntegrity(connection) {
  const { quickCheck } = await connection.getFirst('PRAGMA quick_check(1)');
  if (quickCheck !== 'ok') throw new AppError('database_damaged', `quick_check returned: ${quickCheck}`);
}

/** Serializes all access to the one connection. An operation is a function `(connection, params) => Promise`. */
function createDatabase(connection, handle) {
  const listeners = new Set();
  const enqueueTask = createTaskQueue();

  function runQuery(operation, params = {}) {
    return enqueueTask(() => operation(connection, params));
  }

  /**
   * Runs `operation` in a transaction, then notifies the change listeners unless `isSilent`.
   * Rejects when the booth `params.boothId` is read-only, unless `isReadOnlyExempt`.
   */
  async function runMutation(operation, params = {}, { isReadOnlyExempt = false, isSilent = false } = {}) {
    const result = await enqueueTask(() =>
      connection.runTransaction(async () => {
        if (!isReadOnlyExempt) await assertBoothWritable(connection, params.boothId);
        return operation(connection, params);
      }),
    );
    if (!isSilent) notifyChangeListeners();
    return result;
  }

  function addChangeListener(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  function notifyChangeListeners() {
    listeners.forEach((listener) => listener());
  }

  function closeConnection() {
    return enqueueTask(() => handle.closeAsync());
  }

  return { runQuery, runMutation, addChangeListener, notifyChangeListeners, closeConnection };
}
