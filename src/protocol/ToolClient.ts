import { Mutex, Semaphore } from 'async-mutex';
import { v4 as createUuid } from 'uuid';
import { z } from 'zod';

import { AppError } from '@/domain/appError';
import { SLOTS } from '@/domain/pset';
import type { Result } from '@/domain/result';
import type { ToolInfo, ToolState } from '@/domain/tool';
import type { Unsubscribe } from '@/platform/unsubscribe';

import { EMPTY_TAIL, type Frame } from './frame';
import {
  type Command,
  type CommandRequest,
  type CommandResponse,
  COMMANDS,
  type IdempotentCommand,
  noSessionSchema,
  PROTOCOL_VERSION,
  rejectionSchema,
  resultEventSchema,
  type WriteCommand,
} from './messages';
import type { ToolTransport } from './ToolTransport';

/** Erasing and hashing flash memory take longer than the transport's default timeout. */
const TIMEOUT_MS_BY_COMMAND: Partial<Record<Command, number>> = {
  begin_firmware: 40_000,
  verify_firmware: 20_000,
};

const MAX_READING_ATTEMPT_COUNT = 5;
const MAX_CLOCK_ROUND_TRIP_MS = 1000;

interface Reply<Name extends Command> {
  body: CommandResponse<Name>;
  tail: Uint8Array;
}

/** Sends typed commands to one tool, within the window that the tool advertises. */
export class ToolClient {
  private readonly requestWindow: Semaphore;
  private readonly writeMutex = new Mutex();

  private constructor(
    private readonly transport: ToolTransport,
    private readonly sessionId: string,
    readonly info: ToolInfo,
  ) {
    this.requestWindow = new Semaphore(info.windowSize);
  }

  /** Performs the handshake on a connected transport. */
  static async startSession(transport: ToolTransport): Promise<ToolClient> {
    const sessionId = createUuid();
    const reply = await transport.send({ body: { command: 'hello', sessionId }, tail: EMPTY_TAIL });
    // Checked first, because another protocol version may have another reply shape.
    const { protocolVersion } = parseReply('hello', reply, z.object({ protocolVersion: z.int() }));
    if (protocolVersion !== PROTOCOL_VERSION) {
      const message = `protocolVersion is ${protocolVersion}, expected ${PROTOCOL_VERSION}`;
      throw new AppError('protocol_unsupported', message);
    }
    const info = parseReply('hello', reply, COMMANDS.hello.response);
    return new ToolClient(transport, sessionId, info);
  }

  /** Sends a command that is safe to repeat. Calls beyond the window wait their turn. */
  async sendRequest<Name extends IdempotentCommand>(
    command: Name,
    request: CommandRequest<Name>,
    tail: Uint8Array = EMPTY_TAIL,
  ): Promise<CommandResponse<Name>> {
    return (await this.exchangeFrames(command, request, tail)).body;
  }

  /**
   * Sends a command that changes the tool. Call it only inside `runAuditedWrite`. With an
   * `expectedConfigurationRevision`, the tool rejects it at any other revision.
   */
  sendWrite<Name extends WriteCommand>(
    command: Name,
    request: CommandRequest<Name>,
    expectedConfigurationRevision?: number,
  ): Promise<CommandResponse<Name>> {
    const guards = { expectedSerial: this.info.serial, expectedConfigurationRevision };
    return this.writeMutex.runExclusive(async () => {
      const guardedRequest = { ...guards, ...request };
      return (await this.exchangeFrames(command, guardedRequest, EMPTY_TAIL)).body;
    });
  }

  /** Sends a command whose reply is a binary tail. */
  async readBytes<Name extends 'read_curve' | 'read_log'>(
    command: Name,
    request: CommandRequest<Name>,
  ): Promise<Uint8Array> {
    return (await this.exchangeFrames(command, request, EMPTY_TAIL)).tail;
  }

  /** Repeats the handshake, which is the only source of a bootloader's current battery level. */
  async readInfo(): Promise<ToolInfo> {
    const info = await this.sendRequest('hello', { sessionId: this.sessionId });
    // A controller keeps the port open while its tool is exchanged.
    if (info.serial !== this.info.serial) {
      await this.transport.close();
      const message = `The serial is now ${info.serial}, expected ${this.info.serial}`;
      throw new AppError('serial_mismatch', message);
    }
    return info;
  }

