import type { WriteAttempt } from '@/domain/audit';

import type { SqlExecutor } from './Database';
import { replaceRow } from './insertRow';

type PendingWriteRow = Omit<WriteAttempt, 'detail'> & { detail: string };

export function savePendingWrite(executor: SqlExecutor, attempt: WriteAttempt): Promise<void> {
  const row: PendingWriteRow = { ...attempt, detail: JSON.stringify(attempt.detail) };
  return replaceRow(executor, 'pending_writes', row);
}

export async function listPendingWrites(executor: SqlExecutor): Promise<WriteAttempt[]> {
  const rows = await executor.execute<PendingWriteRow>('SELECT * FROM pending_writes ORDER BY at');
  return rows.map(row => ({ ...row, detail: JSON.parse(row.detail) }));
}

export async function deletePendingWrite(executor: SqlExecutor, id: string): Promise<void> {
  await executor.execute('DELETE FROM pending_writes WHERE id = ?', [id]);
}
