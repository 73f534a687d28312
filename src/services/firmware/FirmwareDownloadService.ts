import { HttpStatusCode } from 'axios';
import { v4 as createUuid } from 'uuid';
import { createStore } from 'zustand/vanilla';

import { REQUEST_TIMEOUT_MS } from '@/api/ApiClient';
import { AppError, getErrorCode } from '@/domain/appError';
import type { ListedFirmware } from '@/domain/catalogue';
import {
  checkPackageSize,
  type FirmwareFile,
  MAX_PACKAGE_BYTE_COUNT,
} from '@/domain/firmware/firmwarePackage';
import type { AccountService } from '@/services/cloud/AccountService';
import type { ServiceContext } from '@/services/ServiceContext';
import { runInBackground } from '@/services/serviceEvents';

import type { FirmwareFileService } from './FirmwareFileService';

/** Downloads listed packages. Only a complete one with the listed SHA-256 is kept. */
export class FirmwareDownloadService {
  /** The progress of each running download, from 0 to 1, by the package's SHA-256. */
  readonly store = createStore<Partial<Record<string, number>>>(() => ({}));
  private readonly abortControllers = new Map<string, AbortController>();
  private readonly downloadDirectory: string;

  constructor(
    private readonly context: ServiceContext,
    private readonly accountService: AccountService,
    private readonly fileService: FirmwareFileService,
  ) {
    const { fileStore } = context.platform;
    this.downloadDirectory = `${fileStore.cacheDirectory}/firmware-downloads`;
    // Discards the downloads that were running when the app last ended.
    runInBackground(context.events, fileStore.deletePath(this.downloadDirectory));
  }

  async downloadPackage(listedFirmware: ListedFirmware): Promise<FirmwareFile> {
    const { fileStore } = this.context.platform;
    const { sha256, url } = listedFirmware;
    const packagePath = `${this.downloadDirectory}/${createUuid()}.zip`;
    const abortController = new AbortController();
    this.abortControllers.set(sha256, abortController);
    this.store.setState({ [sha256]: 0 });
    try {
      await this.checkServerAccess(url);
      await fileStore.createDirectory(this.downloadDirectory);
      const statusCode = await this.fetchFile(listedFirmware, packagePath, abortController);
      this.checkStatusCode(url, statusCode);
      if ((await fileStore.computeSha256(packagePath)) !== sha256) {
        throw new AppError('firmware_corrupt', `The SHA-256 of ${url} is not the listed ${sha256}`);
      }
      return await this.fileService.importPackage(packagePath, 'cloud');
    } finally {
      this.abortControllers.delete(sha256);
      this.store.setState({ [sha256]: undefined });
      await fileStore.deletePath(packagePath);
    }
  }

  cancelDownload(sha256: string): void {
    this.abortControllers.get(sha256)?.abort();
  }

  private async checkServerAccess(url: string): Promise<void> {
    if (this.accountService.store.getState().accessToken === null) {
      throw new AppError('session_expired', `No access token for the download of ${url}`);
    }
    if (!(await this.context.platform.networkMonitor.isConnected())) {
      throw new AppError('offline', `No network for the download of ${url}`);
    }
  }

  /** Resolves to the HTTP status code. */
  private async fetchFile(
    { url, sha256 }: ListedFirmware,
    destinationPath: string,
    abortController: AbortController,
  ): Promise<number> {
    let knownByteCount = 0;
    try {
      const { statusCode } = await this.context.platform.fileDownloader.downloadFile({
        url,
        destinationPath,
        headers: this.accountService.getAuthorizationHeaders(url),
        timeoutMs: REQUEST_TIMEOUT_MS,
        signal: abortController.signal,
        onProgress: (receivedByteCount, totalByteCount) => {
          knownByteCount = totalByteCount ?? receivedByteCount;
          if (knownByteCount > MAX_PACKAGE_BYTE_COUNT) {
            abortController.abort();
          }
          if (totalByteCount && !abortController.signal.aborted) {
            this.store.setState({ [sha256]: receivedByteCount / totalByteCount });
          }
        },
      });
      return statusCode;
    } catch (cause) {
      checkPackageSize(knownByteCount);
      if (getErrorCode(cause) === 'storage_full') {
        throw cause;
      }
      const code = abortController.signal.aborted ? 'cancelled' : 'server_unreachable';
      throw new AppError(code, `The download of ${url} stopped: ${cause}`);
    }
  }

  private checkStatusCode(url: string, statusCode: number): void {
    const message = `The download's status is ${statusCode}, expected ${HttpStatusCode.Ok}`;
    // A 401 from another origin, which received no token, says nothing about the session.
    const wasTokenSent = 'Authorization' in this.accountService.getAuthorizationHeaders(url);
    if (statusCode === HttpStatusCode.Unauthorized && wasTokenSent) {
      this.accountService.expireSession();
      throw new AppError('session_expired', message);
    }
    if (statusCode !== HttpStatusCode.Ok) {
      throw new AppError('server_error', message);
    }
  }
}
