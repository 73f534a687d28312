import {
  convertPathToUrl,
  convertUrlToPath,
  createExternalFile,
} from '@/platform/native/externalFile';
import { createFileStore } from '@/platform/native/fileStore';

import { createFakeFileSystem } from './fakeFileSystem';

function setUpExternalFile(name: string) {
  const { files, fileSystem } = createFakeFileSystem({ 'content://mail/1': '{}' });
  const metadata = { name, byteCount: 2 };
  const file = createExternalFile(createFileStore(fileSystem), 'content://mail/1', metadata);
  return { files, fileSystem, file };
}

test('percent-encodes spaces, reserved characters and non-ASCII in a path', () => {
  expect(convertPathToUrl('/cache/Tür #2 50%.json')).toBe(
    'file:///cache/T%C3%BCr%20%232%2050%25.json',
  );
});

test('percent-decodes a file URL', () => {
  expect(convertUrlToPath('file:///Inbox/T%C3%BCr%20%232.json')).toBe('/Inbox/Tür #2.json');
});

test('leaves a content URI encoded', () => {
  expect(convertUrlToPath('content://files/primary%3Aa.json')).toBe(
    'content://files/primary%3Aa.json',
  );
});

test("keeps the sender's file name out of the cache path", async () => {
  const { file } = setUpExternalFile('../databases/snugpoint.sqlite');

  expect(await file.copyToCache()).toMatch(/^\/cache\/[\da-f-]{36}$/);
});

test('a failed copy leaves no partial file', async () => {
  const { files, fileSystem, file } = setUpExternalFile('a.json');
  fileSystem.copyFile.mockImplementation(async (_sourcePath, destinationPath) => {
    files.set(destinationPath, Buffer.from('{'));
    throw new Error('EPIPE');
  });

  await expect(file.copyToCache()).rejects.toThrow('EPIPE');

  expect([...files.keys()]).toEqual(['content://mail/1']);
});
