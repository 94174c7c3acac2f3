import { reconcileCash, summarizeCashDays } from './cashCount';

test.each([
  [118_000, 0],
  [117_000, -1_000],
  [118_500, 500],
  [0, -118_000],
  [null, null],
])('a count of %p against a float of 100,000 and sales of 18,000 differs by %p', (countedTotal, difference) => {
  expect(reconcileCash({ cashFloat: 100_000, cashRevenue: 18_000, countedTotal })).toEqual({
    expectedTotal: 118_000,
    difference,
  });
});

test('has no summary before a day is counted', () => {
  expect(summarizeCashDays([{ difference: null }])).toBeNull();
});

test('leaves uncounted days out of the summary', () => {
  expect(summarizeCashDays([{ difference: null }, { difference: 0 }])).toEqual({ mismatchCount: 0, difference: 0 });
});
