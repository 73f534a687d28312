// The one set of Pset rules, for the editor, import, load and restore.
import { roundDecimal } from './decimal';
import type { Pset, Step } from './pset';
import {
  ANGLE_CONTROL_ERROR_RULES,
  ERROR_RULES,
  isViolated,
  PREVAILING_STEP_ERROR_RULES,
  type Rule,
  type RuleCode,
  WARNING_RULES,
} from './psetOrderRules';
import {
  getStepValues,
  type Parameter,
  PARAMETER_QUANTITIES,
  PARAMETERS,
  type ParameterValues,
} from './psetParameters';
import { countCharacters } from './text';
import type { ToolRanges } from './toolModel';
import { TORQUE_FRACTION_DIGITS } from './units';

export const MAX_PSET_NAME_LENGTH = 20;
export const MAX_STEP_COUNT = 8;
export const MIN_STEP_COUNT = 2;

/** The upper bounds that do not depend on the tool. The angle is 100 turns. */
export const MAX_VALUES = { angle: 36_000, milliseconds: 10_000, seconds: 120, count: 999 };

/** Every other parameter must be above zero. */
const ZERO_ALLOWED_PARAMETERS: Parameter[] = [
  'windowStartAngle',
  'prevailingMin',
  'delayMs',
  'downshiftTorque',
  'batchCount',
];

type PsetErrorCode =
  | 'name_empty'
  | 'name_too_long'
  | 'too_precise'
  | 'not_whole'
  | 'negative'
  | 'not_positive'
  | 'above_maximum'
  | 'above_tool_maximum'
  | 'below_tool_minimum'
  | 'too_few_steps'
  | 'too_many_steps'
  | 'final_step_type'
  | 'final_min_missing';

type PsetWarningCode =
  'below_rated_minimum' | 'leading_delay' | 'falling_target' | 'prevailing_after_seating';

export interface PsetIssue {
  code: PsetErrorCode | PsetWarningCode | RuleCode;
  /** `steps` is the step list, or with a `stepIndex` that step as a whole. */
  field: Parameter | 'name' | 'steps';
  /** Zero-based; absent for a field of the Pset itself. */
  stepIndex?: number;
  /** The field's value and the bound that it violates, in stored units. */
  value?: number;
  limit?: number;
}

export interface PsetValidation {
  /** At most one per field. A Pset with errors is never written or saved. */
  errors: PsetIssue[];
  warnings: PsetIssue[];
}

export function validatePset(pset: Pset, ranges: ToolRanges): PsetValidation {
  const errors = [...findNameErrors(pset.name), ...findErrors(pset, ranges)];
  const warnings = findViolations(pset, WARNING_RULES);
  if (pset.strategy === 'multi_step') {
    errors.push(...findStepErrors(pset.steps, ranges), ...findSequenceErrors(pset.steps));
    warnings.push(...findStepWarnings(pset.steps, ranges));
  } else if (pset.strategy === 'angle_control_torque_monitor') {
    errors.push(...findViolations(pset, ANGLE_CONTROL_ERROR_RULES));
  } else {
    warnings.push(...findRatingWarnings(pset.torqueTarget, ranges));
  }
  return { errors: keepFirstPerField(errors), warnings: keepFirstPerField(warnings) };
}

export function findIssue(
  issues: PsetIssue[],
  field: PsetIssue['field'],
  stepIndex?: number,
): PsetIssue | undefined {
  return issues.find(issue => issue.field === field && issue.stepIndex === stepIndex);
}

function findNameErrors(name: string): PsetIssue[] {
  if (name.trim() === '') {
    return [{ code: 'name_empty', field: 'name' }];
  }
  return countCharacters(name) > MAX_PSET_NAME_LENGTH
    ? [{ code: 'name_too_long', field: 'name', limit: MAX_PSET_NAME_LENGTH }]
    : [];
}

function findErrors(values: ParameterValues, ranges: ToolRanges): PsetIssue[] {
  const errors: PsetIssue[] = [];
  for (const field of PARAMETERS) {
    const value = values[field];
    const error = typeof value === 'number' && findRangeError(field, value, ranges);
    if (error) {
      errors.push({ ...error, field, value });
    }
  }
  for (const rule of ERROR_RULES) {
    // A field that is invalid itself is no limit for another.
    if (isViolated(values, rule) && !findIssue(errors, rule.limitField)) {
      errors.push(createIssue(values, rule));
    }
  }
  return errors;
}

