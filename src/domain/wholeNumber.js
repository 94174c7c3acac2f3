import { groupDigits } from '../utils/money';
import { normalizeText } from '../utils/text';

// Korean Windows fonts draw the backslash as a won sign, so pasted prices can start with one.
const UNIT_PREFIX = /^(₩|\\|krw)\s*/i;
const UNIT_SUFFIX = /\s*(원|₩|won|krw|개|pcs|ea|%)$/i;
// A comma followed by fewer than three digits could be a decimal comma, so it does not match.
const GROUPED_DIGITS = /^\d+(,\d{3,4})*$|^\d{1,3}( \d{3})+$/;

/**
 * Parses a non-negative integer as people type or paste it: `3000`, `3,000`, `₩3,000`, `3,000원`, full-width digits.
 * Returns `{ value }`, where value is null for blank text, or `{ errorCode }` of 'not_whole_number' or 'too_large'.
 */
export function parseWholeNumber(text, maxValue = Number.MAX_SAFE_INTEGER) {
  const normalizedText = normalizeText(text.normalize('NFKC'));
  if (normalizedText === '') return { value: null };

  const digits = normalizedText.replace(UNIT_PREFIX, '').replace(UNIT_SUFFIX, '');
  if (!GROUPED_DIGITS.test(digits)) return { errorCode: 'not_whole_number' };

  const value = Number(digits.replace(/\D/g, ''));
  return value > maxValue ? { errorCode: 'too_large' } : { value };
}

/**
 * Keeps the thousands separators in position while digits are typed or deleted.
 * Any other edit is returned unchanged, so that validation sees what the user entered.
 */
export function regroupEditedDigits(previousText, nextText) {
  const isPlainDigits = /^\d+$/.test(nextText);
  const isKeystroke =
    /^[\d,]*\d$/.test(nextText) &&
    previousText === regroupDigits(previousText) &&
    Math.abs(nextText.length - previousText.length) === 1;
  return isPlainDigits || isKeystroke ? regroupDigits(nextText) : nextText;
}

function regroupDigits(text) {
  return groupDigits(text.replaceAll(',', ''));
}
