import { FREE_ACTIVE_BOOTH_COUNT } from '../constants/limits';
import { canActivateBooth } from './boothAccess';
import { getBooth } from './booths';
import { getDayTotals } from './saleDays';

/**
 * Resolves with what the list of active or of `archived` booths shows:
 * - `booths`, newest first: each result of `getBooth` with the `saleCount` and `revenue` of `day` (null for all days).
 * - `archivedCount`.
 * - `canActivate`: whether the plan allows one more active booth.
 * - `canReplace`: whether archiving one of `booths` makes room for another on the free plan.
 */
export async function getBoothOverview(connection, { archived, day }) {
  const booths = await listBoothSummaries(connection, { archived, day });
  const { archivedCount } = await connection.getFirst(
    'SELECT COUNT(*) AS archived_count FROM booths WHERE archived = 1',
  );
  return {
    booths,
    archivedCount,
    canActivate: await canActivateBooth(connection),
    canReplace: !archived && booths.length <= FREE_ACTIVE_BOOTH_COUNT,
  };
}

async function listBoothSummaries(connection, { archived, day }) {
  const rows = await connection.getAll(
    'SELECT id AS booth_id FROM booths WHERE archived = ? ORDER BY created_at DESC, rowid DESC',
    [archived],
  );
  const summaries = [];
  for (const { boothId } of rows) {
    const booth = await getBooth(connection, { boothId });
    summaries.push({ ...booth, ...(await getDayTotals(connection, { boothId, day })) });
  }
  return summaries;
}
