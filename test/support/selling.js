import { DOUBLE_TAP_TIMEOUT_MS } from '../../src/constants/limits';
import { durations } from '../../src/constants/theme';
import { advanceTime, getButton, pressButton, pressElement } from './interactions';

export const STICKER = { name: 'Sticker', price: 3_000 };
export const ACRYLIC_STAND = { name: 'Acrylic stand', price: 12_000 };

export async function pressButtons(names) {
  for (const name of names) await pressButton(name);
}

/** Returns the cart bar's button, whose name is like "2 items · 3 pcs, ₩18,000, Cart". */
export function getCartBar() {
  return getButton(/, Cart$/);
}

export function openCartSheet() {
  return pressElement(getCartBar());
}

function waitForSheetExit() {
  return advanceTime(durations.exitMs);
}

/** Applies the discount of the key `keyName` in an open checkout, and waits until Confirm is enabled again. */
export async function applyDiscount(keyName) {
  await pressButtons(['Discount', keyName, 'Apply']);
  await advanceTime(DOUBLE_TAP_TIMEOUT_MS);
}

/** Sells one unit per entry of `productNames` for exact cash. */
export async function sellProducts(productNames) {
  await pressButtons([...productNames, 'Checkout', 'Confirm']);
  await waitForSheetExit();
}
