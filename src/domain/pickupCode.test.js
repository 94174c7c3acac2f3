import { getOrderUrl, listDecodedCodes, normalizeTypedCode, shortenCode } from './pickupCode';

describe('listDecodedCodes', () => {
  test('takes data from an iOS result', () => {
    expect(listDecodedCodes([{ type: 'qr', data: 'ORDER-1' }])).toEqual(['ORDER-1']);
  });

  test('takes raw from an Android result', () => {
    expect(listDecodedCodes([{ type: 256, data: '010-1234', raw: 'tel:010-1234' }])).toEqual(['tel:010-1234']);
  });

  test('skips results without a payload', () => {
    expect(listDecodedCodes([{ type: 'qr' }, { type: 'qr', data: '' }, { data: null, raw: null }])).toEqual([]);
  });

  test('lists a code that appears twice once', () => {
    expect(listDecodedCodes([{ data: 'X' }, { data: 'Y' }, { data: 'X' }])).toEqual(['X', 'Y']);
  });
});

describe('normalizeTypedCode', () => {
  test.each([' ORDER-12 ', 'ORDER-12\n', 'ＯＲＤＥＲ－１２', '\u200BORDER-12'])('reads %j as ORDER-12', (text) => {
    expect(normalizeTypedCode(text)).toBe('ORDER-12');
  });

  test('composes decomposed Hangul', () => {
    expect(normalizeTypedCode('김미나'.normalize('NFD'))).toBe('김미나');
  });
});

describe('shortenCode', () => {
  test('leaves a code of maxLength whole', () => {
    expect(shortenCode('ORDER-2027', 10)).toBe('ORDER-2027');
  });

  test('keeps the end of a longer code', () => {
    expect(shortenCode('ORDER-2027-0233', 10)).toBe('…2027-0233');
  });

  test('cuts a link at a slash', () => {
    expect(shortenCode('https://forms.example.com/pickup/A7K2-0419', 24)).toBe('…/pickup/A7K2-0419');
  });

  test('ignores a slash that would leave too little of the code', () => {
    expect(shortenCode('https://example.com/0123456789ABCDEF/qr', 12)).toBe('…89ABCDEF/qr');
  });

  test('never splits a surrogate pair', () => {
    expect(shortenCode('🐱🐶🐰🐸', 3)).toBe('…🐰🐸');
  });

  test('puts a code of several lines on one', () => {
    expect(shortenCode('Mina\r\nA-12')).toBe('Mina A-12');
  });
});

describe('getOrderUrl', () => {
  test.each([
    ['HTTPS://EXAMPLE.COM/A', 'https://example.com/A'],
    ['http://example.com/a?b=1#c', 'http://example.com/a?b=1#c'],
    [' https://example.com/a\n', 'https://example.com/a'],
    ['https://example.com/주문', 'https://example.com/%EC%A3%BC%EB%AC%B8'],
  ])('normalizes the web link %j', (rawCode, expectedUrl) => {
    expect(getOrderUrl(rawCode)).toBe(expectedUrl);
  });

  test.each(['javascript:alert(1)', 'intent://x', 'ORDER:123', 'example.com/a', 'https://', 'See https://example.com'])(
    'returns null for %j',
    (rawCode) => {
      expect(getOrderUrl(rawCode)).toBeNull();
    },
  );
});
