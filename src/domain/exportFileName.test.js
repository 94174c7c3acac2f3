import { buildExportFileName } from './exportFileName';

const DATE = new Date('2027-01-17T14:41:00+09:00');

test('joins the booth name and the date', () => {
  expect(buildExportFileName('Moonlight Cats', DATE)).toBe('Moonlight Cats_2027-01-17.xlsx');
});

test('uses the local date while UTC is still on the previous day', () => {
  expect(buildExportFileName('A', new Date('2027-01-17T08:30:00+09:00'))).toBe('A_2027-01-17.xlsx');
});

test.each([
  ['removes brackets, slashes and colons', '[서코] 1/9: A-12', '서코 19 A-12'],
  ['removes the other characters that Windows forbids', 'a\\b*c?d"e<f>g|h', 'abcdefgh'],
  ['removes control and direction characters', 'a\u0000b\u202Ec', 'abc'],
  ['leaves one space where a removed character had two', 'Mina / Jun', 'Mina Jun'],
  ['removes leading dots', '../secret', 'secret'],
  ['falls back when no character is safe', '///', 'booth'],
  ['cuts to 30 characters', 'a'.repeat(60), 'a'.repeat(30)],
  ['removes unsafe characters before cutting', `${'/'.repeat(30)}abc`, 'abc'],
  ['cuts between two emoji', `${'가'.repeat(29)}🐱🐶`, `${'가'.repeat(29)}🐱`],
  ['counts decomposed Hangul by syllable', '한'.repeat(31).normalize('NFD'), '한'.repeat(30)],
  ['drops a space left at the cut', `${'a'.repeat(29)} b`, 'a'.repeat(29)],
])('%s', (_behavior, boothName, expectedName) => {
  expect(buildExportFileName(boothName, DATE)).toBe(`${expectedName}_2027-01-17.xlsx`);
});
