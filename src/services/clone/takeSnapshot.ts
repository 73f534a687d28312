import { v4 as createUuid } from 'uuid';

import { saveSnapshot } from '@/database/backupRepository';
import { createBackup, getBackupContent } from '@/domain/backup';
import type { ToolState } from '@/domain/tool';
import type { ServiceContext } from '@/services/ServiceContext';

/** Stores the reading `tool` as that tool's latest snapshot. Resolves to the snapshot's ID. */
export async function takeSnapshot(
  { database, events }: ServiceContext,
  tool: ToolState,
): Promise<string> {
  const snapshot = createBackup(createUuid(), null, getBackupContent(tool, Date.now()));
  const id = await database.runTransaction(transaction => saveSnapshot(transaction, snapshot));
  events.emit('recordsChanged', 'snapshots');
  return id;
}
