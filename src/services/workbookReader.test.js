import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { buildProductRows, buildWorkbook } from '../../test/support/buildWorkbook';
import { buildPickedFile } from '../../test/support/testServices';
import { MAX_IMPORT_BYTES } from '../constants/limits';
import { parseProductRows } from '../domain/productImport';
import { readWorkbookFile, readWorkbookSheets } from './workbookReader';

// exceljs schedules its work with setTimeout.
beforeEach(() => jest.useRealTimers());

async function readFirstSheet(rows, editWorksheet) {
  const [sheet] = await readWorkbookSheets(await buildWorkbook(rows, editWorksheet));
  return sheet.rows;
}

function editXmlParts(bytes, editXml) {
  const parts = Object.entries(unzipSync(bytes)).map(([path, part]) => [
    path,
    path.endsWith('.xml') ? strToU8(editXml(strFromU8(part))) : part,
  ]);
  return zipSync(Object.fromEntries(parts));
}

describe('cells', () => {
  test.each([
    ['Hangul and emoji', '고양이 🐱', '고양이 🐱'],
    ['a formula', { formula: '1500*2', result: 3_000 }, 3_000],
    ['a formula that gives 0', { formula: '1-1', result: 0 }, 0],
    ['a formula that was never calculated', { formula: '1500*2' }, null],
    ['a formula error', { formula: '1/0', result: { error: '#DIV/0!' } }, '#DIV/0!'],
    ['rich text', { richText: [{ text: 'Cat ', font: { bold: true } }, { text: 'sticker' }] }, 'Cat sticker'],
    ['a hyperlink', { text: 'Zine', hyperlink: 'https://example.com' }, 'Zine'],
    ['a date', new Date('2027-01-17T00:00:00Z'), '2027-01-17'],
    ['a boolean', true, 'true'],
  ])('reads %s', async (_kind, value, expectedValue) => {
    expect(await readFirstSheet([['Pin', value]])).toEqual([['Pin', expectedValue]]);
  });

  test('repeats a value that is merged down a column', async () => {
    const rows = await readFirstSheet([['Pin', 500], ['Badge']], (worksheet) => worksheet.mergeCells('B1:B2'));

    expect(rows[1]).toEqual(['Badge', 500]);
  });

  test('reads a title that is merged over rows and columns once', async () => {
    expect(await readFirstSheet([['Fair']], (worksheet) => worksheet.mergeCells('A1:E2'))).toEqual([['Fair']]);
  });

  test('keeps the number of the last possible row', async () => {
    const rows = await readFirstSheet(buildProductRows(1), (worksheet) => {
      worksheet.getCell('A1048576').value = 'Stray note';
    });

    expect(parseProductRows(rows).errors).toMatchObject([{ rowNumber: 1_048_576 }]);
  });
});

describe('workbooks', () => {
  test('leaves out hidden sheets', async () => {
    const bytes = await buildWorkbook([], ({ workbook }) => {
      workbook.addWorksheet('Costs', { state: 'hidden' });
      workbook.addWorksheet('Day 2');
    });

    expect(await readWorkbookSheets(bytes)).toMatchObject([{ name: 'Items' }, { name: 'Day 2' }]);
  });

  test('reads a sheet with a table, a picture and a comment', async () => {
    const rows = await readFirstSheet([], (worksheet) => {
      worksheet.addTable({ name: 'Goods', ref: 'A1', columns: [{ name: 'Name' }], rows: [['Pin']] });
      worksheet.addImage(worksheet.workbook.addImage({ base64: 'AAAA', extension: 'png' }), 'C1:D2');
      worksheet.getCell('A2').note = 'Reprint';
    });

    expect(rows).toEqual([['Name'], ['Pin']]);
  });

  test('reads XML that has a namespace prefix', async () => {
    const bytes = editXmlParts(await buildWorkbook([['Pin', 500]]), (xml) =>
      xml.replace(/(<\/?)(\w+[ />])/g, '$1x:$2').replace('xmlns=', 'xmlns:x='),
    );

    expect(await readWorkbookSheets(bytes)).toEqual([{ name: 'Items', rows: [['Pin', 500]] }]);
  });

  test('reads a workbook whose defined name spans the whole sheet', async () => {
    const definedNames = '<definedNames><definedName name="All">Items!$A$1:$XFD$1048576</definedName></definedNames>';
    const bytes = editXmlParts(await buildWorkbook([['Pin', 500]]), (xml) =>
      xml.replace('</sheets>', (tag) => tag + definedNames),
    );

    expect(await readWorkbookSheets(bytes)).toEqual([{ name: 'Items', rows: [['Pin', 500]] }]);
  });
});

describe('refused files', () => {
  test.each([
    ['goods.CSV', 'import_text_file', strToU8('name,price')],
    ['goods.pdf', 'import_not_workbook', strToU8('%PDF-1.7')],
    ['empty.xlsx', 'import_not_workbook', new Uint8Array()],
    ['goods.docx', 'import_not_workbook', zipSync({ 'word/document.xml': strToU8('<document/>') })],
    ['goods.xls', 'import_legacy_or_encrypted', Uint8Array.of(0xd0, 0xcf, 0x11, 0xe0, 0xa1, 0xb1, 0x1a, 0xe1)],
  ])('refuses %s with %s', async (name, code, bytes) => {
    await expect(readWorkbookFile(buildPickedFile(name, bytes))).rejects.toMatchObject({ code });
  });

  test('refuses a truncated workbook as damaged', async () => {
    const bytes = await buildWorkbook(buildProductRows(1));

    await expect(readWorkbookSheets(bytes.slice(0, 2_000))).rejects.toMatchObject({ code: 'import_damaged' });
  });

  test('refuses a file over 20 MB without reading it', async () => {
    const file = { name: 'goods.xlsx', size: MAX_IMPORT_BYTES + 1, readBytes: jest.fn() };

    await expect(readWorkbookFile(file)).rejects.toMatchObject({ code: 'import_too_large' });
    expect(file.readBytes).not.toHaveBeenCalled();
  });

  test('refuses a small file that unpacks to over 20 MB', async () => {
    const bytes = zipSync({ 'xl/workbook.xml': new Uint8Array(MAX_IMPORT_BYTES + 1) }, { level: 1 });

    await expect(readWorkbookSheets(bytes)).rejects.toMatchObject({ code: 'import_too_large_unpacked' });
  });

  test('refuses a sheet with more than 10,000 filled rows', async () => {
    const bytes = await buildWorkbook(buildProductRows(10_000));

    await expect(readWorkbookSheets(bytes)).rejects.toMatchObject({ details: { rowCount: 10_001 } });
  });
});
