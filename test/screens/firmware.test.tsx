import { screen } from '@testing-library/react-native';

import { SimulatedTool } from '@dev/simulator/SimulatedTool';
import { SimulatedUsb } from '@dev/simulator/SimulatedUsb';
import { advanceTime, pressButton, renderConnectedApp, runExternalEvent } from '@test/support/app';
import { buildSmallPackage } from '@test/support/firmware';
import {
  chooseFile,
  installFirmware,
  REBOOT_DURATION_MS,
  renderCheckStep,
  renderWithListing,
} from '@test/support/firmwareScreens';

describe('an upgrade', () => {
  test('goes from the notice on Tool Home through the download to the new version', async () => {
    await renderWithListing();

    await pressButton(/Firmware 2.5.0 is available/);
    await pressButton(/Version 2.5.0/);
    await installFirmware();

    expect(screen.getByRole('heading', { name: 'Firmware 2.5.0 installed' })).toBeVisible();
  });

  test('starts at the checks when its package is opened from email', async () => {
    const { phone } = await renderWithListing();

    await runExternalEvent(() => phone.openAttachment('attachment.bin', buildSmallPackage().bytes));

    expect(screen.getByRole('button', { name: 'Install 2.5.0' })).toBeVisible();
  });

  test('returns from the checks to the choice of a file on Back', async () => {
    await renderCheckStep();

    await pressButton('Back');

    expect(screen.getByText('Installed version')).toBeVisible();
  });

  test('keeps the chosen file when an earlier download ends', async () => {
    const { phone } = await renderWithListing();
    phone.cloud.latencyMs = 1000;
    await pressButton('Firmware');
    await pressButton(/Version 2.5.0/);
    await chooseFile(phone, { version: '2.6.0' });

    await advanceTime(3000);

    expect(screen.getByRole('button', { name: 'Install 2.6.0' })).toBeVisible();
  });

  test('ends on a Tool Home that offers no upgrade', async () => {
    await renderCheckStep();
    await installFirmware();

    await pressButton('Done');

    expect(screen.getByRole('button', { name: 'Disconnect' })).toBeVisible();
    expect(screen.queryByText(/2.5.0 (is available|installed)/)).toBeNull();
  });

  test('shows its progress and the time remaining', async () => {
    const { phone, tool } = await renderWithListing({
      usb: new SimulatedUsb({ bytesPerSecond: 4000 }),
    });
    await pressButton('Firmware');
    await chooseFile(phone);
    await advanceTime(500);

    await pressButton('Install 2.5.0');
    while (tool.memory.storedImage?.offset !== 10 * 1024) {
      await advanceTime(100);
    }
    await advanceTime(100);

    expect(screen.getByRole('progressbar', { name: 'Firmware sent' })).toHaveAccessibilityValue({
      now: 50,
    });
    expect(screen.getByText('About 3 seconds left')).toBeVisible();
  });

  test('explains the permission prompt after a reboot', async () => {
    const { phone } = await renderCheckStep();
    phone.usb.faults.delayPermission(60_000);

    await installFirmware();

    expect(screen.getByText('Allow USB access')).toBeVisible();
  });

  test('asks before the user leaves, and carries on', async () => {
    await renderCheckStep();
    await pressButton('Install 2.5.0');

    await pressButton('Back');
    await pressButton('Leave');
    await pressButton('Show progress');
    await advanceTime(2 * REBOOT_DURATION_MS);

    expect(screen.getByRole('heading', { name: 'Firmware 2.5.0 installed' })).toBeVisible();
  });

  test('names the Pset and the factor that it changed', async () => {
    const { tool } = await renderCheckStep();
    tool.faults.alterPsetOnUpgrade(1);
    tool.faults.alterCalibrationOnUpgrade(1.05);

    await installFirmware();

    expect(screen.getByText('Pset 1 changed')).toBeVisible();
    expect(screen.getByText(/From 1.0000 to 1.0500/)).toBeVisible();
  });

  test('that changed a Pset offers the snapshot, which brings the Pset back', async () => {
    const { tool } = await renderCheckStep();
    const originalPset = tool.findPset(1);
    tool.faults.alterPsetOnUpgrade(1);
    await installFirmware();

    await pressButton('Restore snapshot');
    await pressButton('Restore');

    expect(tool.findPset(1)).toEqual(originalPset);
  });

  test('that changed the factor leads to Calibration', async () => {
    const { tool } = await renderCheckStep();
    tool.faults.alterCalibrationOnUpgrade(1.05);
    await installFirmware();

    await pressButton('Calibration');

    expect(screen.getByText('Prepare the reference')).toBeVisible();
  });

  test('that changed the factor still warns on Tool Home after the snapshot is restored', async () => {
    const { tool } = await renderCheckStep();
    tool.faults.alterPsetOnUpgrade(1);
    tool.faults.alterCalibrationOnUpgrade(1.05);
    await installFirmware();

    await pressButton('Restore snapshot');
    await pressButton('Restore');
    await pressButton('Done');

    expect(screen.getByText(/The firmware upgrade changed this tool’s settings/)).toBeVisible();
  });

  test('whose tool never returns ends with instructions, and then on Connect', async () => {
    const { phone } = await renderCheckStep();
    phone.usb.faults.skipEnumeration();
    await installFirmware();

    await advanceTime(90_000);
    expect(screen.getByText(/Unplug the cable, refit the battery/)).toBeVisible();

    await pressButton('Close');
    expect(screen.getByText('Plug in tool')).toBeVisible();
  });

  test('that the tool reverted can be tried again', async () => {
    const { tool } = await renderCheckStep();
    tool.faults.revertFirmware();
    await installFirmware();
    expect(screen.getByText('The firmware wasn’t installed')).toBeVisible();

    await pressButton('Retry');

    expect(screen.getByRole('button', { name: 'Install 2.5.0' })).toBeVisible();
  });

  test('to an older version sends nothing unless it is confirmed', async () => {
    const { tool } = await renderCheckStep({ version: '2.3.0' });

    await pressButton('Install 2.3.0');
    expect(screen.getByText(/2.3.0 is older than the tool’s 2.4.1/)).toBeVisible();
    await pressButton('Cancel');

    expect(tool.receivedWrites).toEqual([]);
  });
});

test.each([
  ['a wrong model', { model: 'CA-60R' }, 82, 'Firmware for another model'],
  ['a corrupt file', { imageSha256: '0'.repeat(64) }, 82, 'The firmware file is damaged'],
  ['a listing mismatch', { imageLength: 100 }, 82, 'The file differs from the published firmware'],
  ['a battery of 49%', {}, 49, 'Battery below 50%'],
])(
  '%s has its own message, and no Install',
  async (_description, options, batteryPercent, message) => {
    await renderCheckStep(options, new SimulatedTool({ batteryPercent }));

    expect(screen.getByText(message)).toBeVisible();
    expect(screen.queryByRole('button', { name: /Install/ })).toBeNull();
  },
);

test('Back from the sign-in returns to Firmware', async () => {
  await renderConnectedApp();
  await pressButton(/^Firmware$/);
  await pressButton(/Sign in to download/);

  await pressButton('Back');

  expect(screen.getByText('No firmware for CT-18P yet')).toBeVisible();
});
