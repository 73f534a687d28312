import { unzipSync, zipSync } from 'fflate';

import type { ZipArchiver } from '@/platform/files';

import { getFileName, getParentPath, type MemoryFileStore } from './MemoryFileStore';

/** Reads and writes real zip archives inside a `MemoryFileStore`. */
export function createMemoryZipArchiver(fileStore: MemoryFileStore): ZipArchiver {
  return {
    async createArchive(sourcePaths, archivePath) {
      const files = sourcePaths.map(path => [getFileName(path), fileStore.readFile(path)]);
      await fileStore.writeFile(archivePath, zipSync(Object.fromEntries(files)));
    },

    async listEntries(archivePath) {
      const entries: { name: string; byteCount: number }[] = [];
      unzipSync(fileStore.readFile(archivePath), {
        filter(entry) {
          entries.push({ name: entry.name, byteCount: entry.originalSize });
          return false;
        },
      });
      return entries;
    },

    async extractArchive(archivePath, outputDirectory) {
      const files = unzipSync(fileStore.readFile(archivePath), {
        filter: entry => !entry.name.endsWith('/'),
      });
      for (const [name, content] of Object.entries(files)) {
        const path = `${outputDirectory}/${name}`;
        await fileStore.createDirectory(getParentPath(path));
        await fileStore.writeFile(path, content);
      }
    },
  };
}
