import { openTestDatabase, seedBooth } from '../../test/support/testDatabase';
import { getRevenueTimeline } from './revenueTimeline';

const parseTime = (dayAndTime) => Date.parse(`2027-01-${dayAndTime}+09:00`);
const PRODUCTS = [
  { id: 'sticker', name: 'Sticker', price: 3_000 },
  { id: 'stand', name: 'Stand', price: 12_000 },
];
const SALES = [
  { createdAt: parseTime('16T10:15'), lines: [{ productName: 'Sticker' }] },
  { createdAt: parseTime('16T16:00'), lines: [{ productName: 'Stand' }, { productName: 'Sticker', discount: 500 }] },
  { createdAt: parseTime('17T11:00'), lines: [{ productName: 'Stand' }] },
];

async function readTimeline(sales, filter) {
  const database = await openTestDatabase();
  const { boothId } = await seedBooth(database, { products: PRODUCTS, sales });
  return database.runQuery(getRevenueTimeline, { boothId, ...filter });
}

test('accumulates the sale totals in time order', async () => {
  const { points } = await readTimeline(SALES);

  expect(points).toEqual([
    { timestamp: parseTime('16T10:15'), revenue: 3_000 },
    { timestamp: parseTime('16T16:00'), revenue: 17_500 },
    { timestamp: parseTime('17T11:00'), revenue: 29_500 },
  ]);
});

test('has one period for each selling day', async () => {
  const { periods } = await readTimeline(SALES);

  expect(periods).toEqual([
    { startAt: parseTime('16T10:00'), endAt: parseTime('16T16:00') },
    { startAt: parseTime('17T11:00'), endAt: parseTime('17T11:01') },
  ]);
});

test('accumulates only the lines of the given product', async () => {
  const { points } = await readTimeline(SALES, { productId: 'sticker' });

  expect(points.map((point) => point.revenue)).toEqual([3_000, 5_500]);
});

test.each([null, 'stand'])('starts the given day from 0 for productId %s', async (productId) => {
  const { points } = await readTimeline(SALES, { day: '2027-01-17', productId });

  expect(points).toEqual([{ timestamp: parseTime('17T11:00'), revenue: 12_000 }]);
});

test.each([null, 'stand'])('is empty when every sale is voided for productId %s', async (productId) => {
  const voidedSales = SALES.map((sale) => ({ ...sale, status: 'voided' }));

  expect(await readTimeline(voidedSales, { productId })).toMatchObject({ periods: [], points: [], saleCount: 0 });
});

test('counts both of two sales that share a point', async () => {
  expect(await readTimeline([SALES[0], SALES[0]])).toMatchObject({ saleCount: 2, points: [{ revenue: 6_000 }] });
});

test('reduces 10,000 sales to about 200 points that end exactly on the last sale', async () => {
  const sales = Array.from({ length: 10_000 }, (_element, index) => ({
    createdAt: parseTime('16T10:00') + index * 2_000,
    lines: [{ productName: 'Sticker' }],
  }));

  const { points } = await readTimeline(sales);

  expect(points).toHaveLength(201);
  expect(points.at(-1)).toEqual({ timestamp: parseTime('16T15:33:18'), revenue: 30_000_000 });
});
