import { z } from 'zod';

export const LANGUAGES = ['en', 'de', 'es', 'fr', 'zh'] as const;
export const languageSchema = z.enum(LANGUAGES);
export type Language = z.infer<typeof languageSchema>;

/** Each language's name for itself, so that it can be found from any other language. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  de: 'Deutsch',
  es: 'Español',
  fr: 'Français',
  zh: '简体中文',
};

export interface Locale {
  language: Language;
  /** BCP 47 tag for number and date formats. It keeps the device's region, as in de-CH. */
  languageTag: string;
}

/** Uses `selectedLanguage`, else the first supported device language, else English. */
export function resolveLocale(selectedLanguage: Language | null, deviceTags: string[]): Locale {
  const deviceLocales = deviceTags.flatMap(deviceTag => parseDeviceTag(deviceTag) ?? []);
  const language = selectedLanguage ?? deviceLocales[0]?.language ?? 'en';
  const deviceLocale = deviceLocales.find(locale => locale.language === language);
  return deviceLocale ?? { language, languageTag: language };
}

/** Returns null for an unsupported language. `zh` covers only the Simplified script. */
function parseDeviceTag(deviceTag: string): Locale | null {
  const language = LANGUAGES.find(candidate => candidate === deviceTag.split('-')[0]);
  if (!language || deviceTag.startsWith('zh-Hant')) {
    return null;
  }
  // react-native-localize reports region 419 (Latin America) as UN, which Intl formats as Spain.
  return { language, languageTag: deviceTag.replace(/-UN$/, '-419') };
}
