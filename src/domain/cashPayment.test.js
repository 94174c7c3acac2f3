import { calculateChange, isCashPaymentValid } from './cashPayment';

test('change is what was received less the total', () => {
  expect(calculateChange(18_000, 50_000)).toBe(32_000);
});

test.each([
  { total: 18_000, received: 18_000, expected: true },
  { total: 18_000, received: 17_999, expected: false },
  { total: 0, received: 0, expected: true },
  { total: 10_000_000, received: 10_000_000, expected: true },
  { total: 10_000_001, received: 10_000_001, expected: false },
])('validity of $received in cash for $total is $expected', ({ total, received, expected }) => {
  expect(isCashPaymentValid(total, received)).toBe(expected);
});
