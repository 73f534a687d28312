import type { Emitter } from 'nanoevents';

import type { RejectionCode } from '@/domain/appError';
import type { Pset } from '@/domain/pset';
import type { Result } from '@/domain/result';
import type { LogKind } from '@/domain/toolLog';
import type { ToolModel } from '@/domain/toolModel';
import type { Frame } from '@/protocol/frame';
import type { Command, CommandRequest, CommandResponse } from '@/protocol/messages';
import type { ToolFaults } from '@dev/simulator/tool/ToolFaults';
import type { ToolMemory } from '@dev/simulator/tool/toolMemory';
import type { ToolStorage } from '@dev/simulator/tool/ToolStorage';

export interface ToolEvents {
  change(): void;
  /** The tool has executed or rejected a request, and has not replied yet. */
  request(body: Record<string, unknown>): void;
  result(result: Result): void;
  /** `durationMs` overrides the usual time until the tool enumerates again. */
  reboot(durationMs?: number): void;
  stall(): void;
  detach(): void;
}

/** What a tool forgets on a reboot or a new `sessionId`. */
export interface Session {
  sessionId: string;
  lastWriteReply: Frame | null;
  restore: { restoreId: string; psetsBySlot: Map<number, Pset> } | null;
  openLogs: Partial<Record<LogKind, Uint8Array>>;
  hasBegunFirmware: boolean;
}

export interface ToolContext {
  toolModel: ToolModel;
  memory: ToolMemory;
  storage: ToolStorage;
  faults: ToolFaults;
  events: Emitter<ToolEvents>;
}

export interface CommandContext extends ToolContext {
  session: Session;
  /** The binary tail of the request. */
  tail: Uint8Array;
}

/** A handler returns a response body, a binary tail, nothing for `{}`, or null for no reply. */
export type CommandHandlers<Names extends Command> = {
  [Name in Names]: (
    context: CommandContext,
    request: CommandRequest<Name>,
  ) => CommandResponse<Name> | Uint8Array | null | void;
};

/** Thrown before anything has changed, and sent as a rejection frame. */
export class Rejection extends Error {
  constructor(
    readonly code: RejectionCode | 'no_session',
    message: string,
  ) {
    super(message);
  }
}

export function rejectUnless(
  condition: unknown,
  code: Rejection['code'],
  message: string,
): asserts condition {
  if (!condition) {
    throw new Rejection(code, message);
  }
}
