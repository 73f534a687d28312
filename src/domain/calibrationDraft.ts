// The input of the calibration flow, before it becomes a run.
import isEqual from 'fast-deep-equal';

import { type CalibrationRun, getWrittenCalibration, type RecordedReading } from './calibrationRun';
import { type DecimalErrorCode, parseDecimal } from './decimal';
import type { Result } from './result';
import { countCharacters } from './text';
import type { ToolCalibration, ToolInfo, ToolState } from './tool';
import { NM_PER_UNIT, type TorqueUnit } from './units';

export const MIN_READING_COUNT = 3;
export const MAX_READING_COUNT = 5;
export const REFERENCE_FRACTION_DIGITS = 3;
export const MAX_DETAIL_LENGTH = 40;
/** A record is dated when it is written, so its readings must be from the same day's work. */
const MAX_READING_AGE_MS = 24 * 60 * 60 * 1000;

export const DETAIL_FIELDS = ['referenceSerial', 'referenceCertificate', 'technicianName'] as const;
export type DetailField = (typeof DETAIL_FIELDS)[number];

/** One live rundown, and the reference reading as the user typed it. */
export interface ReadingRow {
  cycleNumber: number;
  toolNm: number;
  referenceText: string;
  capturedAt: number;
  /** The calibration with which the tool measured `toolNm`. */
  toolCalibration: ToolCalibration;
}

export interface CalibrationDraft extends Record<DetailField, string> {
  step: 'setup' | 'measure' | 'review';
  viaController: boolean;
  referenceUnit: TorqueUnit;
  rows: ReadingRow[];
  /** The latest run made from `rows`; null once they change. */
  runId: string | null;
  asLeftRows: ReadingRow[];
}

/** Starts from the reference of the previous run, since a plant seldom has more than one. */
export function createCalibrationDraft(
  toolInfo: ToolInfo,
  previousRun: CalibrationRun | null,
  settings: { defaultUnits: TorqueUnit; technicianName: string | null },
): CalibrationDraft {
  return {
    step: 'setup',
    viaController: toolInfo.controllerSerial !== null,
    referenceSerial: previousRun?.referenceSerial ?? '',
    referenceCertificate: previousRun?.referenceCertificate ?? '',
    referenceUnit: previousRun?.referenceUnit ?? settings.defaultUnits,
    technicianName: settings.technicianName ?? '',
    rows: [],
    runId: null,
    asLeftRows: [],
  };
}

/** Continues a stored draft. Null if its run is written, and can no longer be checked as left. */
export function resumeCalibrationDraft(
  draft: CalibrationDraft,
  runs: CalibrationRun[],
  tool: ToolState,
  now: number,
): CalibrationDraft | null {
  const run = runs.find(({ id }) => id === draft.runId);
  if (run?.status !== 'written') {
    return findConnectionConflict(draft.viaController, tool.info)
      ? { ...draft, step: 'setup' }
      : draft;
  }
  const canBeChecked =
    isEqual(tool.calibration, getWrittenCalibration(run)) && now - run.at <= MAX_READING_AGE_MS;
  return canBeChecked || draft.asLeftRows.length > 0 ? draft : null;
}

/** Null for a rundown that gave no trustworthy torque. */
export function createReadingRow(
  result: Result,
  tool: ToolState,
  capturedAt: number,
): ReadingRow | null {
  if (result.status === 'error' || result.torque <= 0) {
    return null;
  }
  const { cycleNumber, torque: toolNm } = result;
  return { cycleNumber, toolNm, referenceText: '', capturedAt, toolCalibration: tool.calibration };
}

export function findDetailError(
  draft: CalibrationDraft,
  field: DetailField,
): 'empty' | 'too_long' | null {
  const characterCount = countCharacters(draft[field].trim());
  if (characterCount === 0 && field !== 'technicianName') {
    return 'empty';
  }
  return characterCount > MAX_DETAIL_LENGTH ? 'too_long' : null;
}

export function findConnectionConflict(
  viaController: boolean,
  toolInfo: ToolInfo,
): 'controller_missing' | 'controller_unexpected' | null {
  if (viaController === (toolInfo.controllerSerial !== null)) {
    return null;
  }
  return viaController ? 'controller_missing' : 'controller_unexpected';
}

/** True if a row is over a day from `recordedAt`, or was not measured with `calibration`. */
export function hasOutdatedRow(
  rows: ReadingRow[],
  calibration: ToolCalibration,
  recordedAt: number,
): boolean {
  return rows.some(
    row =>
      !isEqual(row.toolCalibration, calibration) ||
      Math.abs(recordedAt - row.capturedAt) > MAX_READING_AGE_MS,
  );
}

export function parseReference(
  text: string,
): { value: number } | { errorCode: DecimalErrorCode | 'not_positive' } {
  const parsed = parseDecimal(text, REFERENCE_FRACTION_DIGITS);
  return 'value' in parsed && parsed.value <= 0 ? { errorCode: 'not_positive' } : parsed;
}

/** The rows that have a valid reference. It is converted to N·m without rounding. */
export function getReadings(rows: ReadingRow[], referenceUnit: TorqueUnit): RecordedReading[] {
  return rows.flatMap(({ cycleNumber, toolNm, referenceText }) => {
    const reference = parseReference(referenceText);
    return 'value' in reference
      ? { cycleNumber, toolNm, refNm: reference.value * NM_PER_UNIT[referenceUnit] }
      : [];
  });
}
