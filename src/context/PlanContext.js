import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import { AppState } from 'react-native';

import { useDatabase } from './DatabaseContext';
import { createPlanStore } from './planStore';
import { useServices } from './ServicesContext';

const PlanContext = createContext(null);

/** Renders `children` as soon as the cached plan is read. The check with the store runs in the background. */
export function PlanProvider({ children }) {
  const { plan: planService } = useServices();
  const database = useDatabase();
  const [snapshot, setSnapshot] = useState(null);
  const { loadPlan, refreshPlan, purchasePlan, restorePlan } = useMemo(
    () => createPlanStore({ database, planService, onSnapshot: setSnapshot }),
    [database, planService],
  );

  useEffect(() => {
    loadPlan();
  }, [loadPlan]);

  useEffect(() => {
    if (!snapshot) return undefined;
    const timer = snapshot.nextChangeAt && setTimeout(refreshPlan, snapshot.nextChangeAt - Date.now());
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') refreshPlan();
    });
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [snapshot, refreshPlan]);

  const value = useMemo(
    () => snapshot && { ...snapshot, refreshPlan, purchasePlan, restorePlan },
    [snapshot, refreshPlan, purchasePlan, restorePlan],
  );
  return value && <PlanContext value={value}>{children}</PlanContext>;
}

/**
 * Returns `{ isPaid, status, planState, hasCheckFailed, refreshPlan, purchasePlan, restorePlan }`.
 * See `getPlanStatus` for the values of `status`.
 */
export function usePlan() {
  return useContext(PlanContext);
}
