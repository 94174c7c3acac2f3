const readExcelFile = require('read-excel-file/node');

/**
 * Reads .xlsx `bytes` with a reader other than the app's. Resolves with an object from sheet name to rows, in order.
 * A date-time cell becomes a Date whose UTC fields are what a spreadsheet shows.
 */
async function readWorkbook(bytes) {
  const sheets = await readExcelFile(Buffer.from(bytes), { trim: false });
  return Object.fromEntries(sheets.map(({ sheet, data }) => [sheet, data]));
}

/** Lists the rows from below the first one that starts with `title` to the next blank one, without trailing blanks. */
function listTableRows(rows, title) {
  const rowsAfterTitle = [...rows.slice(rows.findIndex((row) => row[0] === title) + 1), []];
  const trimmedRows = rowsAfterTitle.map((row) => row.slice(0, row.findLastIndex((cell) => cell !== null) + 1));
  return trimmedRows.slice(
    0,
    trimmedRows.findIndex((row) => row.length === 0),
  );
}

module.exports = { listTableRows, readWorkbook };
