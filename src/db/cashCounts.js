import { reconcileCash, summarizeCashDays } from '../domain/cashCount';
import { getBooth } from './booths';
import { listSaleDays } from './saleDays';
import { getMethodTotal } from './saleTotals';

/**
 * Resolves with `{ booth, cashDays }`. `cashDays` holds a result of `getCashDay`, newest first, for each day with a
 * sale, a float or a count, and for `today` unless the booth is read-only.
 */
export async function getCashCountOverview(connection, { boothId, today }) {
  const booth = await getBooth(connection, { boothId });
  const storedDays = await listStoredDays(connection, boothId);
  const saleDays = await listSaleDays(connection, { boothId });

  const days = new Set([...storedDays, ...saleDays].map(({ day }) => day));
  if (!booth.readOnlyReason) days.add(today);

  const cashDays = [];
  for (const day of [...days].sort().reverse()) cashDays.push(await getCashDay(connection, { boothId, day }));
  return { booth, cashDays };
}

/** Resolves with the booth's result of `summarizeCashDays`. */
export async function getCashCountSummary(connection, { boothId }) {
  const storedDays = await listStoredDays(connection, boothId);
  const cashDays = [];
  for (const { day } of storedDays) cashDays.push(await getCashDay(connection, { boothId, day }));
  return summarizeCashDays(cashDays);
}

/** Resolves with `{ day, cashFloat, cashRevenue, countedTotal, denominationCounts, expectedTotal, difference }`. */
export async function getCashDay(connection, { boothId, day }) {
  const row = await connection.getFirst('SELECT * FROM cash_counts WHERE booth_id = ? AND day = ?', [boothId, day]);
  const { revenue: cashRevenue } = await getMethodTotal(connection, { boothId, day, method: 'cash' });

  const { cashFloat = 0, countedTotal = null, denominationCounts = null } = row ?? {};
  return {
    day,
    cashFloat,
    cashRevenue,
    countedTotal,
    denominationCounts: denominationCounts && JSON.parse(denominationCounts),
    ...reconcileCash({ cashFloat, cashRevenue, countedTotal }),
  };
}

/** Sets the float of `day` and keeps its count. */
export function saveCashFloat(connection, { boothId, day, cashFloat }) {
  return connection.runStatement(
    `INSERT INTO cash_counts (booth_id, day, cash_float) VALUES (?, ?, ?)
     ON CONFLICT DO UPDATE SET cash_float = excluded.cash_float`,
    [boothId, day, cashFloat],
  );
}

/** Sets the count of `day` and keeps its float. A null `countedTotal` clears the count. */
export function saveCashCount(connection, { boothId, day, countedTotal, denominationCounts }) {
  return connection.runStatement(
    `INSERT INTO cash_counts (booth_id, day, cash_float, counted_total, denomination_counts) VALUES (?, ?, 0, ?, ?)
     ON CONFLICT DO UPDATE
       SET counted_total = excluded.counted_total, denomination_counts = excluded.denomination_counts`,
    [boothId, day, countedTotal, denominationCounts && JSON.stringify(denominationCounts)],
  );
}

function listStoredDays(connection, boothId) {
  return connection.getAll('SELECT day FROM cash_counts WHERE booth_id = ?', [boothId]);
}
