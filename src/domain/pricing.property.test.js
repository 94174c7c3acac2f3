import {
  array,
  assert,
  constant,
  integer,
  nat,
  oneof,
  property,
  record,
  shuffledSubarray,
  uniqueArray,
} from 'fast-check';

import { MAX_LINE_QTY, MAX_PRICE } from '../constants/limits';
import { sumBy } from '../utils/collections';
import { priceCart } from './pricing';

const RUN_OPTIONS = { seed: 2027, numRuns: 500 };
const PRODUCT_IDS = ['a', 'b', 'c', 'd', 'e'];

// Generates up to five lines and two offers with no product in common.
function createCartArbitrary({ maxQty, maxPrice }) {
  const setPrice = nat(3 * maxPrice);
  const tier = record({ qty: integer({ min: 2, max: 5 }), price: setPrice });
  const tiers = uniqueArray(tier, { minLength: 1, maxLength: 3, selector: ({ qty }) => qty });
  const terms = oneof(
    record({ kind: constant('multi_buy'), tiers }),
    record({ kind: constant('bundle'), price: setPrice }),
  );
  const line = record({ unitPrice: nat(maxPrice), qty: integer({ min: 1, max: maxQty }) });

  return record({
    lines: array(line, { minLength: 2, maxLength: PRODUCT_IDS.length }),
    firstTerms: terms,
    secondTerms: terms,
    offerProductIds: shuffledSubarray(PRODUCT_IDS, { minLength: 3 }),
    splitIndex: nat(PRODUCT_IDS.length),
    manualDiscount: nat(maxPrice * maxQty),
  }).map(({ lines, firstTerms, secondTerms, offerProductIds, splitIndex, manualDiscount }) => ({
    lines: lines.map((fields, index) => ({ productId: PRODUCT_IDS[index], ...fields })),
    offers: [
      { ...firstTerms, productIds: offerProductIds.slice(0, splitIndex) },
      { ...secondTerms, productIds: offerProductIds.slice(splitIndex) },
    ],
    manualDiscount,
  }));
}

// Lists every way to pick `size` of `productIds`, with repetition.
function listMultisets(productIds, size) {
  if (size === 0) return [[]];
  return productIds.flatMap((productId, index) =>
    listMultisets(productIds.slice(index), size - 1).map((rest) => [productId, ...rest]),
  );
}

function listPossibleSets({ kind, productIds, price, tiers }) {
  if (kind === 'bundle') return productIds.length > 0 ? [{ productIds, price }] : [];
  return tiers.flatMap((tier) =>
    listMultisets(productIds, tier.qty).map((ids) => ({ productIds: ids, price: tier.price })),
  );
}

// Tries every sequence of sets that the cart can hold.
function searchLowestTotal({ lines, offers }) {
  const possibleSets = offers.flatMap(listPossibleSets);
  const totalsByState = new Map();

  function searchState(quantities) {
    if (quantities.some((qty) => qty < 0)) return Infinity;
    const state = quantities.join();
    if (!totalsByState.has(state)) {
      const regularTotal = lines.reduce((sum, line, index) => sum + line.unitPrice * quantities[index], 0);
      const totals = possibleSets.map((set) => set.price + searchState(subtractSet(quantities, set)));
      totalsByState.set(state, Math.min(regularTotal, ...totals));
    }
    return totalsByState.get(state);
  }

  return searchState(PRODUCT_IDS.map((_productId, index) => lines[index]?.qty ?? 0));
}

function subtractSet(quantities, set) {
  return quantities.map((qty, index) => qty - set.productIds.filter((id) => id === PRODUCT_IDS[index]).length);
}

const smallCarts = createCartArbitrary({ maxQty: 3, maxPrice: 20 });
const largeCarts = createCartArbitrary({ maxQty: MAX_LINE_QTY, maxPrice: MAX_PRICE });
const allCarts = oneof(smallCarts, largeCarts);

function assertForAll(arbitrary, checkValue) {
  assert(property(arbitrary, checkValue), RUN_OPTIONS);
}

function listLineAmounts(pricedCart) {
  return pricedCart.lines.map((line) => line.unitPrice * line.qty - line.discount);
}

test('charges the lowest total that exhaustive search finds', () => {
  assertForAll(smallCarts, ({ lines, offers }) => {
    expect(priceCart({ lines, offers }).total).toBe(searchLowestTotal({ lines, offers }));
  });
});

test('line amounts sum to the total', () => {
  assertForAll(allCarts, (cart) => {
    const pricedCart = priceCart(cart);

    expect(sumBy(listLineAmounts(pricedCart), (amount) => amount)).toBe(pricedCart.total);
  });
});

test('no line amount is negative', () => {
  assertForAll(allCarts, (cart) => {
    expect(Math.min(...listLineAmounts(priceCart(cart)))).toBeGreaterThanOrEqual(0);
  });
});

test('every discount is a non-negative integer', () => {
  assertForAll(allCarts, (cart) => {
    expect(priceCart(cart).lines.filter(({ discount }) => !Number.isInteger(discount) || discount < 0)).toEqual([]);
  });
});

test('the order of the lines changes no discount', () => {
  assertForAll(allCarts, (cart) => {
    const reversedCart = priceCart({ ...cart, lines: cart.lines.toReversed() });

    expect(reversedCart.lines.toReversed()).toEqual(priceCart(cart).lines);
  });
});
