import { AppError } from '../utils/AppError';
import { groupBy } from '../utils/collections';
import { getBooth } from './booths';
import { listProducts } from './products';

/** Lists the booth's offers in the shape that `priceCart` takes. A bundle has no tiers; a multi-buy has no price. */
export async function listOffers(connection, { boothId }) {
  const offers = await connection.getAll('SELECT * FROM offers WHERE booth_id = ? ORDER BY created_at, rowid', [
    boothId,
  ]);
  if (offers.length === 0) return [];

  const tiers = await connection.getAll(
    'SELECT offer_tiers.* FROM offer_tiers JOIN offers ON offers.id = offer_id WHERE booth_id = ? ORDER BY qty',
    [boothId],
  );
  const products = await connection.getAll(
    'SELECT id, offer_id FROM products WHERE booth_id = ? AND offer_id IS NOT NULL AND deleted_at IS NULL ORDER BY position',
    [boothId],
  );
  const tiersByOfferId = groupBy(tiers, (tier) => tier.offerId);
  const productsByOfferId = groupBy(products, (product) => product.offerId);
  return offers.map((offer) => ({
    ...offer,
    tiers: (tiersByOfferId.get(offer.id) ?? []).map(({ qty, price }) => ({ qty, price })),
    productIds: (productsByOfferId.get(offer.id) ?? []).map((product) => product.id),
  }));
}

/** Resolves with `{ booth, products, offers }`. */
export async function getOfferCatalog(connection, params) {
  return {
    booth: await getBooth(connection, params),
    products: await listProducts(connection, params),
    offers: await listOffers(connection, params),
  };
}

/** Stores `offer` of `{ name, kind, price, tiers, productIds }` under `offerId`, or as a new one without it. */
export async function saveOffer(connection, { boothId, offerId, offer }) {
  const { name, kind, price, tiers, productIds } = offer;
  const id = offerId ?? connection.createId();
  if (offerId) await connection.updateRows('offers', { name, kind, price }, { id, boothId });
  else await connection.insertRows('offers', [{ id, boothId, name, kind, price, createdAt: Date.now() }]);

  const tierRows = tiers.map((tier) => ({ offerId: id, qty: tier.qty, price: tier.price }));
  await connection.runStatement('DELETE FROM offer_tiers WHERE offer_id = ?', [id]);
  await connection.insertRows('offer_tiers', tierRows);
  await replaceOfferProducts(connection, { boothId, offerId: id, productIds });
}

export function deleteOffer(connection, { boothId, offerId }) {
  return connection.runStatement('DELETE FROM offers WHERE id = ? AND booth_id = ?', [offerId, boothId]);
}

async function replaceOfferProducts(connection, { boothId, offerId, productIds }) {
  await connection.updateRows('products', { offerId: null }, { boothId, offerId });
  const assignedCount = await connection.runStatement(
    `UPDATE products SET offer_id = ?
     WHERE booth_id = ? AND offer_id IS NULL AND id IN (SELECT value FROM json_each(?))`,
    [offerId, boothId, JSON.stringify(productIds)],
  );
  if (assignedCount !== productIds.length) {
    throw new AppError(
      'offer_product_taken',
      `Only ${assignedCount} of ${productIds.length} productIds are unassigned`,
    );
  }
}
