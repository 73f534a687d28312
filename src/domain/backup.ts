import { hashCanonicalJson } from './canonicalHash';
import type { ToolConfiguration } from './configuration';
import { getToolConfiguration, type ToolState } from './tool';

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
