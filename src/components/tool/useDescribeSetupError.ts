import { useTranslation } from 'react-i18next';

import { SETUP_LIMITS, type SetupErrorCode } from '@/domain/setupValidation';

/** Returns the function that describes the error of a General Setup or Wi-Fi field. */
export function useDescribeSetupError(): (errorCode: SetupErrorCode) => string {
  const { t } = useTranslation('setup');
  return errorCode => t(`errors.${errorCode}`, SETUP_LIMITS);
}
