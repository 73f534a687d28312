import { screen } from '@testing-library/react-native';

import { listDrafts } from '@/database/draftRepository';
import { listVirtualPsets } from '@/database/virtualPsetRepository';
import { FakePhone } from '@test/fakes/FakePhone';
import { fillField, openTab, pressButton, renderApp, selectRadio } from '@test/support/app';

async function renderNewVirtualPset(model: string) {
  const phone = await FakePhone.create();
  await renderApp(phone);
  await openTab('Library');
  await pressButton('Create a virtual Pset');
  await pressButton(model);
  return phone;
}

test('validates against the ranges of the chosen model', async () => {
  const phone = await renderNewVirtualPset('CT-08P');

  await fillField('Torque target', '9');
  await pressButton('Save');

  expect(screen.getByText('Can’t be above the tool maximum of 8.0 N·m.')).toBeVisible();
  expect(await listVirtualPsets(phone.database)).toEqual([]);
});

test('stores 18 / 20 / 22 ft·lb as 24.40 / 27.12 / 29.83 N·m', async () => {
  const phone = await renderNewVirtualPset('CA-60R');
  await pressButton(/^Common Settings/);
  await selectRadio('ft·lb');

  await fillField('Torque min', '18');
  await fillField('Torque target', '20');
  await fillField('Torque max', '22');
  await pressButton('Save');

  expect(await listVirtualPsets(phone.database)).toMatchObject([
    { pset: { units: 'ftlb', torqueMin: 24.4, torqueTarget: 27.12, torqueMax: 29.83 } },
  ]);
});

test('leaves no draft after saving a new virtual Pset', async () => {
  const phone = await renderNewVirtualPset('CA-60R');
  await fillField('Torque target', '40');

  await pressButton('Save');

  expect(await listDrafts(phone.database)).toEqual([]);
});

test('saves an edit into the same virtual Pset', async () => {
  const phone = await renderNewVirtualPset('CA-60R');
  await fillField('Torque target', '40');
  await pressButton('Save');

  await pressButton('New Pset');
  await fillField('Torque target', '41');
  await pressButton('Save');

  expect(await listVirtualPsets(phone.database)).toMatchObject([{ pset: { torqueTarget: 41 } }]);
});
