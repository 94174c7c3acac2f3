import { getEventStatus } from './eventSchedule';

const WEEKEND_EVENT = { startDate: '2027-01-16', endDate: '2027-01-17' };

test.each([
  ['2026-11-29', { phase: 'upcoming', dayCount: 48 }],
  ['2027-01-15', { phase: 'upcoming', dayCount: 1 }],
  ['2027-01-16', { phase: 'ongoing', dayCount: 1 }],
  ['2027-01-17', { phase: 'ongoing', dayCount: 2 }],
  ['2027-01-18', { phase: 'ended' }],
])('on %s the status of a weekend event is %j', (today, expectedStatus) => {
  expect(getEventStatus(WEEKEND_EVENT, today)).toEqual(expectedStatus);
});

test('an event without an end date is ongoing on its first day', () => {
  const status = getEventStatus({ startDate: '2027-01-16', endDate: null }, '2027-01-16');

  expect(status).toEqual({ phase: 'ongoing', dayCount: 1 });
});

test('an event without an end date has no status after its first day', () => {
  expect(getEventStatus({ startDate: '2027-01-16', endDate: null }, '2027-01-17')).toBeNull();
});

test('an event without a start date has no status until it has ended', () => {
  expect(getEventStatus({ startDate: null, endDate: '2027-01-17' }, '2027-01-17')).toBeNull();
});
