import { calculateChange } from '../domain/cashPayment';
import { AppError } from '../utils/AppError';
import { indexById, sumBy } from '../utils/collections';
import { deleteCurrentCart } from './carts';
import { getSale } from './saleRecords';

/**
 * Inserts a completed sale, deletes the booth's current cart, and resolves with the sale.
 * `lines` are those of `priceCart`. `received` is stored only when `method` is 'cash'.
 * When `saleId` is already stored, it resolves with that sale and changes nothing.
 */
export async function insertSale(connection, { boothId, saleId, lines, method, received }) {
  if (lines.length === 0) throw new RangeError(`lines of sale ${saleId} must not be empty`);

  const storedSale = await getSale(connection, { boothId, saleId });
  if (storedSale) return storedSale;

  const total = sumBy(lines, (line) => line.unitPrice * line.qty - line.discount);
  const isCash = method === 'cash';
  const sale = {
    id: saleId,
    boothId,
    createdAt: Date.now(),
    total,
    method,
    received: isCash ? received : null,
    change: isCash ? calculateChange(total, received) : null,
    status: 'completed',
    voidedAt: null,
  };
  await connection.insertRows('sales', [sale]);
  await insertSaleLines(connection, { boothId, saleId, lines });
  await deleteCurrentCart(connection, { boothId });
  return sale;
}

async function insertSaleLines(connection, { boothId, saleId, lines }) {
  const products = await connection.getAll(
    `SELECT products.id, name, owner_member_id
     FROM json_each(?) AS product_id CROSS JOIN products ON products.id = product_id.value
     WHERE booth_id = ? AND deleted_at IS NULL`,
    [JSON.stringify(lines.map((line) => line.productId)), boothId],
  );
  const productsById = indexById(products);

  const rows = lines.map(({ productId, unitPrice, qty, discount }, position) => {
    const product = productsById.get(productId);
    if (!product) throw new AppError('product_not_for_sale', `Booth ${boothId} has no product with id ${productId}`);
    return {
      id: connection.createId(),
      saleId,
      productId,
      nameSnapshot: product.name,
      unitPrice,
      qty,
      discount,
      ownerMemberIdSnapshot: product.ownerMemberId,
      position,
    };
  });
  await connection.insertRows('sale_lines', rows);
}
