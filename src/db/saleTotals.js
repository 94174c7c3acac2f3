import { PAYMENT_METHODS } from '../constants/paymentMethods';
import { getDayRange } from '../utils/dates';

/** Lists `{ method, saleCount, revenue }` of completed sales for every payment method, used or not. */
export async function listMethodTotals(connection, { boothId, day = null }) {
  const { startAt, endAt } = getDayRange(day);
  const rows = await connection.getAll(
    `SELECT method, COUNT(*) AS sale_count, SUM(total) AS revenue
     FROM sales
     WHERE booth_id = ? AND created_at >= ? AND created_at < ? AND status = 'completed'
     GROUP BY method`,
    [boothId, startAt, endAt],
  );
  return PAYMENT_METHODS.map(
    (method) => rows.find((row) => row.method === method) ?? { method, saleCount: 0, revenue: 0 },
  );
}
