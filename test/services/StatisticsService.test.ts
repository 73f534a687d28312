import { insertAuditEntry } from '@/database/auditRepository';
import { createAuditEntry } from '@/domain/audit';
import { createScenario } from '@dev/simulator/scenarios';
import { SimulatedTool } from '@dev/simulator/SimulatedTool';
import { FakePhone } from '@test/fakes/FakePhone';
import { createResults, HINGE_LIMITS, storeResults, TORQUE_HIGH } from '@test/fixtures/results';
import { startConnectedServices, startServices } from '@test/support/services';

const SERIAL = '24F01873';
const EARLY_STEP_FAILURE = {
  ...TORQUE_HIGH,
  torque: 4,
  stepCount: 2,
  limits: { ...HINGE_LIMITS, torqueMax: 3 },
};

let services;

beforeEach(async () => {
  services = await startServices(await FakePhone.create());
});

/** Stores one result for each element of `overrides`. */
function storeRundowns(overrides, toolSerial = SERIAL) {
  return storeResults(
    services.database,
    toolSerial,
    createResults(overrides.length, index => overrides[index]),
  );
}

function storeRundownsAt(localTimes) {
  return storeRundowns(localTimes.map(time => ({ at: Date.parse(time) })));
}

function loadOverview(period = 'last7Days') {
  return services.statisticsService.loadOverview(SERIAL, period);
}

async function analyzeFirstRevision() {
  const { scope, revisions } = await loadOverview();
  return services.statisticsService.analyzeRevision(scope, revisions[0], 'torque');
}

describe('overview', () => {
  test('a period runs from local midnight to local midnight', async () => {
    await storeRundownsAt([
      '2027-01-02T23:59:59.999',
      '2027-01-03T00:00',
      '2027-01-09T23:59:59.999',
      '2027-01-10T00:00',
    ]);

    expect((await loadOverview()).cycleCount).toBe(2);
  });

  test.each([
    ['23', '2027-03-27', '2027-03-28', '2027-03-29'],
    ['25', '2027-10-30', '2027-10-31', '2027-11-01'],
  ])('a day of %s hours keeps its own cycles', async (_hourCount, previousDay, day, nextDay) => {
    jest.setSystemTime(Date.parse(`${nextDay}T12:00`));
    await storeRundownsAt([
      `${previousDay}T23:59`,
      `${day}T00:00`,
      `${day}T23:59`,
      `${nextDay}T00:00`,
    ]);

    const { days } = await loadOverview();

    expect(days.map(({ cycleCount }) => cycleCount)).toEqual([0, 0, 0, 0, 1, 2, 1]);
  });

  test('a result that is stored twice counts once', async () => {
    await storeRundowns([{}]);
    await storeRundowns([{}]);

    expect((await loadOverview()).cycleCount).toBe(1);
  });

  test('each revision has its own counts, newest first within a slot', async () => {
    await storeRundowns([{}, TORQUE_HIGH, { psetRevision: 'edited' }, { psetSlot: 1 }]);
    await storeRundowns([TORQUE_HIGH], 'other-tool');

    expect((await loadOverview()).revisions).toMatchObject([
      { psetSlot: 1, cycleCount: 1, nokCount: 0 },
      { psetSlot: 3, psetRevision: 'edited', cycleCount: 1, nokCount: 0 },
      { psetSlot: 3, psetRevision: 'a1b2c3d4', cycleCount: 2, nokCount: 1 },
    ]);
  });

  test('Today counts no earlier day of its chart', async () => {
    await storeRundownsAt(['2027-01-08T10:00', '2027-01-09T10:00']);

    expect((await loadOverview('today')).cycleCount).toBe(1);
  });

  test('a long range also counts the days before its chart', async () => {
    await storeRundownsAt(['2026-12-09T23:59', '2026-12-10T00:00']);

    expect((await loadOverview({ firstDay: 0, lastDay: Date.now() })).cycleCount).toBe(2);
  });

  test('a range of decades charts its last 31 days', async () => {
    expect((await loadOverview({ firstDay: 0, lastDay: Date.now() })).days).toHaveLength(31);
  });
});

