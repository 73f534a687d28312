import type { FileSystem } from '@/platform/native/fileSystem';

/** The parts of react-native-fs that the adapters call, with the failures of its native code. */
export function createFakeFileSystem(initialFiles: Record<string, string> = {}) {
  const files = new Map(
    Object.entries(initialFiles).map(([path, text]) => [path, Buffer.from(text)]),
  );

  function getFile(path: string) {
    const content = files.get(path);
    if (!content) {
      throw new Error(`ENOENT: no such file or directory, open '${path}'`);
    }
    return content;
  }

  const fileSystem = {
    CachesDirectoryPath: '/cache',
    getFSInfo: jest.fn(async () => ({ freeSpace: 8_000_000_000 })),
    exists: async (path: string) => files.has(path),
    stat: async (path: string) => ({ size: getFile(path).length }),
    async read(path: string, length: number, position: number) {
      if (position >= getFile(path).length) {
        throw new Error('Negative byte count');
      }
      const end = length === 0 ? undefined : position + length;
      return getFile(path).subarray(position, end).toString('base64');
    },
    writeFile: jest.fn(async (path: string, base64: string) => {
      files.set(path, Buffer.from(base64, 'base64'));
    }),
    copyFile: jest.fn(async (sourcePath: string, destinationPath: string) => {
      files.set(destinationPath, getFile(sourcePath));
    }),
    async moveFile(sourcePath: string, destinationPath: string) {
      files.set(destinationPath, getFile(sourcePath));
      files.delete(sourcePath);
    },
    async unlink(path: string) {
      getFile(path);
      files.delete(path);
    },
    mkdir: jest.fn(),
    readDir: jest.fn(),
    downloadFile: jest.fn(),
    stopDownload: jest.fn(),
  };
  return { files, fileSystem: fileSystem as typeof fileSystem & FileSystem };
}
