import { screen } from '@testing-library/react-native';

import { saveCurrentCart } from '../../src/db/carts';
import { changeLineQty, createCart } from '../../src/domain/cart';
import { advanceTime, fillField, flushUpdates, getButton, openTab, pressButton } from '../support/interactions';
import { renderApp, renderBoothHub, restartApp, TABLET_VIEWPORT } from '../support/renderApp';
import { ACRYLIC_STAND, getCartBar, openCartSheet, pressButtons, sellProducts, STICKER } from '../support/selling';
import { listRows } from '../support/testDatabase';

const BOOTH = { products: [ACRYLIC_STAND, STICKER] };
const EMPTY_CART_NAME = 'Tap an item to start, ₩0, Cart';

async function restartIntoBooth(services) {
  await restartApp(services);
  await pressButton('Moonlight Cats');
}

describe('editing', () => {
  test('an empty cart cannot be checked out', async () => {
    await renderBoothHub(BOOTH);

    expect(getButton('Checkout')).toBeDisabled();
  });

  test('the bar shows the line count, the unit count and the total', async () => {
    await renderBoothHub(BOOTH);

    await pressButtons(['Sticker', 'Sticker', 'Acrylic stand']);

    expect(getCartBar()).toHaveAccessibleName('2 items · 3 pcs, ₩18,000, Cart');
  });

  test("a tile's − removes one unit", async () => {
    await renderBoothHub(BOOTH);

    await pressButtons(['Sticker', 'Sticker', '−']);

    expect(getButton('Sticker')).toHaveAccessibleName('Sticker, ₩3,000, 1 in cart');
  });

  test("the list's steppers change the lines", async () => {
    await renderBoothHub(BOOTH);
    await pressButtons(['Sticker', 'Acrylic stand']);
    await openCartSheet();

    await pressButtons(['+ Add one Sticker', '− Remove one Acrylic stand', 'Close']);

    expect(getCartBar()).toHaveAccessibleName('1 item · 2 pcs, ₩6,000, Cart');
  });

  test('the list leads to checkout', async () => {
    await renderBoothHub(BOOTH);
    await pressButton('Sticker');
    await openCartSheet();

    await pressButton('Checkout');
    await advanceTime(300);

    expect(screen.getByText('Received ₩3,000')).toBeOnTheScreen();
  });

  test("a double tap on the list's Checkout ends before Confirm appears", async () => {
    await renderBoothHub(BOOTH);
    await pressButton('Sticker');
    await openCartSheet();

    await pressButton('Checkout');
    await advanceTime(299);

    expect(screen.queryByText('Confirm')).not.toBeOnTheScreen();
  });

  test('Clear empties the cart', async () => {
    await renderBoothHub(BOOTH);
    await pressButton('Sticker');
    await openCartSheet();

    await pressButton('Clear');

    expect(getCartBar()).toHaveAccessibleName(EMPTY_CART_NAME);
  });

  test('undoing Clear adds the cleared lines back', async () => {
    await renderBoothHub(BOOTH);
    await pressButton('Sticker');
    await openCartSheet();

    await pressButtons(['Clear', 'Acrylic stand', 'Undo']);

    expect(getCartBar()).toHaveAccessibleName('2 items · 2 pcs, ₩15,000, Cart');
  });

  test('undoing Clear adds the cleared lines to an open checkout', async () => {
    await renderBoothHub(BOOTH);
    await pressButton('Sticker');
    await openCartSheet();

    await pressButtons(['Clear', 'Acrylic stand', 'Checkout', 'Undo']);

    expect(screen.getByText('Received ₩15,000')).toBeOnTheScreen();
  });

  test('a tap past 999 units says why it adds nothing', async () => {
    const { database, booths } = await renderApp({ booths: [{ products: [STICKER] }] });
    const { boothId, products } = booths[0];
    await database.runMutation(saveCurrentCart, {
      boothId,
      cart: changeLineQty(createCart('cart'), products[0].id, 999),
    });

    await pressButtons(['Moonlight Cats', 'Sticker']);

    expect(screen.getByText('One sale holds up to 999 of an item')).toBeOnTheScreen();
    expect(screen.getByText('1 item · 999 pcs')).toBeOnTheScreen();
  });

  test('a tablet shows the steppers beside the grid', async () => {
    await renderBoothHub(BOOTH, { viewport: TABLET_VIEWPORT });

    await pressButtons(['Sticker', '+ Add one Sticker']);

    expect(getButton('Sticker')).toHaveAccessibleName('Sticker, ₩3,000, 2 in cart');
  });
});

