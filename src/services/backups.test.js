import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { describeDemoBooths, getDemoPhotoName } from '../../dev/sampleData/demoBooths';
import { buildBoothWorkbook } from '../../test/support/exportWorkbook';
import { readWorkbook } from '../../test/support/readWorkbook';
import { listRows, openTestDatabase, seedBooth, seedPaidPlan } from '../../test/support/testDatabase';
import { buildPickedFile, createTestServices } from '../../test/support/testServices';
import { MAX_BACKUP_BYTES } from '../constants/limits';
import { listBoothSnapshots } from '../db/boothSnapshots';
import { saveCurrentCart } from '../db/carts';
import { toSnakeCase } from '../db/connection';
import { getSalesStats } from '../db/salesStats';
import { getSettlementReport } from '../db/settlementReport';
import { BACKUP_COLUMNS } from '../domain/backupFormat';
import { packBackup } from './backupArchive';
import { createBackup, readBackup, restoreBooths } from './backups';

const PHOTO_NAME = getDemoPhotoName(0);
const PHOTO_BYTES = new Uint8Array([255, 216, 255, 1]);

async function createInstall() {
  const { databaseFile, photoStore } = createTestServices();
  return { database: await openTestDatabase(databaseFile), databaseFile, photoStore };
}

async function createDemoInstall() {
  const install = await createInstall();
  for (const booth of describeDemoBooths({ language: 'ko', now: Date.now() })) await seedBooth(install.database, booth);
  await install.photoStore.writePhoto(PHOTO_NAME, PHOTO_BYTES);
  return install;
}

async function createDemoBackupBytes() {
  return (await createBackup(await createDemoInstall())).bytes;
}

function readBackupBytes(bytes) {
  return readBackup(buildPickedFile('backup.zip', bytes));
}

async function restoreBytes(install, bytes) {
  return restoreBooths(install, await readBackupBytes(bytes));
}

async function copyToEmptyInstall(source) {
  const target = await createInstall();
  await restoreBytes(target, (await createBackup(source)).bytes);
  return target;
}

test('the format lists every column of every table but the plan state', async () => {
  const { database } = await createInstall();
  const schemaColumns = await database.runQuery((connection) =>
    connection.getAll(`
      SELECT tables.name || '.' || columns.name AS name
      FROM sqlite_schema AS tables, pragma_table_info(tables.name) AS columns
      WHERE tables.type = 'table' AND tables.name <> 'plan_state'`),
  );

  const backupColumns = Object.entries(BACKUP_COLUMNS).flatMap(([table, columns]) =>
    columns.map((column) => `${table}.${toSnakeCase(column)}`),
  );

  expect(backupColumns.sort()).toEqual(schemaColumns.map((column) => column.name).sort());
});

describe('a restore on an empty install', () => {
  test('gives the same rows', async () => {
    const source = await createDemoInstall();

    const target = await copyToEmptyInstall(source);

    expect(await target.database.runQuery(listBoothSnapshots)).toEqual(
      await source.database.runQuery(listBoothSnapshots),
    );
  });

  test.each([
    ['stats', (database, boothId) => database.runQuery(getSalesStats, { boothId })],
    ['settlement', (database, boothId) => database.runQuery(getSettlementReport, { boothId })],
    ['workbook', async (database, boothId) => readWorkbook(await buildBoothWorkbook(database, boothId))],
  ])('gives the same %s', async (_subject, readReport) => {
    const source = await createDemoInstall();
    const [{ id: boothId }] = await listRows(source.database, 'booths');

    const target = await copyToEmptyInstall(source);

    // On the free plan the workbook would hold only the latest sales.
    for (const { database } of [source, target]) await seedPaidPlan(database);
    expect(await readReport(target.database, boothId)).toEqual(await readReport(source.database, boothId));
  });

  test('gives the same photos', async () => {
    const target = await copyToEmptyInstall(await createDemoInstall());

    expect([...target.photoStore.bytesByPhotoName]).toEqual([[PHOTO_NAME, PHOTO_BYTES]]);
  });

  test('keeps the cart line of a deleted product', async () => {
    const source = await createInstall();
    const { boothId } = await seedBooth(source.database, {});
    const cart = { id: 'cart', manualDiscount: 0, lines: [{ productId: 'deleted', qty: 2 }] };
    await source.database.runMutation(saveCurrentCart, { boothId, cart });

    const target = await copyToEmptyInstall(source);

    expect(await listRows(target.database, 'cart_lines')).toMatchObject([{ productId: null, qty: 2 }]);
  });

  test('leaves out the plan state', async () => {
    const source = await createDemoInstall();
    await seedPaidPlan(source.database);

    const target = await copyToEmptyInstall(source);

    expect(await listRows(target.database, 'plan_state')).toEqual([]);
  });

  test('archives all but the newest active booth on the free plan', async () => {
    const source = await createInstall();
    await seedBooth(source.database, { name: 'Newer', createdAt: 2 });
    await seedBooth(source.database, { name: 'Older', createdAt: 1 });

    const target = await copyToEmptyInstall(source);

    expect(await listRows(target.database, 'booths')).toMatchObject([
      { name: 'Older', archived: 1 },
      { name: 'Newer', archived: 0 },
    ]);
  });
});

