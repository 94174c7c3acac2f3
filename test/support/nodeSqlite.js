import { Database } from 'node-sqlite3-wasm';

/**
 * Opens real SQLite at `filePath`, or in memory, behind the part of expo-sqlite's interface that the app uses.
 * With `bindsNumbersAsReal`, whole numbers are bound as REAL, as on iOS.
 */
export function openNodeSqlite({ filePath, bindsNumbersAsReal = false } = {}) {
  const sqlite = new Database(filePath);
  // This build turns foreign keys on by default and phones do not.
  sqlite.exec('PRAGMA foreign_keys = OFF');
  const prepareSql = bindsNumbersAsReal ? castNumberParamsToReal : (sql) => sql;

  return {
    sqlite,
    execAsync: async (sql) => sqlite.exec(sql),
    runAsync: async (sql, params) => sqlite.run(prepareSql(sql, params), params),
    getAllAsync: async (sql, params) => sqlite.all(prepareSql(sql, params), params),
    isInTransactionAsync: async () => sqlite.inTransaction,
    closeAsync: async () => sqlite.close(),
  };
}

// The driver binds whole numbers as INTEGER, so the conversion is done in SQL.
function castNumberParamsToReal(sql, params) {
  let paramCount = 0;
  return sql.replace(/\?(\d*)/g, (placeholder, explicitNumber) => {
    const paramNumber = explicitNumber ? Number(explicitNumber) : paramCount + 1;
    paramCount = Math.max(paramCount, paramNumber);
    return typeof params[paramNumber - 1] === 'number' ? `(${placeholder} + 0.0)` : placeholder;
  });
}
