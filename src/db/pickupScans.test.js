import { listRows, openTestDatabase, seedBooth, seedPaidPlan } from '../../test/support/testDatabase';
import { deletePickupScan, insertPickupScan, listPickupScans, updatePickupScan } from './pickupScans';

let database;

beforeEach(async () => {
  database = await openTestDatabase();
  await seedPaidPlan(database);
});

function insertCode(boothId, code) {
  return database.runMutation(insertPickupScan, { boothId, code });
}

async function listStoredCodes() {
  return (await listRows(database, 'pickup_scans')).map((pickup) => pickup.rawCode);
}

describe('insertPickupScan', () => {
  test('saves a new code as pending', async () => {
    const { boothId } = await seedBooth(database);

    expect(await insertCode(boothId, 'X')).toMatchObject({
      isDuplicate: false,
      pickup: {
        boothId,
        rawCode: 'X',
        scannedAt: Date.parse('2027-01-17T14:41:00+09:00'),
        status: 'pending',
        handedAt: null,
        note: '',
      },
    });
  });

  test('keeps two records for X twice at once, then Y, then X', async () => {
    const { boothId } = await seedBooth(database);

    await Promise.all([insertCode(boothId, 'X'), insertCode(boothId, 'X')]);
    await insertCode(boothId, 'Y');
    await insertCode(boothId, 'X');

    expect(await listStoredCodes()).toEqual(['X', 'Y']);
  });

  test('returns the unchanged record of a duplicate', async () => {
    const { boothId, pickups } = await seedBooth(database, { pickups: [{ rawCode: 'X', status: 'handed' }] });

    expect(await insertCode(boothId, 'X')).toEqual({ isDuplicate: true, pickup: pickups[0] });
  });

  test('saves a code of another booth as a new record', async () => {
    await seedBooth(database, { pickups: [{ rawCode: 'X' }] });
    const { boothId } = await seedBooth(database);

    expect(await insertCode(boothId, 'X')).toMatchObject({ isDuplicate: false, pickup: { boothId } });
  });

  test.each([' order-1\r\n', '김미나'.normalize('NFD'), "'; DROP TABLE pickup_scans; --", '0012'])(
    'stores %j as it is',
    async (code) => {
      const { boothId } = await seedBooth(database);

      await insertCode(boothId, code);

      expect(await listStoredCodes()).toEqual([code]);
    },
  );

  test('keeps codes apart that differ only after a NUL', async () => {
    const { boothId } = await seedBooth(database);

    await insertCode(boothId, 'X\0A');
    await insertCode(boothId, 'X\0B');

    expect(await listStoredCodes()).toEqual(['X␀A', 'X␀B']);
  });

  test('accepts a code of 8,000 code points', async () => {
    const { boothId } = await seedBooth(database);

    expect(await insertCode(boothId, '🐱'.repeat(8_000))).toMatchObject({ isDuplicate: false });
  });

  test('rejects a code of 8,001 code points', async () => {
    const { boothId } = await seedBooth(database);

    await expect(insertCode(boothId, 'A'.repeat(8_001))).rejects.toMatchObject({ code: 'pickup_code_too_long' });
  });
});

describe('listPickupScans', () => {
  const PICKUPS = [
    { rawCode: 'ORDER-1', scannedAt: 1_000, status: 'handed', note: '파란 가방' },
    { rawCode: 'ORDER_3', scannedAt: 3_000 },
    { rawCode: 'ORDER-2', scannedAt: 2_000, note: 'Paid 50%' },
  ];

  async function queryPickups(criteria) {
    await seedBooth(database, { pickups: [{ rawCode: 'ORDER-OF-ANOTHER-BOOTH' }] });
    const { boothId } = await seedBooth(database, { pickups: PICKUPS });
    const params = { boothId, statusFilter: 'all', searchText: '', limit: 10, ...criteria };
    const { pickups, counts } = await database.runQuery(listPickupScans, params);
    return { codes: pickups.map((pickup) => pickup.rawCode), counts };
  }

  test.each([
    ['lists the pickups of one booth, newest first', {}, ['ORDER_3', 'ORDER-2', 'ORDER-1']],
    ['stops at limit', { limit: 2 }, ['ORDER_3', 'ORDER-2']],
    ['filters by status', { statusFilter: 'handed' }, ['ORDER-1']],
    ['searches codes in any letter case', { searchText: 'der-2' }, ['ORDER-2']],
    ['searches notes', { searchText: '가방' }, ['ORDER-1']],
    ['reads a padded, full-width search as a clean one', { searchText: ' －２ ' }, ['ORDER-2']],
    ['treats % as plain text', { searchText: '%' }, ['ORDER-2']],
    ['treats _ as plain text', { searchText: '_' }, ['ORDER_3']],
  ])('%s', async (_title, criteria, expectedCodes) => {
    expect((await queryPickups(criteria)).codes).toEqual(expectedCodes);
  });

  test('counts the whole booth whatever is listed', async () => {
    const { counts } = await queryPickups({ statusFilter: 'handed', limit: 1 });

    expect(counts).toEqual({ all: 3, pending: 2, handed: 1 });
  });
});

test.each([
  ['updatePickupScan', updatePickupScan],
  ['deletePickupScan', deletePickupScan],
])('%s leaves a pickup of another booth alone', async (_name, operation) => {
  const { pickups } = await seedBooth(database, { pickups: [{ rawCode: 'X' }] });
  const { boothId } = await seedBooth(database);

  await database.runMutation(operation, { boothId, pickupId: pickups[0].id, handedAt: 5_000, note: 'Changed' });

  expect(await listRows(database, 'pickup_scans')).toEqual(pickups);
});
