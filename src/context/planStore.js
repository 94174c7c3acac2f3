import { getPlanState, savePlanState } from '../db/planState';
import { getNextStatusChangeTime, getPlanStatus, isPlanPaid } from '../domain/plan';

/**
 * Keeps the cached PlanState in step with `planService`, and passes each new snapshot to `onSnapshot`.
 * `purchasePlan` and `restorePlan` settle like the service's own methods. The other functions never reject.
 */
export function createPlanStore({ database, planService, onSnapshot }) {
  let planState = null;
  let hasCheckFailed = false;
  let previousSnapshot = null;
  let nextSequenceNumber = 1;
  let savedSequenceNumber = 0;

  function publishSnapshot() {
    const now = Date.now();
    const snapshot = {
      planState,
      hasCheckFailed,
      status: getPlanStatus(planState, now),
      isPaid: isPlanPaid(planState, now),
      nextChangeAt: getNextStatusChangeTime(planState, now),
    };
    // Queries derive read-only booths from the plan, so they reload when it flips.
    if (previousSnapshot && previousSnapshot.isPaid !== snapshot.isPaid) database.notifyChangeListeners();
    previousSnapshot = snapshot;
    onSnapshot(snapshot);
  }

  async function saveStoreStatus(storeStatus, sequenceNumber) {
    if (sequenceNumber < savedSequenceNumber) return;
    savedSequenceNumber = sequenceNumber;
    const checkedState = { ...storeStatus, checkedAt: Date.now() };
    planState = await database.runMutation(savePlanState, checkedState, { isReadOnlyExempt: true, isSilent: true });
    hasCheckFailed = false;
    publishSnapshot();
  }

  async function refreshPlan() {
    const sequenceNumber = nextSequenceNumber++;
    publishSnapshot();
    try {
      await saveStoreStatus(await planService.getStatus(), sequenceNumber);
    } catch {
      hasCheckFailed = true;
      publishSnapshot();
    }
    return { hasCheckFailed };
  }

  async function loadPlan() {
    // An unreadable cache counts as empty, so that the app still opens and the store can fill it again.
    planState = await database.runQuery(getPlanState).catch(() => null);
    await refreshPlan();
  }

  // Numbered on completion: closing the store's payment sheet starts a check that may not see the purchase yet.
  async function saveTransactionResult(storeStatus) {
    await saveStoreStatus(storeStatus, nextSequenceNumber++);
    return storeStatus;
  }

  return {
    loadPlan,
    refreshPlan,
    purchasePlan: () => planService.purchase().then(saveTransactionResult),
    restorePlan: () => planService.restore().then(saveTransactionResult),
  };
}
