import { MAX_RECEIVED } from '../constants/limits';

/** The result is negative when `received` is short of `total`. */
export function calculateChange(total, received) {
  return received - total;
}

export function isPayableInCash(total) {
  return total <= MAX_RECEIVED;
}

export function isCashPaymentValid(total, received) {
  return received >= total && received <= MAX_RECEIVED;
}
