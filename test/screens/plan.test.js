import { fireEvent, screen } from '@testing-library/react-native';

import { createFakePlanService } from '../../dev/fakePlanService';
import { returnToForeground } from '../support/appState';
import { advanceTime, getButton, pressButton } from '../support/interactions';
import { renderApp, renderBoothHub, restartApp } from '../support/renderApp';
import { listRows } from '../support/testDatabase';

const PENDING_MESSAGE = 'The store has yet to confirm your payment. Tap Restore to check again.';

async function renderPlanScreen(planOptions = {}) {
  const plan = createFakePlanService(planOptions);
  const app = await renderApp({ services: { plan } });
  await pressButton(/^(Free|Pro) plan$/);
  return { ...app, plan };
}

describe('on the free plan', () => {
  test('compares the limits of both plans', async () => {
    await renderPlanScreen();

    expect(screen.getByLabelText('Active booths. Free: 1. Pro: Unlimited.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Export. Free: Latest 30. Pro: Every sale.')).toBeOnTheScreen();
  });

  test('shows the price and period once the store answers', async () => {
    await renderPlanScreen({ latencyMs: 1_000 });
    expect(screen.getByText('Loading the price…')).toBeOnTheScreen();

    await advanceTime(1_000);

    expect(getButton('Buy · ₩3,900 a month')).toBeEnabled();
  });

  test('names a period of several months', async () => {
    const getProduct = async () => ({ price: '₩9,900', periodUnit: 'month', periodCount: 3 });
    await renderApp({ services: { plan: { ...createFakePlanService(), getProduct } } });

    await pressButton('Free plan');

    expect(getButton('Buy · ₩9,900 every 3 months')).toBeEnabled();
  });

  test('loads the price when the app returns with a network', async () => {
    const { plan } = await renderPlanScreen({ forcedError: 'network' });

    plan.configure({ forcedError: null });
    await returnToForeground();

    expect(getButton('Buy · ₩3,900 a month')).toBeEnabled();
  });

  test('names the export limit when a cut export led here', async () => {
    const sales = Array.from({ length: 31 }, () => ({ lines: [{ productName: 'Sticker' }] }));
    await renderBoothHub({ products: [{ name: 'Sticker' }], sales }, { tab: 'Records' });
    await pressButton('Export');

    await pressButton('Get all with Wanpan Pro');

    expect(screen.getByText('The free plan exports the latest 30 sales.')).toBeOnTheScreen();
  });

  test('opens the terms with the limits of the app', async () => {
    await renderPlanScreen();

    await pressButton('Terms');

    expect(screen.getByText(/its export lists the latest 30 sales/)).toBeOnTheScreen();
    expect(screen.getByText(/^Pro works offline for 7 days/)).toBeOnTheScreen();
  });

  test('opens the privacy policy', async () => {
    await renderPlanScreen();

    await pressButton('Privacy');

    expect(screen.getByRole('heading', { name: 'What is stored on your phone' })).toBeOnTheScreen();
  });
});

