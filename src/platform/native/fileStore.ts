import { Buffer } from 'buffer';

import type { FileStore } from '@/platform/files';

import { detectFullDisk, type FileSystem } from './fileSystem';

export function createFileStore(fileSystem: FileSystem): FileStore {
  async function getFileSize(path: string): Promise<number> {
    const { size } = await fileSystem.stat(path);
    return size;
  }

  return {
    documentDirectory: fileSystem.DocumentDirectoryPath,
    cacheDirectory: fileSystem.CachesDirectoryPath,
    createDirectory: path => detectFullDisk(fileSystem, fileSystem.mkdir(path)),
    hasFile: path => fileSystem.exists(path),
    getFileSize,
    async readBytes(path, offset, length) {
      // Android rejects a read at the end of the file, and iOS takes length 0 to mean "all".
      if (length === 0 || offset >= (await getFileSize(path))) {
        return new Uint8Array();
      }
      return Buffer.from(await fileSystem.read(path, length, offset, 'base64'), 'base64');
    },
    writeFile: (path, content) =>
      detectFullDisk(fileSystem, fileSystem.writeFile(path, encodeBase64(content), 'base64')),
    appendFile: (path, content) =>
      detectFullDisk(fileSystem, fileSystem.appendFile(path, encodeBase64(content), 'base64')),
    copyFile: (sourcePath, destinationPath) =>
      detectFullDisk(fileSystem, fileSystem.copyFile(sourcePath, destinationPath)),
    moveFile: (sourcePath, destinationPath) =>
      detectFullDisk(fileSystem, fileSystem.moveFile(sourcePath, destinationPath)),
    async deletePath(path) {
      if (await fileSystem.exists(path)) {
        await fileSystem.unlink(path);
      }
    },
    computeSha256: path => fileSystem.hash(path, 'sha256'),
  };
}

function encodeBase64(content: string | Uint8Array): string {
  const bytes = typeof content === 'string' ? Buffer.from(content, 'utf8') : Buffer.from(content);
  return bytes.toString('base64');
}
