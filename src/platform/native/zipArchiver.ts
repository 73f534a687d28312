import { listContents, unzip, zip } from 'react-native-zip-archive';

import type { FileStore, ZipArchiver } from '@/platform/files';

import { detectFullDisk, type FileSystem } from './fileSystem';

export function createZipArchiver(fileSystem: FileSystem, fileStore: FileStore): ZipArchiver {
  return {
    async createArchive(sourcePaths, archivePath) {
      // Android would add to an existing archive.
      await fileStore.deletePath(archivePath);
      await detectFullDisk(fileSystem, zip(sourcePaths, archivePath));
    },
    async listEntries(archivePath) {
      // Android would read an empty file as an archive without entries.
      if ((await fileStore.getFileSize(archivePath)) === 0) {
        throw new Error(`${archivePath} is empty, so it is not a zip archive`);
      }
      const entries = await listContents(archivePath);
      return entries.map(({ path, size }) => ({ name: path, byteCount: size }));
    },
    extractArchive: (archivePath, outputDirectory) =>
      detectFullDisk(fileSystem, unzip(archivePath, outputDirectory)),
  };
}
