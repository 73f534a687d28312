// The rules of docs/firmware-package.md. server/snugpoint_server/firmware applies the same ones.
import { z } from 'zod';

import { AppError } from '@/domain/appError';
import { findToolModel } from '@/domain/toolModel';
import { versionSchema } from '@/domain/version';

export const MANIFEST_NAME = 'manifest.json';
export const IMAGE_NAME = 'image.bin';
export const MAX_MANIFEST_BYTE_COUNT = 16 * 1024;
export const MAX_PACKAGE_BYTE_COUNT = 64 * 1024 * 1024;
const FORMAT_VERSION = 1;

const newerFormatSchema = z.object({ formatVersion: z.int().gt(FORMAT_VERSION) });

const manifestSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  model: z.string(),
  hardwareRevisions: z.array(z.string().regex(/^[0-9A-Za-z.-]{1,16}$/)).min(1),
  version: versionSchema,
  imageLength: z.int().min(1),
  imageSha256: z.string().toLowerCase().pipe(z.hash('sha256')),
});

export type FirmwareManifest = Omit<z.infer<typeof manifestSchema>, 'formatVersion'>;

/** A checked package, whose image is stored on the phone. */
export interface FirmwareFile extends FirmwareManifest {
  id: string;
  source: 'file' | 'cloud';
  /** Of the image, relative to the document directory, which moves when iOS updates the app. */
  path: string;
  /** Of the whole package. */
  sha256: string;
}

/** The image differs from its manifest. The manifest tells the audit log what was attempted. */
export class CorruptImageError extends AppError {
  constructor(readonly manifest: FirmwareManifest) {
    super('firmware_corrupt', `${IMAGE_NAME} does not match imageLength and imageSha256`);
  }
}

/** The limit applies to the archive, and to the sum of its entries. */
export function checkPackageSize(byteCount: number): void {
  if (byteCount > MAX_PACKAGE_BYTE_COUNT) {
    const message = `The package has ${byteCount} bytes, expected at most ${MAX_PACKAGE_BYTE_COUNT}`;
    throw new AppError('firmware_too_large', message);
  }
}

export function checkEntryNames(entryNames: string[]): void {
  const hasBothEntries = entryNames.includes(MANIFEST_NAME) && entryNames.includes(IMAGE_NAME);
  if (!hasBothEntries || entryNames.length > 2) {
    const message = `Expected exactly the entries ${MANIFEST_NAME} and ${IMAGE_NAME}`;
    throw new AppError('firmware_not_a_package', message);
  }
}

export function parseManifest(text: string): FirmwareManifest {
  const json = parseJson(text);
  if (newerFormatSchema.safeParse(json).success) {
    throw new AppError('file_too_new', `formatVersion is above ${FORMAT_VERSION}`);
  }
  const parsed = manifestSchema.safeParse(json);
  if (!parsed.success) {
    const message = `${MANIFEST_NAME} is invalid: ${z.prettifyError(parsed.error)}`;
    throw new AppError('firmware_not_a_package', message);
  }
  const { formatVersion, ...manifest } = parsed.data;
  if (!findToolModel(manifest.model)) {
    throw new AppError('model_unknown', `model ${manifest.model} is not in TOOL_MODELS`);
  }
  return manifest;
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text.replace(/^\uFEFF/, ''));
  } catch (cause) {
    throw new AppError('firmware_not_a_package', `${MANIFEST_NAME} is not JSON`, { cause });
  }
}
