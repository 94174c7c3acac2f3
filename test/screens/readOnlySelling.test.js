import { screen } from '@testing-library/react-native';

import { returnToForeground } from '../support/appState';
import { getButton, pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { applyDiscount, pressButtons, STICKER } from '../support/selling';
import { listRows } from '../support/testDatabase';

// On the free plan, "Winter" is the writable booth because it has the latest sale.
const BOOTHS = [
  { name: 'Spring', products: [STICKER] },
  {
    name: 'Winter',
    products: [STICKER],
    sales: [{ createdAt: Date.parse('2027-01-17T15:00:00+09:00'), lines: [{ productName: 'Sticker' }] }],
  },
];

async function lapsePlanDuringCheckout() {
  const app = await renderApp({ booths: BOOTHS, isPaid: true });
  await pressButtons(['Spring', 'Sticker', 'Checkout']);
  app.services.plan.configure({ isPaid: false });
  await returnToForeground();
  return app;
}

test('a read-only booth shows its tiles and sells nothing', async () => {
  await renderApp({ booths: BOOTHS });

  await pressButton('Spring');

  expect(screen.getByText('Selling is off')).toBeOnTheScreen();
  expect(getButton('Sticker')).toBeDisabled();
  expect(getButton('Checkout')).toBeDisabled();
});

test('a checkout that was open when the plan lapsed finishes', async () => {
  const { database } = await lapsePlanDuringCheckout();

  await applyDiscount('500');
  await pressButton('Confirm');

  expect(screen.getByText('Selling is off')).toBeOnTheScreen();
  expect((await listRows(database, 'sales')).at(-1)).toMatchObject({ total: 2_500, status: 'completed' });
});

test('a checkout that was open when the plan lapsed can be undone', async () => {
  const { database } = await lapsePlanDuringCheckout();

  await pressButtons(['Confirm', 'Undo']);

  expect(screen.getByText('Sale voided')).toBeOnTheScreen();
  expect((await listRows(database, 'sales')).at(-1).status).toBe('voided');
});
