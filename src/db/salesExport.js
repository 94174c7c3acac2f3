import { FREE_EXPORT_SALE_COUNT, MAX_EXPORT_LINE_COUNT } from '../constants/limits';
import { AppError } from '../utils/AppError';
import { hasPaidPlan } from './boothAccess';
import { getBooth } from './booths';
import { getSaleTotals } from './saleTotals';
import { getSettlementReport } from './settlementReport';

// The latest ?2 sales of the booth ?1, of any status.
const EXPORTED_SALES = `
  SELECT id, created_at, method, status FROM sales WHERE booth_id = ?1 ORDER BY created_at DESC, id DESC LIMIT ?2`;

/**
 * Resolves with the `saleCount` that the sales sheet holds on the current plan, and the `omittedSaleCount` before them.
 * Rejects with 'export_too_large' when those sales have more than MAX_EXPORT_LINE_COUNT lines.
 */
export async function getExportScope(connection, { boothId }) {
  const { totalCount } = await connection.getFirst('SELECT COUNT(*) AS total_count FROM sales WHERE booth_id = ?', [
    boothId,
  ]);
  const saleCount = (await hasPaidPlan(connection)) ? totalCount : Math.min(totalCount, FREE_EXPORT_SALE_COUNT);

  const { lineCount } = await connection.getFirst(
    `SELECT COUNT(*) AS line_count FROM (${EXPORTED_SALES}) AS exported JOIN sale_lines ON sale_id = exported.id`,
    [boothId, saleCount],
  );
  if (lineCount > MAX_EXPORT_LINE_COUNT) {
    throw new AppError('export_too_large', `lineCount must be at most ${MAX_EXPORT_LINE_COUNT}, got ${lineCount}`, {
      details: { lineCount, maxLineCount: MAX_EXPORT_LINE_COUNT },
    });
  }
  return { saleCount, omittedSaleCount: totalCount - saleCount };
}

/**
 * Resolves with everything in the workbook. One operation reads it all, so no write can fall between two sheets.
 * `lines` are those of the sales in `getExportScope`, oldest first; `totals` and `report` cover every sale.
 */
export async function getExportData(connection, { boothId }) {
  const scope = await getExportScope(connection, { boothId });
  const lines = await connection.getAll(
    `SELECT sale_id, created_at, method, status, name_snapshot, unit_price, qty, discount, owner_member_id_snapshot,
       unit_price * qty - discount AS line_total
     FROM (${EXPORTED_SALES}) AS exported JOIN sale_lines ON sale_id = exported.id
     ORDER BY created_at, sale_id, position`,
    [boothId, scope.saleCount],
  );
  return {
    scope,
    lines,
    booth: await getBooth(connection, { boothId }),
    totals: await getSaleTotals(connection, { boothId }),
    report: await getSettlementReport(connection, { boothId }),
  };
}
