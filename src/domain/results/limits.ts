import { roundDecimal } from '@/domain/decimal';
import type { FailedLimit, ResultLimits, StepResult } from '@/domain/result';

export const MEASURED_QUANTITIES = ['torque', 'angle'] as const;
export type MeasuredQuantity = (typeof MEASURED_QUANTITIES)[number];

/** What a result and each of its steps have in common. */
export type Judgement = Omit<StepResult, 'type'>;

export interface QuantityLimits {
  min: number | null;
  target: number | null;
  max: number | null;
}

/** `deviation` is the distance from `limit`, in N·m or degrees. */
export type LimitViolation =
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

/** Torque, unless only the angle has a lower limit, as in an angle step. */
export function getMainQuantity(limits: ResultLimits): MeasuredQuantity {
  return limits.torqueMin === null && limits.angleMin !== null ? 'angle' : 'torque';
}

/** Measures a failure that the tool reported. It never decides whether a limit failed. */
export function measureViolation(judgement: Judgement, failedLimit: FailedLimit): LimitViolation {
  const quantity = getFailedQuantity(failedLimit);
  const value = judgement[quantity];
  const { min, target, max } = getQuantityLimits(judgement.limits, quantity);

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
