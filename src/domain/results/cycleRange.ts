import type { ResultKey } from '@/domain/result';
import type { ToolStatus } from '@/domain/tool';

/** Consecutive rundowns of one tool. Both ends are inclusive. */
export interface CycleRange {
  counterEpoch: number;
  firstCycleNumber: number;
  lastCycleNumber: number;
}

/** Rundowns whose results the tool overwrote before this device had stored them. */
export interface ResultLoss extends CycleRange {
  detectedAt: number;
  /** The user has dismissed the notice. The record itself is kept. */
  isDismissed: boolean;
}

/** The cycle number is 0 before the counter epoch's first rundown. */
export function getLatestResultKey({ counterEpoch, cycleCount }: ToolStatus): ResultKey {
  return { counterEpoch, cycleNumber: cycleCount };
}

export function countCycles(ranges: CycleRange[]): number {
  return ranges.reduce((sum, range) => sum + range.lastCycleNumber - range.firstCycleNumber + 1, 0);
}

/** Splits each range into parts of at most `maxCount` cycles, starting from its newest end. */
export function* splitRanges(ranges: CycleRange[], maxCount: number): Generator<CycleRange> {
  for (const range of ranges) {
    for (let last = range.lastCycleNumber; last >= range.firstCycleNumber; last -= maxCount) {
      const firstCycleNumber = Math.max(range.firstCycleNumber, last - maxCount + 1);
      yield { counterEpoch: range.counterEpoch, firstCycleNumber, lastCycleNumber: last };
    }
  }
}
