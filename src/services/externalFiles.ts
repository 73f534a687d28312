import { Buffer } from 'buffer';

import { AppError, getErrorCode } from '@/domain/appError';
import type { ExternalFile, FileStore } from '@/platform/files';

const ZIP_SIGNATURE = Buffer.from('PK\x03\x04');

/** Resolves to the path of the copy, which the caller deletes. */
export async function copyToCache(file: ExternalFile): Promise<string> {
  try {
    return await file.copyToCache();
  } catch (cause) {
    const code = getErrorCode(cause) === 'storage_full' ? 'storage_full' : 'file_unreadable';
    throw new AppError(code, `Copying ${file.name} to the cache failed`, { cause });
  }
}

export async function hasZipSignature(fileStore: FileStore, path: string): Promise<boolean> {
  return ZIP_SIGNATURE.equals(
    Buffer.from(await fileStore.readBytes(path, 0, ZIP_SIGNATURE.length)),
  );
}
