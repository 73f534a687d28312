import { screen } from '@testing-library/react-native';

import { SimulatedTool } from '@dev/simulator/SimulatedTool';
import type { FakePhone } from '@test/fakes/FakePhone';
import { DOOR_LINE_SETUP } from '@test/fixtures/audit';
import {
  advanceTime,
  fillField,
  pressButton,
  pressControl,
  renderConnectedApp,
  restartApp,
  runExternalEvent,
  selectRadio,
} from '@test/support/app';

const DRAFT_NOTICE = 'These edits aren’t on the tool yet.';

async function openGeneralSetup(tool = new SimulatedTool()) {
  const app = await renderConnectedApp(tool);
  await pressButton('General Setup');
  return app;
}

async function reopenGeneralSetup(phone: FakePhone, tool: SimulatedTool) {
  await runExternalEvent(() => phone.usb.attachTool(tool));
  await pressButton('Connect');
  await pressButton('General Setup');
}

test('writes every field to the tool', async () => {
  const { tool } = await openGeneralSetup();

  await fillField('Tool name', ' Tür 4 ');
  await selectRadio('ft·lb');
  await pressButton('Language, English');
  await selectRadio('Deutsch');
  await pressControl('switch', /LED/);
  await pressControl('switch', /Buzzer/);
  await pressControl('switch', /Lock-out on NOK/);
  await pressButton('Write');

  expect(tool.getConfiguration().setup).toEqual({
    toolName: 'Tür 4',
    units: 'ftlb',
    language: 'de',
    led: false,
    buzzer: false,
    lockOnNok: true,
  });
});

test('has nothing left to write after a verified write', async () => {
  await openGeneralSetup();
  await fillField('Tool name', 'Door line 4 ');

  await pressButton('Write');

  expect(screen.getByLabelText('Tool name')).toHaveDisplayValue('Door line 4');
  expect(screen.getByRole('button', { name: 'Write' })).toBeDisabled();
});

test('an invalid name shows an inline error and sends nothing', async () => {
  const { tool } = await openGeneralSetup();
  await fillField('Tool name', 'a'.repeat(33));

  await pressButton('Write');

  expect(screen.getByText('Use at most 32 characters.')).toBeVisible();
  expect(tool.receivedWrites).toEqual([]);
});

test('keeps the edits when the tool rejects the write', async () => {
  const { tool } = await openGeneralSetup();
  await fillField('Tool name', 'Door line 4');
  tool.setTriggerHeld(true);

  await pressButton('Write');
  await pressButton('Close');

  expect(screen.getByLabelText('Tool name')).toHaveDisplayValue('Door line 4');
});

test('keeps an edit made while a write is running', async () => {
  const { phone } = await openGeneralSetup();
  await fillField('Tool name', 'Door line 4');
  phone.usb.faults.suppressReplies();
  await pressButton('Write');

  await fillField('Tool name', 'Door line 5');
  phone.usb.faults.clear();
  await advanceTime(3000);

  expect(screen.getByText('General Setup written and verified')).toBeOnTheScreen();
  expect(screen.getByLabelText('Tool name')).toHaveDisplayValue('Door line 5');
});

test('restores the edits after an app restart', async () => {
  const { phone, tool } = await openGeneralSetup();
  await fillField('Tool name', 'Door line 4');

  await restartApp(phone);
  await reopenGeneralSetup(phone, tool);

  expect(screen.getByText(DRAFT_NOTICE)).toBeVisible();
  expect(screen.getByLabelText('Tool name')).toHaveDisplayValue('Door line 4');
});

test('does not offer the draft to another tool', async () => {
  const { phone, tool } = await openGeneralSetup();
  await fillField('Tool name', 'Door line 4');

  await runExternalEvent(() => phone.usb.detachTool(tool));
  await reopenGeneralSetup(phone, new SimulatedTool({ serial: '24F01911' }));

  expect(screen.getByLabelText('Tool name')).toHaveDisplayValue('Door line 3');
});

test('a draft does not revert an unedited field that was changed while unplugged', async () => {
  const { phone, tool } = await openGeneralSetup();
  await fillField('Tool name', 'Door line 4');
  await runExternalEvent(() => phone.usb.detachTool(tool));
  tool.configureElsewhere({ setup: { ...DOOR_LINE_SETUP, lockOnNok: true } });

  await reopenGeneralSetup(phone, tool);
  await pressButton('Write');

  expect(tool.getConfiguration().setup).toMatchObject({ toolName: 'Door line 4', lockOnNok: true });
});

test('an edit that reached the tool before an unplug is not offered again later', async () => {
  const { phone, tool } = await openGeneralSetup();
  await fillField('Tool name', 'Door line 4 ');
  phone.usb.faults.detachBeforeReply('write_setup');
  await pressButton('Write');
  await pressButton('Close');

  await reopenGeneralSetup(phone, tool);
  tool.configureElsewhere({ setup: { ...DOOR_LINE_SETUP, toolName: 'Door line 5' } });
  await advanceTime(2000);

  expect(screen.getByLabelText('Tool name')).toHaveDisplayValue('Door line 5');
});

test('an open form does not revert an unedited field that is changed elsewhere', async () => {
  const { tool } = await openGeneralSetup();
  await fillField('Tool name', 'Door line 4');

  tool.configureElsewhere({ setup: { ...DOOR_LINE_SETUP, lockOnNok: true } });
  await advanceTime(2000);
  await pressButton('Write');

  expect(tool.getConfiguration().setup).toMatchObject({ toolName: 'Door line 4', lockOnNok: true });
});

test('Discard returns the fields to the tool’s values', async () => {
  await openGeneralSetup();
  await fillField('Tool name', 'Door line 4');

  await pressButton('Discard');
  await pressButton('Discard');

  expect(screen.getByLabelText('Tool name')).toHaveDisplayValue('Door line 3');
});

describe('a tool whose clock is 4 minutes behind', () => {
  beforeEach(async () => {
    const tool = new SimulatedTool();
    tool.setClockOffsetMs(-240_000);
    await openGeneralSetup(tool);
  });

  test('shows the offset in words', () => {
    expect(screen.getByText('4 minutes behind')).toBeVisible();
  });

  test('is in sync after Sync time', async () => {
    await pressButton('Sync time');

    expect(screen.getByText('In sync')).toBeVisible();
  });
});
