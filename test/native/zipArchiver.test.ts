import { createFileStore } from '@/platform/native/fileStore';
import { createZipArchiver, type ZipLibrary } from '@/platform/native/zipArchiver';

import { createFakeFileSystem } from './fakeFileSystem';

const RUNNING_EXTRACTION = new Promise(() => {});

/** The archive declares 1,000 bytes. Each check of the output reads the next of `outputSizes`. */
async function extractArchive(outputSizes: number[], unzip: () => Promise<unknown>) {
  const { files, fileSystem } = createFakeFileSystem({ '/cache/a.zip': 'PK' });
  outputSizes.forEach(size => fileSystem.readDir.mockResolvedValueOnce([{ size }]));
  const zipLibrary = { listContents: async () => [{ size: 1000 }], unzip, cancel: jest.fn() };
  const zipArchiver = createZipArchiver(
    zipLibrary as unknown as ZipLibrary,
    fileSystem,
    createFileStore(fileSystem),
  );
  const [outcome] = await Promise.allSettled([
    zipArchiver.extractArchive('/cache/a.zip', '/cache/output'),
    jest.advanceTimersByTimeAsync(1000),
  ]);
  return { outcome, files, zipLibrary };
}

test('waits for a slow extraction that stays within the declared size', async () => {
  const unzip = () => new Promise<void>(resolve => setTimeout(resolve, 250));

  const { outcome } = await extractArchive([400, 800, 1000], unzip);

  expect(outcome.status).toBe('fulfilled');
});

test('rejects with the error of a failed extraction', async () => {
  const { outcome } = await extractArchive([], () => Promise.reject(new Error('CRC mismatch')));

  expect(outcome).toMatchObject({ reason: { message: 'CRC mismatch' } });
});

test.each([
  ['running', RUNNING_EXTRACTION],
  ['finished', Promise.resolve()],
])('rejects a %s extraction that exceeds the declared size', async (_state, extraction) => {
  const { outcome } = await extractArchive([1001], () => extraction);

  expect(outcome).toMatchObject({
    reason: { message: '/cache/a.zip exceeds its declared size of 1000 bytes' },
  });
});

test('stops an oversized extraction on iOS by cancelling it', async () => {
  const { zipLibrary } = await extractArchive([900, 1001], () => RUNNING_EXTRACTION);

  expect(zipLibrary.cancel).toHaveBeenCalledTimes(1);
});

test('stops an oversized extraction on Android by truncating the archive', async () => {
  const { files } = await extractArchive([900, 1001], () => RUNNING_EXTRACTION);

  expect(files.get('/cache/a.zip')).toHaveLength(0);
});
