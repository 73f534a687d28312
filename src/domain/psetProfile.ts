// The schematic torque profile of a sequence of steps. It is not to scale along its length.
import type { StepType } from './pset';
import type { StepValues } from './psetParameters';

/** An angle step is drawn as rising this far towards its torque maximum. */
const ANGLE_RISE_SHARE = 0.8;
/** The share of the first torque step that passes before the head seats. */
const RUN_DOWN_SHARE = 0.55;

/** `position` runs from 0 at the start of a step to 1 at its end. */
interface ProfilePoint {
  position: number;
  torque: number;
}

export interface ProfileSegment {
  type: StepType;
  /** The step's length relative to the other steps, from 1 to 2. */
  weight: number;
  points: ProfilePoint[];
  endTorque: number;
  /** Where prevailing torque is monitored. It ends with the step. */
  window?: { startPosition: number; minTorque: number; maxTorque: number };
}

/** A missing or negative value is drawn as 0, so that the profile survives any typed text. */
export function createProfile(steps: StepValues[]): ProfileSegment[] {
  const segments: ProfileSegment[] = [];
  for (const step of steps) {
    segments.push(createSegment(step, segments));
  }
  return segments;
}

function createSegment(
  { type, values }: StepValues,
  earlierSegments: ProfileSegment[],
): ProfileSegment {
  const getValue = (parameter: keyof typeof values): number => Math.max(values[parameter] ?? 0, 0);
  const startTorque = earlierSegments.at(-1)?.endTorque ?? 0;

  switch (type) {
    case 'torque': {
      const isSeated = earlierSegments.some(segment => segment.type === 'torque');
      const points = isSeated ? [] : [{ position: RUN_DOWN_SHARE, torque: startTorque }];
      return { type, weight: isSeated ? 1.5 : 2, points, endTorque: getValue('torqueTarget') };
    }
    case 'angle': {
      const rise = ANGLE_RISE_SHARE * Math.max(getValue('torqueMax') - startTorque, 0);
      const weight = getWeight(getValue('angleTarget'), 45);
      return { type, weight, points: [], endTorque: startTorque + rise };
    }
    case 'delay':
      return {
        type,
        weight: getWeight(getValue('delayMs'), 2000),
        points: [],
        endTorque: startTorque,
      };
    case 'prevailing': {
      const endAngle = Math.max(getValue('windowEndAngle'), 1);
      const startPosition = Math.min(getValue('windowStartAngle') / endAngle, 1);
      const minTorque = getValue('prevailingMin');
      const maxTorque = Math.max(getValue('prevailingMax'), minTorque);
      const endTorque = (minTorque + maxTorque) / 2;
      return {
        type,
        weight: getWeight(endAngle, 360),
        points: [{ position: startPosition, torque: endTorque }],
        endTorque,
        window: { startPosition, minTorque, maxTorque },
      };
    }
  }
}

/** Grows with `value` from 1 towards 2, and is 1.5 at `midpoint`. */
function getWeight(value: number, midpoint: number): number {
  return 1 + value / (value + midpoint);
}
