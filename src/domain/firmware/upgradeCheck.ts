import type { AppErrorCode } from '@/domain/appError';
import type { ListedFirmware } from '@/domain/catalogue';
import type { ToolInfo } from '@/domain/tool';
import { compareVersions } from '@/domain/version';

import type { FirmwareFile } from './firmwarePackage';

const MIN_BATTERY_PERCENT = 50;

type UpgradeWarning = 'unlisted' | 'downgrade' | 'reinstall';

export interface UpgradeCheck {
  /** The handshake that was checked. */
  info: ToolInfo;
  /** Each is null if that check passed. */
  failures: Record<'model' | 'checksum' | 'battery', AppErrorCode | null>;
  /** Each needs the user's confirmation. */
  warnings: UpgradeWarning[];
}

interface UpgradeCandidate {
  info: ToolInfo;
  file: FirmwareFile;
  /** Whether the stored image still has the manifest's SHA-256. */
  isImageIntact: boolean;
  listing: ListedFirmware[];
}

export function checkUpgrade(candidate: UpgradeCandidate): UpgradeCheck {
  const { info, file, isImageIntact, listing } = candidate;
  const listedFirmware = listing.find(
    ({ model, version }) => model === file.model && compareVersions(version, file.version) === 0,
  );
  const listingFailure =
    listedFirmware && listedFirmware.sha256 !== file.sha256 ? 'firmware_listing_mismatch' : null;
  const versionOrder = compareVersions(file.version, info.firmwareVersion);

  const warnings: UpgradeWarning[] = listedFirmware ? [] : ['unlisted'];
  if (versionOrder <= 0) {
    warnings.push(versionOrder < 0 ? 'downgrade' : 'reinstall');
  }
  return {
    info,
    failures: {
      model: findModelFailure(file, info),
      checksum: isImageIntact ? listingFailure : 'firmware_corrupt',
      battery: findBatteryFailure(info.batteryPercent),
    },
    warnings,
  };
}

export function findBlockingFailure({ failures }: UpgradeCheck): AppErrorCode | null {
  return failures.model ?? failures.checksum ?? failures.battery;
}

function findModelFailure(file: FirmwareFile, info: ToolInfo): AppErrorCode | null {
  if (file.model !== info.model) {
    return 'firmware_wrong_model';
  }
  return file.hardwareRevisions.includes(info.hardwareRev) ? null : 'firmware_wrong_hardware';
}

function findBatteryFailure(batteryPercent: number | null): AppErrorCode | null {
  if (batteryPercent === null) {
    return 'battery_unknown';
  }
  return batteryPercent < MIN_BATTERY_PERCENT ? 'battery_low' : null;
}
