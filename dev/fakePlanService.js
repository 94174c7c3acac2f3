import { millisecondsInDay } from 'date-fns/constants';

import { AppError } from '../src/utils/AppError';

const PRODUCT_ID = 'wanpan_pro_monthly';
const PRODUCT = { price: '₩3,900', periodUnit: 'month', periodCount: 1 };
const PERIOD_MS = 30 * millisecondsInDay;

/**
 * `forcedError` is null, 'network', 'cancelled' or 'refused'. 'network' fails every request, and the other two only
 * `purchase` and `restore`, as with a real store. With `isPurchasePending`, `purchase` resolves without granting.
 */
export const DEFAULT_FAKE_PLAN_OPTIONS = { isPaid: false, isPurchasePending: false, latencyMs: 0, forcedError: null };

/** A PlanService without a store. `configure(changes)` changes its options while the app runs. */
export function createFakePlanService(initialOptions = {}) {
  const options = { ...DEFAULT_FAKE_PLAN_OPTIONS, ...initialOptions };
  const purchaseListeners = new Set();

  async function simulateRequest({ isInteractive }) {
    if (options.latencyMs > 0) await new Promise((resolve) => setTimeout(resolve, options.latencyMs));
    const { forcedError } = options;
    if (forcedError === 'network' || (forcedError && isInteractive)) {
      throw new AppError(forcedError, `forcedError is ${forcedError}`);
    }
  }

  function buildStatus() {
    return options.isPaid
      ? { isPaid: true, productId: PRODUCT_ID, expiresAt: Date.now() + PERIOD_MS }
      : { isPaid: false, productId: null, expiresAt: null };
  }

  return {
    managementUrl: 'https://play.google.com/store/account/subscriptions',

    async getProduct() {
      await simulateRequest({ isInteractive: false });
      return PRODUCT;
    },

    async getStatus() {
      await simulateRequest({ isInteractive: false });
      return buildStatus();
    },

    async purchase() {
      await simulateRequest({ isInteractive: true });
      if (!options.isPurchasePending) {
        options.isPaid = true;
        purchaseListeners.forEach((listener) => listener());
      }
      return buildStatus();
    },

    async restore() {
      await simulateRequest({ isInteractive: true });
      return buildStatus();
    },

    configure(changes) {
      Object.assign(options, changes);
    },

    subscribeToPurchases(listener) {
      purchaseListeners.add(listener);
      return () => purchaseListeners.delete(listener);
    },
  };
}
