import { z } from 'zod';

import { slotSchema, STEP_TYPES } from './pset';
import { timestampSchema } from './timestamp';

/** In the order that decides a result's single status when several apply. */
const RESULT_STATUSES = [
  'error',
  'nok_torque_high',
  'nok_angle_high',
  'nok_torque_low',
  'nok_angle_low',
  'ok',
] as const;

/** The limits in force during a step. A null limit was not monitored. */
const limitsSchema = z.object({
  torqueMin: z.number().nullable(),
  torqueTarget: z.number().nullable(),
  torqueMax: z.number().nullable(),
  angleMin: z.number().nullable(),
  angleTarget: z.number().nullable(),
  angleMax: z.number().nullable(),
  /** Null if the angle was counted from the start of the step. */
  thresholdTorque: z.number().nullable(),
});

const failedLimitSchema = z.enum(['torque_high', 'angle_high', 'torque_low', 'angle_low']);

const judgementFields = {
  torque: z.number(),
  angle: z.number(),
  limits: limitsSchema,
  failedLimits: z.array(failedLimitSchema),
};

const stepResultSchema = z.object({ type: z.enum(STEP_TYPES), ...judgementFields });

/** One rundown as the tool judged it. Torque, angle and limits are those of the last step run. */
export const resultSchema = z.object({
  counterEpoch: z.int(),
  cycleNumber: z.int().min(1),
  at: timestampSchema,
  psetSlot: slotSchema,
  psetName: z.string(),
  psetRevision: z.string(),
  ...judgementFields,
  speedRpm: z.int(),
  status: z.enum(RESULT_STATUSES),
  errorCode: z.string().nullable(),
  /** The steps that ran; empty if `stepCount` is 1. Prevailing Torque has two steps. */
  steps: z.array(stepResultSchema),
  stepCount: z.int().min(1),
  /** Zero-based; null for an OK result. */
  failedStepIndex: z.int().min(0).nullable(),
  /** `position` is the number of OK rundowns in the batch so far. */
  batch: z.object({ position: z.int(), count: z.int() }).nullable(),
});

export type Result = z.infer<typeof resultSchema>;
export type ResultStatus = Result['status'];
/** `nok` is every status but `ok`. */
export type Outcome = 'ok' | 'nok';
export type ResultLimits = z.infer<typeof limitsSchema>;
export type FailedLimit = z.infer<typeof failedLimitSchema>;
export type StepResult = z.infer<typeof stepResultSchema>;
/** Identifies a result within one tool. */
export type ResultKey = Pick<Result, 'counterEpoch' | 'cycleNumber'>;

/** Selects stored results of one tool. An absent field does not restrict them. */
export interface ResultFilter {
  toolSerial: string;
  /** Inclusive. */
  startAt?: number;
  /** Exclusive. */
  endAt?: number;
  psetSlot?: number;
  psetRevision?: string;
  outcome?: Outcome;
}

export interface CurveSample {
  timeMs: number;
  /** 0 where the result's angle starts to count, negative before. */
  angle: number;
  torque: number;
}

export function getOutcome(status: ResultStatus): Outcome {
  return status === 'ok' ? 'ok' : 'nok';
}

export function countNokResults(results: Result[]): number {
  return results.filter(result => result.status !== 'ok').length;
}

/** For a step that ran. The tool stops at the first failed step, so every other one is OK. */
export function getStepStatus(result: Result, stepIndex: number): ResultStatus {
  return stepIndex === result.failedStepIndex ? result.status : 'ok';
}

export function hasReachedFinalStep(result: Result): boolean {
  return result.failedStepIndex === null || result.failedStepIndex === result.stepCount - 1;
}

export function formatResultKey(key: ResultKey): string {
  return `${key.counterEpoch}:${key.cycleNumber}`;
}

/** Orders by the tool's counter, because its clock can be set back. */
export function compareNewestFirst(first: ResultKey, second: ResultKey): number {
  return second.counterEpoch - first.counterEpoch || second.cycleNumber - first.cycleNumber;
}
