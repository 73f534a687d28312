import { Buffer } from 'buffer';
import { v4 as createUuid } from 'uuid';

import type { ExternalFile, FileStore } from '@/platform/files';

/** A file as a picker or a mail app would hand it over. */
export function createExternalFile(
  fileStore: FileStore,
  name: string,
  content: string | Uint8Array,
): ExternalFile {
  return {
    name,
    byteCount: typeof content === 'string' ? Buffer.byteLength(content) : content.length,
    async copyToCache() {
      const path = `${fileStore.cacheDirectory}/${createUuid()}`;
      await fileStore.writeFile(path, content);
      return path;
    },
  };
}
