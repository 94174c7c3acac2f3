import { disassemble, getChoseong } from 'es-hangul';

import { normalizeText } from '../utils/text';

const HANGUL_SYLLABLE = /[가-힣]/;

/**
 * Returns the `products` in `category` whose name contains `query`, in input order. A null `category` matches all.
 * Case and spaces are ignored. 스티커 is also found by its initial consonants (ㅅㅌㅋ) and while it is typed (스팈).
 */
export function filterProducts(products, { query = '', category = null }) {
  const categoryProducts = category === null ? products : products.filter((product) => product.category === category);
  const searchText = toSearchText(query);
  if (searchText === '') return categoryProducts;

  const toSearchKey = HANGUL_SYLLABLE.test(searchText) ? disassemble : toInitialConsonants;
  const queryKey = toSearchKey(searchText);
  return categoryProducts.filter((product) => toSearchKey(toSearchText(product.name)).includes(queryKey));
}

/** Lists the distinct categories of `products`, in order of first use. */
export function listCategories(products) {
  return [...new Set(products.map((product) => product.category).filter(Boolean))];
}

function toSearchText(text) {
  return normalizeText(text).replace(/\s/g, '').toLowerCase();
}

// A Korean keyboard merges some consonant pairs (ㄱ then ㅅ becomes ㄳ), which `disassemble` splits again.
function toInitialConsonants(text) {
  return disassemble(getChoseong(text, { keepNonHangul: true }));
}
