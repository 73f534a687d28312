import { format } from 'date-fns/format';

/** In code points of up to 4 bytes each. File systems allow 255 bytes. */
const MAX_STEM_LENGTH = 48;
const WORD_PATTERN = /[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu;

/** Builds a name such as `Hinge-M8_2027-01-09.json`, safe on every file system and in a URL. */
export function createFileName(nameParts: string[], at: number, extension: string): string {
  const stem = nameParts
    .flatMap(part => part.normalize().match(WORD_PATTERN)?.join('-') ?? [])
    .join('_');
  const shortStem = [...stem].slice(0, MAX_STEM_LENGTH).join('').replace(/[-_]$/, '');
  const date = format(at, 'yyyy-MM-dd');
  return shortStem === '' ? `${date}.${extension}` : `${shortStem}_${date}.${extension}`;
}
