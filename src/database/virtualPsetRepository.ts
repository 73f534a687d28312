import type { VirtualPset } from '@/domain/pset';

import type { SqlExecutor } from './Database';
import { replaceRow } from './insertRow';

type VirtualPsetRow = Omit<VirtualPset, 'pset'> & { pset: string };

/** Most recently saved first. */
export async function listVirtualPsets(executor: SqlExecutor): Promise<VirtualPset[]> {
  const rows = await executor.execute<VirtualPsetRow>(
    'SELECT * FROM virtual_psets ORDER BY updatedAt DESC, rowid DESC',
  );
  return rows.map(row => ({ ...row, pset: JSON.parse(row.pset) }));
}

export function saveVirtualPset(executor: SqlExecutor, virtualPset: VirtualPset): Promise<void> {
  const row: VirtualPsetRow = { ...virtualPset, pset: JSON.stringify(virtualPset.pset) };
  return replaceRow(executor, 'virtual_psets', row);
}

export async function deleteVirtualPset(executor: SqlExecutor, id: string): Promise<void> {
  await executor.execute('DELETE FROM virtual_psets WHERE id = ?', [id]);
}
