import { groupBy, sumBy } from '../utils/collections';
import { allocateProportionally } from './allocation';
import { calculateSubtotal, findCheapestSets } from './offerSets';

/**
 * Prices `lines` of `{ productId, unitPrice, qty }`, one per product, with the cheapest use of `offers`, and then takes
 * off `manualDiscount`. An offer is `{ kind: 'multi_buy', productIds, tiers: [{ qty, price }] }` or
 * `{ kind: 'bundle', productIds, price }`, and a product is in at most one.
 *
 * Returns `{ lines, subtotal, total, appliedOffers: [{ offer, setCount, discount }], manualDiscount }`.
 * The lines keep their order and gain a `discount`. `manualDiscount` is clamped to what was left to pay.
 */
export function priceCart({ lines, offers = [], manualDiscount = 0 }) {
  if (!Number.isSafeInteger(manualDiscount) || manualDiscount < 0) {
    throw new RangeError(`manualDiscount must be a non-negative integer, got ${manualDiscount}`);
  }

  // Rounding depends on the order of allocation, so that order must not be the order of taps.
  const sortedLines = [...lines].sort(compareLines);
  const discountsByProductId = new Map(lines.map((line) => [line.productId, 0]));
  const appliedOffers = applyOffers(offers, sortedLines, discountsByProductId);

  const subtotal = calculateSubtotal(lines);
  const totalAfterOffers = subtotal - sumBy(appliedOffers, (appliedOffer) => appliedOffer.discount);
  const clampedDiscount = Math.min(manualDiscount, totalAfterOffers);
  applyManualDiscount(clampedDiscount, sortedLines, discountsByProductId);

  return {
    lines: lines.map((line) => ({ ...line, discount: discountsByProductId.get(line.productId) })),
    subtotal,
    total: totalAfterOffers - clampedDiscount,
    appliedOffers,
    manualDiscount: clampedDiscount,
  };
}

// Descending unitPrice, then ascending productId.
function compareLines(first, second) {
  return second.unitPrice - first.unitPrice || (first.productId < second.productId ? -1 : 1);
}

function applyOffers(offers, sortedLines, discountsByProductId) {
  const offersByProductId = new Map();
  for (const offer of offers) {
    for (const productId of offer.productIds) {
      if (discountsByProductId.has(productId)) offersByProductId.set(productId, offer);
    }
  }
  const linesByOffer = groupBy(sortedLines, (line) => offersByProductId.get(line.productId));

  return offers
    .filter((offer) => linesByOffer.has(offer))
    .map((offer) => applyOffer(offer, linesByOffer.get(offer), discountsByProductId))
    .filter((appliedOffer) => appliedOffer.setCount > 0);
}

function applyOffer(offer, offerLines, discountsByProductId) {
  let setCount = 0;
  let discount = 0;
  for (const { price, parts, count } of findCheapestSets(offer, offerLines)) {
    const setDiscount = calculateSubtotal(parts) - price;
    const partAmounts = parts.map((part) => part.unitPrice * part.qty);
    const shares = allocateProportionally(setDiscount, partAmounts).map((share) => share * count);
    addDiscounts(parts, shares, discountsByProductId);
    setCount += count;
    discount += setDiscount * count;
  }
  return { offer, setCount, discount };
}

function applyManualDiscount(amount, sortedLines, discountsByProductId) {
  const lineAmounts = sortedLines.map((line) => line.unitPrice * line.qty - discountsByProductId.get(line.productId));
  addDiscounts(sortedLines, allocateProportionally(amount, lineAmounts), discountsByProductId);
}

function addDiscounts(lines, shares, discountsByProductId) {
  lines.forEach(({ productId }, index) => {
    discountsByProductId.set(productId, discountsByProductId.get(productId) + shares[index]);
  });
}
