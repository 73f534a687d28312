import { useTranslation } from 'react-i18next';

import { type Language, resolveLocale } from '@/domain/language';

/** The language that the app is displayed in. */
export function useLanguage(): Language {
  const { i18n } = useTranslation();
  return resolveLocale(null, [i18n.language]).language;
}
