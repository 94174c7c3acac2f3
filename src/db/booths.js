import { assertCanActivateBooth, getReadOnlyReason } from './boothAccess';
import { listMemberUsages, saveMembers } from './members';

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

/** Resolves with `{ booth, memberUsages }`, which are null and empty when `boothId` is null. */
export async function getBoothWithMemberUsages(connection, { boothId }) {
  return {
    booth: await getBooth(connection, { boothId }),
    memberUsages: await listMemberUsages(connection, { boothId }),
  };
}

/**
 * Resolves with the id of the new booth. Rejects with 'booth_limit' when the plan allows no more active booths.
 * `details` is `{ name, eventName, startDate, endDate, isEqualSplit }`. See `saveMembers` for `members`.
 */
export async function insertBooth(connection, { details, members }) {
  await assertCanActivateBooth(connection);
  const boothId = connection.createId();
  await connection.insertRows('booths', [{ ...details, id: boothId, createdAt: Date.now() }]);
  await saveMembers(connection, { boothId, members });
  return boothId;
}

export async function updateBooth(connection, { boothId, details, members }) {
  await connection.updateRows('booths', details, { id: boothId });
  await saveMembers(connection, { boothId, members });
}

export async function archiveBooth(connection, { boothId }) {
  await connection.updateRows('booths', { archived: true }, { id: boothId });
}

export async function unarchiveBooth(connection, { boothId }) {
  await assertCanActivateBooth(connection);
  await connection.updateRows('booths', { archived: false }, { id: boothId });
}

/** Deletes the booth with all of its rows. Resolves with the names of the photos that they referred to. */
export async function deleteBooth(connection, { boothId }) {
  const rows = await connection.getAll(
    `SELECT photo_name FROM products WHERE booth_id = ?1 AND photo_name IS NOT NULL
     UNION SELECT transfer_qr_photo_name FROM booths WHERE id = ?1 AND transfer_qr_photo_name IS NOT NULL`,
    [boothId],
  );
  await connection.runStatement('DELETE FROM booths WHERE id = ?', [boothId]);
  return rows.map((row) => row.photoName);
}
