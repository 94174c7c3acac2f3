import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { startOfHour } from 'date-fns/startOfHour';
import { startOfMinute } from 'date-fns/startOfMinute';

import { sumBy } from '../utils/collections';

// The time axis joins `periods`, one `{ startAt, endAt }` per selling day, end to end. Time between them has no width.
// A fraction is a position on the axis, from 0 to 1.

const MIN_HOUR_ALIGNED_DURATION_MS = 2 * millisecondsInHour;
// On a longer axis a weekday could name two dates.
const MAX_WEEKDAY_SPAN_MS = 6 * millisecondsInDay;
const MAX_HOUR_INTERVAL_COUNT = 4;

/** Returns the period of one day's sales. It lasts at least a minute, and a long one starts on the hour. */
export function buildSellingPeriod(firstSaleAt, lastSaleAt) {
  const roundDown = lastSaleAt - firstSaleAt >= MIN_HOUR_ALIGNED_DURATION_MS ? startOfHour : startOfMinute;
  const startAt = roundDown(firstSaleAt).getTime();
  return { startAt, endAt: Math.max(lastSaleAt, startAt + millisecondsInMinute) };
}

export function sumDurations(periods) {
  return sumBy(periods, ({ startAt, endAt }) => endAt - startAt);
}

export function calculateTimeFraction(periods, timestamp) {
  const elapsedMs = sumBy(periods, ({ startAt, endAt }) => Math.max(0, Math.min(timestamp, endAt) - startAt));
  return elapsedMs / sumDurations(periods);
}

/** Lists the `{ timestamp, patternName }` worth labelling, most important first. See `datePatterns` in locales. */
export function listTimeTicks(periods) {
  const { startAt } = periods[0];
  const { endAt } = periods.at(-1);

  if (periods.length === 1) return [startAt, endAt, ...listHourTimestamps(periods[0])].map(buildClockTick);
  if (endAt - startAt > MAX_WEEKDAY_SPAN_MS) {
    return periods.map((period) => ({ timestamp: period.startAt, patternName: 'monthDay' }));
  }
  return [
    ...periods.map((period) => ({ timestamp: period.startAt, patternName: 'weekdayHour' })),
    buildClockTick(endAt),
  ];
}

function buildClockTick(timestamp) {
  return { timestamp, patternName: new Date(timestamp).getMinutes() === 0 ? 'hour' : 'time' };
}

function listHourTimestamps({ startAt, endAt }) {
  const stepMs = Math.ceil((endAt - startAt) / millisecondsInHour / MAX_HOUR_INTERVAL_COUNT) * millisecondsInHour;
  const timestamps = [];
  for (let timestamp = startOfHour(startAt).getTime() + stepMs; timestamp < endAt; timestamp += stepMs) {
    timestamps.push(timestamp);
  }
  return timestamps;
}
