import { hashCanonicalJson } from './canonicalHash';
import type { ToolConfiguration } from './configuration';
import type { SlottedPset } from './pset';
import { type PsetIssue, validatePset } from './psetValidation';
import { getToolConfiguration, type ToolInfo, type ToolState } from './tool';
import { compareVersions } from './version';

export const MAX_BACKUP_NAME_LENGTH = 60;
export const MAX_SNAPSHOTS_PER_TOOL = 20;

/** A tool's configuration at one time, and the tool that it was read from. */
export interface BackupContent {
  model: string;
  family: string;
  firmwareVersion: string;
  sourceSerial: string;
  /** For a snapshot, the latest time at which the tool was read with this payload. */
  createdAt: number;
  payload: ToolConfiguration;
}

export interface Backup extends BackupContent {
  id: string;
  /** Null for an automatic snapshot. */
  name: string | null;
  /** Of the payload's canonical JSON. */
  sha256: string;
}

/** A backup in the Library. */
export interface NamedBackup extends Backup {
  name: string;
}

export interface SlotIssues extends SlottedPset {
  issues: PsetIssue[];
}

export type BackupIncompatibility =
  { reason: 'family' | 'firmware' } | { reason: 'ranges'; failingSlots: SlotIssues[] };

export function getBackupContent(tool: ToolState, createdAt: number): BackupContent {
  const { model, family, firmwareVersion, serial } = tool.info;
  const payload = getToolConfiguration(tool);
  return { model, family, firmwareVersion, sourceSerial: serial, createdAt, payload };
}

export function createBackup<Name extends string | null>(
  id: string,
  name: Name,
  { model, family, firmwareVersion, sourceSerial, createdAt, payload }: BackupContent,
): Backup & { name: Name } {
  const content = { model, family, firmwareVersion, sourceSerial, createdAt, payload };
  return { id, name, ...content, sha256: hashCanonicalJson(payload) };
}

/** The name that the source tool had, or its model if it had none. */
export function getSourceToolName({ payload, model }: BackupContent): string {
  return payload.setup.toolName || model;
}

/** Why `backup` cannot be restored on the tool, or null if it can. Values are never clamped. */
export function findBackupIncompatibility(
  backup: BackupContent,
  { family, firmwareVersion, ranges }: Pick<ToolInfo, 'family' | 'firmwareVersion' | 'ranges'>,
): BackupIncompatibility | null {
  if (backup.family !== family) {
    return { reason: 'family' };
  }
  if (compareVersions(backup.firmwareVersion, firmwareVersion) > 0) {
    return { reason: 'firmware' };
  }
  const failingSlots = backup.payload.psets
    .map(({ slot, pset }) => ({ slot, pset, issues: validatePset(pset, ranges).errors }))
    .filter(({ issues }) => issues.length > 0);
  return failingSlots.length > 0 ? { reason: 'ranges', failingSlots } : null;
}

/** Both groups keep the order of `backups`. */
export function groupByCompatibility(
  backups: Backup[],
  toolInfo: ToolInfo,
): Record<'compatible' | 'incompatible', Backup[]> {
  const compatible = backups.filter(backup => !findBackupIncompatibility(backup, toolInfo));
  return { compatible, incompatible: backups.filter(backup => !compatible.includes(backup)) };
}
