const assert = require('node:assert/strict');
const fs = require('node:fs');

const { openDatabaseAt } = require('./appModules');

/** SQLite writes the journal's first bytes just before it changes the database, and deletes the journal to commit. */
function hasHotJournal(filePath) {
  const journalPath = `${filePath}-journal`;
  return fs.existsSync(journalPath) && fs.readFileSync(journalPath)[0] > 0;
}

/**
 * Opens the database of a killed process with the locking that a phone has. node-sqlite3-wasm differs in two ways:
 * its lock is a directory that outlives the process, and its xCheckReservedLock (an `accessSync` of that directory)
 * takes the caller's own lock for another writer's, so SQLite would never roll a hot journal back.
 */
async function reopenAfterKill(filePath) {
  const lockPath = `${filePath}.lock`;
  fs.rmSync(lockPath, { recursive: true, force: true });

  const { accessSync } = fs;
  fs.accessSync = (checkedPath, mode) => {
    if (checkedPath === lockPath) throw new Error(`No other process holds ${lockPath}`);
    accessSync(checkedPath, mode);
  };
  try {
    const database = await openDatabaseAt(filePath);
    assert.equal(hasHotJournal(filePath), false, 'SQLite did not roll the hot journal back');
    return database;
  } finally {
    fs.accessSync = accessSync;
  }
}

module.exports = { hasHotJournal, reopenAfterKill };
