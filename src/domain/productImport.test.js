import { parseProductRows } from './productImport';

const HEADER = ['Name', 'Price', 'Stock', 'Owner', 'Category'];
const STICKER_ROW = ['Cat sticker', 3_000, 50, 'Mina', 'Paper'];
const STICKER = { name: 'Cat sticker', price: 3_000, initialStock: 50, ownerName: 'Mina', category: 'Paper' };

function parseRow(row) {
  return parseProductRows([HEADER, row]);
}

describe('layouts', () => {
  test.each([
    ['English headers', HEADER, STICKER_ROW],
    ['no header', [], STICKER_ROW],
    ['Korean headers in another order', ['분류', '작가', '재고', '판매가', '상품명'], STICKER_ROW.toReversed()],
    ['headers with case, spaces and units', [' ITEM  NAME*', '가격 (원)', 'q.ty', 'Artist:', '[Type]'], STICKER_ROW],
    ['a title and no header', ['Winter fair'], STICKER_ROW],
    ['an index column and a header', ['No.', ...HEADER], [1, ...STICKER_ROW]],
    ['an index column and no header', [], [1, ...STICKER_ROW]],
    ['empty leading columns and no header', [], [null, '', ...STICKER_ROW]],
    ['stray spaces', HEADER, [' Cat\u00A0 sticker\n', ' 3000 ', '50 ', '\u3000Mina', 'Paper\u200B']],
  ])('reads a table with %s', (_layout, firstRow, secondRow) => {
    expect(parseProductRows([firstRow, secondRow])).toMatchObject({ products: [STICKER], errors: [] });
  });

  test('reads no rows as no products', () => {
    expect(parseProductRows([])).toMatchObject({ products: [], errors: [] });
  });

  test('lists the rows above the header as ignored', () => {
    const result = parseProductRows([['Winter fair'], ['Booth fee', 50_000], [], HEADER, STICKER_ROW]);

    expect(result).toMatchObject({ products: [STICKER], ignoredRowNumbers: [1, 2] });
  });

  test.each(['Total', '합 계', 'Grand total:', '총 매출', '합계 금액', '스티커 소계'])(
    'lists a row named %s as ignored',
    (label) => {
      const result = parseProductRows([HEADER, STICKER_ROW, [label, 3_000, 50]]);

      expect(result).toMatchObject({ products: [STICKER], errors: [], ignoredRowNumbers: [3] });
    },
  );

  test.each(['Total eclipse print', '탁상 시계'])('does not take the product %s for a total', (name) => {
    expect(parseRow([name, 9_000]).products).toHaveLength(1);
  });

  test('lists the headers of columns that it does not use', () => {
    expect(parseProductRows([['Name', '원가', 'Price', 'Notes']]).ignoredHeaders).toEqual(['원가', 'Notes']);
  });

  test('prefers the unit price to an amount column', () => {
    const header = ['품명', '금액', '단가'];

    expect(parseProductRows([header, ['엽서', 20_000, 2_000]]).products).toMatchObject([{ price: 2_000 }]);
  });

  test.each([
    ['선입금가', '현판가'],
    ['단가', '현장 가격'],
    ['가격(선입금)', '가격(현장)'],
    ['Price (cost)', 'Price (KRW)'],
  ])('skips the column %s for the price in %s', (otherLabel, priceLabel) => {
    const header = ['품명', otherLabel, priceLabel];

    expect(parseProductRows([header, ['엽서', 1_500, 2_000]]).products).toMatchObject([{ price: 2_000 }]);
  });

  test.each([
    ['제작 수량', '현판 수량'],
    ['수량(선입금)', '수량(선입금 제외)'],
  ])('skips the column %s for the stock in %s', (otherLabel, stockLabel) => {
    const header = ['품명', '가격', otherLabel, stockLabel];

    expect(parseProductRows([header, ['엽서', 2_000, 100, 80]]).products).toMatchObject([{ initialStock: 80 }]);
  });

  test('follows the column order of a second header', () => {
    const { products } = parseProductRows([HEADER, STICKER_ROW, ['Price', 'Name'], [9_000, 'Zine']]);

    expect(products).toMatchObject([STICKER, { name: 'Zine', price: 9_000 }]);
  });

  test('skips a row that has only an index', () => {
    expect(parseProductRows([['No.', ...HEADER], [1, ...STICKER_ROW], [2]]).errors).toEqual([]);
  });

  test('skips a separator row', () => {
    expect(parseRow(['---', '---']).errors).toEqual([]);
  });

  test('does not take a product named like a header for one', () => {
    expect(parseProductRows([['Goods', 3_000]]).products).toMatchObject([{ name: 'Goods' }]);
  });

  test.each([
    [['Design', 'Stock', 'Price'], 'name_column_missing'],
    [['Name', 'Stock', 'How much'], 'price_column_missing'],
  ])('refuses the header %j instead of reading by position', (header, errorCode) => {
    const result = parseProductRows([header, ['Zine', 50, 9_000]]);

    expect(result).toMatchObject({ products: [], errors: [{ rowNumber: 1, errorCode }] });
  });
});

