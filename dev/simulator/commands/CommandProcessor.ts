import { z } from 'zod';

import { EMPTY_TAIL, type Frame } from '@/protocol/frame';
import { type Command, type CommandRequest, COMMANDS, WRITE_COMMANDS } from '@/protocol/messages';

import {
  type CommandHandlers,
  Rejection,
  rejectUnless,
  type Session,
  type ToolContext,
} from './commandContext';
import { FAULTY_WRITE_HANDLERS } from './faultyWrites';
import { BOOTLOADER_COMMANDS, FIRMWARE_HANDLERS } from './firmwareCommands';
import { READ_HANDLERS } from './readCommands';
import { checkExpectedValue, WRITE_HANDLERS } from './writeCommands';

const HANDLERS: CommandHandlers<Command> = {
  ...READ_HANDLERS,
  ...WRITE_HANDLERS,
  ...FIRMWARE_HANDLERS,
};

/** A body without a command is treated like an unknown command. */
const requestBodySchema = z.looseObject({ command: z.string() }).catch({ command: '' });

export type RequestBody = z.infer<typeof requestBodySchema>;

export interface Request extends Frame {
  body: RequestBody;
}

export function parseRequest(frame: Frame): Request {
  return { ...frame, body: requestBodySchema.parse(frame.body) };
}

export function isWriteCommand(command: string): boolean {
  return Object.hasOwn(WRITE_COMMANDS, command);
}

/** Applies the protocol's session, mode and write rules, then runs a command's handler. */
export class CommandProcessor {
  isBusy = false;
  private session: Session | null = null;

  constructor(private readonly tool: ToolContext) {
    tool.events.on('reboot', () => {
      this.session = null;
    });
  }

  get hasSession(): boolean {
    return this.session !== null;
  }

  /** Returns the reply, or null if a fault suppresses it. */
  processRequest(request: Request): Frame | null {
    const { session } = this;
    if (!session || !isWriteCommand(request.body.command)) {
      return this.createReply(request);
    }
    if (request.requestId === session.lastWriteReply?.requestId) {
      return session.lastWriteReply;
    }
    const reply = this.createReply(request);
    if (this.tool.faults.active.restartsBeforeReply) {
      delete this.tool.faults.active.restartsBeforeReply;
      this.session = null;
      return null;
    }
    if (request.requestId > getLastWriteId(session)) {
      session.lastWriteReply = reply;
    }
    return reply;
  }

  private createReply(request: Request): Frame | null {
    const { requestId } = request;
    try {
      const session = this.getSession(request);
      const output = this.runCommand(this.parseCommand(request.body.command), request, session);
      return output instanceof Uint8Array
        ? { type: 'response', requestId, body: {}, tail: output }
        : output && { type: 'response', requestId, body: output, tail: EMPTY_TAIL };
    } catch (error) {
      if (!(error instanceof Rejection)) {
        throw error;
      }
      const body = { code: error.code, message: error.message };
      return { type: 'rejection', requestId, body, tail: EMPTY_TAIL };
    }
  }

  private parseCommand(name: string): Command {
    const { mode } = this.tool.memory;
    const requiredMode = BOOTLOADER_COMMANDS.some(command => command === name)
      ? 'bootloader'
      : 'application';
    rejectUnless(
      Object.hasOwn(COMMANDS, name) && (name === 'hello' || mode === requiredMode),
      'unsupported_command',
      `command "${name}" is not available in ${mode} mode`,
    );
    return name as Command;
  }

  private getSession(request: Request): Session {
    if (request.body.command === 'hello') {
      this.startSession(parseParameters('hello', request).sessionId);
    }
    rejectUnless(this.session, 'no_session', 'hello must come first');
    return this.session;
  }

  private runCommand<Name extends Command>(
    command: Name,
    request: Request,
    session: Session,
  ): object | null {
    if (isWriteCommand(command)) {
      this.checkWrite(request, session);
    }
    const context = { ...this.tool, session, tail: request.tail };
    const output = this.selectHandler(command)(context, parseParameters(command, request));
    return output === undefined ? {} : output;
  }

  private startSession(sessionId: string): void {
    if (sessionId !== this.session?.sessionId) {
      this.session = {
        sessionId,
        lastWriteReply: null,
        restore: null,
        openLogs: {},
        hasBegunFirmware: false,
      };
    }
  }

  private checkWrite({ requestId, body }: Request, session: Session): void {
    const lastWriteId = getLastWriteId(session);
    const { serial, configurationRevision } = this.tool.memory;
    const { expectedConfigurationRevision = configurationRevision } = body;
    rejectUnless(
      requestId > lastWriteId,
      'stale_request',
      `Request ID ${requestId} is below the last write ID ${lastWriteId}`,
    );
    rejectUnless(
      body.expectedSerial === serial,
      'serial_mismatch',
      `expectedSerial is ${body.expectedSerial}, but this tool is ${serial}`,
    );
    rejectUnless(!this.isBusy, 'tool_busy', 'A rundown is in progress');
    checkExpectedValue(
      'expectedConfigurationRevision',
      expectedConfigurationRevision,
      configurationRevision,
    );
  }

  private selectHandler<Name extends Command>(command: Name): CommandHandlers<Command>[Name] {
    const { active } = this.tool.faults;
    const faultyHandler = FAULTY_WRITE_HANDLERS[command];
    if (active.storesDifferentValue && faultyHandler) {
      delete active.storesDifferentValue;
      return faultyHandler;
    }
    return HANDLERS[command];
  }
}

function getLastWriteId(session: Session): number {
  return session.lastWriteReply?.requestId ?? 0;
}

function parseParameters<Name extends Command>(
  command: Name,
  request: Request,
): CommandRequest<Name> {
  const parsed = COMMANDS[command].request.safeParse(request.body);
  if (!parsed.success) {
    throw new Rejection('invalid_request', z.prettifyError(parsed.error));
  }
  return parsed.data as CommandRequest<Name>;
}
