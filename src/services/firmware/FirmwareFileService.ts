import { Mutex } from 'async-mutex';
import { v4 as createUuid } from 'uuid';

import { getFirmwareListing } from '@/database/firmwareListingRepository';
import {
  deleteFirmwareFile,
  listFirmwareFiles,
  listUpgradeJobs,
  saveFirmwareFile,
} from '@/database/firmwareRepository';
import { AppError } from '@/domain/appError';
import { type FirmwareOption, mergeFirmwareOptions } from '@/domain/firmware/firmwareOption';
import { checkPackageSize, type FirmwareFile } from '@/domain/firmware/firmwarePackage';
import { copyToCache } from '@/services/externalFiles';
import type { ServiceContext } from '@/services/ServiceContext';

import { extractPackage } from './extractPackage';
import { getImagePath, isImageIntact } from './storedImage';

/** Keeps checked firmware images on the phone. */
export class FirmwareFileService {
  /** Imports share one extraction directory, so an app that was killed leaves at most one behind. */
  private readonly importMutex = new Mutex();

  constructor(private readonly context: ServiceContext) {
    // `listOptions` includes the listing, which a sync replaces.
    context.events.on('recordsChanged', topic => {
      if (topic === 'catalogues') {
        context.events.emit('recordsChanged', 'firmware');
      }
    });
  }

  async listOptions(): Promise<FirmwareOption[]> {
    const { database } = this.context;
    return mergeFirmwareOptions(
      await getFirmwareListing(database),
      await listFirmwareFiles(database),
    );
  }

  /** Resolves to the path of the chosen file's cached copy, or to null if the user cancels. */
  async pickPackage(): Promise<string | null> {
    const externalFile = await this.context.platform.filePicker.pickFile();
    if (!externalFile) {
      return null;
    }
    checkPackageSize(externalFile.byteCount ?? 0);
    return copyToCache(externalFile);
  }

  /** Checks and stores the package. One that is already stored keeps its ID. */
  importPackage(packagePath: string, source: FirmwareFile['source']): Promise<FirmwareFile> {
    const { platform, database } = this.context;
    const outputDirectory = `${platform.fileStore.cacheDirectory}/firmware-extraction`;
    return this.importMutex.runExclusive(async () => {
      try {
        const { manifest, imagePath } = await extractPackage(
          platform,
          packagePath,
          outputDirectory,
        );
        const sha256 = await platform.fileStore.computeSha256(packagePath);
        const files = await listFirmwareFiles(database);
        const id = files.find(file => file.sha256 === sha256)?.id ?? createUuid();
        const file = { ...manifest, id, source, sha256, path: `firmware/${sha256}.bin` };
        await this.storeFile(file, imagePath);
        return file;
      } finally {
        await platform.fileStore.deletePath(outputDirectory);
      }
    });
  }

  async deleteFile(file: FirmwareFile): Promise<void> {
    const { platform, database, events } = this.context;
    const job = (await listUpgradeJobs(database)).find(candidate => candidate.file.id === file.id);
    if (job) {
      throw new AppError('firmware_in_use', `The upgrade of ${job.toolSerial} needs ${file.path}`);
    }
    await deleteFirmwareFile(database, file.id);
    await platform.fileStore.deletePath(getImagePath(platform.fileStore, file));
    events.emit('recordsChanged', 'firmware');
  }

  private async storeFile(file: FirmwareFile, extractedPath: string): Promise<void> {
    const { database, events } = this.context;
    const { fileStore } = this.context.platform;
    // An intact image stays in place, because a running upgrade may be reading it.
    if (!(await isImageIntact(fileStore, file))) {
      const imagePath = getImagePath(fileStore, file);
      await fileStore.createDirectory(`${fileStore.documentDirectory}/firmware`);
      await fileStore.deletePath(imagePath);
      await fileStore.moveFile(extractedPath, imagePath);
    }
    await saveFirmwareFile(database, file);
    events.emit('recordsChanged', 'firmware');
  }
}
