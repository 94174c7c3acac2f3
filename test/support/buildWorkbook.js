const { Workbook } = require('exceljs/dist/exceljs.bare.min.js');

/** Resolves with the bytes of an .xlsx file whose first sheet has `rows`. `editWorksheet` may change it further. */
async function buildWorkbook(rows, editWorksheet) {
  const workbook = new Workbook();
  const worksheet = workbook.addWorksheet('Items');
  worksheet.addRows(rows);
  editWorksheet?.(worksheet);
  return new Uint8Array(await workbook.xlsx.writeBuffer());
}

/** Lists a header and `productCount` rows, from `['Item 1', 1000]` on. */
function buildProductRows(productCount) {
  return [
    ['Name', 'Price'],
    ...Array.from({ length: productCount }, (_element, index) => [`Item ${index + 1}`, 1_000]),
  ];
}

module.exports = { buildProductRows, buildWorkbook };
