const LINE_BREAKS_AND_TABS = /[\t\n\r\u2028\u2029]+/g;
// Control characters, unpaired surrogates, the zero-width space, the byte order mark and the two XML noncharacters.
const UNSTORABLE_CHARACTERS = /[\p{Cc}\p{Cs}\u200B\uFEFF\uFFFE\uFFFF]/gu;

/** Prepares typed text for storage or comparison: one line, no control characters, NFC, trimmed. */
export function normalizeText(text) {
  return text.replace(LINE_BREAKS_AND_TABS, ' ').replace(UNSTORABLE_CHARACTERS, '').normalize('NFC').trim();
}

export function countCodePoints(text) {
  return Array.from(text).length;
}

export function truncateCodePoints(text, maxLength) {
  return Array.from(text).slice(0, maxLength).join('');
}
