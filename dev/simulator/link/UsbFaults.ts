import { randomLcg } from 'd3-random';

import type { ToolInfo } from '@/domain/tool';
import { type Command, COMMANDS, WRITE_COMMANDS } from '@/protocol/messages';
import type { SimulatedTool } from '@dev/simulator/SimulatedTool';

/** Android reports an unplug both as a read error and as a detach event, in either order. */
export type DetachOrder = 'read_error_first' | 'detach_event_first';

/** Each rate is the probability per frame, from 0 to 1. */
interface FrameFaultRates {
  dropRate?: number;
  corruptRate?: number;
  duplicateRate?: number;
  /** A late frame arrives after the app's reply timeout. */
  lateRate?: number;
}

export interface ActiveUsbFaults {
  droppedBytes?: { offset: number; byteCount: number };
  fragmentRandom?: () => number;
  coalescesFrames?: boolean;
  suppressesReplies?: boolean;
  holdsAlignedWrites?: boolean;
  frameFaults?: FrameFaultRates & { random: () => number };
  openFailureCount?: number;
  permissionDenialCount?: number;
  permissionDelayMs?: number;
  omitsDescriptorStrings?: boolean;
  enumerationDelayMs?: number;
  /** What enumerates after a reboot into `mode`, instead of the rebooted tool. */
  rebootSubstitute?: { mode: ToolInfo['mode']; tool: SimulatedTool | null };
  detachTrigger?: {
    commands: string[];
    remainingCount: number;
    timing: 'before' | 'after';
    order?: DetachOrder;
  };
}

/** The faults that act at once, which the bus performs. */
interface BusActions {
  failRead(): void;
  attachUnrelatedDevice(): () => void;
  cycleConnection(cycleCount: number): Promise<void>;
}

/** Faults of the cable and the phone's USB stack. Those without a count stay until `clear()`. */
export class UsbFaults {
  active: ActiveUsbFaults = {};

  constructor(private readonly bus: BusActions) {}

  clear(): void {
    this.active = {};
  }

  /** Loses `byteCount` bytes of the tool's output, starting `offset` bytes from now. */
  dropBytes(offset: number, byteCount: number): void {
    this.active.droppedBytes = { offset, byteCount };
  }

  /** Splits the tool's output into chunks of 1 to 64 bytes. */
  fragmentOutput(seed: number): void {
    this.active.fragmentRandom = randomLcg(seed);
  }

  /** Withholds each event, and delivers it in one chunk with the next reply. */
  coalesceFrames(): void {
    this.active.coalescesFrames = true;
  }

  /** The tool executes requests, but none of its output arrives. */
  suppressReplies(isSuppressed = true): void {
    this.active.suppressesReplies = isSuppressed;
  }

  /** Withholds a write whose length is a multiple of 64 until more bytes follow. */
  holdPacketAlignedWrite(): void {
    this.active.holdsAlignedWrites = true;
  }

  /** Drops, corrupts, duplicates and delays frames at random, in both directions. */
  injectFrameFaults({ seed, ...rates }: FrameFaultRates & { seed: number }): void {
    this.active.frameFaults = { ...rates, random: randomLcg(seed) };
  }

  /** Closes every open port with an I/O error, without a detach event. */
  failRead(): void {
    this.bus.failRead();
  }

  failOpen(attemptCount = 1): void {
    this.active.openFailureCount = attemptCount;
  }

  /** Denies the next `attemptCount` prompts. A device that has permission does not prompt. */
  denyPermission(attemptCount = 1): void {
    this.active.permissionDenialCount = attemptCount;
  }

  /** Each prompt stays open for `delayMs`, or until its device is detached. */
  delayPermission(delayMs: number): void {
    this.active.permissionDelayMs = delayMs;
  }

  /** Lists devices without their descriptor strings, of which `UsbDevice` has `productName`. */
  omitUsbSerialNumber(): void {
    this.active.omitsDescriptorStrings = true;
  }

  /** Lists a serial device that never answers, at index 0. Returns a function that detaches it. */
  attachUnrelatedDevice(): () => void {
    return this.bus.attachUnrelatedDevice();
  }

  /** Replugs each tool `cycleCount` times. Each closed port then repeats its last data event. */
  cycleConnection(cycleCount: number): Promise<void> {
    return this.bus.cycleConnection(cycleCount);
  }

  /** Every reboot takes `delayMs`. */
  delayEnumeration(delayMs: number): void {
    this.active.enumerationDelayMs = delayMs;
  }

  /** After the next reboot into `mode`, `tool` enumerates instead of the rebooted tool. */
  attachDifferentTool(tool: SimulatedTool, mode: ToolInfo['mode'] = 'application'): void {
    this.active.rebootSubstitute = { mode, tool };
  }

  /** After the next reboot into `mode`, the tool stays detached. */
  skipEnumeration(mode: ToolInfo['mode'] = 'application'): void {
    this.active.rebootSubstitute = { mode, tool: null };
  }

  /** Executes the next `command`, by default the next write, and detaches instead of replying. */
  detachBeforeReply(command?: Command, order?: DetachOrder): void {
    const commands = command ? [command] : Object.keys(WRITE_COMMANDS);
    this.active.detachTrigger = { commands, remainingCount: 1, timing: 'after', order };
  }

  /**
   * Detaches before or after executing a request, without replying. A `requestNumber` of 1 is the
   * next request. If `command` is given, other requests do not count.
   */
  detachAtRequest(requestNumber: number, timing: 'before' | 'after', command?: Command): void {
    const commands = command ? [command] : Object.keys(COMMANDS);
    this.active.detachTrigger = { commands, remainingCount: requestNumber, timing };
  }
}
