import { renderHook } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';

import { createI18n } from '../locales/createI18n';
import { useEventDescription } from './useEventDescription';

function renderDescription(booth, language) {
  const i18n = createI18n(language);
  const wrapper = ({ children }) => <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
  return renderHook(() => useEventDescription(booth), { wrapper }).result.current;
}

test.each([
  ['2027-01-16', '2027-01-17', 'en', 'Jan 16–17'],
  ['2027-01-31', '2027-02-01', 'en', 'Jan 31–Feb 1'],
  ['2027-03-06', '2027-03-06', 'en', 'Mar 6'],
  ['2027-03-06', null, 'en', 'Mar 6'],
  [null, '2027-03-06', 'en', 'Mar 6'],
  ['2026-11-07', '2026-11-08', 'en', 'Nov 7–8, 2026'],
  ['2026-12-31', '2027-01-01', 'en', 'Dec 31, 2026–Jan 1, 2027'],
  [null, null, 'en', ''],
  ['2026-11-07', '2026-11-08', 'ko', '2026년 11월 7일–8일'],
])('describes %s to %s in %s as %j', (startDate, endDate, language, expectedText) => {
  expect(renderDescription({ eventName: '', startDate, endDate }, language)).toBe(expectedText);
});
