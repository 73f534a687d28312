// A sample is three little-endian int32 values: time in ms, angle in 0.1° and torque in 0.001 N·m.
import { Buffer } from 'buffer';

import { AppError } from '@/domain/appError';
import type { CurveSample } from '@/domain/result';

const SAMPLE_SIZE = 12;
const ANGLE_OFFSET = 4;
const TORQUE_OFFSET = 8;
const ANGLE_SCALE = 10;
const TORQUE_SCALE = 1000;

export function encodeCurve(samples: CurveSample[]): Uint8Array {
  const bytes = Buffer.alloc(samples.length * SAMPLE_SIZE);
  samples.forEach(({ timeMs, angle, torque }, index) => {
    const offset = index * SAMPLE_SIZE;
    bytes.writeInt32LE(Math.round(timeMs), offset);
    bytes.writeInt32LE(Math.round(angle * ANGLE_SCALE), offset + ANGLE_OFFSET);
    bytes.writeInt32LE(Math.round(torque * TORQUE_SCALE), offset + TORQUE_OFFSET);
  });
  return bytes;
}

export function decodeCurve(tail: Uint8Array): CurveSample[] {
  if (tail.length % SAMPLE_SIZE !== 0) {
    const message = `Curve length ${tail.length} is not a multiple of ${SAMPLE_SIZE} bytes`;
    throw new AppError('tool_reply_invalid', message);
  }
  const bytes = Buffer.from(tail);
  return Array.from({ length: bytes.length / SAMPLE_SIZE }, (_, index) => {
    const offset = index * SAMPLE_SIZE;
    return {
      timeMs: bytes.readInt32LE(offset),
      angle: bytes.readInt32LE(offset + ANGLE_OFFSET) / ANGLE_SCALE,
      torque: bytes.readInt32LE(offset + TORQUE_OFFSET) / TORQUE_SCALE,
    };
  });
}
