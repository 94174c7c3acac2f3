import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { formatLocalizedDate } from '../utils/dates';

/** Returns `formatDateAs(patternName, dayOrTimestamp)`. The pattern names are the keys of `datePatterns` in locales. */
export function useDateFormatter() {
  const { t, i18n } = useTranslation();
  return useCallback(
    (patternName, dayOrTimestamp) =>
      formatLocalizedDate(dayOrTimestamp, t(`datePatterns.${patternName}`), i18n.language),
    [t, i18n.language],
  );
}
