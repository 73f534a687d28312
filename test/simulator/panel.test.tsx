import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { DevPanel } from '@dev/panel/DevPanel';
import { DevShell } from '@dev/panel/DevShell';
import { createScenario } from '@dev/simulator/scenarios';

import { openSession } from './connectTool';

const SAFE_AREA_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
};

function pressControl(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  act(() => jest.advanceTimersByTime(100));
}

function openPanel() {
  const scenario = createScenario('fresh-install');
  render(
    <SafeAreaProvider initialMetrics={SAFE_AREA_METRICS}>
      <DevShell panel={<DevPanel scenario={scenario} />}>
        <Text>App</Text>
      </DevShell>
    </SafeAreaProvider>,
  );
  pressControl('button', 'Open simulator');
  return { usb: scenario.usb, tool: scenario.tools[0] };
}

test('choosing another tool moves the cable to it', async () => {
  const { usb } = openPanel();
  pressControl('switch', /Plugged in/);

  pressControl('radio', /CA-60R/);

  expect(await usb.listDevices()).toMatchObject([{ productName: 'CA-60R' }]);
});

test('the cable switch unplugs the tool', async () => {
  const { usb } = openPanel();
  pressControl('switch', /Plugged in/);

  pressControl('switch', /Plugged in/);

  expect(await usb.listDevices()).toEqual([]);
});

test('denying permission refuses the next connection', async () => {
  const { usb } = openPanel();
  pressControl('switch', /Plugged in/);

  pressControl('switch', /Deny permission/);

  await expect(openSession(usb)).rejects.toMatchObject({ code: 'permission_denied' });
});

test('a faulty rundown uses the selected fault', () => {
  const { tool } = openPanel();
  pressControl('radio', 'Motor hot');

  pressControl('button', 'Run with fault');

  expect(tool.getResults()).toMatchObject([{ errorCode: 'E015' }]);
});

test('the reference transducer’s reading follows each rundown', () => {
  const { tool } = openPanel();

  pressControl('button', 'Run OK');

  expect(screen.getByText(tool.referenceTorqueNm.toFixed(3))).toBeOnTheScreen();
});

test('a tool without an active Pset cannot be run', () => {
  openPanel();

  pressControl('radio', /24F01911/);

  expect(screen.getByRole('button', { name: 'Run OK' })).toBeDisabled();
});

test('automatic rundowns continue while the panel is closed', () => {
  const { tool } = openPanel();
  pressControl('switch', /Run automatically/);

  pressControl('button', 'Close simulator');
  act(() => jest.advanceTimersByTime(6000));

  expect(tool.memory.cycleCount).toBe(3);
});
