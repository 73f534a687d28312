import { computeControlLimits, type ControlLimits } from '@/domain/statistics';

/** Nelson rule 2: this many consecutive points on one side of the centre line. */
export const MIN_RUN_LENGTH = 9;
/** Each bucket keeps two or three points, which is about one per dp of a phone's chart. */
const MAX_BUCKET_COUNT = 120;
/** Above the floating-point error of the mean, and far below any tool's resolution. */
const ROUNDING_TOLERANCE = 1e-9;

/** Nelson rules 1 and 2. A point that breaks both is `beyondLimit`. */
type Signal = 'beyondLimit' | 'run';

export interface ControlPoint {
  /** The index in the whole sample. */
  index: number;
  value: number;
  signal: Signal | null;
}

export interface ControlChart extends ControlLimits {
  /** The points to draw. The counts below cover the whole sample. */
  points: ControlPoint[];
  beyondLimitCount: number;
  runCount: number;
}

/** An individuals chart of `values`, which must be in production order. */
export function createControlChart(values: number[]): ControlChart {
  const limits = computeControlLimits(values);
  const { signals, ...counts } = applyNelsonRules(values, limits);
  return { ...limits, ...counts, points: downsamplePoints(values, signals) };
}

/** A run is flagged from its ninth point on. A point on the centre line ends it. */
function applyNelsonRules(
  values: number[],
  { lowerControlLimit, centerLine, upperControlLimit }: ControlLimits,
): { signals: (Signal | null)[]; beyondLimitCount: number; runCount: number } {
  let beyondLimitCount = 0;
  let runCount = 0;
  let aboveCount = 0;
  let belowCount = 0;
  const signals = values.map((value): Signal | null => {
    aboveCount = value > centerLine + ROUNDING_TOLERANCE ? aboveCount + 1 : 0;
    belowCount = value < centerLine - ROUNDING_TOLERANCE ? belowCount + 1 : 0;
    const runLength = aboveCount + belowCount;
    if (runLength === MIN_RUN_LENGTH) {
      runCount++;
    }
    if (value < lowerControlLimit || value > upperControlLimit) {
      beyondLimitCount++;
      return 'beyondLimit';
    }
    return runLength >= MIN_RUN_LENGTH ? 'run' : null;
  });
  return { signals, beyondLimitCount, runCount };
}

/** Keeps each bucket's lowest point, highest point and first point of a run. */
function downsamplePoints(values: number[], signals: (Signal | null)[]): ControlPoint[] {
  const bucketSize = Math.ceil(values.length / MAX_BUCKET_COUNT);
  const points: ControlPoint[] = [];
  for (let startIndex = 0; startIndex < values.length; startIndex += bucketSize) {
    const bucket = values.slice(startIndex, startIndex + bucketSize);
    const bucketSignals = signals.slice(startIndex, startIndex + bucketSize);
    const offsets = new Set([
      bucket.indexOf(Math.min(...bucket)),
      bucket.indexOf(Math.max(...bucket)),
      bucketSignals.indexOf('run'),
    ]);
    for (const offset of offsets) {
      const value = bucket[offset];
      if (value !== undefined) {
        points.push({ index: startIndex + offset, value, signal: bucketSignals[offset] ?? null });
      }
    }
  }
  return points.sort((first, second) => first.index - second.index);
}
