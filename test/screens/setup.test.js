import { fireEvent, screen } from '@testing-library/react-native';

import { fillField, flushUpdates, getButton, openTab, pressButton } from '../support/interactions';
import { renderApp, renderBoothHub, TABLET_VIEWPORT } from '../support/renderApp';
import { dropTile, listTileNames, performTileAction } from '../support/setupGrid';

const PRODUCTS = [{ name: 'Sticker' }, { name: 'Keyring' }, { name: 'Zine' }];
const MOVE_BY_TAPPING = /or move by taps/;

function renderSetup(products = PRODUCTS, options = {}) {
  return renderBoothHub({ products }, { tab: 'Setup', ...options });
}

function buildNumberedProducts(productCount) {
  return Array.from({ length: productCount }, (_element, index) => ({ name: `Item ${index + 1}` }));
}

function listActionNames(tileName) {
  return getButton(tileName).props.accessibilityActions.map((action) => action.name);
}

describe('grid', () => {
  test('invites the seller to add or import the first item', async () => {
    await renderSetup([]);

    expect(screen.getByText('Add your first item')).toBeVisible();
    expect(getButton('Add item')).toBeEnabled();
    expect(getButton('Import')).toBeEnabled();
  });

  test('marks an inactive item as hidden', async () => {
    await renderSetup([{ name: 'Sticker', active: false }]);

    expect(getButton('Sticker, ₩1,000, Hidden')).toBeOnTheScreen();
  });

  test('opens the editor when a screen reader activates a tile', async () => {
    await renderSetup();

    await performTileAction('Keyring', 'activate');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Keyring');
  });

  test('opens the editor when a key presses a tile', async () => {
    await renderSetup();

    fireEvent(getButton('Keyring'), 'click', { nativeEvent: {} });
    await flushUpdates();

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Keyring');
  });

  test('loads the items on Retry after a failed read', async () => {
    const { services } = await renderBoothHub({ products: PRODUCTS });
    services.databaseFile.failStatement(/FROM products/, 'disk I/O error');
    await openTab('Setup');

    await pressButton('Retry');

    expect(listTileNames()).toEqual(['Sticker', 'Keyring', 'Zine']);
  });

  test('summarizes the stock beside the grid on a tablet', async () => {
    await renderSetup([{ name: 'Sticker', initialStock: 1_200 }], { viewport: TABLET_VIEWPORT });

    expect(screen.getByText('1,200 left in stock')).toBeVisible();
  });
});

describe('arranging', () => {
  test('moves an item later with a screen reader action', async () => {
    await renderSetup();

    await performTileAction('Sticker', 'moveLater');

    expect(listTileNames()).toEqual(['Keyring', 'Sticker', 'Zine']);
  });

  test('offers no screen reader action that leaves the grid', async () => {
    await renderSetup();

    expect(listActionNames('Sticker')).toEqual(['activate', 'moveLater']);
    expect(listActionNames('Zine')).toEqual(['activate', 'moveEarlier']);
  });

  test('moves an item by tapping it and then its destination', async () => {
    await renderSetup();
    await pressButton(MOVE_BY_TAPPING);

    await pressButton('Zine');
    await pressButton('Sticker');

    expect(listTileNames()).toEqual(['Zine', 'Sticker', 'Keyring']);
  });

  test('deselects an item that is tapped again', async () => {
    await renderSetup();
    await pressButton(MOVE_BY_TAPPING);
    await pressButton('Zine');

    await pressButton('Zine, ₩1,000, Selected');

    expect(screen.getByText('Tap the item to move')).toBeVisible();
  });

  test('stops moving by taps when the seller leaves the tab', async () => {
    await renderSetup();
    await pressButton(MOVE_BY_TAPPING);

    await openTab('POS');
    await openTab('Setup');

    expect(screen.getByText('Hold and drag to arrange')).toBeVisible();
  });

  test('mounts the tiles again in the stored order when a drop cannot be saved', async () => {
    const { services } = await renderSetup();
    const droppedTile = getButton('Zine');
    services.databaseFile.failStatement(/^COMMIT/);

    await dropTile(2, 0);

    expect(screen.getByText('Nothing was saved')).toBeVisible();
    expect(droppedTile).not.toBeOnTheScreen();
    expect(listTileNames()).toEqual(['Sticker', 'Keyring', 'Zine']);
  });
});

describe('pages', () => {
  test('mounts 36 tiles of 1,000', async () => {
    await renderSetup(buildNumberedProducts(1_000));

    expect(listTileNames()).toHaveLength(36);
    expect(screen.getByText('1–36 of 1,000')).toBeVisible();
  });

  test('jumps to a page chosen from the list', async () => {
    await renderSetup(buildNumberedProducts(74));

    await pressButton('1–36 of 74');
    await pressButton('73–74');

    expect(listTileNames()).toEqual(['Item 73', 'Item 74']);
  });

  test('keeps a drop on the second page within that page', async () => {
    await renderSetup(buildNumberedProducts(38));
    await pressButton('Next page');

    await dropTile(1, 0);

    expect(listTileNames()).toEqual(['Item 38', 'Item 37']);
  });

  test('moves an item to another page by tapping', async () => {
    await renderSetup(buildNumberedProducts(38));
    await pressButton(MOVE_BY_TAPPING);

    await pressButton('Item 1, ₩1,000');
    await pressButton('Next page');
    await pressButton('Item 38, ₩1,000');

    expect(listTileNames()).toEqual(['Item 38', 'Item 1']);
  });

  test('follows an item that a screen reader action moves to the next page', async () => {
    await renderSetup(buildNumberedProducts(38));

    await performTileAction('Item 36, ₩1,000', 'moveLater');

    expect(listTileNames()).toEqual(['Item 36', 'Item 38']);
  });

  test('opens the editor of an item found on another page', async () => {
    await renderSetup([...buildNumberedProducts(36), { name: '스티커' }]);

    await pressButton('Find an item');
    await fillField('Item name', 'ㅅㅌㅋ');
    await pressButton('스티커');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('스티커');
  });

  test('shows the page of a newly added item', async () => {
    await renderSetup(buildNumberedProducts(36));

    await pressButton('Add item');
    await fillField('Name', 'Poster');
    await fillField('Price', '8000');
    await pressButton('Save');

    expect(listTileNames()).toEqual(['Poster']);
  });

  test('returns to the previous page when the last one becomes empty', async () => {
    await renderSetup(buildNumberedProducts(37));
    await pressButton('Next page');

    await pressButton('Item 37');
    await pressButton('Delete item');
    await pressButton('Delete');

    expect(listTileNames()).toHaveLength(36);
  });
});

describe('read-only booth', () => {
  async function renderReadOnlySetup() {
    await renderApp({
      booths: [{ name: 'Paper Garden', createdAt: 1, products: PRODUCTS }, { name: 'Moonlight Cats' }],
    });
    await pressButton('Paper Garden');
    await openTab('Setup');
  }

  test('offers no way to add, import or move items', async () => {
    await renderReadOnlySetup();

    expect(screen.queryByText(/Add item|Import|move by taps/)).toBeNull();
    expect(listActionNames('Keyring')).toEqual(['activate']);
  });

  test('shows an item without Save or Delete', async () => {
    await renderReadOnlySetup();

    await pressButton('Keyring');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Keyring');
    expect(screen.queryByLabelText(/^(Save|Delete item)$/)).toBeNull();
  });
});
