import { saveUpgradeJob } from '@/database/firmwareRepository';
import { AppError, getErrorCode, isLinkError } from '@/domain/appError';
import { addUpgradeChanges, getUpgradeBaseline } from '@/domain/firmware/upgradeChanges';
import { createJobDetail, type UpgradeJob } from '@/domain/firmware/upgradeJob';
import { verifyWrite } from '@/domain/verifyWrite';
import { sendImage } from '@/protocol/sendImage';
import type { ToolClient } from '@/protocol/ToolClient';
import { takeSnapshot } from '@/services/clone/takeSnapshot';
import type { ServiceContext } from '@/services/ServiceContext';
import type { UpdateDetail } from '@/services/ToolWriteService';

import { rebootTool } from './rebootTool';
import { openImage } from './storedImage';
import type { UpgradeProgress } from './upgradeState';

/** Progress is shown and stored at most this often. */
const PROGRESS_INTERVAL_MS = 250;

/** One audited attempt at an upgrade, from the snapshot to the version check after the reboot. */
export class UpgradeAttempt {
  constructor(
    private readonly context: ServiceContext,
    public job: UpgradeJob,
    private readonly onProgress: (progress: UpgradeProgress) => void,
  ) {}

  runUpgrade(): Promise<void> {
    this.reportStage('preparing');
    return this.context.toolWriteService.runAuditedWrite({
      toolSerial: this.job.toolSerial,
      detail: createJobDetail(this.job),
      send: async (client, updateDetail) => {
        const bootloader = await this.storeImageOnTool(client, updateDetail);
        await this.activateImage(bootloader, updateDetail);
      },
    });
  }

  /** Nothing is installed yet, so even a lost link is a definite failure. */
  private async storeImageOnTool(
    client: ToolClient,
    updateDetail: UpdateDetail,
  ): Promise<ToolClient> {
    try {
      const bootloader =
        client.info.mode === 'bootloader' ? client : await this.enterBootloader(client);
      await this.saveProgress(updateDetail);
      await this.transferImage(bootloader, updateDetail);
      this.reportStage('verifying');
      await bootloader.sendWrite('verify_firmware', {});
      // After an app restart, only a stored 100% lets the new version count as this attempt's.
      await this.saveProgress(updateDetail);
      return bootloader;
    } catch (error) {
      // The audit entry takes this detail even if the pending row cannot.
      await updateDetail(createJobDetail(this.job)).catch(() => undefined);
      throw createTransferError(error);
    }
  }

  private async enterBootloader(client: ToolClient): Promise<ToolClient> {
    const { connectionService, database } = this.context;
    const tool = await connectionService.refreshTool(this.job.toolSerial);
    const snapshotId = await takeSnapshot(this.context, tool);
    this.job = { ...this.job, snapshotId, baseline: getUpgradeBaseline(tool) };
    await saveUpgradeJob(database, this.job);
    this.reportStage('entering_bootloader');
    return rebootTool(connectionService, client, 'enter_bootloader');
  }

  private async transferImage(client: ToolClient, updateDetail: UpdateDetail): Promise<void> {
    const { version, imageLength, imageSha256 } = this.job.file;
    this.reportStage('erasing');
    const header = { version, imageLength, imageSha256 };
    const { offset: startOffset } = await client.sendWrite('begin_firmware', header);
    this.job = { ...this.job, sentByteCount: startOffset };
    this.reportStage('sending');

    const startTime = Date.now();
    let reportTime = startTime;
    const onProgress = (sentByteCount: number): void => {
      this.job = { ...this.job, sentByteCount };
      if (Date.now() - reportTime >= PROGRESS_INTERVAL_MS) {
        reportTime = Date.now();
        const bytesPerMs = (sentByteCount - startOffset) / (reportTime - startTime);
        const remainingMs = bytesPerMs > 0 ? (imageLength - sentByteCount) / bytesPerMs : null;
        this.reportStage('sending', remainingMs);
        // Resume does not depend on this figure, so the transfer neither waits nor fails for it.
        this.saveProgress(updateDetail).catch(() => undefined);
      }
    };
    const image = openImage(this.context.platform.fileStore, this.job.file);
    await sendImage({ client, image, onProgress }, startOffset);
  }

  private async activateImage(bootloader: ToolClient, updateDetail: UpdateDetail): Promise<void> {
    const { connectionService } = this.context;
    this.reportStage('rebooting');
    const { info } = await rebootTool(connectionService, bootloader, 'activate_firmware').catch(
      throwActivationError,
    );
    if (info.mode === 'application') {
      const tool = await connectionService.refreshTool(info.serial);
      const detail = addUpgradeChanges(createJobDetail(this.job), tool);
      await updateDetail(detail);
      if (verifyWrite(detail, tool)) {
        return;
      }
    }
    const message = `The tool started its ${info.mode} with version ${info.firmwareVersion}`;
    throw new AppError('upgrade_not_installed', message);
  }

  private async saveProgress(updateDetail: UpdateDetail): Promise<void> {
    await Promise.all([
      updateDetail(createJobDetail(this.job)),
      saveUpgradeJob(this.context.database, this.job),
    ]);
  }

  private reportStage(stage: UpgradeProgress['stage'], remainingMs: number | null = null): void {
    this.onProgress({ stage, job: this.job, remainingMs });
  }
}

function createTransferError(cause: unknown): AppError {
  const causeCode = getErrorCode(cause);
  const linkCode = causeCode === 'tool_not_responding' ? 'upgrade_stalled' : 'upgrade_interrupted';
  const message = `The upgrade stopped before activation with ${causeCode}`;
  return new AppError(isLinkError(cause) ? linkCode : causeCode, message, { cause });
}

/** These two are not link errors, but they too leave the rebooted tool unread. */
function throwActivationError(cause: unknown): never {
  const causeCode = getErrorCode(cause);
  if (causeCode === 'permission_denied' || causeCode === 'serial_mismatch') {
    throw new AppError('not_confirmed', `The reboot ended with ${causeCode}`, { cause });
  }
  throw cause;
}
