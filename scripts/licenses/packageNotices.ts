import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { createStandardNotice, type LicenseNotice } from './licenseNotice';

/** Greedy, so that it matches the innermost of nested packages. */
const PACKAGE_DIRECTORY_PATTERN = /^.*node_modules[\\/](@[^\\/]+[\\/])?[^\\/]+/;
const LICENSE_FILE_PATTERN = /^(licen[cs]e|notice)/i;

interface PackageManifest {
  name: string;
  license?: string;
  author?: string | { name: string };
}

/** Returns the directory of each npm package that has a file among a source map's `sources`. */
export function findPackageDirectories(sources: string[]): string[] {
  return [...new Set(sources.flatMap(source => PACKAGE_DIRECTORY_PATTERN.exec(source)?.[0] ?? []))];
}

export function readPackageNotice(directory: string): LicenseNotice {
  const { name, license, author }: PackageManifest = JSON.parse(
    readFileSync(path.join(directory, 'package.json'), 'utf8'),
  );
  if (!license) {
    throw new Error(`The package.json in ${directory} has no license field`);
  }
  const texts = readdirSync(directory)
    .filter(fileName => LICENSE_FILE_PATTERN.test(fileName))
    .sort()
    .map(fileName => readFileSync(path.join(directory, fileName), 'utf8'));
  if (texts.length === 0) {
    const authorName = typeof author === 'object' ? author.name : author;
    return createStandardNotice(name, license, authorName && `Copyright (c) ${authorName}`);
  }
  return { name, license, text: texts.join('\n\n') };
}
