import { screen } from '@testing-library/react-native';

import { openTab, pressButton } from '../support/interactions';
import { renderBoothHub } from '../support/renderApp';
import { createTestCamera } from '../support/testCamera';
import { listRows } from '../support/testDatabase';

const BOOTH = {
  products: [{ name: 'Sticker', price: 3_000 }],
  sales: [{ lines: [{ productName: 'Sticker', qty: 4 }] }],
};

function FailingView() {
  throw new Error('FailingView cannot render');
}

/** Puts a Sticker in the cart, then opens a screen that throws while it renders. */
async function renderCrashedApp() {
  console.error.mockImplementation(() => {});
  const app = await renderBoothHub(BOOTH, { services: { camera: { ...createTestCamera(), CameraView: FailingView } } });
  await pressButton('Sticker');
  await openTab('Pickups');
  await pressButton('Photograph QR');
  return app;
}

test('a render error shows a message instead of a blank screen', async () => {
  await renderCrashedApp();

  expect(screen.getByText('Your saved sales and your cart are safe. Tap Retry to carry on.')).toBeOnTheScreen();
});

test('the saved sales and the cart outlast a render error', async () => {
  const { database } = await renderCrashedApp();

  await pressButton('Retry');
  await pressButton('Moonlight Cats');
  await pressButton('Checkout');
  await pressButton('Confirm');

  expect(await listRows(database, 'sales')).toMatchObject([{ total: 12_000 }, { total: 3_000 }]);
});
