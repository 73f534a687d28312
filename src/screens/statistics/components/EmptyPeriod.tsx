import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { getDayRange, type Period } from '@/domain/period';
import { useFormatters } from '@/hooks/useFormatters';

interface EmptyPeriodProps {
  latestResultAt: number | null;
  onChangePeriod(period: Period): void;
}

export function EmptyPeriod({ latestResultAt, onChangePeriod }: EmptyPeriodProps): ReactElement {
  const { t } = useTranslation('statistics');
  const { formatDate } = useFormatters();

  if (latestResultAt === null) {
    return (
      <EmptyState icon="chart-box-outline" {...t('empty.noResults', { returnObjects: true })} />
    );
  }
  return (
    <EmptyState
      icon="calendar-blank-outline"
      title={t('empty.noResultsInPeriod.title')}
      message={t('empty.noResultsInPeriod.message', { date: formatDate(latestResultAt) })}
    >
      <Button
        label={t('empty.noResultsInPeriod.action')}
        onPress={() => onChangePeriod(getDayRange('last7Days', latestResultAt))}
      />
    </EmptyState>
  );
}
