import type { AuditDetail } from '@/domain/audit';
import type { Backup } from '@/domain/backup';
import type { ToolConfiguration, WifiSettings } from '@/domain/configuration';
import { validatePset } from '@/domain/psetValidation';
import { getToolConfiguration, type ToolInfo, type ToolState } from '@/domain/tool';
import { hasWifi } from '@/domain/toolModel';

import type { SlotIssues } from './backupCompatibility';

const DHCP_SETTINGS = { ipMode: 'dhcp', ipAddress: null, subnetMask: null, gateway: null } as const;

export interface RestoreOptions {
  /** The user has confirmed that the tool replaces the backup's source tool. */
  isReplacement: boolean;
  isWifiIncluded: boolean;
}

/** The one value from which a restore is shown, written, verified and audited. */
export interface RestorePlan {
  backup: Backup;
  toolInfo: ToolInfo;
  previous: ToolConfiguration;
  /** The tool refuses the commit unless it still has this revision. */
  previousConfigurationRevision: number;
  next: ToolConfiguration;
  /** Null if the tool keeps its Wi-Fi settings and password. */
  restoredWifi: WifiSettings | null;
}

export function createRestorePlan(
  backup: Backup,
  tool: ToolState,
  { isReplacement, isWifiIncluded }: RestoreOptions,
): RestorePlan {
  const { setup, wifi, activeSlot, psets } = backup.payload;
  // Two tools in service must not share a name or a static address.
  const isIdentityCopied = isReplacement || backup.sourceSerial === tool.info.serial;
  const requestedWifi = isWifiIncluded && hasWifi(tool.info) ? wifi : null;
  const restoredWifi =
    requestedWifi?.ipMode === 'static' && !isIdentityCopied
      ? replaceAddresses(requestedWifi, tool.wifi)
      : requestedWifi;

  return {
    backup,
    toolInfo: tool.info,
    previous: getToolConfiguration(tool),
    previousConfigurationRevision: tool.status.configurationRevision,
    next: {
      setup: isIdentityCopied ? setup : { ...setup, toolName: tool.setup.toolName },
      wifi: restoredWifi ?? tool.wifi,
      activeSlot,
      psets,
    },
    restoredWifi,
  };
}

export function createRestoreDetail(plan: RestorePlan): AuditDetail {
  const { backup, previous, next, previousConfigurationRevision, restoredWifi } = plan;
  return {
    kind: 'restore',
    backupName: backup.name,
    sourceSerial: backup.sourceSerial,
    sourceCreatedAt: backup.createdAt,
    previous,
    next,
    previousConfigurationRevision,
    restoredWifi,
  };
}

/** The slots with a target that the tool accepts but is not rated for, as from a smaller model. */
export function findSlotsBelowRating({ next, toolInfo }: RestorePlan): SlotIssues[] {
  return next.psets.flatMap(({ slot, pset }) => {
    const { warnings } = validatePset(pset, toolInfo.ranges);
    const issues = warnings.filter(warning => warning.code === 'below_rated_minimum');
    return issues.length > 0 ? { slot, pset, issues } : [];
  });
}

/** The network of `backupWifi`, with the tool's own address settings or else DHCP. */
function replaceAddresses(backupWifi: WifiSettings, toolWifi: WifiSettings | null): WifiSettings {
  const { wifiSsid, wifiSecurity } = backupWifi;
  return { ...(toolWifi ?? DHCP_SETTINGS), wifiSsid, wifiSecurity };
}
