// Independent of the app's validation, so that a fault there shows as a rejected write.
import type { Pset } from '@/domain/pset';
import type { ToolRanges } from '@/domain/toolModel';
import { planSteps, type StepPlan } from '@dev/simulator/rundown/stepPlan';

import { rejectUnless } from './commandContext';

const MAX_NAME_LENGTH = 20;
const MIN_STEP_COUNT = 2;
const MAX_STEP_COUNT = 8;
const MAX_DELAY_MS = 10_000;
const MIN_TORQUE = 0.01;

/** Rejects a Pset that the tool cannot run. */
export function checkPset(pset: Pset, ranges: ToolRanges): void {
  const steps = planSteps(pset);
  checkAscending('name length', [[...pset.name].length, MAX_NAME_LENGTH]);
  checkAscending('batchCount', [0, pset.batchCount]);
  checkAscending('timeoutSeconds', [1, pset.timeoutSeconds]);
  checkAscending('speedRpm', [ranges.speedMinRpm, pset.speedRpm, ranges.speedMaxRpm]);
  if (pset.strategy === 'multi_step') {
    checkAscending('step count', [MIN_STEP_COUNT, steps.length, MAX_STEP_COUNT]);
    const type = steps.at(-1)?.type;
    const message = `The final step has type ${type}, expected torque or angle`;
    rejectUnless(type === 'torque' || type === 'angle', 'invalid_request', message);
  }
  steps.forEach(step => checkStep(step, ranges));
}

function checkStep(step: StepPlan, ranges: ToolRanges): void {
  if (step.type === 'delay') {
    checkAscending('delayMs', [0, step.delayMs, MAX_DELAY_MS]);
    return;
  }
  const { torqueMin, torqueTarget, torqueMax, angleMin, angleTarget, angleMax } = step.limits;
  const lowestTorque = step.window ? 0 : MIN_TORQUE;
  checkAscending('torque', [lowestTorque, torqueMin, torqueTarget, torqueMax, ranges.torqueMaxNm]);
  checkAscending('angle', [0, angleMin, angleTarget, angleMax]);
  checkAscending('step speed', [ranges.speedMinRpm, step.finalSpeedRpm, ranges.speedMaxRpm]);
  if (step.window) {
    checkAscending('prevailing window', [0, step.window.startAngle, step.window.endAngle]);
  }
}

function checkAscending(name: string, bounds: (number | null)[]): void {
  const values = bounds.filter(value => value !== null);
  const isAscending = values.every((value, index) => value >= (values[index - 1] ?? value));
  rejectUnless(isAscending, 'invalid_request', `${name} violates ${values.join(' <= ')}`);
}
