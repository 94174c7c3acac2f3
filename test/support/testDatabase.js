import { randomUUID } from 'node:crypto';

import { Platform } from 'react-native';

import { insertSampleBooth } from '../../dev/sampleData/insertSampleBooth';
import { openDatabase } from '../../src/db/database';
import { savePlanState } from '../../src/db/planState';
import { openNodeSqlite } from './nodeSqlite';

/**
 * A `databaseFile` service on in-memory SQLite whose data outlives `closeAsync`, as a file's does.
 * `interceptStatement(pattern, interceptor)` awaits `interceptor` before the next statement that matches `pattern`,
 * which lets a test delay that statement or make it fail.
 */
export function createTestDatabaseFile() {
  const handle = openNodeSqlite({ bindsNumbersAsReal: Platform.OS === 'ios' });
  let interception = null;

  function wrapMethod(method) {
    return async (sql, params) => {
      if (interception?.pattern.test(sql)) {
        const { interceptor } = interception;
        interception = null;
        await interceptor();
      }
      return method(sql, params);
    };
  }

  function interceptStatement(pattern, interceptor) {
    interception = { pattern, interceptor };
  }

  return {
    open: async () => ({
      ...handle,
      execAsync: wrapMethod(handle.execAsync),
      runAsync: wrapMethod(handle.runAsync),
      getAllAsync: wrapMethod(handle.getAllAsync),
      closeAsync: async () => {},
    }),
    interceptStatement,
    failStatement(pattern, message = 'database or disk is full') {
      interceptStatement(pattern, () => Promise.reject(new Error(message)));
    },
  };
}

export function openTestDatabase(databaseFile = createTestDatabaseFile()) {
  return openDatabase({ databaseFile, createId: randomUUID });
}

/** See `insertSampleBooth` for `description` and the result. */
export function seedBooth(database, description = {}) {
  return database.runMutation(insertSampleBooth, description, { isReadOnlyExempt: true });
}

export function seedPaidPlan(database, overrides = {}) {
  const planState = {
    isPaid: true,
    productId: 'wanpan_pro_monthly',
    expiresAt: null,
    checkedAt: Date.now(),
    ...overrides,
  };
  return database.runMutation(savePlanState, planState, { isReadOnlyExempt: true });
}

/** Lists every row of `table` in insertion order. */
export function listRows(database, table) {
  return database.runQuery((connection) => connection.getAll(`SELECT * FROM ${table} ORDER BY rowid`));
}
