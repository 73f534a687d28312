import { readFileSync } from 'node:fs';
import path from 'node:path';

export interface LicenseNotice {
  name: string;
  /** An SPDX identifier, where the licence has a recognisable one. */
  license: string;
  text: string;
}

/** For a component that brings no licence file. `license` names a file in texts/. */
export function createStandardNotice(name: string, license: string, copyright = ''): LicenseNotice {
  const standardText = readFileSync(path.join(__dirname, 'texts', `${license}.txt`), 'utf8');
  return { name, license, text: `${copyright}\n\n${standardText}` };
}
