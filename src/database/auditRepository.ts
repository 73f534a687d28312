import type { AuditEntry } from '@/domain/audit';

import type { SqlExecutor } from './Database';
import { insertRow } from './insertRow';

type AuditEntryRow = Omit<AuditEntry, 'detail'> & { detail: string };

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

function parseAuditEntryRow(row: AuditEntryRow): AuditEntry {
  return { ...row, detail: JSON.parse(row.detail) };
}
