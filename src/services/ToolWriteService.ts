import { Mutex } from 'async-mutex';
import { v4 as createUuid } from 'uuid';

import { insertAuditEntry, listUnconfirmedEntries } from '@/database/auditRepository';
import type { Database, SqlExecutor } from '@/database/Database';
import {
  deletePendingWrite,
  listPendingWrites,
  savePendingWrite,
} from '@/database/pendingWriteRepository';
import { AppError, type AppErrorCode, getErrorCode, isLinkError } from '@/domain/appError';
import {
  type AuditDetail,
  type AuditEntry,
  createAuditEntry,
  type WriteAttempt,
} from '@/domain/audit';
import { addUpgradeChanges } from '@/domain/firmware/upgradeChanges';
import { verifyWrite } from '@/domain/verifyWrite';
import type { ToolClient } from '@/protocol/ToolClient';

import type { ConnectionService } from './ConnectionService';
import { runInBackground, type ServiceEvents } from './serviceEvents';
import type { SettingsService } from './SettingsService';

/** Stores a newer detail for the running write, such as an upgrade's progress. */
export type UpdateDetail = (detail: AuditDetail) => Promise<void>;

interface AuditedWrite {
  toolSerial: string;
  detail: AuditDetail;
  /** An `AppError` from `send` that is not a link error asserts that the write did not happen. */
  send(client: ToolClient, updateDetail: UpdateDetail): Promise<unknown>;
}

type WriteTarget = Pick<AuditedWrite, 'toolSerial' | 'detail'>;
type EntryHandler = (transaction: SqlExecutor, entry: AuditEntry) => Promise<void>;

/** The one path by which anything on a tool changes. Every attempt leaves an audit entry. */
export class ToolWriteService {
  private readonly writeMutex = new Mutex();
  private readonly entryHandlers: EntryHandler[] = [];
  private isUpgrading = false;

  constructor(
    private readonly database: Database,
    private readonly events: ServiceEvents,
    private readonly settingsService: SettingsService,
    private readonly connectionService: ConnectionService,
  ) {
    connectionService.events.on('sessionStarted', client => {
      // A session between an upgrade's reboots is no evidence of that upgrade's outcome.
      if (this.isUpgrading) {
        return;
      }
      runInBackground(
        events,
        this.writeMutex.runExclusive(() => this.resolveUnconfirmedWrites(client)),
      );
    });
  }

  /** Resolves once the tool has been read back and holds the change. Writes run in call order. */
  async runAuditedWrite(write: AuditedWrite): Promise<void> {
    if (this.isUpgrading) {
      await this.recordRefusal(write, 'upgrade_in_progress');
      throw new AppError('upgrade_in_progress', `${write.detail.kind} refused during an upgrade`);
    }
    const isUpgrade = write.detail.kind === 'upgrade';
    this.isUpgrading = isUpgrade;
    try {
      await this.writeMutex.runExclusive(() => this.executeWrite(write));
    } finally {
      if (isUpgrade) {
        this.isUpgrading = false;
      }
    }
  }

  /** Audits an attempt that the app stopped before it sent anything. */
  recordRefusal(target: WriteTarget, failureCode: AppErrorCode): Promise<void> {
    return this.appendEntry(createAuditEntry(this.createAttempt(target), failureCode));
  }

  /** Audits the writes that were running when the app last ended. */
  recoverPendingWrites(): Promise<void> {
    return this.writeMutex.runExclusive(() => this.failPendingWrites());
  }

  /** `handler` runs in each new entry's transaction, so a related record cannot contradict it. */
  addEntryHandler(handler: EntryHandler): void {
    this.entryHandlers.push(handler);
  }

  private async executeWrite(write: AuditedWrite): Promise<void> {
    const client = await this.prepareClient(write);
    const attempt = this.createAttempt(write);
    // If this row cannot be stored, nothing is sent.
    await savePendingWrite(this.database, attempt);
    const failure = await this.sendAndVerify(write, client, attempt);
    try {
      await this.appendEntry(createAuditEntry(attempt, failure?.code ?? null));
    } catch (cause) {
      // The pending row remains, and is audited before the next write.
      this.events.emit('backgroundError', cause);
      throw createUnconfirmedError(attempt, cause);
    }
    if (failure) {
      throw failure;
    }
  }

