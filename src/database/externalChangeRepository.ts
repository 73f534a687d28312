import isEqual from 'fast-deep-equal';

import type { ExternalChange } from '@/domain/clone/externalChange';

import type { SqlExecutor } from './Database';
import { replaceRow } from './insertRow';

type ExternalChangeRow = Omit<ExternalChange, 'previous' | 'next'> &
  Record<'previous' | 'next', string>;

/** Replaces the tool's change, or deletes it if `change` holds no difference. */
export function saveExternalChange(executor: SqlExecutor, change: ExternalChange): Promise<void> {
  const { toolSerial, previous, next } = change;
  if (isEqual(previous, next)) {
    return deleteExternalChange(executor, toolSerial);
  }
  const row: ExternalChangeRow = {
    ...change,
    previous: JSON.stringify(previous),
    next: JSON.stringify(next),
  };
  return replaceRow(executor, 'external_changes', row);
}

export async function findExternalChange(
  executor: SqlExecutor,
  toolSerial: string,
): Promise<ExternalChange | null> {
  const sql = 'SELECT * FROM external_changes WHERE toolSerial = ?';
  const [row] = await executor.execute<ExternalChangeRow>(sql, [toolSerial]);
  return row ? { ...row, previous: JSON.parse(row.previous), next: JSON.parse(row.next) } : null;
}

export async function deleteExternalChange(
  executor: SqlExecutor,
  toolSerial: string,
): Promise<void> {
  await executor.execute('DELETE FROM external_changes WHERE toolSerial = ?', [toolSerial]);
}
