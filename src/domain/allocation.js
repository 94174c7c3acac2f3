import { sumBy } from '../utils/collections';

/**
 * Splits the integer `amount` in proportion to the integers `weights`. The shares always sum to `amount`.
 * Each share is the step between two floored running totals. BigInt keeps `amount * weight` exact above 2^53.
 */
export function allocateProportionally(amount, weights) {
  if (amount === 0) return weights.map(() => 0);

  const totalWeight = BigInt(sumBy(weights, (weight) => weight));
  let cumulativeWeight = 0n;
  let allocatedAmount = 0;
  return weights.map((weight) => {
    cumulativeWeight += BigInt(weight);
    const share = Number((BigInt(amount) * cumulativeWeight) / totalWeight) - allocatedAmount;
    allocatedAmount += share;
    return share;
  });
}
