import { screen } from '@testing-library/react-native';

import { advanceTime, getButton, openTab, pressButton } from '../support/interactions';
import { renderBoothHub } from '../support/renderApp';
import { ACRYLIC_STAND, getCartBar, pressButtons, sellProducts, STICKER } from '../support/selling';
import { listRows } from '../support/testDatabase';

const BOOTH = { products: [ACRYLIC_STAND, STICKER] };

test('acceptance check 3: 50,000 in cash for 18,000 gives 32,000 change, saves one sale and clears the cart', async () => {
  const { database } = await renderBoothHub(BOOTH);

  await pressButtons(['Sticker', 'Sticker', 'Acrylic stand', 'Checkout', 'Cash', '50,000']);
  expect(screen.getByText('₩18,000')).toBeOnTheScreen();
  expect(screen.getByText('Change ₩32,000')).toBeOnTheScreen();

  await pressButton('Confirm');
  expect(screen.getByText('Sale saved')).toBeOnTheScreen();
  expect(getCartBar()).toHaveAccessibleName('Tap an item to start, ₩0, Cart');
  expect(await listRows(database, 'sales')).toMatchObject([
    { total: 18_000, method: 'cash', received: 50_000, change: 32_000, status: 'completed' },
  ]);
});

test('acceptance check 4: 10,000 for 18,000 is short by 8,000 and disables Confirm', async () => {
  await renderBoothHub(BOOTH);
  await pressButtons(['Sticker', 'Sticker', 'Acrylic stand', 'Checkout']);

  await pressButtons(['1', '0', '000']);

  expect(screen.getByText('short by 8,000')).toBeOnTheScreen();
  expect(getButton('Confirm')).toBeDisabled();
});

test("acceptance check 5: Undo within 5 s voids the sale and takes it out of today's total", async () => {
  await renderBoothHub({ ...BOOTH, sales: [{ lines: [{ productName: 'Sticker' }] }] });
  await sellProducts(['Acrylic stand']);
  expect(screen.getByLabelText('Today ₩15,000')).toBeOnTheScreen();

  await advanceTime(4_500);
  await pressButton('Undo');
  expect(screen.getByLabelText('Today ₩3,000')).toBeOnTheScreen();

  await openTab('Records');
  expect(screen.getByText('Voided')).toBeOnTheScreen();
});