  /** Earlier outcomes are resolved first, because this write could change the evidence. */
  private async prepareClient(target: WriteTarget): Promise<ToolClient> {
    try {
      const client = this.connectionService.getClient(target.toolSerial);
      await this.resolveUnconfirmedWrites(client);
      return client;
    } catch (error) {
      await this.recordRefusal(target, getErrorCode(error));
      throw error;
    }
  }

  /** Resolves to the failure, or to null if the read-back matches. */
  private async sendAndVerify(
    write: AuditedWrite,
    client: ToolClient,
    attempt: WriteAttempt,
  ): Promise<AppError | null> {
    try {
      await this.sendWrite(write, client, attempt);
    } catch (error) {
      const isRefusal = error instanceof AppError && !isLinkError(error);
      return isRefusal ? error : createUnconfirmedError(attempt, error);
    }
    try {
      const tool = await this.connectionService.refreshTool(attempt.toolSerial);
      return verifyWrite(attempt.detail, tool)
        ? null
        : new AppError('read_back_mismatch', `Read-back differs after ${attempt.detail.kind}`);
    } catch (error) {
      return createUnconfirmedError(attempt, error);
    }
  }

  private async sendWrite(
    write: AuditedWrite,
    client: ToolClient,
    attempt: WriteAttempt,
  ): Promise<void> {
    let isSending = true;
    try {
      await write.send(client, async detail => {
        // A late update would store a pending row for an attempt that already has its entry.
        if (isSending) {
          attempt.detail = detail;
          await savePendingWrite(this.database, attempt);
        }
      });
    } finally {
      isSending = false;
    }
  }

  /** Appends the real outcome of each of this tool's `not_confirmed` entries. */
  private async resolveUnconfirmedWrites({ info }: ToolClient): Promise<void> {
    await this.failPendingWrites();
    for (const entry of await listUnconfirmedEntries(this.database, info.serial)) {
      if (info.mode === 'application') {
        const tool = await this.connectionService.refreshTool(info.serial);
        const detail = addUpgradeChanges(entry.detail, tool);
        await this.appendLinkedEntry({ ...entry, detail }, verifyWrite(detail, tool));
      } else if (entry.detail.kind === 'upgrade') {
        // A bootloader proves that the upgrade did not finish, and can answer nothing else.
        await this.appendLinkedEntry(entry, false);
      }
    }
  }

  /** Requires `writeMutex`, under which no pending row belongs to a running write. */
  private async failPendingWrites(): Promise<void> {
    for (const attempt of await listPendingWrites(this.database)) {
      await this.appendEntry(createAuditEntry(attempt, 'not_confirmed'));
    }
  }

  private appendLinkedEntry(entry: AuditEntry, isApplied: boolean): Promise<void> {
    const attempt = { ...this.createAttempt(entry), technicianName: entry.technicianName };
    return this.appendEntry(createAuditEntry(attempt, isApplied ? null : 'not_applied', entry.id));
  }

  private async appendEntry(entry: AuditEntry): Promise<void> {
    await this.database.runTransaction(async transaction => {
      await insertAuditEntry(transaction, entry);
      await deletePendingWrite(transaction, entry.id);
      for (const handleEntry of this.entryHandlers) {
        await handleEntry(transaction, entry);
      }
    });
    this.events.emit('recordsChanged', 'audit');
  }

  private createAttempt({ toolSerial, detail }: WriteTarget): WriteAttempt {
    const { technicianName } = this.settingsService.store.getState();
    return { id: createUuid(), toolSerial, detail, technicianName, at: Date.now() };
  }
}

function createUnconfirmedError({ detail, toolSerial }: WriteAttempt, cause: unknown): AppError {
  const message = `The outcome of ${detail.kind} on ${toolSerial} is unknown`;
  return new AppError('not_confirmed', message, { cause });
}
