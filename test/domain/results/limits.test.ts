import { getQuantityStatus, measureViolation } from '@/domain/results/limits';
import { createResult, HINGE_LIMITS } from '@test/fixtures/results';

test.each([
  [13.42, 'torque_high', { kind: 'aboveMax', limit: 13, deviation: 0.42 }],
  [13, 'torque_high', { kind: 'atMax', limit: 13, deviation: 0 }],
  [10.55, 'torque_low', { kind: 'belowMin', limit: 11, deviation: 0.45 }],
  [11.3, 'torque_low', { kind: 'shortOfTarget', limit: 12, deviation: 0.7 }],
  [12, 'angle_low', { kind: 'endedEarly' }],
] as const)('%d N·m judged %s is measured as %j', (torque, failedLimit, expectedViolation) => {
  expect(measureViolation(createResult({ torque }), failedLimit)).toEqual(expectedViolation);
});

test('a quantity without limits has no status', () => {
  const result = createResult({ limits: { ...HINGE_LIMITS, angleMin: null, angleMax: null } });

  expect(getQuantityStatus(result, 'angle')).toBeNull();
});

test('a value measured during a tool fault is not called OK', () => {
  expect(getQuantityStatus(createResult({ status: 'error' }), 'torque')).toBeNull();
});
