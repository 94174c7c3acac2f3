import { toDay } from '../utils/dates';
import { normalizeText, truncateCodePoints } from '../utils/text';

const MAX_NAME_LENGTH = 30;
const FALLBACK_NAME = 'booth';
// Characters that Windows forbids, brackets, which Android's URI parser rejects, and text direction overrides.
const UNSAFE_CHARACTERS = /[/\\:*?"<>|[\]\u202A-\u202E\u2066-\u2069]/g;
// A leading dot would hide the file.
const LEADING_DOTS_AND_SPACES = /^[. ]+/;

/** Returns `<name>_<yyyy-MM-dd>.xlsx`, where `<name>` is at most 30 safe code points of `boothName`. */
export function buildExportFileName(boothName, date) {
  const safeName = normalizeText(boothName)
    .replace(UNSAFE_CHARACTERS, '')
    .replace(/\s+/g, ' ')
    .replace(LEADING_DOTS_AND_SPACES, '');
  const name = truncateCodePoints(safeName, MAX_NAME_LENGTH).trimEnd() || FALLBACK_NAME;
  return `${name}_${toDay(date)}.xlsx`;
}
