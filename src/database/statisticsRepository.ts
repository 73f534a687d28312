import type { Revision, RevisionKey } from '@/domain/analysis/revision';
import type { DayTotals, ResultTotal } from '@/domain/analysis/totals';
import type { PeriodBounds } from '@/domain/period';
import type { ResultFilter } from '@/domain/result';
import type { MeasuredQuantity } from '@/domain/results/limits';

import type { SqlExecutor } from './Database';
import { buildResultCondition } from './resultRepository';

/** An earlier step has other limits, and after a tool error the measurement is not trustworthy. */
const IS_MEASURED = "hasReachedFinalStep AND status != 'error'";
const TOTAL_COLUMNS = `psetSlot, psetRevision, status,
  sum(resultCount) AS resultCount, sum(torqueSum) AS torqueSum, sum(angleSum) AS angleSum`;
/** SQLite prints integers several times faster than reals. Results have at most 2 decimals. */
const VALUE_SCALE = 1000;

interface Sample {
  values: number[];
  times: number[];
  /** The results of the filter that have no usable measurement. */
  excludedCount: number;
}

export function listTotals(
  executor: SqlExecutor,
  toolSerial: string,
  { startAt, endAt }: PeriodBounds,
): Promise<ResultTotal[]> {
  return executor.execute<ResultTotal>(
    `SELECT ${TOTAL_COLUMNS} FROM result_totals
      WHERE toolSerial = ? AND intervalStartAt >= ? AND intervalStartAt < ?
      GROUP BY psetSlot, psetRevision, status`,
    [toolSerial, startAt, endAt],
  );
}

/** One entry for each of `days`, also for those without results. */
export async function listDayTotals(
  executor: SqlExecutor,
  toolSerial: string,
  days: PeriodBounds[],
): Promise<DayTotals[]> {
  // CROSS JOIN fixes the loop order, so that each day is one range of the primary key.
  const rows = await executor.execute<ResultTotal & { dayIndex: number }>(
    `SELECT day.key AS dayIndex, ${TOTAL_COLUMNS}
      FROM json_each(?) AS day CROSS JOIN result_totals
      WHERE toolSerial = ?
        AND intervalStartAt >= day.value ->> 'startAt' AND intervalStartAt < day.value ->> 'endAt'
      GROUP BY dayIndex, psetSlot, psetRevision, status`,
    [JSON.stringify(days), toolSerial],
  );
  const dayTotals = days.map(({ startAt }): DayTotals => ({ startAt, totals: [] }));
  rows.forEach(row => dayTotals[row.dayIndex]?.totals.push(row));
  return dayTotals;
}

/** The revisions that ran within the bounds, by slot and then newest first. */
export async function listRevisions(
  executor: SqlExecutor,
  toolSerial: string,
  { startAt, endAt }: PeriodBounds,
): Promise<Revision[]> {
  const revisionResults = `results WHERE toolSerial = ?1
    AND psetSlot = revision.psetSlot AND psetRevision = revision.psetRevision`;
  const newestFirst = 'counterEpoch DESC, cycleNumber DESC';
  const rows = await executor.execute<Omit<Revision, 'limits'> & { limits: string | null }>(
    `WITH revision AS (
        SELECT DISTINCT psetSlot, psetRevision FROM result_totals
          WHERE toolSerial = ?1 AND intervalStartAt >= ?2 AND intervalStartAt < ?3
      )
      SELECT revision.*, psetName, at AS lastRunAt,
          (SELECT detail ->> 'limits' FROM ${revisionResults} AND ${IS_MEASURED}
            ORDER BY ${newestFirst} LIMIT 1) AS limits
        FROM revision CROSS JOIN results
        WHERE toolSerial = ?1 AND (counterEpoch, cycleNumber) =
          (SELECT counterEpoch, cycleNumber FROM ${revisionResults} ORDER BY ${newestFirst} LIMIT 1)
        ORDER BY revision.psetSlot, ${newestFirst}`,
    [toolSerial, startAt, endAt],
  );
  return rows.map(row => ({ ...row, limits: row.limits && JSON.parse(row.limits) }));
}

/** The measured values of one revision and their times, in the order of the tool's counter. */
export async function readSample(
  executor: SqlExecutor,
  filter: ResultFilter & RevisionKey,
  quantity: MeasuredQuantity,
): Promise<Sample> {
  const { condition, parameters } = buildResultCondition(filter);
  // One row of JSON arrays, because each row is a separate object to copy from native code.
  const [row] = await executor.execute<{
    scaledValues: string;
    times: string;
    resultCount: number;
  }>(
    `SELECT json_group_array(CAST(round(${quantity} * ${VALUE_SCALE}) AS INTEGER))
          FILTER (WHERE isMeasured) AS scaledValues,
        json_group_array(at) FILTER (WHERE isMeasured) AS times,
        count(*) AS resultCount
      FROM (SELECT ${quantity}, at, ${IS_MEASURED} AS isMeasured FROM results WHERE ${condition}
        ORDER BY counterEpoch, cycleNumber)`,
    parameters,
  );
  const scaledValues: number[] = JSON.parse(row?.scaledValues ?? '[]');
  return {
    values: scaledValues.map(value => value / VALUE_SCALE),
    times: JSON.parse(row?.times ?? '[]'),
    excludedCount: (row?.resultCount ?? 0) - scaledValues.length,
  };
}

/** Oldest first. The tool's record adds a last calibration that another device made. */
export async function listCalibrationTimes(
  executor: SqlExecutor,
  toolSerial: string,
  { startAt, endAt }: PeriodBounds,
): Promise<number[]> {
  const rows = await executor.execute<{ calibratedAt: number }>(
    `SELECT calibratedAt FROM (
        SELECT detail ->> 'calibratedAt' AS calibratedAt FROM audit_entries
          WHERE toolSerial = ?1 AND action = 'calibrate' AND result = 'ok'
        UNION SELECT lastCalibratedAt FROM tools WHERE serial = ?1
      )
      WHERE calibratedAt >= ?2 AND calibratedAt < ?3 ORDER BY calibratedAt`,
    [toolSerial, startAt, endAt],
  );
  return rows.map(row => row.calibratedAt);
}