describe('sample', () => {
  test('holds no other tool, Pset or revision', async () => {
    await storeRundowns([
      { psetRevision: 'earlier', torque: 5 },
      { psetSlot: 4, torque: 6 },
      { torque: 12.04 },
    ]);
    await storeRundowns([{ torque: 7 }], 'other-tool');

    expect((await analyzeFirstRevision()).sample).toMatchObject({ sampleCount: 1, mean: 12.04 });
  });

  test('includes a NOK of the final step', async () => {
    await storeRundowns([{ torque: 12 }, { ...TORQUE_HIGH, torque: 14 }]);

    expect((await analyzeFirstRevision()).sample.mean).toBe(13);
  });

  test.each([
    ['a tool error', { status: 'error', torque: 0, failedStepIndex: 0 }],
    ['a failure in an earlier step', EARLY_STEP_FAILURE],
  ])('excludes and counts %s', async (_name, overrides) => {
    await storeRundowns([{ torque: 12 }, overrides]);

    expect(await analyzeFirstRevision()).toMatchObject({
      excludedCount: 1,
      sample: { sampleCount: 1, mean: 12 },
    });
  });

  test('has the limits of the final step', async () => {
    await storeRundowns([{}, EARLY_STEP_FAILURE]);

    expect((await analyzeFirstRevision()).sample.limits).toEqual({ min: 11, target: 12, max: 13 });
  });

  test('follows the cycle counter after the clock was set back', async () => {
    const times = [Date.parse('2027-01-08T15:00'), Date.parse('2027-01-08T09:00')];
    await storeRundowns(times.map(at => ({ at })));

    expect((await analyzeFirstRevision()).times).toEqual(times);
  });
});

describe('calibration marks', () => {
  const calibratedAt = Date.parse('2027-01-07T10:00');

  function storeCalibration(at, failureCode = null) {
    const attempt = {
      id: String(at),
      toolSerial: SERIAL,
      technicianName: null,
      at,
      detail: { kind: 'calibrate', calibratedAt: at },
    };
    return insertAuditEntry(services.database, createAuditEntry(attempt, failureCode));
  }

  async function connectCalibratedTool() {
    const calibration = { calibrationFactor: 1, lastCalibratedAt: calibratedAt };
    ({ services } = await startConnectedServices(new SimulatedTool({ calibration })));
    await storeRundowns([{}]);
  }

  test('omit a failed calibration', async () => {
    await storeRundowns([{}]);
    await storeCalibration(calibratedAt - 1000, 'not_confirmed');
    await storeCalibration(calibratedAt);

    expect((await analyzeFirstRevision()).calibrationTimes).toEqual([calibratedAt]);
  });

  test('include a calibration that another device made', async () => {
    await connectCalibratedTool();

    expect((await analyzeFirstRevision()).calibrationTimes).toEqual([calibratedAt]);
  });

  test('show a calibration once when the tool and the audit log both hold it', async () => {
    await connectCalibratedTool();
    await storeCalibration(calibratedAt);

    expect((await analyzeFirstRevision()).calibrationTimes).toEqual([calibratedAt]);
  });
});

// The drift starts five days before `now`. The line does not run on Sundays.
describe.each([
  { seed: 1, now: '2027-01-09T14:32', onsetDay: '2027-01-04' },
  { seed: 102, now: '2027-01-11T00:05', onsetDay: '2027-01-06' },
  { seed: 103, now: '2027-01-14T06:30', onsetDay: '2027-01-09' },
  { seed: 104, now: '2027-01-15T23:50', onsetDay: '2027-01-11' },
  { seed: 105, now: '2027-03-30T09:00', onsetDay: '2027-03-25' },
])('default scenario with seed $seed at $now', ({ seed, now, onsetDay }) => {
  const onsetAt = Date.parse(`${onsetDay}T00:00`);

  beforeEach(async () => {
    jest.setSystemTime(Date.parse(now));
    const { rundowns } = createScenario('default', { seed }).tools[0].memory;
    await storeResults(
      services.database,
      SERIAL,
      rundowns.map(rundown => rundown.result),
    );
  });

  test('the only finding is the angle of Pset 2, from the day its drift began', async () => {
    expect((await services.statisticsService.loadHealth(SERIAL)).findings).toMatchObject([
      { revision: { psetSlot: 2, psetName: 'Striker M8' }, status: 'nok_angle_high', onsetAt },
    ]);
  });

  test('the days before the drift give no finding', async () => {
    jest.setSystemTime(onsetAt - 1);

    expect((await services.statisticsService.loadHealth(SERIAL)).findings).toEqual([]);
  });
});
