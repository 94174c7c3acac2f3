import { sumBy } from '../utils/collections';

export const FACE_VALUES_BY_KIND = { notes: [50_000, 10_000, 5_000, 1_000], coins: [500, 100, 50, 10] };

/** Keeps the sum of all denominations within MAX_CASH_COUNT. */
export const MAX_DENOMINATION_COUNT = 9_999;

/** `denominationCounts` maps a face value to its number of notes or coins. */
export function sumDenominations(denominationCounts) {
  return sumBy(Object.entries(denominationCounts), ([faceValue, count]) => Number(faceValue) * count);
}

/** Returns `expectedTotal` and `difference`, which is negative when cash is short and null without a `countedTotal`. */
export function reconcileCash({ cashFloat, cashRevenue, countedTotal }) {
  const expectedTotal = cashFloat + cashRevenue;
  return { expectedTotal, difference: countedTotal === null ? null : countedTotal - expectedTotal };
}

/**
 * Returns `{ mismatchCount, difference }` over the counted days, or null when there is none.
 * `difference` is their sum, so it describes the booth only while `mismatchCount` is at most 1.
 */
export function summarizeCashDays(cashDays) {
  const countedDays = cashDays.filter((cashDay) => cashDay.difference !== null);
  if (countedDays.length === 0) return null;
  return {
    mismatchCount: countedDays.filter((cashDay) => cashDay.difference !== 0).length,
    difference: sumBy(countedDays, (cashDay) => cashDay.difference),
  };
}
