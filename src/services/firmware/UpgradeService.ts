import { createStore } from 'zustand/vanilla';

import { getFirmwareListing } from '@/database/firmwareListingRepository';
import {
  deleteUpgradeJob,
  findUpgradeJob,
  listUpgradeJobs,
  saveUpgradeJob,
} from '@/database/firmwareRepository';
import { AppError, type AppErrorCode, getErrorCode } from '@/domain/appError';
import {
  CorruptImageError,
  type FirmwareFile,
  type FirmwareManifest,
} from '@/domain/firmware/firmwarePackage';
import { findUpgradeChanges } from '@/domain/firmware/upgradeChanges';
import { checkUpgrade, findBlockingFailure } from '@/domain/firmware/upgradeCheck';
import {
  createJobDetail,
  createUpgradeDetail,
  createUpgradeJob,
  isImageSent,
  type UpgradeJob,
} from '@/domain/firmware/upgradeJob';
import type { ToolInfo, ToolState } from '@/domain/tool';
import { verifyWrite } from '@/domain/verifyWrite';
import { getSessionInfo } from '@/services/ConnectionService';
import type { ServiceContext } from '@/services/ServiceContext';
import { runInBackground } from '@/services/serviceEvents';

import type { FirmwareFileService } from './FirmwareFileService';
import { isImageIntact } from './storedImage';
import { UpgradeAttempt } from './UpgradeAttempt';
import type { CheckedUpgrade, UpgradeState } from './upgradeState';

/** Takes an upgrade from a chosen file to its outcome. Each `info` is the tool that the user saw. */
export class UpgradeService {
  readonly store = createStore<UpgradeState>(() => ({ phase: 'idle' }));

  constructor(
    private readonly context: ServiceContext,
    private readonly fileService: FirmwareFileService,
  ) {
    const { connectionService, events } = context;
    connectionService.events.on('sessionEnded', () => this.resetState());
    connectionService.events.on('sessionStarted', (_client, tool) => {
      this.resetState();
      if (tool && !this.isRunning) {
        runInBackground(events, this.closeStoredJob(tool));
      }
    });
  }

  get isRunning(): boolean {
    return this.store.getState().phase === 'running';
  }

  listJobs(): Promise<UpgradeJob[]> {
    return listUpgradeJobs(this.context.database);
  }

  async deleteJob(toolSerial: string): Promise<void> {
    await deleteUpgradeJob(this.context.database, toolSerial);
    this.context.events.emit('recordsChanged', 'firmware');
  }

  /** Stores the package, deletes the cached copy, and selects the package if a tool is connected. */
  async openPackage(cachedPath: string): Promise<FirmwareFile> {
    const { connectionService, platform } = this.context;
    const info = this.isRunning ? null : getSessionInfo(connectionService.store.getState());
    try {
      const file = await this.fileService.importPackage(cachedPath, 'file');
      if (info) {
        await this.selectFile(info, file);
      }
      return file;
    } catch (error) {
      if (info && error instanceof CorruptImageError) {
        await this.recordRefusal(info, error.manifest, error.code);
      }
      throw error;
    } finally {
      await platform.fileStore.deletePath(cachedPath);
    }
  }

  /** Checks `file` against the tool, and audits a failed check. */
  async selectFile(info: ToolInfo, file: FirmwareFile): Promise<CheckedUpgrade> {
    const upgrade = await this.checkFile(info, file).catch(async (error: unknown) => {
      await this.recordRefusal(info, file, getErrorCode(error));
      throw error;
    });
    const failureCode = findBlockingFailure(upgrade.check);
    if (failureCode) {
      await this.recordRefusal(info, file, failureCode);
    }
    return upgrade;
  }

  /** Starts or resumes. Rejects if a check fails; any later outcome is in `store`. */
  async startUpgrade(info: ToolInfo, file: FirmwareFile): Promise<void> {
    const upgrade = await this.selectFile(info, file);
    const failureCode = findBlockingFailure(upgrade.check);
    if (failureCode) {
      throw new AppError(failureCode, `Cannot send version ${file.version} to ${info.serial}`);
    }
    if (this.isRunning) {
      await this.recordRefusal(info, file, 'upgrade_in_progress');
      throw new AppError('upgrade_in_progress', `An upgrade of ${info.serial} is running`);
    }
    await this.runAttempt(upgrade);
  }

