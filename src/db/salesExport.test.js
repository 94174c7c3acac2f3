import { openTestDatabase, seedBooth, seedPaidPlan } from '../../test/support/testDatabase';
import { getExportData, getExportScope } from './salesExport';

// Every sale has one line of each product. SQL inserts the lines, which is much faster for 100,000 of them.
async function seedSales({ saleCount, productCount, isPaid }) {
  const database = await openTestDatabase();
  if (isPaid) await seedPaidPlan(database);
  const { boothId } = await seedBooth(database, {
    products: Array.from({ length: productCount }, (_element, index) => ({ id: `p${index}`, name: 'Sticker' })),
    sales: Array.from({ length: saleCount }, (_element, index) => ({ id: `s${index + 1}`, lines: [] })),
  });
  await database.runMutation(insertLines, { boothId });
  return { database, boothId };
}

function insertLines(connection) {
  return connection.runStatement(`
    INSERT INTO sale_lines (id, sale_id, product_id, name_snapshot, unit_price, qty, discount, position)
    SELECT sales.id || products.id, sales.id, products.id, name, 0, 1, 0, position FROM sales, products`);
}

test.each([
  [
    { isPaid: false, saleCount: 0 },
    { saleCount: 0, omittedSaleCount: 0 },
  ],
  [
    { isPaid: false, saleCount: 30 },
    { saleCount: 30, omittedSaleCount: 0 },
  ],
  [
    { isPaid: false, saleCount: 31 },
    { saleCount: 30, omittedSaleCount: 1 },
  ],
  [
    { isPaid: true, saleCount: 31 },
    { saleCount: 31, omittedSaleCount: 0 },
  ],
])('the scope of %j is %j', async (booth, expectedScope) => {
  const { database, boothId } = await seedSales({ ...booth, productCount: 1 });

  expect(await database.runQuery(getExportScope, { boothId })).toEqual(expectedScope);
});

test('the free plan exports every line of the latest 30 sales, oldest first', async () => {
  const { database, boothId } = await seedSales({ saleCount: 35, productCount: 2, isPaid: false });

  const { lines } = await database.runQuery(getExportData, { boothId });

  expect(lines).toHaveLength(60);
  expect([lines[0].saleId, lines.at(-1).saleId]).toEqual(['s6', 's35']);
});

test('accepts exactly 100,000 lines', async () => {
  const { database, boothId } = await seedSales({ saleCount: 1_000, productCount: 100, isPaid: true });

  expect(await database.runQuery(getExportScope, { boothId })).toEqual({ saleCount: 1_000, omittedSaleCount: 0 });
});

test('refuses more than 100,000 lines', async () => {
  const { database, boothId } = await seedSales({ saleCount: 1_001, productCount: 100, isPaid: true });

  await expect(database.runQuery(getExportData, { boothId })).rejects.toMatchObject({
    code: 'export_too_large',
    details: { lineCount: 100_100, maxLineCount: 100_000 },
  });
});
