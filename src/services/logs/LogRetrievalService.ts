import { createStore } from 'zustand/vanilla';

import { AppError } from '@/domain/appError';
import { getTotalByteCount, type LogFile, type LogRetrieval } from '@/domain/toolLog';
import { type OpenLog, openLogs, receiveLogs } from '@/protocol/receiveLogs';
import type { ToolClient } from '@/protocol/ToolClient';
import type { ServiceContext } from '@/services/ServiceContext';

import type { LogFileService } from './LogFileService';

export interface RetrievalProgress {
  toolSerial: string;
  receivedByteCount: number;
  /** Null until the tool has reported the sizes of its logs. */
  totalByteCount: number | null;
}

/** Copies the connected tool's logs to this device, and checks each against the tool's SHA-256. */
export class LogRetrievalService {
  /** `progress` is null unless a retrieval is running. */
  readonly store = createStore<{ progress: RetrievalProgress | null }>(() => ({ progress: null }));
  private abortController?: AbortController;

  constructor(
    private readonly context: ServiceContext,
    private readonly fileService: LogFileService,
  ) {}

  async retrieveLogs(toolSerial: string): Promise<LogRetrieval> {
    const client = this.context.connectionService.getClient(toolSerial);
    this.abortController = new AbortController();
    const { signal } = this.abortController;
    const releaseWakeLock = this.context.keepAwakeService.acquireWakeLock();
    this.store.setState({ progress: { toolSerial, receivedByteCount: 0, totalByteCount: null } });
    try {
      const logs = await openLogs(client, signal);
      return await this.fileService.storeRetrieval(toolSerial, logs, async retrieval => {
        await this.receiveFiles(client, retrieval, signal);
        await this.verifyFiles(retrieval.files, logs);
      });
    } finally {
      this.store.setState({ progress: null });
      releaseWakeLock();
    }
  }

  /** Makes the running `retrieveLogs` reject with `cancelled`. */
  cancelRetrieval(): void {
    this.abortController?.abort();
  }

  private async receiveFiles(
    client: ToolClient,
    retrieval: LogRetrieval,
    signal: AbortSignal,
  ): Promise<void> {
    const { fileStore } = this.context.platform;
    const { toolSerial, files } = retrieval;
    const totalByteCount = getTotalByteCount(retrieval);
    let receivedByteCount = 0;
    // A log of zero bytes has no chunk, and still needs its file.
    for (const file of files) {
      await fileStore.writeFile(this.fileService.resolvePath(file.path), '');
    }
    await receiveLogs(client, files, {
      signal,
      storeChunk: async (file, content) => {
        await fileStore.appendFile(this.fileService.resolvePath(file.path), content);
        receivedByteCount += content.length;
        this.store.setState({ progress: { toolSerial, receivedByteCount, totalByteCount } });
      },
    });
  }

  private async verifyFiles(files: LogFile[], logs: OpenLog[]): Promise<void> {
    const { fileStore } = this.context.platform;
    for (const { kind, path } of files) {
      const sha256 = await fileStore.computeSha256(this.fileService.resolvePath(path));
      const expectedSha256 = logs.find(log => log.kind === kind)?.sha256;
      if (sha256 !== expectedSha256) {
        const message = `The SHA-256 of the ${kind} log is ${sha256}, expected ${expectedSha256}`;
        throw new AppError('log_corrupt', message);
      }
    }
  }
}
