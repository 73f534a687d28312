import type { AppErrorCode } from '@/domain/appError';
import type { UpgradeChanges } from '@/domain/firmware/upgradeChanges';
import type { UpgradeCheck } from '@/domain/firmware/upgradeCheck';
import type { UpgradeJob } from '@/domain/firmware/upgradeJob';

export interface UpgradeProgress {
  stage: 'preparing' | 'entering_bootloader' | 'erasing' | 'sending' | 'verifying' | 'rebooting';
  job: UpgradeJob;
  /** Null except while sending at a known rate. */
  remainingMs: number | null;
}

export interface CheckedUpgrade {
  job: UpgradeJob;
  check: UpgradeCheck;
}

export type UpgradeState =
  | { phase: 'idle' }
  /** A file is chosen. `check` says whether it may be sent. */
  | ({ phase: 'checked' } & CheckedUpgrade)
  | ({ phase: 'running' } & CheckedUpgrade & UpgradeProgress)
  /** The tool is in its bootloader, and `job` can be resumed. `failureCode` is null after a reconnection. */
  | ({ phase: 'interrupted'; failureCode: AppErrorCode | null } & CheckedUpgrade)
  | { phase: 'succeeded'; job: UpgradeJob; changes: UpgradeChanges }
  | { phase: 'failed'; job: UpgradeJob; failureCode: AppErrorCode };
