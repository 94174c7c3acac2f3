import { applicationId } from 'expo-application';
import { getNetworkStateAsync } from 'expo-network';
import { Platform } from 'react-native';

import { storeBilling } from '../../modules/store-billing';
import { AppError } from '../utils/AppError';
import { rejectAfterTimeout } from '../utils/rejectAfterTimeout';

const PRODUCT_ID = 'wanpan_pro_monthly';
const QUERY_TIMEOUT_MS = 20_000;
const FREE_STATUS = { isPaid: false, productId: null, expiresAt: null };
const PERIOD_UNITS = { D: 'day', W: 'week', M: 'month', Y: 'year' };

const ITEM_ALREADY_OWNED = 'ERR_PLAY_7';
// Every other native code is a refusal.
const ERROR_CODES_BY_NATIVE_CODE = {
  ERR_STOREKIT_USER_CANCELLED: 'cancelled',
  ERR_STOREKIT_NETWORK_ERROR: 'network',
  'ERR_PLAY_-1': 'network', // SERVICE_DISCONNECTED
  ERR_PLAY_1: 'cancelled', // USER_CANCELED
  ERR_PLAY_2: 'network', // SERVICE_UNAVAILABLE
  ERR_PLAY_12: 'network', // NETWORK_ERROR
};

const managementUrl = Platform.select({
  ios: 'https://apps.apple.com/account/subscriptions',
  android: `https://play.google.com/store/account/subscriptions?sku=${PRODUCT_ID}&package=${applicationId}`,
});

/**
 * Returns the release PlanService.
 * `getStatus`, `purchase` and `restore` resolve with `{ isPaid, productId, expiresAt }`; a purchase that the store has
 * yet to confirm is not paid. `getProduct` resolves with `{ price, periodUnit, periodCount }`.
 * All four reject with an AppError whose `code` is 'network', 'cancelled' or 'refused'.
 */
export function createDevicePlanService({ billing = storeBilling, getNetworkState = getNetworkStateAsync } = {}) {
  if (!billing) return createFreeOnlyService();

  // Offline, both stores answer from their own cache. An empty answer would downgrade a subscriber, and a paid one
  // would renew `checkedAt` without limit.
  async function requestOnline(request) {
    try {
      const { isInternetReachable } = await getNetworkState();
      if (!isInternetReachable) throw new AppError('network', `isInternetReachable is ${isInternetReachable}`);
      return await request();
    } catch (error) {
      if (error instanceof AppError) throw error;
      throw new AppError(ERROR_CODES_BY_NATIVE_CODE[error.code] ?? 'refused', error.message, { cause: error });
    }
  }

  return {
    managementUrl,
    getProduct: () => requestOnline(() => limitQueryTime(queryProduct(billing))),
    getStatus: () => requestOnline(() => limitQueryTime(queryStatus(billing))),
    purchase: () => requestOnline(() => purchaseSubscription(billing)),
    restore: () => requestOnline(() => restoreSubscription(billing)),
  };
}

/** The PlanService of a build without the billing module. */
function createFreeOnlyService() {
  const refuseRequest = () => Promise.reject(new AppError('refused', 'The StoreBilling native module is not linked'));
  return {
    managementUrl,
    getProduct: refuseRequest,
    getStatus: async () => FREE_STATUS,
    purchase: refuseRequest,
    restore: refuseRequest,
  };
}

function limitQueryTime(query) {
  const timeoutError = new AppError('network', `The store did not answer within ${QUERY_TIMEOUT_MS} ms`);
  return rejectAfterTimeout(query, QUERY_TIMEOUT_MS, timeoutError);
}

async function queryProduct(billing) {
  const { price, period } = await billing.getProduct(PRODUCT_ID);
  const match = /^P(\d+)([DWMY])$/.exec(period);
  if (!match) throw new AppError('refused', `period of ${PRODUCT_ID} must be a duration in one unit, got "${period}"`);
  return { price, periodUnit: PERIOD_UNITS[match[2]], periodCount: Number(match[1]) };
}

async function queryStatus(billing) {
  const status = processPurchases(billing, await billing.listPurchases());
  // iOS calls a venue's Wi-Fi reachable even when it has no internet, so "free" also needs an answer to a product query.
  if (!status.isPaid) await billing.getProduct(PRODUCT_ID);
  return status;
}

async function purchaseSubscription(billing) {
  try {
    return processPurchases(billing, await billing.purchase(PRODUCT_ID));
  } catch (error) {
    if (error.code === ITEM_ALREADY_OWNED) return restoreSubscription(billing);
    throw error;
  }
}

async function restoreSubscription(billing) {
  await billing.syncPurchases?.();
  return limitQueryTime(queryStatus(billing));
}

/** Returns the status that `purchases` grant, and acknowledges the granting purchase. */
function processPurchases(billing, purchases) {
  const purchase = purchases.find(({ productIds, isPurchased }) => isPurchased && productIds.includes(PRODUCT_ID));
  if (!purchase) return FREE_STATUS;

  // Google Play refunds a purchase that stays unacknowledged for three days. Each later check retries a failure.
  if (!purchase.isAcknowledged) {
    billing.acknowledgePurchase(purchase.token).catch((error) => console.warn('acknowledgePurchase failed', error));
  }
  return { isPaid: true, productId: PRODUCT_ID, expiresAt: purchase.expiresAt ? Math.round(purchase.expiresAt) : null };
}
