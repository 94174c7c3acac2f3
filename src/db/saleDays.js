import { getDayRange, toDay } from '../utils/dates';

/** Resolves with `{ saleCount, revenue }` of the completed sales on `day`, or of all of them when `day` is null. */
export function getDayTotals(connection, { boothId, day }) {
  const { startAt, endAt } = getDayRange(day);
  return connection.getFirst(
    `SELECT COUNT(*) AS sale_count, COALESCE(SUM(total), 0) AS revenue
     FROM sales
     WHERE booth_id = ? AND created_at >= ? AND created_at < ? AND status = 'completed'`,
    [boothId, startAt, endAt],
  );
}

/**
 * Lists `{ day, saleCount, revenue }` for each day that has a sale of any status, newest first.
 * Day boundaries come from JavaScript, so that SQL and the screens agree on the time zone.
 */
export async function listSaleDays(connection, { boothId }) {
  const saleDays = [];
  let day = await findLastSaleDay(connection, boothId, Number.MAX_SAFE_INTEGER);
  while (day !== null) {
    saleDays.push({ day, ...(await getDayTotals(connection, { boothId, day })) });
    day = await findLastSaleDay(connection, boothId, getDayRange(day).startAt);
  }
  return saleDays;
}

async function findLastSaleDay(connection, boothId, endAt) {
  const { createdAt } = await connection.getFirst(
    'SELECT MAX(created_at) AS created_at FROM sales WHERE booth_id = ? AND created_at < ?',
    [boothId, endAt],
  );
  return createdAt === null ? null : toDay(createdAt);
}
