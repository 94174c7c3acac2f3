import { groupBy } from '../utils/collections';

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
