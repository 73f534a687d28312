import { isToday } from 'date-fns/isToday';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RateLimitError } from '@/api/apiErrors';
import { CloudFailureBanner } from '@/components/account/CloudFailureBanner';
import { Banner } from '@/components/common/Banner';
import { getErrorCode } from '@/domain/appError';
import { useFailureText } from '@/hooks/useFailureText';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsOnline } from '@/hooks/useIsOnline';

/** Explains `error` unless it is null. "No network" follows the device's current state instead. */
export function SignInFailureBanner({ error }: { error: unknown }): ReactNode {
  const { t } = useTranslation('account');
  const { formatTime, formatDateTime } = useFormatters();
  const getFailureText = useFailureText();
  const isOnline = useIsOnline();

  if (!isOnline) {
    return <CloudFailureBanner errorCode="offline" />;
  }
  if (error instanceof RateLimitError) {
    const retryAt = roundToNearestMinutes(error.retryAt, { roundingMethod: 'ceil' }).getTime();
    const time = isToday(retryAt) ? formatTime(retryAt) : formatDateTime(retryAt);
    const { title } = getFailureText(error.code);
    return (
      <Banner tone="warning" icon="timer-sand" title={title} message={t('retryAt', { time })} />
    );
  }
  const errorCode = getErrorCode(error);
  return error !== null && errorCode !== 'offline' && <CloudFailureBanner errorCode={errorCode} />;
}
