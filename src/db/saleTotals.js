import { PAYMENT_METHODS } from '../constants/paymentMethods';
import { sumBy } from '../utils/collections';
import { getDayRange } from '../utils/dates';

/**
 * Resolves with `{ revenue, saleCount, unitCount, methodTotals, productTotals }` of the completed sales on `day`,
 * or of all of them when `day` is null.
 */
export async function getSaleTotals(connection, { boothId, day = null }) {
  const methodTotals = await listMethodTotals(connection, { boothId, day });
  const productTotals = await listProductTotals(connection, { boothId, day });
  return {
    revenue: sumBy(methodTotals, (methodTotal) => methodTotal.revenue),
    saleCount: sumBy(methodTotals, (methodTotal) => methodTotal.saleCount),
    unitCount: sumBy(productTotals, (productTotal) => productTotal.qty),
    methodTotals,
    productTotals,
  };
}

/** Lists `{ method, saleCount, revenue }` of completed sales for every payment method, used or not. */
export async function listMethodTotals(connection, { boothId, day = null }) {
  const methodTotals = [];
  for (const method of PAYMENT_METHODS) {
    methodTotals.push({ method, ...(await getMethodTotal(connection, { boothId, day, method })) });
  }
  return methodTotals;
}

/** Resolves with `{ saleCount, revenue }` of the completed sales that were paid by `method`. */
export function getMethodTotal(connection, { boothId, day, method }) {
  const { startAt, endAt } = getDayRange(day);
  return connection.getFirst(
    `SELECT COUNT(*) AS sale_count, COALESCE(SUM(total), 0) AS revenue
     FROM sales
     WHERE booth_id = ? AND method = ? AND status = 'completed' AND created_at >= ? AND created_at < ?`,
    [boothId, method, startAt, endAt],
  );
}

/**
 * Lists each product with the `qty` and `revenue` of its completed sales on `day`, highest revenue first.
 * A product that sold nothing is listed unless it is deleted.
 */
export function listProductTotals(connection, { boothId, day = null }) {
  const { startAt, endAt } = getDayRange(day);
  // Sums every line from a covering index and subtracts the excluded ones, which avoids a lookup per included sale.
  return connection.getAll(
    `WITH excluded_sales AS (
       SELECT id FROM sales WHERE booth_id = ?1 AND status = 'voided'
       UNION ALL SELECT id FROM sales WHERE booth_id = ?1 AND status = 'completed' AND created_at < ?2
       UNION ALL SELECT id FROM sales WHERE booth_id = ?1 AND status = 'completed' AND created_at >= ?3
     ), excluded AS (
       SELECT product_id, SUM(qty) AS qty, SUM(unit_price * qty - discount) AS revenue
       FROM excluded_sales CROSS JOIN sale_lines ON sale_id = excluded_sales.id
       GROUP BY product_id
     ), totals AS (
       SELECT products.id, name, color, photo_name, owner_member_id, initial_stock, deleted_at, products.position,
         COALESCE(SUM(sale_lines.qty), 0) - COALESCE(excluded.qty, 0) AS qty,
         COALESCE(SUM(unit_price * sale_lines.qty - discount), 0) - COALESCE(excluded.revenue, 0) AS revenue
       FROM products
       LEFT JOIN excluded ON excluded.product_id = products.id
       LEFT JOIN sale_lines ON sale_lines.product_id = products.id
       WHERE booth_id = ?1
       GROUP BY products.position, products.rowid
     )
     SELECT * FROM totals WHERE qty > 0 OR deleted_at IS NULL ORDER BY revenue DESC, qty DESC, position`,
    [boothId, startAt, endAt],
  );
}
