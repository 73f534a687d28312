import { z } from 'zod';

import type { GeneralSetup, ToolConfiguration, WifiSettings } from './configuration';
import { slotSchema, type ToolPset } from './pset';
import { timestampSchema } from './timestamp';
import { toolModelSchema } from './toolModel';
import { versionSchema } from './version';

/** Null if the tool cannot measure its battery. */
const batteryPercentSchema = z.int().min(0).max(100).nullable();

/** The handshake reply, from the application or the bootloader. */
export const toolInfoSchema = toolModelSchema.extend({
  protocolVersion: z.int(),
  mode: z.enum(['application', 'bootloader']),
  /** Restricted to these characters because it becomes part of file names. */
  serial: z.string().regex(/^[\w-]{1,32}$/),
  firmwareVersion: versionSchema,
  hardwareRev: z.string(),
  batteryPercent: batteryPercentSchema,
  /** Set if a controller relays the connection. */
  controllerSerial: z.string().nullable(),
  /** The largest binary tail of a firmware block or log chunk, in bytes. */
  blockSize: z.int().min(64).max(16_384),
  /** The number of requests that may await a reply at once. */
  windowSize: z.int().min(1).max(64),
});

export const toolStatusSchema = z.object({
  batteryPercent: batteryPercentSchema,
  activeSlot: slotSchema.nullable(),
  /** Saves the round trips for reading empty slots. */
  usedSlots: z.array(slotSchema),
  /** True after a NOK while `lockOnNok` is set, until the tool is unlocked. */
  isLocked: z.boolean(),
  /** Increases whenever a Pset, the active slot, setup, Wi-Fi or calibration is written. */
  configurationRevision: z.int(),
  /** Increases whenever the cycle counter restarts. */
  counterEpoch: z.int(),
  /** The cycle number of the latest rundown; 0 before the first. */
  cycleCount: z.int().min(0),
  /** The oldest result that the tool still holds; `cycleCount + 1` if it holds none. */
  oldestCycleNumber: z.int().min(1),
  lastService: z.object({ at: timestampSchema, cycleCount: z.int() }).nullable(),
});

export const toolCalibrationSchema = z.object({
  calibrationFactor: z.number().positive(),
  lastCalibratedAt: timestampSchema.nullable(),
});

export type ToolInfo = z.infer<typeof toolInfoSchema>;
export type ToolStatus = z.infer<typeof toolStatusSchema>;
export type ToolCalibration = z.infer<typeof toolCalibrationSchema>;

/** One complete reading of a tool that runs its application. */
export interface ToolState {
  info: ToolInfo;
  status: ToolStatus;
  calibration: ToolCalibration;
  setup: GeneralSetup;
  wifi: WifiSettings | null;
  /** Increases with each Wi-Fi write, which is the only evidence that a password was stored. */
  wifiRevision: number;
  /** Used slots only, in ascending order. */
  psets: ToolPset[];
  /** Tool time minus phone time. */
  clockOffsetMs: number;
}

/** What the phone remembers of a tool, for use while it is unplugged. */
export interface ToolRecord extends ToolCalibration {
  serial: string;
  name: string;
  model: string;
  family: string;
  firmwareVersion: string;
  hardwareRev: string;
  cycleCount: number;
  cyclesSinceService: number;
  lastSeenAt: number;
}

/** The tool's name, or its model while it has none. */
export function getToolName(tool: ToolState): string {
  return tool.setup.toolName || tool.info.model;
}

export function findToolPset(tool: ToolState, slot: number | null): ToolPset | null {
  return tool.psets.find(toolPset => toolPset.slot === slot) ?? null;
}

export function getToolConfiguration(tool: ToolState): ToolConfiguration {
  return {
    setup: tool.setup,
    wifi: tool.wifi,
    activeSlot: tool.status.activeSlot,
    psets: tool.psets.map(({ slot, pset }) => ({ slot, pset })),
  };
}

export function createToolRecord(tool: ToolState, lastSeenAt: number): ToolRecord {
  const { serial, model, family, firmwareVersion, hardwareRev } = tool.info;
  const { cycleCount, lastService } = tool.status;
  return {
    serial,
    name: getToolName(tool),
    model,
    family,
    firmwareVersion,
    hardwareRev,
    ...tool.calibration,
    cycleCount,
    cyclesSinceService: cycleCount - (lastService?.cycleCount ?? 0),
    lastSeenAt,
  };
}
