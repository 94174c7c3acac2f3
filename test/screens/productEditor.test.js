import { fireEvent, screen } from '@testing-library/react-native';

import { fillField, flushUpdates, getButton, pressButton } from '../support/interactions';
import { renderBoothHub } from '../support/renderApp';
import { listTileNames } from '../support/setupGrid';
import { listRows } from '../support/testDatabase';

const MEMBERS = [{ name: 'Mina' }, { name: 'Jun' }];
const STICKER = { name: 'Sticker', price: 3_000, initialStock: 100, ownerName: 'Mina', category: 'Paper' };
const STICKER_SALES = [{ lines: [{ productName: 'Sticker', qty: 54 }] }];

async function renderEditor(buttonName, description) {
  const app = await renderBoothHub({ members: MEMBERS, ...description }, { tab: 'Setup' });
  await pressButton(buttonName);
  return app;
}

function renderNewProduct(description) {
  return renderEditor('Add item', description);
}

function renderStickerEditor(description) {
  return renderEditor('Sticker', { products: [STICKER], ...description });
}

async function fillNameAndPrice(name, price) {
  await fillField('Name', name);
  await fillField('Price', price);
}

async function createCategory(category) {
  await pressButton('Add category');
  await fillField('New category', category);
  await pressButton('Use new category');
}

describe('new item', () => {
  test('stores every field', async () => {
    const { database, members } = await renderNewProduct();

    await fillNameAndPrice(' Keyring ', '7,000원');
    await fillField('Starting stock', '30');
    await createCategory('Acrylic');
    await pressButton('Green');
    await pressButton('Jun');
    await pressButton('Active');
    await pressButton('Save');

    expect(await listRows(database, 'products')).toMatchObject([
      {
        name: 'Keyring',
        price: 7_000,
        initialStock: 30,
        category: 'Acrylic',
        color: '#10B981',
        ownerMemberId: members[1].id,
        active: 0,
      },
    ]);
  });

  test('names each invalid field and stores nothing', async () => {
    const { database } = await renderNewProduct();

    await fillNameAndPrice('  ', '10000001');
    await fillField('Starting stock', '3.5');
    await pressButton('Save');

    expect(screen.getByText('Enter a name.')).toBeVisible();
    expect(screen.getByText('Enter 10,000,000 or less.')).toBeVisible();
    expect(screen.getByText('Enter a whole number, 0 or more.')).toBeVisible();
    expect(await listRows(database, 'products')).toEqual([]);
  });

  test('previews the tile while the seller types', async () => {
    await renderNewProduct();

    await fillNameAndPrice('Keyring', '7000');
    await fillField('Starting stock', '30');

    expect(screen.getByLabelText('Tile preview: Keyring, ₩7,000, 30 left')).toBeVisible();
  });

  test('stores one item when Save is pressed twice', async () => {
    const { database } = await renderNewProduct();
    await fillNameAndPrice('Keyring', '7000');
    const saveButton = getButton('Save');

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await flushUpdates();

    expect(await listRows(database, 'products')).toHaveLength(1);
  });

  test('keeps the input after a failed save, for a retry', async () => {
    const { services } = await renderNewProduct();
    await fillNameAndPrice('Keyring', '7000');
    services.databaseFile.failStatement(/INSERT INTO products/);
    await pressButton('Save');
    expect(screen.getByText('Nothing was saved')).toBeVisible();

    await pressButton('Save');

    expect(listTileNames()).toEqual(['Keyring']);
  });

  test('says at once that a booth of 2,000 items is full', async () => {
    await renderNewProduct({ products: Array.from({ length: 2_000 }, () => ({ name: 'Sticker' })) });

    expect(screen.getByText('A booth holds up to 2,000 items.')).toBeVisible();
    expect(getButton('Save')).toBeDisabled();
  });
});

describe('Save and add another', () => {
  test('keeps the price, owner and category for the next item', async () => {
    const { database, members } = await renderNewProduct();
    await fillNameAndPrice('Keyring', '7000');
    await fillField('Starting stock', '30');
    await createCategory('Acrylic');
    await pressButton('Jun');

    await pressButton('Save and add another');
    await fillField('Name', 'Charm');
    await pressButton('Save');

    expect(await listRows(database, 'products')).toMatchObject([
      { name: 'Keyring' },
      { name: 'Charm', price: 7_000, ownerMemberId: members[1].id, category: 'Acrylic', initialStock: null },
    ]);
  });

  test('still validates the next item', async () => {
    await renderNewProduct();
    await fillNameAndPrice('Keyring', '7000');
    await pressButton('Save and add another');

    await pressButton('Save');

    expect(screen.getByText('Enter a name.')).toBeVisible();
  });

  test('closes without a question when the next item is untouched', async () => {
    await renderNewProduct();
    await fillNameAndPrice('Keyring', '7000');
    await pressButton('Save and add another');

    await pressButton('Close');

    expect(listTileNames()).toEqual(['Keyring']);
  });
});

