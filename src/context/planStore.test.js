import { createFakePlanService } from '../../dev/fakePlanService';
import { createTestDatabaseFile, openTestDatabase, seedPaidPlan } from '../../test/support/testDatabase';
import { getPlanState } from '../db/planState';
import { createPlanStore } from './planStore';

const FREE_STATUS = { isPaid: false, productId: null, expiresAt: null };
const YESTERDAY = Date.parse('2027-01-16T14:41:00+09:00');

async function createStore(serviceOptions = {}) {
  const databaseFile = createTestDatabaseFile();
  const database = await openTestDatabase(databaseFile);
  const planService = createFakePlanService(serviceOptions);
  const snapshots = [];
  const store = createPlanStore({ database, planService, onSnapshot: (snapshot) => snapshots.push(snapshot) });
  return { database, databaseFile, planService, snapshots, store };
}

/** Suspends the next call of `methodName`, and returns the function that resolves it. */
function deferNextCall(planService, methodName) {
  let resolveCall;
  jest.spyOn(planService, methodName).mockReturnValueOnce(new Promise((resolve) => (resolveCall = resolve)));
  return resolveCall;
}

test('publishes the cached plan before the answer of the store', async () => {
  const { database, snapshots, store } = await createStore({ isPaid: false });
  await seedPaidPlan(database);

  await store.loadPlan();

  expect(snapshots.map((snapshot) => snapshot.status)).toEqual(['paid', 'lapsed']);
});

test('a successful check sets checkedAt to the current time', async () => {
  const { database, store } = await createStore({ isPaid: true });
  await seedPaidPlan(database, { checkedAt: YESTERDAY });

  await store.loadPlan();

  expect((await database.runQuery(getPlanState)).checkedAt).toBe(Date.parse('2027-01-17T14:41:00+09:00'));
});

test('a failed check leaves checkedAt alone', async () => {
  const { database, store } = await createStore({ isPaid: true, forcedError: 'network' });
  await seedPaidPlan(database, { checkedAt: YESTERDAY });

  await store.loadPlan();

  expect(await database.runQuery(getPlanState)).toMatchObject({ isPaid: true, checkedAt: YESTERDAY });
});

test('a lapsed plan stays lapsed after further checks', async () => {
  const { database, snapshots, store } = await createStore({ isPaid: false });
  await seedPaidPlan(database);
  await store.loadPlan();

  await store.refreshPlan();

  expect(snapshots.at(-1).status).toBe('lapsed');
});

test('a slow check that started before a purchase does not overwrite it', async () => {
  const { database, planService, store } = await createStore();
  const resolveCheck = deferNextCall(planService, 'getStatus');
  const check = store.refreshPlan();

  await store.purchasePlan();
  resolveCheck(FREE_STATUS);
  await check;

  expect((await database.runQuery(getPlanState)).isPaid).toBe(true);
});

test('a slow check that started during a purchase does not overwrite it', async () => {
  const { database, planService, store } = await createStore();
  const resolveCheck = deferNextCall(planService, 'getStatus');
  const purchase = store.purchasePlan();
  const check = store.refreshPlan();

  await purchase;
  resolveCheck(FREE_STATUS);
  await check;

  expect((await database.runQuery(getPlanState)).isPaid).toBe(true);
});

test('a slow check does not overwrite a later check', async () => {
  const { database, planService, store } = await createStore({ isPaid: true });
  const resolveFirstCheck = deferNextCall(planService, 'getStatus');
  const firstCheck = store.refreshPlan();

  await store.refreshPlan();
  resolveFirstCheck(FREE_STATUS);
  await firstCheck;

  expect((await database.runQuery(getPlanState)).isPaid).toBe(true);
});

test('a check that confirms the cached plan reloads no query', async () => {
  const { database, store } = await createStore({ isPaid: true });
  await seedPaidPlan(database, { checkedAt: YESTERDAY });
  const listener = jest.fn();
  database.addChangeListener(listener);

  await store.loadPlan();

  expect(listener).not.toHaveBeenCalled();
});

test('takes the plan from the store when the cache cannot be read', async () => {
  const { databaseFile, snapshots, store } = await createStore({ isPaid: true });
  databaseFile.failStatement(/FROM plan_state/, 'disk I/O error');

  await store.loadPlan();

  expect(snapshots.at(-1).status).toBe('paid');
});

test('the next check grants a purchase that could not be cached', async () => {
  const { databaseFile, snapshots, store } = await createStore();
  databaseFile.failStatement(/INTO plan_state/);
  await expect(store.purchasePlan()).rejects.toMatchObject({ code: 'storage_full' });

  await store.refreshPlan();

  expect(snapshots.at(-1).status).toBe('paid');
});
