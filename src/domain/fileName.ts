import { format } from 'date-fns/format';

const MAX_STEM_LENGTH = 48;

/** Builds a name such as `Hinge-M8_2027-01-09.json`, safe on every file system and in a URL. */
export function createFileName(nameParts: string[], at: number, extension: string): string {
  const stem = nameParts
    .map(part => part.replace(/[^\p{L}\p{N}]+/gu, '-').replace(/^-|-$/g, ''))
    .filter(part => part !== '')
    .join('_');
  return `${[...stem].slice(0, MAX_STEM_LENGTH).join('')}_${format(at, 'yyyy-MM-dd')}.${extension}`;
}
