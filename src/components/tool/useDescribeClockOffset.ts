import { useTranslation } from 'react-i18next';

import { isClockInSync, roundClockOffset } from '@/domain/clockOffset';

/** Returns the function that describes a tool's clock offset: "In sync" or "4 minutes ahead". */
export function useDescribeClockOffset(): (offsetMs: number) => string {
  const { t } = useTranslation('setup');
  return offsetMs => {
    const { direction, count, unit } = roundClockOffset(offsetMs);
    return isClockInSync(offsetMs) ? t('clock.inSync') : t(`clock.${direction}.${unit}`, { count });
  };
}
