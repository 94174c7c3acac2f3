import { formatAmountTick, listAmountTicks } from './amountAxis';

test.each([
  [1_281_000, [0, 500_000, 1_000_000, 1_500_000]],
  [18_000, [0, 5_000, 10_000, 15_000, 20_000]],
  [5_000, [0, 1_000, 2_000, 3_000, 4_000, 5_000]],
  [5_001, [0, 2_000, 4_000, 6_000]],
])('covers %d with round ticks', (maxAmount, expectedTicks) => {
  expect(listAmountTicks(maxAmount)).toEqual(expectedTicks);
});

test('has a range when the revenue is 0', () => {
  expect(listAmountTicks(0).at(-1)).toBe(1_000);
});

test.each([
  [0, '0', '0'],
  [5_000, '5K', '5,000'],
  [15_000, '15K', '1.5만'],
  [1_500_000, '1.5M', '150만'],
  [50_000_000, '50M', '5,000만'],
  [250_000_000, '250M', '2.5억'],
  [15_000_000_000, '15B', '150억'],
])('labels %d as %s in English and %s in Korean', (amount, expectedEnglish, expectedKorean) => {
  expect([formatAmountTick(amount, 'en'), formatAmountTick(amount, 'ko')]).toEqual([expectedEnglish, expectedKorean]);
});
