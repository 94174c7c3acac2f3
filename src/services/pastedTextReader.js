import { hasRequiredColumns, matchHeaderRow } from '../domain/importColumns';
import { AppError } from '../utils/AppError';
import { assertImportRowCount, assertImportSize } from './importLimits';

// In order of preference: a comma also occurs inside prices.
const DELIMITERS = ['\t', ';', ','];
const HEADER_SEARCH_ROW_COUNT = 50;

/** Splits tab-, semicolon- or comma-separated `pastedText` into a sheet of `{ rows, isCommaSeparated }`. */
export function readPastedSheet(pastedText) {
  assertImportSize(pastedText.length, 'import_too_large');
  const lines = pastedText.split(/\r\n|\r|\n/);
  assertImportRowCount(lines.filter((line) => line.trim() !== '').length);

  const text = lines.join('\n');
  const delimiter = selectDelimiter(text);
  const rows = delimiter === '\t' ? splitCopiedCells(text) : splitCsvText(text, delimiter);
  return { rows, isCommaSeparated: delimiter === ',' };
}

// Papa Parse's own guess favors an even cell count, which title rows and prices such as 3,000 mislead.
function selectDelimiter(text) {
  const candidates = DELIMITERS.filter((delimiter) => text.includes(delimiter));
  const headerDelimiter = candidates.find((delimiter) => {
    const { data } = parseText(text, { delimiter, preview: HEADER_SEARCH_ROW_COUNT });
    return data.some((cells) => hasRequiredColumns(matchHeaderRow(cells)));
  });
  return headerDelimiter ?? candidates[0] ?? DELIMITERS[0];
}

// A spreadsheet quotes a copied cell that has a line break, but copies a name such as `"Moon" pin` unescaped.
// Quotes that do not enclose a whole cell are therefore text, which is how `fastMode` reads them.
function splitCopiedCells(text) {
  const { data, errors } = parseText(text, { delimiter: '\t' });
  return errors.length === 0 ? data : parseText(text, { delimiter: '\t', fastMode: true }).data;
}

// Papa Parse recognizes an opening quote only directly after the delimiter.
function splitCsvText(text, delimiter) {
  const { data, errors } = parseText(text.replace(new RegExp(`(^|${delimiter}) +"`, 'gm'), '$1"'), { delimiter });
  if (errors.length === 0) return data;

  const rowNumber = errors[0].row + 1;
  throw new AppError('import_unmatched_quote', `Row ${rowNumber}: ${errors[0].message}`, { details: { rowNumber } });
}

function parseText(text, options) {
  return require('papaparse').parse(text, options);
}
