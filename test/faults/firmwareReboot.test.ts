import { SimulatedTool } from '@dev/simulator/SimulatedTool';
import { SimulatedUsb } from '@dev/simulator/SimulatedUsb';
import { advanceUntilSettled, prepareUpgrade, readAuditOutcomes } from '@test/support/firmware';

test('report 9: waits for a tool that enumerates after 20 s, with a new name and no permission', async () => {
  const { phone, runUpgrade } = await prepareUpgrade();
  phone.usb.faults.delayEnumeration(20_000);
  phone.usb.faults.delayPermission(5000);

  await runUpgrade();

  expect(await readAuditOutcomes(phone)).toEqual(['ok']);
});

test('report 9: finds a tool that returns under its earlier device name', async () => {
  const usb = new SimulatedUsb();
  jest.spyOn(usb, 'allocateDeviceName').mockReturnValue('/dev/bus/usb/001/002');
  const { phone, runUpgrade } = await prepareUpgrade({ usb });

  await runUpgrade();

  expect(await readAuditOutcomes(phone)).toEqual(['ok']);
});

test('report 9: a failed reconnection does not end the wait', async () => {
  const { phone, runUpgrade } = await prepareUpgrade();
  phone.usb.faults.failOpen(3);

  await runUpgrade();

  expect(await readAuditOutcomes(phone)).toEqual(['ok']);
});

test('report 9: finds the tool beside an unrelated device that appears during the reboot', async () => {
  const { phone, startUpgrade } = await prepareUpgrade();

  const upgrade = startUpgrade();
  await jest.advanceTimersByTimeAsync(500);
  phone.usb.faults.attachUnrelatedDevice();
  await advanceUntilSettled(upgrade);

  expect(await readAuditOutcomes(phone)).toEqual(['ok']);
});

test('report 9: a different tool with the expected version does not confirm the upgrade', async () => {
  const { phone, runUpgrade, getUpgradeState } = await prepareUpgrade();
  phone.usb.faults.attachDifferentTool(
    new SimulatedTool({ serial: '24F01911', firmwareVersion: '2.5.0' }),
  );

  await runUpgrade();

  expect(getUpgradeState()).toMatchObject({ phase: 'failed', failureCode: 'serial_mismatch' });
  expect(await readAuditOutcomes(phone)).toEqual(['not_confirmed']);
});

test('report 9: a different tool in its bootloader receives no firmware', async () => {
  const { phone, runUpgrade } = await prepareUpgrade();
  const otherTool = new SimulatedTool({ serial: '24F01911' });
  otherTool.memory.mode = 'bootloader';
  phone.usb.faults.attachDifferentTool(otherTool, 'bootloader');

  await runUpgrade();

  expect(otherTool.receivedRequests.map(request => request.command)).toEqual(['hello']);
});

test('report 9: after a denied permission at the last reboot, the next connection confirms the upgrade', async () => {
  const { phone, startUpgrade, reconnectTool } = await prepareUpgrade();
  const upgrade = startUpgrade();
  await jest.advanceTimersByTimeAsync(1500);
  phone.usb.faults.denyPermission();
  await advanceUntilSettled(upgrade);

  await reconnectTool();

  expect(await readAuditOutcomes(phone)).toEqual(['not_confirmed', 'ok']);
});

test('report 11: an image swap of 30 s succeeds', async () => {
  const { phone, tool, runUpgrade } = await prepareUpgrade();
  tool.faults.delayBoot(30_000);

  await runUpgrade();

  expect(await readAuditOutcomes(phone)).toEqual(['ok']);
});

test('report 11: a tool that boots its old version fails the upgrade', async () => {
  const { phone, tool, runUpgrade, getUpgradeState } = await prepareUpgrade();
  tool.faults.revertFirmware();

  await runUpgrade();

  expect(getUpgradeState()).toMatchObject({
    phase: 'failed',
    failureCode: 'upgrade_not_installed',
  });
  expect(await readAuditOutcomes(phone)).toEqual(['upgrade_not_installed']);
});

test('report 11: the wait for a tool that never returns ends after 90 s', async () => {
  const { phone, startUpgrade, getUpgradeState } = await prepareUpgrade();
  phone.usb.faults.skipEnumeration();

  void startUpgrade();
  await jest.advanceTimersByTimeAsync(92_000);

  expect(getUpgradeState()).toMatchObject({ phase: 'failed', failureCode: 'reboot_timeout' });
});

test('report 11: a tool that returns after the timeout gets a linked entry with the real outcome', async () => {
  const { phone, runUpgrade, reconnectTool } = await prepareUpgrade();
  phone.usb.faults.skipEnumeration();
  await runUpgrade();

  await reconnectTool();

  expect(await readAuditOutcomes(phone)).toEqual(['not_confirmed', 'ok']);
});

test('report 11: a bootloader that never appears is a definite failure', async () => {
  const { phone, runUpgrade } = await prepareUpgrade();
  phone.usb.faults.skipEnumeration('bootloader');

  await runUpgrade();

  expect(await readAuditOutcomes(phone)).toEqual(['upgrade_interrupted']);
});
