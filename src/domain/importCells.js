import { MAX_CATEGORY_LENGTH, MAX_PRICE, MAX_PRODUCT_NAME_LENGTH, MAX_STOCK } from '../constants/limits';
import { countCodePoints, normalizeText } from '../utils/text';
import { IMPORT_FIELDS } from './importColumns';
import { parseWholeNumber } from './wholeNumber';

// Spreadsheets show 15 significant digits, so =3000*1.1 reads as 3300 and is stored as 3300.0000000000005.
const SPREADSHEET_PRECISION = 15;
// Sellers often list prices in thousands or ten thousands of won, so a lower price other than 0 is an abbreviation.
const MIN_PLAUSIBLE_PRICE = 100;
const BLANK_PLACEHOLDER = /^[-–—=_`]+$/;
const FORMULA_ERROR = /^#(N\/A|NAME\?|[A-Z/0]+!)$/;
const FREE_PRICE = /^(free|무료 ?(배포|나눔)?|무배)$/i;
// Three zeros are left alone, because the point of 3.000 could separate thousands.
const ZERO_DECIMALS = /\.00?(?=\D*$)/;
const COUNT_UNIT = /(\d) ?(개|장|권|부|매|세트|pcs|ea|sets?)$/i;
const CURRENCY_UNIT = /[₩￦\\원]|won|krw/i;

/** Converts a string, a number or null to normalized text with single spaces. A lone dash or a rule is blank. */
export function toCellText(value) {
  if (typeof value === 'number') return String(Number(value.toPrecision(SPREADSHEET_PRECISION)));
  return normalizeText(value ?? '')
    .replace(/\s+/g, ' ')
    .replace(BLANK_PLACEHOLDER, '');
}

/** Returns `{ product }`, or `{ errorCode, cellText? }` for the first problem in the row `cells`. */
export function parseProductCells(cells, columns) {
  const fieldTexts = IMPORT_FIELDS.map((field) => cells[columns[field]] ?? '');
  const [name, priceText, stockText, ownerName, category] = fieldTexts;
  const price = parsePrice(priceText);
  const stock = parseStock(stockText);
  const formulaError = fieldTexts.find((text) => FORMULA_ERROR.test(text));

  if (formulaError) return { errorCode: 'formula_error', cellText: formulaError };
  if (name === '') return { errorCode: 'name_missing' };
  if (countCodePoints(name) > MAX_PRODUCT_NAME_LENGTH) return { errorCode: 'name_too_long' };
  if (price.value === null) return { errorCode: 'price_missing' };
  if (price.errorCode) return { errorCode: `price_${price.errorCode}`, cellText: priceText };
  if (stock.errorCode) return { errorCode: `stock_${stock.errorCode}`, cellText: stockText };
  if (isAbbreviatedPrice(price.value)) return { errorCode: 'price_abbreviated', cellText: priceText };
  if (countCodePoints(category) > MAX_CATEGORY_LENGTH) return { errorCode: 'category_too_long' };

  return {
    product: {
      name,
      price: price.value,
      initialStock: stock.value,
      ownerName: ownerName || null,
      category: category || null,
    },
  };
}

/** Whether an unquoted thousands separator may have split the price or the stock of a comma-separated row. */
export function hasSplitNumber(cells, columns) {
  const numberIndexes = [columns.price, columns.stock].filter((index) => index < cells.length - 1);
  return numberIndexes.some((index) => {
    const [head, tail] = cells.slice(index, index + 2);
    const isZeroPadded = /^\D*\d{1,3}$/.test(head) && /^0\d\d\D*$/.test(tail);
    // "500,100" is a plausible price and stock, but nothing costs the 3 won of "3,500".
    const isImplausiblePrice = index === columns.price && /^\D*[1-9]\d?$/.test(head) && /^\d{3}\D*$/.test(tail);
    return isZeroPadded || isImplausiblePrice;
  });
}

// `parseWholeNumber` accepts any unit, but here the other field's unit means that two columns are swapped.
function parsePrice(text) {
  if (COUNT_UNIT.test(text) || text.endsWith('%')) return { errorCode: 'not_whole_number' };
  return parseWholeNumber(text.replace(FREE_PRICE, '0').replace(ZERO_DECIMALS, ''), MAX_PRICE);
}

function isAbbreviatedPrice(price) {
  return price > 0 && price < MIN_PLAUSIBLE_PRICE;
}

function parseStock(text) {
  if (CURRENCY_UNIT.test(text) || text.endsWith('%')) return { errorCode: 'not_whole_number' };
  return parseWholeNumber(text.replace(COUNT_UNIT, '$1').replace(ZERO_DECIMALS, ''), MAX_STOCK);
}
