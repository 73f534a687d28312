import { useNavigation } from '@react-navigation/native';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getCalibrationDueDate } from '@/domain/calibration';
import { useFormatters } from '@/hooks/useFormatters';
import type { ToolNavigation } from '@/navigation/routes';
import { useConnectedTool } from '@/stores/useConnectionStore';

import { HomeCard } from './HomeCard';

export function CalibrationCard(): ReactElement {
  const { t } = useTranslation('calibration');
  const { formatDate, formatNumber } = useFormatters();
  const navigation = useNavigation<ToolNavigation>();
  const { lastCalibratedAt } = useConnectedTool().calibration;
  const cardProps = {
    title: t('title'),
    icon: 'scale-balance',
    onPress: () => navigation.navigate('Calibration'),
  } as const;

  if (lastCalibratedAt === null) {
    return <HomeCard {...cardProps} tone="nok" value={null} caption={t('card.never')} />;
  }

  const dueDate = getCalibrationDueDate(lastCalibratedAt);
  const remainingDayCount = differenceInCalendarDays(dueDate, Date.now());
  const isOverdue = remainingDayCount < 0;
  const count = Math.abs(remainingDayCount);
  return (
    <HomeCard
      {...cardProps}
      tone={isOverdue ? 'nok' : 'warning'}
      value={formatNumber(count)}
      unit={t(isOverdue ? 'card.daysLate' : 'card.daysLeft', { count })}
      caption={t(isOverdue ? 'card.overdue' : 'card.due', { date: formatDate(dueDate) })}
    />
  );
}
