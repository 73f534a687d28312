// The request and response of every command. docs/protocol.md describes their behaviour.
import { z } from 'zod';

import { REJECTION_CODES } from '@/domain/appError';
import { generalSetupSchema, wifiSettingsSchema } from '@/domain/configuration';
import { psetSchema, slotSchema, toolPsetSchema } from '@/domain/pset';
import { resultSchema } from '@/domain/result';
import { timestampSchema } from '@/domain/timestamp';
import { toolCalibrationSchema, toolInfoSchema, toolStatusSchema } from '@/domain/tool';
import { LOG_KINDS } from '@/domain/toolLog';
import { versionSchema } from '@/domain/version';

export const PROTOCOL_VERSION = 1;
export const MAX_RESULTS_PER_REQUEST = 10;

const emptySchema = z.object({});
const offsetSchema = z.object({ offset: z.int().min(0) });
/** Null if the slot is expected to be empty. */
const expectedRevisionSchema = z.string().nullable();
const wifiWriteSchema = z.object({ settings: wifiSettingsSchema, password: z.string().nullable() });

/** Commands that are safe to repeat, and may be in flight together. */
const IDEMPOTENT_COMMANDS = {
  hello: { request: z.object({ sessionId: z.string() }), response: toolInfoSchema },
  read_status: { request: emptySchema, response: toolStatusSchema },
  read_clock: { request: emptySchema, response: z.object({ time: timestampSchema }) },
  read_setup: { request: emptySchema, response: generalSetupSchema },
  read_calibration: { request: emptySchema, response: toolCalibrationSchema },
  read_wifi: {
    request: emptySchema,
    response: z.object({ wifi: wifiSettingsSchema.nullable(), wifiRevision: z.int() }),
  },
  read_pset: {
    request: z.object({ slot: slotSchema }),
    response: z.object({ toolPset: toolPsetSchema.nullable() }),
  },
  read_results: {
    request: z.object({
      counterEpoch: z.int(),
      firstCycleNumber: z.int().min(1),
      count: z.int().min(1).max(MAX_RESULTS_PER_REQUEST),
    }),
    response: z.object({ results: z.array(resultSchema) }),
  },
  read_curve: {
    request: z.object({ counterEpoch: z.int(), cycleNumber: z.int() }),
    response: emptySchema,
  },
  open_log: {
    request: z.object({ kind: z.enum(LOG_KINDS) }),
    response: z.object({ byteCount: z.int().min(0), sha256: z.hash('sha256') }),
  },
  read_log: { request: offsetSchema.extend({ kind: z.enum(LOG_KINDS) }), response: emptySchema },
  stage_pset: {
    request: z.object({ restoreId: z.string(), slot: slotSchema, pset: psetSchema }),
    response: emptySchema,
  },
  send_block: { request: offsetSchema, response: offsetSchema },
};

/** Commands that change the tool. They go one at a time, and each also carries `expectedSerial`. */
export const WRITE_COMMANDS = {
  write_pset: {
    request: z.object({
      slot: slotSchema,
      pset: psetSchema,
      expectedRevision: expectedRevisionSchema,
    }),
    response: emptySchema,
  },
  clear_slot: {
    request: z.object({ slot: slotSchema, expectedRevision: z.string() }),
    response: emptySchema,
  },
  set_active_slot: {
    request: z.object({ slot: slotSchema, expectedRevision: z.string() }),
    response: emptySchema,
  },
  write_setup: { request: z.object({ setup: generalSetupSchema }), response: emptySchema },
  write_wifi: { request: wifiWriteSchema, response: emptySchema },
  set_clock: { request: z.object({ time: timestampSchema }), response: emptySchema },
  unlock: { request: emptySchema, response: emptySchema },
  record_service: { request: z.object({ at: timestampSchema }), response: emptySchema },
  write_calibration: {
    request: z.object({
      expectedFactor: z.number(),
      calibrationFactor: z.number(),
      calibratedAt: timestampSchema,
    }),
    response: emptySchema,
  },
  factory_reset: { request: emptySchema, response: emptySchema },
  begin_restore: { request: z.object({ restoreId: z.string() }), response: emptySchema },
  commit_restore: {
    request: z.object({
      restoreId: z.string(),
      expectedConfigurationRevision: z.int(),
      stagedSlots: z.array(slotSchema),
      activeSlot: slotSchema.nullable(),
      setup: generalSetupSchema,
      /** Null keeps the tool's Wi-Fi settings. */
      wifi: wifiWriteSchema.nullable(),
    }),
    response: emptySchema,
  },
  enter_bootloader: { request: emptySchema, response: emptySchema },
  begin_firmware: {
    request: z.object({
      version: versionSchema,
      imageLength: z.int().min(1),
      imageSha256: z.hash('sha256'),
    }),
    response: offsetSchema,
  },
  verify_firmware: { request: emptySchema, response: emptySchema },
  activate_firmware: { request: emptySchema, response: emptySchema },
};

export const COMMANDS = { ...IDEMPOTENT_COMMANDS, ...WRITE_COMMANDS };

export const rejectionSchema = z.object({ code: z.enum(REJECTION_CODES), message: z.string() });
export const noSessionSchema = z.object({ code: z.literal('no_session') });
export const resultEventSchema = z.object({ event: z.literal('result'), result: resultSchema });

export type Command = keyof typeof COMMANDS;
export type WriteCommand = keyof typeof WRITE_COMMANDS;
export type IdempotentCommand = keyof typeof IDEMPOTENT_COMMANDS;
export type CommandRequest<Name extends Command> = z.infer<(typeof COMMANDS)[Name]['request']>;
export type CommandResponse<Name extends Command> = z.infer<(typeof COMMANDS)[Name]['response']>;
