import { createInstance } from 'i18next';

import { formatInteger, formatWon } from '../utils/money';
import englishBundles from './en';
import koreanBundles from './ko';

const BUNDLES_BY_LANGUAGE = { en: englishBundles, ko: koreanBundles };

/**
 * Creates an i18next instance in Korean for `languageCode` 'ko' and in English otherwise.
 * Strings format numbers with `{{amount, won}}` and `{{count, integer}}`.
 * Korean plural keys have no suffix, because Hermes lacks PluralRules and would select a different one than Node.
 */
export function createI18n(languageCode) {
  const language = languageCode === 'ko' ? 'ko' : 'en';
  const i18n = createInstance();
  i18n.init({
    lng: language,
    fallbackLng: false,
    resources: {},
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  i18n.services.formatter.add('won', formatWon);
  i18n.services.formatter.add('integer', formatInteger);

  const isDeepMerge = true;
  for (const bundle of BUNDLES_BY_LANGUAGE[language]) {
    i18n.addResourceBundle(language, 'translation', bundle, isDeepMerge);
  }
  return i18n;
}
