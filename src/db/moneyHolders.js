import { listMethodTotals } from './saleTotals';

/** Lists `{ method, revenue, holderMemberId }` for each method that took money. The id is null until it is chosen. */
export async function listMoneyHolders(connection, { boothId }) {
  const methodTotals = await listMethodTotals(connection, { boothId });
  const rows = await connection.getAll('SELECT * FROM money_holders WHERE booth_id = ?', [boothId]);
  return methodTotals
    .filter(({ revenue }) => revenue > 0)
    .map(({ method, revenue }) => ({
      method,
      revenue,
      holderMemberId: rows.find((row) => row.method === method)?.holderMemberId ?? null,
    }));
}

/** Replaces all of the booth's holders with `holders`, a list of `{ method, holderMemberId }`. */
export async function replaceMoneyHolders(connection, { boothId, holders }) {
  await connection.run('DELETE FROM money_holders WHERE booth_id = ?', [boothId]);
  await connection.insertRows(
    'money_holders',
    holders.map(({ method, holderMemberId }) => ({ boothId, method, holderMemberId })),
  );
}
