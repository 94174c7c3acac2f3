import { listRows, openTestDatabase, seedBooth } from '../../test/support/testDatabase';
import { listProducts } from './products';
import { correctPaymentMethod, voidSale } from './saleCorrections';
import { listMethodTotals } from './saleTotals';

let database;

beforeEach(async () => {
  database = await openTestDatabase();
});

/** Seeds one sale of a product with a stock of 15, and resolves with its `{ boothId, saleId }`. */
async function seedSale({ price = 12_000, qty = 1, ...sale } = {}) {
  const { boothId, sales } = await seedBooth(database, {
    products: [{ name: 'Stand', price, initialStock: 15 }],
    sales: [{ ...sale, lines: [{ productName: 'Stand', qty }] }],
  });
  return { boothId, saleId: sales[0].id };
}

describe('voidSale', () => {
  test('restores the stock once when a sale is voided twice', async () => {
    const saleKey = await seedSale({ qty: 3 });

    await database.runMutation(voidSale, saleKey);
    await database.runMutation(voidSale, saleKey);

    expect(await database.runQuery(listProducts, saleKey)).toMatchObject([{ initialStock: 15, soldQty: 0 }]);
  });

  test('keeps the time of the first void', async () => {
    const saleKey = await seedSale();
    await database.runMutation(voidSale, saleKey);
    jest.advanceTimersByTime(60_000);

    await database.runMutation(voidSale, saleKey);

    expect(await listRows(database, 'sales')).toMatchObject([{ voidedAt: Date.parse('2027-01-17T14:41:00+09:00') }]);
  });
});

describe('correctPaymentMethod', () => {
  test('moves the revenue of a 12,000 cash sale to the transfer total', async () => {
    const saleKey = await seedSale({ method: 'cash', received: 50_000 });

    await database.runMutation(correctPaymentMethod, { ...saleKey, method: 'transfer' });

    expect(await database.runQuery(listMethodTotals, saleKey)).toEqual([
      { method: 'cash', saleCount: 0, revenue: 0 },
      { method: 'transfer', saleCount: 1, revenue: 12_000 },
      { method: 'card_external', saleCount: 0, revenue: 0 },
    ]);
  });

  test('records a correction to cash as exact, up to the cash cap', async () => {
    const saleKey = await seedSale({ method: 'transfer', price: 10_000_000 });

    await database.runMutation(correctPaymentMethod, { ...saleKey, method: 'cash' });

    expect(await listRows(database, 'sales')).toMatchObject([{ method: 'cash', received: 10_000_000, change: 0 }]);
  });

  test('rejects cash for a total above the cash cap', async () => {
    const saleKey = await seedSale({ method: 'transfer', price: 5_000_001, qty: 2 });

    const pendingWrite = database.runMutation(correctPaymentMethod, { ...saleKey, method: 'cash' });

    await expect(pendingWrite).rejects.toMatchObject({ code: 'cash_total_limit' });
  });

  test('keeps received and change when a cash sale stays cash', async () => {
    const saleKey = await seedSale({ method: 'cash', received: 50_000 });

    await database.runMutation(correctPaymentMethod, { ...saleKey, method: 'cash' });

    expect(await listRows(database, 'sales')).toMatchObject([{ received: 50_000, change: 38_000 }]);
  });

  test('leaves a voided sale unchanged', async () => {
    const saleKey = await seedSale({ method: 'cash', status: 'voided' });

    await database.runMutation(correctPaymentMethod, { ...saleKey, method: 'transfer' });

    expect(await listRows(database, 'sales')).toMatchObject([{ method: 'cash' }]);
  });

  test('leaves a sale of another booth unchanged', async () => {
    const { saleId } = await seedSale({ method: 'cash' });
    const { boothId } = await seedSale({ method: 'cash' });

    await database.runMutation(correctPaymentMethod, { boothId, saleId, method: 'transfer' });

    expect(await listRows(database, 'sales')).toMatchObject([{ method: 'cash' }, { method: 'cash' }]);
  });
});
