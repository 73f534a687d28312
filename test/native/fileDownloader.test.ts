import { createFileDownloader } from '@/platform/native/fileDownloader';

import { createFakeFileSystem } from './fakeFileSystem';

function startDownload({
  nativeResult = new Promise<unknown>(() => {}),
  controller = new AbortController(),
} = {}) {
  const { fileSystem } = createFakeFileSystem();
  fileSystem.downloadFile.mockReturnValue({ jobId: 7, promise: nativeResult });
  const onProgress = jest.fn();
  const download = createFileDownloader(fileSystem).downloadFile({
    url: 'https://snugpoint.invalid/firmware/1.zip',
    headers: {},
    destinationPath: '/cache/1.zip',
    timeoutMs: 15_000,
    signal: controller.signal,
    onProgress,
  });
  const nativeOptions = fileSystem.downloadFile.mock.lastCall?.[0];
  return { download, controller, fileSystem, nativeOptions, onProgress };
}

test('resolves with an HTTP error status', async () => {
  const { download } = startDownload({ nativeResult: Promise.resolve({ statusCode: 401 }) });

  await expect(download).resolves.toEqual({ statusCode: 401 });
});

test('resolves with the status of an empty error reply, which Android rejects', async () => {
  const nativeResult = Promise.reject(new Error('Stream closed'));
  const { download, nativeOptions } = startDownload({ nativeResult });

  nativeOptions.begin({ statusCode: 401 });

  await expect(download).resolves.toEqual({ statusCode: 401 });
});

test('rejects if the transfer fails after a successful status', async () => {
  const nativeResult = Promise.reject(new Error('unexpected end of stream'));
  const { download, nativeOptions } = startDownload({ nativeResult });

  nativeOptions.begin({ statusCode: 200 });

  await expect(download).rejects.toThrow('unexpected end of stream');
});

test('rejects on a network failure', async () => {
  const { download } = startDownload({ nativeResult: Promise.reject(new Error('timeout')) });

  await expect(download).rejects.toThrow('timeout');
});

test('rejects when iOS suspends the download as resumable', async () => {
  const { download, nativeOptions } = startDownload();

  nativeOptions.resumable();

  await expect(download).rejects.toThrow('was interrupted');
});

test('reports an unknown length as null', () => {
  const { nativeOptions, onProgress } = startDownload();

  nativeOptions.progress({ bytesWritten: 8192, contentLength: -1 });

  expect(onProgress).toHaveBeenCalledWith(8192, null);
});

test('an abort stops the job without waiting for it', async () => {
  const { download, controller, fileSystem } = startDownload();

  controller.abort();

  await expect(download).rejects.toThrow('was aborted');
  expect(fileSystem.stopDownload).toHaveBeenCalledWith(7);
});

test('starts no job if the signal is already aborted', async () => {
  const controller = new AbortController();
  controller.abort();

  const { download, fileSystem } = startDownload({ controller });

  await expect(download).rejects.toThrow('was aborted');
  expect(fileSystem.downloadFile).not.toHaveBeenCalled();
});
