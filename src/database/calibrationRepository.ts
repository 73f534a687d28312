import type { AppErrorCode } from '@/domain/appError';
import type { CalibrationRun, RecordedReading } from '@/domain/calibrationRun';

import type { SqlExecutor } from './Database';
import { insertRow } from './insertRow';

/** `details` is the JSON of the fields that never change and are never searched. */
type RunRow = Pick<CalibrationRun, 'id' | 'toolSerial' | 'status' | 'failureCode' | 'at'> & {
  asLeftReadings: string;
  details: string;
};

export function insertCalibrationRun(executor: SqlExecutor, run: CalibrationRun): Promise<void> {
  const { id, toolSerial, status, failureCode, at, asLeftReadings, ...details } = run;
  const row: RunRow = {
    id,
    toolSerial,
    status,
    failureCode,
    at,
    asLeftReadings: JSON.stringify(asLeftReadings),
    details: JSON.stringify(details),
  };
  return insertRow(executor, 'calibration_runs', row);
}

export async function updateCalibrationOutcome(
  executor: SqlExecutor,
  runId: string,
  failureCode: AppErrorCode | null,
): Promise<void> {
  const status = failureCode === null ? 'written' : 'failed';
  await executor.execute('UPDATE calibration_runs SET status = ?, failureCode = ? WHERE id = ?', [
    status,
    failureCode,
    runId,
  ]);
}

export async function updateAsLeftReadings(
  executor: SqlExecutor,
  runId: string,
  readings: RecordedReading[],
): Promise<void> {
  await executor.execute('UPDATE calibration_runs SET asLeftReadings = ? WHERE id = ?', [
    JSON.stringify(readings),
    runId,
  ]);
}

/** Newest first, without drafts. */
export async function listCalibrationRuns(
  executor: SqlExecutor,
  toolSerial: string,
): Promise<CalibrationRun[]> {
  const rows = await executor.execute<RunRow>(
    `SELECT * FROM calibration_runs WHERE toolSerial = ? AND status != 'draft'
      ORDER BY at DESC, rowid DESC`,
    [toolSerial],
  );
  return rows.map(parseRunRow);
}

/** Of any tool. */
export async function findLatestCalibrationRun(
  executor: SqlExecutor,
): Promise<CalibrationRun | null> {
  const [row] = await executor.execute<RunRow>(
    'SELECT * FROM calibration_runs ORDER BY rowid DESC LIMIT 1',
  );
  return row ? parseRunRow(row) : null;
}

function parseRunRow({ details, asLeftReadings, ...columns }: RunRow): CalibrationRun {
  return { ...JSON.parse(details), ...columns, asLeftReadings: JSON.parse(asLeftReadings) };
}
