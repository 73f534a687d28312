import { addMonths } from 'date-fns/addMonths';
import { mean } from 'simple-statistics';

import type { AppErrorCode } from './appError';
import { roundDecimal } from './decimal';

export const MIN_FACTOR = 0.9;
export const MAX_FACTOR = 1.1;
const MAX_SPREAD = 0.05;
/** Factor, spread and error are rounded to this many decimals, then compared inclusively. */
export const FACTOR_FRACTION_DIGITS = 4;
const INTERVAL_MONTHS = 12;

export interface CalibrationReading {
  toolNm: number;
  refNm: number;
}

export type CalibrationRule = Extract<
  AppErrorCode,
  'calibration_factor_out_of_range' | 'calibration_spread_too_high'
>;

export interface CalibrationEvaluation {
  newFactor: number;
  /** (max − min) / mean of the ratios refNm / toolNm. */
  spread: number;
  failedRules: CalibrationRule[];
  isAccepted: boolean;
}

/** Needs at least one reading. The required number of readings is the caller's rule. */
export function evaluateCalibration(
  readings: CalibrationReading[],
  currentFactor: number,
): CalibrationEvaluation {
  const ratios = readings.map(({ toolNm, refNm }) => refNm / toolNm);
  const meanRatio = mean(ratios);
  const newFactor = roundDecimal(meanRatio * currentFactor, FACTOR_FRACTION_DIGITS);
  const spread = roundDecimal(
    (Math.max(...ratios) - Math.min(...ratios)) / meanRatio,
    FACTOR_FRACTION_DIGITS,
  );

  const failedRules: CalibrationRule[] = [];
  // Spread goes first: one mistyped reading breaks both rules, and is the cause to report.
  if (spread > MAX_SPREAD) {
    failedRules.push('calibration_spread_too_high');
  }
  if (!(newFactor >= MIN_FACTOR && newFactor <= MAX_FACTOR)) {
    failedRules.push('calibration_factor_out_of_range');
  }
  return { newFactor, spread, failedRules, isAccepted: failedRules.length === 0 };
}

/** The tool's mean error relative to the reference: -0.03 if it reads 3% low. */
export function computeToolError(readings: CalibrationReading[]): number {
  const errors = readings.map(({ toolNm, refNm }) => (toolNm - refNm) / refNm);
  return roundDecimal(mean(errors), FACTOR_FRACTION_DIGITS);
}

export function getCalibrationDueDate(calibratedAt: number): number {
  return addMonths(calibratedAt, INTERVAL_MONTHS).getTime();
}
