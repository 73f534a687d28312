import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { Buffer } from 'buffer';
import stringifyCanonically from 'fast-json-stable-stringify';

/** The SHA-256 of `value` as UTF-8 JSON with sorted keys and no whitespace, in hexadecimal. */
export function hashCanonicalJson(value: unknown): string {
  return bytesToHex(sha256(Buffer.from(stringifyCanonically(value))));
}
