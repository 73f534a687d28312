interface TransferFaultOptions {
  /** False makes the bootloader lose what it has stored. The default is true. */
  keepsOffset?: boolean;
}

interface ActiveToolFaults {
  storesDifferentValue?: boolean;
  restartsBeforeReply?: boolean;
  bootDelayMs?: number;
  revertsFirmware?: boolean;
  slotAlteredByUpgrade?: number;
  factorAfterUpgrade?: number;
  partialBlockByteCount?: number;
  corruptByteOffset?: number;
  receiveBufferCount?: number;
  unacknowledgedBlockIndex?: number;
  transferFault?: { event: 'reboot' | 'stall' | 'detach'; offset: number } & TransferFaultOptions;
}

/** Faults of the firmware. One that says "next" or "once" clears itself; the others stay. */
export class ToolFaults {
  active: ActiveToolFaults = {};
  /** The number of requests that found no free receive buffer. */
  discardedRequestCount = 0;

  clear(): void {
    this.active = {};
  }

  /** Acknowledges the next write that changes the tool, but stores another value, or none. */
  storeDifferentValue(): void {
    this.active.storesDifferentValue = true;
  }

  /**
   * Executes the next write, and restarts instead of replying. The port stays open, as it does
   * behind a bridge chip or a controller.
   */
  restartBeforeReply(): void {
    this.active.restartsBeforeReply = true;
  }

  /** The reboot into a new image takes `delayMs`. */
  delayBoot(delayMs: number): void {
    this.active.bootDelayMs = delayMs;
  }

  /** Acknowledges `activate_firmware`, but boots the old version. */
  revertFirmware(): void {
    this.active.revertsFirmware = true;
  }

  alterPsetOnUpgrade(slot: number): void {
    this.active.slotAlteredByUpgrade = slot;
  }

  alterCalibrationOnUpgrade(calibrationFactor: number): void {
    this.active.factorAfterUpgrade = calibrationFactor;
  }

  /** Stores only the first `byteCount` bytes of the next block. */
  acceptPartialBlock(byteCount: number): void {
    this.active.partialBlockByteCount = byteCount;
  }

  /** Inverts the image byte at `offset` once, as it is stored. */
  corruptStoredByte(offset: number): void {
    this.active.corruptByteOffset = offset;
  }

  /** Discards requests beyond `bufferCount` in flight. A later `hello` advertises that window. */
  limitReceiveBuffers(bufferCount: number): void {
    this.active.receiveBufferCount = bufferCount;
  }

  /** Stores the block with the zero-based `blockIndex`, but sends no reply to it, once. */
  dropAcknowledgement(blockIndex: number): void {
    this.active.unacknowledgedBlockIndex = blockIndex;
  }

  /** Reboots into the bootloader once, instead of acknowledging the block that reaches `offset`. */
  rebootAtOffset(offset: number, options?: TransferFaultOptions): void {
    this.active.transferFault = { event: 'reboot', offset, ...options };
  }

  /** Like `rebootAtOffset`, but stays attached and silent until the port is opened again. */
  stallAtOffset(offset: number, options?: TransferFaultOptions): void {
    this.active.transferFault = { event: 'stall', offset, ...options };
  }

  /** Like `rebootAtOffset`, but stays detached until `attachTool`. */
  detachAtOffset(offset: number, options?: TransferFaultOptions): void {
    this.active.transferFault = { event: 'detach', offset, ...options };
  }
}
