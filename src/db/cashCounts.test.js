import { openTestDatabase, seedBooth } from '../../test/support/testDatabase';
import { getCashCountOverview, getCashDay, saveCashCount, saveCashFloat } from './cashCounts';

const TODAY = '2027-01-17';
const LINES = [{ productName: 'Tote' }];

async function seedCashBooth(description) {
  const database = await openTestDatabase();
  const { boothId } = await seedBooth(database, { products: [{ name: 'Tote', price: 18_000 }], ...description });
  return {
    listCashDays: async () => (await database.runQuery(getCashCountOverview, { boothId, today: TODAY })).cashDays,
    readToday: () => database.runQuery(getCashDay, { boothId, day: TODAY }),
    writeToday: (operation, params) => database.runMutation(operation, { boothId, day: TODAY, ...params }),
  };
}

test('expects the total of a cash sale, not the amount received', async () => {
  const { readToday } = await seedCashBooth({ sales: [{ received: 50_000, lines: LINES }] });

  expect((await readToday()).expectedTotal).toBe(18_000);
});

test.each([{ method: 'transfer' }, { method: 'card_external' }, { status: 'voided' }])(
  'expects no cash from a sale with %j',
  async (sale) => {
    const { readToday } = await seedCashBooth({ sales: [{ ...sale, lines: LINES }] });

    expect((await readToday()).expectedTotal).toBe(0);
  },
);

test('divides sales into days at local midnight, newest first', async () => {
  const { listCashDays } = await seedCashBooth({
    sales: [
      { createdAt: Date.parse('2027-01-16T23:59:59+09:00'), lines: LINES },
      { createdAt: Date.parse('2027-01-17T00:00:00+09:00'), lines: [{ productName: 'Tote', qty: 2 }] },
    ],
  });

  expect(await listCashDays()).toMatchObject([
    { day: '2027-01-17', cashRevenue: 36_000 },
    { day: '2027-01-16', cashRevenue: 18_000 },
  ]);
});

test('lists an earlier day that has only a float', async () => {
  const { listCashDays } = await seedCashBooth({ cashCounts: [{ day: '2027-01-15', cashFloat: 50_000 }] });

  expect(await listCashDays()).toMatchObject([{ day: '2027-01-17' }, { day: '2027-01-15', cashFloat: 50_000 }]);
});

test('keeps the count when the float changes', async () => {
  const { readToday, writeToday } = await seedCashBooth({
    cashCounts: [{ day: TODAY, cashFloat: 0, countedTotal: 50_000 }],
  });

  await writeToday(saveCashFloat, { cashFloat: 30_000 });

  expect(await readToday()).toMatchObject({ cashFloat: 30_000, countedTotal: 50_000 });
});

test('keeps the float when the count changes', async () => {
  const { readToday, writeToday } = await seedCashBooth({ cashCounts: [{ day: TODAY, cashFloat: 30_000 }] });

  await writeToday(saveCashCount, { countedTotal: 20_000, denominationCounts: { 10000: 2 } });

  expect(await readToday()).toMatchObject({ cashFloat: 30_000, countedTotal: 20_000 });
});
