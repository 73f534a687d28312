import { formatResultKey } from '@/domain/result';
import { mergeLiveResults, selectTrendResults } from '@/domain/results/liveResults';
import { createResult, createResults, TORQUE_HIGH } from '@test/fixtures/results';

test('orders by counter epoch and cycle number, whatever the clock said', () => {
  const results = mergeLiveResults(
    [],
    [
      createResult({ cycleNumber: 9, at: 100 }),
      createResult({ counterEpoch: 2, cycleNumber: 1, at: 0 }),
      createResult({ cycleNumber: 8, at: 200 }),
    ],
  );

  expect(results.map(formatResultKey)).toEqual(['2:1', '1:9', '1:8']);
});

test('keeps the latest 200', () => {
  const results = mergeLiveResults([], createResults(230));

  expect([results.length, results[0]?.cycleNumber, results.at(-1)?.cycleNumber]).toEqual([
    200, 230, 31,
  ]);
});

test('returns the same array for a result older than the latest 200', () => {
  const results = mergeLiveResults([], createResults(230));

  expect(mergeLiveResults(results, [createResult({ cycleNumber: 5 })])).toBe(results);
});

test.each([
  ['another slot', { psetSlot: 4 }],
  ['another revision', { psetRevision: 'edited' }],
  ['a rundown that ended in an earlier step', { ...TORQUE_HIGH, stepCount: 2 }],
])('the trend excludes %s', (_description, overrides) => {
  const results = createResults(3, index => (index === 1 ? overrides : {})).reverse();

  expect(selectTrendResults(results).map(result => result.cycleNumber)).toEqual([1, 3]);
});
