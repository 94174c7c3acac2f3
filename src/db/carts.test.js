import { listRows, openTestDatabase, seedBooth } from '../../test/support/testDatabase';
import { createCart } from '../domain/cart';
import { getCurrentCart, holdCurrentCart, listHeldCarts, resumeHeldCart, saveCurrentCart } from './carts';
import { deleteProduct } from './productEdits';

const LINES = [
  { productId: 'zine', qty: 1 },
  { productId: 'sticker', qty: 2 },
];

let database;
let boothId;

beforeEach(async () => {
  database = await openTestDatabase();
  ({ boothId } = await seedBooth(database, {
    products: [
      { id: 'sticker', name: 'Sticker' },
      { id: 'zine', name: 'Zine' },
    ],
  }));
});

function buildCart(id, overrides = {}) {
  return { ...createCart(id), lines: LINES, ...overrides };
}

test('stores the lines in order, with the discount', async () => {
  await database.runMutation(saveCurrentCart, { boothId, cart: buildCart('first', { manualDiscount: 500 }) });

  expect(await database.runQuery(getCurrentCart, { boothId })).toMatchObject({
    id: 'first',
    lines: LINES,
    manualDiscount: 500,
  });
});

test('saving an empty cart deletes the stored one', async () => {
  await database.runMutation(saveCurrentCart, { boothId, cart: buildCart('first') });

  await database.runMutation(saveCurrentCart, { boothId, cart: createCart('second') });

  expect(await listRows(database, 'carts')).toEqual([]);
});

test('stores a null productId for a product that no longer exists', async () => {
  const cart = buildCart('first', { lines: [{ productId: 'deleted', qty: 1 }, ...LINES] });

  await database.runMutation(saveCurrentCart, { boothId, cart });

  expect((await database.runQuery(getCurrentCart, { boothId })).lines).toEqual([{ productId: null, qty: 1 }, ...LINES]);
});

test('keeps a line for each product that is deleted later', async () => {
  await database.runMutation(holdCurrentCart, { boothId, cart: buildCart('first') });

  await database.runMutation(deleteProduct, { boothId, productId: 'zine' });
  await database.runMutation(deleteProduct, { boothId, productId: 'sticker' });

  const [cart] = await database.runQuery(listHeldCarts, { boothId });
  expect(cart.lines).toEqual([
    { productId: null, qty: 1 },
    { productId: null, qty: 2 },
  ]);
});

test("does not return another booth's cart", async () => {
  const otherBooth = await seedBooth(database, { archived: true });
  await database.runMutation(saveCurrentCart, { boothId, cart: buildCart('first') });

  expect(await database.runQuery(getCurrentCart, { boothId: otherBooth.boothId })).toBeNull();
});

test('lists held carts oldest first', async () => {
  await database.runMutation(holdCurrentCart, { boothId, cart: buildCart('older') });
  jest.advanceTimersByTime(1_000);
  await database.runMutation(holdCurrentCart, { boothId, cart: buildCart('newer') });

  expect(await database.runQuery(listHeldCarts, { boothId })).toMatchObject([{ id: 'older' }, { id: 'newer' }]);
});

test('resuming exchanges the held cart for the current one', async () => {
  await database.runMutation(holdCurrentCart, { boothId, cart: buildCart('first') });

  const cart = await database.runMutation(resumeHeldCart, {
    boothId,
    cartId: 'first',
    currentCart: buildCart('second'),
  });

  expect(cart.id).toBe('first');
  expect(await database.runQuery(listHeldCarts, { boothId })).toMatchObject([{ id: 'second' }]);
});

test('resuming a missing cart rejects and holds nothing', async () => {
  const params = { boothId, cartId: 'missing', currentCart: buildCart('first') };

  await expect(database.runMutation(resumeHeldCart, params)).rejects.toMatchObject({ code: 'cart_missing' });

  expect(await database.runQuery(listHeldCarts, { boothId })).toEqual([]);
});
