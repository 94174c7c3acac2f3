import { useCallback } from 'react';

import { toDay } from '../utils/dates';
import { useDateFormatter } from './useDateFormatter';
import { useToday } from './useToday';

/** Returns `formatTime(timestamp)`, which adds the date to a time that is not from today. */
export function usePickupTimeFormatter() {
  const today = useToday();
  const formatDateAs = useDateFormatter();
  return useCallback(
    (timestamp) => formatDateAs(toDay(timestamp) === today ? 'time' : 'timeWithDate', timestamp),
    [formatDateAs, today],
  );
}
