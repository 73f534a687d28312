// The versioned, checksummed JSON around every shared file. See docs/file-formats.md.
import { Buffer } from 'buffer';
import { z } from 'zod';

import { AppError } from '@/domain/appError';
import { hashCanonicalJson } from '@/domain/canonicalHash';

const FORMAT = 'snugpoint';
const FORMAT_VERSION = 1;
const MAX_FILE_BYTE_COUNT = 5 * 1024 * 1024;
/** Above the longest payload that the app writes. It bounds the time spent on hashing. */
const MAX_PAYLOAD_LENGTH = 1_250_000;
/** How every written file begins, apart from whitespace. */
const SIGNATURE = `{"format":"${FORMAT}"`;
const SIGNATURE_SEARCH_LENGTH = 256;

const envelopeSchema = z.looseObject({ format: z.literal(FORMAT) });

export function writeEnvelope(payload: object): string {
  const checksum = hashCanonicalJson(payload);
  const envelope = { format: FORMAT, formatVersion: FORMAT_VERSION, sha256: checksum, payload };
  return `${JSON.stringify(envelope, null, 2)}\n`;
}

/** Returns the payload, which is unchanged since it was written but not yet validated. */
export function readEnvelope(bytes: Uint8Array): unknown {
  checkFileSize(bytes.length);
  // `trim` also removes a byte order mark.
  const envelope = envelopeSchema.safeParse(parseJson(Buffer.from(bytes).toString().trim())).data;
  if (!envelope) {
    throw new AppError('file_unrelated', `format is not "${FORMAT}"`);
  }
  const { formatVersion, sha256: checksum, payload = null } = envelope;
  if (typeof formatVersion === 'number' && formatVersion > FORMAT_VERSION) {
    throw new AppError('file_too_new', `formatVersion ${formatVersion} is above ${FORMAT_VERSION}`);
  }
  if (formatVersion !== FORMAT_VERSION || !hasChecksum(payload, checksum)) {
    throw new AppError('file_edited', 'formatVersion, sha256 or payload is not as written');
  }
  return payload;
}

export function checkFileSize(byteCount: number, maxByteCount = MAX_FILE_BYTE_COUNT): void {
  if (byteCount > maxByteCount) {
    const message = `The file has ${byteCount} bytes, expected at most ${maxByteCount}`;
    throw new AppError('file_too_large', message);
  }
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (cause) {
    const prefix = text.slice(0, SIGNATURE_SEARCH_LENGTH).replace(/\s/g, '');
    const hasSignature = SIGNATURE.startsWith(prefix.slice(0, SIGNATURE.length));
    const code = hasSignature ? 'file_truncated' : 'file_unrelated';
    throw new AppError(code, 'The file is not valid JSON', { cause });
  }
}

function hasChecksum(payload: unknown, expectedChecksum: unknown): boolean {
  try {
    return (
      JSON.stringify(payload).length <= MAX_PAYLOAD_LENGTH &&
      hashCanonicalJson(payload) === expectedChecksum
    );
  } catch {
    // The stack overflowed, so `payload` is nested far more deeply than any that the app writes.
    return false;
  }
}
