import type { CurveSample, Result } from '@/domain/result';

export const CURVE_AXES = ['angle', 'timeMs'] as const;
export type CurveAxis = (typeof CURVE_AXES)[number];

/** About one sample per dp of a phone's chart. */
const MAX_DRAWN_SAMPLE_COUNT = 300;
const X_PADDING_SHARE = 0.04;
const TORQUE_HEADROOM = 1.08;
/** Context may extend the frame to this multiple of the judged angle, on each side. */
const MAX_ZOOM_OUT = 4;
const MIN_LEAD_IN_ANGLE = 30;
/** A reported peak is rounded, so it can be this share below the curve's. */
const PEAK_TOLERANCE = 0.02;

/** What a chart draws. Each curve is cropped to `xDomain` and downsampled. */
export interface CurveView {
  axis: CurveAxis;
  xDomain: [number, number];
  torqueDomain: [number, number];
  samples: CurveSample[];
  referenceCurves: CurveSample[][];
  /** The x value from which the result's angle is counted and its limits apply. */
  originX: number;
  /** The x values of the limit window, within `xDomain`. */
  windowRange: [number, number];
  /** The x value at which the curve has the result's torque. */
  judgedTorqueX: number;
}

/**
 * By angle, frames the final rise and the limit window, since the free run-down is most of the
 * rotation. By time, shows the whole rundown. No curve may be empty.
 */
export function createCurveView(
  result: Result,
  samples: CurveSample[],
  referenceCurves: CurveSample[][],
  axis: CurveAxis,
): CurveView {
  const curves = [samples, ...referenceCurves].map(curve =>
    axis === 'angle' ? removeRelease(curve) : curve,
  );
  const lastX = Math.max(
    ...curves.map(curve => findMaxSample(curve, sample => sample[axis])[axis]),
  );
  const [startX, endX] = axis === 'angle' ? frameFinalRise(result, samples, lastX) : [0, lastX];
  const drawnCurves = curves.map(curve =>
    downsampleCurve(
      curve.filter(sample => sample[axis] >= startX),
      MAX_DRAWN_SAMPLE_COUNT,
    ),
  );
  const torques = drawnCurves.flat().map(sample => sample.torque);
  const maxTorque = Math.max(...torques, result.torque, result.limits.torqueMax ?? 0);
  const stepSamples = samples.slice(samples.findIndex(sample => sample.angle >= 0));
  const originX = axis === 'angle' ? 0 : (stepSamples[0]?.timeMs ?? 0);
  const maxX = endX + X_PADDING_SHARE * (endX - startX);
  const [minLimit, maxLimit] =
    axis === 'angle' ? [result.limits.angleMin, result.limits.angleMax] : [];

  return {
    axis,
    xDomain: [startX, maxX],
    torqueDomain: [Math.min(0, ...torques), TORQUE_HEADROOM * maxTorque],
    samples: drawnCurves[0] ?? [],
    referenceCurves: drawnCurves.slice(1),
    originX,
    windowRange: [Math.max(minLimit ?? originX, startX), Math.min(maxLimit ?? maxX, maxX)],
    judgedTorqueX: findJudgedSample(result, stepSamples)[axis],
  };
}

/** Keeps both ends, and the lowest and highest torque of each bucket of consecutive samples. */
export function downsampleCurve(samples: CurveSample[], maxCount: number): CurveSample[] {
  const bucketCount = Math.floor((maxCount - 2) / 2);
  const bucketSize = Math.ceil(samples.length / bucketCount);
  const keptSamples = new Set([samples[0], samples.at(-1)]);
  for (let index = 0; index < samples.length; index += bucketSize) {
    const bucket = samples.slice(index, index + bucketSize);
    keptSamples.add(findMaxSample(bucket, sample => sample.torque));
    keptSamples.add(findMaxSample(bucket, sample => -sample.torque));
  }
  return samples.filter(sample => keptSamples.has(sample));
}

/** After shut-off the torque falls while the spindle springs back, which would retrace the curve. */
function removeRelease(samples: CurveSample[]): CurveSample[] {
  const shutOffTimeMs = Math.max(
    findMaxSample(samples, sample => sample.angle).timeMs,
    findMaxSample(samples, sample => sample.torque).timeMs,
  );
  return samples.filter(sample => sample.timeMs <= shutOffTimeMs);
}

function frameFinalRise(
  result: Result,
  samples: CurveSample[],
  lastAngle: number,
): [number, number] {
  const { angleMin, angleMax, thresholdTorque } = result.limits;
  // Without a positive minimum, the maximum is only a guard and can be many turns away.
  const showsAngleMax =
    angleMax !== null && ((angleMin ?? 0) > 0 || angleMax <= MAX_ZOOM_OUT * lastAngle);
  const endAngle = Math.max(lastAngle, result.angle, showsAngleMax ? angleMax : 0);

  const peak = findMaxSample(samples, sample => sample.torque);
  const halfPeak = samples.find(sample => sample.torque >= peak.torque / 2) ?? peak;
  // Twice the upper half of the rise reaches back past the seating point.
  const leadInAngle =
    halfPeak.angle - Math.max(2 * (peak.angle - halfPeak.angle), MIN_LEAD_IN_ANGLE);
  const showsOrigin = angleMin !== null || thresholdTorque !== null;
  const startAngle = showsOrigin ? Math.min(leadInAngle, -endAngle) : leadInAngle;
  // A thread-forming screw passes half its peak turns before it seats.
  const minStartAngle = -MAX_ZOOM_OUT * Math.max(endAngle, MIN_LEAD_IN_ANGLE);
  return [Math.max(startAngle, minStartAngle, samples[0]?.angle ?? 0), endAngle];
}

/** A tool reports either a step's peak torque or the torque at its final angle. */
function findJudgedSample(result: Result, stepSamples: CurveSample[]): CurveSample {
  const peak = findMaxSample(stepSamples, sample => sample.torque);
  return result.torque >= (1 - PEAK_TOLERANCE) * peak.torque
    ? peak
    : findMaxSample(stepSamples, sample => -Math.abs(sample.angle - result.angle));
}

/** The first of the samples with the highest score. */
function findMaxSample(
  samples: CurveSample[],
  getScore: (sample: CurveSample) => number,
): CurveSample {
  return samples.reduce((best, sample) => (getScore(sample) > getScore(best) ? sample : best));
}
