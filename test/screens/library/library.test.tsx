import { screen } from '@testing-library/react-native';

import { readSharedFile, type SharedPset } from '@/domain/library/sharedFile';
import type { SimulatedTool } from '@dev/simulator/SimulatedTool';
import { AXLE_CLAMP, HINGE, LATCH } from '@test/fixtures/library';
import { fillField, openTab, pressButton, pressControl, restartApp } from '@test/support/app';
import { createDoorLineTool, renderAppWithLibrary } from '@test/support/library';

async function openLibrary(virtualPsets: SharedPset[], tool?: SimulatedTool) {
  const phone = await renderAppWithLibrary(virtualPsets, tool);
  await openTab('Library');
  return phone;
}

async function chooseMenuItem(psetName: string, itemName: string) {
  await pressButton(`Menu for ${psetName}`);
  await pressButton(itemName);
}

function getListedNames() {
  return screen
    .queryAllByLabelText(/^Menu for /)
    .map(button => button.props.accessibilityLabel.replace('Menu for ', ''));
}

test('creates a virtual Pset for the chosen model without a tool', async () => {
  await openLibrary([]);

  await pressButton('Create a virtual Pset');
  await pressButton('CA-60R');
  await fillField('Name', 'Wheel hub');
  await fillField('Torque target', '40');
  await pressButton('Save');

  expect(screen.getByRole('button', { name: 'Wheel hub' })).toHaveTextContent(
    /CA-60R · Torque Control40.0 N·m/,
  );
});

test('leads back to a virtual Pset that was never saved, after a restart', async () => {
  const phone = await openLibrary([]);
  await pressButton('Create a virtual Pset');
  await pressButton('CA-60R');
  await fillField('Name', 'Wheel hub');

  await restartApp(phone);
  await openTab('Library');
  await pressButton('Unsaved new Pset for the CA-60R.');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Wheel hub');
});

test('narrows the list to the search text', async () => {
  await openLibrary([HINGE, LATCH, AXLE_CLAMP]);

  await fillField('Search by name or model', 'ca-60');

  expect(getListedNames()).toEqual(['Axle clamp']);
});

test('offers the whole list again when a search finds nothing', async () => {
  await openLibrary([HINGE, LATCH]);
  await fillField('Search by name or model', 'wheel');

  await pressButton('Show everything');

  expect(getListedNames()).toEqual(['Hinge M8', 'Latch M6']);
});

test('renames a virtual Pset', async () => {
  await openLibrary([HINGE]);

  await chooseMenuItem('Hinge M8', 'Rename');
  await fillField('Name', 'Hinge M8 rev C');
  await pressButton('Rename');

  expect(getListedNames()).toEqual(['Hinge M8 rev C']);
});

test('gives a duplicate a numbered name', async () => {
  await openLibrary([HINGE]);

  await chooseMenuItem('Hinge M8', 'Duplicate');

  expect(getListedNames()).toEqual(['Hinge M8 (2)', 'Hinge M8']);
});

test('deletes a virtual Pset after a confirmation', async () => {
  await openLibrary([HINGE, LATCH]);

  await chooseMenuItem('Hinge M8', 'Delete');
  await pressButton('Delete');

  expect(getListedNames()).toEqual(['Latch M6']);
});

test('shares one virtual Pset from its menu', async () => {
  const phone = await openLibrary([HINGE, LATCH]);

  await chooseMenuItem('Latch M6', 'Share');

  expect(readSharedFile(phone.sharedFiles[0]!.bytes)).toEqual({ type: 'psets', psets: [LATCH] });
});

test('shares the selected Psets as one file, including those that a search hides', async () => {
  const phone = await openLibrary([HINGE, LATCH, AXLE_CLAMP]);

  await pressButton('Select');
  await pressControl('checkbox', 'Hinge M8');
  await fillField('Search by name or model', 'axle');
  await pressButton('Select all');
  await pressButton('Share 2 Psets');

  expect(phone.sharedFiles.map(({ bytes }) => readSharedFile(bytes))).toEqual([
    { type: 'psets', psets: [HINGE, AXLE_CLAMP] },
  ]);
});

test('loads a virtual Pset into the chosen slot of the connected tool', async () => {
  const tool = createDoorLineTool();
  await openLibrary([LATCH], tool);

  await chooseMenuItem('Latch M6', 'Load onto tool');
  await pressButton('07');

  expect(tool.findPset(7)).toEqual(LATCH.pset);
});

test('disables Load onto tool while no tool is connected', async () => {
  await openLibrary([LATCH]);

  await pressButton('Menu for Latch M6');

  expect(screen.getByRole('button', { name: 'Load onto tool' })).toBeDisabled();
});

test('shows the list after Retry when reading it failed', async () => {
  const phone = await renderAppWithLibrary([HINGE]);
  phone.database.faults.failingPattern = /virtual_psets/;
  await openTab('Library');

  phone.database.faults.failingPattern = null;
  await pressButton('Retry');

  expect(getListedNames()).toEqual(['Hinge M8']);
});
