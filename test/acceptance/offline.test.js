import { screen } from '@testing-library/react-native';

import { createFakePlanService } from '../../dev/fakePlanService';
import { getButton, openTab, pressButton } from '../support/interactions';
import { renderApp, renderBoothHub } from '../support/renderApp';

function createOfflineServices() {
  return { plan: createFakePlanService({ forcedError: 'network' }) };
}

test('acceptance check 12: offline, a sale is saved and appears in Stats', async () => {
  await renderBoothHub({ products: [{ name: 'Sticker', price: 3_000 }] }, { services: createOfflineServices() });

  await pressButton('Sticker');
  await pressButton('Checkout');
  await pressButton('Confirm');
  await openTab('Stats');

  expect(getButton(/^Sticker.*1 sold/)).toHaveTextContent(/₩3,000/);
});

test('acceptance check 12: offline, Buy shows "Network needed"', async () => {
  await renderApp({ services: createOfflineServices() });
  await pressButton('Free plan');

  await pressButton('Buy');

  expect(screen.getByText('Network needed')).toBeOnTheScreen();
});
