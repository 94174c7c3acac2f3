import { AppError } from '../utils/AppError';
import { assertImportRowCount, assertImportSize } from './importLimits';

const ZIP_SIGNATURE = [0x50, 0x4b];
// Both .xls files and password-protected .xlsx files are OLE compound files.
const COMPOUND_FILE_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0];
const WORKBOOK_PATH = 'xl/workbook.xml';
const CELL_DATA_PATH = /^xl\/((workbook|sharedStrings|styles|worksheets\/[^/]+)\.xml|_rels\/workbook\.xml\.rels)$/;

/**
 * Checks that `bytes` are an .xlsx file within the import limits, and returns an uncompressed copy that has only the
 * parts with cell data. exceljs would inflate every picture, and it throws on some charts and comments.
 */
export function extractCellDataArchive(bytes) {
  if (hasSignature(bytes, COMPOUND_FILE_SIGNATURE)) {
    throw new AppError('import_legacy_or_encrypted', 'bytes are an OLE compound file');
  }
  if (!hasSignature(bytes, ZIP_SIGNATURE)) throw new AppError('import_not_workbook', 'bytes are not a ZIP archive');

  const { strFromU8, strToU8, unzipSync, zipSync } = require('fflate');
  assertImportSize(measureUnpackedSize(bytes), 'import_too_large_unpacked');
  const parts = unzipSync(bytes, { filter: (entry) => CELL_DATA_PATH.test(entry.name) });
  if (!parts[WORKBOOK_PATH]) throw new AppError('import_not_workbook', `The archive has no ${WORKBOOK_PATH}`);

  // Latin-1 maps each byte to one character, so the UTF-8 text passes through undecoded.
  const isLatin1 = true;
  for (const [path, partBytes] of Object.entries(parts)) {
    const xml = simplifyXml(strFromU8(partBytes, isLatin1));
    assertImportRowCount(countFilledRows(xml));
    parts[path] = strToU8(xml, isLatin1);
  }
  return zipSync(parts, { level: 0 });
}

function hasSignature(bytes, signature) {
  return signature.every((byte, index) => bytes[index] === byte);
}

// The filter rejects every entry, so only the archive's directory is read.
function measureUnpackedSize(bytes) {
  let byteCount = 0;
  require('fflate').unzipSync(bytes, {
    filter(entry) {
      byteCount += entry.originalSize;
      return false;
    },
  });
  return byteCount;
}

// exceljs does not recognize tags with the `x:` namespace prefix that some programs write, and it allocates an object
// for each cell of a defined name, which can span a million rows.
function simplifyXml(xml) {
  return xml.replace(/(<\/?)x:/g, '$1').replace(/<definedNames>[^]*<\/definedNames>/, '');
}

function countFilledRows(xml) {
  return xml.split('</row>').filter((rowXml) => /<\/(v|is)>/.test(rowXml)).length;
}
