import type { Pset, Step } from '@/domain/pset';
import { validatePset } from '@/domain/psetValidation';
import {
  ANGLE_CONTROL_PSET,
  ANGLE_MONITOR_PSET,
  CT_18P_RANGES,
  MULTI_STEP_PSET,
  PREVAILING_PSET,
  TORQUE_CONTROL_PSET,
  VALID_PSETS,
} from '@test/fixtures/psets';

const TORQUE = { type: 'torque', min: 5, target: 6, max: 7, angleMax: 3600, speedRpm: 50 } as const;
const ANGLE = { type: 'angle', min: 85, target: 90, max: 95, torqueMax: 14, speedRpm: 50 } as const;
const DELAY = { type: 'delay', delayMs: 500 } as const;
const PREVAILING = {
  type: 'prevailing',
  windowStartAngle: 0,
  windowEndAngle: 720,
  min: 0,
  max: 2,
  speedRpm: 300,
} as const;

function validateOnCt18p(pset: Pset) {
  return validatePset(pset, CT_18P_RANGES);
}

function validateSteps(...steps: Step[]) {
  return validateOnCt18p({ ...MULTI_STEP_PSET, steps });
}

test.each(VALID_PSETS)('accepts a valid $strategy Pset without warnings', pset => {
  expect(validateOnCt18p(pset)).toEqual({ errors: [], warnings: [] });
});

test('reports an error with its field, value and limit', () => {
  const pset = { ...TORQUE_CONTROL_PSET, torqueMin: 12, torqueTarget: 10, torqueMax: 15 };

  expect(validateOnCt18p(pset).errors).toEqual([
    { code: 'min_above_target', field: 'torqueMin', value: 12, limit: 10 },
  ]);
});

test.each<[string, unknown, string, Pset]>([
  ['name', ' ', 'name_empty', TORQUE_CONTROL_PSET],
  ['name', 'x'.repeat(21), 'name_too_long', TORQUE_CONTROL_PSET],
  ['torqueMin', 0, 'not_positive', TORQUE_CONTROL_PSET],
  ['torqueTarget', 8.005, 'too_precise', TORQUE_CONTROL_PSET],
  ['torqueMax', 7.99, 'max_below_target', TORQUE_CONTROL_PSET],
  ['torqueMax', 18.01, 'above_tool_maximum', TORQUE_CONTROL_PSET],
  ['thresholdTorque', 8, 'not_below_target', TORQUE_CONTROL_PSET],
  ['downshiftTorque', 8, 'not_below_target', TORQUE_CONTROL_PSET],
  ['speedRpm', 19, 'below_tool_minimum', TORQUE_CONTROL_PSET],
  ['finalSpeedRpm', 1001, 'above_tool_maximum', TORQUE_CONTROL_PSET],
  ['batchCount', -1, 'negative', TORQUE_CONTROL_PSET],
  ['batchCount', 1000, 'above_maximum', TORQUE_CONTROL_PSET],
  ['timeoutSeconds', 0, 'not_positive', TORQUE_CONTROL_PSET],
  ['timeoutSeconds', 121, 'above_maximum', TORQUE_CONTROL_PSET],
  ['angleMin', 0, 'not_positive', ANGLE_MONITOR_PSET],
  ['angleMin', 35.5, 'not_whole', ANGLE_MONITOR_PSET],
  ['angleMin', 65, 'min_above_max', ANGLE_MONITOR_PSET],
  ['angleMax', 36_001, 'above_maximum', ANGLE_MONITOR_PSET],
  ['angleMin', 61, 'min_above_target', ANGLE_CONTROL_PSET],
  ['angleMax', 5, 'max_below_target', ANGLE_CONTROL_PSET],
  ['torqueMin', 16.01, 'min_above_max', ANGLE_CONTROL_PSET],
  ['thresholdTorque', 11, 'not_below_torque_min', ANGLE_CONTROL_PSET],
  ['downshiftTorque', 16, 'not_below_torque_max', ANGLE_CONTROL_PSET],
  ['windowStartAngle', -1, 'negative', PREVAILING_PSET],
  ['windowEndAngle', 360, 'not_above_window_start', PREVAILING_PSET],
  ['prevailingMin', 2.41, 'min_above_max', PREVAILING_PSET],
  ['prevailingMax', 10, 'not_below_target', PREVAILING_PSET],
  ['thresholdTorque', 2.4, 'not_above_prevailing_max', PREVAILING_PSET],
  ['downshiftTorque', 2.4, 'not_above_prevailing_max', PREVAILING_PSET],
])('reports %s = %j as %s, and nothing else', (field, value, code, pset) => {
  expect(validateOnCt18p({ ...pset, [field]: value }).errors).toMatchObject([{ field, code }]);
});

