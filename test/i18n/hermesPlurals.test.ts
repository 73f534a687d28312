import { resolveLocale } from '@/domain/language';
import type * as i18nModule from '@/i18n/createI18n';

const INTL_APIS_MISSING_ON_HERMES = [
  'DisplayNames',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
];

// Jest gives each test file its own Intl. The polyfill inspects it once, when it is imported.
for (const apiName of INTL_APIS_MISSING_ON_HERMES) {
  Reflect.deleteProperty(Intl, apiName);
}
const { createI18n } = jest.requireActual<typeof i18nModule>('@/i18n/createI18n');

test('importing createI18n installs the Intl.PluralRules polyfill', () => {
  expect(Intl.PluralRules).toHaveProperty('polyfill', true);
});

test.each([
  ['en-GB', 1, '1 result is missing'],
  ['en-GB', 1001, '1,001 results are missing'],
  ['de-CH', 0, '0 Ergebnisse fehlen'],
  ['de-CH', 1, '1 Ergebnis fehlt'],
  ['es-419', 1, 'Falta 1 resultado'],
  ['es-419', 1_000_000, 'Faltan 1,000,000 resultados'],
  ['fr-FR', 0, 'Il manque 0 résultat'],
  ['fr-FR', 2, 'Il manque 2 résultats'],
  ['fr-FR', 1000, 'Il manque 1\u202F000 résultats'],
  ['zh-Hans-CN', 1, '缺少 1 条结果'],
])('%s selects its plural form for %d', (languageTag, count, expectedText) => {
  const { t } = createI18n(resolveLocale(null, [languageTag]));

  expect(t('results:loss.title', { count })).toBe(expectedText);
});
