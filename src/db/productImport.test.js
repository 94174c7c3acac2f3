import { listRows, openTestDatabase, seedBooth } from '../../test/support/testDatabase';
import { NEW_MEMBER_OWNER } from '../domain/importPlan';
import { importProducts } from './productImport';

const NEW_MEMBER_ROW = {
  name: 'Pin',
  price: 500,
  initialStock: null,
  category: null,
  ownerName: 'Hana',
  ownerKey: 'hana',
  ownerChoice: NEW_MEMBER_OWNER,
};

test('adds one member for all the rows of a new owner', async () => {
  const database = await openTestDatabase();
  const { boothId } = await seedBooth(database, { members: [{ name: 'Mina', sharePercent: 100 }] });

  await database.runMutation(importProducts, { boothId, rows: [NEW_MEMBER_ROW, NEW_MEMBER_ROW] });

  const members = await listRows(database, 'members');
  expect(members).toMatchObject([{ name: 'Mina' }, { name: 'Hana', sharePercent: 0, position: 1 }]);
  expect(await listRows(database, 'products')).toMatchObject(Array(2).fill({ ownerMemberId: members[1].id }));
});

test('adds nothing when the database fills up partway', async () => {
  const database = await openTestDatabase();
  const { boothId } = await seedBooth(database);
  await database.runQuery(async (connection) => {
    const { pageCount } = await connection.getFirst('PRAGMA page_count');
    await connection.executeScript(`PRAGMA max_page_count = ${pageCount + 50}`);
  });

  const write = database.runMutation(importProducts, { boothId, rows: Array(2_000).fill(NEW_MEMBER_ROW) });

  await expect(write).rejects.toMatchObject({ code: 'storage_full' });
  expect(await listRows(database, 'products')).toEqual([]);
  expect(await listRows(database, 'members')).toEqual([]);
});
