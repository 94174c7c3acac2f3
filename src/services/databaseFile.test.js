import { Directory, File, Paths } from 'expo-file-system';

import { databaseFile } from './databaseFile';

jest.mock('expo-sqlite', () => ({}));

// jest-expo backs expo-file-system with the in-memory file system that the package ships.
const directory = new Directory(Paths.document, 'SQLite');

beforeEach(() => directory.create());
afterEach(() => directory.delete());

function listFileNames() {
  return directory
    .list()
    .map((file) => file.name)
    .sort();
}

test('reads the bytes of the database', async () => {
  new File(directory, 'wanpan.db').write(Uint8Array.of(1, 2, 3));

  expect([...(await databaseFile.readBytes())]).toEqual([1, 2, 3]);
});

test('renames a database that has no journal', async () => {
  new File(directory, 'wanpan.db').write('pages');

  await databaseFile.renameTo('kept.db');

  expect(listFileNames()).toEqual(['kept.db']);
});

test('renames the journal with its database', async () => {
  new File(directory, 'wanpan.db').write('pages');
  new File(directory, 'wanpan.db-journal').write('original pages');

  await databaseFile.renameTo('kept.db');

  expect(listFileNames()).toEqual(['kept.db', 'kept.db-journal']);
});
