import type { Draft, DraftKey } from '@/domain/draft';

import type { SqlExecutor } from './Database';
import { replaceRow } from './insertRow';

/** Least recently edited first. */
export async function listDrafts(executor: SqlExecutor): Promise<Draft[]> {
  const rows = await executor.execute<Draft<string>>('SELECT * FROM drafts ORDER BY rowid');
  return rows.map(row => ({ ...row, value: JSON.parse(row.value) }));
}

export function saveDraft(executor: SqlExecutor, draft: Draft): Promise<void> {
  return replaceRow(executor, 'drafts', { ...draft, value: JSON.stringify(draft.value) });
}

export async function deleteDraft(executor: SqlExecutor, key: DraftKey): Promise<void> {
  await executor.execute('DELETE FROM drafts WHERE kind = ? AND toolSerial = ? AND itemId = ?', [
    key.kind,
    key.toolSerial,
    key.itemId,
  ]);
}
