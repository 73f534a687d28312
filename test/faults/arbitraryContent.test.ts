// Random bytes almost never pass a CRC or a zip header, so these put them inside valid containers.
import { Buffer } from 'buffer';
import crc32 from 'crc-32';
import fc from 'fast-check';

import { AppError } from '@/domain/appError';
import { EMPTY_TAIL, encodeFrame, FrameDecoder } from '@/protocol/frame';
import { encodeSlip } from '@/protocol/slip';
import { ToolClient } from '@/protocol/ToolClient';
import { extractPackage } from '@/services/firmware/extractPackage';
import { buildArchive } from '@dev/firmware/buildPackage';
import { MemoryFileStore } from '@dev/platform/MemoryFileStore';
import { createMemoryZipArchiver } from '@dev/platform/memoryZipArchiver';
import { connectScriptedPort } from '@test/protocol/scriptedPort';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 300 };

test('the decoder continues after arbitrary bytes with a valid CRC', () => {
  const nextFrame = { type: 'response', requestId: 1, body: {}, tail: EMPTY_TAIL } as const;
  // Small values make a known frame type and a JSON length inside the packet likely.
  const byteArbitrary = fc.oneof(fc.constant(0), fc.nat(4), fc.nat(255));
  const property = fc.property(fc.array(byteArbitrary, { size: 'medium' }), bytes => {
    const packet = Buffer.from([...bytes, 0, 0, 0, 0]);
    packet.writeInt32LE(crc32.buf(bytes), bytes.length);
    const decoder = new FrameDecoder();

    decoder.decodeChunk(encodeSlip(packet));

    expect(decoder.decodeChunk(encodeFrame(nextFrame))).toEqual([nextFrame]);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test('arbitrary JSON in a valid frame gives a typed error', async () => {
  const typeArbitrary = fc.constantFrom('response', 'rejection');
  const property = fc.asyncProperty(typeArbitrary, fc.jsonValue(), async (type, body) => {
    const { transport, sendFrame } = await connectScriptedPort();
    const session = ToolClient.startSession(transport);

    sendFrame(1, body, type);

    await expect(session).rejects.toMatchObject({ code: 'tool_reply_invalid' });
  });

  await fc.assert(property, PROPERTY_OPTIONS);
});

test('an arbitrary manifest in a valid archive gives a typed error', async () => {
  const property = fc.asyncProperty(fc.oneof(fc.uint8Array(), fc.json()), async manifest => {
    const fileStore = new MemoryFileStore();
    const entries = {
      'manifest.json': new Uint8Array(Buffer.from(manifest)),
      'image.bin': Uint8Array.of(1),
    };
    await fileStore.writeFile('/cache/package', buildArchive(entries));
    const platform = { fileStore, zipArchiver: createMemoryZipArchiver(fileStore) };

    const extraction = extractPackage(platform, '/cache/package', '/cache/output');

    await expect(extraction).rejects.toBeInstanceOf(AppError);
  });

  await fc.assert(property, PROPERTY_OPTIONS);
});
