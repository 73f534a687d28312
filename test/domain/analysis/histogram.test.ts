import { createHistogram } from '@/domain/analysis/histogram';

const LIMITS = { min: 40, target: null, max: 50 };
const NO_LIMITS = { min: null, target: null, max: null };

test('the domain covers both limits', () => {
  expect(createHistogram([45], [45, 45], LIMITS, 1).domain).toEqual([38.5, 51.5]);
});

test('a distant single limit stays outside the domain', () => {
  expect(createHistogram([44, 46], [44, 46], { ...NO_LIMITS, max: 720 }, 1).domain).toEqual([
    42.5, 47.5,
  ]);
});

test('a nearby single limit is inside the domain', () => {
  expect(createHistogram([44, 46], [44, 46], { ...NO_LIMITS, max: 50 }, 1).domain).toEqual([
    42.5, 51.5,
  ]);
});

test('evenly spread torques give bars of equal height', () => {
  const values = Array.from({ length: 210 }, (_, index) => (1100 + index) / 100);

  const { bins } = createHistogram(values, [11, 13.09], NO_LIMITS, 0.01);

  expect(new Set(bins.slice(1, -1).map(bin => bin.valueCount))).toEqual(new Set([7]));
});

test('a value equal to a limit is inside it', () => {
  const { bins } = createHistogram([39, 40, 50, 51], [39, 51], LIMITS, 1);

  expect(bins.filter(bin => bin.outsideCount > 0).map(bin => bin.start)).toEqual([38.5, 50.5]);
});

test('far outliers are counted in the outer bins', () => {
  const { bins, overflowCount } = createHistogram([2, 45, 900, 950], [45, 45], LIMITS, 1);

  expect([bins[0].valueCount, bins.at(-1).valueCount, overflowCount]).toEqual([1, 2, 3]);
});
