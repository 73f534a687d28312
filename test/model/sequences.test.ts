// Random sequences of operations under faults. docs/simulator.md lists the invariants.
import fc from 'fast-check';

import { runSequence } from './runSequence';
import { createStep, sequenceArbitrary, type Step } from './steps';
import { WRITE_OPERATIONS } from './writeOperations';

const SEQUENCE_COUNT = Number(process.env.MODEL_SEQUENCE_COUNT ?? 50);
const SEED = Number(process.env.MODEL_SEED ?? 1);
const TIMEOUT_MS = SEQUENCE_COUNT * 10_000;

test(
  `every record is true after each of ${SEQUENCE_COUNT} sequences from seed ${SEED}`,
  async () => {
    const property = fc.asyncProperty(sequenceArbitrary, async steps => {
      await runSequence(steps);
    });

    await fc.assert(property, { seed: SEED, numRuns: SEQUENCE_COUNT });
  },
  TIMEOUT_MS,
);

// An invariant proves nothing about an outcome that the model's steps cannot reach.
describe.each(Object.keys(WRITE_OPERATIONS))('the %s step', operation => {
  async function runStep(changes: Partial<Step>) {
    const [outcome] = await runSequence([createStep({ operation, ...changes })]);
    return outcome;
  }

  test('can succeed', async () => {
    expect(await runStep({})).toBe('ok');
  });

  test('can be rejected', async () => {
    expect(await runStep({ toolFault: 'trigger_held' })).toBe('tool_busy');
  });

  test('can fail its read-back', async () => {
    expect(await runStep({ toolFault: 'wrong_value' })).toMatch(
      /^(read_back_mismatch|upgrade_not_installed)$/,
    );
  });

  test('can be interrupted both before and after it takes effect', async () => {
    const outcomes: (string | undefined)[] = [];
    while (!outcomes.at(-1)?.endsWith('ok')) {
      outcomes.push(
        await runStep({ interruption: { kind: 'unplug', eventCount: outcomes.length } }),
      );
    }

    expect(outcomes.slice(-2)).toEqual(['not_confirmed, not_applied', 'not_confirmed, ok']);
  });
});
