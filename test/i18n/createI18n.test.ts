import { resolveLocale } from '@/domain/language';
import { createI18n } from '@/i18n/createI18n';

test.each([
  ['de-CH', 'Drehmoment'],
  ['es-419', 'Par'],
  ['fr-CA', 'Couple'],
  ['zh-Hans-CN', '扭矩'],
])('the regional tag %s uses the strings of its language', (languageTag, expectedText) => {
  const { t } = createI18n(resolveLocale(null, [languageTag]));

  expect(t('results:quantity.torque')).toBe(expectedText);
});

test.each([
  ['en-US', '12,345 NOK of 100,000'],
  ['de-DE', '12.345 NIO von 100.000'],
  ['es-419', '12,345 NOK de 100,000'],
  ['fr-FR', '12\u202F345 NOK sur 100\u202F000'],
])('a number placeholder is grouped as in %s', (languageTag, expectedText) => {
  const { t } = createI18n(resolveLocale(null, [languageTag]));

  expect(t('statistics:outcomeCounts', { nokCount: 12_345, cycleCount: 100_000 })).toBe(
    expectedText,
  );
});

test('a name that looks like a placeholder or a reference stays as typed', () => {
  const { t } = createI18n(resolveLocale('de', []));

  expect(t('menuFor', { name: '<M8> {{name}} $t(common:back)' })).toBe(
    'Menü für <M8> {{name}} $t(common:back)',
  );
});
