// A real Pset is written for its joint. The simulator derives the joint from the Pset instead.
import { type JointDesign, type JointSegment, SLOPE_DEVIATION } from './joint';
import { getOvershootAngle, getTurnAngle } from './motion';
import { getTargetAngle, type StepPlan } from './stepPlan';

const SEAT_ANGLE = 1800;
const MIN_RUN_DOWN_ANGLE = 360;
const SEAT_ANGLE_DEVIATION_SHARE = 1 / 30;
const MEDIUM_JOINT_ANGLE = 120;
const DRAG_SHARE = 0.02;
/** The shares of a torque step's available rotation that are spent before and after seating. */
const RUN_DOWN_SHARE = 0.5;
const TIGHTENING_SHARE = 0.35;
/** The share of an intermediate step's upper tolerance that overshoot may consume. */
const OVERSHOOT_SHARE = 0.3;
/** A monitored range is at least this many standard deviations wide. */
const DEVIATIONS_PER_RANGE = 10;

/** Returns a joint on which `steps` end inside their limits, unless the final speed is too high. */
export function designJoint(steps: StepPlan[]): JointDesign {
  const turningSteps = steps.filter(step => step.type !== 'delay');
  const seatingStep = turningSteps.find(step => step.type === 'torque') ?? turningSteps.at(-1);
  if (!seatingStep) {
    throw new RangeError('steps must contain a step that turns the spindle');
  }
  const seatingIndex = turningSteps.indexOf(seatingStep);
  const leadingSteps = turningSteps.slice(0, seatingIndex);
  const tighteningSteps = turningSteps.slice(seatingIndex);

  const leadingAngle = leadingSteps.reduce((sum, step) => sum + (getTargetAngle(step) ?? 0), 0);
  const runDownAngle = getRunDownAngle(seatingStep, leadingAngle);
  const prevailingStep = leadingSteps.find(step => step.type === 'prevailing');
  const dragTorque = prevailingStep
    ? getEndTorque(prevailingStep, 0, leadingSteps)
    : DRAG_SHARE * getEndTorque(seatingStep, 0, []);
  const segments = designSegments(tighteningSteps, dragTorque);
  return {
    dragTorque,
    seatAngle: leadingAngle + runDownAngle,
    segments,
    seatAngleDeviation: runDownAngle * SEAT_ANGLE_DEVIATION_SHARE,
    scatterScale: getScatterScale(seatingStep, segments),
  };
}

function getRunDownAngle(step: StepPlan, leadingAngle: number): number {
  if (step.type === 'angle' && step.limits.thresholdTorque === null) {
    return 0;
  }
  return Math.min(
    Math.max(SEAT_ANGLE - leadingAngle, MIN_RUN_DOWN_ANGLE),
    RUN_DOWN_SHARE * getAvailableAngle(step, step.freeSpeedRpm),
  );
}

/** The rotation from the start of `step` until its timeout or angle maximum stops it. */
function getAvailableAngle({ limits, timeoutMs }: StepPlan, speedRpm: number): number {
  const angleMax = limits.thresholdTorque === null ? limits.angleMax : null;
  return Math.min(angleMax ?? Infinity, getTurnAngle(speedRpm, timeoutMs));
}

function designSegments(steps: StepPlan[], dragTorque: number): JointSegment[] {
  const segments: JointSegment[] = [];
  let startTorque = dragTorque;
  steps.forEach((step, index) => {
    const laterSteps = steps.slice(index + 1);
    const endTorque = getEndTorque(step, startTorque, laterSteps);
    if (endTorque > startTorque) {
      const isFinalStep = laterSteps.length === 0;
      const slope =
        getSpecifiedSlope(step, startTorque, endTorque) ??
        chooseSlope(step, startTorque, endTorque, isFinalStep);
      // The next segment may be much steeper, so overshoot must end before it.
      const overshootAngle = isFinalStep ? 0 : getOvershootAngle(step.finalSpeedRpm);
      const angle = (endTorque - startTorque) / slope + overshootAngle;
      segments.push({ angle, torqueRise: angle * slope });
      startTorque += angle * slope;
    }
  });
  return segments;
}

/** The target torque, or else the middle of the range that `step` and `otherSteps` allow. */
function getEndTorque(step: StepPlan, startTorque: number, otherSteps: StepPlan[]): number {
  const lowerBound = Math.max(step.limits.torqueMin ?? 0, startTorque);
  const upperBound = Math.min(
    ...[step, ...otherSteps].map(
      ({ limits }) => limits.torqueTarget ?? limits.torqueMax ?? Infinity,
    ),
  );
  return step.limits.torqueTarget ?? (lowerBound + upperBound) / 2;
}

/** The slope that the step's angle target or angle limits imply; null if it has neither. */
function getSpecifiedSlope(step: StepPlan, startTorque: number, endTorque: number): number | null {
  const { angleMin, angleMax, thresholdTorque } = step.limits;
  const middleAngle = angleMin === null || angleMax === null ? 0 : (angleMin + angleMax) / 2;
  const angle = getTargetAngle(step) ?? middleAngle;
  const torqueRise = endTorque - (thresholdTorque ?? startTorque);
  return angle > 0 && torqueRise > 0 ? torqueRise / angle : null;
}

/** A medium joint; softer under a fast intermediate step, and harder if rotation is limited. */
function chooseSlope(
  step: StepPlan,
  startTorque: number,
  endTorque: number,
  isFinalStep: boolean,
): number {
  const upperTolerance = (step.limits.torqueMax ?? Infinity) - endTorque;
  const maxSlope = isFinalStep
    ? Infinity
    : (OVERSHOOT_SHARE * upperTolerance) / getOvershootAngle(step.finalSpeedRpm);
  const minSlope =
    (endTorque - startTorque) / (TIGHTENING_SHARE * getAvailableAngle(step, step.finalSpeedRpm));
  return Math.max(minSlope, Math.min(endTorque / MEDIUM_JOINT_ANGLE, maxSlope));
}

/** Narrow limits, or a segment much steeper than the previous one, imply consistent parts. */
function getScatterScale(seatingStep: StepPlan, segments: JointSegment[]): number {
  const slopes = segments.map(({ angle, torqueRise }) => torqueRise / angle);
  const slopeRatios = slopes.map((slope, index) => slope / (slopes[index + 1] ?? slope));
  const maxSlopeDeviation = getSlopeRange(seatingStep) / DEVIATIONS_PER_RANGE;
  return Math.min(1, maxSlopeDeviation / SLOPE_DEVIATION, ...slopeRatios);
}

/** The relative width of the range of slopes that keeps the monitored value inside its limits. */
function getSlopeRange({ type, limits }: StepPlan): number {
  const { thresholdTorque } = limits;
  const [min, max] =
    type === 'angle' ? [limits.torqueMin, limits.torqueMax] : [limits.angleMin, limits.angleMax];
  if (min === null || max === null || thresholdTorque === null) {
    return Infinity;
  }
  const middle = (min + max) / 2 - (type === 'angle' ? thresholdTorque : 0);
  return middle > 0 ? (max - min) / middle : Infinity;
}
