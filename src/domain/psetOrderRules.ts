// The required order between the parameters of a Pset or step. `validatePset` applies these rules.
import type { Parameter, ParameterValues } from './psetParameters';

export type RuleCode =
  | 'min_above_target'
  | 'max_below_target'
  | 'min_above_max'
  | 'not_below_target'
  | 'not_below_torque_min'
  | 'not_below_torque_max'
  | 'not_above_prevailing_max'
  | 'not_above_window_start'
  | 'target_equals_limit';

const COMPARISONS = {
  '>': (value: number, limit: number) => value > limit,
  '>=': (value: number, limit: number) => value >= limit,
  '<': (value: number, limit: number) => value < limit,
  '<=': (value: number, limit: number) => value <= limit,
  '=': (value: number, limit: number) => value === limit,
};

/** Reports `code` at `field` if both parameters are present and the comparison is true. */
export interface Rule {
  field: Parameter;
  comparison: keyof typeof COMPARISONS;
  limitField: Parameter;
  code: RuleCode;
}

/** Ordered so that a cause precedes its consequences. */
export const ERROR_RULES: Rule[] = [
  createRule('torqueMin', '>', 'torqueTarget', 'min_above_target'),
  createRule('torqueMax', '<', 'torqueTarget', 'max_below_target'),
  createRule('angleMin', '>', 'angleTarget', 'min_above_target'),
  createRule('angleMax', '<', 'angleTarget', 'max_below_target'),
  createRule('angleMin', '>', 'angleMax', 'min_above_max'),
  createRule('windowEndAngle', '<=', 'windowStartAngle', 'not_above_window_start'),
  createRule('prevailingMin', '>', 'prevailingMax', 'min_above_max'),
  createRule('prevailingMax', '>=', 'torqueTarget', 'not_below_target'),
  createRule('thresholdTorque', '>=', 'torqueTarget', 'not_below_target'),
  createRule('thresholdTorque', '<=', 'prevailingMax', 'not_above_prevailing_max'),
  createRule('downshiftTorque', '>=', 'torqueTarget', 'not_below_target'),
  createRule('downshiftTorque', '<=', 'prevailingMax', 'not_above_prevailing_max'),
];

/** Angle control has no torque target, so its other torques are bounded by the limits. */
export const ANGLE_CONTROL_ERROR_RULES: Rule[] = [
  createRule('torqueMin', '>', 'torqueMax', 'min_above_max'),
  createRule('thresholdTorque', '>=', 'torqueMin', 'not_below_torque_min'),
  createRule('downshiftTorque', '>=', 'torqueMax', 'not_below_torque_max'),
];

/** A prevailing step against the torques of the final step. */
export const PREVAILING_STEP_ERROR_RULES: Rule[] = [
  createRule('prevailingMax', '>=', 'torqueTarget', 'not_below_target'),
  createRule('prevailingMax', '>=', 'torqueMax', 'not_below_torque_max'),
];

export const WARNING_RULES: Rule[] = [
  createRule('torqueTarget', '=', 'torqueMin', 'target_equals_limit'),
  createRule('torqueTarget', '=', 'torqueMax', 'target_equals_limit'),
  createRule('angleTarget', '=', 'angleMin', 'target_equals_limit'),
  createRule('angleTarget', '=', 'angleMax', 'target_equals_limit'),
];

export function isViolated(values: ParameterValues, rule: Rule): boolean {
  const value = values[rule.field];
  const limit = values[rule.limitField];
  return (
    typeof value === 'number' &&
    typeof limit === 'number' &&
    COMPARISONS[rule.comparison](value, limit)
  );
}

function createRule(
  field: Parameter,
  comparison: Rule['comparison'],
  limitField: Parameter,
  code: RuleCode,
): Rule {
  return { field, comparison, limitField, code };
}
