import { parseSheets } from '../domain/importPlan';
import { readPastedSheet } from './pastedTextReader';

const PRODUCTS = [
  { name: 'Sticker', price: 3_000 },
  { name: 'Zine', price: 9_000 },
];

function parsePastedText(text) {
  return parseSheets([readPastedSheet(text)])[0];
}

test.each([
  ['tabs', 'Sticker\t3,000\nZine\t9,000'],
  ['semicolons', 'Sticker;3,000원\nZine;9,000원'],
  ['commas under a header', 'name,price\nSticker,3000\nZine,9000'],
  ['quoted prices', 'name, price, stock\nSticker, "3,000", 100\nZine,"9,000",'],
  ['a title with another delimiter', 'Fair; day 1\n\nname,price\nSticker,3000\nZine,9000'],
  ['mixed line endings and a byte order mark', '\uFEFF이름\t가격\r\nSticker\t3000\rZine\t9000\n\n'],
])('reads rows with %s', (_format, text) => {
  expect(parsePastedText(text)).toMatchObject({ products: PRODUCTS, errors: [] });
});

test('requires a header for comma-separated rows', () => {
  expect(parsePastedText('Sticker,3,000')).toMatchObject({ products: [], errors: [{ errorCode: 'header_required' }] });
});

test.each(['Sticker,3,000', 'Sticker,3,500원', 'Doll,120,000', 'Sticker,3000,1,000', 'Pin,500,10,Mina,Jun'])(
  'reports the comma in %s as ambiguous',
  (line) => {
    const { errors } = parsePastedText(`name,price,stock,owner\n${line}`);

    expect(errors).toMatchObject([{ rowNumber: 2, errorCode: 'ambiguous_comma' }]);
  },
);

test('reads 500,100 as a price and a stock', () => {
  expect(parsePastedText('name,price,stock\nPin,500,100').products).toMatchObject([{ price: 500, initialStock: 100 }]);
});

test('keeps quotation marks that are part of a copied name', () => {
  const { products } = parsePastedText('"Moon" pin\t3000\nZine\t9000');

  expect(products).toMatchObject([{ name: '"Moon" pin' }, { name: 'Zine' }]);
});

test('reads a copied cell that has a line break as one name', () => {
  expect(parsePastedText('"Moon\npin"\t3000').products).toMatchObject([{ name: 'Moon pin' }]);
});

test('names the row of an unclosed quote', () => {
  expect(() => readPastedSheet('name,price\nPin,500\n"Zine,9000\nTote,15000')).toThrow(
    expect.objectContaining({ code: 'import_unmatched_quote', details: { rowNumber: 3 } }),
  );
});

test('refuses more than 10,000 rows', () => {
  expect(() => readPastedSheet('Pin\t500\n'.repeat(10_001))).toThrow('rowCount must be at most 10000, got 10001');
});
