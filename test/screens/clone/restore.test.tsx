import { screen } from '@testing-library/react-native';

import { SLOTS } from '@/domain/pset';
import { LATCH_PSET, STRIKER_PSET } from '@dev/simulator/samplePsets';
import { SimulatedTool } from '@dev/simulator/SimulatedTool';
import { PLANT_WIFI } from '@test/fixtures/audit';
import { createProgrammedTool } from '@test/fixtures/psets';
import {
  advanceTime,
  fillField,
  pressButton,
  pressControl,
  renderConnectedApp,
  runExternalEvent,
  selectRadio,
} from '@test/support/app';
import { createSpareTool } from '@test/support/clone';
import { reviewReplacement, swapTool, takeBackup } from '@test/support/cloneScreens';
import { readAuditEntries } from '@test/support/services';

async function renderReplacementReview(brokenTool: SimulatedTool, spare = createSpareTool()) {
  const { phone } = await renderConnectedApp(brokenTool);
  await swapTool(phone, brokenTool, spare);
  await reviewReplacement();
  return { phone, spare };
}

describe('Replace a tool', () => {
  test('configures a spare in four taps, although nobody ever tapped Backup', async () => {
    const { phone, tool } = await renderConnectedApp(createProgrammedTool());
    const spare = createSpareTool();
    await swapTool(phone, tool, spare);

    await pressButton('Clone');
    await pressButton('Replace a tool');
    await pressButton('Door line 3');
    await pressButton('Replace tool');

    expect(screen.getByText('Restored and verified')).toBeVisible();
    expect(spare.getConfiguration()).toEqual(tool.getConfiguration());
  });

  test('leaves the spare its own calibration factor', async () => {
    const spare = createSpareTool({ calibration: { calibrationFactor: 1.004 } });
    await renderReplacementReview(
      new SimulatedTool({ calibration: { calibrationFactor: 0.97 } }),
      spare,
    );

    await pressButton('Replace tool');

    expect(spare.memory).toMatchObject({
      configuration: { setup: { toolName: 'Door line 3' } },
      calibration: { calibrationFactor: 1.004 },
    });
  });

  test('uses the last snapshot with Psets of a tool that was reset, and says so', async () => {
    const { phone, tool } = await renderConnectedApp(createProgrammedTool());
    await pressButton('Factory Reset');
    await fillField('Type RESET to confirm', 'RESET');
    await pressButton('Reset tool');
    await swapTool(phone, tool, createSpareTool());

    await reviewReplacement();

    expect(screen.getByText(/^The latest snapshot has no Psets/)).toBeVisible();
    expect(screen.getByLabelText('Pset 5 · Seal plate: 90°')).toBeVisible();
  });

  test('restores an earlier snapshot that is chosen by its date', async () => {
    jest.setSystemTime(new Date('2027-01-08T09:15:00'));
    const { phone, tool } = await renderConnectedApp(createProgrammedTool());
    jest.setSystemTime(new Date('2027-01-09T14:32:00'));
    tool.writePsetElsewhere(1, STRIKER_PSET);
    await advanceTime(2000);
    const spare = createSpareTool();
    await swapTool(phone, tool, spare);
    await reviewReplacement();

    await pressButton(/Today, 14:32/);
    await selectRadio(/Yesterday, 9:15/);
    await pressButton('Replace tool');

    expect(spare.findPset(1)).toEqual(LATCH_PSET);
  });

  test('returns to the list of tools after an incompatible choice', async () => {
    await renderReplacementReview(createProgrammedTool(), createSpareTool({ model: 'CT-08P' }));

    await pressButton('Choose another');

    expect(screen.getByText('Which tool is being replaced?')).toBeVisible();
  });

  test('does not offer the connected tool itself', async () => {
    await renderConnectedApp();
    await pressButton('Clone');

    await pressButton('Replace a tool');

    expect(screen.getByText('No other tool to copy from')).toBeVisible();
  });

  test('keeps the name of a spare that the user says is no replacement', async () => {
    const { spare } = await renderReplacementReview(createProgrammedTool());

    await pressControl('switch', /This tool replaces 24F01873/);
    await pressButton('Restore');

    expect(spare.getConfiguration()).toMatchObject({ setup: { toolName: '' }, activeSlot: 1 });
  });
});

