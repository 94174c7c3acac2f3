import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { advanceTime, flushUpdates, getButton, pressButton } from '../support/interactions';
import { renderBoothHub } from '../support/renderApp';
import { ACRYLIC_STAND, applyDiscount, getCartBar, pressButtons, sellProducts, STICKER } from '../support/selling';
import { listRows } from '../support/testDatabase';

const BOOTH = { products: [ACRYLIC_STAND, STICKER] };

describe('cash', () => {
  test('three units take 5 taps with exact cash', async () => {
    const { database } = await renderBoothHub(BOOTH);

    await pressButtons(['Sticker', 'Sticker', 'Acrylic stand', 'Checkout', 'Confirm']);

    expect(await listRows(database, 'sales')).toMatchObject([{ total: 18_000, received: 18_000, change: 0 }]);
  });

  test('three units take 6 taps with change, which the toast repeats', async () => {
    await renderBoothHub(BOOTH);

    await pressButtons(['Sticker', 'Sticker', 'Acrylic stand', 'Checkout', '50,000', 'Confirm']);

    expect(getButton('Sale saved')).toHaveTextContent(/Change ₩32,000$/);
  });

  test('Exact replaces an entered amount', async () => {
    await renderBoothHub(BOOTH);

    await pressButtons(['Sticker', 'Checkout', '50,000', 'Exact']);

    expect(screen.getByText('Received ₩3,000')).toBeOnTheScreen();
  });

  test('announces the change due', async () => {
    await renderBoothHub(BOOTH);

    await pressButtons(['Sticker', 'Checkout', '5,000']);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Change ₩2,000');
  });
});

describe('a total above the cash limit', () => {
  const EXPENSIVE_BOOTH = { products: [{ name: 'Painting', price: 6_000_000 }] };

  test('cannot be confirmed in cash', async () => {
    await renderBoothHub(EXPENSIVE_BOOTH);

    await pressButtons(['Painting', 'Painting', 'Checkout']);

    expect(screen.getByText('Cash is limited to ₩10,000,000 a sale. Choose another method.')).toBeOnTheScreen();
    expect(getButton('Confirm')).toBeDisabled();
  });

  test('can be paid by card', async () => {
    const { database } = await renderBoothHub(EXPENSIVE_BOOTH);

    await pressButtons(['Painting', 'Painting', 'Checkout', 'Card elsewhere', 'Confirm']);

    expect(await listRows(database, 'sales')).toMatchObject([{ total: 12_000_000, method: 'card_external' }]);
  });
});

describe('bank transfer', () => {
  test("shows the booth's account", async () => {
    await renderBoothHub({ ...BOOTH, bankName: 'Moon Bank', accountNumber: '123-456', accountHolder: 'Mina' });

    await pressButtons(['Sticker', 'Checkout', 'Bank transfer']);

    expect(screen.getByText('Moon Bank · Mina')).toBeOnTheScreen();
    expect(screen.getByText('123-456')).toBeOnTheScreen();
  });

  test("shows the booth's QR image", async () => {
    await renderBoothHub({ ...BOOTH, transferQrPhotoName: 'qr.jpg' });

    await pressButtons(['Sticker', 'Checkout', 'Bank transfer']);

    expect(screen.getByLabelText('Transfer QR code')).toHaveProp('source', { uri: 'file:///documents/photos/qr.jpg' });
  });

  test('offers to add account details when the booth has none', async () => {
    await renderBoothHub(BOOTH);

    await pressButtons(['Sticker', 'Checkout', 'Bank transfer', 'Add account details']);

    expect(screen.getByLabelText('Account number')).toBeOnTheScreen();
  });
});

