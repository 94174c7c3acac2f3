import { splitIntoChunks } from '../utils/collections';

// A sortable grid mounts every tile, each with its own gestures and animated styles.
const MAX_TILES_PER_PAGE = 36;

/** Splits `products` into pages of `{ startIndex, products }` that hold whole rows, so every tile keeps its column. */
export function splitIntoGridPages(products, columnCount) {
  const pageSize = Math.floor(MAX_TILES_PER_PAGE / columnCount) * columnCount;
  return splitIntoChunks(products, pageSize).map((pageProducts, pageIndex) => ({
    startIndex: pageIndex * pageSize,
    products: pageProducts,
  }));
}

/** Returns the page that holds `productIndex`, or the last page for an index past the end. */
export function findGridPage(pages, productIndex) {
  return pages.findLast((page) => page.startIndex <= productIndex);
}
