import type { AuditAction, AuditEntry } from './audit';
import type { Period } from './period';

/** A null field matches every entry. */
export interface AuditFilter {
  period: Period | null;
  toolSerial: string | null;
  action: AuditAction | null;
}

export const EMPTY_AUDIT_FILTER: AuditFilter = { period: null, toolSerial: null, action: null };

/** An entry as the log lists it, joined to the other half of a `not_confirmed` pair. */
export interface AuditLogEntry extends AuditEntry {
  /** Counts all entries from 1, in the order in which they were appended. */
  entryNumber: number;
  /** For a `not_confirmed` entry its later outcome, and for an outcome its attempt. */
  counterpart: Pick<AuditLogEntry, 'entryNumber' | 'at' | 'result'> | null;
}

/** The last entry of the previous page. */
export type AuditCursor = Pick<AuditLogEntry, 'at' | 'entryNumber'>;

export interface AuditPage {
  /** Newest first. */
  entries: AuditLogEntry[];
  /** Null on the last page. */
  nextCursor: AuditCursor | null;
}
