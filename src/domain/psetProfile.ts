// The schematic torque profile of a sequence of steps. Positions have no unit: a step is 1 to 2
// long, growing with its angle or delay, so that a short step stays visible beside a long one.
import type { StepType } from './pset';
import type { Parameter, StepValues } from './psetParameters';

/** An angle step is drawn as rising this far towards its torque maximum. */
const ANGLE_RISE_RATIO = 0.8;
/** The first torque step runs the fastener down before its torque rises. */
const RUN_DOWN_LENGTH = 1;
const TIGHTENING_LENGTH = 1;

interface ProfilePoint {
  position: number;
  torque: number;
}

interface SegmentShape {
  end: number;
  endTorque: number;
  /** Where the curve bends inside the step. */
  corner?: ProfilePoint;
  /** The prevailing window, which ends with the step. */
  monitoredArea?: { start: number; minTorque: number; maxTorque: number };
}

export interface ProfileSegment extends Omit<SegmentShape, 'corner'> {
  type: StepType;
  start: number;
  points: ProfilePoint[];
}

/** A missing or negative value is drawn as 0, so that any typed text has a profile. */
export function createProfile(steps: StepValues[]): ProfileSegment[] {
  const segments: ProfileSegment[] = [];
  for (const step of steps) {
    const previous = segments.at(-1);
    const origin = { position: previous?.end ?? 0, torque: previous?.endTorque ?? 0 };
    const isSeated = segments.some(segment => segment.type === 'torque');
    const { corner, ...shape } = createShape(step, origin, isSeated);
    const endPoint = { position: shape.end, torque: shape.endTorque };
    const points = corner ? [corner, endPoint] : [endPoint];
    segments.push({ ...shape, type: step.type, start: origin.position, points });
  }
  return segments;
}

function createShape(step: StepValues, origin: ProfilePoint, isSeated: boolean): SegmentShape {
  const getValue = (parameter: Parameter): number => Math.max(step.values[parameter] ?? 0, 0);
  const { position, torque } = origin;

  switch (step.type) {
    case 'torque': {
      const corner = isSeated ? undefined : { position: position + RUN_DOWN_LENGTH, torque };
      const end = (corner ?? origin).position + TIGHTENING_LENGTH;
      return { corner, end, endTorque: getValue('torqueTarget') };
    }
    case 'angle': {
      const rise = ANGLE_RISE_RATIO * Math.max(getValue('torqueMax') - torque, 0);
      return { end: position + getLength(getValue('angleTarget'), 30), endTorque: torque + rise };
    }
    case 'delay':
      return { end: position + getLength(getValue('delayMs'), 4500), endTorque: torque };
    case 'prevailing': {
      const endAngle = Math.max(getValue('windowEndAngle'), 1);
      const length = getLength(endAngle, 120);
      const start = position + length * Math.min(getValue('windowStartAngle') / endAngle, 1);
      const minTorque = getValue('prevailingMin');
      const maxTorque = Math.max(getValue('prevailingMax'), minTorque);
      const endTorque = (minTorque + maxTorque) / 2;
      return {
        corner: { position: start, torque: endTorque },
        end: position + length,
        endTorque,
        monitoredArea: { start, minTorque, maxTorque },
      };
    }
  }
}

/** Grows with `value` from 1 towards 2, and is 1.5 at `midpoint`. */
function getLength(value: number, midpoint: number): number {
  return 1 + value / (value + midpoint);
}
