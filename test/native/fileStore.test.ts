import { getErrorCode } from '@/domain/appError';
import { createFileStore } from '@/platform/native/fileStore';

import { createFakeFileSystem } from './fakeFileSystem';

function setUpFileStore() {
  const { files, fileSystem } = createFakeFileSystem({ '/cache/a': 'abc' });
  return { files, fileSystem, fileStore: createFileStore(fileSystem) };
}

test('writes a string as UTF-8', async () => {
  const { files, fileStore } = setUpFileStore();

  await fileStore.writeFile('/cache/b', 'N·m');

  expect(files.get('/cache/b')?.toString('hex')).toBe('4ec2b76d');
});

test('writes only the bytes of a subarray', async () => {
  const { files, fileStore } = setUpFileStore();

  await fileStore.writeFile('/cache/b', Uint8Array.of(1, 0xc0, 0xff, 4).subarray(1, 3));

  expect(files.get('/cache/b')?.toString('hex')).toBe('c0ff');
});

test.each([
  ['the remaining bytes near the end of the file', 1, 10, [0x62, 0x63]],
  ['no bytes at the end of the file', 3, 10, []],
  ['no bytes for length 0', 0, 0, []],
])('reads %s', async (_title, offset, length, expectedBytes) => {
  const { fileStore } = setUpFileStore();

  expect([...(await fileStore.readBytes('/cache/a', offset, length))]).toEqual(expectedBytes);
});

test('deleting an absent path succeeds', async () => {
  const { fileStore } = setUpFileStore();

  await expect(fileStore.deletePath('/cache/absent')).resolves.toBeUndefined();
});

test.each([
  ['storage_full', 4096],
  ['unexpected', 8_000_000_000],
])("maps iOS's generic write error to %s with %d bytes free", async (expectedCode, freeSpace) => {
  const { fileSystem, fileStore } = setUpFileStore();
  fileSystem.writeFile.mockRejectedValue(new Error('ENOENT: no such file or directory'));
  fileSystem.getFSInfo.mockResolvedValue({ freeSpace });

  expect(await fileStore.writeFile('/cache/b', 'text').catch(getErrorCode)).toBe(expectedCode);
});
