import { MAX_MEMBER_COUNT } from '../constants/limits';
import { AppError } from '../utils/AppError';

/**
 * Lists `{ id, name, productCount, removalBlocker }` for each member of the booth.
 * `removalBlocker` is 'has_sales' (voided ones too), 'has_expenses', 'holds_money', or null for a removable member.
 */
export function listMemberUsages(connection, { boothId }) {
  return connection.getAll(
    `SELECT id, name,
       (SELECT COUNT(*) FROM products WHERE owner_member_id = members.id AND deleted_at IS NULL) AS product_count,
       CASE
         WHEN EXISTS (SELECT 1 FROM sale_lines WHERE owner_member_id_snapshot = members.id) THEN 'has_sales'
         WHEN EXISTS (SELECT 1 FROM expenses WHERE payer_member_id = members.id) THEN 'has_expenses'
         WHEN EXISTS (SELECT 1 FROM money_holders WHERE holder_member_id = members.id) THEN 'holds_money'
       END AS removal_blocker
     FROM members
     WHERE booth_id = ?
     ORDER BY position`,
    [boothId],
  );
}

/**
 * Makes `members`, each `{ id, name, sharePercent }`, the booth's members in that order. A new member has a null id.
 * A stored member who is not listed is removed, and their products become shared.
 */
export async function saveMembers(connection, { boothId, members }) {
  if (members.length > MAX_MEMBER_COUNT) {
    throw new AppError('member_limit', `members.length must be at most ${MAX_MEMBER_COUNT}, got ${members.length}`, {
      details: { maxCount: MAX_MEMBER_COUNT },
    });
  }

  const retainedIds = new Set(members.map((member) => member.id));
  for (const usage of await listMemberUsages(connection, { boothId })) {
    if (!retainedIds.has(usage.id)) await deleteMember(connection, usage);
  }
  for (const [position, { id, name, sharePercent }] of members.entries()) {
    const columns = { name, sharePercent, position };
    if (id === null) await connection.insertRows('members', [{ ...columns, id: connection.createId(), boothId }]);
    else await connection.updateRows('members', columns, { id, boothId });
  }
}

async function deleteMember(connection, { id, name, removalBlocker }) {
  if (removalBlocker !== null) {
    throw new AppError(`member_${removalBlocker}`, `Member ${id} cannot be removed: ${removalBlocker}`, {
      details: { name },
    });
  }
  await connection.runStatement('DELETE FROM members WHERE id = ?', [id]);
}
