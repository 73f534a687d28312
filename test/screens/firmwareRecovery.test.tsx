import { screen } from '@testing-library/react-native';

import { SimulatedTool } from '@dev/simulator/SimulatedTool';
import {
  advanceTime,
  pressButton,
  renderConnectedApp,
  restartApp,
  runExternalEvent,
} from '@test/support/app';
import {
  chooseFile,
  installFirmware,
  REBOOT_DURATION_MS,
  renderCheckStep,
} from '@test/support/firmwareScreens';

describe('after an unplug during the transfer', () => {
  async function renderInterruptedUpgrade() {
    const app = await renderCheckStep({}, new SimulatedTool({ windowSize: 1 }));
    app.tool.faults.detachAtOffset(13 * 1024);
    await installFirmware();
    return app;
  }

  test('Connect says that an upgrade is unfinished', async () => {
    await renderInterruptedUpgrade();

    expect(screen.getByText('Plug in tool')).toBeVisible();
    expect(screen.getByText(/Tool 24F01873 has 60% of version 2.5.0/)).toBeVisible();
  });

  test('Resume on Connect finishes the upgrade, also after an app restart', async () => {
    const { phone, tool } = await renderInterruptedUpgrade();
    await restartApp(phone);
    await runExternalEvent(() => phone.usb.attachTool(tool));

    await pressButton(/Resume/);
    await advanceTime(REBOOT_DURATION_MS);

    expect(screen.getByRole('heading', { name: 'Firmware 2.5.0 installed' })).toBeVisible();
  });

  test('connecting opens the recovery', async () => {
    const { phone, tool } = await renderInterruptedUpgrade();
    await runExternalEvent(() => phone.usb.attachTool(tool));

    await pressButton('Connect');

    expect(screen.getByText('Transfer interrupted')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Resume' })).toBeEnabled();
  });

  test('the notice for a tool that will not return can be dismissed', async () => {
    await renderInterruptedUpgrade();

    await pressButton(/Dismiss/);
    await pressButton('Dismiss');

    expect(screen.queryByText('A firmware upgrade is unfinished')).toBeNull();
  });
});

describe('a tool that another phone left in its bootloader', () => {
  function renderRecovery() {
    const tool = new SimulatedTool();
    tool.memory.mode = 'bootloader';
    return renderConnectedApp(tool);
  }

  test('is recovered with a file, without a claim that its Psets are unchanged', async () => {
    const { phone } = await renderRecovery();

    await chooseFile(phone);
    await pressButton('Install 2.5.0');
    await pressButton('Install');
    await advanceTime(REBOOT_DURATION_MS);

    expect(screen.getByText(/Check its Psets and calibration/)).toBeVisible();
  });

  test('can return to the recovery after Back', async () => {
    await renderRecovery();

    await pressButton('Back');
    await pressButton('Finish upgrade');

    expect(screen.getByText('This tool is waiting for firmware')).toBeVisible();
  });

  test('can be disconnected after Back', async () => {
    await renderRecovery();

    await pressButton('Back');
    await pressButton('Disconnect');

    expect(screen.getByRole('button', { name: 'Connect' })).toBeEnabled();
  });
});
