import axios from 'axios';

import type {
  ExternalFile,
  FileDownloader,
  FilePicker,
  IncomingFiles,
  ShareSheet,
} from '@/platform/files';
import { createExternalFile } from '@dev/platform/memoryExternalFile';
import { getFileName, type MemoryFileStore } from '@dev/platform/MemoryFileStore';

/** Sharing a file downloads it. */
export function createShareSheet(fileStore: MemoryFileStore): ShareSheet {
  return {
    async shareFile({ path, mimeType }) {
      const link = document.createElement('a');
      const content = new Uint8Array(fileStore.readFile(path));
      link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
      link.download = getFileName(path);
      link.click();
    },
  };
}

export function createFilePicker(fileStore: MemoryFileStore): FilePicker {
  return {
    async pickFile() {
      const input = document.createElement('input');
      input.type = 'file';
      await new Promise(resolve => {
        input.addEventListener('change', resolve);
        input.addEventListener('cancel', resolve);
        input.click();
      });
      const file = input.files?.[0];
      return file ? readBrowserFile(fileStore, file) : null;
    },
  };
}

/** Dropping a file on the page stands in for opening an email attachment. */
export function createIncomingFiles(fileStore: MemoryFileStore): IncomingFiles {
  return {
    onFileOpened(listener) {
      async function handleDrop(event: DragEvent): Promise<void> {
        event.preventDefault();
        const file = event.dataTransfer?.files[0];
        if (file) {
          listener(await readBrowserFile(fileStore, file));
        }
      }
      const controller = new AbortController();
      const options = { signal: controller.signal };
      window.addEventListener('dragover', event => event.preventDefault(), options);
      window.addEventListener('drop', handleDrop, options);
      return () => controller.abort();
    },
  };
}

export function createFileDownloader(fileStore: MemoryFileStore): FileDownloader {
  return {
    async downloadFile({ url, headers, destinationPath, timeoutMs, signal, onProgress }) {
      const response = await axios.get<ArrayBuffer>(url, {
        headers,
        signal,
        timeout: timeoutMs,
        responseType: 'arraybuffer',
        validateStatus: null,
        onDownloadProgress: ({ loaded, total }) => onProgress(loaded, total ?? null),
      });
      await fileStore.writeFile(destinationPath, new Uint8Array(response.data));
      return { statusCode: response.status };
    },
  };
}

async function readBrowserFile(fileStore: MemoryFileStore, file: File): Promise<ExternalFile> {
  return createExternalFile(fileStore, file.name, new Uint8Array(await file.arrayBuffer()));
}
