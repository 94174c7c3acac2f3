import { buildCashCountFormValues, parseCashCountFormValues } from './cashCountForm';

const EMPTY_COUNT = { countedTotal: null, denominationCounts: null };

function parseFields(fields) {
  return parseCashCountFormValues({ ...buildCashCountFormValues(EMPTY_COUNT), ...fields });
}

test('sums notes and coins by face value', () => {
  expect(parseFields({ mode: 'denominations', countOf50000: '2', countOf1000: '18', countOf10: '3' })).toEqual({
    countedTotal: 118_030,
    denominationCounts: { 50000: 2, 1000: 18, 10: 3 },
  });
});

test('ignores notes and coins when a total is entered', () => {
  expect(parseFields({ mode: 'total', countedTotal: '₩7,000', countOf50000: '2' })).toEqual({
    countedTotal: 7_000,
    denominationCounts: null,
  });
});

test('treats a total of 0 as a count', () => {
  expect(parseFields({ mode: 'total', countedTotal: '0' }).countedTotal).toBe(0);
});

test.each(['total', 'denominations'])('treats blank fields in mode %s as no count', (mode) => {
  expect(parseFields({ mode })).toEqual(EMPTY_COUNT);
});

test('gives no total while one of the counts is invalid', () => {
  expect(parseFields({ mode: 'denominations', countOf50000: '2', countOf1000: '1.5' })).toEqual(EMPTY_COUNT);
});
