import { findGridPage, splitIntoGridPages } from './gridPages';

const PRODUCTS = Array.from({ length: 80 }, (_element, index) => ({ id: index }));

test.each([
  { columnCount: 3, expectedStartIndexes: [0, 36, 72] },
  { columnCount: 5, expectedStartIndexes: [0, 35, 70] },
  { columnCount: 8, expectedStartIndexes: [0, 32, 64] },
])('fills pages with whole rows of $columnCount', ({ columnCount, expectedStartIndexes }) => {
  expect(splitIntoGridPages(PRODUCTS, columnCount).map((page) => page.startIndex)).toEqual(expectedStartIndexes);
});

test.each([
  { productIndex: 35, expectedStartIndex: 0 },
  { productIndex: 36, expectedStartIndex: 36 },
  { productIndex: 500, expectedStartIndex: 72 },
])('finds index $productIndex on the page from $expectedStartIndex', ({ productIndex, expectedStartIndex }) => {
  expect(findGridPage(splitIntoGridPages(PRODUCTS, 3), productIndex).startIndex).toBe(expectedStartIndex);
});
