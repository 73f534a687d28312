import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '@/components/common/Chip';
import { DayRangeSheet } from '@/components/overlay/DayRangeSheet';
import { useOverlay } from '@/components/overlay/useOverlay';
import { type DayRange, getDayRange, type Period, PERIOD_PRESETS } from '@/domain/period';
import { useStatisticsTexts } from '@/screens/statistics/useStatisticsTexts';

interface PeriodChipsProps {
  period: Period;
  onChange(period: Period): void;
}

export function PeriodChips({ period, onChange }: PeriodChipsProps): ReactElement {
  const { t } = useTranslation('statistics');
  const { formatPeriod } = useStatisticsTexts();
  const { showSheet } = useOverlay();
  const isDayRange = typeof period !== 'string';

  async function selectDayRange(): Promise<void> {
    const dayRange = await showSheet<DayRange>(close => (
      <DayRangeSheet
        initialRange={getDayRange(period, Date.now())}
        confirmLabel={t('periods.confirm')}
        onClose={close}
      />
    ));
    if (dayRange) {
      onChange(dayRange);
    }
  }

  return (
    <ChipRow>
      {PERIOD_PRESETS.map(preset => (
        <Chip
          key={preset}
          label={formatPeriod(preset)}
          isSelected={preset === period}
          onPress={() => onChange(preset)}
        />
      ))}
      <Chip
        hasMenu
        label={isDayRange ? formatPeriod(period) : t('periods.range')}
        isSelected={isDayRange}
        onPress={selectDayRange}
      />
    </ChipRow>
  );
}
