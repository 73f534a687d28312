import { z } from 'zod';

export const versionSchema = z.string().regex(/^\d{1,6}(\.\d{1,6}){0,3}$/);

/**
 * Compares dotted versions by numeric segment; a missing segment is 0.
 * Returns -1 if `left` is older than `right`, 0 if they are equal and 1 if it is newer.
 */
export function compareVersions(left: string, right: string): number {
  const leftSegments = left.split('.').map(Number);
  const rightSegments = right.split('.').map(Number);
  for (let index = 0; index < Math.max(leftSegments.length, rightSegments.length); index++) {
    const difference = (leftSegments[index] ?? 0) - (rightSegments[index] ?? 0);
    if (difference !== 0) {
      return Math.sign(difference);
    }
  }
  return 0;
}
