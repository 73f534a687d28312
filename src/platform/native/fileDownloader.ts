import { HttpStatusCode } from 'axios';

import type { DownloadRequest, FileDownloader } from '@/platform/files';

import { detectFullDisk, type FileSystem } from './fileSystem';

const PROGRESS_INTERVAL_MS = 100;

export function createFileDownloader(fileSystem: FileSystem): FileDownloader {
  return { downloadFile: request => downloadFile(fileSystem, request) };
}

function downloadFile(
  fileSystem: FileSystem,
  { url, headers, destinationPath, timeoutMs, signal, onProgress }: DownloadRequest,
): Promise<{ statusCode: number }> {
  return new Promise((resolve, reject) => {
    const abortError = new Error(`Download of ${url} was aborted`);
    if (signal.aborted) {
      throw abortError;
    }

    const { jobId, promise: download } = fileSystem.downloadFile({
      fromUrl: url,
      toFile: destinationPath,
      headers,
      cacheable: false,
      connectionTimeout: timeoutMs,
      readTimeout: timeoutMs,
      // Android rejects an error reply that has no body, but reports its status here first.
      begin: ({ statusCode }) => {
        if (statusCode >= HttpStatusCode.MultipleChoices) {
          resolve({ statusCode });
        }
      },
      progressInterval: PROGRESS_INTERVAL_MS,
      progress: ({ bytesWritten, contentLength }) =>
        onProgress(bytesWritten, contentLength < 0 ? null : contentLength),
      // If iOS could resume after a network failure, the library calls this and never settles.
      resumable: () => reject(new Error(`Download of ${url} was interrupted`)),
    });

    // Android notices `stopDownload` only when the next chunk arrives, so reject without waiting.
    function abortDownload(): void {
      fileSystem.stopDownload(jobId);
      reject(abortError);
    }

    signal.addEventListener('abort', abortDownload);
    detectFullDisk(fileSystem, download.then(resolve))
      .catch(reject)
      .finally(() => signal.removeEventListener('abort', abortDownload));
  });
}
