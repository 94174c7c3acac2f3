import { BYTES_PER_MEGABYTE, MAX_IMPORT_BYTES, MAX_IMPORT_ROW_COUNT, MAX_PRODUCT_COUNT } from '../constants/limits';
import { AppError } from '../utils/AppError';

/** Throws an AppError with `errorCode` when `byteCount` exceeds MAX_IMPORT_BYTES. */
export function assertImportSize(byteCount, errorCode) {
  if (byteCount <= MAX_IMPORT_BYTES) return;
  throw new AppError(errorCode, `byteCount must be at most ${MAX_IMPORT_BYTES}, got ${byteCount}`, {
    details: { maxMegabytes: MAX_IMPORT_BYTES / BYTES_PER_MEGABYTE },
  });
}

export function assertImportRowCount(rowCount) {
  if (rowCount <= MAX_IMPORT_ROW_COUNT) return;
  throw new AppError('import_too_many_rows', `rowCount must be at most ${MAX_IMPORT_ROW_COUNT}, got ${rowCount}`, {
    details: { rowCount, maxProductCount: MAX_PRODUCT_COUNT },
  });
}
