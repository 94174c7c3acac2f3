import { getProductRow } from './products';

/**
 * Moves a product to `toIndex` of the grid, shifting the products in between by one.
 * Positions are ordered but not contiguous, because deleting a product leaves a gap.
 */
export async function moveProduct(connection, { boothId, productId, toIndex }) {
  const { position: fromPosition } = await getProductRow(connection, { boothId, productId });
  const toPosition = await getPositionAtIndex(connection, boothId, toIndex);

  await connection.runStatement(
    `UPDATE products SET position = position + ?
     WHERE booth_id = ? AND id <> ? AND position BETWEEN ? AND ? AND deleted_at IS NULL`,
    [
      Math.sign(fromPosition - toPosition),
      boothId,
      productId,
      Math.min(fromPosition, toPosition),
      Math.max(fromPosition, toPosition),
    ],
  );
  await connection.updateRows('products', { position: toPosition }, { id: productId, boothId });
}

async function getPositionAtIndex(connection, boothId, index) {
  const row = await connection.getFirst(
    'SELECT position FROM products WHERE booth_id = ? AND deleted_at IS NULL ORDER BY position LIMIT 1 OFFSET ?',
    [boothId, index],
  );
  if (index < 0 || !row) throw new RangeError(`index must be within the grid of booth ${boothId}, got ${index}`);
  return row.position;
}
