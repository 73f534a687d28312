import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Vibration } from 'react-native';

import { SimulatedTool } from '@dev/simulator/SimulatedTool';
import { FakePhone } from '@test/fakes/FakePhone';
import { runRundowns } from '@test/fixtures/results';
import {
  advanceTime,
  pressButton,
  renderApp,
  renderConnectedApp,
  runExternalEvent,
} from '@test/support/app';
import { listRowStatuses, openLiveResults } from '@test/support/resultScreens';

// React Native's Jest preset already replaces both functions, so their calls outlive a test.
beforeEach(() => {
  jest.spyOn(Vibration, 'vibrate').mockReset();
  jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockReset();
});

async function runNokWhilePaused() {
  const { tool } = await openLiveResults(runRundowns(new SimulatedTool(), 1));
  await pressButton('Pause');
  await runExternalEvent(() => tool.runRundown('trigger_released'));
}

async function reconnectAfterOverwrite() {
  const { tool } = await renderConnectedApp(new SimulatedTool({ resultCapacity: 3 }));
  await pressButton('Disconnect');
  runRundowns(tool, 10);
  await pressButton('Connect');
  await pressButton(/^Live Results/);
}

test('a paused view keeps its rows and counts the newer rundowns', async () => {
  await runNokWhilePaused();

  expect(listRowStatuses()).toEqual(['OK']);
  expect(screen.getByText('1 newer rundown isn’t shown.')).toBeVisible();
});

test('Resume shows the rundowns made while paused', async () => {
  await runNokWhilePaused();

  await pressButton('Resume');

  expect(listRowStatuses()).toEqual(['Torque low', 'OK']);
});

test('shows the rundowns made while another screen covered it', async () => {
  const { tool } = await openLiveResults(runRundowns(new SimulatedTool(), 1));
  await pressButton(/rpm$/);
  await runExternalEvent(() => tool.runRundown('trigger_released'));

  await pressButton('Back');

  expect(listRowStatuses()).toEqual(['Torque low', 'OK']);
});

test('only a NOK vibrates, whichever screen is open', async () => {
  const { tool } = await renderConnectedApp();

  await runExternalEvent(() => runRundowns(tool, 2).runRundown('trigger_released'));

  expect(Vibration.vibrate).toHaveBeenCalledTimes(1);
});

test('announces a new result', async () => {
  const { tool } = await openLiveResults();

  await runExternalEvent(() => tool.runRundown('trigger_released'));

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    expect.stringMatching(/^NOK · Torque low, \d\.\d\d\sN·m, \d+°$/),
  );
});

test('lists a fetched NOK without a vibration or an announcement', async () => {
  const { phone, tool } = await openLiveResults();

  phone.usb.faults.dropBytes(20, 5);
  tool.runRundown('trigger_released');
  await advanceTime(2100);

  expect(listRowStatuses()).toEqual(['Torque low']);
  expect(Vibration.vibrate).not.toHaveBeenCalled();
  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
});

test('keeps the screen awake only while it is open', async () => {
  const { phone } = await openLiveResults();
  expect(phone.isScreenKeptAwake).toBe(true);

  await pressButton('Back');

  expect(phone.isScreenKeptAwake).toBe(false);
});

test('says how many results the tool overwrote', async () => {
  await reconnectAfterOverwrite();

  expect(screen.getByText('7 results are missing')).toBeVisible();
});

test('keeps a dismissed loss in the history', async () => {
  await reconnectAfterOverwrite();
  await pressButton(/Dismiss/);
  expect(screen.queryByText('7 results are missing')).toBeNull();

  await pressButton('All results');

  expect(
    screen.getByText('Rundowns 1 to 7 were overwritten on the tool by 9 Jan 2027.'),
  ).toBeVisible();
});

test('says that a tool without an active Pset will not run', async () => {
  await openLiveResults(new SimulatedTool({ configuration: { activeSlot: null } }));

  expect(screen.getByText('The tool won’t run until one of its Psets is active.')).toBeVisible();
});

test('warns while a full disk keeps results from being saved', async () => {
  const { phone, tool } = await openLiveResults();

  phone.database.faults.isDiskFull = true;
  await runExternalEvent(() => tool.runRundown());

  expect(screen.getByText('Some results aren’t saved yet')).toBeVisible();
});

test('opens beside Tool Home on a tablet', async () => {
  const phone = await FakePhone.create();
  phone.usb.attachTool(runRundowns(new SimulatedTool(), 2), { hasPermission: true });
  await renderApp(phone, { width: 1180, height: 800 });

  await pressButton('Connect');

  expect(listRowStatuses()).toEqual(['OK', 'OK']);
});
