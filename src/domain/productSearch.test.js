import { filterProducts, listCategories } from './productSearch';

const PRODUCTS = [
  { name: 'Cat sticker', category: 'Stickers' },
  { name: 'Cat stand', category: 'Acrylic' },
  { name: '고양이 스티커', category: 'Stickers' },
  { name: '곰 스탠드', category: 'Acrylic' },
  { name: 'A4 포스터', category: null },
  { name: '사과 뱃지', category: null },
];

function listMatchingNames(filter) {
  return filterProducts(PRODUCTS, filter).map((product) => product.name);
}

test.each([
  ['part of a name', 'stick', ['Cat sticker']],
  ['a name in another case', 'CAT STAND', ['Cat stand']],
  ['a name with other spacing', ' 고양이스 티커 ', ['고양이 스티커']],
  ['initial consonants', 'ㅅㅌㅋ', ['고양이 스티커']],
  ['initial consonants that the keyboard merged', 'ㄳㅌ', ['곰 스탠드']],
  ['initial consonants after Latin letters', 'a4ㅍ', ['A4 포스터']],
  ['a syllable that holds the next initial consonant', '스팈', ['고양이 스티커']],
  ['a syllable that lacks its final consonant', '스태', ['곰 스탠드']],
  ['a syllable with half of its vowel', '사고', ['사과 뱃지']],
  ['decomposed Hangul', '포스터'.normalize('NFD'), ['A4 포스터']],
])('finds products by %s', (_description, query, expectedNames) => {
  expect(listMatchingNames({ query })).toEqual(expectedNames);
});

test('does not take a final consonant for an initial one', () => {
  expect(listMatchingNames({ query: 'ㅅㅈ' })).toEqual([]);
});

test('treats pattern characters in the query as text', () => {
  expect(listMatchingNames({ query: '.*' })).toEqual([]);
});

test('returns the same array for a blank query', () => {
  expect(filterProducts(PRODUCTS, { query: '  ', category: null })).toBe(PRODUCTS);
});

test('keeps only the products of the category', () => {
  expect(listMatchingNames({ category: 'Acrylic' })).toEqual(['Cat stand', '곰 스탠드']);
});

test('applies the query within the category', () => {
  expect(listMatchingNames({ query: 'cat', category: 'Acrylic' })).toEqual(['Cat stand']);
});

test('lists each category once, in order of first use', () => {
  expect(listCategories(PRODUCTS)).toEqual(['Stickers', 'Acrylic']);
});