describe('the review', () => {
  test('follows a change made to the tool while it is open', async () => {
    const { spare } = await renderReplacementReview(createProgrammedTool());

    spare.writePsetElsewhere(9, STRIKER_PSET);
    await advanceTime(2000);

    expect(screen.getByLabelText('Pset 9 · Striker M8: from 15.0 N·m to Empty')).toBeVisible();
  });

  test('pages through the differences of many changed Psets', async () => {
    const slots = SLOTS.slice(0, 12);
    await renderReplacementReview(
      new SimulatedTool({
        configuration: { psets: slots.map(slot => ({ slot, pset: LATCH_PSET })) },
      }),
      createSpareTool({
        configuration: {
          psets: slots.map(slot => ({ slot, pset: { ...LATCH_PSET, torqueMax: 9 } })),
        },
      }),
    );

    await pressButton('Show more Psets (4 left)');

    expect(screen.getByText('Pset 12 · Latch M6')).toBeVisible();
  });

  test('warns that a tool with no active Pset will not run', async () => {
    await renderReplacementReview(new SimulatedTool({ configuration: { activeSlot: null } }));

    expect(screen.getByText(/The tool won’t run until you set one active/)).toBeVisible();
  });

  test('warns of a target below the rating of a larger model', async () => {
    const torques = { torqueMin: 1.8, torqueTarget: 2, thresholdTorque: 1, downshiftTorque: 1 };
    const psets = [{ slot: 6, pset: { ...LATCH_PSET, ...torques, torqueMax: 2.2 } }];

    await renderReplacementReview(new SimulatedTool({ model: 'CT-08P', configuration: { psets } }));

    expect(screen.getByRole('status', { name: 'Pset 6 · Latch M6' })).toHaveTextContent(/3\.6 N·m/);
  });

  test('sends nothing while the Wi-Fi password is missing', async () => {
    const brokenTool = new SimulatedTool({ configuration: { wifi: PLANT_WIFI } });
    const { spare } = await renderReplacementReview(brokenTool);
    await pressControl('switch', /Also restore Wi-Fi/);

    await pressButton('Replace tool');

    expect(screen.getByText('Enter the network’s password.')).toBeVisible();
    expect(spare.receivedWrites).toEqual([]);
  });

  test('keeps the Wi-Fi password when another snapshot is chosen', async () => {
    const brokenTool = new SimulatedTool({ configuration: { wifi: PLANT_WIFI } });
    const { phone } = await renderConnectedApp(brokenTool);
    brokenTool.writePsetElsewhere(9, STRIKER_PSET);
    await advanceTime(2000);
    await swapTool(phone, brokenTool, createSpareTool());
    await reviewReplacement();
    await pressControl('switch', /Also restore Wi-Fi/);
    await fillField('Password', 'torque-2027');

    await pressButton('Choose another snapshot');
    await selectRadio(/Oldest snapshot/);

    expect(screen.getByLabelText('Password')).toHaveDisplayValue('torque-2027');
  });

  test('keeps the Wi-Fi password for another try after the tool was busy', async () => {
    const brokenTool = new SimulatedTool({ configuration: { wifi: PLANT_WIFI } });
    const { spare } = await renderReplacementReview(brokenTool);
    await pressControl('switch', /Also restore Wi-Fi/);
    await fillField('Password', 'torque-2027');
    spare.setTriggerHeld(true);
    await pressButton('Replace tool');
    await pressButton('Close');
    spare.setTriggerHeld(false);

    await pressButton('Replace tool');

    expect(spare.memory.wifiPassword).toBe('torque-2027');
  });
});

test('an unplug during the restore returns to Connect', async () => {
  const { phone, spare } = await renderReplacementReview(createProgrammedTool());
  phone.usb.faults.suppressReplies();
  await pressButton('Replace tool');

  await runExternalEvent(() => phone.usb.detachTool(spare));
  await pressButton('Close');

  expect(screen.getByText('Recent tools')).toBeVisible();
});

test('an unplug during the restore says that the write is not confirmed', async () => {
  const { phone } = await renderReplacementReview(createProgrammedTool());
  phone.usb.faults.detachBeforeReply('commit_restore');

  await pressButton('Replace tool');

  expect(screen.getByText('Write not confirmed')).toBeOnTheScreen();
});

describe('a CT-18P backup with a 15 N·m Pset on a CT-08P', () => {
  async function renderCloneScreen() {
    const source = new SimulatedTool({
      configuration: { psets: [{ slot: 7, pset: STRIKER_PSET }] },
    });
    const { phone } = await renderConnectedApp(source);
    await takeBackup('Night shift');
    const spare = createSpareTool({ model: 'CT-08P' });
    await swapTool(phone, source, spare);
    await pressButton('Clone');
    return { phone, spare };
  }

  test('is refused before any write, naming the slot', async () => {
    const { spare } = await renderCloneScreen();

    await pressButton('Night shift');

    expect(screen.getByText('Incompatible tool')).toBeVisible();
    expect(screen.getByRole('alert', { name: 'Pset 7 · Striker M8' })).toHaveTextContent(
      /maximum of 8\.0 N·m/,
    );
    expect(spare.receivedWrites).toEqual([]);
  });

  test('shows only the value that exceeds the maximum most', async () => {
    await renderCloneScreen();

    await pressButton('Night shift');

    expect(
      screen.getByText('Torque max: 16.0 N·m. Can’t be above the tool maximum of 8.0 N·m.'),
    ).toBeVisible();
  });

  test('is not audited when the user only looks at the reason', async () => {
    const { phone } = await renderCloneScreen();

    await pressButton('Night shift');

    expect(await readAuditEntries(phone)).toEqual([]);
  });

  test('is audited once when the user taps Restore', async () => {
    const { phone } = await renderCloneScreen();

    await pressButton('Menu for Night shift');
    await pressButton('Restore');

    expect(await readAuditEntries(phone)).toMatchObject([
      { action: 'restore', result: 'fail', failureCode: 'incompatible_tool' },
    ]);
  });
});
