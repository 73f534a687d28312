import path from 'node:path';

/** Returns the `sources` of a source map that are in the project's dev/ or test/ directory. */
export function findDevelopmentSources(sources: string[], projectDirectory: string): string[] {
  return sources
    .map(source => path.relative(projectDirectory, path.resolve(projectDirectory, source)))
    .filter(source => /^(dev|test)[\\/]/.test(source));
}
