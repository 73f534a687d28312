import { screen } from '@testing-library/react-native';

import type { UsbFaults } from '@dev/simulator/link/UsbFaults';
import { SimulatedTool } from '@dev/simulator/SimulatedTool';
import { FakePhone } from '@test/fakes/FakePhone';
import {
  advanceTime,
  fillField,
  pressButton,
  renderApp,
  renderConnectedApp,
  runExternalEvent,
  selectRadio,
} from '@test/support/app';
import { openSlot, renderEditor } from '@test/support/psetEditor';

async function renderWithFault(injectFault: (faults: UsbFaults) => void) {
  const phone = await FakePhone.create();
  const tool = new SimulatedTool();
  injectFault(phone.usb.faults);
  await renderApp(phone);
  await runExternalEvent(() => phone.usb.attachTool(tool, { hasPermission: false }));
  return { phone, tool };
}

test('report 3: a tool that sends nothing shows "Tool not responding"', async () => {
  await renderWithFault(faults => faults.suppressReplies());

  await pressButton('Connect');
  await advanceTime(9000);

  expect(screen.getByText('Tool not responding')).toBeVisible();
});

test('report 4: a read error without a detach keeps the draft', async () => {
  const { phone } = await renderEditor(1);
  await fillField('Torque target', '8.3');

  await runExternalEvent(() => phone.usb.faults.failRead());
  await pressButton('Retry');
  await openSlot(1);

  expect(screen.getByLabelText('Torque target')).toHaveDisplayValue('8.3');
});

test('report 4: suggests replugging the cable if the port cannot be opened again', async () => {
  const { phone } = await renderConnectedApp();
  await runExternalEvent(() => phone.usb.faults.failRead());
  phone.usb.faults.failOpen();

  await pressButton('Retry');

  expect(screen.getByText(/^Unplug the cable and plug it in again/)).toBeVisible();
});

test('report 5: a denied permission shows instructions and Retry', async () => {
  await renderWithFault(faults => faults.denyPermission());

  await pressButton('Connect');

  expect(screen.getByText('Tap OK in Android’s USB prompt')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeEnabled();
});

test('report 5: Retry uses a permission that was granted after the reported denial', async () => {
  const { phone } = await renderWithFault(faults => faults.denyPermission());
  await pressButton('Connect');
  const [device] = await phone.usb.listDevices();
  await phone.usb.requestPermission(device!.deviceName);
  phone.usb.faults.denyPermission();

  await pressButton('Retry');

  expect(screen.getByText('Connected')).toBeVisible();
});

test('report 5: a detach during the permission prompt ends the wait', async () => {
  const { phone, tool } = await renderWithFault(faults => faults.delayPermission(60_000));
  await pressButton('Connect');

  await runExternalEvent(() => phone.usb.detachTool(tool));

  expect(screen.getByText('Plug in tool')).toBeVisible();
});

test('report 5: a tool that is replugged during the permission prompt connects', async () => {
  const { phone, tool } = await renderWithFault(faults => faults.delayPermission(60_000));
  await pressButton('Connect');
  await runExternalEvent(() => phone.usb.attachTool(tool));

  await pressButton('Connect');

  expect(screen.getByText('Connected')).toBeVisible();
});

test('report 6: lists a device without descriptor strings', async () => {
  await renderWithFault(faults => faults.omitUsbSerialNumber());

  expect(screen.getByText('USB serial device')).toBeVisible();
});

test('report 6: takes the identity from the tool’s handshake', async () => {
  await renderWithFault(faults => faults.omitUsbSerialNumber());

  await pressButton('Connect');

  expect(screen.getByText('CT-18P · 24F01873')).toBeVisible();
});

test('report 7: opens the selected tool under its new device name, beside another device', async () => {
  const { phone, tool } = await renderWithFault(faults => faults.attachUnrelatedDevice());
  await runExternalEvent(() => phone.usb.attachTool(tool));

  await selectRadio(/CT-18P/);
  await pressButton('Connect');

  expect(screen.getByText('CT-18P · 24F01873')).toBeVisible();
});

test('report 7: detaching another device leaves the tool connected', async () => {
  const { phone } = await renderConnectedApp();
  let detachOtherDevice;
  await runExternalEvent(() => (detachOtherDevice = phone.usb.faults.attachUnrelatedDevice()));

  await runExternalEvent(detachOtherDevice);

  expect(screen.getByText('Connected')).toBeVisible();
});
