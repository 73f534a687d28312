import fc from 'fast-check';

import { INTERRUPTIONS, TOOL_FAULTS } from './disturbances';
import { WRITE_OPERATIONS } from './writeOperations';

function chooseKey<Table extends object>(table: Table) {
  return fc.constantFrom(...(Object.keys(table) as (keyof Table)[]));
}

/** Gives a value of `arbitrary` with a probability of `percent`, and otherwise null. */
function chooseSometimes<Value>(percent: number, arbitrary: fc.Arbitrary<Value>) {
  return fc.oneof(
    { withCrossShrink: true },
    { weight: 100 - percent, arbitrary: fc.constant(null) },
    { weight: percent, arbitrary },
  );
}

const rateArbitrary = fc.constantFrom(0, 0.02, 0.08);

const stepArbitrary = fc.record({
  operation: fc.constantFrom('rundown', 'save_draft', ...Object.keys(WRITE_OPERATIONS)),
  toolIndex: fc.constantFrom(0, 0, 0, 1),
  slot: fc.constantFrom(1, 2, 3),
  valueIndex: fc.nat(4),
  frameFaults: chooseSometimes(
    35,
    fc.record({
      seed: fc.nat(),
      dropRate: rateArbitrary,
      corruptRate: rateArbitrary,
      duplicateRate: fc.constantFrom(0, 0.3),
      lateRate: fc.constantFrom(0, 0.05, 0.2),
    }),
  ),
  toolFault: chooseSometimes(35, chooseKey(TOOL_FAULTS)),
  interruption: chooseSometimes(
    70,
    fc.record({
      kind: fc.oneof(fc.constantFrom('unplug', 'restart_app'), chooseKey(INTERRUPTIONS)),
      /** The number of SQL statements and requests that precede it. An upgrade has about 100. */
      eventCount: fc.oneof(fc.nat(6), fc.nat(12), fc.nat(30), fc.nat(100)),
    }),
  ),
});

export type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** Without `noBias`, fast-check would favour the first and last choice of each field. */
export const sequenceArbitrary = fc.noBias(
  fc.array(stepArbitrary, { minLength: 1, maxLength: 10 }),
);

/** A step that has no faults but those in `fields`. */
export function createStep(fields: Partial<Step> & Pick<Step, 'operation'>): Step {
  return {
    toolIndex: 0,
    slot: 1,
    valueIndex: 1,
    frameFaults: null,
    toolFault: null,
    interruption: null,
    ...fields,
  };
}
