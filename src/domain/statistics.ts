/** The expected range of two normal values, in standard deviations. */
const D2_CONSTANT = 1.128;

export interface SampleSummary {
  sampleCount: number;
  /** Null without values. */
  mean: number | null;
  /** Divides by n − 1. Null with fewer than 2 values. */
  standardDeviation: number | null;
}

export interface ControlLimits {
  lowerControlLimit: number;
  centerLine: number;
  upperControlLimit: number;
}

/** A null or absent limit is not monitored. */
interface SpecLimits {
  lowerSpecLimit?: number | null;
  upperSpecLimit?: number | null;
}

/** Cp and Pp need both limits, Cpk and Ppk at least one. All are null if the values do not vary. */
export interface Capability {
  cp: number | null;
  cpk: number | null;
  pp: number | null;
  ppk: number | null;
}

/**
 * Uses Welford's algorithm, which gives exactly 0 for equal values. simple-statistics gives 1.7e-17
 * for [0.1, 0.1, 0.1], and dividing by that would report an enormous capability.
 */
export function summarizeSample(values: number[]): SampleSummary {
  let mean = 0;
  let squaredDeviationSum = 0;
  values.forEach((value, index) => {
    const deviation = value - mean;
    mean += deviation / (index + 1);
    squaredDeviationSum += deviation * (value - mean);
  });
  const sampleCount = values.length;
  return {
    sampleCount,
    mean: sampleCount > 0 ? mean : null,
    standardDeviation: sampleCount > 1 ? Math.sqrt(squaredDeviationSum / (sampleCount - 1)) : null,
  };
}

/** The limits of an individuals chart. `values` must be in production order. */
export function computeControlLimits(values: number[]): ControlLimits {
  const { mean } = summarizeSample(values);
  const sigma = estimateShortTermSigma(values);
  if (mean === null || sigma === null) {
    throw new RangeError(`Control limits need at least 2 values, received ${values.length}`);
  }
  return {
    lowerControlLimit: mean - 3 * sigma,
    centerLine: mean,
    upperControlLimit: mean + 3 * sigma,
  };
}

/** Cp and Cpk use the moving range, so `values` must be in production order. */
export function computeCapability(values: number[], specLimits: SpecLimits): Capability {
  const { mean, standardDeviation } = summarizeSample(values);
  const shortTerm = computeIndices(mean, estimateShortTermSigma(values), specLimits);
  const overall = computeIndices(mean, standardDeviation, specLimits);
  return {
    cp: shortTerm.potential,
    cpk: shortTerm.actual,
    pp: overall.potential,
    ppk: overall.actual,
  };
}

/** The mean moving range divided by d2. Null with fewer than 2 values. */
function estimateShortTermSigma(values: number[]): number | null {
  if (values.length < 2) {
    return null;
  }
  const movingRangeSum = values.reduce(
    (sum, value, index) => sum + Math.abs((values[index + 1] ?? value) - value),
    0,
  );
  return movingRangeSum / (values.length - 1) / D2_CONSTANT;
}

function computeIndices(
  mean: number | null,
  sigma: number | null,
  { lowerSpecLimit = null, upperSpecLimit = null }: SpecLimits,
): { potential: number | null; actual: number | null } {
  if (mean === null || sigma === null || sigma === 0) {
    return { potential: null, actual: null };
  }
  const lowerIndex = lowerSpecLimit === null ? null : (mean - lowerSpecLimit) / (3 * sigma);
  const upperIndex = upperSpecLimit === null ? null : (upperSpecLimit - mean) / (3 * sigma);
  if (lowerIndex === null || upperIndex === null) {
    return { potential: null, actual: lowerIndex ?? upperIndex };
  }
  return { potential: (lowerIndex + upperIndex) / 2, actual: Math.min(lowerIndex, upperIndex) };
}
