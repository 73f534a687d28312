import { v4 as createUuid } from 'uuid';

import { listNamedBackups, saveBackup } from '@/database/backupRepository';
import { listVirtualPsets, saveVirtualPset } from '@/database/virtualPsetRepository';
import { type Backup, createBackup, getSourceToolName } from '@/domain/backup';
import { createFileName } from '@/domain/fileName';
import { MAX_PACKAGE_BYTE_COUNT } from '@/domain/firmware/firmwarePackage';
import { planBackupImport } from '@/domain/library/backupImport';
import { checkFilePrefix, checkFileSize, PREFIX_LENGTH } from '@/domain/library/fileEnvelope';
import { planPsetImport } from '@/domain/library/psetImport';
import {
  type DuplicateResolution,
  readSharedFile,
  type SharedBackup,
  type SharedContent,
  type SharedPset,
  writeBackupFile,
  writePsetFile,
} from '@/domain/library/sharedFile';
import type { ExternalFile } from '@/platform/files';

import { copyToCache, hasZipSignature } from './externalFiles';
import type { ServiceContext } from './ServiceContext';

/** The receiver of a zip deletes `cachedPath`. */
type OpenedFile = SharedContent | { type: 'zip'; cachedPath: string };

/** Shares and imports Pset files and backup files. */
export class SharedFileService {
  constructor(private readonly context: ServiceContext) {}

  async sharePsets(psets: SharedPset[]): Promise<void> {
    const nameParts =
      psets.length === 1
        ? psets.flatMap(({ pset, targetModel }) => [pset.name, targetModel])
        : [`${psets.length} Psets`];
    await this.shareJson(nameParts, Date.now(), writePsetFile(psets));
  }

  /** A snapshot has no name, so it is shared under its tool's. */
  async shareBackup(backup: Backup): Promise<void> {
    const name = backup.name ?? getSourceToolName(backup);
    const text = writeBackupFile({ ...backup, name });
    await this.shareJson([name, backup.sourceSerial], backup.createdAt, text);
  }

  /** Recognises the file by its content and checks it. Nothing is stored. */
  async openFile(file: ExternalFile): Promise<OpenedFile> {
    // The content is unknown until the file is copied, so the larger limit applies first.
    checkFileSize(file.byteCount ?? 0, MAX_PACKAGE_BYTE_COUNT);
    const cachedPath = await copyToCache(file);
    let openedFile: OpenedFile | undefined;
    try {
      openedFile = await this.readCachedFile(cachedPath);
      return openedFile;
    } finally {
      if (openedFile?.type !== 'zip') {
        await this.context.platform.fileStore.deletePath(cachedPath);
      }
    }
  }

  /** Saves every Pset to the Library, or none. */
  async importPsets(psets: SharedPset[], resolution: DuplicateResolution): Promise<void> {
    const { database, events } = this.context;
    const updatedAt = Date.now();
    await database.runTransaction(async transaction => {
      const plan = planPsetImport(psets, await listVirtualPsets(transaction), resolution);
      // The Library lists the last one saved first, and should show the file's order.
      for (const { id = createUuid(), targetModel, pset } of plan.reverse()) {
        await saveVirtualPset(transaction, { id, targetModel, pset, updatedAt });
      }
    });
    events.emit('recordsChanged', 'virtualPsets');
  }

  async importBackup(backup: SharedBackup, resolution: DuplicateResolution): Promise<void> {
    const { database, events } = this.context;
    await database.runTransaction(async transaction => {
      const library = await listNamedBackups(transaction);
      const { id = createUuid(), name } = planBackupImport(backup, library, resolution);
      await saveBackup(transaction, createBackup(id, name, backup));
    });
    events.emit('recordsChanged', 'backups');
  }

  private shareJson(nameParts: string[], at: number, text: string): Promise<void> {
    const fileName = createFileName(nameParts, at, 'json');
    return this.context.exportService.shareText(fileName, 'application/json', text);
  }

  private async readCachedFile(cachedPath: string): Promise<OpenedFile> {
    const { fileStore } = this.context.platform;
    if (await hasZipSignature(fileStore, cachedPath)) {
      return { type: 'zip', cachedPath };
    }
    const byteCount = await fileStore.getFileSize(cachedPath);
    checkFileSize(byteCount);
    checkFilePrefix(await fileStore.readBytes(cachedPath, 0, PREFIX_LENGTH));
    return readSharedFile(await fileStore.readBytes(cachedPath, 0, byteCount));
  }
}
