import { SimulatedTool, type SimulatedToolOptions } from '@dev/simulator/SimulatedTool';
import { measureCalibrationDraft } from '@test/fixtures/calibration';
import {
  connectAttachedTool,
  getToolState,
  readAuditEntries,
  startConnectedServices,
} from '@test/support/services';

async function startCalibration(options: SimulatedToolOptions = {}) {
  const context = await startConnectedServices(new SimulatedTool({ sensorGain: 0.97, ...options }));
  const { services, tool } = context;
  const draft = measureCalibrationDraft(tool, getToolState(services));
  let runCount = 0;
  return {
    ...context,
    draft,
    submitRun: (toolState = getToolState(services)) =>
      services.calibrationService.submitRun(`run-${++runCount}`, toolState, draft),
    listRuns: () => services.calibrationService.listRuns('24F01873'),
  };
}

test('a tool that read 3% low shows the delivered torque after calibration', async () => {
  const { tool, submitRun } = await startCalibration();

  await submitRun();

  expect(tool.runRundown()!.torque / tool.referenceTorqueNm!).toBeCloseTo(1, 2);
});

test('the same readings cannot be applied a second time', async () => {
  const { tool, submitRun } = await startCalibration();
  await submitRun();

  await expect(submitRun()).rejects.toMatchObject({ code: 'calibration_outdated' });

  expect(tool.receivedWrites).toHaveLength(1);
});

test('the tool refuses a run if its factor changed after the app last read it', async () => {
  const { tool, submitRun } = await startCalibration();
  tool.calibrateElsewhere(1.02);

  await expect(submitRun()).rejects.toMatchObject({ code: 'revision_mismatch' });
});

test('readings older than a day are refused', async () => {
  const { submitRun } = await startCalibration();
  jest.setSystemTime(Date.now() + 25 * 60 * 60 * 1000);

  await expect(submitRun()).rejects.toMatchObject({ code: 'calibration_outdated' });
});

test('a rejected run is stored as failed and audited', async () => {
  const { phone, draft, submitRun, listRuns } = await startCalibration();
  draft.rows[0]!.referenceText = '7.5';

  await expect(submitRun()).rejects.toMatchObject({ code: 'calibration_spread_too_high' });

  expect(await listRuns()).toMatchObject([
    { status: 'failed', failureCode: 'calibration_spread_too_high' },
  ]);
  expect(await readAuditEntries(phone)).toMatchObject([{ action: 'calibrate', result: 'fail' }]);
});

test('a reference in ft·lb is converted without rounding', async () => {
  const { draft, submitRun, listRuns } = await startCalibration();
  draft.referenceUnit = 'ftlb';
  draft.rows = draft.rows.map(row => ({ ...row, toolNm: 2, referenceText: '1,501' }));

  await submitRun();

  expect(await listRuns()).toMatchObject([{ newFactor: 1.0175 }]);
});

test('a run via a controller records both serials', async () => {
  const { submitRun, listRuns } = await startCalibration({ controllerSerial: 'CX-7731' });

  await submitRun();

  expect(await listRuns()).toMatchObject([
    { status: 'written', viaController: true, toolSerial: '24F01873', controllerSerial: 'CX-7731' },
  ]);
});

test.each([
  [true, null, 'controller_missing'],
  [false, 'CX-7731', 'controller_unexpected'],
])(
  'viaController %s with controller %s is refused as %s',
  async (viaController, controllerSerial, code) => {
    const { draft, submitRun } = await startCalibration({ controllerSerial });
    draft.viaController = viaController;

    await expect(submitRun()).rejects.toMatchObject({ code });
  },
);

test.each([
  ['before', { status: 'failed', failureCode: 'not_applied' }],
  ['after', { status: 'written', failureCode: null }],
] as const)(
  'an unplug %s the write is resolved on reconnection as %j',
  async (timing, expectedRun) => {
    const { phone, services, tool, submitRun, listRuns } = await startCalibration();
    phone.usb.faults.detachAtRequest(1, timing, 'write_calibration');
    await expect(submitRun()).rejects.toMatchObject({ code: 'not_confirmed' });

    phone.usb.attachTool(tool);
    await connectAttachedTool(phone, services);
    await jest.advanceTimersByTimeAsync(0);

    expect(await listRuns()).toMatchObject([expectedRun]);
  },
);

test('rundowns made before the write are refused as as-left readings', async () => {
  const { services, draft, submitRun, listRuns } = await startCalibration();
  await submitRun();
  const [run] = await listRuns();

  await expect(
    services.calibrationService.saveAsLeftReadings(run!, draft.rows),
  ).rejects.toMatchObject({ code: 'calibration_outdated' });
});
