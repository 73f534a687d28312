// One vocabulary for the numbers of a Pset and of its steps, so that each rule, label and
// field is declared once. A torque step's `min`, for example, is the parameter `torqueMin`.
import type { Pset, Step, StepType } from './pset';

type Quantity = 'torque' | 'angle' | 'speed' | 'milliseconds' | 'seconds' | 'count';

/** In display order. */
export const PARAMETER_QUANTITIES = {
  torqueMin: 'torque',
  torqueTarget: 'torque',
  torqueMax: 'torque',
  thresholdTorque: 'torque',
  angleMin: 'angle',
  angleTarget: 'angle',
  angleMax: 'angle',
  windowStartAngle: 'angle',
  windowEndAngle: 'angle',
  prevailingMin: 'torque',
  prevailingMax: 'torque',
  delayMs: 'milliseconds',
  stepSpeedRpm: 'speed',
  downshiftTorque: 'torque',
  finalSpeedRpm: 'speed',
  timeoutSeconds: 'seconds',
  batchCount: 'count',
  speedRpm: 'speed',
} as const satisfies Record<string, Quantity>;

export type Parameter = keyof typeof PARAMETER_QUANTITIES;
export const PARAMETERS = Object.keys(PARAMETER_QUANTITIES) as Parameter[];

/** A `Pset` is assignable to this type. Null is a limit that is not monitored. */
export type ParameterValues = Partial<Record<Parameter, number | null>>;

export interface StepValues {
  type: StepType;
  values: ParameterValues;
}

/** For each step type, its parameters and the `Step` property that holds each. */
const STEP_PROPERTIES: {
  [Type in StepType]: Partial<Record<Parameter, keyof Extract<Step, { type: Type }>>>;
} = {
  torque: {
    torqueMin: 'min',
    torqueTarget: 'target',
    torqueMax: 'max',
    angleMax: 'angleMax',
    stepSpeedRpm: 'speedRpm',
  },
  angle: {
    angleMin: 'min',
    angleTarget: 'target',
    angleMax: 'max',
    torqueMax: 'torqueMax',
    stepSpeedRpm: 'speedRpm',
  },
  delay: { delayMs: 'delayMs' },
  prevailing: {
    windowStartAngle: 'windowStartAngle',
    windowEndAngle: 'windowEndAngle',
    prevailingMin: 'min',
    prevailingMax: 'max',
    stepSpeedRpm: 'speedRpm',
  },
};

export function isParameter(field: string): field is Parameter {
  return field in PARAMETER_QUANTITIES;
}

export function isTarget(parameter: Parameter): boolean {
  return parameter === 'torqueTarget' || parameter === 'angleTarget';
}

export function getStepValues(step: Step): ParameterValues {
  const properties: Record<string, unknown> = step;
  return Object.fromEntries(
    Object.entries(STEP_PROPERTIES[step.type]).map(([parameter, property]) => [
      parameter,
      properties[property],
    ]),
  );
}

/** The inverse of `getStepValues`. `values` must hold every parameter of the step's type. */
export function createStep({ type, values }: StepValues): Step {
  const properties = Object.entries(STEP_PROPERTIES[type]).map(([parameter, property]) => [
    property,
    values[parameter as Parameter],
  ]);
  return { type, ...Object.fromEntries(properties) };
}

/** Empty unless `pset` is multi-step. */
export function getSteps(pset: Pset | null): Step[] {
  return pset?.strategy === 'multi_step' ? pset.steps : [];
}

interface FinalTarget {
  parameter: 'torqueTarget' | 'angleTarget';
  min: number;
  target: number;
  max: number;
}

/** What ends a rundown, with its limits. Null for a multi-step Pset with an invalid final step. */
export function getFinalTarget(pset: Pset): FinalTarget | null {
  if (pset.strategy === 'multi_step') {
    const step = pset.steps.at(-1);
    return step?.type === 'torque' || step?.type === 'angle'
      ? { parameter: `${step.type}Target`, min: step.min ?? 0, target: step.target, max: step.max }
      : null;
  }
  if (pset.strategy === 'angle_control_torque_monitor') {
    const { angleMin: min, angleTarget: target, angleMax: max } = pset;
    return { parameter: 'angleTarget', min, target, max };
  }
  const { torqueMin: min, torqueTarget: target, torqueMax: max } = pset;
  return { parameter: 'torqueTarget', min, target, max };
}
