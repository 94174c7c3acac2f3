import { MAX_LINE_QTY, MAX_PRICE } from '../constants/limits';
import { formatInteger } from '../utils/money';
import { normalizeText } from '../utils/text';
import { parseWholeNumber } from './wholeNumber';

export const MIN_PRODUCT_COUNTS = { multi_buy: 1, bundle: 2 };
export const MIN_TIER_QTY = 2;
export const BLANK_TIER_VALUES = { qty: '', price: '' };

const NEW_OFFER = { kind: 'multi_buy', name: '', price: null, tiers: [], productIds: [] };

/** The form holds the prices of both kinds as text, so that switching the kind loses nothing. */
export function toOfferFormValues({ kind, name, price, tiers, productIds } = NEW_OFFER) {
  const tierValues = tiers.map((tier) => ({ qty: formatInteger(tier.qty), price: formatInteger(tier.price) }));
  return {
    kind,
    name,
    productIds,
    price: price === null ? '' : formatInteger(price),
    tiers: tierValues.length > 0 ? tierValues : [BLANK_TIER_VALUES],
  };
}

/** Converts validated form values to the offer that `saveOffer` takes. */
export function parseOfferFormValues({ kind, name, price, tiers, productIds }) {
  return {
    kind,
    name: normalizeText(name),
    productIds,
    price: kind === 'bundle' ? parseOfferPrice(price) : null,
    tiers: kind === 'bundle' ? [] : tiers.map(parseTierValues),
  };
}

/** Returns `{ qty, price }`, or null while either text is blank or invalid. */
export function parseTierValues(tierValues) {
  const qty = parseWholeNumber(tierValues.qty, MAX_LINE_QTY).value;
  const price = parseOfferPrice(tierValues.price);
  return qty >= MIN_TIER_QTY && price !== null ? { qty, price } : null;
}

/** Returns null while `text` is blank or invalid. */
export function parseOfferPrice(text) {
  return parseWholeNumber(text, MAX_PRICE).value ?? null;
}
