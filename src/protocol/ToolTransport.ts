import type { AppError } from '@/domain/appError';
import type { Unsubscribe } from '@/platform/unsubscribe';

import type { Frame } from './frame';

export type RequestFrame = Pick<Frame, 'body' | 'tail'>;

/** One connection to one tool. It cannot be reopened after it has closed. */
export interface ToolTransport {
  /** Requests permission and opens the port. */
  connect(): Promise<void>;
  /**
   * Resolves to the tool's reply. Without one in `timeoutMs`, the frame is sent twice more with
   * the same request ID; then the connection closes with `tool_not_responding`.
   */
  send(frame: RequestFrame, timeoutMs?: number): Promise<Frame>;
  /** Reports the frames that the tool sends unasked. */
  onFrame(listener: (frame: Frame) => void): Unsubscribe;
  /** Reports the end of the connection once, whatever its cause. */
  onClose(listener: (reason: AppError) => void): Unsubscribe;
  close(): Promise<void>;
}
