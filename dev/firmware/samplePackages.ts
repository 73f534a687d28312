import { TOOL_MODELS } from '@/domain/toolModel';

import type { PackageOptions } from './buildPackage';

/** What the dev server lists. */
export const LISTED_PACKAGES: PackageOptions[] = TOOL_MODELS.map(({ model }) => ({ model }));

/** Packages that lead a CT-18P with firmware 2.4.1 to each outcome of the checks. */
export const SAMPLE_PACKAGES = {
  valid: {},
  older: { version: '2.3.0' },
  'wrong-model': { model: 'CA-60R' },
  corrupt: { imageSha256: '0'.repeat(64) },
} satisfies Record<string, PackageOptions>;
