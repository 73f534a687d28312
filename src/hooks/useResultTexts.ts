import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { createResultTexts, type ResultTexts } from '@/i18n/resultTexts';

import { useFormatters } from './useFormatters';

export function useResultTexts(): ResultTexts {
  const { t } = useTranslation('results');
  const formatters = useFormatters();
  return useMemo(() => createResultTexts(t, formatters), [t, formatters]);
}
