import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import crc32 from 'crc-32';
import { randomLcg } from 'd3-random';
import { strToU8, zipSync } from 'fflate';

import {
  type FirmwareManifest,
  IMAGE_NAME,
  MANIFEST_NAME,
} from '@/domain/firmware/firmwarePackage';

/** Zip stores local time, so a local date gives the same bytes in every time zone. */
const ENTRY_DATE = new Date(2027, 0, 1);

export type PackageOptions = Partial<FirmwareManifest>;

export interface SamplePackage {
  fileName: string;
  manifest: FirmwareManifest;
  image: Uint8Array;
  /** The zip archive. */
  bytes: Uint8Array;
}

/** Equal options give equal bytes. An `imageSha256` option makes the package corrupt. */
export function buildPackage({
  model = 'CT-18P',
  hardwareRevisions = ['B', 'C'],
  version = '2.5.0',
  imageLength = 1024 * 1024,
  imageSha256,
}: PackageOptions = {}): SamplePackage {
  const fileName = `${model}_${version}.zip`;
  const image = createImage(imageLength, crc32.str(fileName));
  const manifest = {
    model,
    hardwareRevisions,
    version,
    imageLength,
    imageSha256: imageSha256 ?? bytesToHex(sha256(image)),
  };
  const manifestText = JSON.stringify({ formatVersion: 1, ...manifest }, null, 2);
  const bytes = buildArchive({ [MANIFEST_NAME]: strToU8(manifestText), [IMAGE_NAME]: image });
  return { fileName, manifest, image, bytes };
}

/** Entries are stored, because a random image does not compress. */
export function buildArchive(entries: Record<string, Uint8Array>): Uint8Array {
  return zipSync(entries, { level: 0, mtime: ENTRY_DATE });
}

function createImage(imageLength: number, seed: number): Uint8Array {
  const getRandom = randomLcg(seed);
  return new Uint8Array(imageLength).map(() => getRandom() * 256);
}