describe('Buy', () => {
  test('shows the paid plan and its period', async () => {
    await renderPlanScreen();

    await pressButton('Buy');

    expect(screen.getByText('Current plan: Pro')).toBeOnTheScreen();
    expect(screen.getByText('Paid through Feb 16, 2027')).toBeOnTheScreen();
  });

  test('lifts the booth limit that led to Plan', async () => {
    await renderApp({ booths: [{}] });
    await pressButton('Create');
    expect(screen.getByText('The free plan has one active booth.')).toBeOnTheScreen();

    await pressButton('Buy');
    await pressButton('Done');
    await pressButton('Create');

    expect(screen.getByText('New booth')).toBeOnTheScreen();
  });

  test('lasts through a restart without a network', async () => {
    const { plan, services } = await renderPlanScreen();
    await pressButton('Buy');

    plan.configure({ forcedError: 'network' });
    await restartApp(services);

    expect(getButton('Pro plan')).toBeOnTheScreen();
  });

  test('starts one purchase on a double tap', async () => {
    const { plan } = await renderPlanScreen({ latencyMs: 1_000 });
    jest.spyOn(plan, 'purchase');

    fireEvent.press(getButton('Buy'));
    await pressButton('Buy');

    expect(plan.purchase).toHaveBeenCalledTimes(1);
  });

  test('disables Restore while it is busy', async () => {
    await renderPlanScreen({ latencyMs: 1_000 });

    await pressButton('Buy');

    expect(getButton('Buy')).toBeBusy();
    expect(getButton('Restore')).toBeDisabled();
  });

  test('applies a purchase that finishes after Plan was closed', async () => {
    await renderPlanScreen({ latencyMs: 1_000 });
    await pressButton('Buy');

    await pressButton('Close');
    await advanceTime(1_000);

    expect(getButton('Pro plan')).toBeOnTheScreen();
  });

  test('stays free while the payment is pending', async () => {
    await renderPlanScreen({ isPurchasePending: true });

    await pressButton('Buy');

    expect(screen.getByText(PENDING_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByText('Current plan: Free')).toBeOnTheScreen();
  });

  test('applies a pending payment that the store confirmed in the background', async () => {
    const { plan } = await renderPlanScreen({ isPurchasePending: true });
    await pressButton('Buy');

    plan.configure({ isPaid: true });
    await returnToForeground();

    expect(screen.getByText('Current plan: Pro')).toBeOnTheScreen();
    expect(screen.queryByText(PENDING_MESSAGE)).toBeNull();
  });

  test('explains a refusal', async () => {
    await renderPlanScreen({ forcedError: 'refused' });

    await pressButton('Buy');

    expect(screen.getByText('Could not start Pro')).toBeOnTheScreen();
    expect(screen.getByText(/^The store refused the request/)).toBeOnTheScreen();
  });

  test('shows no error after a cancellation', async () => {
    await renderPlanScreen({ forcedError: 'cancelled' });

    await pressButton('Buy');

    expect(screen.queryByText('Could not start Pro')).toBeNull();
    expect(getButton('Buy')).toBeEnabled();
  });
});

describe('Restore', () => {
  test('applies a subscription that the store account has', async () => {
    const { plan } = await renderPlanScreen();
    plan.configure({ isPaid: true });

    await pressButton('Restore');

    expect(screen.getByText('Current plan: Pro')).toBeOnTheScreen();
  });

  test('says when there is nothing to restore', async () => {
    await renderPlanScreen();

    await pressButton('Restore');

    expect(screen.getByText('Nothing to restore')).toBeOnTheScreen();
  });

  test('shows "Network needed" offline', async () => {
    await renderPlanScreen({ forcedError: 'network' });

    await pressButton('Restore');

    expect(screen.getByText('Network needed')).toBeOnTheScreen();
  });
});

test.each([
  { action: 'Buy', forcedError: 'refused', isPaid: false },
  { action: 'Buy', forcedError: 'cancelled', isPaid: false },
  { action: 'Restore', forcedError: 'refused', isPaid: true },
  { action: 'Restore', forcedError: 'cancelled', isPaid: true },
])('a $forcedError $action changes nothing', async ({ action, forcedError, isPaid }) => {
  const { database } = await renderPlanScreen({ isPaid, forcedError });
  const expectedRows = await listRows(database, 'plan_state');
  await advanceTime(60_000);

  await pressButton(action);

  expect(await listRows(database, 'plan_state')).toEqual(expectedRows);
});

describe('on the paid plan', () => {
  test('Manage subscription opens the page of the store', async () => {
    const { services } = await renderPlanScreen({ isPaid: true });

    await pressButton(/Manage subscription/);

    expect(services.links.openExternalUrl).toHaveBeenCalledWith('https://play.google.com/store/account/subscriptions');
  });

  test('says when the page of the store cannot be opened', async () => {
    const { services } = await renderPlanScreen({ isPaid: true });
    services.links.openExternalUrl.mockRejectedValue(new Error('No activity handles the URL'));

    await pressButton(/Manage subscription/);

    expect(screen.getByText('Could not open the store')).toBeOnTheScreen();
  });

  test('a status whose expiresAt is null is paid and shows no date', async () => {
    const { plan } = await renderPlanScreen();
    jest.spyOn(plan, 'getStatus').mockResolvedValue({ isPaid: true, productId: 'wanpan_pro_monthly', expiresAt: null });

    await returnToForeground();

    expect(screen.getByText('Current plan: Pro')).toBeOnTheScreen();
    expect(screen.queryByText(/^Paid through/)).toBeNull();
  });

  test('says that the subscription has ended after a lapse', async () => {
    const { plan } = await renderPlanScreen({ isPaid: true });

    plan.configure({ isPaid: false });
    await returnToForeground();

    expect(screen.getByText(/^Your subscription has ended/)).toBeOnTheScreen();
  });
});
