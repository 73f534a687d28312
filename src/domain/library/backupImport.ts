import { MAX_BACKUP_NAME_LENGTH, type NamedBackup } from '@/domain/backup';

import type { DuplicateResolution, SharedBackup } from './sharedFile';
import { createUniqueName } from './uniqueName';

/**
 * The Library's backup of the same tool at the same time. A name alone identifies nothing:
 * "Before factory reset" from another plant must not replace the user's own.
 */
export function findDuplicateBackup(
  { sourceSerial, createdAt }: SharedBackup,
  library: NamedBackup[],
): NamedBackup | undefined {
  return library.find(
    other => other.sourceSerial === sourceSerial && other.createdAt === createdAt,
  );
}

/** The name under which to save `backup`, and the `id` of the duplicate that it replaces. */
export function planBackupImport(
  backup: SharedBackup,
  library: NamedBackup[],
  resolution: DuplicateResolution,
): { id?: string; name: string } {
  const id = resolution === 'replace' ? findDuplicateBackup(backup, library)?.id : undefined;
  const isUsed = (name: string): boolean =>
    library.some(other => other.id !== id && other.name === name);
  return { id, name: createUniqueName(backup.name, MAX_BACKUP_NAME_LENGTH, isUsed) };
}
