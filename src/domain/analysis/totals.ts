import { sumSimple } from 'simple-statistics';

import type { ResultStatus } from '@/domain/result';

import { isSameRevision, type Revision, type RevisionKey } from './revision';

/** The smallest share that a percentage with one decimal can show. */
const SHARE_RESOLUTION = 0.001;

export type NokStatus = Exclude<ResultStatus, 'ok'>;

/** The results of one revision that have the same status. */
export interface ResultTotal extends RevisionKey {
  status: ResultStatus;
  resultCount: number;
  torqueSum: number;
  angleSum: number;
}

export interface DayTotals {
  /** Local midnight. */
  startAt: number;
  totals: ResultTotal[];
}

export interface OutcomeCounts {
  cycleCount: number;
  nokCount: number;
}

export interface DayCounts extends OutcomeCounts {
  startAt: number;
}

interface NokReason {
  status: NokStatus;
  nokCount: number;
}

export interface RevisionOutcomes extends Revision, OutcomeCounts {
  /** Most frequent first. */
  nokReasons: NokReason[];
}

export function countResults(totals: ResultTotal[]): number {
  return sumSimple(totals.map(total => total.resultCount));
}

export function countOutcomes(totals: ResultTotal[]): OutcomeCounts {
  return {
    cycleCount: countResults(totals),
    nokCount: countResults(totals.filter(total => total.status !== 'ok')),
  };
}

export function rankNokReasons(totals: ResultTotal[]): NokReason[] {
  const nokCounts = new Map<NokStatus, number>();
  for (const { status, resultCount } of totals) {
    if (status !== 'ok') {
      nokCounts.set(status, (nokCounts.get(status) ?? 0) + resultCount);
    }
  }
  return [...nokCounts]
    .map(([status, nokCount]) => ({ status, nokCount }))
    .sort((first, second) => second.nokCount - first.nokCount);
}

export function countRevisionOutcomes(revision: Revision, totals: ResultTotal[]): RevisionOutcomes {
  const ownTotals = totals.filter(total => isSameRevision(total, revision));
  return { ...revision, ...countOutcomes(ownTotals), nokReasons: rankNokReasons(ownTotals) };
}

/** `count / totalCount`, adjusted so that it rounds to 0.0% or 100.0% only if it is exactly that. */
export function computeDisplayedShare(count: number, totalCount: number): number {
  const share = count / totalCount;
  const isExact = count === 0 || count === totalCount;
  return isExact ? share : Math.min(Math.max(share, SHARE_RESOLUTION), 1 - SHARE_RESOLUTION);
}

/** Null without cycles. */
export function computeOkShare({ cycleCount, nokCount }: OutcomeCounts): number | null {
  return cycleCount === 0 ? null : computeDisplayedShare(cycleCount - nokCount, cycleCount);
}

/**
 * The revision to show: `preferredKey` if it is listed, otherwise the latest one of the same slot,
 * otherwise the latest one of the slot whose revision has the most cycles.
 */
export function selectRevision(
  revisions: RevisionOutcomes[],
  preferredKey: RevisionKey | null,
): RevisionOutcomes | undefined {
  const [busiest] = [...revisions].sort((first, second) => second.cycleCount - first.cycleCount);
  return (
    revisions.find(revision => preferredKey && isSameRevision(revision, preferredKey)) ??
    revisions.find(revision => revision.psetSlot === preferredKey?.psetSlot) ??
    revisions.find(revision => revision.psetSlot === busiest?.psetSlot)
  );
}
