import { BACKUP_COLUMNS } from '../domain/backupFormat';
import { canActivateBooth } from './boothAccess';

// Every other table has a booth_id column.
const BOOTH_CONDITIONS = {
  booths: 'id = ?',
  offer_tiers: 'offer_id IN (SELECT id FROM offers WHERE booth_id = ?)',
  sale_lines: 'sale_id IN (SELECT id FROM sales WHERE booth_id = ?)',
  cart_lines: 'cart_id IN (SELECT id FROM carts WHERE booth_id = ?)',
};

/** Lists a snapshot (see BACKUP_COLUMNS) of every booth, oldest first. */
export async function listBoothSnapshots(connection) {
  const snapshots = [];
  for (const { id } of await connection.getAll('SELECT id FROM booths ORDER BY created_at, rowid')) {
    const snapshot = {};
    for (const table of Object.keys(BACKUP_COLUMNS)) {
      const condition = BOOTH_CONDITIONS[table] ?? 'booth_id = ?';
      snapshot[table] = await connection.getAll(`SELECT * FROM ${table} WHERE ${condition} ORDER BY rowid`, [id]);
    }
    snapshots.push(snapshot);
  }
  return snapshots;
}

/**
 * Adds the booths of `snapshots`. The last ones take the active booths that the plan allows.
 * Resolves with `archivedCount`, the number of active booths that were archived for that reason.
 */
export async function insertBoothSnapshots(connection, { snapshots }) {
  for (const snapshot of snapshots) {
    const archivedSnapshot = { ...snapshot, booths: [{ ...snapshot.booths[0], archived: true }] };
    for (const table of Object.keys(BACKUP_COLUMNS)) await connection.insertRows(table, archivedSnapshot[table]);
  }

  let archivedCount = 0;
  const activeBooths = snapshots.map((snapshot) => snapshot.booths[0]).filter((booth) => !booth.archived);
  for (const booth of activeBooths.reverse()) {
    if (await canActivateBooth(connection))
      await connection.updateRows('booths', { archived: false }, { id: booth.id });
    else archivedCount += 1;
  }
  return { archivedCount };
}

/** Lists `{ id, saleCount }` for every booth, counting completed sales. */
export function listBoothSaleCounts(connection) {
  return connection.getAll(`
    SELECT id, (SELECT COUNT(*) FROM sales WHERE booth_id = booths.id AND status = 'completed') AS sale_count
    FROM booths`);
}
