import { type Backup, MAX_SNAPSHOTS_PER_TOOL, type NamedBackup } from '@/domain/backup';

import type { SqlExecutor } from './Database';
import { replaceRow } from './insertRow';

type BackupRow<Value extends Backup = Backup> = Omit<Value, 'payload'> & { payload: string };

/** Ordered by rowid, which a change of the phone's clock cannot disturb. */
const TOOL_SNAPSHOTS = 'backups WHERE name IS NULL AND sourceSerial = ? ORDER BY rowid DESC';

/** Replaces the backup that has the same `id`. */
export function saveBackup(executor: SqlExecutor, backup: Backup): Promise<void> {
  const row: BackupRow = { ...backup, payload: JSON.stringify(backup.payload) };
  return replaceRow(executor, 'backups', row);
}

/** Finds a named backup or a snapshot. */
export async function findBackup(executor: SqlExecutor, id: string): Promise<Backup | null> {
  const [row] = await executor.execute<BackupRow>('SELECT * FROM backups WHERE id = ?', [id]);
  return row ? parseBackupRow(row) : null;
}

/** Newest first. */
export async function listNamedBackups(executor: SqlExecutor): Promise<NamedBackup[]> {
  const rows = await executor.execute<BackupRow<NamedBackup>>(
    'SELECT * FROM backups WHERE name IS NOT NULL ORDER BY createdAt DESC, rowid DESC',
  );
  return rows.map(row => ({ ...parseBackupRow(row), name: row.name }));
}

export async function listOtherBackupNames(executor: SqlExecutor, id: string): Promise<string[]> {
  const sql = 'SELECT name FROM backups WHERE name IS NOT NULL AND id != ?';
  return (await executor.execute<{ name: string }>(sql, [id])).map(row => row.name);
}

export async function renameBackup(executor: SqlExecutor, id: string, name: string): Promise<void> {
  await executor.execute('UPDATE backups SET name = ? WHERE id = ?', [name, id]);
}

export async function deleteBackup(executor: SqlExecutor, id: string): Promise<void> {
  await executor.execute('DELETE FROM backups WHERE id = ?', [id]);
}

/**
 * Makes `snapshot` its tool's latest and deletes those beyond the limit. An earlier snapshot with
 * the same payload and firmware version is replaced and keeps its ID. Resolves to the stored ID.
 */
export async function saveSnapshot(transaction: SqlExecutor, snapshot: Backup): Promise<string> {
  const [duplicate] = await transaction.execute<{ id: string }>(
    `SELECT id FROM backups
      WHERE name IS NULL AND sourceSerial = ? AND sha256 = ? AND firmwareVersion = ?`,
    [snapshot.sourceSerial, snapshot.sha256, snapshot.firmwareVersion],
  );
  const { id } = duplicate ?? snapshot;
  await saveBackup(transaction, { ...snapshot, id });
  await transaction.execute(
    `DELETE FROM backups WHERE rowid IN (SELECT rowid FROM ${TOOL_SNAPSHOTS} LIMIT -1 OFFSET ?)`,
    [snapshot.sourceSerial, MAX_SNAPSHOTS_PER_TOOL],
  );
  return id;
}

/** Newest first. */
export async function listSnapshots(
  executor: SqlExecutor,
  toolSerial: string,
  limit = MAX_SNAPSHOTS_PER_TOOL,
): Promise<Backup[]> {
  const sql = `SELECT * FROM ${TOOL_SNAPSHOTS} LIMIT ?`;
  return (await executor.execute<BackupRow>(sql, [toolSerial, limit])).map(parseBackupRow);
}

/** Each tool's latest snapshot that has a Pset, most recently seen tool first. */
export async function listReplacementSnapshots(executor: SqlExecutor): Promise<Backup[]> {
  const rows = await executor.execute<BackupRow>(
    `SELECT backups.* FROM tools JOIN backups ON backups.rowid = (
        SELECT rowid FROM backups
          WHERE name IS NULL AND sourceSerial = tools.serial
            AND json_array_length(payload, '$.psets') > 0
          ORDER BY rowid DESC LIMIT 1
      )
      ORDER BY lastSeenAt DESC, tools.rowid DESC`,
  );
  return rows.map(parseBackupRow);
}

function parseBackupRow(row: BackupRow): Backup {
  return { ...row, payload: JSON.parse(row.payload) };
}
