import { computeCapability, computeControlLimits, summarizeSample } from '@/domain/statistics';

// Mean 11, s 1.581139, mean moving range 2.25.
const VALUES = [10, 12, 11, 13, 9];
const NO_INDICES = { cp: null, cpk: null, pp: null, ppk: null };

describe('summarizeSample', () => {
  test('divides by n − 1', () => {
    expect(summarizeSample(VALUES)).toEqual({
      sampleCount: 5,
      mean: 11,
      standardDeviation: expect.closeTo(1.581139, 6),
    });
  });

  test('keeps a small spread around a large mean', () => {
    expect(summarizeSample([1e9 + 1, 1e9 + 2, 1e9 + 3]).standardDeviation).toBe(1);
  });

  test('gives equal values a deviation of exactly 0', () => {
    expect(summarizeSample([0.1, 0.1, 0.1]).standardDeviation).toBe(0);
  });

  test('gives one value no deviation', () => {
    expect(summarizeSample([12])).toEqual({ sampleCount: 1, mean: 12, standardDeviation: null });
  });

  test('gives an empty sample no mean', () => {
    expect(summarizeSample([])).toEqual({ sampleCount: 0, mean: null, standardDeviation: null });
  });
});

describe('computeControlLimits', () => {
  test('puts the limits 3 mean moving ranges / 1.128 from the mean', () => {
    expect(computeControlLimits(VALUES)).toEqual({
      lowerControlLimit: expect.closeTo(5.015957, 6),
      centerLine: 11,
      upperControlLimit: expect.closeTo(16.984043, 6),
    });
  });

  test('rejects a single value', () => {
    expect(() => computeControlLimits([12])).toThrow('at least 2 values, received 1');
  });
});

describe('computeCapability', () => {
  test('uses the moving range for Cp and Cpk, and s for Pp and Ppk', () => {
    expect(computeCapability(VALUES, { lowerSpecLimit: 2, upperSpecLimit: 17 })).toEqual({
      cp: expect.closeTo(1.253333, 6),
      cpk: expect.closeTo(1.002667, 6),
      pp: expect.closeTo(1.581139, 6),
      ppk: expect.closeTo(1.264911, 6),
    });
  });

  test.each([{ upperSpecLimit: 17 }, { lowerSpecLimit: 5 }])(
    'gives only Cpk and Ppk for %j',
    specLimits => {
      expect(computeCapability(VALUES, specLimits)).toEqual({
        cp: null,
        cpk: expect.closeTo(1.002667, 6),
        pp: null,
        ppk: expect.closeTo(1.264911, 6),
      });
    },
  );

  test('treats a limit of 0 as a limit', () => {
    expect(computeCapability(VALUES, { lowerSpecLimit: 0 }).ppk).toBeCloseTo(2.319004, 6);
  });

  test('gives a negative Ppk when the mean is beyond a limit', () => {
    expect(computeCapability(VALUES, { upperSpecLimit: 5 }).ppk).toBeCloseTo(-1.264911, 6);
  });

  test('gives no index without limits', () => {
    expect(computeCapability(VALUES, {})).toEqual(NO_INDICES);
  });

  test('gives no index for equal values', () => {
    expect(computeCapability([0.1, 0.1, 0.1], { lowerSpecLimit: 0, upperSpecLimit: 1 })).toEqual(
      NO_INDICES,
    );
  });
});
