import type { TFunction } from 'i18next';

import type { DecimalErrorCode } from '@/domain/decimal';

export function describeDecimalError(
  t: TFunction<'common'>,
  errorCode: DecimalErrorCode,
  maxFractionDigits: number,
): string {
  switch (errorCode) {
    case 'empty':
      return t('decimal.empty');
    case 'not_a_number':
      return t('decimal.notANumber');
    case 'too_many_decimals':
      return maxFractionDigits === 0
        ? t('decimal.notWhole')
        : t('decimal.tooManyDecimals', { count: maxFractionDigits });
  }
}
