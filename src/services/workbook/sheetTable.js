import { millisecondsInMinute } from 'date-fns/constants';
import { startOfSecond } from 'date-fns/startOfSecond';

import { palette } from '../../constants/theme';
import { formatInteger } from '../../utils/money';
import { normalizeText } from '../../utils/text';

// Column widths are in digits of the default font. The padding leaves room for a header's filter button.
const COLUMN_PADDING = 4;
const MAX_COLUMN_WIDTH = 60;
const DOUBLE_WIDTH_CHARACTERS = /[\u1100-\uD7FF\uF900-\uFF60]/g;
const HEADER_HEIGHT = 22;
const DATE_TIME_FORMAT = 'yyyy-mm-dd hh:mm:ss';
// A spreadsheet reads _x0041_ as the character U+0041, unless its first underscore is itself written as _x005F_.
const ESCAPE_SEQUENCE_START = /_(?=x[0-9a-f]{4}_)/gi;

const BASE_FONT = { name: 'Calibri', size: 11 };
const BOLD_FONT = { ...BASE_FONT, bold: true };
const MUTED_FONT = { ...BASE_FONT, color: toCellColor(palette.muted) };
const STRUCK_FONT = { ...MUTED_FONT, strike: true };
const TITLE_FONT = { ...BOLD_FONT, size: 13, color: toCellColor(palette.roseDark) };
const HEADER_STYLE = {
  font: BOLD_FONT,
  fill: { type: 'pattern', pattern: 'solid', fgColor: toCellColor(palette.roseSoft) },
  alignment: { horizontal: 'center', vertical: 'middle' },
};
const TOTAL_BORDER = { top: { style: 'thin' } };

const CELL_TYPES = {
  text: {
    style: { alignment: { horizontal: 'left', indent: 1 } },
    toCellValue: toCellText,
    measureWidth: measureTextWidth,
  },
  integer: {
    style: { numFmt: '#,##0' },
    toCellValue: (value) => value,
    measureWidth: (value) => formatInteger(value).length,
  },
  dateTime: {
    style: { numFmt: DATE_TIME_FORMAT },
    toCellValue: toCellDate,
    measureWidth: () => DATE_TIME_FORMAT.length,
  },
};

/** Adds a sheet whose first row stays in view, and which prints one page wide. */
export function addSheet(workbook, name) {
  return workbook.addWorksheet(name, {
    views: [{ state: 'frozen', ySplit: 1 }],
    pageSetup: { orientation: 'landscape', fitToPage: true, fitToHeight: 0 },
  });
}

/** Turns `{ key: 'text' | 'integer' | 'dateTime' }` into columns. A key names a record's field and its header string. */
export function buildColumns(t, typeNamesByKey) {
  return Object.entries(typeNamesByKey).map(([key, typeName]) => ({
    key,
    header: t(`salesExport.columns.${key}`),
    type: CELL_TYPES[typeName],
  }));
}

/**
 * Appends a header and one row per record, and widens the columns to fit.
 * A null or missing field leaves its cell empty, and a record with `isStruck` is struck through.
 */
export function appendTable(sheet, { columns, records, hasFilter = false }) {
  const headerRow = sheet.addRow(columns.map((column) => column.header));
  headerRow.eachCell((cell, columnNumber) => {
    cell.style = HEADER_STYLE;
    widenColumn(sheet, columnNumber, measureTextWidth(cell.value));
  });
  headerRow.height = HEADER_HEIGHT;

  const plainStyles = buildStyles(columns, { font: BASE_FONT });
  const struckStyles = buildStyles(columns, { font: STRUCK_FONT });
  for (const record of records) appendRow(sheet, columns, record, record.isStruck ? struckStyles : plainStyles);

  if (hasFilter) {
    sheet.autoFilter = {
      from: { row: headerRow.number, column: 1 },
      to: { row: headerRow.number + records.length, column: columns.length },
    };
    // A blank row keeps whatever follows out of the range that the filter sorts.
    appendBlankRow(sheet);
  }
}

export function appendTotalRow(sheet, { columns, record }) {
  appendRow(sheet, columns, record, buildStyles(columns, { font: BOLD_FONT, border: TOTAL_BORDER }));
}

export function appendTitle(sheet, text) {
  appendBlankRow(sheet);
  sheet.addRow([text]).getCell(1).font = TITLE_FONT;
}

export function appendNote(sheet, text) {
  sheet.addRow([text]).getCell(1).font = MUTED_FONT;
}

function appendBlankRow(sheet) {
  sheet.addRow([]);
}

// exceljs serializes a style once per object, so all cells of a column share one.
function buildStyles(columns, rowStyle) {
  return columns.map(({ type }) => ({ ...type.style, ...rowStyle }));
}

function appendRow(sheet, columns, record, styles) {
  const row = sheet.addRow([]);
  columns.forEach(({ key, type }, index) => {
    const cell = row.getCell(index + 1);
    cell.style = styles[index];
    const value = record[key] ?? null;
    if (value === null) return;

    cell.value = type.toCellValue(value);
    widenColumn(sheet, index + 1, type.measureWidth(value));
  });
}

function widenColumn(sheet, columnNumber, contentWidth) {
  const column = sheet.getColumn(columnNumber);
  column.width = Math.max(column.width ?? 0, Math.min(contentWidth + COLUMN_PADDING, MAX_COLUMN_WIDTH));
}

// exceljs stores every string as text, so a leading = or @ needs no escape. U+FFFF would make the XML invalid.
function toCellText(text) {
  return normalizeText(text).replace(ESCAPE_SEQUENCE_START, '_x005F_');
}

// A spreadsheet has no time zones and exceljs writes a Date's UTC fields, so those must hold the local time.
function toCellDate(timestamp) {
  const date = startOfSecond(timestamp);
  return new Date(date.getTime() - date.getTimezoneOffset() * millisecondsInMinute);
}

function toCellColor(hexColor) {
  return { argb: hexColor.replace('#', 'FF') };
}

function measureTextWidth(text) {
  return text.length + (text.match(DOUBLE_WIDTH_CHARACTERS)?.length ?? 0);
}
