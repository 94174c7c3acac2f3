import { LOW_STOCK_THRESHOLD } from '../constants/limits';
import { sumBy } from '../utils/collections';
import { calculateRemainingStock } from './stock';

/** Counts `products` by state. Stock figures cover products with tracked stock, and an oversold one has none left. */
export function summarizeInventory(products) {
  const activeCount = products.filter((product) => product.active).length;
  const remainingStocks = products.map(calculateRemainingStock).filter((stock) => stock !== null);
  const positiveStocks = remainingStocks.filter((stock) => stock > 0);

  return {
    activeCount,
    hiddenCount: products.length - activeCount,
    lowStockCount: positiveStocks.filter((stock) => stock <= LOW_STOCK_THRESHOLD).length,
    soldOutCount: remainingStocks.length - positiveStocks.length,
    remainingQty: remainingStocks.length === 0 ? null : sumBy(positiveStocks, (stock) => stock),
  };
}
