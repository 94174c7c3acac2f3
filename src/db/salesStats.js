import { getRevenueTimeline } from './revenueTimeline';
import { getSaleTotals } from './saleTotals';

/**
 * Resolves with `{ day, totals, plottedProduct, timeline }` in one read, so the figures and the graph change together.
 * When `productId` is not among `totals.productTotals`, `plottedProduct` is null and `timeline` covers all products.
 */
export async function getSalesStats(connection, { boothId, day = null, productId = null }) {
  const totals = await getSaleTotals(connection, { boothId, day });
  const plottedProduct = totals.productTotals.find((product) => product.id === productId) ?? null;
  const timeline = await getRevenueTimeline(connection, { boothId, day, productId: plottedProduct?.id });
  return { day, totals, plottedProduct, timeline };
}
