import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { useTranslation } from 'react-i18next';

import type { Backup } from '@/domain/backup';
import { useFormatters } from '@/hooks/useFormatters';

interface BackupText {
  title: string;
  subtitle: string;
}

/** Returns the function that describes a backup in a list. A snapshot's title is its time. */
export function useBackupText(): (backup: Backup) => BackupText {
  const { t } = useTranslation('clone');
  const { formatDay, formatMonthAndDay, formatTime } = useFormatters();

  return ({ name, model, firmwareVersion, createdAt, payload }) => {
    const psetCount = t('psetCount', { count: payload.psets.length });
    const summary = `${model} · ${firmwareVersion} · ${psetCount}`;
    if (name === null) {
      const title = t('dayAndTime', { day: formatDay(createdAt), time: formatTime(createdAt) });
      return { title, subtitle: summary };
    }
    const isYearOmitted = isThisYear(createdAt) && !isToday(createdAt);
    const day = isYearOmitted ? formatMonthAndDay(createdAt) : formatDay(createdAt);
    return { title: name, subtitle: `${summary} · ${day}` };
  };
}
