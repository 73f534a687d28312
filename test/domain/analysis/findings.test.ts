import { findFailingPsets } from '@/domain/analysis/findings';
import { createDays, createRevision } from '@test/fixtures/statistics';

const IDLE = {};
const HEALTHY = { okCount: 100 };
const FAILING = { okCount: 90, nokCount: 10 };

function examineDays(days, revisions = [createRevision()]) {
  return findFailingPsets(revisions, createDays(days));
}

describe('there is no finding', () => {
  test('for fewer than 5 NOKs', () => {
    expect(examineDays([{ okCount: 6, nokCount: 4 }])).toEqual([]);
  });

  test('for a NOK rate below 3%', () => {
    expect(examineDays([{ okCount: 971, nokCount: 29 }])).toEqual([]);
  });

  test('for a few NOKs of different reasons', () => {
    const day = { okCount: 40, nokCount: 3 };

    expect(examineDays([day, { ...day, nokStatus: 'nok_torque_low' }])).toEqual([]);
  });

  test('after 200 OK rundowns on later days', () => {
    expect(examineDays([FAILING, HEALTHY, HEALTHY])).toEqual([]);
  });

  test('for a Pset that has not run for 7 days', () => {
    expect(examineDays([FAILING, ...new Array(7).fill(IDLE)])).toEqual([]);
  });

  test('for a revision that has been replaced', () => {
    const revisions = [createRevision({ psetRevision: 'replacement' }), createRevision()];

    expect(examineDays([FAILING], revisions)).toEqual([]);
  });
});

test('a finding names the reason, the first day and the counts around it', () => {
  expect(examineDays([HEALTHY, HEALTHY, FAILING, FAILING])).toMatchObject([
    {
      status: 'nok_angle_high',
      quantity: 'angle',
      onsetAt: 2,
      beforeOnset: { cycleCount: 200, nokCount: 0 },
      sinceOnset: { cycleCount: 200, nokCount: 20 },
      meanShift: null,
    },
  ]);
});

test('a busy healthy week does not hide failures that began today', () => {
  expect(examineDays([{ okCount: 5000 }, { okCount: 180, nokCount: 20 }])[0].onsetAt).toBe(1);
});

test('an isolated earlier NOK is not the onset', () => {
  expect(examineDays([HEALTHY, { okCount: 99, nokCount: 1 }, FAILING, FAILING])[0].onsetAt).toBe(2);
});

test('idle days and one good day do not move the onset', () => {
  const days = [HEALTHY, IDLE, FAILING, FAILING, HEALTHY, IDLE, FAILING, FAILING];

  expect(examineDays(days)[0].onsetAt).toBe(2);
});

test('the onset is the day the mean shifted, even before the first NOK', () => {
  const shiftedDays = [HEALTHY, FAILING, FAILING].map(day => ({ ...day, meanAngle: 58 }));

  expect(examineDays([HEALTHY, HEALTHY, ...shiftedDays])).toMatchObject([
    { onsetAt: 2, meanShift: { previous: 47, next: 58 } },
  ]);
});

test('a shift towards the minimum dates a low failure', () => {
  const shiftedDays = [HEALTHY, FAILING, FAILING].map(day => ({
    ...day,
    meanAngle: 39,
    nokStatus: 'nok_angle_low',
  }));

  expect(examineDays([HEALTHY, ...shiftedDays])[0].onsetAt).toBe(1);
});

test('a shift away from the failed limit is not the onset', () => {
  const shiftedDays = [HEALTHY, FAILING, FAILING].map(day => ({ ...day, meanAngle: 39 }));

  expect(examineDays([HEALTHY, ...shiftedDays])).toMatchObject([{ onsetAt: 2, meanShift: null }]);
});

test('a shift that followed the failures is not the onset', () => {
  const days = [{ okCount: 2000 }, FAILING, FAILING, { ...FAILING, meanAngle: 58 }];

  expect(examineDays(days)[0].onsetAt).toBe(1);
});

test('a Pset that failed from its first day has no known onset', () => {
  expect(examineDays([IDLE, FAILING, FAILING])).toMatchObject([{ onsetAt: 1, beforeOnset: null }]);
});

test('a few OK rundowns do not prove a healthy start', () => {
  expect(examineDays([{ okCount: 8 }, FAILING, FAILING])[0].beforeOnset).toBeNull();
});

test('a Pset without any OK rundown is reported', () => {
  expect(examineDays([{ nokCount: 5 }])[0].sinceOnset).toEqual({ cycleCount: 5, nokCount: 5 });
});

test('repeated tool errors are reported without a quantity', () => {
  expect(examineDays([{ ...FAILING, nokStatus: 'error' }])).toMatchObject([
    { status: 'error', quantity: null },
  ]);
});
