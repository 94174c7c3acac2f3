import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import { parseDay } from '../utils/dates';

/**
 * Returns `{ phase: 'upcoming', dayCount }` with the days until the start, `{ phase: 'ongoing', dayCount }` with the
 * number of the current event day, `{ phase: 'ended' }`, or null when the dates that are set do not determine it.
 */
export function getEventStatus({ startDate, endDate }, today) {
  if (endDate !== null && today > endDate) return { phase: 'ended' };
  if (startDate === null) return null;

  const elapsedDayCount = differenceInCalendarDays(parseDay(today), parseDay(startDate));
  if (elapsedDayCount < 0) return { phase: 'upcoming', dayCount: -elapsedDayCount };
  if (elapsedDayCount > 0 && endDate === null) return null;
  return { phase: 'ongoing', dayCount: elapsedDayCount + 1 };
}
