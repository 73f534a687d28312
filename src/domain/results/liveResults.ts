import {
  compareNewestFirst,
  hasReachedFinalStep,
  type Result,
  type ResultKey,
} from '@/domain/result';

export const LIVE_RESULT_COUNT = 200;
const TREND_RESULT_COUNT = 40;

/**
 * Adds `incomingResults` to the newest-first `results`, without duplicates, and keeps the latest
 * `LIVE_RESULT_COUNT`. Returns the same array if nothing changed, so that nothing renders again.
 */
export function mergeLiveResults(results: Result[], incomingResults: Result[]): Result[] {
  return incomingResults.reduce(insertLiveResult, results);
}

function insertLiveResult(results: Result[], result: Result): Result[] {
  const index = results.findLastIndex(other => compareNewestFirst(other, result) < 0) + 1;
  const successor = results[index];
  if (index >= LIVE_RESULT_COUNT || (successor && compareNewestFirst(successor, result) === 0)) {
    return results;
  }
  return [...results.slice(0, index), result, ...results.slice(index, LIVE_RESULT_COUNT - 1)];
}

/**
 * The latest results of the newest result's Pset revision, oldest first. Rundowns that ended in an
 * earlier step are excluded, because that step has other limits.
 */
export function selectTrendResults(results: Result[]): Result[] {
  const [latest] = results;
  return results
    .filter(
      result => result.psetSlot === latest?.psetSlot && result.psetRevision === latest.psetRevision,
    )
    .filter(hasReachedFinalStep)
    .slice(0, TREND_RESULT_COUNT)
    .reverse();
}

export function countRundownsSince(earlier: ResultKey, latest: ResultKey): number {
  const isSameEpoch = latest.counterEpoch === earlier.counterEpoch;
  return latest.cycleNumber - (isSameEpoch ? earlier.cycleNumber : 0);
}
