import { fireEvent, screen } from '@testing-library/react-native';

import { listVirtualPsets } from '@/database/virtualPsetRepository';
import { FACTORY_CONFIGURATION } from '@/domain/configuration';
import { SimulatedTool } from '@dev/simulator/SimulatedTool';
import { createProgrammedTool, TORQUE_CONTROL_PSET } from '@test/fixtures/psets';
import { fillField, pressButton, selectRadio } from '@test/support/app';
import { renderEditor } from '@test/support/psetEditor';

const ACTIVE_WARNING = 'This Pset is active. The next rundown will use the new values.';

test('writes a new Pset from a name and a target, with no confirmation', async () => {
  const { tool } = await renderEditor(6);

  await fillField('Name', 'Bracket M6');
  await fillField('Torque target', '12,5');
  await pressButton('Write');

  expect(screen.getByText('Pset 6 written and verified')).toBeOnTheScreen();
  expect(tool.findPset(6)).toMatchObject({
    name: 'Bracket M6',
    torqueMin: 11.25,
    torqueTarget: 12.5,
    torqueMax: 13.75,
  });
});

test('refuses a target with trailing text', async () => {
  const { tool } = await renderEditor(6);

  await fillField('Torque target', '12,5x');
  await pressButton('Write');

  expect(screen.getByText('Enter a number, with no units or other text.')).toBeVisible();
  expect(tool.receivedWrites).toEqual([]);
});

test('reports a missing target only once Write is tapped', async () => {
  await renderEditor(6);
  expect(screen.queryByRole('alert')).toBeNull();

  await pressButton('Write');

  expect(screen.getByText('Enter a value.')).toBeVisible();
});

test('lists the changed fields before an overwrite', async () => {
  await renderEditor(1);

  await fillField('Torque target', '8.25');
  await pressButton('Write');

  expect(screen.getByLabelText('Torque target: from 8.0 to 8.25 N·m')).toBeOnTheScreen();
});

test('warns before overwriting the active Pset', async () => {
  await renderEditor(1);
  await fillField('Torque target', '8.25');

  await pressButton('Write');

  expect(screen.getByText(ACTIVE_WARNING)).toBeOnTheScreen();
});

test('lists a change in N·m if the Pset’s units would hide it', async () => {
  const tool = createProgrammedTool();
  tool.writePsetElsewhere(1, { ...TORQUE_CONTROL_PSET, torqueTarget: 8.02 });
  await renderEditor(1, tool);
  await fillField('Torque target', '8.03');
  await pressButton(/^Common Settings/);
  await selectRadio('ft·lb');

  await pressButton('Write');

  expect(screen.getByLabelText('Torque target: from 8.02 to 8.03 N·m')).toBeOnTheScreen();
});

test('sends nothing if the overwrite is cancelled', async () => {
  const { tool } = await renderEditor(1);
  await fillField('Torque target', '8.25');

  await pressButton('Write');
  await pressButton('Cancel');

  expect(tool.receivedWrites).toEqual([]);
});

test('writes once after a double tap', async () => {
  const { tool } = await renderEditor(6);
  await fillField('Torque target', '10');

  fireEvent.press(screen.getByRole('button', { name: 'Write' }));
  await pressButton('Write');

  expect(tool.receivedWrites).toHaveLength(1);
});

test('asks to release the trigger of a running tool, and keeps the edit', async () => {
  const { tool } = await renderEditor(6);
  await fillField('Torque target', '10');
  tool.setTriggerHeld(true);

  await pressButton('Write');
  expect(screen.getByText(/^Release the trigger/)).toBeOnTheScreen();
  await pressButton('Close');

  expect(screen.getByLabelText('Torque target')).toHaveDisplayValue('10');
});

test('offers to set the first Pset of a factory-fresh tool active', async () => {
  const { tool } = await renderEditor(
    1,
    new SimulatedTool({ configuration: FACTORY_CONFIGURATION }),
  );
  await fillField('Torque target', '10');

  await pressButton('Write');
  await pressButton('Set active');

  expect(tool.getConfiguration().activeSlot).toBe(1);
});

test('Save as Virtual stores the edited Pset for the tool’s model, and sends nothing', async () => {
  const { phone, tool } = await renderEditor(1);
  await fillField('Torque target', '8.25');

  await pressButton('Save as Virtual');

  expect(await listVirtualPsets(phone.database)).toMatchObject([
    { targetModel: 'CT-18P', pset: { ...TORQUE_CONTROL_PSET, torqueTarget: 8.25 } },
  ]);
  expect(tool.receivedWrites).toEqual([]);
});
