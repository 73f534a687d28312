import { createNanoEvents } from 'nanoevents';

import { AppError } from '@/domain/appError';
import type { Unsubscribe } from '@/platform/unsubscribe';
import type { SerialPort, UsbSerial } from '@/platform/usbSerial';

import { encodeFrame, type Frame, FrameDecoder } from './frame';
import type { RequestFrame, ToolTransport } from './ToolTransport';

const REPLY_TIMEOUT_MS = 3000;
const MAX_ATTEMPT_COUNT = 3;

interface PendingRequest {
  requestId: number;
  bytes: Uint8Array;
  timeoutMs: number;
  attemptCount: number;
  timer?: ReturnType<typeof setTimeout>;
  resolve(reply: Frame): void;
  reject(error: AppError): void;
}

interface TransportEvents {
  frame(frame: Frame): void;
  close(reason: AppError): void;
}

/** `ToolTransport` over a USB serial port. */
export class SerialTransport implements ToolTransport {
  private readonly events = createNanoEvents<TransportEvents>();
  private readonly decoder = new FrameDecoder();
  private readonly pendingRequests = new Map<number, PendingRequest>();
  private port: SerialPort | null = null;
  private closeReason: AppError | null = null;
  private nextRequestId = 1;

  constructor(
    private readonly usbSerial: UsbSerial,
    private readonly deviceName: string,
  ) {}

  async connect(): Promise<void> {
    const isGranted = await this.usbSerial.requestPermission(this.deviceName);
    this.throwIfClosed();
    if (!isGranted) {
      throw new AppError('permission_denied', `USB permission for ${this.deviceName} was denied`);
    }
    this.port = await this.openPort();
    if (this.closeReason) {
      await this.port.close();
    }
    this.throwIfClosed();
  }

  send(frame: RequestFrame, timeoutMs = REPLY_TIMEOUT_MS): Promise<Frame> {
    return new Promise((resolve, reject) => {
      this.throwIfClosed();
      const requestId = this.nextRequestId++;
      const bytes = encodeFrame({ type: 'request', requestId, ...frame });
      const request = { requestId, bytes, timeoutMs, attemptCount: 0, resolve, reject };
      this.pendingRequests.set(requestId, request);
      this.sendAttempt(request);
    });
  }

  onFrame(listener: (frame: Frame) => void): Unsubscribe {
    return this.events.on('frame', listener);
  }

  onClose(listener: (reason: AppError) => void): Unsubscribe {
    return this.events.on('close', listener);
  }

  close(): Promise<void> {
    return this.closeWithReason(new AppError('tool_disconnected', 'The app closed the port'));
  }

  private async openPort(): Promise<SerialPort> {
    try {
      return await this.usbSerial.openPort(this.deviceName, {
        onData: chunk => this.handleData(chunk),
        onClose: () => this.handleLinkLoss(),
      });
    } catch (cause) {
      throw new AppError('port_open_failed', `Cannot open ${this.deviceName}`, { cause });
    }
  }

  private sendAttempt(request: PendingRequest): void {
    request.attemptCount++;
    request.timer = setTimeout(() => this.handleTimeout(request), request.timeoutMs);
    this.port?.write(request.bytes).catch((cause: unknown) => this.handleLinkLoss(cause));
  }

  private handleTimeout(request: PendingRequest): void {
    if (request.attemptCount < MAX_ATTEMPT_COUNT) {
      this.sendAttempt(request);
      return;
    }
    const message = `No reply to request ${request.requestId} after ${MAX_ATTEMPT_COUNT} attempts`;
    void this.closeWithReason(new AppError('tool_not_responding', message));
  }

  private handleData(chunk: Uint8Array): void {
    if (this.closeReason) {
      return;
    }
    for (const frame of this.decoder.decodeChunk(chunk)) {
      if (frame.type === 'event') {
        this.events.emit('frame', frame);
      } else if (frame.type !== 'request') {
        this.handleReply(frame);
      }
    }
  }

  /** A late or duplicate reply matches no pending request, and is dropped. */
  private handleReply(reply: Frame): void {
    const request = this.pendingRequests.get(reply.requestId);
    if (request) {
      clearTimeout(request.timer);
      this.pendingRequests.delete(reply.requestId);
      request.resolve(reply);
    }
  }

  private handleLinkLoss(cause?: unknown): void {
    const message = `Lost the link to ${this.deviceName}`;
    void this.closeWithReason(new AppError('tool_disconnected', message, { cause }));
  }

  private async closeWithReason(reason: AppError): Promise<void> {
    if (this.closeReason) {
      return;
    }
    this.closeReason = reason;
    for (const request of this.pendingRequests.values()) {
      clearTimeout(request.timer);
      request.reject(reason);
    }
    this.pendingRequests.clear();
    this.events.emit('close', reason);
    await this.port?.close();
  }

  private throwIfClosed(): void {
    if (this.closeReason) {
      throw this.closeReason;
    }
  }
}
