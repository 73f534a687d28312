import { screen } from '@testing-library/react-native';

import { listDrafts } from '@/database/draftRepository';
import type { SimulatedTool } from '@dev/simulator/SimulatedTool';
import type { FakePhone } from '@test/fakes/FakePhone';
import { createProgrammedTool, TORQUE_CONTROL_PSET } from '@test/fixtures/psets';
import {
  advanceTime,
  fillField,
  pressButton,
  restartApp,
  runExternalEvent,
} from '@test/support/app';
import { chooseStrategy, openSlot, renderEditor } from '@test/support/psetEditor';

const STATUS_POLL_DELAY_MS = 2500;

async function renderEditedSlot() {
  const app = await renderEditor(1);
  await fillField('Torque target', '8,25');
  return app;
}

async function swapTool(phone: FakePhone, tool: SimulatedTool, nextTool: SimulatedTool) {
  await runExternalEvent(() => phone.usb.detachTool(tool));
  await runExternalEvent(() => phone.usb.attachTool(nextTool));
  await pressButton('Connect');
}

test('a draft survives an unplug', async () => {
  const { phone, tool } = await renderEditedSlot();

  await swapTool(phone, tool, tool);
  await openSlot(1);

  expect(screen.getByLabelText('Torque target')).toHaveDisplayValue('8,25');
  expect(screen.getByText('These edits aren’t on the tool yet.')).toBeVisible();
});

test('a draft survives an app restart', async () => {
  const { phone } = await renderEditedSlot();

  await restartApp(phone);
  await pressButton('Connect');
  await openSlot(1);

  expect(screen.getByLabelText('Torque target')).toHaveDisplayValue('8,25');
});

test('a draft is kept, but not offered, while another tool is connected', async () => {
  const { phone, tool } = await renderEditedSlot();

  await swapTool(phone, tool, createProgrammedTool('24F01911'));
  await openSlot(1);

  expect(screen.getByLabelText('Torque target')).toHaveDisplayValue('8.0');
  expect(await listDrafts(phone.database)).toMatchObject([{ toolSerial: '24F01873', itemId: '1' }]);
});

test('says that the slot changed since the draft began', async () => {
  const { phone, tool } = await renderEditedSlot();
  tool.writePsetElsewhere(1, { ...TORQUE_CONTROL_PSET, torqueMax: 9 });

  await swapTool(phone, tool, tool);
  await openSlot(1);

  expect(screen.getByText('This slot has changed since you began editing')).toBeVisible();
});

test.each([
  ['the draft began with', '8'],
  ['the slot holds now', '7,5'],
])('keeps half-typed text that equals the target which %s', async (_, text) => {
  const { tool } = await renderEditedSlot();
  tool.writePsetElsewhere(1, { ...TORQUE_CONTROL_PSET, torqueTarget: 7.5 });
  await advanceTime(STATUS_POLL_DELAY_MS);

  await fillField('Torque target', text);

  expect(screen.getByLabelText('Torque target')).toHaveDisplayValue(text);
});

test('writes the earlier target if it is typed again after the slot changed', async () => {
  const { tool } = await renderEditedSlot();
  tool.writePsetElsewhere(1, { ...TORQUE_CONTROL_PSET, torqueTarget: 8.4 });
  await advanceTime(STATUS_POLL_DELAY_MS);

  await fillField('Torque target', '8');
  await pressButton('Write');
  await pressButton('Overwrite');

  expect(tool.findPset(1)).toMatchObject({ torqueTarget: 8 });
});

test('an unedited form follows a change made elsewhere', async () => {
  const { tool } = await renderEditor(1);

  tool.writePsetElsewhere(1, { ...TORQUE_CONTROL_PSET, torqueMax: 9 });
  await advanceTime(STATUS_POLL_DELAY_MS);

  expect(screen.getByLabelText('Torque max')).toHaveDisplayValue('9.0');
});

test('no draft remains after a verified write', async () => {
  const { phone } = await renderEditedSlot();

  await pressButton('Write');
  await pressButton('Overwrite');

  expect(await listDrafts(phone.database)).toEqual([]);
});

test('no draft remains once an unconfirmed write proves to have reached the tool', async () => {
  const { phone, tool } = await renderEditedSlot();
  phone.usb.faults.detachBeforeReply();
  await pressButton('Write');
  await pressButton('Overwrite');
  await pressButton('Close');
  expect(await listDrafts(phone.database)).toHaveLength(1);

  await swapTool(phone, tool, tool);

  expect(await listDrafts(phone.database)).toEqual([]);
});

test('the draft remains if the tool stores different values', async () => {
  const { phone, tool } = await renderEditedSlot();
  tool.faults.storeDifferentValue();

  await pressButton('Write');
  await pressButton('Overwrite');

  expect(await listDrafts(phone.database)).toHaveLength(1);
});

test('no draft remains once the stored value is typed again', async () => {
  const { phone } = await renderEditedSlot();

  await fillField('Torque target', '8');

  expect(await listDrafts(phone.database)).toEqual([]);
});

test('text typed for another strategy outlives a return to the stored one', async () => {
  await renderEditor(1);
  await chooseStrategy(/^Torque Control\/Angle Monitor/);
  await fillField('Angle max', '77');

  await chooseStrategy(/Stops at the target torque/);
  await chooseStrategy(/^Torque Control\/Angle Monitor/);

  expect(screen.getByLabelText('Angle max')).toHaveDisplayValue('77');
});

test('Discard edits restores the stored values and removes the draft', async () => {
  const { phone } = await renderEditedSlot();

  await pressButton('More actions');
  await pressButton('Discard edits');
  await pressButton('Discard');

  expect(screen.getByLabelText('Torque target')).toHaveDisplayValue('8.0');
  expect(await listDrafts(phone.database)).toEqual([]);
});
