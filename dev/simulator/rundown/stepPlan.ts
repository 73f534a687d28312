import type { Pset, Step, StepType } from '@/domain/pset';
import type { ResultLimits } from '@/domain/result';

/** The motor's current limit, relative to the highest torque maximum of the Pset. */
const OVERLOAD_RATIO = 1.25;

/** The guards that every step of a Pset shares. */
interface StepGuards {
  timeoutMs: number;
  /** The torque that the spindle cannot exceed, even by overshoot. */
  overloadTorque: number;
}

/** One step of any strategy, in the form that the tool executes. */
export interface StepPlan extends StepGuards {
  type: StepType;
  limits: ResultLimits;
  /** Used below `downshiftTorque`. */
  freeSpeedRpm: number;
  downshiftTorque: number;
  finalSpeedRpm: number;
  delayMs: number;
  /** The angles between which a prevailing step measures torque. */
  window: { startAngle: number; endAngle: number } | null;
}

const NO_LIMITS: ResultLimits = {
  torqueMin: null,
  torqueTarget: null,
  torqueMax: null,
  angleMin: null,
  angleTarget: null,
  angleMax: null,
  thresholdTorque: null,
};

export function planSteps(pset: Pset): StepPlan[] {
  const guards = {
    timeoutMs: pset.timeoutSeconds * 1000,
    overloadTorque: OVERLOAD_RATIO * getHighestTorqueMax(pset),
  };
  if (pset.strategy === 'multi_step') {
    return pset.steps.map(step => planStep(step, guards));
  }
  const finalStep: StepPlan = {
    type: 'angleTarget' in pset ? 'angle' : 'torque',
    limits: {
      torqueMin: pset.torqueMin,
      torqueTarget: 'torqueTarget' in pset ? pset.torqueTarget : null,
      torqueMax: pset.torqueMax,
      angleMin: 'angleMin' in pset ? pset.angleMin : null,
      angleTarget: 'angleTarget' in pset ? pset.angleTarget : null,
      angleMax: 'angleMax' in pset ? pset.angleMax : null,
      thresholdTorque: pset.thresholdTorque,
    },
    freeSpeedRpm: pset.speedRpm,
    downshiftTorque: pset.downshiftTorque,
    finalSpeedRpm: pset.finalSpeedRpm,
    ...guards,
    delayMs: 0,
    window: null,
  };
  if (pset.strategy !== 'prevailing_torque') {
    return [finalStep];
  }
  const { prevailingMin: min, prevailingMax: max } = pset;
  return [planStep({ ...pset, type: 'prevailing', min, max }, guards), finalStep];
}

function getHighestTorqueMax(pset: Pset): number {
  return pset.strategy === 'multi_step'
    ? Math.max(...pset.steps.map(step => getStepLimits(step).torqueMax ?? 0))
    : pset.torqueMax;
}

function planStep(step: Step, guards: StepGuards): StepPlan {
  const speedRpm = step.type === 'delay' ? 0 : step.speedRpm;
  return {
    type: step.type,
    limits: { ...NO_LIMITS, ...getStepLimits(step) },
    freeSpeedRpm: speedRpm,
    downshiftTorque: 0,
    finalSpeedRpm: speedRpm,
    ...guards,
    delayMs: step.type === 'delay' ? step.delayMs : 0,
    window:
      step.type === 'prevailing'
        ? { startAngle: step.windowStartAngle, endAngle: step.windowEndAngle }
        : null,
  };
}

function getStepLimits(step: Step): Partial<ResultLimits> {
  switch (step.type) {
    case 'torque': {
      const { min, target, max, angleMax } = step;
      return { torqueMin: min, torqueTarget: target, torqueMax: max, angleMax };
    }
    case 'angle': {
      const { min, target, max, torqueMax } = step;
      return { angleMin: min, angleTarget: target, angleMax: max, torqueMax };
    }
    case 'prevailing':
      return { torqueMin: step.min, torqueMax: step.max };
    case 'delay':
      return {};
  }
}

/** The angle at which an angle or prevailing step ends; null for the other types. */
export function getTargetAngle(step: StepPlan): number | null {
  return step.limits.angleTarget ?? step.window?.endAngle ?? null;
}
