import { isSameDay } from 'date-fns/isSameDay';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/common/Chip';
import { DayRangeSheet } from '@/components/overlay/DayRangeSheet';
import { useOverlay } from '@/components/overlay/useOverlay';
import { type DayRange, type Period, PERIOD_PRESETS } from '@/domain/period';
import { useAction } from '@/hooks/useAction';
import { useFormatters } from '@/hooks/useFormatters';
import { useServices } from '@/hooks/useServices';

const PERIOD_OPTIONS = ['all', ...PERIOD_PRESETS, 'day', 'range'] as const;
type PeriodOption = (typeof PERIOD_OPTIONS)[number];

interface PeriodChipProps {
  period: Period | null;
  onChange(period: Period | null): void;
}

export function PeriodChip({ period, onChange }: PeriodChipProps): ReactElement {
  const { t } = useTranslation(['audit', 'common']);
  const { formatDate } = useFormatters();
  const { datePicker } = useServices().platform;
  const { selectOption, showSheet } = useOverlay();
  const selectedOption = getPeriodOption(period);
  const dayRange = typeof period === 'string' ? null : period;

  /** Resolves to undefined if the user cancels. */
  async function resolveOption(option: PeriodOption): Promise<Period | null | undefined> {
    const initialRange = dayRange ?? { firstDay: Date.now(), lastDay: Date.now() };
    switch (option) {
      case 'all':
        return null;
      case 'day': {
        const day = await datePicker.pickDay(initialRange.lastDay);
        return day === null ? undefined : { firstDay: day, lastDay: day };
      }
      case 'range':
        return showSheet<DayRange>(close => (
          <DayRangeSheet
            initialRange={initialRange}
            confirmLabel={t('showEntries')}
            onClose={close}
          />
        ));
      default:
        return option;
    }
  }

  const selectAction = useAction(async () => {
    const option = await selectOption({
      title: t('filters.date'),
      options: PERIOD_OPTIONS.map(value => ({ value, label: t(`periods.${value}`) })),
      selectedValue: selectedOption,
    });
    const nextPeriod = option && (await resolveOption(option));
    if (nextPeriod !== undefined) {
      onChange(nextPeriod);
    }
  });

  function formatDayRange({ firstDay, lastDay }: DayRange): string {
    return selectedOption === 'day'
      ? formatDate(firstDay)
      : t('common:dayRange.label', {
          firstDay: formatDate(firstDay),
          lastDay: formatDate(lastDay),
        });
  }

  return (
    <Chip
      hasMenu
      label={dayRange ? formatDayRange(dayRange) : t(`periods.${selectedOption}`)}
      isSelected={period !== null}
      onPress={selectAction.run}
    />
  );
}

function getPeriodOption(period: Period | null): PeriodOption {
  if (period === null || typeof period === 'string') {
    return period ?? 'all';
  }
  return isSameDay(period.firstDay, period.lastDay) ? 'day' : 'range';
}
