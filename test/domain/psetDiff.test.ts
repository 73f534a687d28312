import type { Pset } from '@/domain/pset';
import { diffPsets } from '@/domain/psetDiff';
import { MULTI_STEP_PSET, TORQUE_CONTROL_PSET, VALID_PSETS } from '@test/fixtures/psets';

function listDifferences(previous: Pset | null, next: Pset | null) {
  return diffPsets(previous, next).map(difference => [
    difference.stepIndex,
    difference.field,
    difference.previous,
    difference.next,
  ]);
}

test.each(VALID_PSETS)('finds no difference between equal $strategy Psets', pset => {
  expect(diffPsets(pset, { ...pset })).toEqual([]);
});

test.each(VALID_PSETS)('lists every field of a $strategy Pset in an empty slot', pset => {
  const fields = diffPsets(null, pset).map(difference => difference.field);

  expect(fields).toEqual(expect.arrayContaining(Object.keys(pset)));
});

test('lists the fields that another strategy adds', () => {
  const strategy = 'torque_control_angle_monitor';
  const next: Pset = { ...TORQUE_CONTROL_PSET, strategy, angleMin: 20, angleMax: 60 };

  expect(listDifferences(TORQUE_CONTROL_PSET, next)).toEqual([
    [undefined, 'strategy', 'torque_control', 'torque_control_angle_monitor'],
    [undefined, 'angleMin', null, 20],
    [undefined, 'angleMax', null, 60],
  ]);
});

test('lists a changed value with its step', () => {
  const steps = MULTI_STEP_PSET.steps.with(1, { type: 'delay', delayMs: 800 });

  expect(listDifferences(MULTI_STEP_PSET, { ...MULTI_STEP_PSET, steps })).toEqual([
    [1, 'delayMs', 500, 800],
  ]);
});

const EXTENDED_PSET: Pset = {
  ...MULTI_STEP_PSET,
  steps: [...MULTI_STEP_PSET.steps, { type: 'delay', delayMs: 0 }],
};

test('lists an added step with its values', () => {
  expect(listDifferences(MULTI_STEP_PSET, EXTENDED_PSET)).toEqual([
    [3, 'steps', null, 'delay'],
    [3, 'delayMs', null, 0],
  ]);
});

test('lists a removed step with its values', () => {
  expect(listDifferences(EXTENDED_PSET, MULTI_STEP_PSET)).toEqual([
    [3, 'steps', 'delay', null],
    [3, 'delayMs', 0, null],
  ]);
});
