// The versioned, checksummed JSON around every shared file. See docs/file-formats.md.
import { Buffer } from 'buffer';
import { z } from 'zod';

import { AppError, type AppErrorCode } from '@/domain/appError';
import { hashCanonicalJson } from '@/domain/canonicalHash';

const FORMAT = 'snugpoint';
const FORMAT_VERSION = 1;
const MAX_FILE_BYTE_COUNT = 5 * 1024 * 1024;

// Both are above the largest file that the app writes. They bound memory use and hashing time.
const MAX_TOKEN_COUNT = 100_000;
const MAX_PAYLOAD_LENGTH = 1_250_000;

/** How every written file begins, apart from whitespace. */
const SIGNATURE = `{"format":"${FORMAT}"`;
/** How much of a file is enough to recognise its type. */
export const PREFIX_LENGTH = 256;

const envelopeSchema = z.looseObject({ format: z.literal(FORMAT) });

export function writeEnvelope(payload: object): string {
  const checksum = hashCanonicalJson(payload);
  const envelope = { format: FORMAT, formatVersion: FORMAT_VERSION, sha256: checksum, payload };
  return `${escapeNonAscii(JSON.stringify(envelope, null, 2))}\n`;
}

/** Returns the payload, which is unchanged since it was written but not yet validated. */
export function readEnvelope(bytes: Uint8Array): unknown {
  checkFileSize(bytes.length);
  const envelope = envelopeSchema.safeParse(parseJson(decodeText(bytes))).data;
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

/** Refuses a photo or document by its first bytes, since decoding megabytes is slow on Hermes. */
export function checkFilePrefix(prefix: Uint8Array): void {
  const text = decodeText(prefix);
  if (!text.startsWith('{') && !hasSignature(text)) {
    throw new AppError('file_unrelated', 'The file does not begin with a JSON object');
  }
}

/** ASCII is unchanged by Unicode normalisation or a charset conversion in transit. */
function escapeNonAscii(json: string): string {
  return json.replace(
    /[\u0080-\uffff]/g,
    codeUnit => `\\u${codeUnit.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

function decodeText(bytes: Uint8Array): string {
  // `trim` also removes a byte order mark.
  return Buffer.from(bytes).toString().trim();
}

function parseJson(text: string): unknown {
  // Unchecked, 5 MB of "[{},{},…" would make `JSON.parse` allocate 1.7 million objects.
  if (['{', '[', ','].some(token => countTokens(text, token) >= MAX_TOKEN_COUNT)) {
    throw new AppError(
      classifyMalformedText(text),
      `The file has ${MAX_TOKEN_COUNT} or more tokens`,
    );
  }
  try {
    return JSON.parse(text);
  } catch (cause) {
    throw new AppError(classifyMalformedText(text), 'The file is not valid JSON', { cause });
  }
}

/** An edit such as "12,5" breaks the JSON too, but leaves no object unclosed. */
function classifyMalformedText(text: string): AppErrorCode {
  if (!hasSignature(text)) {
    return 'file_unrelated';
  }
  const isTruncated = text === '' || countTokens(text, '{') > countTokens(text, '}');
  return isTruncated ? 'file_truncated' : 'file_edited';
}

/** Also true for a text that ends inside the signature. */
function hasSignature(text: string): boolean {
  const prefix = text.slice(0, PREFIX_LENGTH).replace(/\s/g, '');
  return prefix.includes(SIGNATURE) || SIGNATURE.startsWith(prefix);
}

/** Stops counting at `MAX_TOKEN_COUNT`. */
function countTokens(text: string, token: string): number {
  return text.split(token, MAX_TOKEN_COUNT + 1).length - 1;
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
