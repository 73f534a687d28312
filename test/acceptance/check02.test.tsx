import { screen } from '@testing-library/react-native';

import { SimulatedTool } from '@dev/simulator/SimulatedTool';
import { FakePhone } from '@test/fakes/FakePhone';
import { pressButton, renderApp } from '@test/support/app';

test('check 2: Connect opens Tool Home with the serial number and firmware', async () => {
  const phone = await FakePhone.create();
  const tool = new SimulatedTool({ serial: '26A00742', firmwareVersion: '2.3.7' });
  phone.usb.attachTool(tool, { hasPermission: true });
  await renderApp(phone);

  await pressButton('Connect');

  expect(screen.getByText('CT-18P · 26A00742')).toBeVisible();
  expect(screen.getByText('2.3.7')).toBeVisible();
});
