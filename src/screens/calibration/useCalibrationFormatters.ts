import { FACTOR_FRACTION_DIGITS } from '@/domain/calibration';
import type { TorqueUnit } from '@/domain/units';
import { useFormatters } from '@/hooks/useFormatters';
import type { Formatters } from '@/i18n/formatters';

/** A ratio with four decimals is a percentage with two. */
const PERCENT_FRACTION_DIGITS = FACTOR_FRACTION_DIGITS - 2;

interface CalibrationFormatters extends Formatters {
  formatRatio(ratio: number): string;
  /** With its sign. */
  formatToolError(ratio: number): string;
}

export function useCalibrationFormatters(torqueUnit?: TorqueUnit): CalibrationFormatters {
  const formatters = useFormatters(torqueUnit);

  function formatRatio(ratio: number): string {
    return formatters.formatPercent(Math.abs(ratio), PERCENT_FRACTION_DIGITS);
  }

  return {
    ...formatters,
    formatRatio,
    formatToolError: ratio => `${ratio < 0 ? '−' : '+'}${formatRatio(ratio)}`,
  };
}
