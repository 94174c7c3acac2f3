import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { lightFormat } from 'date-fns/lightFormat';
import { enUS } from 'date-fns/locale/en-US';
import { ko } from 'date-fns/locale/ko';
import { parseISO } from 'date-fns/parseISO';

// A "day" is a calendar date in the device's time zone, as `yyyy-MM-dd`. A timestamp is in epoch milliseconds.

const DATE_LOCALES = { en: enUS, ko };

export function toDay(dateOrTimestamp) {
  return lightFormat(dateOrTimestamp, 'yyyy-MM-dd');
}

/** Returns the Date of local midnight at the start of `day`. */
export function parseDay(day) {
  return parseISO(day);
}

/** Returns the half-open timestamp range of `day`, or of all time when `day` is null. */
export function getDayRange(day) {
  if (day === null) return { startAt: 0, endAt: Number.MAX_SAFE_INTEGER };
  const start = parseDay(day);
  return { startAt: start.getTime(), endAt: parseDay(toDay(addDays(start, 1))).getTime() };
}

export function formatLocalizedDate(dayOrTimestamp, pattern, language) {
  const date = typeof dayOrTimestamp === 'string' ? parseDay(dayOrTimestamp) : dayOrTimestamp;
  return format(date, pattern, { locale: DATE_LOCALES[language] });
}
