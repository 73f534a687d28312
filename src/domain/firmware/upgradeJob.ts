import type { ToolInfo } from '@/domain/tool';

import type { FirmwareFile, FirmwareManifest } from './firmwarePackage';
import type { UpgradeBaseline, UpgradeDetail } from './upgradeChanges';

/** An upgrade of one tool. It stays stored until that tool runs its application again. */
export interface UpgradeJob {
  toolSerial: string;
  file: FirmwareFile;
  previousVersion: string;
  /** For display only: Resume starts at the offset that the tool reports. */
  sentByteCount: number;
  /** `snapshotId` and `baseline` are null if this phone first met the tool in its bootloader. */
  snapshotId: string | null;
  baseline: UpgradeBaseline | null;
}

/** A job that replaces an unfinished one inherits its record of the tool before the upgrade. */
export function createUpgradeJob(
  info: ToolInfo,
  file: FirmwareFile,
  unfinishedJob?: UpgradeJob,
): UpgradeJob {
  return {
    toolSerial: info.serial,
    file,
    previousVersion: info.firmwareVersion,
    sentByteCount: 0,
    snapshotId: unfinishedJob?.snapshotId ?? null,
    baseline: unfinishedJob?.baseline ?? null,
  };
}

export function isImageSent({ sentByteCount, file }: UpgradeJob): boolean {
  return sentByteCount === file.imageLength;
}

/** Rounds down, so that 100 means every byte. */
export function getSentPercent({ sentByteCount, file }: UpgradeJob): number {
  return Math.floor((sentByteCount * 100) / file.imageLength);
}

/** The detail of an attempt that has sent nothing. */
export function createUpgradeDetail(
  previousVersion: string,
  { version, imageSha256 }: FirmwareManifest,
): UpgradeDetail {
  return {
    kind: 'upgrade',
    previousVersion,
    version,
    imageSha256,
    sentPercent: 0,
    changedSlots: [],
    factorChange: null,
  };
}

export function createJobDetail(job: UpgradeJob): UpgradeDetail {
  return {
    ...createUpgradeDetail(job.previousVersion, job.file),
    sentPercent: getSentPercent(job),
    baseline: job.baseline,
  };
}
