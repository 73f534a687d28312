import type { TFunction } from 'i18next';

import type { FailedLimit, Result, ResultLimits, ResultStatus } from '@/domain/result';
import {
  getFailedQuantity,
  getQuantityLimits,
  type MeasuredQuantity,
  measureViolation,
} from '@/domain/results/limits';
import { convertFromNm, NM_PER_UNIT } from '@/domain/units';

import type { Formatters } from './formatters';

/** The words for a result, shared by screens, announcements and the shared report. */
export interface ResultTexts {
  /** "OK" or "NOK · Torque high". */
  formatVerdict(status: ResultStatus): string;
  /** "12.00 N·m" or "47°". */
  formatMeasurement(quantity: MeasuredQuantity, value: number): string;
  /** "Today 14:32:08". */
  formatDayAndTime(at: number): string;
  /** "OK, 12.00 N·m, 47°". */
  summarizeResult(result: Pick<Result, 'status' | 'torque' | 'angle'>): string;
  /** "11.0 – 13.0 N·m · Target 12.0 N·m". */
  describeLimits(limits: ResultLimits, quantity: MeasuredQuantity): string;
  /** One sentence for each cause of the result's status. */
  explainStatus(result: Result): string[];
}

export function createResultTexts(t: TFunction<'results'>, formatters: Formatters): ResultTexts {
  const { formatAngle, formatMeasuredTorque, formatTorque, torqueSymbol, torqueUnit } = formatters;

  function formatVerdict(status: ResultStatus): string {
    return status === 'ok' ? t('status.ok') : t('nokVerdict', { reason: t(`status.${status}`) });
  }

  function formatMeasurement(quantity: MeasuredQuantity, value: number): string {
    return quantity === 'angle'
      ? formatAngle(value)
      : `${formatMeasuredTorque(value)}\u00A0${torqueSymbol}`;
  }

  function formatLimit(quantity: MeasuredQuantity, value: number): string {
    return quantity === 'angle' ? formatAngle(value) : formatters.formatTorqueWithUnit(value);
  }

  function describeLimits(limits: ResultLimits, quantity: MeasuredQuantity): string {
    const { min, target, max } = getQuantityLimits(limits, quantity);
    const parts: string[] = [];
    if (min !== null && max !== null) {
      const minText = quantity === 'angle' ? formatAngle(min) : formatTorque(min);
      parts.push(t('limit.range', { min: minText, max: formatLimit(quantity, max) }));
    } else if (min !== null) {
      parts.push(t('limit.min', { value: formatLimit(quantity, min) }));
    } else if (max !== null) {
      parts.push(t('limit.max', { value: formatLimit(quantity, max) }));
    }
    if (target !== null) {
      parts.push(t('limit.target', { value: formatLimit(quantity, target) }));
    }
    return parts.join(' · ') || t('limit.notMonitored');
  }

  /** In N·m. Subtracts the torques as displayed, so that the figures on screen add up in any unit. */
  function subtractShownTorques(torqueNm: number, limitNm: number): number {
    const difference = convertFromNm(torqueNm, torqueUnit) - convertFromNm(limitNm, torqueUnit);
    // Two different torques can round to the same figure, and a miss must not read as zero.
    return difference === 0 ? torqueNm - limitNm : difference * NM_PER_UNIT[torqueUnit];
  }

  function explainViolation(result: Result, failedLimit: FailedLimit): string {
    const quantity = getFailedQuantity(failedLimit);
    const violation = measureViolation(result, failedLimit);
    if (violation.kind === 'endedEarly') {
      return t('violation.endedEarly');
    }
    const deviation =
      quantity === 'torque'
        ? Math.abs(subtractShownTorques(result.torque, violation.limit))
        : violation.deviation;
    return t(`violation.${violation.kind}`, {
      deviation: formatMeasurement(quantity, deviation),
      limit: formatLimit(quantity, violation.limit),
    });
  }

  function explainStatus(result: Result): string[] {
    const { status, stepCount, failedStepIndex, failedLimits } = result;
    if (status === 'ok') {
      return [t('detail.withinLimits')];
    }
    const sentences: string[] = status === 'error' ? [t('violation.toolError')] : [];
    if (stepCount > 1 && failedStepIndex !== null) {
      sentences.push(t('violation.failedStep', { number: failedStepIndex + 1, total: stepCount }));
    }
    return [...sentences, ...failedLimits.map(limit => explainViolation(result, limit))];
  }

  return {
    formatVerdict,
    formatMeasurement,
    formatDayAndTime: at =>
      t('dayAndTime', {
        day: formatters.formatDay(at),
        time: formatters.formatTimeWithSeconds(at),
      }),
    summarizeResult: ({ status, torque, angle }) =>
      t('summary', {
        verdict: formatVerdict(status),
        torque: formatMeasurement('torque', torque),
        angle: formatAngle(angle),
      }),
    describeLimits,
    explainStatus,
  };
}
