import { listRows, openTestDatabase, seedBooth } from '../../test/support/testDatabase';
import { deleteOffer, listOffers, saveOffer } from './offers';

const TIERS = [{ qty: 3, price: 5_000 }];

async function seedStickerOffer() {
  const database = await openTestDatabase();
  const { boothId, products, offers } = await seedBooth(database, {
    products: [{ name: 'Sticker' }, { name: 'Zine' }, { name: 'Postcard' }],
    offers: [{ kind: 'multi_buy', productNames: ['Sticker'], tiers: TIERS }],
  });
  return { database, boothId, offerId: offers[0].id, productIds: products.map((product) => product.id) };
}

function buildBundle(productIds) {
  return { name: 'Paper set', kind: 'bundle', price: 1_500, tiers: [], productIds };
}

test('lists a new offer after the existing ones', async () => {
  const { database, boothId, offerId, productIds } = await seedStickerOffer();
  const offer = buildBundle(productIds.slice(1));

  await database.runMutation(saveOffer, { boothId, offer });

  expect(await database.runQuery(listOffers, { boothId })).toMatchObject([{ id: offerId }, offer]);
});

test('replaces the kind, tiers and products of an edited offer', async () => {
  const { database, boothId, offerId, productIds } = await seedStickerOffer();
  const offer = buildBundle(productIds.slice(1));

  await database.runMutation(saveOffer, { boothId, offerId, offer });

  expect(await database.runQuery(listOffers, { boothId })).toMatchObject([offer]);
});

test('refuses a product that is in another offer', async () => {
  const { database, boothId, productIds } = await seedStickerOffer();

  const write = database.runMutation(saveOffer, { boothId, offer: buildBundle(productIds) });

  await expect(write).rejects.toMatchObject({ code: 'offer_product_taken' });
  expect(await listRows(database, 'offers')).toHaveLength(1);
});

test('deleting an offer keeps its products', async () => {
  const { database, boothId, offerId } = await seedStickerOffer();

  await database.runMutation(deleteOffer, { boothId, offerId });

  expect(await listRows(database, 'products')).toMatchObject([{ name: 'Sticker', offerId: null }, {}, {}]);
});
