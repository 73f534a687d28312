// Names the Psets that keep failing, the reason and the first day. docs/statistics.md has the rule.
import { sumSimple } from 'simple-statistics';

import type { MeasuredQuantity } from '@/domain/results/limits';

import { getRevisionLimits, isLatestRevision, isSameRevision, type Revision } from './revision';
import {
  countResults,
  type DayTotals,
  type NokStatus,
  type OutcomeCounts,
  rankNokReasons,
  type ResultTotal,
} from './totals';

/** The days that are examined, whichever period a screen shows. */
export const FINDING_PERIOD = 'last30Days';
const RECENT_DAY_COUNT = 7;
const RECENT_CYCLE_COUNT = 200;
const MIN_NOK_COUNT = 5;
const MIN_NOK_RATE = 0.03;
const BASELINE_OK_COUNT = 30;
/** A mean has shifted once it has covered this share of its distance to the limit. */
const MIN_SHIFT_SHARE = 0.25;

const FAILED_LIMITS = {
  nok_torque_high: { quantity: 'torque', limitName: 'max' },
  nok_torque_low: { quantity: 'torque', limitName: 'min' },
  nok_angle_high: { quantity: 'angle', limitName: 'max' },
  nok_angle_low: { quantity: 'angle', limitName: 'min' },
  error: { quantity: null, limitName: null },
} as const;

/** Its `nokCount` fields count only the results with `status`. */
export interface Finding {
  revision: Revision;
  status: NokStatus;
  /** Null for a tool error. */
  quantity: MeasuredQuantity | null;
  /** The local midnight that starts the first affected day. Null after `removeOnset`. */
  onsetAt: number | null;
  sinceOnset: OutcomeCounts;
  /** Null if the results show no healthy time, so that the failures may predate `onsetAt`. */
  beforeOnset: OutcomeCounts | null;
  /** The mean of the OK results, if it moved towards the failed limit at the onset. */
  meanShift: { previous: number; next: number } | null;
}

/** `days` are consecutive and end today. The finding with the most NOKs is first. */
export function findFailingPsets(revisions: Revision[], days: DayTotals[]): Finding[] {
  return revisions
    .filter(revision => isLatestRevision(revision, revisions))
    .flatMap(revision => {
      const ownDays = days.map(({ startAt, totals }) => ({
        startAt,
        totals: totals.filter(total => isSameRevision(total, revision)),
      }));
      return examineRevision(revision, ownDays) ?? [];
    })
    .sort((first, second) => second.sinceOnset.nokCount - first.sinceOnset.nokCount);
}

/** For an incomplete history, which shows that a Pset fails but not since when. */
export function removeOnset(finding: Finding): Finding {
  return { ...finding, onsetAt: null, beforeOnset: null, meanShift: null };
}

function examineRevision(revision: Revision, days: DayTotals[]): Finding | null {
  const recentTotals = takeDays(days.slice(-RECENT_DAY_COUNT).reverse(), RECENT_CYCLE_COUNT);
  const [reason] = rankNokReasons(recentTotals);
  if (!reason || reason.nokCount < MIN_NOK_COUNT) {
    return null;
  }
  const nokRate = reason.nokCount / countResults(recentTotals);
  const productionDays = days.filter(day => day.totals.length > 0);
  return nokRate < MIN_NOK_RATE
    ? null
    : createFinding(revision, reason.status, nokRate, productionDays);
}

