import { createStore } from 'zustand/vanilla';

import { listUnconfirmedEntries } from '@/database/auditRepository';
import { listReplacementSnapshots, listSnapshots } from '@/database/backupRepository';
import type { SqlExecutor } from '@/database/Database';
import { listPendingWrites } from '@/database/pendingWriteRepository';
import type { Backup } from '@/domain/backup';
import { type ExternalChange, findExternalChange } from '@/domain/clone/externalChange';
import type { ToolState } from '@/domain/tool';
import type { ServiceContext } from '@/services/ServiceContext';
import { runInBackground } from '@/services/serviceEvents';

import { takeSnapshot } from './takeSnapshot';

/** Takes a snapshot of every reading of a tool, and notices changes made between connections. */
export class SnapshotService {
  /** By tool serial. A change stays until it is dismissed, so a loose cable cannot hide it. */
  readonly externalChangeStore = createStore<Record<string, ExternalChange | undefined>>(
    () => ({}),
  );

  constructor(private readonly context: ServiceContext) {
    const { connectionService, events } = context;
    connectionService.events.on('sessionStarted', (_client, tool) => {
      if (tool) {
        // The database runs work in call order. The comparison thus precedes both the new snapshot
        // and the audit entries that resolve unconfirmed writes.
        runInBackground(events, this.detectExternalChange(tool));
        runInBackground(events, takeSnapshot(context, tool));
      }
    });
    connectionService.events.on('toolRefreshed', tool =>
      runInBackground(events, takeSnapshot(context, tool)),
    );
  }

  listSnapshots(toolSerial: string): Promise<Backup[]> {
    return listSnapshots(this.context.database, toolSerial);
  }

  /** Skips empty snapshots, because a failing tool is often reset before it is replaced. */
  listReplacementSnapshots(): Promise<Backup[]> {
    return listReplacementSnapshots(this.context.database);
  }

  dismissExternalChange(toolSerial: string): void {
    this.externalChangeStore.setState({ [toolSerial]: undefined });
  }

  private async detectExternalChange(tool: ToolState): Promise<void> {
    const change = await this.context.database.runTransaction(transaction =>
      readExternalChange(transaction, tool),
    );
    if (change) {
      this.externalChangeStore.setState({ [tool.info.serial]: change });
    }
  }
}

async function readExternalChange(
  transaction: SqlExecutor,
  tool: ToolState,
): Promise<ExternalChange | null> {
  const { serial } = tool.info;
  const [snapshot] = await listSnapshots(transaction, serial, 1);
  if (!snapshot) {
    return null;
  }
  const attempts = [
    ...(await listUnconfirmedEntries(transaction, serial)),
    ...(await listPendingWrites(transaction)).filter(attempt => attempt.toolSerial === serial),
  ];
  const unconfirmedWrites = attempts.map(attempt => attempt.detail);
  return findExternalChange(snapshot, unconfirmedWrites, tool);
}
