import type { ReactElement } from 'react';

import { Banner } from '@/components/common/Banner';
import type { AppErrorCode } from '@/domain/appError';
import { useFailureText } from '@/hooks/useFailureText';

/** Having no network is normal on a plant floor, so it is a warning and not an error. */
export function CloudFailureBanner({ errorCode }: { errorCode: AppErrorCode }): ReactElement {
  const getFailureText = useFailureText();
  const { title, remedy } = getFailureText(errorCode);
  return errorCode === 'offline' ? (
    <Banner tone="warning" icon="cloud-off-outline" title={title} message={remedy} />
  ) : (
    <Banner tone="nok" title={title} message={remedy} />
  );
}
