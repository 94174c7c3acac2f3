import { listRows, openTestDatabase, seedBooth, seedPaidPlan } from '../../test/support/testDatabase';
import { deleteBooth, getBooth, insertBooth, unarchiveBooth, updateBooth } from './booths';

const EXEMPT = { isReadOnlyExempt: true };
const NEW_BOOTH = { details: { name: 'Paper Garden' }, members: [] };

let database;

beforeEach(async () => {
  database = await openTestDatabase();
});

describe('insertBooth', () => {
  test('rejects a second active booth on the free plan', async () => {
    await seedBooth(database);

    await expect(database.runMutation(insertBooth, NEW_BOOTH, EXEMPT)).rejects.toMatchObject({ code: 'booth_limit' });
  });

  test('does not count an archived booth as active', async () => {
    await seedBooth(database, { archived: true });

    await database.runMutation(insertBooth, NEW_BOOTH, EXEMPT);

    expect(await listRows(database, 'booths')).toHaveLength(2);
  });

  test('allows a second active booth on the paid plan', async () => {
    await seedPaidPlan(database);
    await seedBooth(database);

    await database.runMutation(insertBooth, NEW_BOOTH, EXEMPT);

    expect(await listRows(database, 'booths')).toHaveLength(2);
  });
});

test('updateBooth keeps the bank details', async () => {
  const { boothId } = await seedBooth(database, { accountNumber: '12-345' });

  await database.runMutation(updateBooth, { ...NEW_BOOTH, boothId });

  expect(await database.runQuery(getBooth, { boothId })).toMatchObject({
    name: 'Paper Garden',
    accountNumber: '12-345',
  });
});

test('unarchiveBooth rejects a second active booth on the free plan', async () => {
  await seedBooth(database);
  const { boothId } = await seedBooth(database, { archived: true });

  await expect(database.runMutation(unarchiveBooth, { boothId }, EXEMPT)).rejects.toMatchObject({
    code: 'booth_limit',
  });
});

describe('deleteBooth', () => {
  const BOOTH_WITH_ONE_ROW_PER_TABLE = {
    transferQrPhotoName: 'qr.jpg',
    members: [{ name: 'Mina' }],
    products: [{ name: 'Sticker', ownerName: 'Mina', photoName: 'sticker.jpg' }],
    offers: [{ kind: 'multi_buy', productNames: ['Sticker'], tiers: [{ qty: 3, price: 2_000 }] }],
    sales: [{ lines: [{ productName: 'Sticker' }] }],
    pickups: [{ rawCode: 'X' }],
    expenses: [{ label: 'Booth fee', amount: 50_000, payerName: 'Mina' }],
    holderNames: { cash: 'Mina' },
    cashCounts: [{ day: '2027-01-17', cashFloat: 0 }],
  };

  test.each([
    'booths',
    'members',
    'products',
    'offers',
    'offer_tiers',
    'sales',
    'sale_lines',
    'pickup_scans',
    'expenses',
    'money_holders',
    'cash_counts',
  ])('leaves only the rows of other booths in %s', async (table) => {
    await seedBooth(database, BOOTH_WITH_ONE_ROW_PER_TABLE);
    const [otherBoothRow] = await listRows(database, table);
    const { boothId } = await seedBooth(database, BOOTH_WITH_ONE_ROW_PER_TABLE);

    await database.runMutation(deleteBooth, { boothId }, EXEMPT);

    expect(await listRows(database, table)).toEqual([otherBoothRow]);
  });

  test('resolves with the names of the product photos and the transfer QR image', async () => {
    const { boothId } = await seedBooth(database, BOOTH_WITH_ONE_ROW_PER_TABLE);

    const photoNames = await database.runMutation(deleteBooth, { boothId }, EXEMPT);

    expect(photoNames.sort()).toEqual(['qr.jpg', 'sticker.jpg']);
  });
});
