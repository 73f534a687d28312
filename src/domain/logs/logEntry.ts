import Papa from 'papaparse';
import { z } from 'zod';

import { slotSchema } from '@/domain/pset';
import { resultSchema } from '@/domain/result';
import type { LogKind } from '@/domain/toolLog';

const timeCell = z.iso.datetime().transform(text => Date.parse(text));
const numberCell = z.string().trim().min(1).transform(Number).pipe(z.number());
const emptyCell = z.literal('').transform(() => null);
/** Newer firmware may append columns. */
const extraCell = z.string();

const eventSchema = z.discriminatedUnion('name', [
  z.object({
    name: z.enum(['pset_written', 'slot_cleared', 'slot_activated']),
    value: numberCell.pipe(slotSchema),
  }),
  z.object({ name: z.literal('calibrated'), value: numberCell }),
  z.object({ name: z.literal('firmware_upgraded'), value: z.string() }),
  z.object({ name: z.literal('battery_fitted'), value: emptyCell.or(numberCell) }),
  z.object({
    name: z.enum([
      'setup_written',
      'wifi_written',
      'clock_set',
      'locked',
      'unlocked',
      'service_recorded',
      'restored',
      'factory_reset',
    ]),
  }),
]);

const resultRowSchema = z
  .tuple(
    [timeCell, numberCell, numberCell, numberCell, numberCell, numberCell, z.string(), z.string()],
    extraCell,
  )
  .transform(([at, cycleNumber, psetSlot, torque, angle, speedRpm, status, errorCode]) => ({
    kind: 'result' as const,
    at,
    cycleNumber,
    psetSlot,
    torque,
    angle,
    speedRpm,
    /** Null if this app version does not know the status. */
    status: resultSchema.shape.status.safeParse(status).data ?? null,
    errorCode: errorCode || null,
  }));

const eventRowSchema = z
  .tuple([timeCell, z.string(), z.string()], extraCell)
  .transform(([at, name, value]) => ({
    kind: 'event' as const,
    at,
    /** Null if this app version does not know the event or the form of its value. */
    event: eventSchema.safeParse({ name, value }).data ?? null,
  }));

const errorRowSchema = z
  .tuple([timeCell, z.string().min(1), emptyCell.or(numberCell)], extraCell)
  .transform(([at, errorCode, cycleNumber]) => ({
    kind: 'error' as const,
    at,
    errorCode,
    cycleNumber,
  }));

const ROW_SCHEMAS = { result: resultRowSchema, event: eventRowSchema, error: errorRowSchema };

export const UNREADABLE_ENTRY = { kind: 'unreadable', at: null } as const;

export type LogEvent = z.infer<typeof eventSchema>;
export type ResultLogEntry = z.infer<typeof resultRowSchema>;
export type EventLogEntry = z.infer<typeof eventRowSchema>;
export type ErrorLogEntry = z.infer<typeof errorRowSchema>;
export type LogEntry = ResultLogEntry | EventLogEntry | ErrorLogEntry | typeof UNREADABLE_ENTRY;

/** Each line is parsed alone, so that an unclosed quote cannot consume the lines after it. */
export function parseLogLine(kind: LogKind, line: string): LogEntry {
  const [cells] = Papa.parse<string[]>(line, { delimiter: ',', newline: '\n' }).data;
  return ROW_SCHEMAS[kind].safeParse(cells).data ?? UNREADABLE_ENTRY;
}
