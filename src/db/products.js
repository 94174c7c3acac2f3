import { MAX_PRODUCT_COUNT } from '../constants/limits';
import { AppError } from '../utils/AppError';
import { getDefaultProductColor } from '../utils/colors';

/** Lists the booth's undeleted products in grid order, each with the `soldQty` of its completed sales. */
export async function listProducts(connection, { boothId }) {
  // Sums every line from a covering index and subtracts the few voided ones, which avoids a lookup per sale.
  const rows = await connection.getAll(
    `WITH voided AS (
       SELECT product_id, SUM(qty) AS qty
       FROM sale_lines
       WHERE sale_id IN (SELECT id FROM sales WHERE booth_id = ?1 AND status = 'voided')
       GROUP BY product_id
     )
     SELECT products.*,
       (SELECT COALESCE(SUM(qty), 0) FROM sale_lines WHERE product_id = products.id) - COALESCE(voided.qty, 0)
         AS sold_qty
     FROM products LEFT JOIN voided ON voided.product_id = products.id
     WHERE booth_id = ?1 AND deleted_at IS NULL
     ORDER BY position`,
    [boothId],
  );
  return rows.map((row) => ({ ...row, active: row.active === 1 }));
}

/** Resolves with the stored row of an undeleted product of the booth, and rejects when there is none. */
export async function getProductRow(connection, { boothId, productId }) {
  const row = await connection.getFirst('SELECT * FROM products WHERE id = ? AND booth_id = ? AND deleted_at IS NULL', [
    productId,
    boothId,
  ]);
  if (!row) throw new AppError('product_missing', `Booth ${boothId} has no product with id ${productId}`);
  return row;
}

/**
 * Appends `products` of `{ name, price, initialStock, ownerMemberId, category, color?, active?, photoName? }` to the
 * grid and resolves with their ids. A product without `color` takes the next default one.
 */
export async function insertProducts(connection, { boothId, products }) {
  const { productCount, nextPosition } = await connection.getFirst(
    `SELECT COUNT(*) AS product_count, COALESCE(MAX(position) + 1, 0) AS next_position
     FROM products WHERE booth_id = ? AND deleted_at IS NULL`,
    [boothId],
  );
  const totalCount = productCount + products.length;
  if (totalCount > MAX_PRODUCT_COUNT) {
    throw new AppError('product_limit', `Product count must be at most ${MAX_PRODUCT_COUNT}, got ${totalCount}`, {
      details: { maxCount: MAX_PRODUCT_COUNT },
    });
  }

  const rows = products.map((product, index) => ({
    id: connection.createId(),
    boothId,
    name: product.name,
    price: product.price,
    initialStock: product.initialStock,
    ownerMemberId: product.ownerMemberId,
    category: product.category,
    color: product.color ?? getDefaultProductColor(productCount + index),
    active: product.active ?? true,
    photoName: product.photoName ?? null,
    position: nextPosition + index,
  }));
  await connection.insertRows('products', rows);
  return rows.map((row) => row.id);
}