describe('discount', () => {
  test('takes an amount off, and Exact follows the new total', async () => {
    const { database } = await renderBoothHub(BOOTH);
    await pressButtons(['Acrylic stand', 'Checkout']);

    await applyDiscount('2,000');
    await pressButton('Confirm');

    expect(await listRows(database, 'sales')).toMatchObject([{ total: 10_000, received: 10_000 }]);
  });

  test('goes down to free', async () => {
    const { database } = await renderBoothHub(BOOTH);
    await pressButtons(['Sticker', 'Checkout']);

    await applyDiscount('Free');
    await pressButton('Confirm');

    expect(await listRows(database, 'sale_lines')).toMatchObject([{ unitPrice: 3_000, discount: 3_000 }]);
  });

  test('a double tap on Apply does not confirm the sale', async () => {
    const { database } = await renderBoothHub(BOOTH);
    await pressButtons(['Sticker', 'Checkout', 'Discount', '500', 'Apply']);

    await advanceTime(299);
    await pressButton('Confirm');

    expect(await listRows(database, 'sales')).toEqual([]);
  });

  test('can be removed', async () => {
    await renderBoothHub(BOOTH);
    await pressButtons(['Sticker', 'Checkout']);
    await applyDiscount('500');

    await pressButtons(['Discount', 'Remove']);

    expect(screen.getByText('Received ₩3,000')).toBeOnTheScreen();
  });

  test('does not carry over to the next sale', async () => {
    await renderBoothHub(BOOTH);
    await pressButtons(['Sticker', 'Checkout']);
    await applyDiscount('500');
    await pressButton('Confirm');

    await pressButton('Sticker');

    expect(getCartBar()).toHaveAccessibleName('1 item · 1 pc, ₩3,000, Cart');
  });
});

describe('saving', () => {
  test('Confirm pressed twice during a slow write saves one sale', async () => {
    const { database, services } = await renderBoothHub(BOOTH);
    await pressButtons(['Sticker', 'Checkout']);
    let finishWrite;
    services.databaseFile.interceptStatement(/INTO sales/, () => new Promise((resolve) => (finishWrite = resolve)));

    fireEvent.press(getButton('Confirm'));
    await pressButton('Confirm');
    finishWrite();
    await flushUpdates();

    expect(await listRows(database, 'sales')).toHaveLength(1);
    expect(screen.getByText('Sale saved')).toBeOnTheScreen();
  });

  test("the previous sale's Undo is not offered during a slow write", async () => {
    const { services } = await renderBoothHub(BOOTH);
    await sellProducts(['Sticker']);
    services.databaseFile.interceptStatement(/INTO sales/, () => new Promise(() => {}));

    await pressButtons(['Acrylic stand', 'Checkout', 'Confirm']);

    expect(screen.queryByText('Undo')).not.toBeOnTheScreen();
  });

  test('a failed write stores no part of the sale, keeps the cart and says so', async () => {
    const { database, services } = await renderBoothHub(BOOTH);
    services.databaseFile.failStatement(/INTO sale_lines/);

    await pressButtons(['Sticker', 'Checkout', 'Confirm', 'Close']);

    expect(screen.getByText('Nothing was saved')).toBeOnTheScreen();
    expect(getCartBar()).toHaveAccessibleName('1 item · 1 pc, ₩3,000, Cart');
    expect(await listRows(database, 'sales')).toEqual([]);
  });

  test('a failed write succeeds on retry with the same payment', async () => {
    const { database, services } = await renderBoothHub(BOOTH);
    services.databaseFile.failStatement(/INTO sale_lines/);
    await pressButtons(['Sticker', 'Checkout', '5,000', 'Confirm']);

    await pressButton('Confirm');

    expect(await listRows(database, 'sales')).toMatchObject([{ total: 3_000, change: 2_000 }]);
  });

  test('an item priced 0 sells, and its stock goes down', async () => {
    await renderBoothHub({ products: [{ name: 'Flyer', price: 0, initialStock: 15 }] });

    await sellProducts(['Flyer']);

    expect(getButton('Flyer')).toHaveAccessibleName('Flyer, ₩0, 14 left');
  });

  test('a saved sale gives haptic feedback', async () => {
    const { services } = await renderBoothHub(BOOTH);

    await sellProducts(['Sticker']);

    expect(services.haptics.playSuccess).toHaveBeenCalledTimes(1);
  });
});
