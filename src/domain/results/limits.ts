import { roundDecimal } from '@/domain/decimal';
import type { FailedLimit, Result, ResultLimits, ResultStatus } from '@/domain/result';

export const MEASURED_QUANTITIES = ['torque', 'angle'] as const;
export type MeasuredQuantity = (typeof MEASURED_QUANTITIES)[number];

export interface QuantityLimits {
  min: number | null;
  target: number | null;
  max: number | null;
}

/** `deviation` is the distance from `limit`, in N·m or degrees. */
type LimitViolation =
  | { kind: 'aboveMax' | 'atMax' | 'belowMin' | 'shortOfTarget'; limit: number; deviation: number }
  | { kind: 'endedEarly' };

export function getQuantityLimits(
  limits: ResultLimits,
  quantity: MeasuredQuantity,
): QuantityLimits {
  return {
    min: limits[`${quantity}Min`],
    target: limits[`${quantity}Target`],
    max: limits[`${quantity}Max`],
  };
}

export function getFailedQuantity(failedLimit: FailedLimit): MeasuredQuantity {
  return failedLimit.startsWith('torque') ? 'torque' : 'angle';
}

export function findFailedLimit(
  result: Result,
  quantity: MeasuredQuantity,
): FailedLimit | undefined {
  return result.failedLimits.find(limit => getFailedQuantity(limit) === quantity);
}

/** Null if the quantity was not monitored, or a tool fault leaves its value in doubt. */
export function getQuantityStatus(result: Result, quantity: MeasuredQuantity): ResultStatus | null {
  const failedLimit = findFailedLimit(result, quantity);
  if (failedLimit) {
    return `nok_${failedLimit}`;
  }
  const { min, max } = getQuantityLimits(result.limits, quantity);
  return result.status === 'error' || (min === null && max === null) ? null : 'ok';
}

/** Torque, unless only the angle has a lower limit, as in an angle step. */
export function getMainQuantity(limits: ResultLimits): MeasuredQuantity {
  return limits.torqueMin === null && limits.angleMin !== null ? 'angle' : 'torque';
}

/** Measures a failure that the tool reported. It never decides whether a limit failed. */
export function measureViolation(result: Result, failedLimit: FailedLimit): LimitViolation {
  const quantity = getFailedQuantity(failedLimit);
  const value = result[quantity];
  const { min, target, max } = getQuantityLimits(result.limits, quantity);

  function measureFrom(limit: number): { limit: number; deviation: number } {
    return { limit, deviation: roundDecimal(Math.abs(value - limit), 2) };
  }

  if (failedLimit === `${quantity}_high` && max !== null) {
    return { kind: value > max ? 'aboveMax' : 'atMax', ...measureFrom(max) };
  }
  if (min !== null && value < min) {
    return { kind: 'belowMin', ...measureFrom(min) };
  }
  if (target !== null && value < target) {
    return { kind: 'shortOfTarget', ...measureFrom(target) };
  }
  return { kind: 'endedEarly' };
}
