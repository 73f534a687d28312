// Packet layout, little-endian: type (1) | request ID (4) | JSON length (2) | JSON | tail | CRC-32 (4)
import { Buffer } from 'buffer';
import crc32 from 'crc-32';

import { encodeSlip, SlipDecoder } from './slip';

const MAX_FRAME_SIZE = 32_768;
const REQUEST_ID_OFFSET = 1;
const JSON_LENGTH_OFFSET = 5;
const HEADER_SIZE = 7;
const CRC_SIZE = 4;

/** A type's wire value is its index plus 1. */
const FRAME_TYPES = ['request', 'response', 'rejection', 'event'] as const;

export const EMPTY_TAIL = new Uint8Array(0);

export interface Frame {
  type: (typeof FRAME_TYPES)[number];
  /** A reply repeats the ID of its request. Events use 0. */
  requestId: number;
  body: unknown;
  tail: Uint8Array;
}

export function encodeFrame({ type, requestId, body, tail }: Frame): Uint8Array {
  const json = Buffer.from(JSON.stringify(body));
  const crcOffset = HEADER_SIZE + json.length + tail.length;
  const frameSize = crcOffset + CRC_SIZE;
  if (frameSize > MAX_FRAME_SIZE) {
    throw new RangeError(`Frame size ${frameSize} exceeds ${MAX_FRAME_SIZE} bytes`);
  }
  const packet = Buffer.alloc(frameSize);
  packet.writeUInt8(FRAME_TYPES.indexOf(type) + 1, 0);
  packet.writeUInt32LE(requestId, REQUEST_ID_OFFSET);
  packet.writeUInt16LE(json.length, JSON_LENGTH_OFFSET);
  packet.set(json, HEADER_SIZE);
  packet.set(tail, HEADER_SIZE + json.length);
  packet.writeInt32LE(crc32.buf(packet.subarray(0, crcOffset)), crcOffset);
  return encodeSlip(packet);
}

/** Turns a byte stream into frames. A damaged frame is dropped, and the next one is decoded. */
export class FrameDecoder {
  private readonly slipDecoder = new SlipDecoder(MAX_FRAME_SIZE);

  /** Returns the valid frames that `chunk` completes. */
  decodeChunk(chunk: Uint8Array): Frame[] {
    return this.slipDecoder.decodeChunk(chunk).flatMap(packet => parsePacket(packet) ?? []);
  }
}

function parsePacket(bytes: Uint8Array): Frame | null {
  const packet = Buffer.from(bytes);
  const crcOffset = packet.length - CRC_SIZE;
  if (crcOffset < HEADER_SIZE) {
    return null;
  }
  const type = FRAME_TYPES[packet.readUInt8(0) - 1];
  const tailOffset = HEADER_SIZE + packet.readUInt16LE(JSON_LENGTH_OFFSET);
  const isCrcValid = packet.readInt32LE(crcOffset) === crc32.buf(bytes.subarray(0, crcOffset));
  if (!isCrcValid || type === undefined || tailOffset > crcOffset) {
    return null;
  }
  try {
    return {
      type,
      requestId: packet.readUInt32LE(REQUEST_ID_OFFSET),
      body: JSON.parse(packet.toString('utf8', HEADER_SIZE, tailOffset)),
      tail: bytes.subarray(tailOffset, crcOffset),
    };
  } catch {
    return null;
  }
}
