import type { QuantityLimits } from '@/domain/results/limits';

const MAX_BIN_COUNT = 32;
/** A single limit is often only a guard, too far away to share an axis with the values. */
const MAX_SINGLE_LIMIT_DISTANCE_IN_RANGES = 3;

export type ValueRange = [low: number, high: number];

interface HistogramBin {
  start: number;
  end: number;
  valueCount: number;
  /** How many of the values lie beyond a limit. */
  outsideCount: number;
}

export interface Histogram {
  /** Covers the bins and the limits, except a distant single limit. */
  domain: ValueRange;
  bins: HistogramBin[];
  /** The values beyond `domain`. They are counted in the first or last bin. */
  overflowCount: number;
}

/**
 * `values` are multiples of `resolution`. Each bin holds the same number of possible values, since
 * any other width would give the bars a false comb pattern.
 */
export function createHistogram(
  values: number[],
  typicalRange: ValueRange,
  limits: QuantityLimits,
  resolution: number,
): Histogram {
  const framedValues = [...typicalRange, ...listFramedLimits(typicalRange, limits)];
  const lowStep = Math.round(Math.min(...framedValues) / resolution);
  const stepCount = Math.round(Math.max(...framedValues) / resolution) - lowStep + 1;
  const stepsPerBin = Math.ceil(stepCount / MAX_BIN_COUNT);
  const binWidth = stepsPerBin * resolution;
  // One more bin at each end keeps the overflow beyond the limits.
  const binCount = Math.ceil(stepCount / stepsPerBin) + 2;
  const domainStart = (lowStep - 0.5) * resolution - binWidth;
  const bins = Array.from({ length: binCount }, (_, index) => ({
    start: domainStart + index * binWidth,
    end: domainStart + (index + 1) * binWidth,
    valueCount: 0,
    outsideCount: 0,
  }));

  const min = limits.min ?? -Infinity;
  const max = limits.max ?? Infinity;
  let overflowCount = 0;
  values.forEach(value => {
    const index = Math.floor((value - domainStart) / binWidth);
    const bin = bins[index] ?? bins.at(index < 0 ? 0 : -1);
    if (bin) {
      bin.valueCount++;
      bin.outsideCount += value < min || value > max ? 1 : 0;
    }
    overflowCount += index < 0 || index >= binCount ? 1 : 0;
  });
  return { domain: [domainStart, domainStart + binCount * binWidth], bins, overflowCount };
}

function listFramedLimits([low, high]: ValueRange, { min, max }: QuantityLimits): number[] {
  const limitValues = [min, max].filter(limit => limit !== null);
  const maxDistance = MAX_SINGLE_LIMIT_DISTANCE_IN_RANGES * (high - low);
  return limitValues.length === 2
    ? limitValues
    : limitValues.filter(limit => limit >= low - maxDistance && limit <= high + maxDistance);
}
