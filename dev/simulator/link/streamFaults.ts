import type { ActiveUsbFaults } from './UsbFaults';

export const USB_PACKET_SIZE = 64;

/** Returns the copies of `frame` that arrive, and whether they arrive late. */
export function applyFrameFaults(
  { frameFaults }: ActiveUsbFaults,
  frame: Uint8Array,
): { copies: Uint8Array[]; isLate: boolean } {
  if (!frameFaults) {
    return { copies: [frame], isLate: false };
  }
  const { random, dropRate = 0, corruptRate = 0, duplicateRate = 0, lateRate = 0 } = frameFaults;
  if (random() < dropRate) {
    return { copies: [], isLate: false };
  }
  const corruptIndex = random() < corruptRate ? Math.floor(random() * frame.length) : null;
  const bytes = frame.map((byte, index) => (index === corruptIndex ? ~byte : byte));
  return {
    copies: random() < duplicateRate ? [bytes, bytes] : [bytes],
    isLate: random() < lateRate,
  };
}

/** Returns the chunks in which `output` reaches the app. */
export function applyOutputFaults(faults: ActiveUsbFaults, output: Uint8Array): Uint8Array[] {
  const bytes = removeDroppedBytes(faults, output);
  return faults.fragmentRandom ? splitRandomly(bytes, faults.fragmentRandom) : [bytes];
}

function removeDroppedBytes(faults: ActiveUsbFaults, bytes: Uint8Array): Uint8Array {
  if (!faults.droppedBytes) {
    return bytes;
  }
  const { offset, byteCount } = faults.droppedBytes;
  faults.droppedBytes =
    offset + byteCount > bytes.length ? { offset: offset - bytes.length, byteCount } : undefined;
  return bytes.filter((_, index) => index < offset || index >= offset + byteCount);
}

function splitRandomly(bytes: Uint8Array, random: () => number): Uint8Array[] {
  const chunks: Uint8Array[] = [];
  let offset = 0;
  while (offset < bytes.length) {
    // Squaring favours the short chunks, which split headers and escape sequences.
    const length = 1 + Math.floor(random() ** 2 * USB_PACKET_SIZE);
    chunks.push(bytes.subarray(offset, offset + length));
    offset += length;
  }
  return chunks;
}
