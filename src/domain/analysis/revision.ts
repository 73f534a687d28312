import type { Result, ResultLimits } from '@/domain/result';
import {
  getQuantityLimits,
  type MeasuredQuantity,
  type QuantityLimits,
} from '@/domain/results/limits';

/** Identifies the results that statistics may combine, within one tool. */
export type RevisionKey = Pick<Result, 'psetSlot' | 'psetRevision'>;

/** A Pset revision, as its stored results describe it. */
export interface Revision extends RevisionKey {
  psetName: string;
  lastRunAt: number;
  /** Those of the final step. Null if no rundown has reached it. */
  limits: ResultLimits | null;
}

export function isSameRevision(first: RevisionKey, second: RevisionKey): boolean {
  return first.psetSlot === second.psetSlot && first.psetRevision === second.psetRevision;
}

export function getRevisionKey({ psetSlot, psetRevision }: RevisionKey): RevisionKey {
  return { psetSlot, psetRevision };
}

/** `revisions` must list each slot's revisions newest first. */
export function isLatestRevision(revision: Revision, revisions: Revision[]): boolean {
  return revisions.find(other => other.psetSlot === revision.psetSlot) === revision;
}

export function getRevisionLimits(revision: Revision, quantity: MeasuredQuantity): QuantityLimits {
  return revision.limits
    ? getQuantityLimits(revision.limits, quantity)
    : { min: null, target: null, max: null };
}
