import { getErrorCode } from '@/domain/appError';
import { writeEnvelope } from '@/domain/library/fileEnvelope';
import { readSharedFile, writeBackupFile, writePsetFile } from '@/domain/library/sharedFile';
import type { Pset } from '@/domain/pset';
import {
  AXLE_CLAMP,
  createNamedPset,
  encodeText,
  HINGE,
  NIGHT_SHIFT_BACKUP,
  SEAL_PLATE,
} from '@test/fixtures/library';
import { VALID_PSETS } from '@test/fixtures/psets';
import { readProjectFile } from '@test/native/projectFiles';

const PSET_FILE = writePsetFile([HINGE]);
const BACKUP_FILE = writeBackupFile(NIGHT_SHIFT_BACKUP);

function readText(text: string) {
  return readSharedFile(encodeText(text));
}

function getRefusalCode(text: string) {
  try {
    readText(text);
    return null;
  } catch (error) {
    return getErrorCode(error);
  }
}

/** Edits a file and gives it a matching checksum, as another program could. */
function rewriteFile(text: string, pattern: string | RegExp, replacement: string) {
  return writeEnvelope(JSON.parse(text.replace(pattern, replacement)).payload);
}

describe('a written file', () => {
  test('holds Psets of every strategy and of several models', () => {
    const psets = [...VALID_PSETS.map(pset => ({ targetModel: 'CT-18P', pset })), AXLE_CLAMP];

    expect(readText(writePsetFile(psets))).toEqual({ type: 'psets', psets });
  });

  test('holds a backup', () => {
    expect(readText(BACKUP_FILE)).toEqual({ type: 'backup', backup: NIGHT_SHIFT_BACKUP });
  });

  test.each(['Tür 铰链 🔩', '"M8" \\ <b>', '=SUM(A1)'])('keeps the name %s', name => {
    const psets = [createNamedPset(name)];

    expect(readText(writePsetFile(psets))).toEqual({ type: 'psets', psets });
  });

  test('survives Unicode normalisation in transit', () => {
    const psets = [createNamedPset('Tür')];

    expect(readText(writePsetFile(psets).normalize('NFD'))).toEqual({ type: 'psets', psets });
  });

  test('can be read when it holds 1,000 of the longest Psets', () => {
    const window = { windowStartAngle: 35_000, windowEndAngle: 36_000 };
    const steps = [
      ...Array(7).fill({ type: 'prevailing', ...window, min: 10.01, max: 11.01, speedRpm: 1000 }),
      { type: 'angle', min: 34_000, target: 35_000, max: 36_000, torqueMax: 17.99, speedRpm: 1000 },
    ];
    const pset: Pset = { ...SEAL_PLATE.pset, name: '🔩'.repeat(20), steps };

    expect(getRefusalCode(writePsetFile(Array(1000).fill({ ...SEAL_PLATE, pset })))).toBeNull();
  });

  test('cannot hold 1,001 Psets', () => {
    expect(() => writePsetFile(Array(1001).fill(HINGE))).toThrow(
      expect.objectContaining({ code: 'file_too_many_psets' }),
    );
  });

  test('equals the example in docs/file-formats.md', () => {
    expect(readProjectFile('docs/file-formats.md')).toContain(PSET_FILE);
  });
});

describe('a reformatted file', () => {
  const { format, formatVersion, sha256, payload } = JSON.parse(PSET_FILE);

  test.each([
    ['a byte order mark', `\uFEFF${PSET_FILE}`],
    ['CRLF line endings', PSET_FILE.replaceAll('\n', '\r\n')],
    ['tab indentation', JSON.stringify(JSON.parse(PSET_FILE), null, '\t')],
    ['reordered keys', JSON.stringify({ payload, sha256, formatVersion, format })],
    ['12 written as 12.0', PSET_FILE.replace('"torqueTarget": 12', '"torqueTarget": 12.0')],
    ['an escaped character', PSET_FILE.replace('Hinge', '\\u0048inge')],
  ])('is read unchanged with %s', (_, text) => {
    expect(readText(text)).toEqual({ type: 'psets', psets: [HINGE] });
  });
});

