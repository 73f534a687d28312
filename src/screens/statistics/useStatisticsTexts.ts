import { useTranslation } from 'react-i18next';

import type { Revision } from '@/domain/analysis/revision';
import { computeOkShare, type OutcomeCounts } from '@/domain/analysis/totals';
import type { Period } from '@/domain/period';
import { useFormatters } from '@/hooks/useFormatters';

/** Replaces a figure that has no value. */
export const MISSING_FIGURE = '–';

interface StatisticsTexts {
  /** "Pset 3 · Hinge M8". */
  formatPset(revision: Revision): string;
  /** "7 days" or "4 Jan 2027 – 9 Jan 2027". */
  formatPeriod(period: Period): string;
  /** "Mon 4 Jan", with no-break spaces. */
  formatWeekdayAndDate(at: number): string;
  /** "98.4%". */
  formatOkShare(counts: OutcomeCounts): string;
}

export function useStatisticsTexts(): StatisticsTexts {
  const { t } = useTranslation(['statistics', 'results', 'common']);
  const { formatDate, formatMonthAndDay, formatPercent, formatWeekday } = useFormatters();
  return {
    formatPset: revision => t('results:pset', { slot: revision.psetSlot, name: revision.psetName }),
    formatPeriod: period =>
      typeof period === 'string'
        ? t(`periods.${period}`)
        : t('common:dayRange.label', {
            firstDay: formatDate(period.firstDay),
            lastDay: formatDate(period.lastDay),
          }),
    formatWeekdayAndDate(at) {
      const text = t('weekdayAndDate', { weekday: formatWeekday(at), date: formatMonthAndDay(at) });
      return text.replaceAll(' ', '\u00A0');
    },
    formatOkShare(counts) {
      const okShare = computeOkShare(counts);
      return okShare === null ? MISSING_FIGURE : formatPercent(okShare, 1);
    },
  };
}
