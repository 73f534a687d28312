import type { ResultKey } from '@/domain/result';
import type { CycleRange, ResultLoss } from '@/domain/results/cycleRange';

import type { SqlExecutor } from './Database';
import { insertRow, replaceRow } from './insertRow';

type ResultLossRow = Omit<ResultLoss, 'isDismissed'> & { isDismissed: number };

export async function findCheckpoint(
  executor: SqlExecutor,
  toolSerial: string,
): Promise<ResultKey | null> {
  const [checkpoint] = await executor.execute<ResultKey>(
    'SELECT counterEpoch, cycleNumber FROM result_checkpoints WHERE toolSerial = ?',
    [toolSerial],
  );
  return checkpoint ?? null;
}

export function saveCheckpoint(
  executor: SqlExecutor,
  toolSerial: string,
  checkpoint: ResultKey,
): Promise<void> {
  return replaceRow(executor, 'result_checkpoints', { toolSerial, ...checkpoint });
}

export function insertResultLoss(
  executor: SqlExecutor,
  toolSerial: string,
  range: CycleRange,
  detectedAt: number,
): Promise<void> {
  return insertRow(executor, 'result_losses', { toolSerial, ...range, detectedAt });
}

/** Newest first. */
export async function listResultLosses(
  executor: SqlExecutor,
  toolSerial: string,
): Promise<ResultLoss[]> {
  const rows = await executor.execute<ResultLossRow>(
    `SELECT counterEpoch, firstCycleNumber, lastCycleNumber, detectedAt, isDismissed
      FROM result_losses WHERE toolSerial = ? ORDER BY counterEpoch DESC, firstCycleNumber DESC`,
    [toolSerial],
  );
  return rows.map(row => ({ ...row, isDismissed: row.isDismissed === 1 }));
}

export async function dismissResultLosses(
  executor: SqlExecutor,
  toolSerial: string,
): Promise<void> {
  await executor.execute('UPDATE result_losses SET isDismissed = 1 WHERE toolSerial = ?', [
    toolSerial,
  ]);
}