  /** Offers the stored job, if there is one, of a tool that is in its bootloader. */
  async openRecovery(): Promise<void> {
    const info = getSessionInfo(this.context.connectionService.store.getState());
    const job = info && (await findUpgradeJob(this.context.database, info.serial));
    if (job && !this.isRunning) {
      await this.checkFile(info, job.file);
    }
  }

  /** Returns to the choice of a file. A running upgrade continues. */
  resetState(): void {
    if (!this.isRunning) {
      this.setState({ phase: 'idle' });
    }
  }

  private async checkFile({ serial }: ToolInfo, file: FirmwareFile): Promise<CheckedUpgrade> {
    const { connectionService, database, platform } = this.context;
    const storedJob = await findUpgradeJob(database, serial);
    const check = checkUpgrade({
      file,
      listing: await getFirmwareListing(database),
      isImageIntact: await isImageIntact(platform.fileStore, file),
      info: await connectionService.getClient(serial).readInfo(),
    });
    const isResumable = storedJob?.file.id === file.id;
    const job = isResumable ? storedJob : createUpgradeJob(check.info, file, storedJob);
    if (!this.isRunning) {
      this.setState(
        isResumable
          ? { phase: 'interrupted', job, check, failureCode: null }
          : { phase: 'checked', job, check },
      );
    }
    return { job, check };
  }

  private async runAttempt({ job, check }: CheckedUpgrade): Promise<void> {
    const attempt = new UpgradeAttempt(this.context, job, progress =>
      this.setState({ phase: 'running', check, ...progress }),
    );
    const releaseWakeLock = this.context.keepAwakeService.acquireWakeLock();
    const error = await attempt.runUpgrade().catch((failure: unknown) => failure);
    releaseWakeLock();

    const { phase, tool } = this.context.connectionService.store.getState();
    if (tool && (!error || phase === 'connected')) {
      await this.closeJob(attempt.job, tool, error ? getErrorCode(error) : null);
    } else {
      await this.suspendJob({ job: attempt.job, check }, error);
    }
  }

  /** The tool runs its application, so there is nothing left to resume. */
  private closeJob(
    job: UpgradeJob,
    tool: ToolState,
    failureCode: AppErrorCode | null,
  ): Promise<void> {
    this.setState(
      failureCode
        ? { phase: 'failed', job, failureCode }
        : { phase: 'succeeded', job, changes: findUpgradeChanges(job.baseline, tool) },
    );
    return this.deleteJob(job.toolSerial);
  }

  /** Closes a job whose end the app missed. One that was only partly sent has no outcome to show. */
  private async closeStoredJob(tool: ToolState): Promise<void> {
    const job = await findUpgradeJob(this.context.database, tool.info.serial);
    if (job && isImageSent(job)) {
      const isInstalled = verifyWrite(createJobDetail(job), tool);
      await this.closeJob(job, tool, isInstalled ? null : 'upgrade_not_installed');
    } else if (job) {
      await this.deleteJob(job.toolSerial);
    }
  }

  /** The tool is in its bootloader or out of reach, so the job is kept for Resume. */
  private async suspendJob(upgrade: CheckedUpgrade, error: unknown): Promise<void> {
    const { connectionService, database, events } = this.context;
    const failureCode = getErrorCode(error);
    const causeCode = getErrorCode((error instanceof Error && error.cause) || error);
    // The tool discards an image that fails its checksum.
    const sentByteCount = failureCode === 'image_invalid' ? 0 : upgrade.job.sentByteCount;
    const job = { ...upgrade.job, sentByteCount };

    if (connectionService.store.getState().phase === 'bootloader') {
      this.setState({ phase: 'interrupted', job, check: upgrade.check, failureCode });
    } else if (causeCode === 'reboot_timeout' || causeCode === 'serial_mismatch') {
      this.setState({ phase: 'failed', job, failureCode: causeCode });
    } else {
      // Connect explains every other lost link.
      this.setState({ phase: 'idle' });
    }
    await saveUpgradeJob(database, job).finally(() => events.emit('recordsChanged', 'firmware'));
  }

  private recordRefusal(
    info: ToolInfo,
    manifest: FirmwareManifest,
    failureCode: AppErrorCode,
  ): Promise<void> {
    const detail = createUpgradeDetail(info.firmwareVersion, manifest);
    return this.context.toolWriteService.recordRefusal(
      { toolSerial: info.serial, detail },
      failureCode,
    );
  }

  private setState(state: UpgradeState): void {
    this.store.setState(state, true);
  }
}
