import { BOOTH_WRITES, seedBoothForWrites } from '../../test/support/boothWrites';
import { listRows, openTestDatabase, seedBooth, seedPaidPlan } from '../../test/support/testDatabase';
import { canActivateBooth } from './boothAccess';
import { archiveBooth, getBooth, updateBooth } from './booths';

let database;

beforeEach(async () => {
  database = await openTestDatabase();
});

function seedBoothWithSale(soldAt, columns = {}) {
  const sales = [{ createdAt: soldAt, lines: [{ productName: 'Sticker' }] }];
  return seedBooth(database, { ...columns, products: [{ name: 'Sticker' }], sales });
}

async function getReadOnlyReasonsByName() {
  const rows = await listRows(database, 'booths');
  const booths = await Promise.all(rows.map((row) => database.runQuery(getBooth, { boothId: row.id })));
  return Object.fromEntries(booths.map((booth) => [booth.name, booth.readOnlyReason]));
}

async function getChangeCount() {
  const row = await database.runQuery((connection) => connection.getFirst('SELECT total_changes() AS change_count'));
  return row.changeCount;
}

describe('on the free plan', () => {
  test('the booth most recently sold in is writable, even beside a newer booth', async () => {
    await seedBoothWithSale(5_000, { name: 'Last sold', createdAt: 1_000 });
    await seedBoothWithSale(4_000, { name: 'Sold earlier', createdAt: 2_000 });
    await seedBooth(database, { name: 'Newest', createdAt: 6_000 });

    expect(await getReadOnlyReasonsByName()).toEqual({
      'Last sold': null,
      'Sold earlier': 'plan_limit',
      Newest: 'plan_limit',
    });
  });

  test('the newest booth is writable when none has a sale', async () => {
    await seedBooth(database, { name: 'Newer', createdAt: 2_000 });
    await seedBooth(database, { name: 'Older', createdAt: 1_000 });

    expect(await getReadOnlyReasonsByName()).toEqual({ Newer: null, Older: 'plan_limit' });
  });

  test('archiving the writable booth makes the next one writable', async () => {
    const { boothId } = await seedBoothWithSale(5_000, { name: 'First' });
    await seedBooth(database, { name: 'Second' });

    await database.runMutation(archiveBooth, { boothId });

    expect(await getReadOnlyReasonsByName()).toEqual({ First: 'archived', Second: null });
  });

  test('an archived booth does not count towards the limit', async () => {
    await seedBooth(database, { archived: true });

    expect(await database.runQuery(canActivateBooth)).toBe(true);
  });
});

test('rejects a write to an archived booth on the paid plan', async () => {
  await seedPaidPlan(database);
  const { boothId } = await seedBooth(database, { archived: true });

  const pendingWrite = database.runMutation(updateBooth, { boothId, details: { name: 'Renamed' }, members: [] });

  await expect(pendingWrite).rejects.toMatchObject({ code: 'booth_read_only' });
});

describe.each(BOOTH_WRITES)('$name in an extra booth', ({ operation, params }) => {
  let seededIds;

  beforeEach(async () => {
    seededIds = await seedBoothForWrites(database);
    await seedBoothWithSale(Date.now());
  });

  test('changes rows on the paid plan', async () => {
    await seedPaidPlan(database);
    const initialChangeCount = await getChangeCount();

    await database.runMutation(operation, { ...seededIds, ...params });

    expect(await getChangeCount()).toBeGreaterThan(initialChangeCount);
  });

  test('is rejected after a lapse and changes no row', async () => {
    await seedPaidPlan(database, { isPaid: false });
    const initialChangeCount = await getChangeCount();

    const pendingWrite = database.runMutation(operation, { ...seededIds, ...params });

    await expect(pendingWrite).rejects.toMatchObject({ code: 'booth_read_only' });
    expect(await getChangeCount()).toBe(initialChangeCount);
  });
});
