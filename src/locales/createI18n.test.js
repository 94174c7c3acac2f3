import { createI18n } from './createI18n';

function listKeys(bundle, prefix = '') {
  return Object.entries(bundle).flatMap(([key, value]) =>
    typeof value === 'string' ? [prefix + key] : listKeys(value, `${prefix}${key}.`),
  );
}

function listLanguageKeys(language) {
  return listKeys(createI18n(language).getResourceBundle(language, 'translation'));
}

test('Korean has every English key, without plural suffixes', () => {
  const expectedKeys = new Set(listLanguageKeys('en').map((key) => key.replace(/_(one|other)$/, '')));

  expect(listLanguageKeys('ko').sort()).toEqual([...expectedKeys].sort());
});

test('uses English for a language other than Korean', () => {
  expect(createI18n('ja').t('common.save')).toBe('Save');
});

test('groups the digits of a count', () => {
  expect(createI18n('en').t('common.saleCount', { count: 1_200 })).toBe('1,200 sales');
});
