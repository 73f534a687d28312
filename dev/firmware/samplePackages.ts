import type { PackageOptions } from './buildPackage';

/** Packages that lead a CT-18P with firmware 2.4.1 to different outcomes of the checks. */
export const SAMPLE_PACKAGES: { label: string; fileName: string; options: PackageOptions }[] = [
  { label: 'Valid', fileName: 'valid.zip', options: {} },
  { label: 'Older', fileName: 'older.zip', options: { version: '2.3.0' } },
  { label: 'Wrong model', fileName: 'wrong-model.zip', options: { model: 'CA-60R' } },
  { label: 'Corrupt', fileName: 'corrupt.zip', options: { imageSha256: '0'.repeat(64) } },
];
