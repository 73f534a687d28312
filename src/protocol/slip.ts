// SLIP (RFC 1055) delimits packets in the serial byte stream.
const END = 0xc0;
const ESC = 0xdb;
const ESC_END = 0xdc;
const ESC_ESC = 0xdd;

const USB_PACKET_SIZE = 64;

export function encodeSlip(packet: Uint8Array): Uint8Array {
  const output = new Uint8Array(packet.length * 2 + 3);
  let length = 0;
  // The leading END terminates any noise that the receiver has accumulated.
  output[length++] = END;
  for (const byte of packet) {
    if (byte === END || byte === ESC) {
      output[length++] = ESC;
      output[length++] = byte === END ? ESC_END : ESC_ESC;
    } else {
      output[length++] = byte;
    }
  }
  output[length++] = END;
  // Some USB stacks withhold a write that exactly fills its last packet until more bytes arrive.
  if (length % USB_PACKET_SIZE === 0) {
    output[length++] = END;
  }
  return output.slice(0, length);
}

/** Reassembles packets from chunks of any size. Packets over `maxPacketSize` are discarded. */
export class SlipDecoder {
  private readonly buffer: Uint8Array;
  private length = 0;
  private isEscaped = false;
  private hasOverflowed = false;

  constructor(maxPacketSize: number) {
    this.buffer = new Uint8Array(maxPacketSize);
  }

  /** Returns the packets that `chunk` completes. */
  decodeChunk(chunk: Uint8Array): Uint8Array[] {
    const packets: Uint8Array[] = [];
    for (const byte of chunk) {
      if (byte === END) {
        if (this.length > 0 && !this.hasOverflowed) {
          packets.push(this.buffer.slice(0, this.length));
        }
        this.length = 0;
        this.hasOverflowed = false;
      } else if (this.length === this.buffer.length) {
        this.hasOverflowed = true;
      } else if (this.isEscaped) {
        this.buffer[this.length++] = byte === ESC_END ? END : ESC;
      } else if (byte !== ESC) {
        this.buffer[this.length++] = byte;
      }
      this.isEscaped = byte === ESC;
    }
    return packets;
  }
}
