import fc from 'fast-check';
import isEqual from 'fast-deep-equal';

import { AppError } from '@/domain/appError';
import { writeEnvelope } from '@/domain/library/fileEnvelope';
import { readSharedFile, writeBackupFile, writePsetFile } from '@/domain/library/sharedFile';
import { encodeText, HINGE, NIGHT_SHIFT_BACKUP, SEAL_PLATE } from '@test/fixtures/library';

const PROPERTY_OPTIONS = { seed: 8259, numRuns: 500 };
const FILES = [
  ['Pset', writePsetFile([HINGE, SEAL_PLATE])],
  ['backup', writeBackupFile(NIGHT_SHIFT_BACKUP)],
];

/** Returns null for a typed refusal, and throws any other error. */
function tryReadFile(bytes: Uint8Array) {
  try {
    return readSharedFile(bytes);
  } catch (error) {
    if (error instanceof AppError) {
      return null;
    }
    throw error;
  }
}

/** Every property at any depth, as its owner and key. */
function listProperties(owner: unknown): [Record<string, unknown>, string][] {
  if (typeof owner !== 'object' || owner === null) {
    return [];
  }
  return Object.entries(owner).flatMap(([key, value]) => [[owner, key], ...listProperties(value)]);
}

test('refuses arbitrary bytes with a typed error', () => {
  const property = fc.property(
    fc.uint8Array({ maxLength: 2000, size: 'max' }),
    bytes => tryReadFile(bytes) === null,
  );

  fc.assert(property, PROPERTY_OPTIONS);
});

test('refuses an arbitrary payload with a typed error, although its checksum matches', () => {
  const property = fc.property(fc.constantFrom('psets', 'backup'), fc.jsonValue(), (type, json) => {
    const text = writeEnvelope({ type, psets: json, configuration: json });
    return tryReadFile(encodeText(text)) === null;
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test.each(FILES)('never reads other values from a %s file with a changed byte', (_, text) => {
  const bytes = encodeText(text);
  const expected = readSharedFile(bytes);
  const property = fc.property(fc.nat(bytes.length - 1), fc.nat(255), (index, byte) => {
    const content = tryReadFile(bytes.slice().fill(byte, index, index + 1));
    return content === null || isEqual(content, expected);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test.each(FILES)('throws only typed errors for an arbitrary value in a %s file', (_, text) => {
  const property = fc.property(fc.nat(), fc.jsonValue(), (index, value) => {
    const { payload } = JSON.parse(text);
    const properties = listProperties(payload);
    const [owner, key] = properties[index % properties.length]!;
    owner[key] = value;

    expect(() => tryReadFile(encodeText(writeEnvelope(payload)))).not.toThrow();
  });

  fc.assert(property, PROPERTY_OPTIONS);
});
