import { getReadOnlyReason } from './boothAccess';

/** Resolves with the booth, its `members` in order and its `readOnlyReason`, or with null when it does not exist. */
export async function getBooth(connection, { boothId }) {
  const row = await connection.getFirst('SELECT * FROM booths WHERE id = ?', [boothId]);
  if (!row) return null;
  return {
    ...row,
    archived: row.archived === 1,
    isEqualSplit: row.isEqualSplit === 1,
    members: await connection.getAll('SELECT * FROM members WHERE booth_id = ? ORDER BY position', [boothId]),
    readOnlyReason: await getReadOnlyReason(connection, row),
  };
}
