import { MAX_RECEIVED } from '../constants/limits';
import { AppError } from '../utils/AppError';

/** Voids a completed sale. Resolves with false, changing nothing, when it is already voided. */
export async function voidSale(connection, { boothId, saleId }) {
  const changeCount = await connection.updateRows(
    'sales',
    { status: 'voided', voidedAt: Date.now() },
    { id: saleId, boothId, status: 'completed' },
  );
  return changeCount === 1;
}

/**
 * Changes the payment method of a completed sale. Cash is recorded as exact, and other methods store no amounts.
 * Resolves with false, changing nothing, when the sale is voided or already has `method`.
 */
export async function correctPaymentMethod(connection, { boothId, saleId, method }) {
  const sale = await connection.getFirst(
    `SELECT total FROM sales WHERE id = ? AND booth_id = ? AND status = 'completed' AND method <> ?`,
    [saleId, boothId, method],
  );
  if (!sale) return false;

  const isCash = method === 'cash';
  if (isCash && sale.total > MAX_RECEIVED) {
    throw new AppError('cash_total_limit', `A cash total must be at most ${MAX_RECEIVED}, got ${sale.total}`, {
      details: { maxAmount: MAX_RECEIVED },
    });
  }
  const amounts = isCash ? { received: sale.total, change: 0 } : { received: null, change: null };
  await connection.updateRows('sales', { method, ...amounts }, { id: saleId, boothId });
  return true;
}
