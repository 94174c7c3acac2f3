import { formatInteger, formatWon } from './money';

test.each([
  [0, '₩0'],
  [999, '₩999'],
  [18_000, '₩18,000'],
  [9_990_000_000, '₩9,990,000,000'],
  [-1_500, '−₩1,500'],
])('formats %d as %s', (amount, expectedText) => {
  expect(formatWon(amount)).toBe(expectedText);
});

test.each([7_500.5, NaN, undefined])('throws on %s instead of rounding', (value) => {
  expect(() => formatInteger(value)).toThrow(RangeError);
});
