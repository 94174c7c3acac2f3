import { openTestDatabase, seedBooth } from '../../test/support/testDatabase';
import { getSalePage } from './saleRecords';

const SUNDAY_MIDNIGHT = Date.parse('2027-01-17T00:00:00+09:00');

let database;

beforeEach(async () => {
  database = await openTestDatabase();
});

/** Seeds one sale for each entry of `timestampsById`, and resolves with the booth's id. */
async function seedSales(timestampsById) {
  const lines = [{ productName: 'Zine' }, { productName: 'Sticker', qty: 2 }];
  const sales = Object.entries(timestampsById).map(([id, createdAt]) => ({ id, createdAt, lines }));
  const { boothId } = await seedBooth(database, { products: [{ name: 'Sticker' }, { name: 'Zine' }], sales });
  return boothId;
}

function readPage(params) {
  return database.runQuery(getSalePage, { day: null, limit: 2, ...params });
}

test('the first page has the newest sales and reports that more follow', async () => {
  const boothId = await seedSales({ a: 3_000, b: 1_000, c: 2_000 });

  expect(await readPage({ boothId })).toMatchObject({ sales: [{ id: 'a' }, { id: 'c' }], hasMore: true });
});

test('a page boundary between sales of one millisecond skips and repeats none', async () => {
  const boothId = await seedSales({ a: 1_000, b: 1_000, c: 1_000, d: 1_000 });
  const firstPage = await readPage({ boothId });

  const secondPage = await readPage({ boothId, cursor: firstPage.sales.at(-1) });

  expect([...firstPage.sales, ...secondPage.sales].map((sale) => sale.id)).toEqual(['d', 'c', 'b', 'a']);
});

test('a full last page reports that no more follow', async () => {
  const boothId = await seedSales({ a: 1_000, b: 2_000 });

  expect((await readPage({ boothId })).hasMore).toBe(false);
});

test.each([
  ['2027-01-16', 'before'],
  ['2027-01-17', 'at'],
])('the day %s has only the sale %s midnight', async (day, expectedId) => {
  const boothId = await seedSales({ before: SUNDAY_MIDNIGHT - 1, at: SUNDAY_MIDNIGHT });

  expect((await readPage({ boothId, day })).sales).toMatchObject([{ id: expectedId, day }]);
});

test('leaves out the sales of other booths', async () => {
  await seedSales({ other: 2_000 });
  const boothId = await seedSales({ own: 1_000 });

  expect((await readPage({ boothId })).sales).toMatchObject([{ id: 'own' }]);
});

test('gives each sale its lines in cart order', async () => {
  const boothId = await seedSales({ a: 1_000, b: 2_000 });

  const { sales } = await readPage({ boothId });

  expect(sales[0].lines).toMatchObject([
    { nameSnapshot: 'Zine', qty: 1 },
    { nameSnapshot: 'Sticker', qty: 2 },
  ]);
});

test('reads a page through indexes, without scanning or sorting a table', async () => {
  const planSteps = [];

  await database.runQuery((connection) => {
    async function explainQuery(sql, params) {
      planSteps.push(...(await connection.getAll(`EXPLAIN QUERY PLAN ${sql}`, params)));
      return [];
    }
    return getSalePage({ getAll: explainQuery }, { boothId: 'a', day: null, limit: 2 });
  });

  const plan = planSteps.map((step) => step.detail).join('\n');
  expect(plan).toMatch(/SEARCH sales USING INDEX sales_by_booth .*\(created_at,id\)</);
  expect(plan).not.toMatch(/SCAN sale|TEMP B-TREE/);
});
