import { sumBy } from '../utils/collections';
import { priceCart } from './pricing';

/**
 * Returns `{ minSaving, maxSaving }` of one set of `tier`, filled with the cheapest or the most expensive of `products`.
 * Both are 0 when single units and `otherTiers` already cost no more, because `priceCart` then never needs the tier.
 */
export function calculateTierSavings(tier, otherTiers, products) {
  const prices = products.map((product) => product.price);
  const line = { productId: 'sample', unitPrice: Math.max(...prices), qty: tier.qty };
  const otherOffer = { kind: 'multi_buy', productIds: [line.productId], tiers: otherTiers };
  const { subtotal, total } = priceCart({ lines: [line], offers: [otherOffer] });

  if (total <= tier.price) return { minSaving: 0, maxSaving: 0 };
  return { minSaving: Math.max(Math.min(...prices) * tier.qty - tier.price, 0), maxSaving: subtotal - tier.price };
}

/** Returns `{ minSaving, maxSaving }`, which are equal for a bundle. */
export function calculateBundleSavings(price, products) {
  const saving = Math.max(sumBy(products, (product) => product.price) - price, 0);
  return { minSaving: saving, maxSaving: saving };
}

/** Returns 'hidden_product', 'no_saving' or null. A later edit of the offer's `products` can cause either. */
export function findOfferProblem({ kind, price, tiers }, products) {
  const activeProducts = products.filter((product) => product.active);
  const requiredActiveCount = kind === 'bundle' ? products.length : 1;
  if (activeProducts.length < requiredActiveCount) return 'hidden_product';

  const savings =
    kind === 'bundle'
      ? [calculateBundleSavings(price, activeProducts)]
      : tiers.map((tier) => calculateTierSavings(tier, [], activeProducts));
  return savings.some(({ maxSaving }) => maxSaving > 0) ? null : 'no_saving';
}
