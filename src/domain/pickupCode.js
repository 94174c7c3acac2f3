import { normalizeText } from '../utils/text';

const WEB_LINK_PREFIX = /^https?:\/\//i;
const FULL_WIDTH_ASCII = /[\uFF01-\uFF5E]/g;
const NUL_SYMBOL = '\u2400';
const SHORT_CODE_LENGTH = 18;

/** Lists the distinct payloads of `scanFromURLAsync` results. On Android `data` is display text and `raw` is whole. */
export function listDecodedCodes(scanResults) {
  return [...new Set(scanResults.map(({ raw, data }) => raw ?? data).filter(Boolean))];
}

/** Prepares a typed code for storage or search, so that it equals the same code read from a QR. */
export function normalizeTypedCode(text) {
  return normalizeText(text).replace(FULL_WIDTH_ASCII, (character) => character.normalize('NFKC'));
}

/** expo-sqlite on iOS cuts text at the first NUL, which would merge codes that differ only after one. */
export function escapeNulCharacters(code) {
  return code.replaceAll('\0', NUL_SYMBOL);
}

/**
 * Returns `rawCode` as one line of at most `maxLength` code points. Codes from one service share their prefix, so the
 * start is cut, up to a slash when that keeps at least half of `maxLength`.
 */
export function shortenCode(rawCode, maxLength = SHORT_CODE_LENGTH) {
  const characters = Array.from(normalizeText(rawCode));
  if (characters.length <= maxLength) return characters.join('');

  const suffix = characters.slice(-(maxLength - 1));
  const slashIndex = suffix.slice(0, maxLength / 2).indexOf('/');
  return `…${suffix.slice(Math.max(slashIndex, 0)).join('')}`;
}

/** Returns the normalized URL of a code that is an http or https link, and null for any other code. */
export function getOrderUrl(rawCode) {
  const link = rawCode.trim();
  return WEB_LINK_PREFIX.test(link) && URL.canParse(link) ? new URL(link).href : null;
}
