import { createContext, useContext, useEffect, useMemo, useState } from 'react';

import { hasPaidPlan } from '../db/boothAccess';
import { savePlanState } from '../db/planState';
import { useDatabase } from './DatabaseContext';
import { useServices } from './ServicesContext';

const PlanContext = createContext(null);

export function PlanProvider({ children }) {
  const { plan } = useServices();
  const database = useDatabase();
  const [isPaid, setIsPaid] = useState(false);

  useEffect(() => {
    async function refreshStatus() {
      setIsPaid(await database.read(hasPaidPlan));
      const [check] = await Promise.allSettled([plan.getStatus()]);
      if (check.status === 'rejected') return;
      await database.write(savePlanState, { ...check.value, checkedAt: Date.now() }, { isReadOnlyExempt: true });
      setIsPaid(check.value.isPaid);
    }
    refreshStatus();
  }, [database, plan]);

  const value = useMemo(() => ({ isPaid }), [isPaid]);
  return <PlanContext value={value}>{children}</PlanContext>;
}

export function usePlan() {
  return useContext(PlanContext);
}
