import { screen } from '@testing-library/react-native';

import { holdCurrentCart } from '../../src/db/carts';
import { createCart } from '../../src/domain/cart';
import { getButton, openTab, pressButton } from '../support/interactions';
import { renderApp, renderBoothHub, restartApp } from '../support/renderApp';
import { ACRYLIC_STAND, getCartBar, openCartSheet, pressButtons, sellProducts, STICKER } from '../support/selling';
import { listRows } from '../support/testDatabase';

const BOOTH = { products: [ACRYLIC_STAND, STICKER] };

async function holdProducts(productNames) {
  await pressButtons(productNames);
  await openCartSheet();
  await pressButton('Hold');
}

async function openHeldCartWithStickerHidden(productNames) {
  const { database, booths } = await renderApp({
    booths: [{ products: [ACRYLIC_STAND, { ...STICKER, active: false }] }],
  });
  const { boothId, products } = booths[0];
  const lines = products.filter(({ name }) => productNames.includes(name)).map(({ id }) => ({ productId: id, qty: 1 }));
  await database.runMutation(holdCurrentCart, { boothId, cart: { ...createCart('held'), lines } });
  await pressButtons(['Moonlight Cats', 'Held 1']);
}

test('a held cart is sold after the next buyer', async () => {
  const { database } = await renderBoothHub(BOOTH);
  await holdProducts(['Sticker', 'Sticker']);
  await sellProducts(['Acrylic stand']);

  await pressButtons(['Held 1', 'Resume', 'Checkout', 'Confirm']);

  expect(await listRows(database, 'sales')).toMatchObject([{ total: 12_000 }, { total: 6_000 }]);
  expect(screen.queryByText('Held')).not.toBeOnTheScreen();
});

test('a cart can be held from the bank transfer panel', async () => {
  await renderBoothHub(BOOTH);

  await pressButtons(['Sticker', 'Checkout', 'Bank transfer', 'Hold']);

  expect(getButton('Held 1')).toBeOnTheScreen();
  expect(getCartBar()).toHaveAccessibleName('Tap an item to start, ₩0, Cart');
});

test('resuming puts the current cart on hold', async () => {
  await renderBoothHub(BOOTH);
  await holdProducts(['Sticker']);

  await pressButtons(['Acrylic stand', 'Held 1', 'Resume', 'Held 1']);

  expect(screen.getByText('Acrylic stand ×1')).toBeOnTheScreen();
});

test('a held cart is discarded after a confirmation', async () => {
  const { database } = await renderBoothHub(BOOTH);
  await holdProducts(['Sticker']);

  await pressButtons(['Held 1', 'Discard', 'Discard']);

  expect(await listRows(database, 'carts')).toEqual([]);
  expect(getButton('Sticker')).toBeOnTheScreen();
});

test('a held cart survives a restart', async () => {
  const { services } = await renderBoothHub(BOOTH);
  await holdProducts(['Sticker']);

  await restartApp(services);
  await pressButtons(['Moonlight Cats', 'Held 1', 'Resume']);

  expect(getCartBar()).toHaveAccessibleName('1 item · 1 pc, ₩3,000, Cart');
});

test('a failed hold keeps the cart', async () => {
  const { services } = await renderBoothHub(BOOTH);
  await pressButton('Sticker');
  await openCartSheet();
  services.databaseFile.failStatement(/INTO cart_lines/);

  await pressButtons(['Hold', 'Close']);

  expect(screen.getByText('Nothing was saved')).toBeOnTheScreen();
  expect(getCartBar()).toHaveAccessibleName('1 item · 1 pc, ₩3,000, Cart');
});

test('resuming drops a hidden item with a notice', async () => {
  await openHeldCartWithStickerHidden(['Acrylic stand', 'Sticker']);

  await pressButton('Resume');

  expect(screen.getByText('1 item removed from the cart')).toBeOnTheScreen();
  expect(getCartBar()).toHaveAccessibleName('1 item · 1 pc, ₩12,000, Cart');
});

test('resuming drops a deleted item with a notice', async () => {
  await renderBoothHub(BOOTH);
  await holdProducts(['Acrylic stand', 'Sticker']);
  await openTab('Setup');
  await pressButtons(['Sticker', 'Delete', 'Delete']);
  await openTab('POS');

  await pressButtons(['Held 1', 'Resume']);

  expect(screen.getByText('1 item removed from the cart')).toBeOnTheScreen();
  expect(getCartBar()).toHaveAccessibleName('1 item · 1 pc, ₩12,000, Cart');
});

test('a held cart of only hidden items cannot be resumed', async () => {
  await openHeldCartWithStickerHidden(['Sticker']);

  expect(screen.getByText('Its items are no longer on sale.')).toBeOnTheScreen();
  expect(getButton('Resume')).toBeDisabled();
});

describe('the sold-out warning on resuming', () => {
  async function resumeAfterSellingSticker(initialStock) {
    await renderBoothHub({ products: [{ ...STICKER, initialStock }] });
    await holdProducts(['Sticker']);
    await sellProducts(['Sticker']);
    await pressButtons(['Held 1', 'Resume']);
  }

  test('names an item that sold out during the hold', async () => {
    await resumeAfterSellingSticker(1);

    expect(screen.getByText(/^Stock ran short while this cart was on hold: Sticker\./)).toBeOnTheScreen();
  });

  test('resumes the cart once it is confirmed', async () => {
    await resumeAfterSellingSticker(1);

    await pressButton('Sell anyway');

    expect(getCartBar()).toHaveAccessibleName('1 item · 1 pc, ₩3,000, Cart');
  });

  test('does not appear while the stock covers the cart', async () => {
    await resumeAfterSellingSticker(2);

    expect(getCartBar()).toHaveAccessibleName('1 item · 1 pc, ₩3,000, Cart');
  });

  test('is not repeated for an item confirmed before the hold', async () => {
    await renderBoothHub({ products: [{ ...STICKER, initialStock: 0 }] });
    await holdProducts(['Sticker', 'Sell anyway']);

    await pressButtons(['Held 1', 'Resume']);

    expect(getCartBar()).toHaveAccessibleName('1 item · 1 pc, ₩3,000, Cart');
  });
});
