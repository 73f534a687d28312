// i18next selects plural forms with Intl.PluralRules, which Hermes lacks.
import 'intl-pluralrules';

import { createInstance, type i18n, type ResourceLanguage } from 'i18next';

import type { Language, Locale } from '@/domain/language';

import * as de from './locales/de';
import * as en from './locales/en';
import * as es from './locales/es';
import * as fr from './locales/fr';
import * as zh from './locales/zh';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

const RESOURCES: Record<Language, ResourceLanguage> = { en, de, es, fr, zh };

export function createI18n({ languageTag }: Locale): i18n {
  const instance = createInstance();
  void instance.init({
    lng: languageTag,
    fallbackLng: 'en',
    defaultNS: 'common',
    resources: RESOURCES,
    initAsync: false,
    // React renders strings as text; HTML output escapes its own values.
    interpolation: { escapeValue: false },
  });
  // The built-in `number` format constructs and caches an Intl.NumberFormat for each combination of
  // a string's other values, which is slow on Hermes and grows without limit.
  const numberFormat = new Intl.NumberFormat(languageTag);
  instance.services.formatter?.add('number', (value: number) => numberFormat.format(value));
  return instance;
}
