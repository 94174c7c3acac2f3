import { screen } from '@testing-library/react-native';

import { advanceTime, fillField, getButton, openTab, pressButton } from '../support/interactions';
import { renderBoothHub } from '../support/renderApp';
import { ACRYLIC_STAND, pressButtons, STICKER } from '../support/selling';

function listTileNames() {
  const tiles = screen.queryAllByRole('button', { name: /, ₩[\d,]+$/ });
  return tiles.map((tile) => tile.props.accessibilityLabel.split(',')[0]);
}

function buildProducts(productCount) {
  return Array.from({ length: productCount }, (_element, index) => ({ name: `Print ${index + 1}` }));
}

describe('grid', () => {
  test('shows the active items in their arranged order', async () => {
    await renderBoothHub({ products: [STICKER, { name: 'Zine', active: false }, ACRYLIC_STAND] });

    expect(listTileNames()).toEqual(['Sticker', 'Acrylic stand']);
  });

  test('mounts only the first screenful of 1,000 items', async () => {
    await renderBoothHub({ products: buildProducts(1_000) });

    expect(listTileNames()).toHaveLength(24);
  });

  test('a tile tap gives haptic feedback', async () => {
    const { services } = await renderBoothHub({ products: [STICKER] });

    await pressButton('Sticker');

    expect(services.haptics.playTap).toHaveBeenCalledTimes(1);
  });

  test('a booth without items offers to add one', async () => {
    await renderBoothHub();

    await pressButton('Add item');

    expect(screen.getByLabelText('Price')).toBeOnTheScreen();
  });

  test('a booth with only hidden items points to Setup', async () => {
    await renderBoothHub({ products: [{ ...STICKER, active: false }] });

    await pressButton('Open Setup');

    expect(screen.getByRole('tab', { name: 'Setup' })).toBeSelected();
  });
});

describe('sold out', () => {
  const BOOTH = { products: [{ ...STICKER, initialStock: 0 }] };

  test('cancelling the warning adds nothing', async () => {
    await renderBoothHub(BOOTH);

    await pressButtons(['Sticker', 'Cancel']);

    expect(getButton('Sticker')).toHaveAccessibleName('Sticker, ₩3,000, Sold out');
  });

  test('the warning appears once per item in a cart', async () => {
    await renderBoothHub(BOOTH);

    await pressButtons(['Sticker', 'Sell anyway', 'Sticker']);

    expect(getButton('Sticker')).toHaveAccessibleName('Sticker, ₩3,000, Sold out, 2 in cart');
  });

  test('the warning appears again in the next cart', async () => {
    await renderBoothHub(BOOTH);

    await pressButtons(['Sticker', 'Sell anyway', 'Checkout', 'Confirm', 'Sticker']);

    expect(screen.getByText('“Sticker” has no stock left. You can still sell it.')).toBeOnTheScreen();
  });

  test('the warning counts what is already in the cart', async () => {
    await renderBoothHub({ products: [{ ...STICKER, initialStock: 1 }] });

    await pressButtons(['Sticker', 'Sticker']);

    expect(screen.getByText(/^All the remaining stock of “Sticker” is already in the cart/)).toBeOnTheScreen();
  });
});

describe('finding an item', () => {
  const BOOTH = {
    products: [
      { name: '고양이 스티커', category: 'Paper' },
      { name: 'Keyring', category: 'Acrylic' },
      { name: 'Postcard', category: 'Paper' },
    ],
  };

  test('a small booth without categories has no chips or search', async () => {
    await renderBoothHub({ products: buildProducts(12) });

    expect(screen.queryByLabelText('Search items')).not.toBeOnTheScreen();
    expect(screen.queryByRole('radio')).not.toBeOnTheScreen();
  });

  test('a booth of 13 items has search', async () => {
    await renderBoothHub({ products: buildProducts(13) });

    await pressButton('Search items');
    await fillField('Search items', 'print13');

    expect(listTileNames()).toEqual(['Print 13']);
  });

  test('a chip shows its category', async () => {
    await renderBoothHub(BOOTH);

    await pressButton('Paper');

    expect(listTileNames()).toEqual(['고양이 스티커', 'Postcard']);
  });

  test('search finds initial consonants outside the chosen category', async () => {
    await renderBoothHub(BOOTH);

    await pressButtons(['Acrylic', 'Search items']);
    await fillField('Search items', 'ㅅㅌㅋ');

    expect(listTileNames()).toEqual(['고양이 스티커']);
  });

  test('a search without a match offers to show all items', async () => {
    await renderBoothHub(BOOTH);
    await pressButton('Search items');
    await fillField('Search items', 'poster');

    await pressButton('Show all items');

    expect(listTileNames()).toEqual(['고양이 스티커', 'Keyring', 'Postcard']);
  });
});

test("today's total starts again at midnight", async () => {
  jest.setSystemTime(new Date('2027-01-17T23:59:58+09:00'));
  await renderBoothHub({ products: [STICKER], sales: [{ lines: [{ productName: 'Sticker' }] }] });
  expect(screen.getByLabelText('Today ₩3,000')).toBeOnTheScreen();

  await advanceTime(2_000);

  expect(screen.getByLabelText('Today ₩0')).toBeOnTheScreen();
});

test('the display stays on only while POS is the open tab', async () => {
  const { wakeLock } = (await renderBoothHub({ products: [STICKER] })).services;
  expect(wakeLock.acquire).toHaveBeenCalledTimes(1);
  expect(wakeLock.release).not.toHaveBeenCalled();

  await openTab('Records');

  expect(wakeLock.release).toHaveBeenCalledTimes(1);
});