  /** Reads again if the tool changes meanwhile, so a reading never mixes two configurations. */
  async readToolState(): Promise<ToolState> {
    for (let attemptCount = 0; attemptCount < MAX_READING_ATTEMPT_COUNT; attemptCount++) {
      const { configurationRevision, usedSlots } = await this.sendRequest('read_status', {});
      const settings = await this.readSettings(SLOTS.filter(slot => usedSlots.includes(slot)));
      const status = await this.sendRequest('read_status', {});
      if (status.configurationRevision === configurationRevision) {
        return { info: this.info, status, ...settings };
      }
    }
    const message = `configurationRevision changed during ${MAX_READING_ATTEMPT_COUNT} readings`;
    throw new AppError('tool_reply_invalid', message);
  }

  /** Unknown events are ignored, so that newer firmware can add some. */
  onResult(listener: (result: Result) => void): Unsubscribe {
    return this.transport.onFrame(frame => {
      const event = resultEventSchema.safeParse(frame.body);
      if (event.success) {
        listener(event.data.result);
      }
    });
  }

  private async readSettings(slots: number[]): Promise<Omit<ToolState, 'info' | 'status'>> {
    const [clockOffsetMs, calibration, setup, wifiState, slotReplies] = await Promise.all([
      this.readClockOffset(),
      this.sendRequest('read_calibration', {}),
      this.sendRequest('read_setup', {}),
      this.sendRequest('read_wifi', {}),
      Promise.all(slots.map(slot => this.sendRequest('read_pset', { slot }))),
    ]);
    const psets = slotReplies.flatMap(({ toolPset }) => toolPset ?? []);
    return { calibration, setup, ...wifiState, psets, clockOffsetMs };
  }

  /** A late reply makes the tool's clock appear behind, so the highest offset is the closest. */
  private async readClockOffset(): Promise<number> {
    let offsetMs = -Infinity;
    for (let attemptCount = 0; attemptCount < MAX_READING_ATTEMPT_COUNT; attemptCount++) {
      const sendTime = Date.now();
      const { time } = await this.sendRequest('read_clock', {});
      offsetMs = Math.max(offsetMs, time - Date.now());
      if (Date.now() - sendTime <= MAX_CLOCK_ROUND_TRIP_MS) {
        break;
      }
    }
    return offsetMs;
  }

  private async exchangeFrames<Name extends Command>(
    command: Name,
    request: object,
    tail: Uint8Array,
  ): Promise<Reply<Name>> {
    const reply = await this.requestWindow.runExclusive(() =>
      this.transport.send({ body: { command, ...request }, tail }, TIMEOUT_MS_BY_COMMAND[command]),
    );
    // The tool may have executed an earlier attempt before it restarted, so this is no refusal.
    if (reply.type === 'rejection' && noSessionSchema.safeParse(reply.body).success) {
      await this.transport.close();
      throw new AppError('tool_disconnected', `The tool had no session for ${command}`);
    }
    const body = parseReply<unknown>(command, reply, COMMANDS[command].response);
    return { body: body as CommandResponse<Name>, tail: reply.tail };
  }
}

/** Returns the body of a response, and throws the error of a rejection. */
function parseReply<Body>(command: Command, reply: Frame, schema: z.ZodType<Body>): Body {
  if (reply.type === 'rejection') {
    const { code, message } = parseBody(command, reply, rejectionSchema);
    throw new AppError(code, `The tool rejected ${command}: ${message}`);
  }
  return parseBody(command, reply, schema);
}

function parseBody<Body>(command: Command, reply: Frame, schema: z.ZodType<Body>): Body {
  const parsed = schema.safeParse(reply.body);
  if (!parsed.success) {
    const message = `Invalid reply to ${command}: ${z.prettifyError(parsed.error)}`;
    throw new AppError('tool_reply_invalid', message);
  }
  return parsed.data;
}
