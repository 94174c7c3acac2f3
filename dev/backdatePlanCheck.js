import { millisecondsInDay } from 'date-fns/constants';

import { openDatabase } from '../src/db/database';
import { savePlanState } from '../src/db/planState';
import { createFakePlanService } from './fakePlanService';

/** Caches a paid plan checked `dayCount` days ago. App must be unmounted, because this opens its own connection. */
export async function backdatePlanCheck(services, dayCount) {
  const paidStatus = await createFakePlanService({ isPaid: true }).getStatus();
  const planState = { ...paidStatus, checkedAt: Date.now() - dayCount * millisecondsInDay };
  const database = await openDatabase(services);
  await database.runMutation(savePlanState, planState, { isReadOnlyExempt: true }).finally(database.closeConnection);
}
