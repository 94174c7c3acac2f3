import { screen } from '@testing-library/react-native';

import { advanceTime, getButton, openTab, pressButton } from '../support/interactions';
import { renderBoothHub } from '../support/renderApp';
import { ACRYLIC_STAND, getCartBar, pressButtons, sellProducts, STICKER } from '../support/selling';
import { listRows } from '../support/testDatabase';

const BOOTH = { products: [ACRYLIC_STAND, { ...STICKER, initialStock: 15 }] };

test('Undo refills an empty cart', async () => {
  await renderBoothHub(BOOTH);
  await sellProducts(['Sticker', 'Sticker']);

  await pressButton('Undo');

  expect(getCartBar()).toHaveAccessibleName('1 item · 2 pcs, ₩6,000, Cart');
});

test("Undo leaves the next buyer's cart alone", async () => {
  await renderBoothHub(BOOTH);
  await sellProducts(['Sticker']);

  await pressButtons(['Acrylic stand', 'Undo']);

  expect(getCartBar()).toHaveAccessibleName('1 item · 1 pc, ₩12,000, Cart');
});

test('a refilled cart is saved as a new sale', async () => {
  const { database } = await renderBoothHub(BOOTH);
  await sellProducts(['Sticker']);

  await pressButtons(['Undo', 'Checkout', 'Confirm']);

  expect(await listRows(database, 'sales')).toMatchObject([{ status: 'voided' }, { status: 'completed' }]);
});

test('Undo voids only the latest sale', async () => {
  const { database } = await renderBoothHub(BOOTH);
  await sellProducts(['Sticker']);
  await sellProducts(['Acrylic stand']);

  await pressButton('Undo');

  expect(await listRows(database, 'sales')).toMatchObject([{ status: 'completed' }, { status: 'voided' }]);
});

test('Undo is gone after 5 s', async () => {
  await renderBoothHub(BOOTH);
  await pressButtons(['Sticker', 'Checkout', 'Confirm']);

  await advanceTime(5_000);

  expect(screen.queryByText('Undo')).not.toBeOnTheScreen();
});

test('a failed Undo does not refill the cart', async () => {
  const { services } = await renderBoothHub(BOOTH);
  await sellProducts(['Sticker']);
  services.databaseFile.failStatement(/UPDATE sales/);

  await pressButton('Undo');

  expect(screen.getByText('The sale was not voided')).toBeOnTheScreen();
  expect(getCartBar()).toHaveAccessibleName('Tap an item to start, ₩0, Cart');
});

test('a sale voided in Records and again by Undo returns its stock once', async () => {
  await renderBoothHub(BOOTH);
  await sellProducts(['Sticker', 'Sticker', 'Sticker']);
  await openTab('Records');

  await pressButtons([/Sticker ×3/, 'Void', 'Undo', 'Void sale']);

  await openTab('POS');
  await pressButtons([/, Cart$/, 'Clear']);
  expect(getButton('Sticker')).toHaveAccessibleName('Sticker, ₩3,000, 15 left');
});

test("Undo shows in the sale's open details", async () => {
  await renderBoothHub(BOOTH);
  await sellProducts(['Sticker']);
  await openTab('Records');

  await pressButtons([/[AP]M · /, 'Undo']);

  expect(screen.getByText('Voided on Sun, Jan 17, 2:41 PM')).toBeOnTheScreen();
});
