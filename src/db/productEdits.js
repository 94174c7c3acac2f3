import { getBooth } from './booths';
import { listOffers } from './offers';
import { getProductRow, listProducts } from './products';

/** Resolves with `{ booth, products, usage }`. `usage` describes the product `productId`, and is null without one. */
export async function getProductEditorData(connection, { boothId, productId }) {
  return {
    booth: await getBooth(connection, { boothId }),
    products: await listProducts(connection, { boothId }),
    usage: productId ? await getProductUsage(connection, { boothId, productId }) : null,
  };
}

/** Stores `fields`. With `movesPastSales`, every existing sale line of the product also takes its new owner. */
export async function updateProduct(connection, { boothId, productId, fields, movesPastSales = false }) {
  const { id } = await getProductRow(connection, { boothId, productId });
  const { name, price, initialStock, color, ownerMemberId, category, active, photoName } = fields;

  await connection.updateRows(
    'products',
    { name, price, initialStock, color, ownerMemberId, category, active, photoName },
    { id },
  );
  if (movesPastSales) {
    await connection.updateRows('sale_lines', { ownerMemberIdSnapshot: ownerMemberId }, { productId: id });
  }
}

/** Deletes a product and its dependent offer. A product that has sales is soft-deleted, without its photo or offer. */
export async function deleteProduct(connection, { boothId, productId }) {
  const { hasSales, dependentOffer } = await getProductUsage(connection, { boothId, productId });

  if (hasSales) {
    await connection.updateRows(
      'products',
      { deletedAt: Date.now(), photoName: null, offerId: null },
      { id: productId },
    );
  } else {
    await connection.runStatement('DELETE FROM products WHERE id = ?', [productId]);
  }
  if (dependentOffer) await connection.runStatement('DELETE FROM offers WHERE id = ?', [dependentOffer.id]);
}

// `hasSales` counts voided sales too.
// `dependentOffer` is the product's offer if that is a bundle or has no other product, and otherwise null.
async function getProductUsage(connection, { boothId, productId }) {
  const { offerId } = await getProductRow(connection, { boothId, productId });
  const saleLine = await connection.getFirst('SELECT id FROM sale_lines WHERE product_id = ? LIMIT 1', [productId]);
  const offer = (await listOffers(connection, { boothId })).find(({ id }) => id === offerId);
  const isOfferDependent = offer?.kind === 'bundle' || offer?.productIds.length === 1;
  return { hasSales: saleLine !== null, dependentOffer: isOfferDependent ? offer : null };
}
