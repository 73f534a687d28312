import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import stringify from 'fast-json-stable-stringify';

import type { Pset } from '@/domain/pset';

const REVISION_LENGTH = 8;

// Hashing would otherwise dominate the cost of a rundown.
const revisionCache = new WeakMap<Pset, string>();

export function getPsetRevision(pset: Pset): string {
  let revision = revisionCache.get(pset);
  if (revision === undefined) {
    const { name, mode, units, ...tighteningParameters } = pset;
    const hash = sha256(utf8ToBytes(stringify(tighteningParameters)));
    revision = bytesToHex(hash).slice(0, REVISION_LENGTH);
    revisionCache.set(pset, revision);
  }
  return revision;
}
