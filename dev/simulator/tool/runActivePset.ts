import { randomLcg, randomNormal } from 'd3-random';

import { roundDecimal } from '@/domain/decimal';
import type { Result } from '@/domain/result';
import { TOOL_ERROR_CODES } from '@dev/simulator/errorCodes';
import { designJoint } from '@dev/simulator/rundown/designJoint';
import { sampleJoint } from '@dev/simulator/rundown/joint';
import { JOINT_FAULTS, type JointFault } from '@dev/simulator/rundown/jointFaults';
import { simulateRundown } from '@dev/simulator/rundown/simulateRundown';
import type { RundownConditions } from '@dev/simulator/rundown/Spindle';
import { planSteps, type StepPlan } from '@dev/simulator/rundown/stepPlan';

import { getPsetRevision } from './psetRevision';
import { appendBounded, type ToolMemory } from './toolMemory';
import type { ToolStorage } from './ToolStorage';

/** Scatter is truncated here, so that a rundown without a fault never fails by chance. */
const MAX_DEVIATE = 2.6;
const SERVICE_INTERVAL_CYCLES = 250_000;

/** Runs one rundown and stores its result. Returns null if the tool refuses to run. */
export function runActivePset(storage: ToolStorage, jointFault?: JointFault): Result | null {
  const { memory } = storage;
  const slot = memory.configuration.activeSlot;
  const pset = storage.findPset(slot);
  if (memory.isLocked || slot === null || pset === null) {
    storage.logError(memory.isLocked ? TOOL_ERROR_CODES.locked : TOOL_ERROR_CODES.noActivePset);
    return null;
  }
  const steps = planSteps(pset);
  const conditions = drawConditions(memory, slot, steps);
  const faultEffect = jointFault && JOINT_FAULTS[jointFault](conditions.joint, steps);
  const { judgement, trueTorque, curve } = simulateRundown(steps, {
    ...conditions,
    ...faultEffect,
  });
  const result: Result = {
    counterEpoch: memory.counterEpoch,
    cycleNumber: ++memory.cycleCount,
    at: storage.readClock(),
    psetSlot: slot,
    psetName: pset.name,
    psetRevision: getPsetRevision(pset),
    ...judgement,
    batch: advanceBatch(memory, pset.batchCount, judgement.status === 'ok'),
  };
  const referenceTorqueNm = roundDecimal(trueTorque, 3);
  appendBounded(memory.rundowns, { result, referenceTorqueNm, curve }, memory.resultCapacity);
  handleResult(storage, result);
  return result;
}

function drawConditions(memory: ToolMemory, slot: number, steps: StepPlan[]): RundownConditions {
  const random = randomLcg(memory.seed);
  const drawNormal = randomNormal.source(random)();
  function drawDeviate(): number {
    const deviate = drawNormal();
    return Math.abs(deviate) <= MAX_DEVIATE ? deviate : drawDeviate();
  }
  const design = memory.jointsBySlot[slot] ?? designJoint(steps);
  const conditions = {
    joint: sampleJoint(design, drawDeviate),
    gain: memory.sensorGain * memory.calibration.calibrationFactor,
    shutOffDeviate: design.scatterScale * drawDeviate(),
    interruption: null,
  };
  memory.seed = random();
  return conditions;
}

function advanceBatch(memory: ToolMemory, count: number, isOk: boolean): Result['batch'] {
  if (count === 0) {
    return null;
  }
  const position = memory.batchPosition + (isOk ? 1 : 0);
  memory.batchPosition = position % count;
  return { position, count };
}

function handleResult(storage: ToolStorage, { status, errorCode, cycleNumber }: Result): void {
  const { memory } = storage;
  if (errorCode !== null) {
    storage.logError(errorCode, cycleNumber);
  }
  if (cycleNumber - (memory.lastService?.cycleCount ?? 0) === SERVICE_INTERVAL_CYCLES) {
    storage.logError(TOOL_ERROR_CODES.serviceDue);
  }
  if (status !== 'ok' && memory.configuration.setup.lockOnNok) {
    memory.isLocked = true;
    storage.logEvent('locked');
  }
}
