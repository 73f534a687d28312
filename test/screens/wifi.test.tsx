import { screen } from '@testing-library/react-native';

import { SimulatedTool } from '@dev/simulator/SimulatedTool';
import { PLANT_WIFI } from '@test/fixtures/audit';
import {
  fillField,
  pressButton,
  renderConnectedApp,
  runExternalEvent,
  selectRadio,
} from '@test/support/app';

const GATEWAY_ERROR = 'The gateway must be in the same subnet as the IP address.';

async function openWifi(tool = new SimulatedTool({ configuration: { wifi: PLANT_WIFI } })) {
  const app = await renderConnectedApp(tool);
  await pressButton('Wi-Fi');
  return app;
}

async function fillStaticAddress(ipAddress: string, gateway: string) {
  await fillField('Password', ' pass word ');
  await selectRadio('Static');
  await fillField('IP address', ipAddress);
  await fillField('Gateway', gateway);
}

test('writes a static address typed on a comma keypad', async () => {
  const { tool } = await openWifi();

  await fillField('Network name (SSID)', 'Hall 2 ');
  await selectRadio('WPA3');
  await fillStaticAddress('10,0,4,21', '10,0,4,1');
  await pressButton('Write');

  expect(tool.getConfiguration().wifi).toEqual({
    wifiSsid: 'Hall 2 ',
    wifiSecurity: 'wpa3',
    ipMode: 'static',
    ipAddress: '10.0.4.21',
    subnetMask: '255.255.255.0',
    gateway: '10.0.4.1',
  });
});

test('writes a new password alone, with its spaces', async () => {
  const { tool } = await openWifi();

  await fillField('Password', ' pass word ');
  await pressButton('Write');

  expect(tool.memory.wifiPassword).toBe(' pass word ');
});

test('clears the password field after the write', async () => {
  await openWifi();

  await fillField('Password', ' pass word ');
  await pressButton('Write');

  expect(screen.getByLabelText('Password')).toHaveDisplayValue('');
});

test('asks for the password before it writes a secured network', async () => {
  const { tool } = await openWifi();

  await fillField('Network name (SSID)', 'Hall 2');
  await pressButton('Write');

  expect(screen.getByText('Enter the network’s password.')).toBeVisible();
  expect(tool.receivedWrites).toEqual([]);
});

test('a gateway outside the subnet shows an inline error and sends nothing', async () => {
  const { tool } = await openWifi();

  await fillStaticAddress('10.0.4.21', '10.0.5.1');
  await pressButton('Write');

  expect(screen.getByText(GATEWAY_ERROR)).toBeVisible();
  expect(tool.receivedWrites).toEqual([]);
});

test('a wider mask clears the gateway’s error', async () => {
  await openWifi();
  await fillStaticAddress('10.0.4.21', '10.0.5.1');
  await pressButton('Write');

  await fillField('Subnet mask', '255.255.0.0');

  expect(screen.queryByText(GATEWAY_ERROR)).toBeNull();
});

test('a restored draft has the network name but not the password', async () => {
  await openWifi();
  await fillField('Password', ' pass word ');
  await fillField('Network name (SSID)', 'Hall 2');

  await pressButton('Back');
  await pressButton('Wi-Fi');

  expect(screen.getByLabelText('Network name (SSID)')).toHaveDisplayValue('Hall 2');
  expect(screen.getByLabelText('Password')).toHaveDisplayValue('');
});

test('settings that reached the tool before an unplug leave nothing to write', async () => {
  const { phone, tool } = await openWifi();
  await fillStaticAddress('10,0,4,21', '10,0,4,1');
  phone.usb.faults.detachBeforeReply('write_wifi');
  await pressButton('Write');
  await pressButton('Close');

  await runExternalEvent(() => phone.usb.attachTool(tool));
  await pressButton('Connect');
  await pressButton('Wi-Fi');

  expect(screen.getByRole('button', { name: 'Write' })).toBeDisabled();
});

test('masks the password', async () => {
  await openWifi();

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);
});

test('Show password unmasks the password', async () => {
  await openWifi();

  await pressButton('Show password');

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});

test('a tool without a radio says so', async () => {
  await openWifi(new SimulatedTool({ model: 'CT-08P' }));

  expect(screen.getByText(/The CT-08P has no radio/)).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Write' })).toBeNull();
});
