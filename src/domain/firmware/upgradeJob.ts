import type { AppErrorCode } from '@/domain/appError';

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
  /** Why the latest attempt ended; null while it runs, or if the app itself ended. */
  failureCode: AppErrorCode | null;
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
