import { v4 as createUuid } from 'uuid';

import type { ExternalFile, FileStore } from '@/platform/files';

import { convertUrlToPath, createExternalFile } from './externalFile';
import type { Spec as IncomingFileModule } from './specs/NativeIncomingFile';

/**
 * Resolves to the file that another app opened as `url`, or to null if it was already claimed.
 * `Linking` keeps reporting the launch URL, and comparing URLs would drop a file opened twice.
 */
export type FileClaimer = (url: string) => Promise<ExternalFile | null>;

/** Android passes a content URI in the activity's intent. */
export function createIntentClaimer(
  fileStore: FileStore,
  nativeModule: IncomingFileModule,
): FileClaimer {
  return async url => {
    const metadata = await nativeModule.claimFile(url);
    return metadata ? createExternalFile(fileStore, url, metadata) : null;
  };
}

/** iOS puts a copy in the app's Inbox directory, which it never empties. */
export function createInboxClaimer(fileStore: FileStore): FileClaimer {
  return async url => {
    const inboxPath = convertUrlToPath(url);
    const claimedPath = `${fileStore.cacheDirectory}/${createUuid()}`;
    try {
      await fileStore.moveFile(inboxPath, claimedPath);
    } catch {
      // An earlier claim moved the file.
      return null;
    }
    return {
      name: inboxPath.slice(inboxPath.lastIndexOf('/') + 1),
      byteCount: await fileStore.getFileSize(claimedPath),
      // It is already in the cache. The caller would delete only a second copy.
      copyToCache: async () => claimedPath,
    };
  };
}
