import { v4 as createUuid } from 'uuid';

import {
  deleteBackup,
  findBackup,
  listNamedBackups,
  listOtherBackupNames,
  renameBackup,
  saveBackup,
} from '@/database/backupRepository';
import {
  type Backup,
  type BackupContent,
  createBackup,
  getBackupContent,
  MAX_BACKUP_NAME_LENGTH,
  type NamedBackup,
} from '@/domain/backup';
import { createUniqueName } from '@/domain/library/uniqueName';
import type { ServiceContext } from '@/services/ServiceContext';

/** The named backups of the Library. */
export class BackupService {
  constructor(private readonly context: ServiceContext) {}

  listBackups(): Promise<NamedBackup[]> {
    return listNamedBackups(this.context.database);
  }

  /** Also finds a snapshot. */
  findBackup(id: string): Promise<Backup | null> {
    return findBackup(this.context.database, id);
  }

  /** Reads the tool again, since it may have changed after the last status poll. */
  async backUpTool(toolSerial: string, name: string): Promise<NamedBackup> {
    const tool = await this.context.connectionService.refreshTool(toolSerial);
    return this.saveNewBackup(getBackupContent(tool, Date.now()), name);
  }

  /** Numbers `name` if another backup has it. */
  async saveNewBackup(content: BackupContent, name: string): Promise<NamedBackup> {
    const id = createUuid();
    const backup = createBackup(id, await this.findUnusedName(id, name), content);
    await saveBackup(this.context.database, backup);
    this.context.events.emit('recordsChanged', 'backups');
    return backup;
  }

  /** Numbers `name` if another backup has it. Resolves to the stored name. */
  async renameBackup(id: string, name: string): Promise<string> {
    const uniqueName = await this.findUnusedName(id, name);
    await renameBackup(this.context.database, id, uniqueName);
    this.context.events.emit('recordsChanged', 'backups');
    return uniqueName;
  }

  async deleteBackup(id: string): Promise<void> {
    await deleteBackup(this.context.database, id);
    this.context.events.emit('recordsChanged', 'backups');
  }

  private async findUnusedName(id: string, name: string): Promise<string> {
    const usedNames = new Set(await listOtherBackupNames(this.context.database, id));
    return createUniqueName(name, MAX_BACKUP_NAME_LENGTH, other => usedNames.has(other));
  }
}
