import type { AppErrorCode } from './appError';
import type { GeneralSetup, ToolConfiguration, WifiSettings } from './configuration';
import type { Pset, SlottedPset } from './pset';

export const AUDIT_ACTIONS = [
  'write_pset',
  'write_setup',
  'restore',
  'reset',
  'calibrate',
  'upgrade',
  'wifi',
] as const;
export type AuditAction = (typeof AUDIT_ACTIONS)[number];

/**
 * What a write was meant to change. It holds no secrets, and enough to check the write against
 * the tool even after an app restart.
 */
export type AuditDetail =
  | { kind: 'write_pset'; slot: number; previous: Pset | null; next: Pset }
  | { kind: 'clear_slot'; slot: number; previous: Pset }
  | { kind: 'set_active_slot'; previousSlot: number | null; slot: number; psetName: string }
  | { kind: 'write_setup'; previous: GeneralSetup; next: GeneralSetup }
  | { kind: 'set_clock'; previousOffsetMs: number }
  | { kind: 'unlock' }
  | { kind: 'record_service'; servicedAt: number; cyclesSinceService: number }
  | {
      kind: 'write_wifi';
      previous: WifiSettings | null;
      next: WifiSettings;
      previousWifiRevision: number;
    }
  | {
      kind: 'restore';
      /** Null if the source was an automatic snapshot. */
      backupName: string | null;
      sourceSerial: string;
      sourceCreatedAt: number;
      previous: ToolConfiguration;
      next: ToolConfiguration;
      previousConfigurationRevision: number;
      /** Null if the tool kept its Wi-Fi settings and password. */
      restoredWifi: WifiSettings | null;
    }
  | { kind: 'reset'; previous: ToolConfiguration }
  | {
      kind: 'calibrate';
      runId: string;
      previousFactor: number;
      newFactor: number;
      calibratedAt: number;
      controllerSerial: string | null;
    }
  | {
      kind: 'upgrade';
      previousVersion: string;
      version: string;
      imageSha256: string;
      /** The share of the image that the tool had acknowledged when the attempt ended. */
      sentPercent: number;
      /** What the tool held before the upgrade, if the app could read it. */
      baseline?: { psets: SlottedPset[]; calibrationFactor: number } | null;
      /** What differed from `baseline` after the reboot. */
      changedSlots: number[];
      factorChange: { previous: number; next: number } | null;
    };

export interface WriteAttempt {
  id: string;
  toolSerial: string;
  detail: AuditDetail;
  technicianName: string | null;
  at: number;
}

export interface AuditEntry extends WriteAttempt {
  action: AuditAction;
  result: 'ok' | 'fail';
  /** Null if `result` is ok. */
  failureCode: AppErrorCode | null;
  /** The `not_confirmed` entry whose real outcome this entry records. */
  linkedEntryId: string | null;
}

const ACTION_BY_KIND: Record<AuditDetail['kind'], AuditAction> = {
  write_pset: 'write_pset',
  clear_slot: 'write_pset',
  set_active_slot: 'write_pset',
  write_setup: 'write_setup',
  set_clock: 'write_setup',
  unlock: 'write_setup',
  record_service: 'write_setup',
  write_wifi: 'wifi',
  restore: 'restore',
  reset: 'reset',
  calibrate: 'calibrate',
  upgrade: 'upgrade',
};

export function createAuditEntry(
  attempt: WriteAttempt,
  failureCode: AppErrorCode | null,
  linkedEntryId: string | null = null,
): AuditEntry {
  return {
    ...attempt,
    action: ACTION_BY_KIND[attempt.detail.kind],
    result: failureCode === null ? 'ok' : 'fail',
    failureCode,
    linkedEntryId,
  };
}

/** True for an upgrade after which a Pset or the calibration factor differed. */
export function hasUpgradeSideEffects(detail: AuditDetail): boolean {
  return (
    detail.kind === 'upgrade' && (detail.changedSlots.length > 0 || detail.factorChange !== null)
  );
}
