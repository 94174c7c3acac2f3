import { renderHook } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';

import { returnToForeground } from '../../test/support/appState';
import { advanceTime } from '../../test/support/interactions';
import { useToday } from './useToday';

test.each([
  [999, '2027-01-17'],
  [1_000, '2027-01-18'],
  [1_000 + millisecondsInDay, '2027-01-19'],
])('%d ms after 23:59:59 on January 17, returns %s', async (elapsedMs, expectedDay) => {
  jest.setSystemTime(new Date('2027-01-17T23:59:59+09:00'));
  const { result } = renderHook(useToday);

  await advanceTime(elapsedMs);

  expect(result.current).toBe(expectedDay);
});

test('returns the new day when the app resumes after midnight', async () => {
  const { result } = renderHook(useToday);

  jest.setSystemTime(new Date('2027-01-18T08:30+09:00'));
  await returnToForeground();

  expect(result.current).toBe('2027-01-18');
});
