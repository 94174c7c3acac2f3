import { listMethodTotals } from './saleTotals';

/**
 * Lists `{ method, revenue, holderMemberId }` for each method that took money. The id is null until it is chosen.
 * A method stays listed after all of its sales are voided if it has a holder, so that the holder can be changed.
 */
export async function listMoneyHolders(connection, { boothId }) {
  const methodTotals = await listMethodTotals(connection, { boothId });
  const rows = await connection.getAll('SELECT * FROM money_holders WHERE booth_id = ?', [boothId]);
  return methodTotals
    .map(({ method, revenue }) => ({
      method,
      revenue,
      holderMemberId: rows.find((row) => row.method === method)?.holderMemberId ?? null,
    }))
    .filter(({ revenue, holderMemberId }) => revenue > 0 || holderMemberId !== null);
}

export function saveMoneyHolder(connection, { boothId, method, holderMemberId }) {
  return connection.runStatement(
    'INSERT OR REPLACE INTO money_holders (booth_id, method, holder_member_id) VALUES (?, ?, ?)',
    [boothId, method, holderMemberId],
  );
}
