import { createControlChart } from '@/domain/analysis/controlChart';

function repeatValues(values, count) {
  return Array.from({ length: count }, (_, index) => values[index % values.length]);
}

function listFlaggedIndices(values, signal) {
  return createControlChart(values)
    .points.filter(point => point.signal === signal)
    .map(point => point.index);
}

test('rule 1 flags a point beyond either control limit', () => {
  const values = repeatValues([9, 11], 40).with(5, 30).with(20, -10);

  expect(listFlaggedIndices(values, 'beyondLimit')).toEqual([5, 20]);
});

test('rule 2 flags a run from its ninth point', () => {
  const values = [...repeatValues([11], 10), ...repeatValues([9, 11], 30)];

  expect(listFlaggedIndices(values, 'run')).toEqual([8, 9]);
});

test('eight points on one side are not a run', () => {
  expect(
    createControlChart([...repeatValues([11], 8), ...repeatValues([9, 11], 30)]).runCount,
  ).toBe(0);
});

test('a long run counts once on each side', () => {
  expect(
    createControlChart([...repeatValues([11, 14], 30), ...repeatValues([6, 9], 30)]).runCount,
  ).toBe(2);
});

test('a point on the centre line ends a run', () => {
  const values = [11, 11, 11, 11, 10, 11, 11, 11, 11, 9, 9, 9, 9, 10, 9, 9, 9, 9];

  expect(createControlChart(values).runCount).toBe(0);
});

test('equal values give no signal', () => {
  expect(createControlChart(repeatValues([12.04], 50))).toMatchObject({
    beyondLimitCount: 0,
    runCount: 0,
  });
});

test('a short sample is drawn completely and in order', () => {
  expect(createControlChart([12, 10, 11]).points.map(point => point.value)).toEqual([12, 10, 11]);
});

describe('with more points than the chart draws', () => {
  const values = repeatValues([9, 11], 12_000).fill(30, 5000, 5003).fill(10.5, 7001, 7010);

  test('at most 360 points are kept', () => {
    expect(createControlChart(values).points.length).toBeLessThanOrEqual(360);
  });

  test('every point is counted', () => {
    expect(createControlChart(values)).toMatchObject({ beyondLimitCount: 3, runCount: 1 });
  });

  test('a peak stays visible', () => {
    expect(listFlaggedIndices(values, 'beyondLimit')).toEqual([5000]);
  });

  test('a run stays visible', () => {
    expect(listFlaggedIndices(values, 'run')).toEqual([7009]);
  });
});
