import { createNanoEvents } from 'nanoevents';

import type { ExternalFile, FileStore, IncomingFiles } from '@/platform/files';
import type { Unsubscribe } from '@/platform/unsubscribe';
import { createExternalFile } from '@dev/platform/memoryExternalFile';

import { buildPackage, type PackageOptions } from './buildPackage';

/** Passes on the system's incoming files, and adds sample packages as if opened from email. */
export class SampleAttachments implements IncomingFiles {
  private readonly events = createNanoEvents<{ fileOpened(file: ExternalFile): void }>();

  constructor(
    private readonly systemFiles: IncomingFiles,
    private readonly fileStore: FileStore,
  ) {}

  onFileOpened(listener: (file: ExternalFile) => void): Unsubscribe {
    const subscriptions = [
      this.systemFiles.onFileOpened(listener),
      this.events.on('fileOpened', listener),
    ];
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }

  openPackage(options: PackageOptions): void {
    const { fileName, bytes } = buildPackage(options);
    this.events.emit('fileOpened', createExternalFile(this.fileStore, fileName, bytes));
  }
}
