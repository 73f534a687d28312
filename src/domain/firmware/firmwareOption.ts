import type { ListedFirmware } from '@/domain/catalogue';
import type { ToolInfo } from '@/domain/tool';
import { compareVersions } from '@/domain/version';

import type { FirmwareFile } from './firmwarePackage';

/** A package that is listed, stored or both. `sha256` identifies it. */
export type FirmwareOption = Pick<FirmwareFile, 'model' | 'version' | 'sha256'> &
  (
    | { file: FirmwareFile; listedFirmware: ListedFirmware | null }
    | { file: null; listedFirmware: ListedFirmware }
  );

/** Sorted by model, then newest first. */
export function mergeFirmwareOptions(
  listing: ListedFirmware[],
  files: FirmwareFile[],
): FirmwareOption[] {
  const options = new Map<string, FirmwareOption>();
  for (const listedFirmware of listing) {
    const { model, version, sha256 } = listedFirmware;
    options.set(sha256, { model, version, sha256, file: null, listedFirmware });
  }
  for (const file of files) {
    const { model, version, sha256 } = file;
    const listedFirmware = options.get(sha256)?.listedFirmware ?? null;
    options.set(sha256, { model, version, sha256, file, listedFirmware });
  }
  return [...options.values()].sort(
    (left, right) =>
      left.model.localeCompare(right.model) || compareVersions(right.version, left.version),
  );
}

export function getPackageName({
  model,
  version,
}: Pick<FirmwareFile, 'model' | 'version'>): string {
  return `${model} ${version}`;
}

/** The listing has each model's newest version first. */
export function findNewerListedFirmware(
  listing: ListedFirmware[],
  info: ToolInfo,
): ListedFirmware | undefined {
  return listing.find(
    ({ model, version }) =>
      model === info.model && compareVersions(version, info.firmwareVersion) > 0,
  );
}