function createFinding(
  revision: Revision,
  status: NokStatus,
  nokRate: number,
  days: DayTotals[],
): Finding {
  const { quantity, limitName } = FAILED_LIMITS[status];

  function splitDays(onsetAt: number): [before: ResultTotal[], since: ResultTotal[]] {
    return [
      days.filter(day => day.startAt < onsetAt).flatMap(day => day.totals),
      days.filter(day => day.startAt >= onsetAt).flatMap(day => day.totals),
    ];
  }

  function isHealthyBefore(onsetAt: number): boolean {
    const earlierDays = days.filter(day => day.startAt < onsetAt).reverse();
    const precedingTotals = takeDays(earlierDays, RECENT_CYCLE_COUNT);
    const { cycleCount, nokCount } = countFailures(precedingTotals, status);
    const expectedNokCount = cycleCount * nokRate;
    return expectedNokCount >= MIN_NOK_COUNT && nokCount < expectedNokCount / 2;
  }

  // The shift has priority: a joint can change a day or two before it causes the first NOK.
  const shiftOnsetAt =
    quantity && findShiftOnset(days, quantity, getRevisionLimits(revision, quantity)[limitName]);
  const knownOnsetAt = [shiftOnsetAt, findNokOnset(days, status, nokRate)]
    .filter(candidateAt => candidateAt !== null)
    .find(isHealthyBefore);
  const onsetAt = knownOnsetAt ?? Math.min(...days.map(day => day.startAt));
  const [before, since] = splitDays(onsetAt);
  return {
    revision,
    status,
    quantity,
    onsetAt,
    sinceOnset: countFailures(since, status),
    beforeOnset: knownOnsetAt === undefined ? null : countFailures(before, status),
    meanShift:
      quantity && knownOnsetAt === shiftOnsetAt
        ? { previous: computeOkMean(before, quantity), next: computeOkMean(since, quantity) }
        : null,
  };
}

function findNokOnset(days: DayTotals[], status: NokStatus, nokRate: number): number | null {
  return findChangePoint(days, totals => {
    const { cycleCount, nokCount } = countFailures(totals, status);
    return nokCount - (cycleCount * nokRate) / 2;
  });
}

/** Uses OK results only, because one outlier can move a day's mean as far as a real shift. */
function findShiftOnset(
  days: DayTotals[],
  quantity: MeasuredQuantity,
  limit: number | null,
): number | null {
  if (limit === null) {
    return null;
  }
  const okDays = days
    .map(({ startAt, totals }) => ({ startAt, totals: filterByStatus(totals, 'ok') }))
    .filter(day => day.totals.length > 0);
  const baseline = computeOkMean(takeDays(okDays, BASELINE_OK_COUNT), quantity);
  return findChangePoint(okDays.slice(1), totals => {
    const shiftShare = (computeOkMean(totals, quantity) - baseline) / (limit - baseline);
    return countResults(totals) * (shiftShare - MIN_SHIFT_SHARE);
  });
}

/** The CUSUM estimate: the start of the day from which the excess sums highest, if above 0. */
function findChangePoint(
  days: DayTotals[],
  computeExcess: (totals: ResultTotal[]) => number,
): number | null {
  let changeAt = null;
  let excessSum = 0;
  let maxExcessSum = 0;
  for (const { startAt, totals } of [...days].reverse()) {
    excessSum += computeExcess(totals);
    if (excessSum > maxExcessSum) {
      maxExcessSum = excessSum;
      changeAt = startAt;
    }
  }
  return changeAt;
}

/** The totals of the fewest leading days that hold `minResultCount` results, or of all days. */
function takeDays(days: DayTotals[], minResultCount: number): ResultTotal[] {
  const totals: ResultTotal[] = [];
  for (const day of days) {
    if (countResults(totals) >= minResultCount) {
      break;
    }
    totals.push(...day.totals);
  }
  return totals;
}

function filterByStatus(totals: ResultTotal[], status: ResultTotal['status']): ResultTotal[] {
  return totals.filter(total => total.status === status);
}

function countFailures(totals: ResultTotal[], status: NokStatus): OutcomeCounts {
  return {
    cycleCount: countResults(totals),
    nokCount: countResults(filterByStatus(totals, status)),
  };
}

function computeOkMean(totals: ResultTotal[], quantity: MeasuredQuantity): number {
  const okTotals = filterByStatus(totals, 'ok');
  return sumSimple(okTotals.map(total => total[`${quantity}Sum`])) / countResults(okTotals);
}
