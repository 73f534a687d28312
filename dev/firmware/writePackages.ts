// Writes the sample packages to .output/firmware/. The dev server publishes those in listed/.
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { buildPackage } from './buildPackage';
import { LISTED_PACKAGES, SAMPLE_PACKAGES } from './samplePackages';

const outputDirectory = path.resolve(__dirname, '../../.output/firmware');
const listedDirectory = path.join(outputDirectory, 'listed');
mkdirSync(listedDirectory, { recursive: true });

for (const options of LISTED_PACKAGES) {
  const { fileName, bytes } = buildPackage(options);
  writeFileSync(path.join(listedDirectory, fileName), bytes);
}
for (const [name, options] of Object.entries(SAMPLE_PACKAGES)) {
  writeFileSync(path.join(outputDirectory, `${name}.zip`), buildPackage(options).bytes);
}
console.log(`Wrote the sample firmware packages to ${outputDirectory}`);