describe('cells', () => {
  test.each(['3,000', '3,000원', '₩3,000', '₩ 3,000.00', '３０００', 3000.0000000000005])(
    'reads the price %p',
    (price) => {
      expect(parseRow(['Zine', price]).products).toMatchObject([{ price: 3_000 }]);
    },
  );

  test.each([0, 'Free', '무료 배포', '무배'])('reads the price %p as 0', (price) => {
    expect(parseRow(['Flyer', price]).products).toMatchObject([{ price: 0 }]);
  });

  test.each(['50개', '50장', '50 pcs'])('reads the stock %p', (stock) => {
    expect(parseRow(['Zine', 9_000, stock]).products).toMatchObject([{ initialStock: 50 }]);
  });

  test('keeps a stock of 0 apart from an untracked one', () => {
    expect(parseRow(['Zine', 9_000, 0]).products).toMatchObject([{ initialStock: 0 }]);
  });

  test.each([null, ' ', '-'])('reads the optional cell %p as null', (cell) => {
    const { products } = parseRow(['Zine', 9_000, cell, cell, cell]);

    expect(products).toMatchObject([{ initialStock: null, ownerName: null, category: null }]);
  });

  test('reads a numeric name as text', () => {
    expect(parseProductRows([[1004, 3_000, 50]]).products).toMatchObject([{ name: '1004', price: 3_000 }]);
  });
});

describe('bad rows', () => {
  test.each([
    ['name_missing', [null, 3_000]],
    ['name_too_long', ['가'.repeat(41), 3_000]],
    ['price_missing', ['Zine']],
    ['price_not_whole_number', ['Zine', '3.000']],
    ['price_not_whole_number', ['Zine', 0.3]],
    ['price_not_whole_number', ['Zine', -1]],
    ['price_not_whole_number', ['Zine', '50개']],
    ['price_not_whole_number', ['Zine', '10%']],
    ['price_abbreviated', ['Zine', '1.0']],
    ['price_abbreviated', ['Zine', 99]],
    ['price_too_large', ['Zine', 10_000_001]],
    ['stock_not_whole_number', ['Zine', 3_000, 'a few']],
    ['stock_not_whole_number', ['Zine', 50, '3,000원']],
    ['stock_too_large', ['Zine', 3_000, 100_000]],
    ['category_too_long', ['Zine', 3_000, null, null, 'c'.repeat(21)]],
    ['formula_error', ['#REF!', 3_000]],
  ])('reports %s for %j', (errorCode, row) => {
    expect(parseRow(row)).toMatchObject({ products: [], errors: [{ rowNumber: 2, errorCode }] });
  });

  test('counts title and empty rows in a row number', () => {
    const { errors } = parseProductRows([['Winter fair'], [], HEADER, [null], ['Zine', 'soon']]);

    expect(errors).toMatchObject([{ rowNumber: 5, cellText: 'soon' }]);
  });

  test('keeps the rows after a bad one', () => {
    expect(parseProductRows([HEADER, ['Zine', 'soon'], STICKER_ROW]).products).toMatchObject([STICKER]);
  });

  test('reports each name of a list without prices', () => {
    expect(parseProductRows([['Zine'], ['Pin']]).errors).toMatchObject([{ rowNumber: 1 }, { rowNumber: 2 }]);
  });
});