describe('set prices', () => {
  const offer = {
    name: 'Sticker trio',
    kind: 'multi_buy',
    productNames: ['Sticker'],
    tiers: [{ qty: 3, price: 8_000 }],
  };

  test('the list names a set price', async () => {
    await renderBoothHub({ ...BOOTH, offers: [offer] });
    await pressButtons(['Sticker', 'Sticker', 'Sticker']);

    await openCartSheet();

    expect(screen.getByText('Sticker trio')).toBeOnTheScreen();
    expect(screen.getByText('−₩1,000')).toBeOnTheScreen();
  });

  test('the sale is saved at the set price', async () => {
    const { database } = await renderBoothHub({ ...BOOTH, offers: [offer] });

    await sellProducts(['Sticker', 'Sticker', 'Sticker']);

    expect(await listRows(database, 'sales')).toMatchObject([{ total: 8_000 }]);
  });
});

describe('storage', () => {
  test('a cart of three units is still there after a restart', async () => {
    const { services } = await renderBoothHub(BOOTH);
    await pressButtons(['Sticker', 'Sticker', 'Acrylic stand']);

    await restartIntoBooth(services);

    expect(getCartBar()).toHaveAccessibleName('2 items · 3 pcs, ₩18,000, Cart');
  });

  test('a sold cart is not there after a restart', async () => {
    const { services } = await renderBoothHub(BOOTH);
    await sellProducts(['Sticker']);

    await restartIntoBooth(services);

    expect(getCartBar()).toHaveAccessibleName(EMPTY_CART_NAME);
  });

  test('a cart that cannot be stored stays usable, with a warning', async () => {
    const { services } = await renderBoothHub(BOOTH);
    services.databaseFile.failStatement(/INTO cart_lines/);

    await pressButton('Sticker');

    expect(screen.getByText('This cart will not survive a restart')).toBeOnTheScreen();
    expect(getCartBar()).toHaveAccessibleName('1 item · 1 pc, ₩3,000, Cart');
  });
});

describe('changes in Setup', () => {
  async function fillCartAndEditSticker() {
    const app = await renderBoothHub(BOOTH);
    await pressButtons(['Sticker', 'Acrylic stand']);
    await openTab('Setup');
    await pressButton('Sticker');
    return app;
  }

  async function openCheckoutBeforeReload(services) {
    let finishRead;
    services.databaseFile.interceptStatement(/FROM offers/, () => new Promise((resolve) => (finishRead = resolve)));
    await openTab('POS');
    await pressButton('Checkout');
    finishRead();
    await flushUpdates();
  }

  test('the cart follows a price edit', async () => {
    await fillCartAndEditSticker();

    await fillField('Price', '3500');
    await pressButton('Save');
    await openTab('POS');

    expect(getCartBar()).toHaveAccessibleName('2 items · 2 pcs, ₩15,500, Cart');
  });

  test('a checkout opened before a price edit has loaded follows that edit', async () => {
    const { services } = await fillCartAndEditSticker();
    await fillField('Price', '3500');
    await pressButton('Save');

    await openCheckoutBeforeReload(services);

    expect(screen.getByText('Received ₩15,500')).toBeOnTheScreen();
  });

  test('a checkout that loses its last item cannot be confirmed', async () => {
    const { services } = await renderBoothHub(BOOTH);
    await pressButton('Sticker');
    await openTab('Setup');
    await pressButtons(['Sticker', 'Active', 'Save']);

    await openCheckoutBeforeReload(services);

    expect(getButton('Confirm')).toBeDisabled();
  });

  test('a stored cart drops a deleted item with a notice after a restart', async () => {
    const { services } = await fillCartAndEditSticker();
    await pressButtons(['Delete', 'Delete']);

    await restartIntoBooth(services);

    expect(screen.getByText('1 item removed from the cart')).toBeOnTheScreen();
    expect(getCartBar()).toHaveAccessibleName('1 item · 1 pc, ₩12,000, Cart');
  });

  test('a read-only booth gives no notice about its cart', async () => {
    await fillCartAndEditSticker();
    await pressButtons(['Delete', 'Delete', 'Back', 'More options', 'Archive']);

    await pressButtons(['Archived', 'Moonlight Cats']);

    expect(screen.getByText('Selling is off')).toBeOnTheScreen();
    expect(screen.queryByText('1 item removed from the cart')).not.toBeOnTheScreen();
  });

  test.each([
    ['hidden', ['Active', 'Save']],
    ['deleted', ['Delete', 'Delete']],
  ])('the cart drops a %s item with a notice', async (_state, buttonNames) => {
    await fillCartAndEditSticker();

    await pressButtons(buttonNames);
    await openTab('POS');

    expect(screen.getByText('1 item removed from the cart')).toBeOnTheScreen();
    expect(getCartBar()).toHaveAccessibleName('1 item · 1 pc, ₩12,000, Cart');
  });
});
