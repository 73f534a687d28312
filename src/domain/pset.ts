// The shape of a Pset. Torques are in N·m and angles in degrees, whatever `units` says.
// The rules between fields, and against a tool's ranges, are in psetValidation.ts.
import { z } from 'zod';

import { torqueUnitSchema } from './units';

export const SLOT_COUNT = 32;
export const SLOTS = Array.from({ length: SLOT_COUNT }, (_, index) => index + 1);
export const slotSchema = z.int().min(1).max(SLOT_COUNT);

export const PSET_MODES = ['assembly', 'industrial'] as const;
export const DIRECTIONS = ['clockwise', 'counterclockwise'] as const;
export const STEP_TYPES = ['torque', 'angle', 'delay', 'prevailing'] as const;

/** A step's angles are counted from the start of that step. */
const stepSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('torque'),
    /** Null means no lower limit, which only a step before the final one may have. */
    min: z.number().nullable(),
    target: z.number(),
    max: z.number(),
    angleMax: z.int(),
    speedRpm: z.int(),
  }),
  z.object({
    type: z.literal('angle'),
    min: z.int(),
    target: z.int(),
    max: z.int(),
    torqueMax: z.number(),
    speedRpm: z.int(),
  }),
  z.object({ type: z.literal('delay'), delayMs: z.int() }),
  z.object({
    type: z.literal('prevailing'),
    windowStartAngle: z.int(),
    windowEndAngle: z.int(),
    /** `min` and `max` bound the peak torque inside the window. */
    min: z.number(),
    max: z.number(),
    speedRpm: z.int(),
  }),
]);

const commonFields = {
  name: z.string(),
  mode: z.enum(PSET_MODES),
  /** The unit in which the editor shows this Pset. */
  units: torqueUnitSchema,
  /** OK rundowns per part; 0 disables batch counting. */
  batchCount: z.int(),
  reverseAllowed: z.boolean(),
  /** Free speed: used until the downshift torque, and for loosening. */
  speedRpm: z.int(),
  direction: z.enum(DIRECTIONS),
  /** Applies to each step. */
  timeoutSeconds: z.int(),
};

const singleStepFields = {
  ...commonFields,
  torqueMin: z.number(),
  torqueMax: z.number(),
  /** The final angle is counted from this torque. */
  thresholdTorque: z.number(),
  downshiftTorque: z.number(),
  finalSpeedRpm: z.int(),
};

export const psetSchema = z.discriminatedUnion('strategy', [
  z.object({
    strategy: z.literal('torque_control'),
    ...singleStepFields,
    torqueTarget: z.number(),
  }),
  z.object({
    strategy: z.literal('torque_control_angle_monitor'),
    ...singleStepFields,
    torqueTarget: z.number(),
    angleMin: z.int(),
    angleMax: z.int(),
  }),
  z.object({
    strategy: z.literal('angle_control_torque_monitor'),
    ...singleStepFields,
    angleMin: z.int(),
    angleTarget: z.int(),
    angleMax: z.int(),
  }),
  z.object({
    strategy: z.literal('prevailing_torque'),
    ...singleStepFields,
    torqueTarget: z.number(),
    /** The window is counted from the start of rotation. */
    windowStartAngle: z.int(),
    windowEndAngle: z.int(),
    prevailingMin: z.number(),
    prevailingMax: z.number(),
  }),
  z.object({ strategy: z.literal('multi_step'), ...commonFields, steps: z.array(stepSchema) }),
]);

export const STRATEGIES = psetSchema.options.map(option => option.shape.strategy.value);

export const slottedPsetSchema = z.object({ slot: slotSchema, pset: psetSchema });

export const toolPsetSchema = slottedPsetSchema.extend({
  /** The tool's hash of the tightening parameters. Name, mode and units do not affect it. */
  revision: z.string(),
});

export type Step = z.infer<typeof stepSchema>;
export type StepType = Step['type'];
export type Pset = z.infer<typeof psetSchema>;
export type Strategy = Pset['strategy'];
export type PsetMode = Pset['mode'];
/** A Pset assigned to a slot, as in a backup. */
export type SlottedPset = z.infer<typeof slottedPsetSchema>;
/** A Pset as a tool holds it. */
export type ToolPset = z.infer<typeof toolPsetSchema>;

/** A Pset in the Library, which belongs to no tool. */
export interface VirtualPset {
  id: string;
  targetModel: string;
  pset: Pset;
  updatedAt: number;
}
