import { fireEvent, screen } from '@testing-library/react-native';

import { FACTORY_CONFIGURATION } from '@/domain/configuration';
import { SimulatedTool } from '@dev/simulator/SimulatedTool';
import { TORQUE_CONTROL_PSET } from '@test/fixtures/psets';
import {
  advanceTime,
  fillField,
  openTab,
  pressButton,
  renderConnectedApp,
  runExternalEvent,
  selectRadio,
} from '@test/support/app';
import { createDoorLineTool } from '@test/support/library';
import { readAuditEntries } from '@test/support/services';

async function openPsetList(tool = createDoorLineTool()) {
  const app = await renderConnectedApp(tool);
  await pressButton(/^Psets,/);
  return app;
}

async function chooseMenuItem(slot: number, name: string) {
  await pressButton(`Menu for Pset ${slot}`);
  await pressButton(name);
}

async function leaveDraftInSlot1() {
  await pressButton('Latch M6');
  await fillField('Torque target', '8.2');
  await pressButton('Back');
}

describe('Tool Home', () => {
  test('shows the active Pset with its target and mode', async () => {
    await renderConnectedApp(createDoorLineTool());

    expect(screen.getByRole('button', { name: 'Hinge M8' })).toHaveTextContent(
      /^03Hinge M8Active Pset · 12.0 N·m · Assembly/,
    );
  });

  test('says that a factory-fresh tool has no active Pset', async () => {
    await renderConnectedApp(new SimulatedTool({ configuration: FACTORY_CONFIGURATION }));

    expect(screen.getByText('No active Pset')).toBeVisible();
  });
});

describe('Pset List', () => {
  test('shows a slot with its number, name, strategy and targets', async () => {
    await openPsetList();

    expect(screen.getByRole('button', { name: 'Latch M6' })).toHaveTextContent(
      '01Latch M6Torque Control8.0 N·m7.5 – 8.5',
    );
  });

  test('lists only used slots under the Used filter', async () => {
    await openPsetList();

    await selectRadio('Used 7');

    expect(screen.getAllByLabelText(/^Menu for/)).toHaveLength(7);
  });

  test('opens the menu on a long press', async () => {
    await openPsetList();

    fireEvent(screen.getByRole('button', { name: 'Latch M6' }), 'longPress');
    await advanceTime(100);

    expect(screen.getByRole('button', { name: 'Save to Library' })).toBeVisible();
  });

  test('leads back to a draft from its banner', async () => {
    await openPsetList();
    await leaveDraftInSlot1();

    await pressButton('Unsaved edits in Pset 1.');

    expect(screen.getByLabelText('Torque target')).toHaveDisplayValue('8.2');
  });

  test('shows no banner for the draft of another tool', async () => {
    const { phone, tool } = await openPsetList();
    await leaveDraftInSlot1();

    await runExternalEvent(() => phone.usb.detachTool(tool));
    await runExternalEvent(() => phone.usb.attachTool(new SimulatedTool({ serial: '26A00742' })));
    await pressButton('Connect');
    await pressButton(/^Psets,/);

    expect(screen.queryByText(/Unsaved edits/)).toBeNull();
  });
});

describe('slot menu', () => {
  test('Save to Library adds a virtual Pset for the model of the tool', async () => {
    await openPsetList();

    await chooseMenuItem(1, 'Save to Library');
    await openTab('Library');

    expect(screen.getByRole('button', { name: 'Latch M6' })).toHaveTextContent(/CT-18P/);
  });

  test('Copy to slot writes the same Pset to an empty slot', async () => {
    const { tool } = await openPsetList();

    await chooseMenuItem(1, 'Copy to slot');
    await pressButton('06');

    expect(tool.findPset(6)).toEqual(TORQUE_CONTROL_PSET);
  });

  test('Set active changes the active slot after a confirmation', async () => {
    const { tool } = await openPsetList();

    await chooseMenuItem(1, 'Set active');
    expect(tool.getConfiguration().activeSlot).toBe(3);
    await pressButton('Set active');

    expect(tool.getConfiguration().activeSlot).toBe(1);
  });

  test('Clear slot is verified and audited', async () => {
    const { phone, tool } = await openPsetList();

    await chooseMenuItem(1, 'Clear slot');
    await pressButton('Clear slot');

    expect(tool.findPset(1)).toBeNull();
    expect(await readAuditEntries(phone)).toMatchObject([
      { action: 'write_pset', result: 'ok', detail: { kind: 'clear_slot', slot: 1 } },
    ]);
  });

  test('a cancelled Clear slot sends nothing', async () => {
    const { tool } = await openPsetList();

    await chooseMenuItem(1, 'Clear slot');
    await pressButton('Cancel');

    expect(tool.receivedWrites).toEqual([]);
  });

  test('the active slot cannot be cleared', async () => {
    await openPsetList();

    await pressButton('Menu for Pset 3');

    expect(screen.getByRole('button', { name: 'Clear slot' })).toBeDisabled();
  });
});
