// Safe values for the fields that the user has left alone, derived from the target and the tool.
import { roundDecimal } from '@/domain/decimal';
import type { StepType, Strategy } from '@/domain/pset';
import type { ParameterValues, StepValues } from '@/domain/psetParameters';
import { MAX_VALUES } from '@/domain/psetValidation';
import type { ToolRanges } from '@/domain/toolModel';
import {
  convertFromNm,
  convertToNm,
  TORQUE_FRACTION_DIGITS,
  type TorqueUnit,
} from '@/domain/units';

const TOLERANCE = 0.1;
/** Relative to the target torque. */
const TARGET_RATIOS = { prevailingMin: 0.05, prevailingMax: 0.25, downshift: 0.3, threshold: 0.5 };
/** Relative to the tool's maximum speed. */
const FREE_SPEED_RATIO = 0.6;
const RUN_DOWN_SPEED_RATIO = 0.3;
const FINAL_SPEED_RPM = 50;
const TIMEOUT_SECONDS = 10;
/** Under angle control, the torque maximum relative to the torque that precedes it. */
const ANGLE_TORQUE_RATIO = 2;
/** A new torque step's target relative to the previous one. */
const STEP_TORQUE_RATIO = 1.5;

/** From half the target torque, a hard joint turns about 15° and a soft one 360°. */
const MONITORED_ANGLES = { angleMin: 10, angleMax: 360 };
const WINDOW_ANGLES = { windowStartAngle: 360, windowEndAngle: 1080 };
const STEP_ANGLE_MAX = { runDown: 3600, seated: 720 };

export interface SuggestionContext {
  ranges: ToolRanges;
  /** The unit in which the target was typed, so that 20 ft·lb suggests exactly 18 and 22. */
  targetUnit: TorqueUnit;
}

/** A target is never suggested. What depends on it is absent until `values` has one. */
export function suggestPsetValues(
  strategy: Strategy,
  values: ParameterValues,
  context: SuggestionContext,
): ParameterValues {
  const { ranges } = context;
  const commonValues = {
    batchCount: 0,
    speedRpm: clampSpeed(FREE_SPEED_RATIO * ranges.speedMaxRpm, ranges),
    finalSpeedRpm: clampSpeed(FINAL_SPEED_RPM, ranges),
    timeoutSeconds: TIMEOUT_SECONDS,
  };
  switch (strategy) {
    case 'torque_control':
      return { ...commonValues, ...suggestTorqueControl(values, context) };
    case 'torque_control_angle_monitor':
      return { ...commonValues, ...suggestTorqueControl(values, context), ...MONITORED_ANGLES };
    case 'angle_control_torque_monitor':
      return { ...commonValues, ...suggestAngleControl(values, ranges) };
    case 'prevailing_torque':
      return { ...commonValues, ...WINDOW_ANGLES, ...suggestPrevailingTorque(values, context) };
    case 'multi_step':
      return commonValues;
  }
}

/** `step` is an element of `steps`. */
export function suggestStepValues(
  step: StepValues,
  steps: StepValues[],
  context: SuggestionContext,
): ParameterValues {
  const { ranges } = context;
  const earlierSteps = steps.slice(0, steps.indexOf(step));
  const runDownSpeedRpm = clampSpeed(RUN_DOWN_SPEED_RATIO * ranges.speedMaxRpm, ranges);
  const finalSpeedRpm = clampSpeed(FINAL_SPEED_RPM, ranges);
  switch (step.type) {
    case 'torque': {
      const isRunDown = earlierSteps.every(other => other.type !== 'torque');
      return {
        ...suggestTorqueControl(step.values, context),
        angleMax: isRunDown ? STEP_ANGLE_MAX.runDown : STEP_ANGLE_MAX.seated,
        stepSpeedRpm: isRunDown && step !== steps.at(-1) ? runDownSpeedRpm : finalSpeedRpm,
      };
    }
    case 'angle': {
      const torqueMax = suggestAngleStepTorqueMax(earlierSteps, ranges);
      return { ...suggestAngleLimits(step.values), torqueMax, stepSpeedRpm: finalSpeedRpm };
    }
    case 'prevailing': {
      const target = Math.min(getSnugTorque(ranges), ...listTorqueTargets(steps));
      const limits = suggestPrevailingLimits(target, ranges);
      return { ...WINDOW_ANGLES, ...limits, stepSpeedRpm: runDownSpeedRpm };
    }
    case 'delay':
      return {};
  }
}

/** The main value of a step that is appended to `steps`. Its other values follow from it. */
export function suggestStepTarget(
  type: StepType,
  steps: StepValues[],
  ranges: ToolRanges,
): ParameterValues {
  switch (type) {
    case 'torque':
      return { torqueTarget: suggestNextTorqueTarget(steps, ranges) };
    case 'angle':
      return { angleTarget: 90 };
    case 'delay':
      return { delayMs: 200 };
    case 'prevailing':
      return {};
  }
}

