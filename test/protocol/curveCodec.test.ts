import { Buffer } from 'buffer';

import { decodeCurve, encodeCurve } from '@/protocol/curveCodec';

const SAMPLES = [
  { timeMs: 0, angle: -1800.5, torque: 0 },
  { timeMs: 612, angle: 47, torque: 12.04 },
];
// Python: struct.pack('<6i', 0, -18005, 0, 612, 470, 12040)
const HEX = '00000000abb9ffff0000000064020000d6010000082f0000';

test('encodes each sample as three scaled little-endian integers', () => {
  expect(Buffer.from(encodeCurve(SAMPLES)).toString('hex')).toBe(HEX);
});

test('decodes samples to milliseconds, degrees and N·m', () => {
  expect(decodeCurve(Buffer.from(HEX, 'hex'))).toEqual(SAMPLES);
});

test('refuses a tail that ends inside a sample', () => {
  expect(() => decodeCurve(new Uint8Array(13))).toThrow(
    expect.objectContaining({ code: 'tool_reply_invalid' }),
  );
});
