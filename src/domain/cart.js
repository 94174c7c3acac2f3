import { MAX_LINE_QTY } from '../constants/limits';
import { indexById, sumBy } from '../utils/collections';
import { priceCart } from './pricing';
import { calculateRemainingStock } from './stock';

/**
 * Returns an empty cart. `id` becomes the id of its sale. A line is `{ productId, qty }`, so prices are always current.
 * `oversoldProductIds` lists the products whose sold-out warning was confirmed, and is not stored.
 */
export function createCart(id) {
  return { id, lines: [], manualDiscount: 0, oversoldProductIds: [] };
}

/** Returns what can be sold: the active `products`, also as `productsById`, and the `offers`. */
export function createCatalog(products, offers) {
  const activeProducts = products.filter((product) => product.active);
  return { products: activeProducts, productsById: indexById(activeProducts), offers };
}

export function isCartEmpty(cart) {
  return cart.lines.length === 0;
}

export function getLineQty(cart, productId) {
  return cart.lines.find((line) => line.productId === productId)?.qty ?? 0;
}

/** Adds `qtyDelta` to the product's line, up to MAX_LINE_QTY. A new line goes last, and a line at 0 is removed. */
export function changeLineQty(cart, productId, qtyDelta) {
  const previousQty = getLineQty(cart, productId);
  const qty = Math.min(previousQty + qtyDelta, MAX_LINE_QTY);

  if (qty <= 0) return removeLines(cart, [productId]);
  if (previousQty === 0) return { ...cart, lines: [...cart.lines, { productId, qty }] };
  return { ...cart, lines: cart.lines.map((line) => (line.productId === productId ? { productId, qty } : line)) };
}

/** Removing the last line resets the cart, so that its manual discount cannot apply to the next buyer. */
export function removeLines(cart, productIds) {
  const lines = cart.lines.filter((line) => !productIds.includes(line.productId));
  return lines.length === 0 ? createCart(cart.id) : { ...cart, lines };
}

/** Adds the lines and the manual discount of `sourceCart` to `cart`, which keeps its id. */
export function mergeCarts(cart, sourceCart) {
  const mergedCart = sourceCart.lines.reduce((result, line) => changeLineQty(result, line.productId, line.qty), cart);
  return { ...mergedCart, manualDiscount: cart.manualDiscount + sourceCart.manualDiscount };
}

/** Whether one more unit of `product` is the first past its remaining stock, and that is not yet confirmed. */
export function needsSoldOutWarning(cart, product) {
  const remainingStock = calculateRemainingStock(product);
  if (remainingStock === null || cart.oversoldProductIds.includes(product.id)) return false;
  return getLineQty(cart, product.id) === Math.max(remainingStock, 0);
}

/** Lists the products of `heldCart` that sales made during the hold have left with too little stock for it. */
export function listProductsSoldOutDuringHold(heldCart, catalog) {
  return heldCart.lines.flatMap(({ productId, qty }) => {
    const product = catalog.productsById.get(productId);
    if (!product || !heldCart.productIdsSoldSinceHold.includes(productId)) return [];
    const remainingStock = calculateRemainingStock(product);
    return remainingStock !== null && qty > remainingStock ? [product] : [];
  });
}

export function allowOverselling(cart, productId) {
  return { ...cart, oversoldProductIds: [...cart.oversoldProductIds, productId] };
}

export function listUnavailableProductIds(cart, catalog) {
  return cart.lines.map((line) => line.productId).filter((productId) => !catalog.productsById.has(productId));
}

/**
 * Prices the lines of `cart` that are in `catalog`.
 * Returns the result of `priceCart`, with `unitCount` and with the `product` of each line.
 */
export function summarizeCart(cart, { productsById, offers }) {
  const lines = cart.lines
    .filter((line) => productsById.has(line.productId))
    .map((line) => ({ ...line, unitPrice: productsById.get(line.productId).price }));
  const pricedCart = priceCart({ lines, offers, manualDiscount: cart.manualDiscount });

  return {
    ...pricedCart,
    lines: pricedCart.lines.map((line) => ({ ...line, product: productsById.get(line.productId) })),
    unitCount: sumBy(lines, (line) => line.qty),
  };
}
