import type { LogRetrieval } from '@/domain/toolLog';

import type { SqlExecutor } from './Database';
import { insertRow } from './insertRow';

export async function insertIncompleteRetrieval(
  executor: SqlExecutor,
  { files, ...retrieval }: LogRetrieval,
): Promise<void> {
  await insertRow(executor, 'log_retrievals', { ...retrieval, isComplete: 0 });
  for (const { kind, path, bytes } of files) {
    await insertRow(executor, 'log_files', { retrievalId: retrieval.id, kind, path, bytes });
  }
}

export async function setRetrievalComplete(
  executor: SqlExecutor,
  retrievalId: string,
  isComplete: boolean,
): Promise<void> {
  await executor.execute('UPDATE log_retrievals SET isComplete = ? WHERE id = ?', [
    Number(isComplete),
    retrievalId,
  ]);
}

/** Newest first. */
export async function listCompleteRetrievals(
  executor: SqlExecutor,
  toolSerial: string,
): Promise<LogRetrieval[]> {
  const rows = await executor.execute<Omit<LogRetrieval, 'files'> & { files: string }>(
    `SELECT id, toolSerial, retrievedAt,
      json_group_array(
        json_object('kind', kind, 'path', path, 'bytes', bytes) ORDER BY log_files.rowid
      ) AS files
    FROM log_retrievals JOIN log_files ON retrievalId = id
    WHERE toolSerial = ? AND isComplete
    GROUP BY id
    ORDER BY log_retrievals.rowid DESC`,
    [toolSerial],
  );
  return rows.map(row => ({ ...row, files: JSON.parse(row.files) }));
}

export async function listIncompleteRetrievalIds(executor: SqlExecutor): Promise<string[]> {
  const rows = await executor.execute<{ id: string }>(
    'SELECT id FROM log_retrievals WHERE NOT isComplete',
  );
  return rows.map(row => row.id);
}

export async function deleteRetrievalRows(
  executor: SqlExecutor,
  retrievalId: string,
): Promise<void> {
  await executor.execute('DELETE FROM log_files WHERE retrievalId = ?', [retrievalId]);
  await executor.execute('DELETE FROM log_retrievals WHERE id = ?', [retrievalId]);
}
