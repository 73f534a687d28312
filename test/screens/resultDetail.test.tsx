import { screen } from '@testing-library/react-native';

import type { Result } from '@/domain/result';
import { SimulatedTool } from '@dev/simulator/SimulatedTool';
import { createResult, HINGE_LIMITS, runRundowns, TORQUE_HIGH } from '@test/fixtures/results';
import { pressButton, pressControl } from '@test/support/app';
import { openLiveResults, openStoredResults } from '@test/support/resultScreens';

async function openDetail(overrides: Partial<Result>) {
  const phone = await openStoredResults([createResult(overrides)]);
  await pressButton(/rpm$/);
  return phone;
}

test('says by how much each failed limit was missed', async () => {
  await openDetail({
    status: 'nok_angle_high',
    failedLimits: ['angle_high', 'torque_low'],
    failedStepIndex: 0,
    torque: 8.4,
    angle: 66,
  });

  expect(
    screen.getByText('2° above the maximum of 64°. 2.60 N·m below the minimum of 11.0 N·m.'),
  ).toBeVisible();
});

test('shows the limits at the time, not those of the current Pset', async () => {
  await openDetail({ psetSlot: 1 });

  expect(screen.getByText('11.0 – 13.0 N·m · Target 12.0 N·m')).toBeVisible();
});

test('lists the steps after a failed one as not reached', async () => {
  await openDetail({
    ...TORQUE_HIGH,
    stepCount: 3,
    steps: [
      {
        type: 'torque',
        torque: 13.42,
        angle: 47,
        limits: HINGE_LIMITS,
        failedLimits: ['torque_high'],
      },
    ],
  });

  expect(screen.getAllByText('Not reached')).toHaveLength(2);
});

test('links the error code to its remedy', async () => {
  await openDetail({ status: 'error', errorCode: 'E012', failedStepIndex: 0 });

  await pressButton(/Error code E012/);

  expect(screen.getByText('Remedy')).toBeVisible();
});

test('shares the result as a text report', async () => {
  const phone = await openDetail(TORQUE_HIGH);

  await pressButton('Share');

  expect(phone.sharedFiles[0]?.text.replaceAll('\u00A0', ' ').split('\n')).toEqual([
    'Rundown 1',
    '8 Jan 2027, 14:32',
    'Tool serial 24F01873',
    'Pset 3 · Hinge M8',
    '',
    'NOK · Torque high',
    '0.42 N·m above the maximum of 13.0 N·m.',
    '',
    'Torque: 13.42 N·m (11.0 – 13.0 N·m · Target 12.0 N·m)',
    'Angle: 47° (35° – 64°)',
    'Speed: 180 rpm',
    '',
  ]);
});

test('says when the curve is no longer on the tool', async () => {
  await openDetail({});

  expect(screen.getByText('No longer on the tool')).toBeVisible();
});

test('overlays the curves of OK rundowns', async () => {
  const tool = runRundowns(new SimulatedTool(), 3);
  tool.runRundown('trigger_released');
  await openLiveResults(tool);
  await pressButton(/Torque low/);

  await pressControl('switch', /Compare with OK rundowns/);

  expect(screen.getByText('3 OK curves, in grey')).toBeVisible();
});

test('exports the curve with the units in its header', async () => {
  const { phone } = await openLiveResults(runRundowns(new SimulatedTool(), 1));
  await pressButton(/rpm$/);

  await pressButton('Export curve to CSV');

  expect(phone.sharedFiles[0]?.text.trim()).toMatch(
    /^Time \(ms\),Angle \(°\),Torque \(N·m\)\r\n0,-\d/,
  );
});
