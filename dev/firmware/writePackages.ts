// Writes the sample packages to .output/firmware/. The dev server publishes those in listed/.
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { TOOL_MODELS } from '@/domain/toolModel';

import { buildPackage } from './buildPackage';
import { SAMPLE_PACKAGES } from './samplePackages';

const outputDirectory = path.resolve(__dirname, '../../.output/firmware');
const listedDirectory = path.join(outputDirectory, 'listed');
mkdirSync(listedDirectory, { recursive: true });

for (const { model } of TOOL_MODELS) {
  const { fileName, bytes } = buildPackage({ model });
  writeFileSync(path.join(listedDirectory, fileName), bytes);
}
for (const { fileName, options } of SAMPLE_PACKAGES) {
  writeFileSync(path.join(outputDirectory, fileName), buildPackage(options).bytes);
}
console.log(`Wrote the sample firmware packages to ${outputDirectory}`);
