import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LimitBar } from '@/components/charts/LimitBar';
import { getOutcome, type Result } from '@/domain/result';
import { getFailedQuantity, getMainQuantity, getQuantityLimits } from '@/domain/results/limits';
import { useFormatters } from '@/hooks/useFormatters';

const LIMIT_NAMES = ['min', 'target', 'max'] as const;

/** Shows the quantity that failed, or else the result's main quantity, against its limits. */
export function ResultLimitBar({ result }: { result: Result }): ReactElement | null {
  const { t } = useTranslation('results');
  const { formatAngle, formatTorque } = useFormatters();
  const [failedLimit] = result.failedLimits;
  const quantity = failedLimit ? getFailedQuantity(failedLimit) : getMainQuantity(result.limits);
  const limits = getQuantityLimits(result.limits, quantity);
  const formatLimit = quantity === 'angle' ? formatAngle : formatTorque;

  if (limits.max === null) {
    return null;
  }
  return (
    <LimitBar
      min={limits.min ?? 0}
      target={limits.target}
      max={limits.max}
      marker={{ value: result[quantity], tone: getOutcome(result.status) }}
      labels={LIMIT_NAMES.map(name => {
        const limit = limits[name];
        return limit === null ? '' : t(`limit.${name}`, { value: formatLimit(limit) });
      })}
    />
  );
}
