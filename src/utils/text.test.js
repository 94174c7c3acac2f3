import { countCodePoints, normalizeText, truncateCodePoints } from './text';

test.each([
  ['trims spaces', '  Sticker \u3000', 'Sticker'],
  ['composes Hangul', '스티커'.normalize('NFD'), '스티커'],
  ['removes control characters', 'Stick\u0000er\uFFFF', 'Sticker'],
  ['removes an unpaired surrogate', 'Cat\uD83D', 'Cat'],
  ['turns a line break into a space', 'Cat\r\nsticker', 'Cat sticker'],
  ['keeps a joined emoji', '🐈‍⬛', '🐈‍⬛'],
])('normalizeText %s', (_description, text, expectedText) => {
  expect(normalizeText(text)).toBe(expectedText);
});

test('counts an emoji as one code point', () => {
  expect(countCodePoints('냥🐱')).toBe(2);
});

test('truncates without splitting a surrogate pair', () => {
  expect(truncateCodePoints('🐱🐶🐰', 2)).toBe('🐱🐶');
});
