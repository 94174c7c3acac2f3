import { AppError } from '../utils/AppError';
import { assertImportSize } from './importLimits';
import { extractCellDataArchive } from './workbookArchive';

const TEXT_FILE_NAME = /\.(csv|tsv|txt)$/i;
// These hold no cell values. Most refer to parts that were left out, and exceljs expands a validation cell by cell.
const IGNORED_NODES = [
  'cols',
  'conditionalFormatting',
  'dataValidations',
  'drawing',
  'extLst',
  'hyperlinks',
  'picture',
  'tableParts',
];

/** Reads a result of `files.pickFile` with `readWorkbookSheets`. An oversized file is refused unread. */
export async function readWorkbookFile({ name, size, readBytes }) {
  assertImportSize(size, 'import_too_large');
  try {
    return await readWorkbookSheets(await readBytes());
  } catch (error) {
    if (error.code !== 'import_not_workbook' || !TEXT_FILE_NAME.test(name)) throw error;
    throw new AppError('import_text_file', `${name} is a text file`, { cause: error });
  }
}

/**
 * Resolves with `{ name, rows }` for each visible sheet of the .xlsx file `bytes`.
 * `rows` is what `parseProductRows` takes: a sparse array whose index is the row number less one.
 */
export async function readWorkbookSheets(bytes) {
  const workbook = await loadWorkbook(bytes);
  return workbook.worksheets
    .filter((worksheet) => worksheet.state === 'visible')
    .map((worksheet) => ({ name: worksheet.name, rows: readRows(worksheet) }));
}

async function loadWorkbook(bytes) {
  try {
    const archive = extractCellDataArchive(bytes);
    const { Workbook } = require('exceljs/dist/exceljs.bare.min.js');
    return await new Workbook().xlsx.load(archive, { ignoreNodes: IGNORED_NODES });
  } catch (error) {
    if (error instanceof AppError) throw error;
    throw new AppError('import_damaged', `Loading the workbook failed: ${error.message}`, { cause: error });
  }
}

// A merged value counts once in each of its rows, unless the row has no value of its own.
function readRows(worksheet) {
  const rows = [];
  worksheet.eachRow((row, rowNumber) => {
    const values = [];
    let hasOwnValue = false;
    row.eachCell((cell, columnNumber) => {
      if (cell.master.col === columnNumber) values[columnNumber - 1] = readCellValue(cell.master);
      hasOwnValue ||= cell.master === cell;
    });
    if (hasOwnValue) rows[rowNumber - 1] = Array.from(values, (value) => value ?? null);
  });
  return rows;
}

// `cell.value` omits a formula's result when it is 0, and `cell.result` does not.
function readCellValue(cell) {
  const value = cell.formulaType ? cell.result : cell.value;
  if (value === undefined || value === null) return null;
  if (typeof value === 'number') return value;
  // toJSON returns null for a number too large to be a date, which a spreadsheet draws as ###.
  if (value instanceof Date) return value.toJSON()?.split('T')[0] ?? '###';
  if (value.richText) return value.richText.map((run) => run.text).join('');
  return String(value.error ?? value);
}