/** Above the torque that `earlierSteps` can reach, but with room for the upper limit. */
function suggestNextTorqueTarget(earlierSteps: StepValues[], ranges: ToolRanges): number {
  const earlierTarget = listTorqueTargets(earlierSteps).at(-1);
  if (earlierTarget === undefined) {
    return getSnugTorque(ranges);
  }
  const followsAngleStep = earlierSteps.findLast(step => step.type !== 'delay')?.type === 'angle';
  const target = followsAngleStep
    ? suggestAngleStepTorqueMax(earlierSteps, ranges)
    : STEP_TORQUE_RATIO * earlierTarget;
  return clampTorque(Math.min(target, (1 - TOLERANCE) * ranges.torqueMaxNm), ranges);
}

/** Never below the maximum of an earlier step, whose torque the angle step starts from. */
function suggestAngleStepTorqueMax(earlierSteps: StepValues[], ranges: ToolRanges): number {
  const startTorque = listTorqueTargets(earlierSteps).at(-1) ?? getSnugTorque(ranges);
  const earlierMaximums = earlierSteps.map(step => step.values.torqueMax ?? 0);
  return clampTorque(Math.max(ANGLE_TORQUE_RATIO * startTorque, ...earlierMaximums), ranges);
}

function suggestTorqueControl(
  { torqueTarget }: ParameterValues,
  { ranges, targetUnit }: SuggestionContext,
): ParameterValues {
  if (!isPositive(torqueTarget)) {
    return {};
  }
  const typedTarget = convertFromNm(torqueTarget, targetUnit);
  return {
    torqueMin: clampTorque(convertToNm((1 - TOLERANCE) * typedTarget, targetUnit), ranges),
    torqueMax: clampTorque(convertToNm((1 + TOLERANCE) * typedTarget, targetUnit), ranges),
    thresholdTorque: clampTorque(TARGET_RATIOS.threshold * torqueTarget, ranges),
    downshiftTorque: clampTorque(TARGET_RATIOS.downshift * torqueTarget, ranges),
  };
}

/** Without a typed torque limit, the limits start at the low end of the tool's range. */
function suggestAngleControl(values: ParameterValues, ranges: ToolRanges): ParameterValues {
  const suggestedMin = isPositive(values.torqueMax)
    ? values.torqueMax / ANGLE_TORQUE_RATIO
    : ranges.torqueMinNm;
  const torqueMin = isPositive(values.torqueMin) ? values.torqueMin : suggestedMin;
  return {
    ...suggestAngleLimits(values),
    torqueMin: clampTorque(suggestedMin, ranges),
    torqueMax: clampTorque(ANGLE_TORQUE_RATIO * torqueMin, ranges),
    thresholdTorque: clampTorque(TARGET_RATIOS.threshold * torqueMin, ranges),
    downshiftTorque: clampTorque(TARGET_RATIOS.downshift * torqueMin, ranges),
  };
}

function suggestPrevailingTorque(
  values: ParameterValues,
  context: SuggestionContext,
): ParameterValues {
  const { torqueTarget } = values;
  if (!isPositive(torqueTarget)) {
    return {};
  }
  // Downshift and threshold must stay between a typed prevailing maximum and the target.
  const prevailingMax = values.prevailingMax ?? 0;
  const margin = torqueTarget - prevailingMax;
  const downshift = Math.max(TARGET_RATIOS.downshift * torqueTarget, prevailingMax + margin / 20);
  const threshold = Math.max(TARGET_RATIOS.threshold * torqueTarget, prevailingMax + margin / 4);
  return {
    ...suggestTorqueControl(values, context),
    ...suggestPrevailingLimits(torqueTarget, context.ranges),
    downshiftTorque: clampTorque(downshift, context.ranges),
    thresholdTorque: clampTorque(threshold, context.ranges),
  };
}

function suggestPrevailingLimits(torqueTarget: number, ranges: ToolRanges): ParameterValues {
  return {
    prevailingMin: clampTorque(TARGET_RATIOS.prevailingMin * torqueTarget, ranges),
    prevailingMax: clampTorque(TARGET_RATIOS.prevailingMax * torqueTarget, ranges),
  };
}

function suggestAngleLimits({ angleTarget }: ParameterValues): ParameterValues {
  if (!isPositive(angleTarget)) {
    return {};
  }
  const tolerance = Math.max(Math.round(TOLERANCE * angleTarget), 1);
  return {
    angleMin: Math.max(angleTarget - tolerance, 1),
    angleMax: Math.min(angleTarget + tolerance, MAX_VALUES.angle),
  };
}

/** A low torque that the tool still measures accurately. */
function getSnugTorque({ torqueMinNm, torqueMaxNm }: ToolRanges): number {
  return Math.max(Math.floor(torqueMaxNm / 3), torqueMinNm);
}

function listTorqueTargets(steps: StepValues[]): number[] {
  return steps.map(step => step.values.torqueTarget).filter(isPositive);
}

function clampTorque(torqueNm: number, ranges: ToolRanges): number {
  return Math.min(roundDecimal(torqueNm, TORQUE_FRACTION_DIGITS.Nm), ranges.torqueMaxNm);
}

function clampSpeed(speedRpm: number, ranges: ToolRanges): number {
  return Math.min(Math.max(Math.round(speedRpm), ranges.speedMinRpm), ranges.speedMaxRpm);
}

function isPositive(value: number | null | undefined): value is number {
  return typeof value === 'number' && value > 0;
}
