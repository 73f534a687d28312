import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

export function readProjectFile(relativePath: string) {
  return readFileSync(path.join(PROJECT_DIRECTORY, relativePath), 'utf8');
}

export function listProjectFiles(directory: string, extension: string) {
  return readdirSync(path.join(PROJECT_DIRECTORY, directory)).filter(name =>
    name.endsWith(extension),
  );
}
