import { resolveLocale } from '@/domain/language';

test('follows the first supported device language, with its region', () => {
  expect(resolveLocale(null, ['it-CH', 'de-CH', 'en-US'])).toEqual({
    language: 'de',
    languageTag: 'de-CH',
  });
});

test('uses English if no device language is supported', () => {
  expect(resolveLocale(null, ['ja-JP'])).toEqual({ language: 'en', languageTag: 'en' });
});

test('prefers the selected language to the device language', () => {
  expect(resolveLocale('fr', ['de-DE'])).toEqual({ language: 'fr', languageTag: 'fr' });
});

test('keeps the region that the device has for the selected language', () => {
  expect(resolveLocale('es', ['en-US', 'es-MX']).languageTag).toBe('es-MX');
});

test('treats Traditional Chinese as unsupported', () => {
  expect(resolveLocale(null, ['zh-Hant-TW', 'fr-FR']).language).toBe('fr');
});

test('restores the Latin American region, which the device reports as UN', () => {
  expect(resolveLocale(null, ['es-UN']).languageTag).toBe('es-419');
});
