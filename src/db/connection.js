import { AppError } from '../utils/AppError';
import { splitIntoChunks } from '../utils/collections';

const MAX_ROWS_PER_INSERT = 500;

// expo-sqlite gives every failure the same code, so SQLite's own text is the only way to tell them apart.
const SQLITE_ERROR_CODES = [
  [/database or disk is full/, 'storage_full'],
  [/file is not a database|disk image is malformed|malformed database schema/, 'database_damaged'],
];

/**
 * Wraps an expo-sqlite handle in the interface that query functions take.
 * Columns are snake_case in SQL and camelCase in JavaScript.
 * Table names and the keys of `rows`, `changes` and `filter` become SQL, so they must never come from input.
 */
export function createConnection(handle, createId) {
  function executeScript(sql) {
    return handle.execAsync(sql).catch(throwTranslatedError);
  }

  /** Resolves with the number of changed rows. */
  async function runStatement(sql, params = []) {
    const result = await handle.runAsync(sql, validateParams(sql, params)).catch(throwTranslatedError);
    return result.changes;
  }

  async function getAll(sql, params = []) {
    const rows = await handle.getAllAsync(sql, validateParams(sql, params)).catch(throwTranslatedError);
    return camelizeRows(rows);
  }

  async function getFirst(sql, params = []) {
    const rows = await getAll(sql, params);
    return rows[0] ?? null;
  }

  /** Inserts objects that all have the keys of the first one. */
  async function insertRows(table, rows) {
    if (rows.length === 0) return;
    const keys = Object.keys(rows[0]);
    const columns = keys.map(toSnakeCase).join(', ');
    const rowPlaceholder = `(${keys.map(() => '?').join(', ')})`;
    for (const chunk of splitIntoChunks(rows, MAX_ROWS_PER_INSERT)) {
      const params = chunk.flatMap((row) => keys.map((key) => row[key]));
      await runStatement(
        `INSERT INTO ${table} (${columns}) VALUES ${chunk.map(() => rowPlaceholder).join(', ')}`,
        params,
      );
    }
  }

  function updateRows(table, changes, filter) {
    const assignments = listEqualities(changes).join(', ');
    const conditions = listEqualities(filter).join(' AND ');
    const params = [...Object.values(changes), ...Object.values(filter)];
    return runStatement(`UPDATE ${table} SET ${assignments} WHERE ${conditions}`, params);
  }

  async function runTransaction(operation) {
    await executeScript('BEGIN IMMEDIATE');
    try {
      const result = await operation();
      await executeScript('COMMIT');
      return result;
    } catch (error) {
      // SQLite rolls back by itself on a full disk, and a second ROLLBACK would hide that cause.
      if (await handle.isInTransactionAsync()) await executeScript('ROLLBACK');
      throw error;
    }
  }

  return { createId, executeScript, runStatement, getAll, getFirst, insertRows, updateRows, runTransaction };
}

function throwTranslatedError(error) {
  const code = SQLITE_ERROR_CODES.find(([pattern]) => pattern.test(error.message))?.[1];
  throw code ? new AppError(code, error.message, { cause: error }) : error;
}

// expo-sqlite would silently bind undefined and NaN as NULL.
function validateParams(sql, params) {
  const index = params.findIndex((param) => param === undefined || Number.isNaN(param));
  if (index !== -1) throw new TypeError(`params[${index}] is ${params[index]} in: ${sql.slice(0, 200)}`);
  return params;
}

function listEqualities(values) {
  return Object.keys(values).map((key) => `${toSnakeCase(key)} = ?`);
}

function camelizeRows(rows) {
  if (rows.length === 0) return rows;
  const columns = Object.keys(rows[0]);
  const keys = columns.map(toCamelCase);
  return rows.map((row) => {
    const record = {};
    columns.forEach((column, index) => {
      record[keys[index]] = row[column];
    });
    return record;
  });
}

export function toSnakeCase(key) {
  return key.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

function toCamelCase(column) {
  return column.replace(/_([a-z])/g, (_match, letter) => letter.toUpperCase());
}
