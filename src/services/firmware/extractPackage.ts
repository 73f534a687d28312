import { Buffer } from 'buffer';

import { AppError, getErrorCode } from '@/domain/appError';
import {
  checkEntryNames,
  checkPackageSize,
  CorruptImageError,
  type FirmwareManifest,
  IMAGE_NAME,
  MANIFEST_NAME,
  MAX_MANIFEST_BYTE_COUNT,
  parseManifest,
} from '@/domain/firmware/firmwarePackage';
import type { FileStore } from '@/platform/files';
import type { Platform } from '@/platform/platform';
import { hasZipSignature } from '@/services/externalFiles';

type PackagePlatform = Pick<Platform, 'fileStore' | 'zipArchiver'>;

/** Extracts the package into `outputDirectory`, and checks the image against the manifest. */
export async function extractPackage(
  platform: PackagePlatform,
  packagePath: string,
  outputDirectory: string,
): Promise<{ manifest: FirmwareManifest; imagePath: string }> {
  const { fileStore } = platform;
  checkPackageSize(await fileStore.getFileSize(packagePath));
  await extractEntries(platform, packagePath, outputDirectory);

  const manifest = await readManifest(fileStore, `${outputDirectory}/${MANIFEST_NAME}`);
  const imagePath = `${outputDirectory}/${IMAGE_NAME}`;
  const imageLength = await fileStore.getFileSize(imagePath);
  // Extraction does not enforce the sizes that the archive declared.
  checkPackageSize(imageLength);
  const imageSha256 = await fileStore.computeSha256(imagePath);
  if (imageLength !== manifest.imageLength || imageSha256 !== manifest.imageSha256) {
    throw new CorruptImageError(manifest);
  }
  return { manifest, imagePath };
}

async function extractEntries(
  { fileStore, zipArchiver }: PackagePlatform,
  packagePath: string,
  outputDirectory: string,
): Promise<void> {
  try {
    const entries = await zipArchiver.listEntries(packagePath);
    checkEntryNames(entries.map(entry => entry.name));
    checkPackageSize(entries.reduce((total, entry) => total + entry.byteCount, 0));
    await zipArchiver.extractArchive(packagePath, outputDirectory);
  } catch (cause) {
    if (getErrorCode(cause) !== 'unexpected') {
      throw cause;
    }
    const isZip = await hasZipSignature(fileStore, packagePath);
    const code = isZip ? 'firmware_corrupt' : 'firmware_not_a_package';
    throw new AppError(code, `Cannot read ${packagePath} as a zip archive`, { cause });
  }
}

async function readManifest(fileStore: FileStore, path: string): Promise<FirmwareManifest> {
  const bytes = await fileStore.readBytes(path, 0, MAX_MANIFEST_BYTE_COUNT + 1);
  if (bytes.length > MAX_MANIFEST_BYTE_COUNT) {
    const message = `${MANIFEST_NAME} exceeds ${MAX_MANIFEST_BYTE_COUNT} bytes`;
    throw new AppError('firmware_not_a_package', message);
  }
  return parseManifest(Buffer.from(bytes).toString());
}
