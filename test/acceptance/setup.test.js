import { screen } from '@testing-library/react-native';

import { fillField, getButton, openTab, pressButton } from '../support/interactions';
import { renderBoothHub } from '../support/renderApp';
import { dropTile, listTileNames } from '../support/setupGrid';

async function addItem(name, price) {
  await pressButton('Add item');
  await fillField('Name', name);
  await fillField('Price', price);
  await pressButton('Save');
}

test('acceptance check 2: POS shows items in the order dragged in Setup', async () => {
  await renderBoothHub({ name: 'Booth A' }, { tab: 'Setup' });
  await addItem('Sticker', '3,000');
  await addItem('Acrylic stand', '12,000');

  await dropTile(1, 0);
  await openTab('POS');

  expect(listTileNames()).toEqual(['Acrylic stand', 'Sticker']);
});

test('acceptance check 6: a price change leaves the price of an old sale', async () => {
  await renderBoothHub({ products: [{ name: 'Sticker', price: 3_000 }] });
  await pressButton('Sticker');
  await pressButton('Checkout');
  await pressButton('Confirm');

  await openTab('Setup');
  await pressButton('Sticker');
  await fillField('Price', '3,500');
  await pressButton('Save');
  expect(getButton('Sticker, ₩3,500')).toBeOnTheScreen();

  await openTab('Records');
  await pressButton('Sticker');
  expect(screen.getByText('₩3,000 × 1')).toBeOnTheScreen();
});
