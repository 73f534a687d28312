import { extent } from 'simple-statistics';

import { roundDecimal } from '@/domain/decimal';
import type { MeasuredQuantity, QuantityLimits } from '@/domain/results/limits';
import {
  type Capability,
  computeCapability,
  type SampleSummary,
  summarizeSample,
} from '@/domain/statistics';

import { type ControlChart, createControlChart } from './controlChart';
import { createHistogram, type Histogram, type ValueRange } from './histogram';

export const CAPABILITY_INDEX_NAMES = ['cp', 'cpk', 'pp', 'ppk'] as const;
export const MIN_CONTROL_CHART_COUNT = 20;
export const MIN_CAPABILITY_COUNT = 30;
/** Below this many values, the capability indices are preliminary. */
export const MIN_RELIABLE_COUNT = 100;
export const MIN_CAPABLE_INDEX = 1.33;
export const INDEX_FRACTION_DIGITS = 2;
const MIN_MARGINAL_INDEX = 1;
const TYPICAL_RANGE_SIGMAS = 4;
const CHART_PADDING_SHARE = 0.06;

/** The tool reports torque in 0.01 N·m and angle in whole degrees. */
const RESOLUTIONS: Record<MeasuredQuantity, number> = { torque: 0.01, angle: 1 };

export type Verdict =
  'capable' | 'unstable' | 'marginal' | 'notCapable' | 'tooFewResults' | 'noLimits' | 'noVariation';

export interface SampleAnalysis extends SampleSummary {
  quantity: MeasuredQuantity;
  limits: QuantityLimits;
  /** Null with too few values. */
  capability: Capability | null;
  verdict: Verdict;
  isPreliminary: boolean;
  /** Covers all values but far outliers. */
  typicalRange: ValueRange;
  histogram: Histogram;
  /** Null with too few values. */
  controlChart: ControlChart | null;
}

/** `values` must be in production order. Returns null if there are none. */
export function analyzeSample(
  values: number[],
  quantity: MeasuredQuantity,
  limits: QuantityLimits,
): SampleAnalysis | null {
  const { sampleCount, mean, standardDeviation } = summarizeSample(values);
  if (mean === null) {
    return null;
  }
  const capability =
    sampleCount < MIN_CAPABILITY_COUNT
      ? null
      : computeCapability(values, { lowerSpecLimit: limits.min, upperSpecLimit: limits.max });
  const typicalRange = findTypicalRange(values, mean, standardDeviation ?? 0);
  return {
    quantity,
    limits,
    sampleCount,
    mean,
    standardDeviation,
    capability,
    verdict: judgeCapability(capability, limits),
    isPreliminary:
      capability !== null && capability.ppk !== null && sampleCount < MIN_RELIABLE_COUNT,
    typicalRange,
    histogram: createHistogram(values, typicalRange, limits, RESOLUTIONS[quantity]),
    controlChart: sampleCount < MIN_CONTROL_CHART_COUNT ? null : createControlChart(values),
  };
}

/** Compares the indices as they are displayed, so that 1.33 is never called too low. */
export function judgeCapability(capability: Capability | null, limits: QuantityLimits): Verdict {
  if (limits.min === null && limits.max === null) {
    return 'noLimits';
  }
  if (!capability) {
    return 'tooFewResults';
  }
  if (capability.cpk === null || capability.ppk === null) {
    return 'noVariation';
  }
  const cpk = roundDecimal(capability.cpk, INDEX_FRACTION_DIGITS);
  const ppk = roundDecimal(capability.ppk, INDEX_FRACTION_DIGITS);
  if (cpk >= MIN_CAPABLE_INDEX) {
    return ppk >= MIN_CAPABLE_INDEX ? 'capable' : 'unstable';
  }
  return Math.min(cpk, ppk) >= MIN_MARGINAL_INDEX ? 'marginal' : 'notCapable';
}

/** The value range of a control chart's axis, which is never empty. */
export function frameControlChart(sample: SampleAnalysis, chart: ControlChart): ValueRange {
  const low = Math.min(sample.typicalRange[0], chart.lowerControlLimit);
  const high = Math.max(sample.typicalRange[1], chart.upperControlLimit);
  const padding = Math.max(CHART_PADDING_SHARE * (high - low), RESOLUTIONS[sample.quantity]);
  return [low - padding, high + padding];
}

function findTypicalRange(values: number[], mean: number, standardDeviation: number): ValueRange {
  const [minValue, maxValue] = extent(values);
  const maxDeviation = TYPICAL_RANGE_SIGMAS * standardDeviation;
  return [Math.max(minValue, mean - maxDeviation), Math.min(maxValue, mean + maxDeviation)];
}
