// An entry is `{ amount, isTyped }`, or null while a default amount applies. The first input replaces that default.

/** Quick amounts add up, like banknotes. */
export function addQuickAmount(entry, quickAmount, maxAmount) {
  return { amount: Math.min((entry?.amount ?? 0) + quickAmount, maxAmount), isTyped: false };
}

/** Appends to a typed amount, and replaces any other. */
export function appendDigits(entry, digits, maxAmount) {
  return { amount: Math.min(Number(`${getTypedAmount(entry)}${digits}`), maxAmount), isTyped: true };
}

/** Shortens a typed amount, and clears any other. */
export function deleteLastDigit(entry) {
  return { amount: Math.floor(getTypedAmount(entry) / 10), isTyped: true };
}

function getTypedAmount(entry) {
  return entry?.isTyped ? entry.amount : 0;
}
