import { concatBytes } from '@noble/hashes/utils.js';

import type { Result } from '@/domain/result';
import type { Unsubscribe } from '@/platform/unsubscribe';
import type { SerialPort, SerialPortListener } from '@/platform/usbSerial';
import { EMPTY_TAIL, encodeFrame, type Frame, FrameDecoder } from '@/protocol/frame';
import { parseRequest, type Request } from '@dev/simulator/commands/CommandProcessor';
import type { SimulatedTool } from '@dev/simulator/SimulatedTool';

import { LinkChannel, type LinkOptions } from './LinkChannel';
import { applyFrameFaults, applyOutputFaults, USB_PACKET_SIZE } from './streamFaults';
import type { ActiveUsbFaults, DetachOrder, UsbFaults } from './UsbFaults';

const LATE_FRAME_DELAY_MS = 4000;

interface PortOptions {
  tool: SimulatedTool;
  link: LinkOptions;
  faults: UsbFaults;
  listener: SerialPortListener;
  detachTool(order?: DetachOrder): void;
}

/** One open connection. It carries bytes between the app and a tool, and applies link faults. */
export class SimulatedPort implements SerialPort {
  isOpen = true;
  private readonly requestChannel: LinkChannel;
  private readonly replyChannel: LinkChannel;
  private readonly decoder = new FrameDecoder();
  private readonly subscriptions: Unsubscribe[];
  private readonly heldWrites: Uint8Array[] = [];
  private readonly heldOutput: Uint8Array[] = [];
  private lastChunk: Uint8Array | null = null;
  private usedBufferCount = 0;
  private isToolHalted = false;

  constructor(private readonly options: PortOptions) {
    const { link, tool } = options;
    this.requestChannel = new LinkChannel(link);
    this.replyChannel = new LinkChannel(link);
    const haltTool = (): void => {
      this.isToolHalted = true;
    };
    this.subscriptions = [
      tool.events.on('result', result => this.sendResult(result)),
      tool.events.on('reboot', haltTool),
      tool.events.on('stall', haltTool),
    ];
  }

  async write(bytes: Uint8Array): Promise<void> {
    if (!this.isOpen) {
      throw new Error('The port is closed');
    }
    this.heldWrites.push(bytes);
    if (this.activeFaults.holdsAlignedWrites && bytes.length % USB_PACKET_SIZE === 0) {
      return;
    }
    for (const frame of this.heldWrites.splice(0)) {
      this.transmitFrame(this.requestChannel, frame, Date.now(), (input, arrivalTime) =>
        this.receiveInput(input, arrivalTime),
      );
    }
  }

  async close(): Promise<void> {
    this.isOpen = false;
    this.requestChannel.close();
    this.replyChannel.close();
    this.subscriptions.forEach(unsubscribe => unsubscribe());
  }

  /** Closes the port as a detach or an I/O error does. */
  closeWithError(): void {
    if (this.isOpen) {
      void this.close();
      this.options.listener.onClose();
    }
  }

  /** Repeats the last data event, even if the port is closed. */
  repeatLastChunk(): void {
    if (this.lastChunk) {
      this.options.listener.onData(this.lastChunk);
    }
  }

  private get activeFaults(): ActiveUsbFaults {
    return this.options.faults.active;
  }

  private transmitFrame(
    channel: LinkChannel,
    frame: Uint8Array,
    sendTime: number,
    receive: (bytes: Uint8Array, arrivalTime: number) => void,
  ): void {
    const { copies, isLate } = applyFrameFaults(this.activeFaults, frame);
    function transmitCopies(time: number): void {
      for (const bytes of copies) {
        channel.transmit(bytes.length, time, arrivalTime => receive(bytes, arrivalTime));
      }
    }
    if (isLate) {
      setTimeout(() => transmitCopies(Date.now()), LATE_FRAME_DELAY_MS);
    } else {
      transmitCopies(sendTime);
    }
  }

  private receiveInput(bytes: Uint8Array, arrivalTime: number): void {
    const { faults } = this.options.tool;
    for (const frame of this.decoder.decodeChunk(bytes)) {
      if (frame.type !== 'request' || this.isToolHalted || !this.isOpen) {
        continue;
      }
      if (this.usedBufferCount >= (faults.active.receiveBufferCount ?? Infinity)) {
        faults.discardedRequestCount++;
        continue;
      }
      this.usedBufferCount++;
      this.answerRequest(parseRequest(frame), arrivalTime);
      // A request occupies its buffer until the link has carried its reply.
      this.replyChannel.transmit(0, arrivalTime, () => this.usedBufferCount--);
    }
  }

  private answerRequest(request: Request, arrivalTime: number): void {
    const { tool, detachTool } = this.options;
    const trigger = this.activeFaults.detachTrigger;
    if (trigger?.commands.includes(request.body.command) && --trigger.remainingCount === 0) {
      delete this.activeFaults.detachTrigger;
      if (trigger.timing === 'after') {
        tool.handleRequest(request);
      }
      detachTool(trigger.order);
      return;
    }
    const reply = tool.handleRequest(request);
    if (reply) {
      this.sendFrame(reply, arrivalTime);
    }
  }

  private sendResult(result: Result): void {
    const body = { event: 'result', result };
    this.sendFrame({ type: 'event', requestId: 0, body, tail: EMPTY_TAIL }, Date.now());
  }

  private sendFrame(frame: Frame, sendTime: number): void {
    if (this.activeFaults.suppressesReplies) {
      return;
    }
    this.heldOutput.push(encodeFrame(frame));
    if (frame.type === 'event' && this.activeFaults.coalescesFrames) {
      return;
    }
    const output = concatBytes(...this.heldOutput.splice(0));
    this.transmitFrame(this.replyChannel, output, sendTime, bytes => this.deliverOutput(bytes));
  }

  private deliverOutput(bytes: Uint8Array): void {
    for (const chunk of applyOutputFaults(this.activeFaults, bytes)) {
      this.lastChunk = chunk;
      this.options.listener.onData(chunk);
    }
  }
}
