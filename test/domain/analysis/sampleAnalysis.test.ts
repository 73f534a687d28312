import {
  analyzeSample,
  frameControlChart,
  judgeCapability,
} from '@/domain/analysis/sampleAnalysis';

const LIMITS = { min: 35, target: null, max: 64 };

function analyzeAngles(valueCount, limits = LIMITS) {
  return analyzeSample(
    Array.from({ length: valueCount }, (_, index) => 47 + (index % 3)),
    'angle',
    limits,
  );
}

test('a control chart needs 20 values', () => {
  expect([19, 20].map(count => analyzeAngles(count).controlChart !== null)).toEqual([false, true]);
});

test('capability needs 30 values', () => {
  expect([29, 30].map(count => analyzeAngles(count).verdict)).toEqual(['tooFewResults', 'capable']);
});

test('capability is preliminary below 100 values', () => {
  expect([99, 100].map(count => analyzeAngles(count).isPreliminary)).toEqual([true, false]);
});

test('a quantity without limits is not judged', () => {
  expect(analyzeAngles(100, { min: null, target: null, max: null }).verdict).toBe('noLimits');
});

describe('equal values', () => {
  const sample = analyzeSample(new Array(50).fill(47), 'angle', LIMITS);

  test('are not judged', () => {
    expect(sample.verdict).toBe('noVariation');
  });

  test('still give the control chart an axis', () => {
    expect(frameControlChart(sample, sample.controlChart)).toEqual([46, 48]);
  });
});

test.each([
  [1.33, 1.33, 'capable'],
  [1.326, 1.326, 'capable'],
  [2.1, 1.32, 'unstable'],
  [1.32, 1.4, 'marginal'],
  [1, 1, 'marginal'],
  [1.2, 0.99, 'notCapable'],
  [-0.4, -0.4, 'notCapable'],
])('Cpk %d with Ppk %d is %s', (cpk, ppk, expected) => {
  expect(judgeCapability({ cp: null, cpk, pp: null, ppk }, LIMITS)).toBe(expected);
});
