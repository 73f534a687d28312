import { v4 as createUuid } from 'uuid';

import {
  deleteRetrievalRows,
  insertIncompleteRetrieval,
  listCompleteRetrievals,
  listIncompleteRetrievalIds,
  setRetrievalComplete,
} from '@/database/logRepository';
import { createFileName } from '@/domain/fileName';
import { type LogPage, parseLogPage } from '@/domain/logs/logPage';
import type { LogFile, LogRetrieval } from '@/domain/toolLog';
import type { ServiceContext } from '@/services/ServiceContext';
import { runInBackground } from '@/services/serviceEvents';

const LOGS_DIRECTORY = 'logs';
/** About 150 rows. */
const PAGE_BYTE_COUNT = 8192;

/** The logs stored on this device. A retrieval is listed with all its files or not at all. */
export class LogFileService {
  constructor(private readonly context: ServiceContext) {
    runInBackground(context.events, this.discardIncompleteRetrievals());
  }

  listRetrievals(toolSerial: string): Promise<LogRetrieval[]> {
    return listCompleteRetrievals(this.context.database, toolSerial);
  }

  /** `writeFiles` creates the retrieval's files. If it fails, nothing is kept. */
  async storeRetrieval(
    toolSerial: string,
    logs: Omit<LogFile, 'path'>[],
    writeFiles: (retrieval: LogRetrieval) => Promise<void>,
  ): Promise<LogRetrieval> {
    const { database, platform, events } = this.context;
    const id = createUuid();
    const retrievedAt = Date.now();
    const directory = `${LOGS_DIRECTORY}/${id}`;
    const files = logs.map(({ kind, bytes }) => {
      const fileName = createFileName([`${kind} log`, toolSerial], retrievedAt, 'csv');
      return { kind, bytes, path: `${directory}/${fileName}` };
    });
    const retrieval = { id, toolSerial, retrievedAt, files };
    // The rows precede the files, so that the next start finds the files of a killed retrieval.
    await database.runTransaction(transaction => insertIncompleteRetrieval(transaction, retrieval));
    try {
      await platform.fileStore.createDirectory(this.resolvePath(directory));
      await writeFiles(retrieval);
      await setRetrievalComplete(database, id, true);
    } catch (error) {
      await this.discardRetrieval(id);
      throw error;
    }
    events.emit('recordsChanged', 'logs');
    return retrieval;
  }

  /** Reads the entries that precede `endOffset`. The newest page ends at `file.bytes`. */
  async readPage(file: LogFile, endOffset: number): Promise<LogPage> {
    const startOffset = Math.max(0, endOffset - PAGE_BYTE_COUNT);
    const bytes = await this.context.platform.fileStore.readBytes(
      this.resolvePath(file.path),
      startOffset,
      endOffset - startOffset,
    );
    return parseLogPage(file.kind, bytes, startOffset);
  }

  shareRetrieval({ toolSerial, retrievedAt, files }: LogRetrieval): Promise<void> {
    const { exportService, platform } = this.context;
    const fileName = createFileName(['logs', toolSerial], retrievedAt, 'zip');
    const sourcePaths = files.map(file => this.resolvePath(file.path));
    return exportService.shareFile(fileName, 'application/zip', archivePath =>
      platform.zipArchiver.createArchive(sourcePaths, archivePath),
    );
  }

  async deleteRetrieval(retrievalId: string): Promise<void> {
    await setRetrievalComplete(this.context.database, retrievalId, false);
    this.context.events.emit('recordsChanged', 'logs');
    await this.discardRetrieval(retrievalId);
  }

  resolvePath(relativePath: string): string {
    return `${this.context.platform.fileStore.documentDirectory}/${relativePath}`;
  }

  private async discardIncompleteRetrievals(): Promise<void> {
    for (const retrievalId of await listIncompleteRetrievalIds(this.context.database)) {
      await this.discardRetrieval(retrievalId);
    }
  }

  private async discardRetrieval(retrievalId: string): Promise<void> {
    const { database, platform } = this.context;
    await platform.fileStore.deletePath(this.resolvePath(`${LOGS_DIRECTORY}/${retrievalId}`));
    await deleteRetrievalRows(database, retrievalId);
  }
}
