// i18next selects plural forms with Intl.PluralRules, which Hermes lacks.
import 'intl-pluralrules';

import { createInstance, type i18n } from 'i18next';

import type { Locale } from '@/domain/language';

import * as en from './locales/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export function createI18n({ languageTag }: Locale): i18n {
  const instance = createInstance();
  void instance.init({
    lng: languageTag,
    fallbackLng: 'en',
    defaultNS: 'common',
    resources: { en },
    initAsync: false,
    // React renders strings as text; HTML output escapes its own values.
    interpolation: { escapeValue: false },
  });
  return instance;
}
