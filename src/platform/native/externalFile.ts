import { v4 as createUuid } from 'uuid';

import type { ExternalFile, FileStore } from '@/platform/files';

const FILE_URL_PREFIX = 'file://';

export function convertPathToUrl(path: string): string {
  return FILE_URL_PREFIX + path.split('/').map(encodeURIComponent).join('/');
}

/** The file library takes a content URI unchanged, but does not percent-decode a file URL. */
export function convertUrlToPath(url: string): string {
  return url.startsWith(FILE_URL_PREFIX)
    ? decodeURIComponent(url.slice(FILE_URL_PREFIX.length))
    : url;
}

export function createExternalFile(
  fileStore: FileStore,
  sourcePath: string,
  metadata: Pick<ExternalFile, 'name' | 'byteCount'>,
): ExternalFile {
  return {
    ...metadata,
    async copyToCache() {
      // Another app chose `metadata.name`, so it is never part of a path.
      const cachePath = `${fileStore.cacheDirectory}/${createUuid()}`;
      try {
        await fileStore.copyFile(sourcePath, cachePath);
      } catch (error) {
        await fileStore.deletePath(cachePath);
        throw error;
      }
      return cachePath;
    },
  };
}
