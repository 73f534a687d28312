import { SimulatedTool } from '@dev/simulator/SimulatedTool';
import { DOOR_LINE_SETUP, PLANT_WIFI } from '@test/fixtures/audit';
import { getToolState, readAuditEntries, startConnectedServices } from '@test/support/services';

test('does not revert a setup change made elsewhere since the last status poll', async () => {
  const { services, tool } = await startConnectedServices();
  tool.configureElsewhere({ setup: { ...DOOR_LINE_SETUP, lockOnNok: true } });

  const write = services.setupService.writeSetup(getToolState(services), {
    ...DOOR_LINE_SETUP,
    led: false,
  });

  await expect(write).rejects.toMatchObject({ code: 'revision_mismatch' });
  expect(tool.receivedWrites).toEqual([]);
});

test('does not revert a Wi-Fi change made elsewhere since the last status poll', async () => {
  const { services, tool } = await startConnectedServices();
  tool.configureElsewhere({ wifi: { ...PLANT_WIFI, wifiSsid: 'Plant-Trim' } });

  const write = services.setupService.writeWifi(getToolState(services), PLANT_WIFI, 'password');

  await expect(write).rejects.toMatchObject({ code: 'revision_mismatch' });
  expect(tool.receivedWrites).toEqual([]);
});

test('sends no password for an open network', async () => {
  const { services, tool } = await startConnectedServices();
  const settings = { ...PLANT_WIFI, wifiSecurity: 'open' } as const;

  await services.setupService.writeWifi(getToolState(services), settings, 'typed earlier');

  expect(tool.receivedWrites).toMatchObject([{ command: 'write_wifi', password: null }]);
});

test('a clock sync is audited with the previous offset', async () => {
  const tool = new SimulatedTool();
  tool.setClockOffsetMs(-240_000);
  const { phone, services } = await startConnectedServices(tool);

  await services.setupService.syncClock(getToolState(services));

  expect(await readAuditEntries(phone)).toMatchObject([
    { action: 'write_setup', result: 'ok', detail: { previousOffsetMs: -240_000 } },
  ]);
});

test('a service is audited with the cycles since the previous one', async () => {
  const tool = new SimulatedTool();
  Object.assign(tool.memory, { cycleCount: 500, lastService: { at: 0, cycleCount: 200 } });
  const { phone, services } = await startConnectedServices(tool);

  await services.setupService.recordService(getToolState(services));

  expect(await readAuditEntries(phone)).toMatchObject([
    { action: 'write_setup', result: 'ok', detail: { cyclesSinceService: 300 } },
  ]);
});
