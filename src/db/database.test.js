import { Platform } from 'react-native';

import { createTestDatabaseFile, listRows, openTestDatabase, seedBooth } from '../../test/support/testDatabase';

function renameBooth(connection, { boothId, name }) {
  return connection.updateRows('booths', { name }, { id: boothId });
}

async function renameBoothAndFail(connection, params) {
  await renameBooth(connection, params);
  throw new Error('operation failed');
}

async function openSeededDatabase(databaseFile) {
  const database = await openTestDatabase(databaseFile);
  const { boothId } = await seedBooth(database, { name: 'Original' });
  return { database, boothId };
}

test('rolls back a write whose operation throws', async () => {
  const { database, boothId } = await openSeededDatabase();

  await expect(database.runMutation(renameBoothAndFail, { boothId, name: 'Renamed' })).rejects.toThrow(
    'operation failed',
  );

  expect(await listRows(database, 'booths')).toMatchObject([{ name: 'Original' }]);
});

test('keeps a write that overlaps a failing one', async () => {
  const { database, boothId } = await openSeededDatabase();

  await Promise.allSettled([
    database.runMutation(renameBooth, { boothId, name: 'Kept' }),
    database.runMutation(renameBoothAndFail, { boothId, name: 'Rolled back' }),
  ]);

  expect(await listRows(database, 'booths')).toMatchObject([{ name: 'Kept' }]);
});

test('reports a full disk at COMMIT as storage_full', async () => {
  const databaseFile = createTestDatabaseFile();
  const { database, boothId } = await openSeededDatabase(databaseFile);
  databaseFile.failStatement(/COMMIT/);

  await expect(database.runMutation(renameBooth, { boothId, name: 'Renamed' })).rejects.toMatchObject({
    code: 'storage_full',
  });
});

test.each([
  [{}, 1],
  [{ isSilent: true }, 0],
])('a write with options %j notifies listeners %d times', async (options, expectedCallCount) => {
  const { database, boothId } = await openSeededDatabase();
  const listener = jest.fn();
  database.addChangeListener(listener);

  await database.runMutation(renameBooth, { boothId, name: 'Renamed' }, options);

  expect(listener).toHaveBeenCalledTimes(expectedCallCount);
});

test('rejects an undefined parameter instead of storing NULL', async () => {
  const { database, boothId } = await openSeededDatabase();

  await expect(database.runMutation(renameBooth, { boothId })).rejects.toThrow('params[0] is undefined');
});

test('stores SQL in a name as text', async () => {
  const { database, boothId } = await openSeededDatabase();

  await database.runMutation(renameBooth, { boothId, name: "'; DROP TABLE sales; --" });

  expect(await listRows(database, 'booths')).toMatchObject([{ name: "'; DROP TABLE sales; --" }]);
});

test('enforces foreign keys', async () => {
  const { database, boothId } = await openSeededDatabase();
  const member = { id: 'member', boothId: 'missing', name: 'Mina', sharePercent: 0, position: 0 };

  await expect(
    database.runMutation((connection) => connection.insertRows('members', [member]), { boothId }),
  ).rejects.toThrow('FOREIGN KEY');
});

test('has an index that starts with each foreign key', async () => {
  const database = await openTestDatabase();

  const unindexedKeys = await database.runQuery((connection) =>
    connection.getAll(`
      SELECT tables.name, keys.[from] FROM sqlite_schema AS tables, pragma_foreign_key_list(tables.name) AS keys
      EXCEPT
      SELECT tables.name, columns.name
      FROM sqlite_schema AS tables, pragma_index_list(tables.name) AS indexes, pragma_index_info(indexes.name) AS columns
      WHERE columns.seqno = 0 AND NOT indexes.partial`),
  );

  expect(unindexedKeys).toEqual([]);
});

test('the test driver binds numbers as the platform does', async () => {
  const database = await openTestDatabase();

  const { boundType } = await database.runQuery((connection) =>
    connection.getFirst('SELECT typeof(?) AS bound_type', [50]),
  );

  expect(boundType).toBe({ ios: 'real', android: 'integer' }[Platform.OS]);
});
