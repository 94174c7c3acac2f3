import { buildSellingPeriod, calculateTimeFraction, listTimeTicks } from './timeAxis';

const parseTime = (dayAndTime) => Date.parse(`2027-01-${dayAndTime}+09:00`);
const SATURDAY = { startAt: parseTime('16T10:00'), endAt: parseTime('16T16:00') };
const SUNDAY = { startAt: parseTime('17T10:00'), endAt: parseTime('17T14:00') };

test('starts a long period on the hour', () => {
  expect(buildSellingPeriod(parseTime('16T10:25'), parseTime('16T16:00'))).toEqual(SATURDAY);
});

test('starts a short period at the minute of its first sale', () => {
  expect(buildSellingPeriod(parseTime('16T10:25:30'), parseTime('16T10:40')).startAt).toBe(parseTime('16T10:25'));
});

test('gives simultaneous sales a period of one minute', () => {
  expect(buildSellingPeriod(parseTime('16T10:25'), parseTime('16T10:25')).endAt).toBe(parseTime('16T10:26'));
});

test('gives the night between two days no width', () => {
  const timestamps = [SATURDAY.startAt, SATURDAY.endAt, SUNDAY.startAt, SUNDAY.endAt];

  const fractions = timestamps.map((timestamp) => calculateTimeFraction([SATURDAY, SUNDAY], timestamp));

  expect(fractions).toEqual([0, 0.6, 0.6, 1]);
});

test('labels one day with its ends, then with whole hours', () => {
  expect(listTimeTicks([{ startAt: parseTime('17T10:00'), endAt: parseTime('17T14:41') }])).toEqual([
    { timestamp: parseTime('17T10:00'), patternName: 'hour' },
    { timestamp: parseTime('17T14:41'), patternName: 'time' },
    { timestamp: parseTime('17T12:00'), patternName: 'hour' },
    { timestamp: parseTime('17T14:00'), patternName: 'hour' },
  ]);
});

test('labels days a week apart by date instead of by weekday', () => {
  const nextSaturday = { startAt: parseTime('23T10:00'), endAt: parseTime('23T16:00') };

  expect(listTimeTicks([SATURDAY, nextSaturday]).map((tick) => tick.patternName)).toEqual(['monthDay', 'monthDay']);
});
