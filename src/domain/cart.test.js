import {
  allowOverselling,
  changeLineQty,
  createCart,
  createCatalog,
  listUnavailableProductIds,
  mergeCarts,
  needsSoldOutWarning,
  summarizeCart,
} from './cart';

const CATALOG = createCatalog(
  [
    { id: 'sticker', price: 3_000, active: true },
    { id: 'zine', price: 9_000, active: false },
  ],
  [],
);

function buildCart(qtyByProductId, overrides = {}) {
  const lines = Object.entries(qtyByProductId).map(([productId, qty]) => ({ productId, qty }));
  return { ...createCart('cart'), lines, ...overrides };
}

describe('changeLineQty', () => {
  test('keeps a changed line in its position', () => {
    expect(changeLineQty(buildCart({ sticker: 1, zine: 1 }), 'sticker', 1)).toEqual(buildCart({ sticker: 2, zine: 1 }));
  });

  test('removes a line at 0', () => {
    expect(changeLineQty(buildCart({ sticker: 1, zine: 1 }), 'sticker', -1)).toEqual(buildCart({ zine: 1 }));
  });

  test('ignores the removal of a product that is not in the cart', () => {
    expect(changeLineQty(buildCart({ zine: 1 }), 'sticker', -1)).toEqual(buildCart({ zine: 1 }));
  });

  test('stops at 999', () => {
    expect(changeLineQty(buildCart({ sticker: 998 }), 'sticker', 5)).toEqual(buildCart({ sticker: 999 }));
  });

  test('resets the discount and the confirmed warnings with the last line', () => {
    const cart = buildCart({ sticker: 1 }, { manualDiscount: 500, oversoldProductIds: ['sticker'] });

    expect(changeLineQty(cart, 'sticker', -1)).toMatchObject({ manualDiscount: 0, oversoldProductIds: [] });
  });
});

test('mergeCarts adds the lines and the discount, and keeps the id of the target', () => {
  const soldCart = buildCart({ sticker: 2, zine: 1 }, { id: 'sold', manualDiscount: 500 });

  expect(mergeCarts(buildCart({ sticker: 1 }), soldCart)).toEqual(
    buildCart({ sticker: 3, zine: 1 }, { manualDiscount: 500 }),
  );
});

describe('needsSoldOutWarning', () => {
  test.each([
    ['untracked stock', { initialStock: null, soldQty: 9, cartQty: 0 }, false],
    ['the last unit', { initialStock: 5, soldQty: 3, cartQty: 1 }, false],
    ['the first unit past the stock', { initialStock: 5, soldQty: 3, cartQty: 2 }, true],
    ['the second unit past the stock', { initialStock: 5, soldQty: 3, cartQty: 3 }, false],
    ['stock that is already negative', { initialStock: 5, soldQty: 7, cartQty: 0 }, true],
  ])('for %s', (_description, { cartQty, ...stock }, expected) => {
    const cart = changeLineQty(createCart('cart'), 'sticker', cartQty);

    expect(needsSoldOutWarning(cart, { id: 'sticker', ...stock })).toBe(expected);
  });

  test('is false once the warning was confirmed', () => {
    const cart = allowOverselling(buildCart({ zine: 1 }), 'sticker');

    expect(needsSoldOutWarning(cart, { id: 'sticker', initialStock: 0, soldQty: 0 })).toBe(false);
  });
});

test('hidden and deleted products are unavailable', () => {
  expect(listUnavailableProductIds(buildCart({ sticker: 1, zine: 1, deleted: 1 }), CATALOG)).toEqual([
    'zine',
    'deleted',
  ]);
});

test('summarizeCart charges only for available products', () => {
  expect(summarizeCart(buildCart({ sticker: 2, zine: 1 }), CATALOG)).toMatchObject({ unitCount: 2, total: 6_000 });
});
