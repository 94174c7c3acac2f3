import { hasSplitNumber, parseProductCells, toCellText } from './importCells';
import {
  countFilledCells,
  hasRequiredColumns,
  inferColumnsByPosition,
  matchHeaderRow,
  toLabelKey,
} from './importColumns';

const TOTAL_LABEL = /^((sub|grand)?totals?|sum|계|총(합|액|금액|매출|수량)|.*(합계|소계|총계)(금액)?)$/;

/**
 * Reads products from `rows`, which are arrays of strings, numbers and nulls. `rows[0]` is row number 1.
 * With `isCommaSeparated`, the rows need a header and are checked for values split at a comma.
 *
 * Returns `products` of `{ rowNumber, name, price, initialStock, ownerName, category }`, `errors` of
 * `{ rowNumber, errorCode, rowText, cellText? }`, `hasHeader`, and what was left out on purpose: the
 * `ignoredHeaders` of other columns and the `ignoredRowNumbers` of titles and totals.
 */
export function parseProductRows(rows, { isCommaSeparated = false } = {}) {
  const filledRows = listFilledRows(rows);
  const headerRow = filledRows.find((row) => hasRequiredColumns(row.headerColumns));
  if (headerRow) return parseTable(filledRows, { firstRow: headerRow, isCommaSeparated });

  const headerError = findHeaderError(filledRows, isCommaSeparated);
  if (headerError) return { ...createEmptyResult(), errors: [headerError] };

  // Without a header, the titles are the leading rows that have a single cell.
  const multiCellRows = filledRows.filter((row) => countFilledCells(row.cells) > 1);
  const tableRows = multiCellRows.length > 0 ? multiCellRows : filledRows;
  const defaultColumns = inferColumnsByPosition(tableRows.map((row) => row.cells));
  return parseTable(filledRows, { firstRow: tableRows[0], defaultColumns });
}

// `rows` may be sparse, and flatMap skips its holes.
function listFilledRows(rows) {
  return rows.flatMap((values, index) => {
    const cells = Array.from(values, toCellText);
    return cells.some(Boolean) ? [{ rowNumber: index + 1, cells, headerColumns: matchHeaderRow(cells) }] : [];
  });
}

function findHeaderError(rows, isCommaSeparated) {
  const headerRow = rows.find((row) => row.headerColumns);
  if (headerRow) {
    const errorCode = 'name' in headerRow.headerColumns ? 'price_column_missing' : 'name_column_missing';
    return createRowError(headerRow, { errorCode });
  }
  return isCommaSeparated && rows.length > 0 ? createRowError(rows[0], { errorCode: 'header_required' }) : null;
}

// A sheet may stack several tables, so each header applies until the next one.
function parseTable(rows, { firstRow, defaultColumns, isCommaSeparated }) {
  const result = createEmptyResult();
  let headerRow = null;

  for (const row of rows) {
    const columns = headerRow?.headerColumns ?? defaultColumns;
    if (hasRequiredColumns(row.headerColumns)) {
      headerRow = row;
      result.hasHeader = true;
      result.ignoredHeaders = [...new Set([...result.ignoredHeaders, ...listIgnoredHeaders(row)])];
    } else if (row.rowNumber < firstRow.rowNumber || isTotalRow(row, columns)) {
      result.ignoredRowNumbers.push(row.rowNumber);
    } else if (isCommaSeparated && hasAmbiguousComma(row, headerRow)) {
      result.errors.push(createRowError(row, { errorCode: 'ambiguous_comma' }));
    } else if (Object.values(columns).some((index) => row.cells[index])) {
      const { product, ...error } = parseProductCells(row.cells, columns);
      if (product) result.products.push({ rowNumber: row.rowNumber, ...product });
      else result.errors.push(createRowError(row, error));
    }
  }
  return result;
}

function listIgnoredHeaders({ cells, headerColumns }) {
  const usedIndexes = Object.values(headerColumns);
  return cells.filter((cell, index) => cell !== '' && !usedIndexes.includes(index));
}

function isTotalRow({ cells }, columns) {
  const labelCells = cells[columns.name] ? [cells[columns.name]] : cells;
  return labelCells.some((cell) => TOTAL_LABEL.test(toLabelKey(cell)));
}

function hasAmbiguousComma({ cells }, headerRow) {
  const hasExtraCells = cells.findLastIndex(Boolean) > headerRow.cells.findLastIndex(Boolean);
  return hasExtraCells || hasSplitNumber(cells, headerRow.headerColumns);
}

function createRowError({ rowNumber, cells }, error) {
  return { rowNumber, rowText: cells.filter(Boolean).join(' · '), ...error };
}

function createEmptyResult() {
  return { products: [], errors: [], hasHeader: false, ignoredHeaders: [], ignoredRowNumbers: [] };
}
