import { calculateRemainingStock } from '../domain/stock';
import { assertCanActivateBooth } from './boothAccess';
import { archiveBooth, getBooth } from './booths';
import { listOffers } from './offers';
import { listProducts } from './products';

/**
 * Creates a booth for another event with the name, bank details, members, offers and undeleted products of `boothId`.
 * Both booths refer to the same photo files. Resolves with the id of the copy.
 * `archivesSource` archives the source first, which makes room for the copy on the free plan.
 */
export async function copyBooth(connection, { boothId, archivesSource = false }) {
  if (archivesSource) await archiveBooth(connection, { boothId });
  await assertCanActivateBooth(connection);

  const booth = await getBooth(connection, { boothId });
  const offers = await listOffers(connection, { boothId });
  const products = await listProducts(connection, { boothId });
  const sourceRows = [booth, ...booth.members, ...offers, ...products];
  const copyIds = new Map(sourceRows.map((row) => [row.id, connection.createId()]));

  await connection.insertRows('booths', [buildBoothRow(booth, copyIds)]);
  await connection.insertRows('members', buildMemberRows(booth.members, copyIds));
  await connection.insertRows('offers', buildOfferRows(offers, copyIds));
  await connection.insertRows('offer_tiers', buildTierRows(offers, copyIds));
  await connection.insertRows('products', buildProductRows(products, copyIds));
  return copyIds.get(boothId);
}

function buildBoothRow(booth, copyIds) {
  return {
    id: copyIds.get(booth.id),
    name: booth.name,
    isEqualSplit: booth.isEqualSplit,
    bankName: booth.bankName,
    accountNumber: booth.accountNumber,
    accountHolder: booth.accountHolder,
    transferQrPhotoName: booth.transferQrPhotoName,
    createdAt: Date.now(),
  };
}

function buildMemberRows(members, copyIds) {
  return members.map((member) => ({ ...member, ...getCopyKeys(member, copyIds) }));
}

function buildOfferRows(offers, copyIds) {
  return offers.map(({ tiers, productIds, ...offer }) => ({ ...offer, ...getCopyKeys(offer, copyIds) }));
}

function buildTierRows(offers, copyIds) {
  return offers.flatMap((offer) => offer.tiers.map((tier) => ({ ...tier, offerId: copyIds.get(offer.id) })));
}

function buildProductRows(products, copyIds) {
  return products.map((product, position) => {
    const remainingStock = calculateRemainingStock(product);
    return {
      ...getCopyKeys(product, copyIds),
      name: product.name,
      price: product.price,
      color: product.color,
      category: product.category,
      photoName: product.photoName,
      active: product.active,
      position,
      initialStock: remainingStock === null ? null : Math.max(0, remainingStock),
      ownerMemberId: copyIds.get(product.ownerMemberId) ?? null,
      offerId: copyIds.get(product.offerId) ?? null,
    };
  });
}

function getCopyKeys(row, copyIds) {
  return { id: copyIds.get(row.id), boothId: copyIds.get(row.boothId) };
}
