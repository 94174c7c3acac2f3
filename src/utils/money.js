const THOUSANDS_BOUNDARY = /\B(?=(\d{3})+$)/g;

/** Inserts thousands separators, which are commas in both supported languages. */
export function groupDigits(digits) {
  return digits.replace(THOUSANDS_BOUNDARY, ',');
}

/** Formats 18000 as "18,000". A fractional value throws instead of being rounded. */
export function formatInteger(value) {
  if (!Number.isSafeInteger(value)) throw new RangeError(`value must be a safe integer, got ${value}`);
  return `${value < 0 ? '−' : ''}${groupDigits(String(Math.abs(value)))}`;
}

/** Formats 18000 as "₩18,000" and -500 as "−₩500". */
export function formatWon(amount) {
  return `${amount < 0 ? '−' : ''}₩${formatInteger(Math.abs(amount))}`;
}
