import { Buffer } from 'buffer';

import type { ResultFilter, ResultKey } from '@/domain/result';

import type { SqlExecutor } from './Database';
import { replaceRow } from './insertRow';
import { buildResultCondition } from './resultRepository';

export function saveEncodedCurve(
  executor: SqlExecutor,
  toolSerial: string,
  { counterEpoch, cycleNumber }: ResultKey,
  encodedCurve: Uint8Array,
): Promise<void> {
  const samples = Buffer.from(encodedCurve).toString('base64');
  return replaceRow(executor, 'curves', { toolSerial, counterEpoch, cycleNumber, samples });
}

export async function findEncodedCurve(
  executor: SqlExecutor,
  toolSerial: string,
  key: ResultKey,
): Promise<Uint8Array | null> {
  const [row] = await executor.execute<{ samples: string }>(
    'SELECT samples FROM curves WHERE toolSerial = ? AND counterEpoch = ? AND cycleNumber = ?',
    [toolSerial, key.counterEpoch, key.cycleNumber],
  );
  return row ? Buffer.from(row.samples, 'base64') : null;
}

/** The latest results of `filter` that have a stored curve. */
export function listCurveKeys(
  executor: SqlExecutor,
  filter: ResultFilter,
  limit: number,
): Promise<ResultKey[]> {
  const { condition, parameters } = buildResultCondition(filter);
  // CROSS JOIN makes SQLite start from the few curves instead of the many results.
  return executor.execute<ResultKey>(
    `SELECT counterEpoch, cycleNumber
      FROM curves CROSS JOIN results USING (toolSerial, counterEpoch, cycleNumber)
      WHERE ${condition} ORDER BY counterEpoch DESC, cycleNumber DESC LIMIT ?`,
    [...parameters, limit],
  );
}
