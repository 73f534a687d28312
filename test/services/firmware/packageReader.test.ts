import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';

import { AppError } from '@/domain/appError';
import { extractPackage } from '@/services/firmware/extractPackage';
import { buildArchive } from '@dev/firmware/buildPackage';
import { MemoryFileStore } from '@dev/platform/MemoryFileStore';
import { createMemoryZipArchiver } from '@dev/platform/memoryZipArchiver';
import { buildSmallPackage } from '@test/support/firmware';

const { manifest, image, bytes: packageBytes } = buildSmallPackage({ imageLength: 300 });
const MAX_BYTE_COUNT = 64 * 1024 * 1024;

/** The disk has room for the package and 1 MB more, so that a large extraction fails. */
async function readManifest(bytes: Uint8Array) {
  const fileStore = new MemoryFileStore();
  await fileStore.writeFile('/cache/package', bytes);
  fileStore.freeByteCount = 1_000_000;
  const platform = { fileStore, zipArchiver: createMemoryZipArchiver(fileStore) };
  return (await extractPackage(platform, '/cache/package', '/cache/output')).manifest;
}

function formatManifest(changes = {}) {
  return JSON.stringify({ formatVersion: 1, ...manifest, ...changes }, null, 2);
}

function createEntries(manifestText = formatManifest()) {
  return { 'manifest.json': strToU8(manifestText), 'image.bin': image };
}

function buildWithManifest(changes: object) {
  return buildArchive(createEntries(formatManifest(changes)));
}

test.each([
  ['stored entries', packageBytes],
  ['deflated entries', zipSync(createEntries())],
  [
    'a BOM and CRLF in the manifest',
    buildArchive(createEntries(`\uFEFF${formatManifest().replaceAll('\n', '\r\n')}`)),
  ],
  ['an uppercase checksum', buildWithManifest({ imageSha256: manifest.imageSha256.toUpperCase() })],
  ['an unknown manifest field', buildWithManifest({ releaseNotes: 'Faster' })],
])('reads a package with %s', async (_description, bytes) => {
  expect(await readManifest(bytes)).toEqual(manifest);
});

test.each([
  ['an empty file', 'firmware_not_a_package', new Uint8Array()],
  ['a bare image', 'firmware_not_a_package', image],
  ['a zip of other files', 'firmware_not_a_package', buildArchive({ 'result.csv': image })],
  [
    'a third entry',
    'firmware_not_a_package',
    buildArchive({ ...createEntries(), '../notes.txt': image }),
  ],
  ['a manifest that is not JSON', 'firmware_not_a_package', buildArchive(createEntries('{'))],
  [
    'a manifest over 16 KiB',
    'firmware_not_a_package',
    buildWithManifest({ releaseNotes: 'x'.repeat(16_384) }),
  ],
  [
    'a version with a suffix',
    'firmware_not_a_package',
    buildWithManifest({ version: '2.5.0-beta' }),
  ],
  ['no hardware revisions', 'firmware_not_a_package', buildWithManifest({ hardwareRevisions: [] })],
  ['a newer format', 'file_too_new', buildWithManifest({ formatVersion: 2 })],
  ['an unknown model', 'model_unknown', buildWithManifest({ model: 'XX-99' })],
  ['a truncated package', 'firmware_corrupt', packageBytes.slice(0, 400)],
  ['a wrong image length', 'firmware_corrupt', buildWithManifest({ imageLength: 301 })],
  [
    'an altered image',
    'firmware_corrupt',
    buildArchive({ ...createEntries(), 'image.bin': image.map(byte => ~byte) }),
  ],
])('refuses %s with %s', async (_description, code, bytes) => {
  await expect(readManifest(bytes)).rejects.toMatchObject({ code });
});

test('refuses a file over 64 MiB', async () => {
  await expect(readManifest(new Uint8Array(MAX_BYTE_COUNT + 1))).rejects.toMatchObject({
    code: 'firmware_too_large',
  });
});

test('refuses entries over 64 MiB without extracting them', async () => {
  const bytes = Buffer.from(packageBytes);
  const uncompressedSizeOffset = bytes.lastIndexOf('PK\x01\x02') + 24;
  bytes.writeUInt32LE(MAX_BYTE_COUNT, uncompressedSizeOffset);

  await expect(readManifest(bytes)).rejects.toMatchObject({ code: 'firmware_too_large' });
});

test('refuses arbitrary bytes with a typed error', async () => {
  const property = fc.asyncProperty(
    fc.uint8Array({ maxLength: 2000, size: 'max' }),
    async bytes => {
      await expect(readManifest(bytes)).rejects.toBeInstanceOf(AppError);
    },
  );

  await fc.assert(property, { seed: 9, numRuns: 300 });
});

test('a package with arbitrary bytes overwritten gives a typed error or the original image', async () => {
  const mutation = fc.tuple(fc.nat(packageBytes.length - 1), fc.nat(255));
  const property = fc.asyncProperty(
    fc.array(mutation, { minLength: 1, maxLength: 4 }),
    async mutations => {
      const bytes = packageBytes.slice();
      mutations.forEach(([offset, value]) => (bytes[offset] = value));

      await readManifest(bytes).then(
        ({ imageSha256 }) => expect(imageSha256).toBe(manifest.imageSha256),
        error => expect(error).toBeInstanceOf(AppError),
      );
    },
  );

  await fc.assert(property, { seed: 9, numRuns: 1000 });
});
