import type { ToolRecord } from '@/domain/tool';

import type { SqlExecutor } from './Database';
import { replaceRow } from './insertRow';

export function saveToolRecord(executor: SqlExecutor, toolRecord: ToolRecord): Promise<void> {
  return replaceRow(executor, 'tools', { ...toolRecord });
}

/** Most recently seen first. */
export function listToolRecords(executor: SqlExecutor): Promise<ToolRecord[]> {
  return executor.execute<ToolRecord>('SELECT * FROM tools ORDER BY lastSeenAt DESC, rowid DESC');
}
