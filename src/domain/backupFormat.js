import { AppError } from '../utils/AppError';

export const BACKUP_FORMAT_NAME = 'wanpan-backup';
export const BACKUP_FORMAT_VERSION = 1;

/**
 * The tables of one booth, parents before children, with the order of the values in an encoded row.
 * A "snapshot" is an object from each of these table names to the booth's rows.
 */
export const BACKUP_COLUMNS = {
  booths: [
    'id',
    'name',
    'eventName',
    'startDate',
    'endDate',
    'archived',
    'isEqualSplit',
    'bankName',
    'accountNumber',
    'accountHolder',
    'transferQrPhotoName',
    'createdAt',
  ],
  members: ['id', 'boothId', 'name', 'sharePercent', 'position'],
  offers: ['id', 'boothId', 'name', 'kind', 'price', 'createdAt'],
  offer_tiers: ['offerId', 'qty', 'price'],
  products: [
    'id',
    'boothId',
    'name',
    'price',
    'color',
    'ownerMemberId',
    'initialStock',
    'active',
    'position',
    'category',
    'photoName',
    'offerId',
    'deletedAt',
  ],
  sales: ['id', 'boothId', 'createdAt', 'total', 'method', 'received', 'change', 'status', 'voidedAt'],
  sale_lines: [
    'id',
    'saleId',
    'productId',
    'nameSnapshot',
    'unitPrice',
    'qty',
    'discount',
    'ownerMemberIdSnapshot',
    'position',
  ],
  carts: ['id', 'boothId', 'manualDiscount', 'heldAt'],
  cart_lines: ['cartId', 'productId', 'qty', 'position'],
  pickup_scans: ['id', 'boothId', 'rawCode', 'scannedAt', 'status', 'handedAt', 'note'],
  expenses: ['id', 'boothId', 'label', 'amount', 'payerMemberId', 'createdAt'],
  money_holders: ['boothId', 'method', 'holderMemberId'],
  cash_counts: ['boothId', 'day', 'cashFloat', 'countedTotal', 'denominationCounts'],
};

const ID_COLUMN = /^id$|Id(Snapshot)?$/;
const PHOTO_NAME = /^[0-9a-f-]{36}\.jpg$/i;

function mapTables(mapTable) {
  return Object.fromEntries(
    Object.entries(BACKUP_COLUMNS).map(([table, columns]) => [table, mapTable(table, columns)]),
  );
}

export function createDamagedBackupError(message, cause) {
  return new AppError('backup_damaged', message, { cause });
}

/** Encodes each row as an array of values, which halves the size of the file. */
export function encodeSnapshot(snapshot) {
  return mapTables((table, columns) => snapshot[table].map((row) => columns.map((column) => row[column])));
}

/** Reverses `encodeSnapshot`. Throws unless the result is one booth that refers only to its own rows and photos. */
export function decodeSnapshot(encodedSnapshot) {
  const snapshot = mapTables((table, columns) =>
    encodedSnapshot[table].map((values) => decodeRow(table, columns, values)),
  );
  if (snapshot.booths.length !== 1) {
    throw createDamagedBackupError(`A snapshot must have 1 booth, got ${snapshot.booths.length}`);
  }
  const invalidPhotoName = listPhotoNames([snapshot]).find((photoName) => !PHOTO_NAME.test(photoName));
  if (invalidPhotoName !== undefined) {
    throw createDamagedBackupError(`photoName must be <uuid>.jpg, got ${invalidPhotoName}`);
  }
  return mapSnapshotIds(snapshot, (id) => id);
}

function decodeRow(table, columns, values) {
  if (values.length !== columns.length) {
    throw createDamagedBackupError(`A row of ${table} must have ${columns.length} values, got ${values.length}`);
  }
  const row = {};
  columns.forEach((column, index) => {
    row[column] = values[index];
  });
  return row;
}

/** Replaces every row id, and each reference to it, with `mapId(id)`. Throws on a reference to an id that it lacks. */
export function mapSnapshotIds(snapshot, mapId) {
  const mappedIds = new Map([[null, null]]);
  for (const row of Object.values(snapshot).flat()) {
    if (row.id) mappedIds.set(row.id, mapId(row.id));
  }

  return mapTables((table, columns) => {
    const idColumns = columns.filter((column) => ID_COLUMN.test(column));
    return snapshot[table].map((row) => {
      const mappedRow = { ...row };
      for (const column of idColumns) {
        if (!mappedIds.has(row[column])) throw createDamagedBackupError(`${table}.${column} ${row[column]} has no row`);
        mappedRow[column] = mappedIds.get(row[column]);
      }
      return mappedRow;
    });
  });
}

export function listPhotoNames(snapshots) {
  const photoNames = snapshots.flatMap(({ booths, products }) => [
    booths[0].transferQrPhotoName,
    ...products.map((product) => product.photoName),
  ]);
  return [...new Set(photoNames)].filter((photoName) => photoName !== null);
}
