import type * as ReactNativeZipArchive from 'react-native-zip-archive';

import type { FileStore, ZipArchiver } from '@/platform/files';

import { detectFullDisk, type FileSystem } from './fileSystem';

export type ZipLibrary = typeof ReactNativeZipArchive;

const SIZE_CHECK_INTERVAL_MS = 100;

export function createZipArchiver(
  zipLibrary: ZipLibrary,
  fileSystem: FileSystem,
  fileStore: FileStore,
): ZipArchiver {
  async function stopExtraction(archivePath: string): Promise<void> {
    await zipLibrary.cancel();
    // Android checks for cancellation only between entries, but stops at the end of the input.
    await fileStore.writeFile(archivePath, '');
  }

  return {
    async createArchive(sourcePaths, archivePath) {
      // Android would add to an existing archive.
      await fileStore.deletePath(archivePath);
      await detectFullDisk(fileSystem, zipLibrary.zip(sourcePaths, archivePath));
    },

    async listEntries(archivePath) {
      // Android would read an empty file as an archive without entries.
      if ((await fileStore.getFileSize(archivePath)) === 0) {
        throw new Error(`${archivePath} is empty, so it is not a zip archive`);
      }
      const entries = await zipLibrary.listContents(archivePath);
      return entries.map(({ path, size }) => ({ name: path, byteCount: size }));
    },

    // The library ignores the declared sizes, so an archive that understates them could fill the disk.
    async extractArchive(archivePath, outputDirectory) {
      const declaredByteCount = sumSizes(await zipLibrary.listContents(archivePath));
      await fileStore.createDirectory(outputDirectory);
      const extraction = detectFullDisk(fileSystem, zipLibrary.unzip(archivePath, outputDirectory));
      let isFinished = false;
      while (!isFinished) {
        isFinished = await waitForTask(extraction, SIZE_CHECK_INTERVAL_MS);
        if (sumSizes(await fileSystem.readDir(outputDirectory)) > declaredByteCount) {
          await stopExtraction(archivePath);
          throw new Error(`${archivePath} exceeds its declared size of ${declaredByteCount} bytes`);
        }
      }
    },
  };
}

function sumSizes(files: { size: number }[]): number {
  return files.reduce((total, { size }) => total + size, 0);
}

/** Resolves to false if `task` is still running after `timeoutMs`. */
function waitForTask(task: Promise<void>, timeoutMs: number): Promise<boolean> {
  const timeout = new Promise<boolean>(resolve => setTimeout(() => resolve(false), timeoutMs));
  return Promise.race([task.then(() => true), timeout]);
}
