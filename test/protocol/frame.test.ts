import { Buffer } from 'buffer';
import fc from 'fast-check';

import { EMPTY_TAIL, encodeFrame, FrameDecoder } from '@/protocol/frame';

const PROPERTY_OPTIONS = { seed: 1055, numRuns: 200 };

// The bytes were calculated independently, with Python's struct and zlib modules.
const TRANSCRIPTS = [
  {
    name: 'the request in docs/protocol.md',
    frame: { type: 'request', requestId: 7, body: { command: 'read_pset', slot: 3 } },
    hex: 'c0 01 07000000 2000 7b22636f6d6d616e64223a22726561645f70736574222c22736c6f74223a337d 0081a3b6 c0',
  },
  {
    name: 'a response',
    frame: { type: 'response', requestId: 7, body: { toolPset: null } },
    hex: 'c0 02 07000000 1100 7b22746f6f6c50736574223a6e756c6c7d fa3dcfa1 c0',
  },
  {
    name: 'a rejection with a four-byte request ID',
    frame: { type: 'rejection', requestId: 0x01020304, body: { code: 'tool_busy', message: '' } },
    hex: 'c0 03 04030201 2100 7b22636f6465223a22746f6f6c5f62757379222c226d657373616765223a22227d 1d08c6d5 c0',
  },
  {
    name: 'an event with multi-byte characters',
    frame: { type: 'event', requestId: 0, body: { name: 'Tür 门' } },
    hex: 'c0 04 00000000 1300 7b226e616d65223a2254c3bc7220e997a8227d 0b07ca48 c0',
  },
  {
    name: 'a frame whose header and tail need escaping',
    frame: { type: 'response', requestId: 192, body: {}, tail: parseHex('c0 db dc dd') },
    hex: 'c0 02 dbdc000000 0200 7b7d dbdc dbdd dc dd 75e5703f c0',
  },
];

const VALID_FRAME = { type: 'response', requestId: 1, body: {}, tail: EMPTY_TAIL };

const bytesArbitrary = fc
  .array(fc.oneof(fc.constantFrom(0xc0, 0xdb, 0xdc, 0xdd), fc.nat(255)), { size: 'medium' })
  .map(bytes => Uint8Array.from(bytes));

const frameArbitrary = fc.record({
  type: fc.constantFrom('request', 'response', 'rejection', 'event'),
  requestId: fc.integer({ min: 0, max: 0xffffffff }),
  body: fc.record({ text: fc.string({ unit: 'grapheme' }) }),
  tail: bytesArbitrary,
});

function parseHex(hex) {
  return Uint8Array.from(Buffer.from(hex.replaceAll(' ', ''), 'hex'));
}

function decodeChunks(...chunks) {
  const decoder = new FrameDecoder();
  return chunks.flatMap(chunk => decoder.decodeChunk(chunk));
}

describe('encodeFrame', () => {
  test.each(TRANSCRIPTS)('encodes $name', ({ frame, hex }) => {
    expect(encodeFrame({ tail: EMPTY_TAIL, ...frame })).toEqual(parseHex(hex));
  });

  test('pads a frame that would fill its last USB packet', () => {
    const bytes = encodeFrame({ ...VALID_FRAME, tail: new Uint8Array(49) });

    expect(bytes).toHaveLength(65);
    expect(bytes.slice(63)).toEqual(parseHex('c0 c0'));
  });

  test('refuses a frame of more than 32,768 bytes', () => {
    const frame = { ...VALID_FRAME, tail: new Uint8Array(32_756) };

    expect(() => encodeFrame(frame)).toThrow('Frame size 32769 exceeds 32768 bytes');
  });
});

describe('FrameDecoder', () => {
  test.each(TRANSCRIPTS)('decodes $name', ({ frame, hex }) => {
    expect(decodeChunks(parseHex(hex))).toEqual([{ tail: EMPTY_TAIL, ...frame }]);
  });

  test('decodes a frame of exactly 32,768 bytes', () => {
    const [frame] = decodeChunks(encodeFrame({ ...VALID_FRAME, tail: new Uint8Array(32_755) }));

    expect(frame.tail).toHaveLength(32_755);
  });

  test.each([
    ['a wrong CRC', 'c0 02 07000000 1100 7b22746f6f6c50736574223a6e756c6c7d fa3dcfa0 c0'],
    ['an unknown type', 'c0 09 01000000 0200 7b7d 5cc776ce c0'],
    ['invalid JSON', 'c0 02 01000000 0200 7b78 0ead493c c0'],
    ['a JSON length beyond its end', 'c0 02 01000000 c800 7b7d e357d355 c0'],
    ['an incomplete header', 'c0 02 0100 c0'],
    ['an unfinished escape sequence', 'c0 02 01000000 db'],
  ])('drops a frame with %s and decodes the next one', (_, hex) => {
    expect(decodeChunks(parseHex(hex), encodeFrame(VALID_FRAME))).toEqual([VALID_FRAME]);
  });

  test('decodes the same frames under any fragmentation', () => {
    const property = fc.property(fc.array(frameArbitrary), fc.array(fc.nat()), (frames, cuts) => {
      const stream = Uint8Array.from(frames.flatMap(frame => [...encodeFrame(frame)]));
      const offsets = cuts
        .map(cut => cut % (stream.length + 1))
        .sort((left, right) => left - right);
      const chunks = [0, ...offsets].map((offset, index) => stream.slice(offset, offsets[index]));

      expect(decodeChunks(...chunks)).toEqual(frames);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('decodes any frame that arrives byte by byte', () => {
    const property = fc.property(frameArbitrary, frame => {
      const chunks = [...encodeFrame(frame)].map(byte => Uint8Array.of(byte));

      expect(decodeChunks(...chunks)).toEqual([frame]);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('resynchronises after arbitrary bytes without throwing', () => {
    const property = fc.property(fc.array(bytesArbitrary), noiseChunks => {
      expect(decodeChunks(...noiseChunks, encodeFrame(VALID_FRAME))).toEqual([VALID_FRAME]);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('never reports a frame that a flipped bit has changed', () => {
    const property = fc.property(frameArbitrary, fc.nat(), fc.nat(7), (frame, index, bit) => {
      const bytes = encodeFrame(frame);
      bytes[index % bytes.length] ^= 1 << bit;

      expect([[], [frame]]).toContainEqual(decodeChunks(bytes));
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });
});
