import { type ReactElement, type ReactNode, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';

import type { Locale } from '@/domain/language';

import { createI18n } from './createI18n';

interface LocaleProviderProps {
  locale: Locale;
  children: ReactNode;
}

export function LocaleProvider({ locale, children }: LocaleProviderProps): ReactElement {
  const { language, languageTag } = locale;
  const i18n = useMemo(() => createI18n({ language, languageTag }), [language, languageTag]);
  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}
