import { screen } from '@testing-library/react-native';

import { listOffers } from '../../src/db/offers';
import { fillField, getButton, openTab, pressButton } from '../support/interactions';
import { renderApp, renderBoothHub } from '../support/renderApp';
import { listRows } from '../support/testDatabase';

const PRODUCTS = [
  { name: 'Cat sticker', price: 2_000, category: 'Stickers' },
  { name: 'Peach sticker', price: 2_000, category: 'Stickers' },
  { name: 'Zine', price: 9_000 },
  { name: '엽서', price: 2_000 },
];
const STICKER_OFFER = {
  name: 'Sticker set',
  kind: 'multi_buy',
  productNames: ['Cat sticker', 'Peach sticker'],
  tiers: [{ qty: 3, price: 5_000 }],
};

async function openOfferList(description) {
  const app = await renderBoothHub({ products: PRODUCTS, ...description }, { tab: 'Setup' });
  await pressButton('Set prices');
  return app;
}

async function openProductSheet(description) {
  const app = await openOfferList(description);
  await pressButton('Add set price');
  await pressButton('Choose items');
  return app;
}

async function openStickerOffer() {
  const app = await openOfferList({ offers: [STICKER_OFFER] });
  await pressButton('Sticker set');
  return app;
}

async function fillTier(tierNumber, qty, price) {
  await fillField(`Quantity ${tierNumber}`, qty);
  await fillField(`Set price ${tierNumber}`, price);
}

describe('the list', () => {
  test('explains both kinds while it is empty', async () => {
    await openOfferList();

    expect(screen.getByText('e.g. any 3 stickers for ₩5,000')).toBeVisible();
    expect(screen.getByText('e.g. zine + postcard for ₩10,000')).toBeVisible();
  });

  test('flags an offer that saves nothing', async () => {
    await openOfferList({ offers: [{ ...STICKER_OFFER, tiers: [{ qty: 3, price: 6_000 }] }] });

    expect(screen.getByRole('alert')).toHaveTextContent('This price saves buyers nothing, so it will never apply.');
  });
});

describe('the item picker', () => {
  test('finds an item by its initial consonants', async () => {
    await openProductSheet();

    await fillField('Search items', 'ㅇㅅ');

    expect(screen.getByRole('checkbox')).toHaveTextContent(/엽서/);
  });

  test('locks an item of another offer and names that offer', async () => {
    await openProductSheet({ offers: [STICKER_OFFER] });

    expect(getButton('Cat sticker')).toBeDisabled();
    expect(getButton('Cat sticker')).toHaveTextContent(/Already in “Sticker set”/);
  });

  test('leaves the items of another offer out of Select all', async () => {
    await openProductSheet({ offers: [STICKER_OFFER] });

    await pressButton('Select all');

    expect(getButton('Done · 2 selected')).toBeOnTheScreen();
  });

  test('selects 2,000 items while rendering only the first rows', async () => {
    await openProductSheet({
      products: Array.from({ length: 2_000 }, (_element, index) => ({ name: `Pin ${index}` })),
    });

    await pressButton('Select all');

    expect(getButton('Done · 2,000 selected')).toBeOnTheScreen();
    expect(screen.getAllByRole('checkbox')).toHaveLength(10);
  });
});

describe('the editor', () => {
  test('saves two tiers for a whole category', async () => {
    const { database, boothId, products } = await openProductSheet();
    await pressButton('Stickers');
    await pressButton('Select all');
    await pressButton('Done');
    await fillTier(1, '5', '8,000');
    await pressButton('Add another quantity');
    await fillTier(2, '3', '5000');

    await pressButton('Save');

    const [offer] = await database.runQuery(listOffers, { boothId });
    expect(offer.productIds).toEqual([products[0].id, products[1].id]);
    expect(getButton('Mix and match')).toHaveTextContent(/3 for ₩5,000.*5 for ₩8,000/);
  });

  test('saves a bundle without validating the hidden tiers', async () => {
    await openProductSheet();
    await pressButton('Zine');
    await pressButton('엽서');
    await pressButton('Done');
    await pressButton('One of each');
    await fillField('Set price', '10000');

    await pressButton('Save');

    expect(screen.getByText('Set of 2 for ₩10,000')).toBeVisible();
  });

  test('validates the tiers again after switching kind and back', async () => {
    await openStickerOffer();
    await fillTier(1, '1', '5000');
    await pressButton('One of each');
    await pressButton('Mix and match');

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter 2 or more.');
  });

  test('needs two items for a bundle', async () => {
    await openProductSheet();
    await pressButton('Zine');
    await pressButton('Done');
    await pressButton('One of each');

    await pressButton('Save');

    expect(screen.getByText('Choose at least 2 items.')).toBeVisible();
  });

  test('updates the item error when the kind changes', async () => {
    await openOfferList();
    await pressButton('Add set price');
    await pressButton('Save');

    await pressButton('One of each');

    expect(screen.getByText('Choose at least 2 items.')).toBeVisible();
  });

  test('refuses the same quantity twice', async () => {
    await openStickerOffer();
    await pressButton('Add another quantity');
    await fillTier(2, '3', '4000');

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Already used.');
  });

  test('removes a tier', async () => {
    const { database } = await openStickerOffer();
    await pressButton('Add another quantity');
    await fillTier(2, '5', '8000');

    await pressButton('Remove quantity 1');
    await pressButton('Save');

    expect(await listRows(database, 'offer_tiers')).toMatchObject([{ qty: 5, price: 8_000 }]);
  });

  test.each([
    ['4,500', 'Buyers save ₩1,500'],
    ['6,000', 'This price saves buyers nothing, so it will never apply.'],
  ])('answers the price %s with "%s"', async (price, expectedNote) => {
    await openStickerOffer();

    await fillField('Set price 1', price);

    expect(screen.getByText(expectedNote)).toBeVisible();
  });

  test('deletes an offer after a confirmation', async () => {
    await openStickerOffer();

    await pressButton('Delete set price');
    await pressButton('Delete');

    expect(screen.getByText('No set prices yet')).toBeVisible();
  });

  test('asks before discarding a change', async () => {
    await openStickerOffer();
    await fillField('Name', 'Trio');

    await pressButton('Close');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  test('closes without asking when nothing changed', async () => {
    await openStickerOffer();

    await pressButton('Close');

    expect(getButton('Add set price')).toBeVisible();
  });

  test('keeps the input when saving fails', async () => {
    const { services } = await openStickerOffer();
    await fillField('Name', 'Trio');
    services.databaseFile.failStatement(/INSERT INTO offer_tiers/);

    await pressButton('Save');

    expect(screen.getByText('Nothing was saved')).toBeVisible();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Trio');
  });

  test('only shows the offer of a read-only booth', async () => {
    await renderApp({
      booths: [{ name: 'Old booth', products: PRODUCTS, offers: [STICKER_OFFER] }, { name: 'Current' }],
    });
    await pressButton('Old booth');
    await openTab('Setup');
    await pressButton('Set prices');

    await pressButton('Sticker set');

    expect(screen.getByLabelText('Set price 1')).toHaveProp('readOnly', true);
    expect(screen.queryByRole('button', { name: /Save|Delete/ })).toBeNull();
  });
});
