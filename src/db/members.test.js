import { listRows, openTestDatabase, seedBooth } from '../../test/support/testDatabase';
import { getBooth } from './booths';
import { saveMembers } from './members';

const BOOTH_WITH_OWNER = { members: [{ name: 'Mina' }], products: [{ name: 'Sticker', ownerName: 'Mina' }] };
const STICKER_LINES = [{ productName: 'Sticker' }];

let database;

beforeEach(async () => {
  database = await openTestDatabase();
});

function buildNewMembers(memberCount) {
  return Array.from({ length: memberCount }, (_element, index) => ({ id: null, name: `M${index}`, sharePercent: 2 }));
}

test('updates stored members in their given position and inserts new ones', async () => {
  const { boothId, members: storedMembers } = await seedBooth(database, BOOTH_WITH_OWNER);
  const members = [
    { id: null, name: 'Jun', sharePercent: 30 },
    { id: storedMembers[0].id, name: 'Kim Mina', sharePercent: 70 },
  ];

  await database.runMutation(saveMembers, { boothId, members });

  expect((await database.runQuery(getBooth, { boothId })).members).toMatchObject([
    { name: 'Jun', sharePercent: 30 },
    { id: storedMembers[0].id, name: 'Kim Mina', sharePercent: 70 },
  ]);
});

test('makes the products of a removed member shared', async () => {
  const { boothId } = await seedBooth(database, BOOTH_WITH_OWNER);

  await database.runMutation(saveMembers, { boothId, members: [] });

  expect(await listRows(database, 'products')).toMatchObject([{ name: 'Sticker', ownerMemberId: null }]);
});

test.each([
  ['has a sale', { sales: [{ lines: STICKER_LINES }] }, 'member_has_sales'],
  ['has only a voided sale', { sales: [{ status: 'voided', lines: STICKER_LINES }] }, 'member_has_sales'],
  ['paid an expense', { expenses: [{ label: 'Fee', amount: 1, payerName: 'Mina' }] }, 'member_has_expenses'],
  ['holds money', { holderNames: { cash: 'Mina' } }, 'member_holds_money'],
])('rejects removing a member who %s', async (_description, rows, expectedCode) => {
  const { boothId } = await seedBooth(database, { ...BOOTH_WITH_OWNER, ...rows });

  await expect(database.runMutation(saveMembers, { boothId, members: [] })).rejects.toMatchObject({
    code: expectedCode,
    details: { name: 'Mina' },
  });
});

test('stores 50 members', async () => {
  const { boothId } = await seedBooth(database);

  await database.runMutation(saveMembers, { boothId, members: buildNewMembers(50) });

  expect(await listRows(database, 'members')).toHaveLength(50);
});

test('rejects 51 members', async () => {
  const { boothId } = await seedBooth(database);

  const pendingWrite = database.runMutation(saveMembers, { boothId, members: buildNewMembers(51) });

  await expect(pendingWrite).rejects.toMatchObject({ code: 'member_limit' });
});
