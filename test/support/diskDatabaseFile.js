import { mkdtempSync, readFileSync, renameSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { openNodeSqlite } from './nodeSqlite';

/** A `databaseFile` service on a real file at `filePath`, in a new temporary `directory`. */
export function createDiskDatabaseFile() {
  const directory = mkdtempSync(path.join(tmpdir(), 'wanpan-test-'));
  const filePath = path.join(directory, 'wanpan.db');

  return {
    directory,
    filePath,
    open: jest.fn(async () => openNodeSqlite({ filePath })),
    readBytes: jest.fn(async () => readFileSync(filePath)),
    renameTo: jest.fn(async (fileName) => renameSync(filePath, path.join(directory, fileName))),
    removeDirectory: () => rmSync(directory, { recursive: true }),
  };
}
