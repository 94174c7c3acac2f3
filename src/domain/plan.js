import { millisecondsInDay } from 'date-fns/constants';

import { OFFLINE_PLAN_DAYS, OFFLINE_PLAN_WARNING_DAYS } from '../constants/limits';

const CACHE_LIFETIME_MS = OFFLINE_PLAN_DAYS * millisecondsInDay;
const WARNING_DURATION_MS = OFFLINE_PLAN_WARNING_DAYS * millisecondsInDay;

/**
 * Classifies the cached `planState`, which is null before the first check:
 * - 'free': never paid on this device.
 * - 'paid': the store confirmed the subscription recently.
 * - 'cache_expiring': still paid, in the last OFFLINE_PLAN_WARNING_DAYS of the cache's lifetime.
 * - 'cache_expired': paid at the last check, which is too old to count.
 * - 'lapsed': the store reported that the subscription has ended.
 *
 * `expiresAt` is ignored: Google Play reports none, and it is in the past during the App Store's grace period.
 */
export function getPlanStatus(planState, now) {
  if (!planState?.isPaid) return planState?.productId ? 'lapsed' : 'free';

  const cacheAgeMs = now - planState.checkedAt;
  // A clock set backwards gives a negative age, which would otherwise never reach the lifetime.
  if (Math.abs(cacheAgeMs) >= CACHE_LIFETIME_MS) return 'cache_expired';
  return cacheAgeMs >= CACHE_LIFETIME_MS - WARNING_DURATION_MS ? 'cache_expiring' : 'paid';
}

export function isPlanPaid(planState, now) {
  return ['paid', 'cache_expiring'].includes(getPlanStatus(planState, now));
}

export function getCacheExpiryTime(planState) {
  return planState.checkedAt + CACHE_LIFETIME_MS;
}

/** Returns the timestamp at which a paid status changes without a new check, or null when the plan is not paid. */
export function getNextStatusChangeTime(planState, now) {
  const status = getPlanStatus(planState, now);
  if (status === 'paid') return getCacheExpiryTime(planState) - WARNING_DURATION_MS;
  return status === 'cache_expiring' ? getCacheExpiryTime(planState) : null;
}
