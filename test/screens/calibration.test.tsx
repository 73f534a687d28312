import { screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { SimulatedTool } from '@dev/simulator/SimulatedTool';
import type { FakePhone } from '@test/fakes/FakePhone';
import {
  fillField,
  pressButton,
  renderConnectedApp,
  restartApp,
  runExternalEvent,
  selectRadio,
} from '@test/support/app';
import { enterReadings, openMeasureStep } from '@test/support/calibration';
import { swapTool } from '@test/support/cloneScreens';
import { readAuditEntries } from '@test/support/services';

const TWO_DAYS_LATER = new Date(2027, 0, 11, 15);

async function renderMeasureStep(technicianName?: string) {
  const context = await renderConnectedApp();
  await openMeasureStep(technicianName);
  return context;
}

async function renderWrittenStep(technicianName?: string) {
  const context = await renderMeasureStep(technicianName);
  await enterReadings(context.tool, [1.1, 1.1, 1.1]);
  await pressButton('Review');
  await pressButton('Write');
  return context;
}

async function reopenCalibration(phone: FakePhone) {
  await restartApp(phone);
  await pressButton('Connect');
  await pressButton(/^Calibration/);
}

test.each([
  [new Date(2026, 5, 14), 'Calibration, 156 days left, Due 14 Jun 2027'],
  [new Date(2026, 0, 8), 'Calibration, 1 day late, Was due 8 Jan 2027'],
])('Tool Home shows a calibration of %p as "%s"', async (date, expectedLabel) => {
  const calibration = { calibrationFactor: 1, lastCalibratedAt: date.getTime() };

  await renderConnectedApp(new SimulatedTool({ calibration }));

  expect(screen.getByLabelText(expectedLabel)).toBeVisible();
});

test('measuring needs the serial and certificate of the reference', async () => {
  await renderConnectedApp();
  await pressButton(/^Calibration/);

  await pressButton('Start measuring');

  expect(screen.getAllByText('The record needs this to be traceable.')).toHaveLength(2);
});

test('Via controller on a direct connection says why it is refused', async () => {
  await renderConnectedApp();
  await pressButton(/^Calibration/);

  await selectRadio('Via controller');

  expect(screen.getByText('No controller in this connection')).toBeVisible();
});

test('a draft for a direct connection returns to Set up behind a controller', async () => {
  const { phone, tool } = await renderMeasureStep();
  await swapTool(phone, tool, new SimulatedTool({ controllerSerial: 'C-4471' }));

  await pressButton(/^Calibration/);

  expect(screen.getByText('Prepare the reference')).toBeVisible();
});

test('factor and spread follow the typed readings', async () => {
  const { tool } = await renderMeasureStep();

  await enterReadings(tool, [1, 1.1]);

  expect(screen.getByText('1.0500')).toBeVisible();
  expect(screen.getByText('9.52%')).toBeVisible();
});

test('Review needs three readings', async () => {
  const { tool } = await renderMeasureStep();
  await enterReadings(tool, [1, 1]);

  await pressButton('Review');

  expect(screen.getByText('Take at least 3 readings.')).toBeVisible();
});

test('a sixth rundown adds no reading', async () => {
  const { tool } = await renderMeasureStep();
  await enterReadings(tool, [1, 1, 1, 1, 1]);

  await runExternalEvent(() => tool.runRundown());

  expect(screen.queryByLabelText('Reference 6')).toBeNull();
});

test('a rundown with a transducer fault adds no reading', async () => {
  const { tool } = await renderMeasureStep();

  await runExternalEvent(() => tool.runRundown('transducer_fault'));

  expect(screen.queryByLabelText('Reference 1')).toBeNull();
});

test('Redo removes a reading from the calculation', async () => {
  const { tool } = await renderMeasureStep();
  await enterReadings(tool, [1.5, 1.1]);

  await pressButton('Redo reading 1');

  expect(screen.getByText('1.1000')).toBeVisible();
});

test('a reference with trailing text is an error', async () => {
  const { tool } = await renderMeasureStep();
  await runExternalEvent(() => tool.runRundown());

  await fillField('Reference 1', '8,1x');

  expect(screen.getByText('Enter a number, with no units or other text.')).toBeVisible();
});

test('the field of a new rundown takes the focus', async () => {
  const { tool } = await renderMeasureStep();
  await enterReadings(tool, [1]);

  await runExternalEvent(() => tool.runRundown());

  expect(screen.getByLabelText('Reference 2')).toHaveProp('autoFocus', true);
});

test('starting again after a day shows the details that the record will carry', async () => {
  const { phone, tool } = await renderMeasureStep('Maria Keller');
  await enterReadings(tool, [1]);
  jest.setSystemTime(TWO_DAYS_LATER);
  await reopenCalibration(phone);

  await pressButton(/Start again/);

  expect(screen.getByLabelText('Technician (optional)')).toHaveDisplayValue('Maria Keller');
});

test('a written run takes as-left readings after an app restart', async () => {
  const { phone } = await renderWrittenStep();

  await reopenCalibration(phone);

  expect(screen.getByText('Check the result')).toBeVisible();
});

test('a written run takes no as-left readings two days later', async () => {
  const { phone } = await renderWrittenStep();
  jest.setSystemTime(TWO_DAYS_LATER);

  await reopenCalibration(phone);

  expect(screen.getByText('Prepare the reference')).toBeVisible();
});

test('a written run is not shown as current once the tool holds another factor', async () => {
  const { phone, tool } = await renderWrittenStep();
  tool.memory.calibration.calibrationFactor = 1.05;

  await reopenCalibration(phone);

  expect(screen.getByText('Prepare the reference')).toBeVisible();
});

test('as-left readings from the day of the write can be saved two days later', async () => {
  const { phone, tool } = await renderWrittenStep();
  await enterReadings(tool, [1]);
  jest.setSystemTime(TWO_DAYS_LATER);
  await reopenCalibration(phone);

  await pressButton('Finish');

  expect(screen.getByText('Adjusted and verified')).toBeVisible();
});

test('as-left errors that cancel out are reported in words', async () => {
  const { tool } = await renderWrittenStep();

  await enterReadings(tool, [0.95, 1.05]);

  expect(screen.getByText(/An as-left reading is outside ±2%/)).toBeVisible();
});

test('Back cannot keep a failed as-left check out of the record', async () => {
  const { tool } = await renderWrittenStep();
  await enterReadings(tool, [1.03]);

  await pressButton('Back');

  expect(screen.getByText('Adjusted, but the check failed')).toBeVisible();
});

test('hardware Back returns from Review to the readings', async () => {
  const { tool } = await renderMeasureStep();
  await enterReadings(tool, [1, 1, 1]);
  await pressButton('Review');

  await runExternalEvent(() => DeviceEventEmitter.emit('hardwareBackPress'));

  expect(screen.getByLabelText('Reference 3')).toBeVisible();
});

test('Back during the write asks first', async () => {
  const { phone, tool } = await renderMeasureStep();
  await enterReadings(tool, [1, 1, 1]);
  await pressButton('Review');
  phone.usb.faults.suppressReplies();
  await pressButton('Write');

  await pressButton('Back');

  expect(screen.getByRole('button', { name: 'Stay' })).toBeVisible();
});

test('an unplug during Measure returns to Connect', async () => {
  const { phone, tool } = await renderMeasureStep();

  await runExternalEvent(() => phone.usb.detachTool(tool));

  expect(screen.getByText('Plug in tool')).toBeVisible();
});

test('the audit entry names the technician of the record', async () => {
  const { phone } = await renderWrittenStep('Maria Keller');

  expect(await readAuditEntries(phone)).toMatchObject([{ technicianName: 'Maria Keller' }]);
});

test('readings survive an app restart', async () => {
  const { phone, tool } = await renderMeasureStep();
  await runExternalEvent(() => tool.runRundown());
  await fillField('Reference 1', '8,125');

  await reopenCalibration(phone);

  expect(screen.getByLabelText('Reference 1')).toHaveDisplayValue('8,125');
});

test('reviewing the same rejected readings twice audits them once', async () => {
  const { phone, tool } = await renderMeasureStep();
  await enterReadings(tool, [1.2, 1.2, 1.2]);

  await pressButton('Review');
  await pressButton('Edit readings');
  await pressButton('Review');

  expect(await readAuditEntries(phone)).toHaveLength(1);
});

test.each([
  [[], 'Adjusted, not verified'],
  [[1.01], 'Adjusted and verified'],
  [[1.03], 'Adjusted, but the check failed'],
])('as-left ratios %j give the record "%s"', async (ratios, expectedOutcome) => {
  const { tool } = await renderWrittenStep();

  await enterReadings(tool, ratios);
  await pressButton(/^Finish/);

  expect(screen.getByText(expectedOutcome)).toBeVisible();
});

test('the shared record escapes the user’s text', async () => {
  const { phone } = await renderWrittenStep('<script>R&D</script>');
  await pressButton('Finish without checking');

  await pressButton('Share record');

  expect(phone.sharedFiles).toMatchObject([
    {
      name: 'Calibration-record_24F01873_2027-01-09.html',
      text: expect.stringContaining('<td>&lt;script&gt;R&amp;D&lt;/script&gt;</td>'),
    },
  ]);
});

test('measuring with no active Pset leads to the Pset List', async () => {
  await renderConnectedApp(new SimulatedTool({ configuration: { activeSlot: null } }));
  await openMeasureStep();

  await pressButton(/Choose a Pset/);

  expect(screen.getByRole('heading', { name: 'Psets' })).toBeVisible();
});
