import { isSameMonth } from 'date-fns/isSameMonth';
import { isSameYear } from 'date-fns/isSameYear';
import { useTranslation } from 'react-i18next';

import { parseDay } from '../utils/dates';
import { useDateFormatter } from './useDateFormatter';
import { useToday } from './useToday';

/** Returns text such as "Winter Fair · Jan 16–17", which is empty for a booth with neither event name nor dates. */
export function useEventDescription({ eventName, startDate, endDate }) {
  const { t } = useTranslation();
  const formatDateAs = useDateFormatter();
  const today = useToday();

  function formatRangeInYear(start, end) {
    const startText = formatDateAs('monthDay', start);
    if (start.getTime() === end.getTime()) return startText;
    return `${startText}–${formatDateAs(isSameMonth(start, end) ? 'dayOfMonth' : 'monthDay', end)}`;
  }

  function formatRange(start, end) {
    if (!isSameYear(start, end)) return `${formatDateAs('fullDate', start)}–${formatDateAs('fullDate', end)}`;
    const dates = formatRangeInYear(start, end);
    return isSameYear(start, parseDay(today)) ? dates : t('booths.datesInYear', { dates, year: start.getFullYear() });
  }

  if (startDate === null && endDate === null) return eventName;
  const dates = formatRange(parseDay(startDate ?? endDate), parseDay(endDate ?? startDate));
  return eventName === '' ? dates : `${eventName} · ${dates}`;
}
