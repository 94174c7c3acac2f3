import { parseWholeNumber, regroupEditedDigits } from './wholeNumber';

test.each(['3000', '3,000', '₩3,000', '￦ 3,000', '\\3,000', '3,000원', '３０００', ' 3 000 ', '3000 KRW'])(
  'parses %j as 3000',
  (text) => {
    expect(parseWholeNumber(text)).toEqual({ value: 3_000 });
  },
);

test.each(['3.5', '3.000', '3,5', '-1', '1e3', 'abc', '원', '3,000,'])('rejects %j', (text) => {
  expect(parseWholeNumber(text)).toEqual({ errorCode: 'not_whole_number' });
});

test('parses blank text as null', () => {
  expect(parseWholeNumber('  ')).toEqual({ value: null });
});

test('accepts maxValue itself', () => {
  expect(parseWholeNumber('100', 100)).toEqual({ value: 100 });
});

test('rejects a value above maxValue', () => {
  expect(parseWholeNumber('101', 100)).toEqual({ errorCode: 'too_large' });
});

test.each([
  ['300', '3000', '3,000'],
  ['3,000', '3,0000', '30,000'],
  ['3,000', '3,00', '300'],
  ['3,000', '3,5', '3,5'],
  ['3,', '3,5', '3,5'],
  ['3', '3.', '3.'],
])('shows an edit from %j to %j as %j', (previousText, nextText, expectedText) => {
  expect(regroupEditedDigits(previousText, nextText)).toBe(expectedText);
});
