import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { TorqueUnit } from '@/domain/units';
import { createFormatters, type Formatters } from '@/i18n/formatters';
import { useSettingsStore } from '@/stores/useSettingsStore';

/** `torqueUnit` defaults to the unit chosen in Settings. */
export function useFormatters(torqueUnit?: TorqueUnit): Formatters {
  const { i18n } = useTranslation();
  const unit = useSettingsStore(settings => torqueUnit ?? settings.defaultUnits);
  return useMemo(() => createFormatters(i18n, unit), [i18n, unit]);
}
