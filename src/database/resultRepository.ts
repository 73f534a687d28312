import {
  hasReachedFinalStep,
  type Result,
  type ResultFilter,
  type ResultKey,
} from '@/domain/result';
import type { CycleRange } from '@/domain/results/cycleRange';
import type { SqlValue } from '@/platform/storage';

import type { SqlExecutor } from './Database';

const SCALAR_COLUMNS = [
  'counterEpoch',
  'cycleNumber',
  'at',
  'psetSlot',
  'psetName',
  'psetRevision',
  'torque',
  'angle',
  'speedRpm',
  'status',
  'errorCode',
  'stepCount',
  'failedStepIndex',
] as const;
const INSERTED_COLUMNS = ['toolSerial', ...SCALAR_COLUMNS, 'hasReachedFinalStep', 'detail'];
const ROW_PLACEHOLDERS = `(${INSERTED_COLUMNS.map(() => '?').join(', ')})`;
const SELECT_RESULTS = `SELECT ${SCALAR_COLUMNS.join(', ')}, detail FROM results`;

const FILTER_CLAUSES = [
  ['toolSerial', 'toolSerial = ?'],
  ['startAt', 'at >= ?'],
  ['endAt', 'at < ?'],
  ['psetSlot', 'psetSlot = ?'],
  ['psetRevision', 'psetRevision = ?'],
] as const;
const OUTCOME_CLAUSES = { ok: "status = 'ok'", nok: "status != 'ok'" };

type ResultRow = Pick<Result, (typeof SCALAR_COLUMNS)[number]> & { detail: string };

interface ResultPageRequest {
  order: 'newest_first' | 'oldest_first';
  limit: number;
  /** The last result of the previous page. */
  afterKey?: ResultKey;
}

/**
 * Stores `results` in one statement and skips those already stored. SQLite binds at most 32,766
 * parameters, which allows 2,000 results per call.
 */
export async function insertResults(
  executor: SqlExecutor,
  toolSerial: string,
  results: Result[],
): Promise<void> {
  if (results.length > 0) {
    await executor.execute(
      `INSERT INTO results (${INSERTED_COLUMNS.join(', ')})
        VALUES ${results.map(() => ROW_PLACEHOLDERS).join(', ')} ON CONFLICT DO NOTHING`,
      results.flatMap(result => getInsertedValues(toolSerial, result)),
    );
  }
}

export async function findResult(
  executor: SqlExecutor,
  toolSerial: string,
  key: ResultKey,
): Promise<Result | null> {
  const [row] = await executor.execute<ResultRow>(
    `${SELECT_RESULTS} WHERE toolSerial = ? AND counterEpoch = ? AND cycleNumber = ?`,
    [toolSerial, key.counterEpoch, key.cycleNumber],
  );
  return row ? parseResultRow(row) : null;
}

export async function listResults(
  executor: SqlExecutor,
  filter: ResultFilter,
  { order, limit, afterKey }: ResultPageRequest,
): Promise<Result[]> {
  const { condition, parameters } = buildResultCondition(filter);
  const [comparison, direction] = order === 'newest_first' ? ['<', 'DESC'] : ['>', 'ASC'];
  const keyCondition = afterKey ? `AND (counterEpoch, cycleNumber) ${comparison} (?, ?)` : '';
  const keyParameters = afterKey ? [afterKey.counterEpoch, afterKey.cycleNumber] : [];
  const rows = await executor.execute<ResultRow>(
    `${SELECT_RESULTS} WHERE ${condition} ${keyCondition}
      ORDER BY counterEpoch ${direction}, cycleNumber ${direction} LIMIT ?`,
    [...parameters, ...keyParameters, limit],
  );
  return rows.map(parseResultRow);
}

/** The parts of `range` that have no stored results, newest first. */
export function listMissingRanges(
  executor: SqlExecutor,
  toolSerial: string,
  range: CycleRange,
): Promise<CycleRange[]> {
  // A sentinel beyond each end of the range makes every gap lie between two neighbouring rows.
  return executor.execute<CycleRange>(
    `WITH stored (cycle) AS (
        VALUES (?3 - 1), (?4 + 1)
        UNION ALL SELECT cycleNumber FROM results
          WHERE toolSerial = ?1 AND counterEpoch = ?2 AND cycleNumber BETWEEN ?3 AND ?4
      )
      SELECT ?2 AS counterEpoch, cycle + 1 AS firstCycleNumber, nextCycle - 1 AS lastCycleNumber
        FROM (SELECT cycle, LEAD(cycle) OVER (ORDER BY cycle) AS nextCycle FROM stored)
        WHERE nextCycle > cycle + 1 ORDER BY cycle DESC`,
    [toolSerial, range.counterEpoch, range.firstCycleNumber, range.lastCycleNumber],
  );
}

/** The WHERE condition on the `results` table that selects the results of `filter`. */
export function buildResultCondition(filter: ResultFilter): {
  condition: string;
  parameters: SqlValue[];
} {
  const clauses = filter.outcome ? [OUTCOME_CLAUSES[filter.outcome]] : [];
  const parameters: SqlValue[] = [];
  for (const [field, clause] of FILTER_CLAUSES) {
    const value = filter[field];
    if (value !== undefined) {
      clauses.push(clause);
      parameters.push(value);
    }
  }
  return { condition: clauses.join(' AND '), parameters };
}

function getInsertedValues(toolSerial: string, result: Result): SqlValue[] {
  const { limits, failedLimits, steps, batch } = result;
  return [
    toolSerial,
    ...SCALAR_COLUMNS.map(column => result[column]),
    Number(hasReachedFinalStep(result)),
    JSON.stringify({ limits, failedLimits, steps, batch }),
  ];
}

function parseResultRow({ detail, ...scalarFields }: ResultRow): Result {
  return { ...scalarFields, ...JSON.parse(detail) };
}
