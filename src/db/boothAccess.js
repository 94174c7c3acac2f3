import { FREE_ACTIVE_BOOTH_COUNT } from '../constants/limits';
import { isPlanPaid } from '../domain/plan';
import { AppError } from '../utils/AppError';
import { getPlanState } from './planState';

export async function hasPaidPlan(connection) {
  return isPlanPaid(await getPlanState(connection), Date.now());
}

/** Resolves with 'archived', 'plan_limit', or null when the booth is writable. */
export async function getReadOnlyReason(connection, booth) {
  if (booth.archived) return 'archived';
  if (await hasPaidPlan(connection)) return null;
  return booth.id === (await findFreePlanBoothId(connection)) ? null : 'plan_limit';
}

export async function assertBoothWritable(connection, boothId) {
  const booth = await connection.getFirst('SELECT id, archived FROM booths WHERE id = ?', [boothId]);
  if (!booth) throw new AppError('booth_missing', `No booth has id ${boothId}`);

  const readOnlyReason = await getReadOnlyReason(connection, booth);
  if (readOnlyReason) throw new AppError('booth_read_only', `Booth ${boothId} is read-only: ${readOnlyReason}`);
}

/** Whether the plan allows one more active booth. */
export async function canActivateBooth(connection) {
  if (await hasPaidPlan(connection)) return true;
  const { boothCount } = await connection.getFirst('SELECT COUNT(*) AS booth_count FROM booths WHERE archived = 0');
  return boothCount < FREE_ACTIVE_BOOTH_COUNT;
}

export async function assertCanActivateBooth(connection) {
  if (await canActivateBooth(connection)) return;
  throw new AppError('booth_limit', `The free plan allows ${FREE_ACTIVE_BOOTH_COUNT} active booth`);
}

// The active booth most recently sold in, else the newest.
async function findFreePlanBoothId(connection) {
  const { id } = await connection.getFirst(`
    SELECT id FROM booths
    WHERE archived = 0
    ORDER BY (SELECT MAX(created_at) FROM sales WHERE booth_id = booths.id) DESC NULLS LAST, created_at DESC, rowid DESC
    LIMIT 1`);
  return id;
}
