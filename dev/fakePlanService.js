import { millisecondsInDay } from 'date-fns/constants';

import { AppError } from '../src/utils/AppError';

const PRODUCT_ID = 'wanpan_pro_monthly';
const PERIOD_MS = 30 * millisecondsInDay;

/** A PlanService without a store. `forcedError` is null, 'network', 'cancelled' or 'refused'. */
export function createFakePlanService(initialOptions = {}) {
  const options = { isPaid: false, latencyMs: 0, forcedError: null, ...initialOptions };
  const purchaseListeners = new Set();

  async function simulateRequest() {
    if (options.latencyMs > 0) await new Promise((resolve) => setTimeout(resolve, options.latencyMs));
    if (options.forcedError) throw new AppError(options.forcedError, `forcedError is ${options.forcedError}`);
  }

  function buildStatus() {
    return options.isPaid
      ? { isPaid: true, productId: PRODUCT_ID, expiresAt: Date.now() + PERIOD_MS }
      : { isPaid: false, productId: null, expiresAt: null };
  }

  async function getStatus() {
    await simulateRequest();
    return buildStatus();
  }

  return {
    getStatus,
    restore: getStatus,

    async purchase() {
      await simulateRequest();
      options.isPaid = true;
      purchaseListeners.forEach((listener) => listener());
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
