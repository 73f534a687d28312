import type { AuditEntry } from '@/domain/audit';
import type { AuditCursor, AuditFilter, AuditPage } from '@/domain/auditLog';
import { getPeriodBounds } from '@/domain/period';
import type { SqlValue } from '@/platform/storage';

import type { SqlExecutor } from './Database';
import { insertRow } from './insertRow';

type AuditEntryRow = Omit<AuditEntry, 'detail'> & { detail: string };
type AuditLogRow = AuditEntryRow & { entryNumber: number; counterpart: string | null };

interface PageRequest {
  filter: AuditFilter;
  /** Null for the first page. */
  cursor: AuditCursor | null;
  pageSize: number;
}

interface Condition {
  sql: string;
  parameters: SqlValue[];
}

export function insertAuditEntry(executor: SqlExecutor, entry: AuditEntry): Promise<void> {
  const row: AuditEntryRow = { ...entry, detail: JSON.stringify(entry.detail) };
  return insertRow(executor, 'audit_entries', row);
}

/** The tool's `not_confirmed` entries that no later entry resolves, oldest first. */
export async function listUnconfirmedEntries(
  executor: SqlExecutor,
  toolSerial: string,
): Promise<AuditEntry[]> {
  const rows = await executor.execute<AuditEntryRow>(
    `SELECT * FROM audit_entries AS entry
      WHERE toolSerial = ? AND failureCode = 'not_confirmed'
        AND NOT EXISTS (SELECT 1 FROM audit_entries WHERE linkedEntryId = entry.id)
      ORDER BY at`,
    [toolSerial],
  );
  return rows.map(parseAuditEntryRow);
}

/** Seeks to the cursor in an index, so a page costs the same however long the log is. */
export async function readAuditPage(
  executor: SqlExecutor,
  { filter, cursor, pageSize }: PageRequest,
): Promise<AuditPage> {
  const { sql, parameters } = buildCondition(filter, cursor);
  // The extra row shows whether another page follows.
  const rows = await executor.execute<AuditLogRow>(
    `SELECT *, rowid AS entryNumber,
        (SELECT json_object('entryNumber', rowid, 'at', at, 'result', result) FROM audit_entries
          WHERE id = entry.linkedEntryId OR linkedEntryId = entry.id) AS counterpart
      FROM audit_entries AS entry
      WHERE ${sql}
      ORDER BY at DESC, rowid DESC
      LIMIT ?`,
    [...parameters, pageSize + 1],
  );
  const entries = rows.slice(0, pageSize).map(row => ({
    ...parseAuditEntryRow(row),
    entryNumber: row.entryNumber,
    counterpart: row.counterpart && JSON.parse(row.counterpart),
  }));
  const lastEntry = rows.length > pageSize ? entries.at(-1) : undefined;
  return {
    entries,
    nextCursor: lastEntry ? { at: lastEntry.at, entryNumber: lastEntry.entryNumber } : null,
  };
}

export async function countAuditEntries(
  executor: SqlExecutor,
  filter: AuditFilter,
): Promise<number> {
  const { sql, parameters } = buildCondition(filter, null);
  const [row] = await executor.execute<{ entryCount: number }>(
    `SELECT count(*) AS entryCount FROM audit_entries WHERE ${sql}`,
    parameters,
  );
  return row?.entryCount ?? 0;
}

function buildCondition(
  { period, toolSerial, action }: AuditFilter,
  cursor: AuditCursor | null,
): Condition {
  const bounds = period && getPeriodBounds(period, Date.now());
  const conditions: Condition[] = [];
  if (toolSerial !== null) {
    conditions.push({ sql: 'toolSerial = ?', parameters: [toolSerial] });
  }
  if (action !== null) {
    conditions.push({ sql: 'action = ?', parameters: [action] });
  }
  if (bounds) {
    conditions.push({ sql: 'at >= ?', parameters: [bounds.startAt] });
  }
  // SQLite seeks with one upper bound only, and the cursor is the tighter one.
  if (cursor) {
    conditions.push({ sql: '(at, rowid) < (?, ?)', parameters: [cursor.at, cursor.entryNumber] });
  } else if (bounds) {
    conditions.push({ sql: 'at < ?', parameters: [bounds.endAt] });
  }
  return {
    sql: conditions.map(condition => condition.sql).join(' AND ') || 'TRUE',
    parameters: conditions.flatMap(condition => condition.parameters),
  };
}

function parseAuditEntryRow(row: AuditEntryRow): AuditEntry {
  return { ...row, detail: JSON.parse(row.detail) };
}
