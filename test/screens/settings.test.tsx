import { screen } from '@testing-library/react-native';

import { FakePhone } from '@test/fakes/FakePhone';
import {
  fillField,
  openTab,
  pressButton,
  renderApp,
  restartApp,
  selectRadio,
} from '@test/support/app';

async function openSettings(storedSettings = {}) {
  const phone = await FakePhone.create();
  phone.storedItems.set('settings', JSON.stringify(storedSettings));
  await renderApp(phone);
  await openTab('Settings');
  return phone;
}

function readSettings(phone: FakePhone) {
  return JSON.parse(phone.storedItems.get('settings')!);
}

test.each([
  [/^Language/, 'Deutsch', { language: 'de' }],
  [/^Language/, /^Follow the device/, { language: null }],
  [/^Default units/, /^ft·lb/, { defaultUnits: 'ftlb' }],
  [/^Appearance/, 'Dark', { appearance: 'dark' }],
])('%s stores the choice %s', async (rowName, optionName, expectedSettings) => {
  const phone = await openSettings({ language: 'en' });

  await pressButton(rowName);
  await selectRadio(optionName);

  expect(readSettings(phone)).toMatchObject(expectedSettings);
});

test('the technician name survives a restart', async () => {
  const phone = await openSettings();
  await pressButton(/^Technician name/);
  await fillField('Name', ' Marta Kowalska ');
  await pressButton('Save');

  await restartApp(phone);
  await openTab('Settings');

  expect(screen.getByText('Marta Kowalska')).toBeVisible();
});

test('an empty technician name removes the name', async () => {
  const phone = await openSettings({ technicianName: 'Marta Kowalska' });

  await pressButton(/^Technician name/);
  await fillField('Name', '');
  await pressButton('Save');

  expect(readSettings(phone).technicianName).toBeNull();
});