test('a restore keeps an existing photo of the same name', async () => {
  const target = await createInstall();
  await target.photoStore.writePhoto(PHOTO_NAME, new Uint8Array([7]));

  await restoreBytes(target, await createDemoBackupBytes());

  expect(await target.photoStore.readPhoto(PHOTO_NAME)).toEqual(new Uint8Array([7]));
});

test('a restore that fails halfway leaves no row and no photo', async () => {
  const target = await createInstall();
  target.databaseFile.failStatement(/INSERT INTO expenses/);

  await expect(restoreBytes(target, await createDemoBackupBytes())).rejects.toMatchObject({ code: 'storage_full' });

  expect(await listRows(target.database, 'booths')).toEqual([]);
  expect(target.photoStore.bytesByPhotoName.size).toBe(0);
});

test('an entry that no row refers to is not written', async () => {
  const target = await createInstall();
  const bytes = zipSync({ ...unzipSync(await createDemoBackupBytes()), 'photos/../SQLite/wanpan.db': PHOTO_BYTES });

  await restoreBytes(target, bytes);

  expect([...target.photoStore.bytesByPhotoName.keys()]).toEqual([PHOTO_NAME]);
});

describe('readBackup rejects', () => {
  function replaceManifestFields(bytes, fields) {
    const entries = unzipSync(bytes);
    const manifest = { ...JSON.parse(strFromU8(entries['wanpan-backup.json'])), ...fields };
    return zipSync({ ...entries, 'wanpan-backup.json': strToU8(JSON.stringify(manifest)) });
  }

  async function replaceProductFields(bytes, fields) {
    const backup = await readBackupBytes(bytes);
    Object.assign(backup.snapshots[0].products[0], fields);
    return packBackup(backup);
  }

  function replacePriceDigit(bytes) {
    return bytes.with(Buffer.from(bytes).indexOf(',12000,') + 1, '9'.charCodeAt(0));
  }

  function declareUnpackedSize(bytes, byteCount) {
    const buffer = Buffer.from(bytes);
    const unpackedSizeOffset = 24;
    buffer.writeUInt32LE(byteCount, buffer.lastIndexOf('PK\x01\x02') + unpackedSizeOffset);
    return new Uint8Array(buffer);
  }

  test.each([
    ['a truncated file', 'backup_damaged', (bytes) => bytes.slice(0, bytes.length / 2)],
    ['a file with one altered digit', 'backup_damaged', replacePriceDigit],
    [
      'a photo name that is a path',
      'backup_damaged',
      (bytes) => replaceProductFields(bytes, { photoName: '../a.jpg' }),
    ],
    ['a row of another booth', 'backup_damaged', (bytes) => replaceProductFields(bytes, { boothId: 'other' })],
    ['an empty file', 'backup_foreign', () => new Uint8Array()],
    ['a text file', 'backup_foreign', () => strToU8('name,price\nSticker,3000\nPostcard,2000')],
    ['a ZIP from another program', 'backup_foreign', () => zipSync({ 'xl/workbook.xml': strToU8('<workbook/>') })],
    ['a newer format version', 'backup_too_new', (bytes) => replaceManifestFields(bytes, { version: 2 })],
    ['a file that unpacks past the limit', 'backup_too_large', (bytes) => declareUnpackedSize(bytes, MAX_BACKUP_BYTES)],
  ])('%s as %s', async (_description, expectedCode, transformBytes) => {
    const bytes = await transformBytes(await createDemoBackupBytes());

    await expect(readBackupBytes(bytes)).rejects.toMatchObject({ code: expectedCode });
  });

  test('an oversized file without reading it', async () => {
    const pickedFile = { name: 'video.zip', size: MAX_BACKUP_BYTES + 1, readBytes: jest.fn() };

    await expect(readBackup(pickedFile)).rejects.toMatchObject({ code: 'backup_too_large' });
    expect(pickedFile.readBytes).not.toHaveBeenCalled();
  });
});
