import { listUnconfirmedEntries } from '@/database/auditRepository';
import { listReplacementSnapshots, listSnapshots } from '@/database/backupRepository';
import type { SqlExecutor } from '@/database/Database';
import {
  deleteExternalChange,
  findExternalChange,
  saveExternalChange,
} from '@/database/externalChangeRepository';
import { listPendingWrites } from '@/database/pendingWriteRepository';
import type { AuditDetail, AuditEntry } from '@/domain/audit';
import type { Backup } from '@/domain/backup';
import {
  compareWithBaseline,
  createBaseline,
  excludeOwnWrite,
  type ExternalChange,
} from '@/domain/clone/externalChange';
import type { ToolState } from '@/domain/tool';
import type { ServiceContext } from '@/services/ServiceContext';
import { runInBackground } from '@/services/serviceEvents';

import { takeSnapshot } from './takeSnapshot';

/** Takes a snapshot of every reading of a tool, and detects changes made between connections. */
export class SnapshotService {
  constructor(private readonly context: ServiceContext) {
    const { connectionService, events, toolWriteService } = context;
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
    toolWriteService.addEntryHandler((transaction, entry) =>
      this.updateExternalChange(transaction, entry),
    );
  }

  listSnapshots(toolSerial: string): Promise<Backup[]> {
    return listSnapshots(this.context.database, toolSerial);
  }

  /** Skips empty snapshots, because a failing tool is often reset before it is replaced. */
  listReplacementSnapshots(): Promise<Backup[]> {
    return listReplacementSnapshots(this.context.database);
  }

  /** A change is stored until it is dismissed, or until this phone has overwritten all of it. */
  findExternalChange(toolSerial: string): Promise<ExternalChange | null> {
    return findExternalChange(this.context.database, toolSerial);
  }

  async dismissExternalChange(toolSerial: string): Promise<void> {
    await deleteExternalChange(this.context.database, toolSerial);
    this.context.events.emit('recordsChanged', 'snapshots');
  }

  private async detectExternalChange(tool: ToolState): Promise<void> {
    const { serial } = tool.info;
    await this.context.database.runTransaction(async transaction => {
      const [snapshot] = await listSnapshots(transaction, serial, 1);
      if (snapshot) {
        const unreviewedChange = await findExternalChange(transaction, serial);
        const baseline = unreviewedChange ?? createBaseline(snapshot);
        const writes = await listUnconfirmedWrites(transaction, serial);
        await saveExternalChange(transaction, compareWithBaseline(baseline, writes, tool));
      }
    });
    this.context.events.emit('recordsChanged', 'snapshots');
  }

  private async updateExternalChange(transaction: SqlExecutor, entry: AuditEntry): Promise<void> {
    const change = await findExternalChange(transaction, entry.toolSerial);
    if (change && entry.result === 'ok') {
      await saveExternalChange(transaction, excludeOwnWrite(change, entry.detail));
      // A query that this event starts waits for the transaction to end.
      this.context.events.emit('recordsChanged', 'snapshots');
    }
  }
}

async function listUnconfirmedWrites(
  transaction: SqlExecutor,
  toolSerial: string,
): Promise<AuditDetail[]> {
  const attempts = [
    ...(await listUnconfirmedEntries(transaction, toolSerial)),
    ...(await listPendingWrites(transaction)).filter(attempt => attempt.toolSerial === toolSerial),
  ];
  return attempts.map(attempt => attempt.detail);
}
