import { roundDecimal } from '@/domain/decimal';
import type { FailedLimit, Result, ResultStatus, StepResult } from '@/domain/result';
import { TOOL_ERROR_CODES, type ToolErrorCode } from '@dev/simulator/errorCodes';

import type { CurveParameters } from './curve';
import { type Measurement, type RundownConditions, Spindle } from './Spindle';
import type { StepPlan } from './stepPlan';

/** A rundown that fails within this rotation started on a fastener that was already tight. */
const REHIT_ANGLE = 15;

/** After one of these faults the measurement cannot be trusted. */
const HARDWARE_ERROR_CODES: (ToolErrorCode | null)[] = [
  TOOL_ERROR_CODES.transducerZero,
  TOOL_ERROR_CODES.angleSensorLost,
  TOOL_ERROR_CODES.motorHot,
  TOOL_ERROR_CODES.stalled,
  TOOL_ERROR_CODES.voltageCollapse,
];

interface Rundown {
  judgement: Omit<
    Result,
    'counterEpoch' | 'cycleNumber' | 'at' | 'psetSlot' | 'psetName' | 'psetRevision' | 'batch'
  >;
  /** The true value of `judgement.torque`. */
  trueTorque: number;
  curve: CurveParameters;
}

/** Runs `steps` until one fails, and judges the rundown by the last step that ran. */
export function simulateRundown(steps: StepPlan[], conditions: RundownConditions): Rundown {
  const { joint, gain } = conditions;
  const spindle = new Spindle(conditions);
  const stepResults: StepResult[] = [];
  for (const [index, step] of steps.entries()) {
    const measurement = spindle.runStep(step);
    const judgedStep = judgeStep(step, measurement);
    stepResults.push({ type: step.type, ...judgedStep });
    const [failedLimit] = judgedStep.failedLimits;
    if (!failedLimit && index < steps.length - 1) {
      continue;
    }
    const errorCode = measurement.errorCode ?? diagnoseFailure(step, failedLimit, spindle.angle);
    return {
      judgement: {
        ...judgedStep,
        speedRpm: step.finalSpeedRpm,
        status: getStatus(failedLimit, errorCode),
        errorCode,
        steps: steps.length > 1 ? stepResults : [],
        stepCount: steps.length,
        failedStepIndex: failedLimit ? index : null,
      },
      trueTorque: measurement.torque / gain,
      curve: { joint, gain, originAngle: measurement.originAngle, keyframes: spindle.keyframes },
    };
  }
  throw new RangeError('steps must not be empty');
}

function judgeStep({ type, limits }: StepPlan, measurement: Measurement): Omit<StepResult, 'type'> {
  const torque = roundDecimal(measurement.torque, 2);
  const angle = Math.round(measurement.angle);
  // In the order that decides the status.
  const checks: [FailedLimit, boolean][] = [
    ['torque_high', torque > (limits.torqueMax ?? Infinity)],
    ['angle_high', angle > (limits.angleMax ?? Infinity)],
    ['torque_low', torque < (limits.torqueMin ?? 0)],
    ['angle_low', angle < (limits.angleMin ?? 0)],
  ];
  const failedLimits = checks.filter(([, hasFailed]) => hasFailed).map(([limit]) => limit);
  if (failedLimits.length === 0 && !measurement.hasReachedTarget) {
    failedLimits.push(type === 'torque' ? 'torque_low' : 'angle_low');
  }
  return { torque, angle, limits, failedLimits };
}

function diagnoseFailure(
  step: StepPlan,
  failedLimit: FailedLimit | undefined,
  totalAngle: number,
): ToolErrorCode | null {
  if (failedLimit && totalAngle < REHIT_ANGLE) {
    return TOOL_ERROR_CODES.rehit;
  }
  if (failedLimit && step.type === 'prevailing') {
    return failedLimit === 'torque_high'
      ? TOOL_ERROR_CODES.prevailingTooHigh
      : TOOL_ERROR_CODES.prevailingTooLow;
  }
  return null;
}

function getStatus(
  failedLimit: FailedLimit | undefined,
  errorCode: ToolErrorCode | null,
): ResultStatus {
  if (HARDWARE_ERROR_CODES.includes(errorCode)) {
    return 'error';
  }
  return failedLimit ? `nok_${failedLimit}` : 'ok';
}
