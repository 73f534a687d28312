import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';

import type { AuditAction, AuditEntry } from './audit';

export const PERIOD_PRESETS = ['today', 'last7Days', 'last30Days'] as const;
type PeriodPreset = (typeof PERIOD_PRESETS)[number];

const PRESET_DAY_COUNTS: Record<PeriodPreset, number> = { today: 1, last7Days: 7, last30Days: 30 };

/** Each end is any time within its local day, and both days are included. */
export interface DayRange {
  firstDay: number;
  lastDay: number;
}

export type AuditPeriod = PeriodPreset | DayRange;

/** A null field matches every entry. */
export interface AuditFilter {
  period: AuditPeriod | null;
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

/** `startAt` is inclusive and `endAt` exclusive. Both are local midnights. */
export function getPeriodBounds(
  period: AuditPeriod,
  now: number,
): { startAt: number; endAt: number } {
  const { firstDay, lastDay } =
    typeof period === 'string'
      ? { firstDay: addDays(now, 1 - PRESET_DAY_COUNTS[period]), lastDay: now }
      : period;
  return {
    startAt: startOfDay(firstDay).getTime(),
    endAt: startOfDay(addDays(lastDay, 1)).getTime(),
  };
}
