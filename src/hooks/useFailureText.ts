import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type { AppErrorCode } from '@/domain/appError';

interface FailureText {
  title: string;
  remedy: string;
}

/** Returns the function that maps an error code to the user's words. */
export function useFailureText(): (code: AppErrorCode) => FailureText {
  const { t } = useTranslation('failures');
  return useCallback(code => ({ title: t(`${code}.title`), remedy: t(`${code}.remedy`) }), [t]);
}
