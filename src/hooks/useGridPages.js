import { useMemo, useState } from 'react';

import { findGridPage, splitIntoGridPages } from '../domain/gridPages';

/**
 * Pages the non-empty list `products`. Returns `{ pages, page, showProductIndex }`.
 * When products are appended, `page` becomes the one that holds the first of them.
 */
export function useGridPages(products, columnCount) {
  const pages = useMemo(() => splitIntoGridPages(products, columnCount), [products, columnCount]);
  const [shownIndex, setShownIndex] = useState(0);
  const [previousCount, setPreviousCount] = useState(products.length);

  if (products.length !== previousCount) {
    setPreviousCount(products.length);
    if (products.length > previousCount) setShownIndex(previousCount);
  }

  return { pages, page: findGridPage(pages, shownIndex), showProductIndex: setShownIndex };
}
