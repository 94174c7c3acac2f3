import { createCart, isCartEmpty } from '../domain/cart';
import { AppError } from '../utils/AppError';
import { groupBy } from '../utils/collections';

/** Resolves with the booth's current cart, or with null when it has none. */
export async function getCurrentCart(connection, { boothId }) {
  const [cart] = await listCarts(connection, { boothId, isHeld: false });
  return cart ?? null;
}

/** Lists the booth's held carts, each with `heldAt`, oldest first. */
export function listHeldCarts(connection, { boothId }) {
  return listCarts(connection, { boothId, isHeld: true });
}

/** Like `listHeldCarts`, with the `productIdsSoldSinceHold` of each cart. */
export async function listHeldCartsWithLaterSales(connection, { boothId }) {
  const carts = [];
  for (const cart of await listHeldCarts(connection, { boothId })) {
    const rows = await connection.getAll(
      `SELECT DISTINCT product_id
       FROM sales CROSS JOIN sale_lines ON sale_id = sales.id
       WHERE booth_id = ? AND created_at >= ? AND status = 'completed'`,
      [boothId, cart.heldAt],
    );
    carts.push({ ...cart, productIdsSoldSinceHold: rows.map((row) => row.productId) });
  }
  return carts;
}

export function saveCurrentCart(connection, { boothId, cart }) {
  return replaceCurrentCart(connection, { boothId, cart, heldAt: null });
}

/** Stores `cart`, the current one, as held. The booth is left without a current cart. */
export function holdCurrentCart(connection, { boothId, cart }) {
  return replaceCurrentCart(connection, { boothId, cart, heldAt: Date.now() });
}

/** Holds `currentCart`, makes the held cart `cartId` current, and resolves with it. */
export async function resumeHeldCart(connection, { boothId, cartId, currentCart }) {
  await holdCurrentCart(connection, { boothId, cart: currentCart });
  await connection.updateRows('carts', { heldAt: null }, { id: cartId, boothId });
  const cart = await getCurrentCart(connection, { boothId });
  if (!cart) throw new AppError('cart_missing', `Booth ${boothId} has no cart with id ${cartId}`);
  return cart;
}

export function deleteHeldCart(connection, { boothId, cartId }) {
  return connection.runStatement('DELETE FROM carts WHERE id = ? AND booth_id = ? AND held_at IS NOT NULL', [
    cartId,
    boothId,
  ]);
}

export function deleteCurrentCart(connection, { boothId }) {
  return connection.runStatement('DELETE FROM carts WHERE booth_id = ? AND held_at IS NULL', [boothId]);
}

async function replaceCurrentCart(connection, { boothId, cart, heldAt }) {
  await deleteCurrentCart(connection, { boothId });
  if (isCartEmpty(cart)) return;

  await connection.insertRows('carts', [{ id: cart.id, boothId, manualDiscount: cart.manualDiscount, heldAt }]);
  // The join stores a null product_id for a product that was deleted after it entered the cart.
  await connection.runStatement(
    `INSERT INTO cart_lines (cart_id, product_id, qty, position)
     SELECT ?, products.id, line.value ->> 'qty', line.key
     FROM json_each(?) AS line
     LEFT JOIN products ON products.id = line.value ->> 'productId' AND products.booth_id = ?`,
    [cart.id, JSON.stringify(cart.lines), boothId],
  );
}

// The line of a product that no longer exists has a null `productId`.
async function listCarts(connection, { boothId, isHeld }) {
  const rows = await connection.getAll(
    `SELECT id, manual_discount, held_at, product_id, qty
     FROM carts JOIN cart_lines ON cart_id = id
     WHERE booth_id = ? AND (held_at IS NOT NULL) = ?
     ORDER BY held_at, carts.rowid, position`,
    [boothId, isHeld],
  );
  return [...groupBy(rows, (row) => row.id).values()].map((cartRows) => {
    const { id, manualDiscount, heldAt } = cartRows[0];
    const lines = cartRows.map(({ productId, qty }) => ({ productId, qty }));
    return { ...createCart(id), lines, manualDiscount, heldAt };
  });
}
