import type { Database } from '@/database/Database';
import { findCheckpoint, insertResultLoss, saveCheckpoint } from '@/database/resultLossRepository';
import { listMissingRanges } from '@/database/resultRepository';
import type { ToolStatus } from '@/domain/tool';

/**
 * Records the rundowns that the tool no longer holds and this device never stored. Rundowns before
 * the tool's first connection do not count. Returns whether it recorded any.
 */
export async function recordResultLosses(
  database: Database,
  toolSerial: string,
  { counterEpoch, cycleCount, oldestCycleNumber }: ToolStatus,
): Promise<boolean> {
  const checkpoint = await findCheckpoint(database, toolSerial);
  if (!checkpoint) {
    await saveCheckpoint(database, toolSerial, { counterEpoch, cycleNumber: cycleCount });
    return false;
  }
  const firstCycleNumber =
    checkpoint.counterEpoch === counterEpoch ? checkpoint.cycleNumber + 1 : 1;
  const lastCycleNumber = oldestCycleNumber - 1;
  if (lastCycleNumber < firstCycleNumber) {
    return false;
  }
  return database.runTransaction(async transaction => {
    const overwrittenRange = { counterEpoch, firstCycleNumber, lastCycleNumber };
    const lostRanges = await listMissingRanges(transaction, toolSerial, overwrittenRange);
    for (const range of lostRanges) {
      await insertResultLoss(transaction, toolSerial, range, Date.now());
    }
    await saveCheckpoint(transaction, toolSerial, { counterEpoch, cycleNumber: lastCycleNumber });
    return lostRanges.length > 0;
  });
}