describe('a refused file', () => {
  test('is truncated wherever it was cut', () => {
    const lengths = [...PSET_FILE.trimEnd()].map((_, length) => length);

    const codes = lengths.map(length => getRefusalCode(PSET_FILE.slice(0, length)));

    expect(new Set(codes)).toEqual(new Set(['file_truncated']));
  });

  test.each([
    ['a torque', PSET_FILE, '"torqueTarget": 12', '"torqueTarget": 12.5'],
    ['the type of a value', PSET_FILE, '"torqueTarget": 12', '"torqueTarget": "12,5"'],
    ['the model', PSET_FILE, 'CT-18P', 'CT-08P'],
    ['the family', BACKUP_FILE, '"CT"', '"CA"'],
    ['the firmware version', BACKUP_FILE, '2.4.1', '2.0.0'],
    ['the source serial', BACKUP_FILE, '24F01873', '24F01911'],
    ['the checksum', PSET_FILE, /"sha256": "\w+",/, ''],
    ['the format version', PSET_FILE, '"formatVersion": 1', '"formatVersion": 0'],
  ])('is edited if %s changed', (_, text, pattern, replacement) => {
    expect(getRefusalCode(text.replace(pattern, replacement))).toBe('file_edited');
  });

  test.each([
    ['a decimal comma', PSET_FILE.replace('"torqueTarget": 12', '"torqueTarget": 12,5')],
    ['a comment', `// For line 3\n${PSET_FILE}`],
  ])('is edited, not truncated, if %s broke its JSON', (_, text) => {
    expect(getRefusalCode(text)).toBe('file_edited');
  });

  test.each(['%PDF-1.7', 'torque;angle\n12;47', '[]', 'null', '{"name": "app"}', '{"name": "ap'])(
    'is unrelated if it reads %j',
    text => {
      expect(getRefusalCode(text)).toBe('file_unrelated');
    },
  );

  test('is too new whatever else a newer format holds', () => {
    expect(getRefusalCode('{"format": "snugpoint", "formatVersion": 2}')).toBe('file_too_new');
  });

  test('is too large from one byte above 5 MB', () => {
    expect(getRefusalCode(PSET_FILE.padEnd(5_242_880))).toBeNull();
    expect(getRefusalCode(PSET_FILE.padEnd(5_242_881))).toBe('file_too_large');
  });

  test('has an unknown model if the catalogue lacks it', () => {
    expect(getRefusalCode(rewriteFile(PSET_FILE, 'CT-18P', 'CT-99X'))).toBe('model_unknown');
  });

  test.each([
    ['a min above the target', PSET_FILE, '"torqueMin": 11', '"torqueMin": 12.5'],
    ['a torque beyond the model', PSET_FILE, 'CT-18P', 'CT-08P'],
    ['a family that contradicts the model', PSET_FILE, '"CT"', '"CA"'],
    ['a missing field', PSET_FILE, '"torqueMin": 11,', ''],
    ['an unknown type', PSET_FILE, '"type": "psets"', '"type": "logs"'],
    ['a 33rd slot', BACKUP_FILE, '"slot": 12', '"slot": 33'],
    ['a repeated slot', BACKUP_FILE, '"slot": 12', '"slot": 8'],
    ['an empty active slot', BACKUP_FILE, '"activeSlot": 3', '"activeSlot": 6'],
    ['an invalid Pset in a backup', BACKUP_FILE, '"torqueMin": 7.5', '"torqueMin": -1'],
    ['an invalid IP address', BACKUP_FILE, '10.0.4.17', '10.0.4.256'],
    ['a blank backup name', BACKUP_FILE, 'Door line 3, night shift', ' '],
  ])('is invalid with %s, although its checksum matches', (_, text, pattern, replacement) => {
    expect(getRefusalCode(rewriteFile(text, pattern, replacement))).toBe('file_invalid');
  });

  test('is not parsed if it has 100,000 objects', () => {
    const text = writeEnvelope({ type: 'psets', psets: Array(100_000).fill({}) });

    expect(() => readText(text)).toThrow('100000 or more tokens');
  });

  test('has a typed error if its payload is nested 90,000 deep', () => {
    const payload = '['.repeat(90_000) + ']'.repeat(90_000);

    expect(getRefusalCode(`{"format":"snugpoint","formatVersion":1,"payload":${payload}}`)).toBe(
      'file_edited',
    );
  });
});
