import { _SHA256 } from '@noble/hashes/sha2.js';

const HASH_WORD_COUNT = 8;

/** A SHA-256 whose state can be saved as JSON, so that a saved tool need not hold its image. */
export class ResumableSha256 extends _SHA256 {
  static fromState([length = 0, ...values]: number[]): ResumableSha256 {
    const hash = new ResumableSha256();
    const pendingBytes = values.slice(HASH_WORD_COUNT);
    hash.S.set(values.slice(0, HASH_WORD_COUNT));
    hash.buffer.set(pendingBytes);
    hash.pos = pendingBytes.length;
    hash.length = length;
    return hash;
  }

  /** Returns the input length, the hash words and the bytes of the incomplete block. */
  getState(): number[] {
    return [this.length, ...this.get(), ...this.buffer.subarray(0, this.pos)];
  }
}
