import { groupBy } from '../utils/collections';
import { getDayRange, toDay } from '../utils/dates';

/**
 * Resolves with `{ sales, hasMore }`: at most `limit` sales of any status, newest first, each with its `day` and `lines`.
 * A null `day` means all days. `cursor`, the last sale of a page, selects the page after it.
 */
export async function getSalePage(connection, { boothId, day, cursor = null, limit }) {
  const { startAt, endAt } = getDayRange(day);
  const upperBound = cursor ?? { createdAt: endAt, id: '' };
  const rows = await connection.getAll(
    `SELECT * FROM sales
     WHERE booth_id = ? AND created_at >= ? AND (created_at, id) < (?, ?)
     ORDER BY created_at DESC, id DESC
     LIMIT ?`,
    [boothId, startAt, upperBound.createdAt, upperBound.id, limit + 1],
  );
  const pageRows = rows.slice(0, limit);

  const lines = await connection.getAll(
    'SELECT * FROM sale_lines WHERE sale_id IN (SELECT value FROM json_each(?)) ORDER BY sale_id, position',
    [JSON.stringify(pageRows.map((row) => row.id))],
  );
  const linesBySaleId = groupBy(lines, (line) => line.saleId);
  return {
    sales: pageRows.map((row) => ({ ...row, day: toDay(row.createdAt), lines: linesBySaleId.get(row.id) ?? [] })),
    hasMore: rows.length > limit,
  };
}

export function getSale(connection, { boothId, saleId }) {
  return connection.getFirst('SELECT * FROM sales WHERE id = ? AND booth_id = ?', [saleId, boothId]);
}
