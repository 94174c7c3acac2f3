import { reuseEqualValues } from './reuseEqualValues';

test('returns previous when nothing changed', () => {
  const previous = { rows: [{ qty: 1 }] };

  expect(reuseEqualValues(previous, { rows: [{ qty: 1 }] })).toBe(previous);
});

test('keeps the identity of an unchanged row beside a changed one', () => {
  const previous = [{ qty: 1 }, { qty: 2 }];

  expect(reuseEqualValues(previous, [{ qty: 1 }, { qty: 3 }])[0]).toBe(previous[0]);
});

test.each([
  [[{ qty: 1 }], [{ qty: 2 }]],
  [[1, 2], [1]],
  [{ qty: 1 }, { price: undefined }],
  [new Map([[1, 1]]), new Map([[1, 2]])],
  [{ qty: 1 }, null],
])('replaces %j with %j', (previous, next) => {
  expect(reuseEqualValues(previous, next)).toStrictEqual(next);
});