test.each([
  ['name', '🔩'.repeat(20)],
  ['torqueMin', 0.01],
  ['torqueMax', 18],
  ['speedRpm', 20],
  ['speedRpm', 1000],
  ['batchCount', 999],
  ['timeoutSeconds', 120],
])('accepts %s = %j, which is on its bound', (field, value) => {
  expect(validateOnCt18p({ ...TORQUE_CONTROL_PSET, [field]: value }).errors).toEqual([]);
});

test('only warns of a target that equals a limit', () => {
  expect(validateOnCt18p({ ...TORQUE_CONTROL_PSET, torqueMax: 8 })).toMatchObject({
    errors: [],
    warnings: [{ code: 'target_equals_limit', field: 'torqueTarget' }],
  });
});

test('only warns of a target below the rated minimum', () => {
  expect(validatePset(TORQUE_CONTROL_PSET, { ...CT_18P_RANGES, torqueMinNm: 12 })).toMatchObject({
    errors: [],
    warnings: [{ code: 'below_rated_minimum', limit: 12 }],
  });
});

describe('multi-step', () => {
  test.each([
    [0, ['too_few_steps']],
    [1, ['too_few_steps']],
    [2, []],
    [8, []],
    [9, ['too_many_steps']],
  ])('%d steps give the errors %j', (stepCount, codes) => {
    const { errors } = validateSteps(...Array(stepCount).fill(TORQUE));

    expect(errors.map(error => error.code)).toEqual(codes);
  });

  test.each([
    [-1, ['negative']],
    [0, []],
    [10_000, []],
    [10_001, ['above_maximum']],
  ])('a delay of %d ms gives the errors %j', (delayMs, codes) => {
    const { errors } = validateSteps(TORQUE, { ...DELAY, delayMs }, ANGLE);

    expect(errors.map(error => error.code)).toEqual(codes);
  });

  test.each([DELAY, PREVAILING])('refuses a final $type step', step => {
    expect(validateSteps(TORQUE, step).errors).toEqual([
      { code: 'final_step_type', field: 'steps' },
    ]);
  });

  test('names the step of an invalid value', () => {
    expect(validateSteps(TORQUE, { ...ANGLE, torqueMax: 19 }).errors).toEqual([
      { code: 'above_tool_maximum', field: 'torqueMax', stepIndex: 1, value: 19, limit: 18 },
    ]);
  });

  test('requires a torque min of the final step only', () => {
    expect(validateSteps({ ...TORQUE, min: null }, { ...TORQUE, min: null }).errors).toEqual([
      { code: 'final_min_missing', field: 'torqueMin', stepIndex: 1 },
    ]);
  });

  test('requires a prevailing max below the final target', () => {
    expect(validateSteps({ ...PREVAILING, max: 6 }, TORQUE).errors).toMatchObject([
      { code: 'not_below_target', field: 'prevailingMax', stepIndex: 0 },
    ]);
  });

  test('requires a prevailing max below the torque max of a final angle step', () => {
    expect(validateSteps({ ...PREVAILING, max: 14 }, ANGLE).errors).toMatchObject([
      { code: 'not_below_torque_max', field: 'prevailingMax', stepIndex: 0 },
    ]);
  });

  test('only warns of a leading delay', () => {
    expect(validateSteps(DELAY, TORQUE)).toEqual({
      errors: [],
      warnings: [{ code: 'leading_delay', field: 'steps', stepIndex: 0 }],
    });
  });

  test('only warns of a prevailing step whose max an earlier step already reaches', () => {
    expect(validateSteps(TORQUE, PREVAILING, ANGLE)).toEqual({
      errors: [],
      warnings: [{ code: 'prevailing_after_seating', field: 'steps', stepIndex: 1 }],
    });
  });

  test('does not warn of a prevailing step whose max is above the earlier targets', () => {
    expect(validateSteps(TORQUE, { ...PREVAILING, max: 9 }, ANGLE).warnings).toEqual([]);
  });

  test('only warns of a falling torque target', () => {
    expect(validateSteps(TORQUE, DELAY, { ...TORQUE, target: 5.5 })).toMatchObject({
      errors: [],
      warnings: [{ code: 'falling_target', stepIndex: 2, limit: 6 }],
    });
  });
});
