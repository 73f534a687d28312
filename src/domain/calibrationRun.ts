import type { AppErrorCode } from './appError';
import { type CalibrationReading, computeToolError } from './calibration';
import type { ToolCalibration } from './tool';
import type { TorqueUnit } from './units';

/** The strict end of the 2–5% that plants usually allow. */
export const ERROR_TOLERANCE = 0.02;

export interface RecordedReading extends CalibrationReading {
  /** Ties the reading to the tool's own record of the rundown. */
  cycleNumber: number;
}

/** One attempt to calibrate a tool, with everything that its printed record shows. */
export interface CalibrationRun {
  id: string;
  toolSerial: string;
  toolName: string;
  model: string;
  viaController: boolean;
  controllerSerial: string | null;
  referenceSerial: string;
  referenceCertificate: string;
  referenceUnit: TorqueUnit;
  technicianName: string | null;
  /** As found. */
  readings: RecordedReading[];
  asLeftReadings: RecordedReading[];
  previousFactor: number;
  newFactor: number;
  /** A run is a draft only until its audit entry is stored. */
  status: 'draft' | 'written' | 'failed';
  failureCode: AppErrorCode | null;
  at: number;
}

export type CalibrationOutcome =
  'verified' | 'not_verified' | 'out_of_tolerance' | 'not_confirmed' | 'failed';

export function getCalibrationOutcome(run: CalibrationRun): CalibrationOutcome {
  if (run.status !== 'written') {
    return run.failureCode === 'not_confirmed' ? 'not_confirmed' : 'failed';
  }
  if (run.asLeftReadings.length === 0) {
    return 'not_verified';
  }
  return isWithinTolerance(run.asLeftReadings) ? 'verified' : 'out_of_tolerance';
}

/** Judges each reading, since in a mean a high and a low error would cancel out. */
export function isWithinTolerance(readings: CalibrationReading[]): boolean {
  return readings.every(reading => Math.abs(computeToolError([reading])) <= ERROR_TOLERANCE);
}

/** What the tool holds once `run` is written. */
export function getWrittenCalibration(run: CalibrationRun): ToolCalibration {
  return { calibrationFactor: run.newFactor, lastCalibratedAt: run.at };
}
