import { sumBy } from '../utils/collections';

/**
 * Lists the sets of `offer` that make `lines` cheapest. Every listed set costs less than its units do separately.
 * `lines` are the cart lines of the offer's products, most expensive first.
 * A result `{ price, count, parts: [{ productId, unitPrice, qty }] }` stands for `count` identical sets.
 */
export function findCheapestSets(offer, lines) {
  return offer.kind === 'bundle' ? findBundleSets(offer, lines) : findMultiBuySets(offer, lines);
}

export function calculateSubtotal(lines) {
  return sumBy(lines, (line) => line.unitPrice * line.qty);
}

function findBundleSets({ productIds, price }, lines) {
  const parts = lines.map((line) => ({ ...line, qty: 1 }));
  if (parts.length < productIds.length || price >= calculateSubtotal(parts)) return [];
  return [{ price, parts, count: Math.min(...lines.map((line) => line.qty)) }];
}

// Fills the sets of the largest tier first, each with the most expensive units that are left.
function findMultiBuySets({ tiers }, lines) {
  const sortedTiers = [...tiers].sort((first, second) => second.qty - first.qty);
  const setCounts = countSetsPerTier(sortedTiers, lines);
  const lineStack = lines.map((line) => ({ ...line })).reverse();
  return sortedTiers.flatMap((tier, index) => takeSets(lineStack, tier, setCounts[index]));
}

// A set's price does not depend on its units, so sets always cover the most expensive ones. Only their number varies.
function countSetsPerTier(tiers, lines) {
  const unitCount = sumBy(lines, (line) => line.qty);
  const { minPrices, lastTierIndexes } = buildTierTable(tiers, unitCount);

  const setCounts = tiers.map(() => 0);
  let coveredCount = findBestCoveredCount(lines, minPrices);
  while (coveredCount > 0) {
    const tierIndex = lastTierIndexes[coveredCount];
    setCounts[tierIndex] += 1;
    coveredCount -= tiers[tierIndex].qty;
  }
  return setCounts;
}

// Unbounded knapsack: `minPrices[n]` is the lowest price of sets that hold exactly n units, or Infinity.
function buildTierTable(tiers, unitCount) {
  const minPrices = new Float64Array(unitCount + 1).fill(Infinity, 1);
  const lastTierIndexes = new Uint16Array(unitCount + 1);
  tiers.forEach(({ qty, price }, tierIndex) => {
    for (let count = qty; count <= unitCount; count += 1) {
      if (minPrices[count - qty] + price < minPrices[count]) {
        minPrices[count] = minPrices[count - qty] + price;
        lastTierIndexes[count] = tierIndex;
      }
    }
  });
  return { minPrices, lastTierIndexes };
}

// A tie keeps the smaller count, which leaves out any set that saves nothing.
function findBestCoveredCount(lines, minPrices) {
  let bestCount = 0;
  let bestDiscount = 0;
  let count = 0;
  let regularPrice = 0;
  for (const { unitPrice, qty } of lines) {
    for (let unitIndex = 0; unitIndex < qty; unitIndex += 1) {
      count += 1;
      regularPrice += unitPrice;
      if (regularPrice - minPrices[count] > bestDiscount) {
        bestDiscount = regularPrice - minPrices[count];
        bestCount = count;
      }
    }
  }
  return bestCount;
}

// Consecutive sets within one line are identical, so they are taken in one step.
function takeSets(lineStack, tier, setCount) {
  const sets = [];
  let remainingCount = setCount;
  while (remainingCount > 0) {
    const fittingCount = Math.floor(lineStack.at(-1).qty / tier.qty);
    const count = Math.min(Math.max(fittingCount, 1), remainingCount);
    const parts = takeUnits(lineStack, tier.qty * count).map((part) => ({ ...part, qty: part.qty / count }));
    sets.push({ price: tier.price, parts, count });
    remainingCount -= count;
  }
  return sets;
}

// Removes `unitCount` units from the top of `lineStack` and returns them as lines.
function takeUnits(lineStack, unitCount) {
  const parts = [];
  let remainingCount = unitCount;
  while (remainingCount > 0) {
    const line = lineStack.at(-1);
    const qty = Math.min(line.qty, remainingCount);
    parts.push({ ...line, qty });
    line.qty -= qty;
    remainingCount -= qty;
    if (line.qty === 0) lineStack.pop();
  }
  return parts;
}
