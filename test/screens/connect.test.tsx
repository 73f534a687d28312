import { screen } from '@testing-library/react-native';

import { SimulatedTool } from '@dev/simulator/SimulatedTool';
import { FakePhone } from '@test/fakes/FakePhone';
import {
  advanceTime,
  pressButton,
  renderApp,
  renderConnectedApp,
  runExternalEvent,
  selectRadio,
} from '@test/support/app';

async function renderWithAttachedTool({ hasPermission = true } = {}) {
  const phone = await FakePhone.create();
  const tool = new SimulatedTool();
  phone.usb.attachTool(tool, { hasPermission });
  await renderApp(phone);
  return { phone, tool };
}

test('lists a tool as soon as it is plugged in', async () => {
  const phone = await FakePhone.create();
  await renderApp(phone);

  await runExternalEvent(() => phone.usb.attachTool(new SimulatedTool()));

  expect(screen.getByText('CT-18P')).toBeVisible();
});

test('connects to the device chosen from several', async () => {
  const { phone } = await renderWithAttachedTool();
  const otherTool = new SimulatedTool({ model: 'CA-60R', serial: '25B00317' });
  await runExternalEvent(() => phone.usb.attachTool(otherTool));

  await selectRadio(/CA-60R/);
  await pressButton('Connect');

  expect(screen.getByText('CA-60R · 25B00317')).toBeVisible();
});

test('explains the permission prompt while it is open', async () => {
  const { phone } = await renderWithAttachedTool({ hasPermission: false });
  phone.usb.faults.delayPermission(10_000);

  await pressButton('Connect');

  expect(screen.getByText('Allow USB access')).toBeVisible();
});

test('shows the steps to grant a denied permission', async () => {
  const { phone } = await renderWithAttachedTool({ hasPermission: false });
  phone.usb.faults.denyPermission(1);

  await pressButton('Connect');

  expect(screen.getByText('Tap OK in Android’s USB prompt')).toBeVisible();
});

test('Retry connects once the permission is granted', async () => {
  const { phone } = await renderWithAttachedTool({ hasPermission: false });
  phone.usb.faults.denyPermission(1);
  await pressButton('Connect');

  await pressButton('Retry');

  expect(screen.getByText('Connected')).toBeVisible();
});

test('shows "Tool not responding" after three attempts of 3 s', async () => {
  const { phone } = await renderWithAttachedTool();
  phone.usb.faults.suppressReplies();
  await pressButton('Connect');

  await advanceTime(8500);
  expect(screen.getByText('Connecting…')).toBeVisible();
  await advanceTime(500);

  expect(screen.getByText('Tool not responding')).toBeVisible();
});

test('says on iOS that the cable needs Android', async () => {
  const phone = await FakePhone.create();
  phone.systemName = 'iOS';

  await renderApp(phone);

  expect(screen.getByText('The cable needs Android')).toBeVisible();
});

test('an unplug returns to Connect', async () => {
  const { phone, tool } = await renderConnectedApp();

  await runExternalEvent(() => phone.usb.detachTool(tool));

  expect(screen.getByText('Plug in tool')).toBeVisible();
});

test('Disconnect offers the tool again without an error', async () => {
  await renderConnectedApp();

  await pressButton('Disconnect');

  expect(screen.getByText('Tool found')).toBeVisible();
});

test('Tool Home follows the battery level', async () => {
  const { tool } = await renderConnectedApp();

  tool.setBatteryPercent(37);
  await advanceTime(2000);

  expect(screen.getByText('37%')).toBeVisible();
});
