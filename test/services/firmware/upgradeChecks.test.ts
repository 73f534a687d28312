import { SimulatedTool } from '@dev/simulator/SimulatedTool';
import {
  buildSmallPackage,
  listPackages,
  openPackage,
  prepareUpgrade,
  readAuditOutcomes,
} from '@test/support/firmware';
import { startConnectedServices } from '@test/support/services';

async function expectRefusal(
  { phone, tool, runUpgrade }: Awaited<ReturnType<typeof prepareUpgrade>>,
  code: string,
) {
  await expect(runUpgrade()).rejects.toMatchObject({ code });
  expect(tool.receivedWrites).toEqual([]);
  expect(await readAuditOutcomes(phone)).toEqual([code]);
}

test('refuses a package for another model of the same family', async () => {
  const upgrade = await prepareUpgrade({ samplePackage: buildSmallPackage({ model: 'CT-08P' }) });

  await expectRefusal(upgrade, 'firmware_wrong_model');
});

test('refuses a package for another hardware revision', async () => {
  const upgrade = await prepareUpgrade({ tool: new SimulatedTool({ hardwareRev: 'A' }) });

  await expectRefusal(upgrade, 'firmware_wrong_hardware');
});

test.each(['2.5.0', '2.5'])('refuses a package that differs from the listed %s', async version => {
  const upgrade = await prepareUpgrade();
  await listPackages(
    upgrade.phone,
    upgrade.getServices(),
    buildSmallPackage({ version, imageLength: 100 }),
  );

  await expectRefusal(upgrade, 'firmware_listing_mismatch');
});

test('refuses an image that was damaged after it was stored', async () => {
  const upgrade = await prepareUpgrade();
  await upgrade.phone.fileStore.appendFile(`/documents/${upgrade.file.path}`, 'x');

  await expectRefusal(upgrade, 'firmware_corrupt');
});

test.each([
  [49, 'battery_low'],
  [null, 'battery_unknown'],
])('refuses a battery level of %s, read at the start', async (batteryPercent, code) => {
  const upgrade = await prepareUpgrade();
  upgrade.tool.setBatteryPercent(batteryPercent);

  await expectRefusal(upgrade, code);
});

test('refuses a tool that has been unplugged', async () => {
  const upgrade = await prepareUpgrade();
  upgrade.phone.usb.detachTool(upgrade.tool);

  await expectRefusal(upgrade, 'tool_disconnected');
});

test('accepts a battery of exactly 50%', async () => {
  const { tool, runUpgrade } = await prepareUpgrade({
    tool: new SimulatedTool({ batteryPercent: 50 }),
  });

  await runUpgrade();

  expect(tool.memory.firmwareVersion).toBe('2.5.0');
});

test('audits a corrupt package that is opened for a connected tool', async () => {
  const { phone, services } = await startConnectedServices();
  const { bytes } = buildSmallPackage({ imageSha256: '0'.repeat(64) });

  await expect(openPackage(phone, services, bytes)).rejects.toMatchObject({
    code: 'firmware_corrupt',
  });

  expect(await readAuditOutcomes(phone)).toEqual(['firmware_corrupt']);
});

test.each([
  ['2.10.0', []],
  ['2.4.1', ['reinstall']],
  ['2.3.9', ['downgrade']],
])('the listed version %s on 2.4.1 has the warnings %j', async (version, warnings) => {
  const { phone, services } = await startConnectedServices();
  const samplePackage = buildSmallPackage({ version });
  await listPackages(phone, services, samplePackage);

  await openPackage(phone, services, samplePackage.bytes);

  expect(services.upgradeService.store.getState()).toMatchObject({
    phase: 'checked',
    check: { warnings },
  });
});

test('warns of a package that the listing lacks', async () => {
  const { phone, services } = await startConnectedServices();

  await openPackage(phone, services, buildSmallPackage().bytes);

  expect(services.upgradeService.store.getState()).toMatchObject({
    check: { warnings: ['unlisted'] },
  });
});
