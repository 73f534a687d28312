import { createCurveView, downsampleCurve } from '@/domain/results/curve';
import { createResult, HINGE_LIMITS } from '@test/fixtures/results';

/** 1,800° of run-down, a rise through 3 N·m at 0° to 12 N·m at 45°, and the release. */
const SAMPLES = [
  ...Array.from({ length: 1846 }, (_, index) => {
    const angle = index - 1800;
    return { timeMs: index, angle, torque: Math.max(0.2, 3 + angle / 5) };
  }),
  { timeMs: 1850, angle: 44, torque: 0 },
];
const RESULT = createResult({ torque: 12, angle: 45 });

test('downsampling keeps a one-sample spike and dip', () => {
  const torques = new Map([
    [501, 20],
    [1203, -1],
  ]);
  const samples = SAMPLES.map((sample, index) => ({
    ...sample,
    torque: torques.get(index) ?? sample.torque,
  }));

  expect(downsampleCurve(samples, 50)).toEqual(
    expect.arrayContaining([samples[501], samples[1203]]),
  );
});

test('downsampling returns at most maxCount samples', () => {
  const samples = SAMPLES.map(sample => ({ ...sample, torque: Math.sin(sample.timeMs) }));

  expect(downsampleCurve(samples, 50).length).toBeLessThanOrEqual(50);
});

test('by angle, leaves out most of the run-down', () => {
  expect(createCurveView(RESULT, SAMPLES, [], 'angle').xDomain).toEqual([-64, 69.12]);
});

test('by angle, ends at the shut-off', () => {
  expect(createCurveView(RESULT, SAMPLES, [], 'angle').samples.at(-1)?.torque).toBe(12);
});

test('by angle, a distant guard limit does not widen the frame', () => {
  const result = { ...RESULT, limits: { ...HINGE_LIMITS, angleMin: null, angleMax: 3600 } };

  expect(createCurveView(result, SAMPLES, [], 'angle').xDomain).toEqual([-45, 48.6]);
});

test('by time, shows the whole rundown', () => {
  expect(createCurveView(RESULT, SAMPLES, [], 'timeMs').xDomain).toEqual([0, 1924]);
});

test('by time, marks the judged torque and not the last sample', () => {
  expect(createCurveView(RESULT, SAMPLES, [], 'timeMs').judgedTorqueX).toBe(1845);
});

test('by angle, a high thread-forming torque does not widen the frame to the whole run-down', () => {
  const samples = SAMPLES.map(sample => ({ ...sample, torque: Math.max(sample.torque, 7) }));

  expect(createCurveView(RESULT, samples, [], 'angle').xDomain[0]).toBe(-256);
});

test('by time, marks the end of a step whose torque stayed flat', () => {
  const samples = SAMPLES.map(sample => ({ ...sample, torque: sample.angle === 10 ? 0.3 : 0.14 }));

  const view = createCurveView({ ...RESULT, torque: 0.14 }, samples, [], 'timeMs');

  expect(view.judgedTorqueX).toBe(1845);
});
