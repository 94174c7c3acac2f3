import { useCallback } from 'react';

import { useStoredSetting } from './useStoredSetting';
import { useToday } from './useToday';

/**
 * Returns `[day, setDay]`, where a null day means all days. Each `scope`, such as 'records', stores its latest choice.
 * A choice applies only to the booth in which it was made, and only until the end of the day on which it was made.
 */
export function useDayFilter(boothId, scope) {
  const today = useToday();
  const [choice, setChoice] = useStoredSetting(`dayFilter.${scope}`);
  const isCurrent = choice?.boothId === boothId && choice.chosenOn === today;
  const setDay = useCallback((day) => setChoice({ boothId, day, chosenOn: today }), [setChoice, boothId, today]);

  return [isCurrent ? choice.day : null, setDay];
}
