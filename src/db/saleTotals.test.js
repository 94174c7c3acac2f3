import { openTestDatabase, seedBooth } from '../../test/support/testDatabase';
import { getSaleTotals } from './saleTotals';

const STICKER = { name: 'Sticker', price: 3_000 };
const STAND = { name: 'Stand', price: 12_000 };
const STICKER_LINES = [{ productName: 'Sticker' }];
const MIDNIGHT = Date.parse('2027-01-17T00:00:00+09:00');

async function readTotals(description, day = null) {
  const database = await openTestDatabase();
  await seedBooth(database, { name: 'Other booth', products: [STICKER], sales: [{ lines: STICKER_LINES }] });
  const { boothId } = await seedBooth(database, { products: [STICKER], ...description });
  return database.runQuery(getSaleTotals, { boothId, day });
}

test('is 0 for a booth without sales, whatever another booth sold', async () => {
  expect(await readTotals({})).toMatchObject({ revenue: 0, saleCount: 0, unitCount: 0 });
});

test('18,000 paid with 50,000 adds 18,000 to the cash total', async () => {
  const sales = [{ method: 'cash', received: 50_000, lines: [{ productName: 'Sticker', qty: 6 }] }];

  const { methodTotals } = await readTotals({ sales });

  expect(methodTotals).toEqual([
    { method: 'cash', saleCount: 1, revenue: 18_000 },
    { method: 'transfer', saleCount: 0, revenue: 0 },
    { method: 'card_external', saleCount: 0, revenue: 0 },
  ]);
});

test('leaves out voided sales', async () => {
  const totals = await readTotals({ sales: [{ lines: STICKER_LINES }, { status: 'voided', lines: STICKER_LINES }] });

  expect(totals).toMatchObject({ revenue: 3_000, saleCount: 1, productTotals: [{ qty: 1, revenue: 3_000 }] });
});

test('subtracts line discounts from the revenue of a product', async () => {
  const { productTotals } = await readTotals({
    sales: [{ lines: [{ productName: 'Sticker', qty: 2, discount: 1_000 }] }],
  });

  expect(productTotals).toMatchObject([{ qty: 2, revenue: 5_000 }]);
});

test('groups sales at an earlier name and price under the current name', async () => {
  const earlierSale = { lines: [{ productName: 'Sticker', nameSnapshot: 'Decal', unitPrice: 2_000 }] };

  const { productTotals } = await readTotals({ sales: [earlierSale, { lines: STICKER_LINES }] });

  expect(productTotals).toMatchObject([{ name: 'Sticker', qty: 2, revenue: 5_000 }]);
});

test('orders products by revenue, with unsold ones last', async () => {
  const { productTotals } = await readTotals({
    products: [{ name: 'Zine' }, STICKER, STAND],
    sales: [{ lines: [{ productName: 'Sticker', qty: 3 }, { productName: 'Stand' }] }],
  });

  expect(productTotals.map((product) => product.name)).toEqual(['Stand', 'Sticker', 'Zine']);
});

test('lists a deleted product only when it has completed sales', async () => {
  const { productTotals } = await readTotals({
    products: [STICKER, STAND].map((product) => ({ ...product, deletedAt: MIDNIGHT })),
    sales: [{ lines: STICKER_LINES }, { status: 'voided', lines: [{ productName: 'Stand' }] }],
  });

  expect(productTotals).toMatchObject([{ name: 'Sticker', revenue: 3_000 }]);
});

test.each([
  ['2027-01-16', 3_000],
  ['2027-01-17', 6_000],
])('splits days at local midnight: %s has %d', async (day, expectedRevenue) => {
  const sales = [
    { createdAt: MIDNIGHT - 1, lines: STICKER_LINES },
    { createdAt: MIDNIGHT, lines: [{ productName: 'Sticker', qty: 2 }] },
  ];

  const totals = await readTotals({ sales }, day);

  expect(totals).toMatchObject({ revenue: expectedRevenue, productTotals: [{ revenue: expectedRevenue }] });
});
