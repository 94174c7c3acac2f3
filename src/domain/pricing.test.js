import { priceCart } from './pricing';

function buildLine(productId, unitPrice, qty = 1) {
  return { productId, unitPrice, qty };
}

function buildMultiBuy(productIds, pricesByQty) {
  const tiers = Object.entries(pricesByQty).map(([qty, price]) => ({ qty: Number(qty), price }));
  return { kind: 'multi_buy', productIds, tiers };
}

function listDiscounts(cart) {
  return cart.lines.map((line) => line.discount);
}

describe('without offers', () => {
  test('charges unit price times quantity', () => {
    const cart = priceCart({ lines: [buildLine('a', 3_000, 2), buildLine('b', 12_000)] });

    expect(cart).toEqual({
      lines: [
        { productId: 'a', unitPrice: 3_000, qty: 2, discount: 0 },
        { productId: 'b', unitPrice: 12_000, qty: 1, discount: 0 },
      ],
      subtotal: 18_000,
      total: 18_000,
      appliedOffers: [],
      manualDiscount: 0,
    });
  });

  test('prices an empty cart at 0', () => {
    expect(priceCart({ lines: [], manualDiscount: 500 }).total).toBe(0);
  });
});

describe('a multi-buy', () => {
  test('uses two small sets when the largest set would cost more', () => {
    const offer = buildMultiBuy(['a'], { 3: 5_000, 5: 8_500 });

    const cart = priceCart({ lines: [buildLine('a', 2_000, 6)], offers: [offer] });

    expect(cart).toMatchObject({ total: 10_000, appliedOffers: [{ offer, setCount: 2, discount: 2_000 }] });
  });

  test('puts the most expensive units in the set', () => {
    const lines = [buildLine('a', 1_500, 2), buildLine('b', 3_000, 2)];

    const cart = priceCart({ lines, offers: [buildMultiBuy(['a', 'b'], { 3: 5_000 })] });

    expect(cart.total).toBe(6_500);
  });

  test('gives no discount to a unit outside the set', () => {
    const lines = [buildLine('a', 1_500), buildLine('b', 2_000, 3)];

    const cart = priceCart({ lines, offers: [buildMultiBuy(['a', 'b'], { 3: 5_000 })] });

    expect(listDiscounts(cart)).toEqual([0, 1_000]);
  });

  test('keeps the discount of each set on the units of that set', () => {
    const lines = [buildLine('a', 3_000, 3), buildLine('b', 2_000, 3)];

    const cart = priceCart({ lines, offers: [buildMultiBuy(['a', 'b'], { 3: 5_000 })] });

    expect(listDiscounts(cart)).toEqual([4_000, 1_000]);
  });

  test('gives the odd won to the last product id, whatever the line order', () => {
    const lines = [buildLine('c', 2_000), buildLine('a', 2_000), buildLine('b', 2_000)];

    const cart = priceCart({ lines, offers: [buildMultiBuy(['a', 'b', 'c'], { 3: 5_000 })] });

    expect(listDiscounts(cart)).toEqual([334, 333, 333]);
  });

  test.each([3_000, 5_000])('is not applied at %i to units that cost 3,000 separately', (price) => {
    const cart = priceCart({ lines: [buildLine('a', 1_000, 3)], offers: [buildMultiBuy(['a'], { 3: price })] });

    expect(cart).toMatchObject({ total: 3_000, appliedOffers: [] });
  });

  test('forms sets across lines of 999 units', () => {
    const lines = [buildLine('a', 2_000, 999), buildLine('b', 2_000, 999)];

    const cart = priceCart({ lines, offers: [buildMultiBuy(['a', 'b'], { 2: 3_000 })] });

    expect(listDiscounts(cart)).toEqual([499_500, 499_500]);
  });
});

describe('a bundle', () => {
  const bundle = { kind: 'bundle', productIds: ['a', 'b'], price: 12_000 };

  test('spreads its discount in proportion to the prices', () => {
    const cart = priceCart({ lines: [buildLine('a', 3_000), buildLine('b', 12_000)], offers: [bundle] });

    expect(listDiscounts(cart)).toEqual([600, 2_400]);
  });

  test('applies once per complete set', () => {
    const cart = priceCart({ lines: [buildLine('a', 3_000, 3), buildLine('b', 12_000, 2)], offers: [bundle] });

    expect(cart).toMatchObject({ total: 27_000, appliedOffers: [{ setCount: 2, discount: 6_000 }] });
  });

  test('needs every one of its products', () => {
    expect(priceCart({ lines: [buildLine('b', 13_000, 2)], offers: [bundle] }).total).toBe(26_000);
  });

  test('is not applied when it costs more than its products', () => {
    expect(priceCart({ lines: [buildLine('a', 3_000), buildLine('b', 4_000)], offers: [bundle] }).total).toBe(7_000);
  });
});

describe('a manual discount', () => {
  test('is spread over what each line costs after offers', () => {
    const lines = [buildLine('a', 2_000, 3), buildLine('b', 5_000)];

    const cart = priceCart({ lines, offers: [buildMultiBuy(['a'], { 3: 5_000 })], manualDiscount: 1_000 });

    expect(listDiscounts(cart)).toEqual([1_500, 500]);
  });

  test('is clamped to what is left to pay', () => {
    const offers = [buildMultiBuy(['a'], { 3: 5_000 })];

    const cart = priceCart({ lines: [buildLine('a', 2_000, 3)], offers, manualDiscount: 9_000 });

    expect(cart).toMatchObject({ total: 0, manualDiscount: 5_000 });
  });

  test('is exact at the largest prices and quantities', () => {
    const lines = [buildLine('a', 10_000_000, 999), buildLine('b', 9_999_999, 999)];

    const cart = priceCart({ lines, manualDiscount: 19_979_999_000 });

    expect(listDiscounts(cart)).toEqual([9_989_999_999, 9_989_999_001]);
  });

  test.each([-1, 0.5, NaN])('of %d throws', (manualDiscount) => {
    expect(() => priceCart({ lines: [buildLine('a', 1_000)], manualDiscount })).toThrow(RangeError);
  });
});
