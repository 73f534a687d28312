import type { AuditDetail } from '@/domain/audit';
import { diffConfigurations } from '@/domain/configurationDiff';
import { getToolConfiguration, type ToolState } from '@/domain/tool';

export type UpgradeDetail = Extract<AuditDetail, { kind: 'upgrade' }>;
export type UpgradeBaseline = NonNullable<UpgradeDetail['baseline']>;
export type UpgradeChanges = Pick<UpgradeDetail, 'changedSlots' | 'factorChange'>;

export function getUpgradeBaseline(tool: ToolState): UpgradeBaseline {
  return {
    psets: getToolConfiguration(tool).psets,
    calibrationFactor: tool.calibration.calibrationFactor,
  };
}

export function findUpgradeChanges(
  baseline: UpgradeDetail['baseline'],
  tool: ToolState,
): UpgradeChanges {
  if (!baseline) {
    return { changedSlots: [], factorChange: null };
  }
  const configuration = getToolConfiguration(tool);
  const { slotChanges } = diffConfigurations(
    { ...configuration, psets: baseline.psets },
    configuration,
  );
  const previous = baseline.calibrationFactor;
  const next = tool.calibration.calibrationFactor;
  return {
    changedSlots: slotChanges.map(change => change.slot),
    factorChange: previous === next ? null : { previous, next },
  };
}

export function hasUpgradeChanges({ changedSlots, factorChange }: UpgradeChanges): boolean {
  return changedSlots.length > 0 || factorChange !== null;
}

/** Completes an upgrade's detail with what `tool` holds after it. Other details stay as they are. */
export function addUpgradeChanges(detail: AuditDetail, tool: ToolState): AuditDetail {
  return detail.kind === 'upgrade'
    ? { ...detail, ...findUpgradeChanges(detail.baseline, tool) }
    : detail;
}
