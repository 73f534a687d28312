import { computeOkShare, rankNokReasons, selectRevision } from '@/domain/analysis/totals';
import { createTotal } from '@test/fixtures/statistics';

test.each([
  [100_000, 1, 0.999],
  [100_000, 99_999, 0.001],
  [10, 0, 1],
  [10, 10, 0],
  [8, 2, 0.75],
  [0, 0, null],
])('%d cycles with %d NOK display an OK share of %s', (cycleCount, nokCount, expected) => {
  expect(computeOkShare({ cycleCount, nokCount })).toBe(expected);
});

test('NOK reasons are ranked by count', () => {
  const totals = [createTotal('error', 2), createTotal('ok', 90), createTotal('nok_angle_low', 8)];

  expect(rankNokReasons(totals)).toEqual([
    { status: 'nok_angle_low', nokCount: 8 },
    { status: 'error', nokCount: 2 },
  ]);
});

describe('selectRevision', () => {
  const revisions = [
    { psetSlot: 1, psetRevision: 'latch', cycleCount: 10 },
    { psetSlot: 3, psetRevision: 'latest', cycleCount: 5 },
    { psetSlot: 3, psetRevision: 'earlier', cycleCount: 50 },
  ];

  test('defaults to the latest revision of the busiest Pset', () => {
    expect(selectRevision(revisions, null).psetRevision).toBe('latest');
  });

  test('keeps the preferred revision', () => {
    expect(selectRevision(revisions, { psetSlot: 3, psetRevision: 'earlier' }).psetRevision).toBe(
      'earlier',
    );
  });

  test('keeps the Pset when the period lacks the preferred revision', () => {
    expect(selectRevision(revisions, { psetSlot: 1, psetRevision: 'absent' }).psetRevision).toBe(
      'latch',
    );
  });
});
