import {
  createTestDatabaseFile,
  listRows,
  openTestDatabase,
  seedBooth,
  seedPaidPlan,
} from '../../test/support/testDatabase';
import { copyBooth } from './boothCopy';
import { getBooth } from './booths';
import { listOffers } from './offers';
import { listProducts } from './products';

let databaseFile;
let database;

beforeEach(async () => {
  databaseFile = createTestDatabaseFile();
  database = await openTestDatabase(databaseFile);
});

function writeCopy(params) {
  return database.runMutation(copyBooth, params, { isReadOnlyExempt: true });
}

/** Seeds a booth on the paid plan, copies it, and resolves with the copy's `booth`, `products` and `offers`. */
async function copySeededBooth(description) {
  await seedPaidPlan(database);
  const source = await seedBooth(database, description);
  const boothId = await writeCopy({ boothId: source.boothId });
  return {
    booth: await database.runQuery(getBooth, { boothId }),
    products: await database.runQuery(listProducts, { boothId }),
    offers: await database.runQuery(listOffers, { boothId }),
  };
}

test('keeps the name, the split mode and the bank details', async () => {
  const columns = {
    name: 'Paper Garden',
    isEqualSplit: true,
    bankName: 'Moonlight Bank',
    accountNumber: '12-345',
    accountHolder: 'Kim Mina',
    transferQrPhotoName: 'qr.jpg',
  };

  const { booth } = await copySeededBooth(columns);

  expect(booth).toMatchObject(columns);
});

test('starts active, with no event name and no dates', async () => {
  const source = { archived: true, eventName: 'Fair', startDate: '2027-01-16', endDate: '2027-01-17' };

  const { booth } = await copySeededBooth(source);

  expect(booth).toMatchObject({ archived: false, eventName: '', startDate: null, endDate: null });
});

test('copies the undeleted products in order, with the same photo files', async () => {
  const sticker = { name: 'Sticker', price: 3_000, color: '#10B981', category: 'Paper', photoName: 'sticker.jpg' };
  const hiddenZine = { name: 'Zine', active: false };

  const { products } = await copySeededBooth({ products: [sticker, { name: 'Old badge', deletedAt: 1 }, hiddenZine] });

  expect(products).toMatchObject([sticker, hiddenZine]);
});

test('gives each product to the copy of its owner', async () => {
  const members = [
    { name: 'Mina', sharePercent: 60 },
    { name: 'Jun', sharePercent: 40 },
  ];

  const { booth, products } = await copySeededBooth({
    members,
    products: [{ name: 'Sticker', ownerName: 'Jun' }, { name: 'Postcard' }],
  });

  expect(booth.members).toMatchObject(members);
  expect(products.map((product) => product.ownerMemberId)).toEqual([booth.members[1].id, null]);
});

test('applies the copied offers to the copied products', async () => {
  const { offers, products } = await copySeededBooth({
    products: [{ name: 'Sticker' }, { name: 'Zine' }, { name: 'Tote' }],
    offers: [
      { kind: 'multi_buy', productNames: ['Sticker'], tiers: [{ qty: 3, price: 2_500 }] },
      { kind: 'bundle', productNames: ['Zine', 'Tote'], price: 1_500 },
    ],
  });

  expect(offers).toMatchObject([
    { kind: 'multi_buy', productIds: [products[0].id], tiers: [{ qty: 3, price: 2_500 }] },
    { kind: 'bundle', productIds: [products[1].id, products[2].id], price: 1_500 },
  ]);
});

test.each([
  [15, 'completed', 12],
  [15, 'voided', 15],
  [2, 'completed', 0],
  [null, 'completed', null],
])('a stock of %s with a %s sale of 3 starts the copy at %s', async (initialStock, status, expectedStock) => {
  const { products } = await copySeededBooth({
    products: [{ name: 'Sticker', initialStock }],
    sales: [{ status, lines: [{ productName: 'Sticker', qty: 3 }] }],
  });

  expect(products[0].initialStock).toBe(expectedStock);
});

test.each(['sales', 'pickup_scans', 'expenses', 'money_holders', 'cash_counts'])('adds no row to %s', async (table) => {
  await copySeededBooth({
    members: [{ name: 'Mina' }],
    products: [{ name: 'Sticker' }],
    sales: [{ lines: [{ productName: 'Sticker' }] }],
    pickups: [{ rawCode: 'X' }],
    expenses: [{ label: 'Booth fee', amount: 50_000, payerName: 'Mina' }],
    holderNames: { cash: 'Mina' },
    cashCounts: [{ day: '2027-01-17', cashFloat: 0 }],
  });

  expect(await listRows(database, table)).toHaveLength(1);
});

describe('on the free plan', () => {
  test('rejects a copy beside its active source', async () => {
    const { boothId } = await seedBooth(database);

    await expect(writeCopy({ boothId })).rejects.toMatchObject({ code: 'booth_limit' });
  });

  test('leaves the source active when the copy fails', async () => {
    const { boothId } = await seedBooth(database, { products: [{ name: 'Sticker' }] });
    databaseFile.failStatement(/INSERT INTO products/);

    await expect(writeCopy({ boothId, archivesSource: true })).rejects.toMatchObject({ code: 'storage_full' });

    expect(await listRows(database, 'booths')).toMatchObject([{ id: boothId, archived: 0 }]);
  });
});