function findRangeError(
  field: Parameter,
  value: number,
  ranges: ToolRanges,
): Pick<PsetIssue, 'code' | 'limit'> | null {
  const quantity = PARAMETER_QUANTITIES[field];
  if (quantity === 'torque' && roundDecimal(value, TORQUE_FRACTION_DIGITS.Nm) !== value) {
    return { code: 'too_precise' };
  }
  if (quantity !== 'torque' && !Number.isInteger(value)) {
    return { code: 'not_whole' };
  }
  if (quantity === 'speed' && value < ranges.speedMinRpm) {
    return { code: 'below_tool_minimum', limit: ranges.speedMinRpm };
  }
  if (value <= 0 && !ZERO_ALLOWED_PARAMETERS.includes(field)) {
    return { code: 'not_positive' };
  }
  if (value < 0) {
    return { code: 'negative' };
  }
  if (quantity === 'torque' || quantity === 'speed') {
    const limit = quantity === 'torque' ? ranges.torqueMaxNm : ranges.speedMaxRpm;
    return value > limit ? { code: 'above_tool_maximum', limit } : null;
  }
  const limit = MAX_VALUES[quantity];
  return value > limit ? { code: 'above_maximum', limit } : null;
}

function findViolations(values: ParameterValues, rules: Rule[]): PsetIssue[] {
  return rules.filter(rule => isViolated(values, rule)).map(rule => createIssue(values, rule));
}

function createIssue(values: ParameterValues, { code, field, limitField }: Rule): PsetIssue {
  return { code, field, value: values[field] ?? undefined, limit: values[limitField] ?? undefined };
}

function findStepErrors(steps: Step[], ranges: ToolRanges): PsetIssue[] {
  const finalStep = steps.at(-1);
  const { torqueTarget, torqueMax } = finalStep ? getStepValues(finalStep) : {};
  return steps.flatMap((step, stepIndex) => {
    const errors = findErrors(getStepValues(step), ranges);
    if (step.type === 'prevailing') {
      const values = { prevailingMax: step.max, torqueTarget, torqueMax };
      errors.push(...findViolations(values, PREVAILING_STEP_ERROR_RULES));
    }
    if (stepIndex === steps.length - 1 && step.type === 'torque' && step.min === null) {
      errors.push({ code: 'final_min_missing', field: 'torqueMin' });
    }
    return errors.map(error => ({ ...error, stepIndex }));
  });
}

function findSequenceErrors(steps: Step[]): PsetIssue[] {
  if (steps.length < MIN_STEP_COUNT) {
    return [{ code: 'too_few_steps', field: 'steps', limit: MIN_STEP_COUNT }];
  }
  if (steps.length > MAX_STEP_COUNT) {
    return [{ code: 'too_many_steps', field: 'steps', limit: MAX_STEP_COUNT }];
  }
  const finalType = steps.at(-1)?.type;
  return finalType === 'torque' || finalType === 'angle'
    ? []
    : [{ code: 'final_step_type', field: 'steps' }];
}

function findStepWarnings(steps: Step[], ranges: ToolRanges): PsetIssue[] {
  return steps.flatMap((step, stepIndex) => {
    const warnings = findViolations(getStepValues(step), WARNING_RULES);
    if (step.type === 'delay' && stepIndex === 0) {
      warnings.push({ code: 'leading_delay', field: 'steps' });
    }
    const earlierSteps = steps.slice(0, stepIndex).filter(other => other.type === 'torque');
    // Prevailing torque is the drag before the head seats. After that, the torque only rises.
    if (step.type === 'prevailing' && earlierSteps.some(other => other.target >= step.max)) {
      warnings.push({ code: 'prevailing_after_seating', field: 'steps' });
    }
    if (step.type === 'torque') {
      const limit = earlierSteps.at(-1)?.target;
      if (limit !== undefined && step.target < limit) {
        warnings.push({ code: 'falling_target', field: 'torqueTarget', value: step.target, limit });
      }
      warnings.push(...findRatingWarnings(step.target, ranges));
    }
    return warnings.map(warning => ({ ...warning, stepIndex }));
  });
}

function findRatingWarnings(value: number, { torqueMinNm: limit }: ToolRanges): PsetIssue[] {
  return value < limit
    ? [{ code: 'below_rated_minimum', field: 'torqueTarget', value, limit }]
    : [];
}

function keepFirstPerField(issues: PsetIssue[]): PsetIssue[] {
  const issuesByPath = new Map<string, PsetIssue>();
  for (const issue of issues) {
    const path = `${issue.stepIndex}.${issue.field}`;
    issuesByPath.set(path, issuesByPath.get(path) ?? issue);
  }
  return [...issuesByPath.values()];
}
