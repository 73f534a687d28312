import { screen } from '@testing-library/react-native';

import { listDrafts } from '@/database/draftRepository';
import { listVirtualPsets } from '@/database/virtualPsetRepository';
import { FakePhone } from '@test/fakes/FakePhone';
import { HINGE } from '@test/fixtures/library';
import { fillField, openTab, pressButton, renderApp, selectRadio } from '@test/support/app';
import { renderAppWithLibrary } from '@test/support/library';
import { startServices } from '@test/support/services';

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

test('can be saved again after a full disk', async () => {
  const phone = await renderNewVirtualPset('CA-60R');
  await fillField('Torque target', '40');
  phone.database.faults.isDiskFull = true;
  await pressButton('Save');
  await pressButton('Close');

  phone.database.faults.isDiskFull = false;
  await pressButton('Save');

  expect(await listVirtualPsets(phone.database)).toMatchObject([{ pset: { torqueTarget: 40 } }]);
});

test('opens a listed Pset without reading the database again', async () => {
  const phone = await renderAppWithLibrary([HINGE]);
  await openTab('Library');
  phone.database.faults.failingPattern = /virtual_psets/;

  await pressButton('Hinge M8');

  expect(screen.getByLabelText('Torque target')).toHaveDisplayValue('12.0');
});

test('asks for the tool if the catalogue lacks the model', async () => {
  await renderAppWithLibrary([{ ...HINGE, targetModel: 'CT-25P' }]);
  await openTab('Library');

  await pressButton('Hinge M8');

  expect(screen.getByText('Connect a CT-25P to edit this Pset')).toBeVisible();
});

test('says on a tablet that the open Pset was deleted', async () => {
  const phone = await FakePhone.create();
  const { virtualPsetService } = await startServices(phone);
  await virtualPsetService.saveVirtualPset(HINGE);
  await renderApp(phone, { width: 1280, height: 800 });
  await openTab('Library');
  await pressButton('Hinge M8');

  await pressButton('Menu for Hinge M8');
  await pressButton('Delete');
  await pressButton('Delete');

  expect(screen.getByText('No longer in the Library')).toBeVisible();
});
