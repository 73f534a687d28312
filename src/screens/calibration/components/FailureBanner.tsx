import type { ComponentProps, ReactElement } from 'react';

import { Banner } from '@/components/common/Banner';
import type { AppErrorCode } from '@/domain/appError';
import { useFailureText } from '@/hooks/useFailureText';

interface FailureBannerProps extends Pick<ComponentProps<typeof Banner>, 'action'> {
  errorCode: AppErrorCode;
}

export function FailureBanner({ errorCode, action }: FailureBannerProps): ReactElement {
  const getFailureText = useFailureText();
  const { title, remedy } = getFailureText(errorCode);
  return <Banner tone="nok" title={title} message={remedy} action={action} />;
}