describe('editing', () => {
  test('shows how many were sold beside the stock', async () => {
    await renderStickerEditor({ sales: STICKER_SALES });

    expect(screen.getByText('54 sold')).toBeVisible();
  });

  test('picks a category that another item has', async () => {
    await renderStickerEditor({ products: [STICKER, { name: 'Keyring', category: 'Acrylic' }] });

    await pressButton('Category: Paper');
    await pressButton('Acrylic');

    expect(getButton('Category: Acrylic')).toBeVisible();
  });

  test('clears the category', async () => {
    const { database } = await renderStickerEditor();

    await pressButton('Category: Paper');
    await pressButton('No category');
    await pressButton('Save');

    expect(await listRows(database, 'products')).toMatchObject([{ category: null }]);
  });

  test('asks before it discards a change', async () => {
    await renderStickerEditor();
    await fillField('Name', 'Big sticker');

    await pressButton('Close');
    await pressButton('Discard');

    expect(listTileNames()).toEqual(['Sticker']);
  });
});

describe('changing the owner', () => {
  test.each([
    { answer: 'Move past sales', expectedOwnerName: 'Jun' },
    { answer: 'New sales only', expectedOwnerName: 'Mina' },
  ])('settles past sales with $expectedOwnerName after "$answer"', async ({ answer, expectedOwnerName }) => {
    const { database, members } = await renderStickerEditor({ sales: STICKER_SALES });
    const expectedOwner = members.find((member) => member.name === expectedOwnerName);

    await pressButton('Jun');
    await pressButton('Save');
    await pressButton(answer);

    expect(await listRows(database, 'products')).toMatchObject([{ ownerMemberId: members[1].id }]);
    expect(await listRows(database, 'sale_lines')).toMatchObject([{ ownerMemberIdSnapshot: expectedOwner.id }]);
  });

  test('stores nothing when the question is dismissed', async () => {
    const { database, members } = await renderStickerEditor({ sales: STICKER_SALES });

    await pressButton('Jun');
    await pressButton('Save');
    await pressButton('Close');

    expect(await listRows(database, 'products')).toMatchObject([{ ownerMemberId: members[0].id }]);
  });

  test('asks nothing for an item without sales', async () => {
    const { database, members } = await renderStickerEditor();

    await pressButton('Jun');
    await pressButton('Save');

    expect(await listRows(database, 'products')).toMatchObject([{ ownerMemberId: members[1].id }]);
  });
});

describe('Duplicate', () => {
  test('adds a copy with the same price, owner and category', async () => {
    const { database, members } = await renderStickerEditor();

    await pressButton('Duplicate');
    await pressButton('Save');

    expect(await listRows(database, 'products')).toMatchObject([
      { name: 'Sticker' },
      { name: 'Sticker copy', price: 3_000, ownerMemberId: members[0].id, category: 'Paper' },
    ]);
  });

  test('adds nothing when the copy is closed unsaved', async () => {
    await renderStickerEditor();

    await pressButton('Duplicate');
    await pressButton('Close');

    expect(listTileNames()).toEqual(['Sticker']);
  });

  test('saves pending changes to the original first', async () => {
    const { database } = await renderStickerEditor();
    await fillField('Price', '3500');

    await pressButton('Duplicate');
    await pressButton('Save and duplicate');
    await pressButton('Save');

    expect(await listRows(database, 'products')).toMatchObject([{ price: 3_500 }, { price: 3_500 }]);
  });
});

describe('Delete', () => {
  test('removes a sold item from the grid and says that its sales stay', async () => {
    await renderStickerEditor({ sales: STICKER_SALES });

    await pressButton('Delete item');
    expect(screen.getByText(/Its sales stay in Records/)).toBeOnTheScreen();
    await pressButton('Delete');

    expect(screen.getByText('Add your first item')).toBeVisible();
  });

  test('keeps the item after Cancel', async () => {
    const { database } = await renderStickerEditor();

    await pressButton('Delete item');
    await pressButton('Cancel');

    expect(await listRows(database, 'products')).toMatchObject([{ name: 'Sticker', deletedAt: null }]);
  });

  test('warns that a bundle is deleted with its item', async () => {
    await renderStickerEditor({
      products: [STICKER, { name: 'Zine' }],
      offers: [{ name: 'Starter pack', kind: 'bundle', price: 3_500, productNames: ['Sticker', 'Zine'] }],
    });

    await pressButton('Delete item');

    expect(screen.getByText('The set price “Starter pack” needs this item, so it is deleted too.')).toBeOnTheScreen();
  });
});
