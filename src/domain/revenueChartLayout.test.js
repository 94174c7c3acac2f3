import common from '../locales/en/common';
import { formatLocalizedDate } from '../utils/dates';
import { findNearestPoint, layOutRevenueChart } from './revenueChartLayout';

const parseTime = (dayAndTime) => Date.parse(`2027-01-${dayAndTime}+09:00`);
const TIMELINE = {
  periods: [
    { startAt: parseTime('16T10:00'), endAt: parseTime('16T14:30') },
    { startAt: parseTime('17T10:00'), endAt: parseTime('17T14:30') },
  ],
  points: [
    { timestamp: parseTime('16T12:15'), revenue: 5_000 },
    { timestamp: parseTime('17T12:15'), revenue: 20_000 },
  ],
};
// These dimensions put the plot between x = 29 and 329, and between y = 10 and 130.
const OPTIONS = {
  width: 339,
  height: 152,
  fontSize: 12,
  language: 'en',
  formatDateAs: (patternName, timestamp) => formatLocalizedDate(timestamp, common.datePatterns[patternName], 'en'),
};

test('keeps the line level between sales and up to the right edge', () => {
  expect(layOutRevenueChart(TIMELINE, OPTIONS).vertices).toEqual([
    { x: 29, y: 130 },
    { x: 98, y: 130 },
    { x: 104, y: 100 },
    { x: 248, y: 100 },
    { x: 254, y: 10 },
    { x: 329, y: 10 },
  ]);
});

test('divides two equal days in the middle', () => {
  expect(layOutRevenueChart(TIMELINE, OPTIONS).dividerXs).toEqual([179]);
});

test('labels the start of each day and the end in local time', () => {
  const { timeLabels } = layOutRevenueChart(TIMELINE, OPTIONS);

  expect(timeLabels.map((label) => label.text)).toEqual(['Sat 10 AM', 'Sun 10 AM', '2:30 PM']);
});

test('drops the less important of two labels that would overlap', () => {
  const { timeLabels } = layOutRevenueChart(TIMELINE, { ...OPTIONS, width: 185 });

  expect(timeLabels.map((label) => label.text)).toEqual(['Sat 10 AM', 'Sun 10 AM']);
});

test.each([
  [-50, 10],
  [24, 10],
  [26, 40],
  [500, 40],
])('the point nearest to x = %d is at %d', (x, expectedX) => {
  expect(findNearestPoint([{ x: 10 }, { x: 40 }], x)).toEqual({ x: expectedX });
});
