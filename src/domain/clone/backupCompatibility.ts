import type { Backup, BackupContent } from '@/domain/backup';
import type { Pset, SlottedPset } from '@/domain/pset';
import { type PsetIssue, validatePset } from '@/domain/psetValidation';
import type { ToolInfo } from '@/domain/tool';
import type { ToolRanges } from '@/domain/toolModel';
import { compareVersions } from '@/domain/version';

type TargetTool = Pick<ToolInfo, 'family' | 'firmwareVersion' | 'ranges'>;
type IncompatibilityReason = 'family' | 'firmware' | 'ranges';

export interface SlotIssues extends SlottedPset {
  issues: PsetIssue[];
}

export interface BackupIncompatibility {
  reason: IncompatibilityReason;
  /** Empty unless `reason` is ranges. */
  failingSlots: SlotIssues[];
}

/** Why `backup` cannot be restored on `tool`, or null if it can. Values are never clamped. */
export function findBackupIncompatibility(
  backup: BackupContent,
  tool: TargetTool,
): BackupIncompatibility | null {
  const reason = findIncompatibilityReason(backup, tool);
  if (reason === 'family' || reason === 'firmware') {
    return { reason, failingSlots: [] };
  }
  const failingSlots = backup.payload.psets
    .map(({ slot, pset }) => ({ slot, pset, issues: validatePset(pset, tool.ranges).errors }))
    .filter(({ issues }) => issues.length > 0);
  return failingSlots.length > 0 ? { reason: 'ranges', failingSlots } : null;
}

/** For lists. It omits the Pset rules that do not depend on `tool`, which take most of the time. */
export function findIncompatibilityReason(
  backup: BackupContent,
  { family, firmwareVersion, ranges }: TargetTool,
): IncompatibilityReason | null {
  if (backup.family !== family) {
    return 'family';
  }
  if (compareVersions(backup.firmwareVersion, firmwareVersion) > 0) {
    return 'firmware';
  }
  return backup.payload.psets.every(({ pset }) => isWithinRanges(pset, ranges)) ? null : 'ranges';
}

/** Both groups keep the order of `backups`. */
export function groupByCompatibility(
  backups: Backup[],
  tool: TargetTool,
): Record<'compatible' | 'incompatible', Backup[]> {
  const compatible = backups.filter(backup => !findIncompatibilityReason(backup, tool));
  return { compatible, incompatible: backups.filter(backup => !compatible.includes(backup)) };
}

/** Of the issues that violate the same limit, keeps the one whose value is furthest from it. */
export function keepLargestViolations(issues: PsetIssue[]): PsetIssue[] {
  const getExcess = ({ value = 0, limit = 0 }: PsetIssue): number => Math.abs(value - limit);
  const ascendingIssues = [...issues].sort((left, right) => getExcess(left) - getExcess(right));
  const issuesByLimit = new Map(
    ascendingIssues.map(issue => [`${issue.code} ${issue.limit}`, issue]),
  );
  return [...issuesByLimit.values()];
}

function isWithinRanges(pset: Pset, ranges: ToolRanges): boolean {
  const { maxTorques, speeds } = listTorquesAndSpeeds(pset);
  return (
    Math.max(...maxTorques) <= ranges.torqueMaxNm &&
    Math.min(...speeds) >= ranges.speedMinRpm &&
    Math.max(...speeds) <= ranges.speedMaxRpm
  );
}

/** No torque of a valid Pset exceeds the highest of `maxTorques`. */
function listTorquesAndSpeeds(pset: Pset): Record<'maxTorques' | 'speeds', number[]> {
  if (pset.strategy !== 'multi_step') {
    return { maxTorques: [pset.torqueMax], speeds: [pset.speedRpm, pset.finalSpeedRpm] };
  }
  const steps = pset.steps.filter(step => step.type !== 'delay');
  return {
    maxTorques: steps.map(step => (step.type === 'angle' ? step.torqueMax : step.max)),
    speeds: [pset.speedRpm, ...steps.map(step => step.speedRpm)],
  };
}
