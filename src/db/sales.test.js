import { listRows, openTestDatabase, seedBooth } from '../../test/support/testDatabase';
import { changeLineQty, createCart } from '../domain/cart';
import { holdCurrentCart, saveCurrentCart } from './carts';
import { insertSale } from './sales';

async function prepareSale(boothOverrides = {}) {
  const database = await openTestDatabase();
  const { boothId, members, products } = await seedBooth(database, {
    members: [{ name: 'Mina' }],
    products: [{ name: 'Sticker', price: 3_000, ownerName: 'Mina' }],
    ...boothOverrides,
  });
  const line = { productId: products[0].id, unitPrice: 3_000, qty: 3, discount: 1_000 };
  const params = { boothId, saleId: 'sale', lines: [line], method: 'cash', received: 10_000 };
  return { database, boothId, memberId: members[0].id, line, params };
}

test('stores the discounted total and the change', async () => {
  const { database, params } = await prepareSale();

  await database.runMutation(insertSale, params);

  expect(await listRows(database, 'sales')).toMatchObject([
    { id: 'sale', total: 8_000, received: 10_000, change: 2_000, status: 'completed' },
  ]);
});

test("copies the product's name and owner into the line", async () => {
  const { database, memberId, params } = await prepareSale();

  await database.runMutation(insertSale, params);

  expect(await listRows(database, 'sale_lines')).toMatchObject([
    { nameSnapshot: 'Sticker', ownerMemberIdSnapshot: memberId, unitPrice: 3_000, qty: 3, discount: 1_000 },
  ]);
});

test.each(['transfer', 'card_external'])('stores no received amount or change for %s', async (method) => {
  const { database, params } = await prepareSale();

  await database.runMutation(insertSale, { ...params, method });

  expect(await listRows(database, 'sales')).toMatchObject([{ method, received: null, change: null }]);
});

test('stores one sale for two concurrent writes of the same id', async () => {
  const { database, params } = await prepareSale();

  await Promise.all([database.runMutation(insertSale, params), database.runMutation(insertSale, params)]);

  expect(await listRows(database, 'sale_lines')).toHaveLength(1);
});

test('deletes the current cart and keeps held carts', async () => {
  const { database, boothId, line, params } = await prepareSale();
  await database.runMutation(holdCurrentCart, { boothId, cart: changeLineQty(createCart('held'), line.productId, 1) });
  await database.runMutation(saveCurrentCart, { boothId, cart: changeLineQty(createCart('sale'), line.productId, 3) });

  await database.runMutation(insertSale, params);

  expect(await listRows(database, 'carts')).toMatchObject([{ id: 'held' }]);
});

test('rejects a sale without lines', async () => {
  const { database, params } = await prepareSale();

  await expect(database.runMutation(insertSale, { ...params, lines: [] })).rejects.toThrow(RangeError);
});

test('rejects cash that is short of the total', async () => {
  const { database, params } = await prepareSale();

  await expect(database.runMutation(insertSale, { ...params, received: 7_999 })).rejects.toThrow(/CHECK constraint/);
});

test("rejects another booth's product", async () => {
  const { database, line, params } = await prepareSale();
  const otherBooth = await seedBooth(database, { archived: true, products: [{ name: 'Zine' }] });
  const lines = [{ ...line, productId: otherBooth.products[0].id }];

  await expect(database.runMutation(insertSale, { ...params, lines })).rejects.toMatchObject({
    code: 'product_not_for_sale',
  });
});

test('rejects a sale in a read-only booth', async () => {
  const { database, params } = await prepareSale({ archived: true });

  await expect(database.runMutation(insertSale, params)).rejects.toMatchObject({ code: 'booth_read_only' });
});
