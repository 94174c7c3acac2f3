import { millisecondsInDay } from 'date-fns/constants';

import { OFFLINE_PLAN_DAYS } from '../constants/limits';

/** A cached paid state holds for OFFLINE_PLAN_DAYS after `checkedAt`. `planState` is null before the first check. */
export function isPlanPaid(planState, now) {
  return planState !== null && planState.isPaid && now - planState.checkedAt <= OFFLINE_PLAN_DAYS * millisecondsInDay;
}
