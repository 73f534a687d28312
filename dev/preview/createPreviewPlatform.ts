import type { NetworkMonitor } from '@/platform/device';
import type { Platform } from '@/platform/platform';
import { createRemoteCloud } from '@/platform/remoteCloud';
import type { UsbSerial } from '@/platform/usbSerial';
import { SampleAttachments } from '@dev/firmware/SampleAttachments';
import type { MemoryFileStore } from '@dev/platform/MemoryFileStore';
import { createMemoryZipArchiver } from '@dev/platform/memoryZipArchiver';
import type { SqlJsDatabase } from '@dev/platform/SqlJsDatabase';

import { version } from '../../package.json';
import { datePicker } from './browserDatePicker';
import {
  createFileDownloader,
  createFilePicker,
  createIncomingFiles,
  createShareSheet,
} from './browserFiles';
import {
  createKeyValueStore,
  createSecureStore,
  loadDatabase,
  loadFileStore,
} from './browserStorage';
import type { PreviewStorage } from './PreviewStorage';

export interface PreviewPlatform extends Platform {
  database: SqlJsDatabase;
  fileStore: MemoryFileStore;
  incomingFiles: SampleAttachments;
}

const networkMonitor: NetworkMonitor = {
  isConnected: async () => navigator.onLine,
  onConnectionChanged(listener) {
    const controller = new AbortController();
    window.addEventListener('online', () => listener(true), { signal: controller.signal });
    window.addEventListener('offline', () => listener(false), { signal: controller.signal });
    return () => controller.abort();
  },
};

/** Browser stand-ins for a phone. Without `usbSerial`, the phone is an iPhone. */
export async function createPreviewPlatform(
  storage: PreviewStorage,
  usbSerial: UsbSerial | null,
): Promise<PreviewPlatform> {
  const [database, fileStore] = await Promise.all([loadDatabase(storage), loadFileStore(storage)]);
  return {
    usbSerial,
    database,
    openDatabase: async () => database,
    keyValueStore: createKeyValueStore(storage),
    secureStore: createSecureStore(storage),
    fileStore,
    fileDownloader: createFileDownloader(fileStore),
    filePicker: createFilePicker(fileStore),
    incomingFiles: new SampleAttachments(createIncomingFiles(fileStore), fileStore),
    zipArchiver: createMemoryZipArchiver(fileStore),
    shareSheet: createShareSheet(fileStore),
    datePicker,
    keepAwake: { activate() {}, deactivate() {} },
    networkMonitor,
    deviceInfo: {
      appVersion: version,
      buildNumber: '1',
      deviceModel: 'Browser preview',
      systemName: usbSerial ? 'Android' : 'iOS',
      systemVersion: '16',
      getLanguageTags: () => [...navigator.languages],
    },
    cloud: createRemoteCloud(`${location.origin}/api`),
  };
}
