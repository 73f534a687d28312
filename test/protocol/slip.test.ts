import fc from 'fast-check';

import { SlipDecoder } from '@/protocol/slip';

describe('SlipDecoder', () => {
  test('ignores empty packets', () => {
    const packets = new SlipDecoder(4).decodeChunk(Uint8Array.of(0xc0, 0xc0, 7, 0xc0, 0xc0));

    expect(packets).toEqual([Uint8Array.of(7)]);
  });

  test('discards a megabyte without a delimiter and decodes the next packet', () => {
    const decoder = new SlipDecoder(4);

    decoder.decodeChunk(new Uint8Array(1_000_000));

    expect(decoder.decodeChunk(Uint8Array.of(0xc0, 7, 0xc0))).toEqual([Uint8Array.of(7)]);
  });

  test('never buffers more than maxPacketSize of arbitrary bytes', () => {
    const property = fc.property(fc.array(fc.uint8Array({ size: 'medium' })), chunks => {
      const decoder = new SlipDecoder(16);

      const packets = [...chunks, Uint8Array.of(0xc0)].flatMap(chunk => decoder.decodeChunk(chunk));

      expect(packets.filter(packet => packet.length > 16)).toEqual([]);
    });

    fc.assert(property, { seed: 1055 });
  });
});
