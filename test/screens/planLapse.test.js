import { screen } from '@testing-library/react-native';
import { millisecondsInDay as DAY_MS, millisecondsInHour as HOUR_MS } from 'date-fns/constants';

import { createFakePlanService } from '../../dev/fakePlanService';
import { createDevicePlanService } from '../../src/services/planService';
import { returnToForeground } from '../support/appState';
import { advanceTime, getButton, pressButton } from '../support/interactions';
import { launchApp } from '../support/renderApp';
import { listRows, openTestDatabase, seedBooth, seedPaidPlan } from '../support/testDatabase';
import { createTestServices } from '../support/testServices';

const READ_ONLY_MESSAGE = 'Read-only: the free plan has one active booth.';

function describeBooth(name, lastSoldAt) {
  return {
    name,
    products: [{ name: 'Sticker', price: 3_000 }],
    sales: [{ createdAt: Date.parse(lastSoldAt), lines: [{ productName: 'Sticker' }] }],
  };
}

/** Launches a subscriber's app, offline by default. After a lapse, Paper Garden is the read-only booth. */
async function launchPaidApp({
  checkAgeMs = 0,
  plan = createFakePlanService({ isPaid: true, forcedError: 'network' }),
} = {}) {
  const services = createTestServices({ plan });
  const database = await openTestDatabase(services.databaseFile);
  await seedPaidPlan(database, { checkedAt: Date.now() - checkAgeMs });
  await seedBooth(database, describeBooth('Moonlight Cats', '2027-01-16T12:00:00+09:00'));
  await seedBooth(database, describeBooth('Paper Garden', '2027-01-09T12:00:00+09:00'));
  await launchApp(services);
  return { database, plan };
}

async function openCheckout() {
  await pressButton('Paper Garden');
  await pressButton('Sticker');
  await pressButton('Checkout');
}

async function endSubscription(plan) {
  plan.configure({ isPaid: false, forcedError: null });
  await returnToForeground();
}

describe('offline', () => {
  test('a plan checked 6 days 23 hours ago is paid', async () => {
    await launchPaidApp({ checkAgeMs: 6 * DAY_MS + 23 * HOUR_MS });

    expect(getButton('Pro plan')).toBeOnTheScreen();
    expect(screen.queryByText('Read-only')).toBeNull();
  });

  test('a plan checked 7 days 1 hour ago is free, with all data intact', async () => {
    const { database } = await launchPaidApp({ checkAgeMs: 7 * DAY_MS + HOUR_MS });

    expect(getButton('Free plan')).toBeOnTheScreen();
    expect(getButton(/^Paper Garden.*Read-only/)).toBeOnTheScreen();
    for (const table of ['booths', 'products', 'sales', 'sale_lines']) {
      expect(await listRows(database, table)).toHaveLength(2);
    }
  });

  test('an empty answer from the store does not downgrade a paying seller', async () => {
    const billing = { listPurchases: async () => [], getProduct: async () => ({ price: '₩3,900', period: 'P1M' }) };
    const plan = createDevicePlanService({ billing, getNetworkState: async () => ({ isInternetReachable: false }) });

    await launchPaidApp({ plan });

    expect(getButton('Pro plan')).toBeOnTheScreen();
  });

  test('the warning appears when the last two days begin', async () => {
    await launchPaidApp({ checkAgeMs: 4 * DAY_MS + 23 * HOUR_MS });
    expect(screen.queryByText(/^To keep Pro/)).toBeNull();

    await advanceTime(HOUR_MS);

    expect(screen.getByText('To keep Pro, open Wanpan online by Tue, Jan 19, 3:41 PM.')).toBeOnTheScreen();
  });

  test('Retry removes the warning once the network is back', async () => {
    const { plan } = await launchPaidApp({ checkAgeMs: 6 * DAY_MS });
    plan.configure({ forcedError: null });

    await pressButton('Retry');

    expect(screen.queryByText(/^To keep Pro/)).toBeNull();
  });

  test('Retry shows "Network needed" while the network is still down', async () => {
    await launchPaidApp({ checkAgeMs: 6 * DAY_MS });

    await pressButton('Retry');

    expect(screen.getByText('Network needed')).toBeOnTheScreen();
  });

  test('an open booth becomes read-only when the seventh day ends', async () => {
    await launchPaidApp({ checkAgeMs: 6 * DAY_MS + 23 * HOUR_MS });
    await pressButton('Paper Garden');

    await advanceTime(HOUR_MS);

    expect(screen.getByText(READ_ONLY_MESSAGE)).toBeOnTheScreen();
  });

  test('the seven days also pass while the app is suspended', async () => {
    await launchPaidApp();

    jest.setSystemTime(Date.now() + 8 * DAY_MS);
    await returnToForeground();

    expect(screen.getByText('Pro is paused until you go online. Your data is safe.')).toBeOnTheScreen();
  });

  test('every booth is writable again after the next successful check', async () => {
    const { plan } = await launchPaidApp({ checkAgeMs: 8 * DAY_MS });

    plan.configure({ forcedError: null });
    await returnToForeground();

    expect(screen.queryByText('Read-only')).toBeNull();
  });
});

test('shows no offline warning while the check at launch is running', async () => {
  await launchPaidApp({ checkAgeMs: 6 * DAY_MS, plan: createFakePlanService({ isPaid: true, latencyMs: 1_000 }) });

  expect(screen.queryByText(/^To keep Pro/)).toBeNull();
});

test('a getStatus that never settles does not block selling', async () => {
  const plan = { ...createFakePlanService(), getStatus: () => new Promise(() => {}) };
  const { database } = await launchPaidApp({ plan });

  await openCheckout();
  await pressButton('Confirm');

  expect(screen.getByText('Sale saved')).toBeOnTheScreen();
  expect(await listRows(database, 'sales')).toHaveLength(3);
});

test('a checkout that is already open finishes after a lapse', async () => {
  const { database, plan } = await launchPaidApp();
  await openCheckout();
  await endSubscription(plan);
  expect(screen.getByText(READ_ONLY_MESSAGE, { includeHiddenElements: true })).toBeOnTheScreen();

  await pressButton('Confirm');

  expect(screen.getByText('Sale saved')).toBeOnTheScreen();
  expect(await listRows(database, 'sales')).toHaveLength(3);
});
