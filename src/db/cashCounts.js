import { reconcileCash } from '../domain/cashCount';
import { getBooth } from './booths';
import { listSaleDays } from './saleDays';
import { listMethodTotals } from './saleTotals';

/**
 * Resolves with `{ booth, cashDays }`. `cashDays` covers, newest first, each day with a sale or a stored count, and
 * `today` unless the booth is read-only. An element is
 * `{ day, cashFloat, cashRevenue, countedTotal, denominationCounts, expectedTotal, difference }`.
 */
export async function getCashCountOverview(connection, { boothId, today }) {
  const booth = await getBooth(connection, { boothId });
  const rows = await connection.getAll('SELECT * FROM cash_counts WHERE booth_id = ?', [boothId]);
  const saleDays = await listSaleDays(connection, { boothId });

  const days = new Set([...rows, ...saleDays].map(({ day }) => day));
  if (!booth.readOnlyReason) days.add(today);

  const cashDays = [];
  for (const day of [...days].sort().reverse()) {
    const methodTotals = await listMethodTotals(connection, { boothId, day });
    const cashRevenue = methodTotals.find(({ method }) => method === 'cash').revenue;
    cashDays.push(buildCashDay({ day, cashRevenue, ...rows.find((row) => row.day === day) }));
  }
  return { booth, cashDays };
}

/** Sets the float of `day` and keeps its count. */
export function saveCashFloat(connection, { boothId, day, cashFloat }) {
  return connection.run(
    `INSERT INTO cash_counts (booth_id, day, cash_float) VALUES (?, ?, ?)
     ON CONFLICT DO UPDATE SET cash_float = excluded.cash_float`,
    [boothId, day, cashFloat],
  );
}

/** Sets the count of `day` and keeps its float. A null `countedTotal` clears the count. */
export function saveCashCount(connection, { boothId, day, countedTotal, denominationCounts }) {
  return connection.run(
    `INSERT INTO cash_counts (booth_id, day, cash_float, counted_total, denomination_counts) VALUES (?, ?, 0, ?, ?)
     ON CONFLICT DO UPDATE
       SET counted_total = excluded.counted_total, denomination_counts = excluded.denomination_counts`,
    [boothId, day, countedTotal, denominationCounts && JSON.stringify(denominationCounts)],
  );
}

function buildCashDay({ day, cashRevenue, cashFloat = 0, countedTotal = null, denominationCounts = null }) {
  return {
    day,
    cashFloat,
    cashRevenue,
    countedTotal,
    denominationCounts: denominationCounts && JSON.parse(denominationCounts),
    ...reconcileCash({ cashFloat, cashRevenue, countedTotal }),
  };
}
