import { millisecondsInDay as DAY_MS, millisecondsInHour as HOUR_MS } from 'date-fns/constants';

import { getNextStatusChangeTime, getPlanStatus, isPlanPaid } from './plan';

const CHECKED_AT = Date.parse('2027-01-10T12:00:00Z');
const PAID_STATE = { isPaid: true, productId: 'pro', expiresAt: CHECKED_AT + 30 * DAY_MS, checkedAt: CHECKED_AT };

describe('isPlanPaid', () => {
  test('holds 6 days 23 hours after the check', () => {
    expect(isPlanPaid(PAID_STATE, CHECKED_AT + 6 * DAY_MS + 23 * HOUR_MS)).toBe(true);
  });

  test('has ended 7 days 1 hour after the check', () => {
    expect(isPlanPaid(PAID_STATE, CHECKED_AT + 7 * DAY_MS + HOUR_MS)).toBe(false);
  });

  test('holds when expiresAt is null', () => {
    expect(isPlanPaid({ ...PAID_STATE, expiresAt: null }, CHECKED_AT)).toBe(true);
  });

  test('holds when the renewal date passes while offline', () => {
    expect(isPlanPaid({ ...PAID_STATE, expiresAt: CHECKED_AT + HOUR_MS }, CHECKED_AT + DAY_MS)).toBe(true);
  });

  test('holds when the clock is corrected backwards by a day', () => {
    expect(isPlanPaid(PAID_STATE, CHECKED_AT - DAY_MS)).toBe(true);
  });

  test('ends when the clock is set back by more than 7 days', () => {
    expect(isPlanPaid(PAID_STATE, CHECKED_AT - 7 * DAY_MS - HOUR_MS)).toBe(false);
  });
});

describe('getPlanStatus', () => {
  test('is free before the first check', () => {
    expect(getPlanStatus(null, CHECKED_AT)).toBe('free');
  });

  test('is free for a seller who never paid', () => {
    expect(getPlanStatus({ ...PAID_STATE, isPaid: false, productId: null }, CHECKED_AT)).toBe('free');
  });

  test('is lapsed for a seller who paid before', () => {
    expect(getPlanStatus({ ...PAID_STATE, isPaid: false }, CHECKED_AT)).toBe('lapsed');
  });

  test.each([
    ['paid', '2027-01-15T11:59:59Z'],
    ['cache_expiring', '2027-01-15T12:00:00Z'],
    ['cache_expiring', '2027-01-17T11:59:59Z'],
    ['cache_expired', '2027-01-17T12:00:00Z'],
  ])('is %s at %s', (expectedStatus, now) => {
    expect(getPlanStatus(PAID_STATE, Date.parse(now))).toBe(expectedStatus);
  });
});

describe('getNextStatusChangeTime', () => {
  test('is the start of the warning after a recent check', () => {
    expect(getNextStatusChangeTime(PAID_STATE, CHECKED_AT)).toBe(Date.parse('2027-01-15T12:00:00Z'));
  });

  test('is the end of the seventh day during the warning', () => {
    expect(getNextStatusChangeTime(PAID_STATE, CHECKED_AT + 6 * DAY_MS)).toBe(Date.parse('2027-01-17T12:00:00Z'));
  });

  test('is null once the cache has expired', () => {
    expect(getNextStatusChangeTime(PAID_STATE, CHECKED_AT + 8 * DAY_MS)).toBeNull();
  });
});
