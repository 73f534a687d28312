import { screen } from '@testing-library/react-native';

import { SimulatedTool } from '@dev/simulator/SimulatedTool';
import { FakePhone } from '@test/fakes/FakePhone';
import { mountApp, pressButton, renderApp } from '@test/support/app';

async function renderWithUnreadableDatabase() {
  const phone = await FakePhone.create();
  phone.database.faults.failingPattern = /user_version/;
  await renderApp(phone);
  return phone;
}

test('reports a database that fails to open', async () => {
  await renderWithUnreadableDatabase();

  expect(screen.getByText('Your records can’t be opened')).toBeVisible();
});

test('Retry starts the app once the database opens', async () => {
  const phone = await renderWithUnreadableDatabase();
  phone.database.faults.failingPattern = null;

  await pressButton('Retry');

  expect(screen.getByText('Plug in tool')).toBeVisible();
});

test('stays connected when Android recreates the activity', async () => {
  const phone = await FakePhone.create();
  phone.usb.attachTool(new SimulatedTool());
  const platform = await phone.startAppProcess();
  await mountApp(platform);
  await pressButton('Connect');

  screen.unmount();
  await mountApp(platform);

  expect(screen.getByText('Connected')).toBeVisible();
});
