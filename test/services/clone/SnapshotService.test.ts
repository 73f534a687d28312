import type { Services } from '@/services/createServices';
import { LATCH_PSET, STRIKER_PSET } from '@dev/simulator/samplePsets';
import { DOOR_LINE_SETUP, PLANT_WIFI } from '@test/fixtures/audit';
import { createProgrammedTool } from '@test/fixtures/psets';
import { createSpareTool, plugInAndConnect, restoreBackup } from '@test/support/clone';
import { getToolState, startConnectedServices, startServices } from '@test/support/services';

function writeToolName(services: Services, toolName: string) {
  return services.setupService.writeSetup(getToolState(services), { ...DOOR_LINE_SETUP, toolName });
}

async function writeNumberedNames(services: Services, count: number) {
  for (let number = 1; number <= count; number++) {
    await writeToolName(services, `Name ${number}`);
  }
}

async function listToolNames({ snapshotService }: Services, toolSerial = '24F01873') {
  const snapshots = await snapshotService.listSnapshots(toolSerial);
  return snapshots.map(snapshot => snapshot.payload.setup.toolName);
}

async function getExternalChange({ snapshotService }: Services, toolSerial = '24F01873') {
  await jest.advanceTimersByTimeAsync(0);
  return snapshotService.findExternalChange(toolSerial);
}

describe('snapshots', () => {
  test('are taken on connection and after a write', async () => {
    const { services } = await startConnectedServices();

    await writeToolName(services, 'Door line 4');

    expect(await listToolNames(services)).toEqual(['Door line 4', 'Door line 3']);
  });

  test('include a change made elsewhere during the connection', async () => {
    const { services, tool } = await startConnectedServices();

    tool.configureElsewhere({ setup: { ...DOOR_LINE_SETUP, toolName: 'Door line 4' } });
    await jest.advanceTimersByTimeAsync(2000);

    expect(await listToolNames(services)).toEqual(['Door line 4', 'Door line 3']);
  });

  test('hold a state that returns only once, as the latest', async () => {
    const { services } = await startConnectedServices();
    await writeToolName(services, 'Door line 4');

    await writeToolName(services, 'Door line 3');

    expect(await listToolNames(services)).toEqual(['Door line 3', 'Door line 4']);
  });

  test('keep their order when the clock of the phone is set back', async () => {
    const { services } = await startConnectedServices();
    jest.setSystemTime(Date.now() - 86_400_000);

    await writeToolName(services, 'Door line 4');

    expect(await listToolNames(services)).toEqual(['Door line 4', 'Door line 3']);
  });

  test('are limited to the last 20', async () => {
    const { services } = await startConnectedServices();

    await writeNumberedNames(services, 22);

    const names = await listToolNames(services);
    expect([names.length, names[0], names.at(-1)]).toEqual([20, 'Name 22', 'Name 3']);
  });

  test('displace neither named backups nor the snapshots of another tool', async () => {
    const { phone, services } = await startConnectedServices();
    await plugInAndConnect(phone, services, createSpareTool());
    await services.backupService.backUpTool('24F01911', 'As delivered');

    await writeNumberedNames(services, 22);

    expect(await listToolNames(services, '24F01873')).toEqual(['Door line 3']);
    expect(await services.backupService.listBackups()).toMatchObject([{ name: 'As delivered' }]);
  });

  test('keep the version from before an upgrade, which older spares accept', async () => {
    const { phone, services, tool } = await startConnectedServices();
    tool.memory.firmwareVersion = '2.5.0';

    await plugInAndConnect(phone, services, tool);

    expect(await services.snapshotService.listSnapshots('24F01873')).toMatchObject([
      { firmwareVersion: '2.5.0' },
      { firmwareVersion: '2.4.1' },
    ]);
  });
});

describe('a change since the last connection', () => {
  test('is not reported for an unchanged tool', async () => {
    const { phone, services, tool } = await startConnectedServices();
    await writeToolName(services, 'Door line 4');

    await plugInAndConnect(phone, services, tool);

    expect(await getExternalChange(services)).toBeNull();
  });

  test('is not reported for a tool that is connected for the first time', async () => {
    const { phone, services } = await startConnectedServices();

    await plugInAndConnect(phone, services, createSpareTool());

    expect(await getExternalChange(services, '24F01911')).toBeNull();
  });

  test('is reported after an app restart', async () => {
    const { phone, tool } = await startConnectedServices(createProgrammedTool());
    await jest.advanceTimersByTimeAsync(0);
    const restartedServices = await startServices(phone);
    tool.configureElsewhere({ activeSlot: 2 });

    await plugInAndConnect(phone, restartedServices, tool);

    expect(await getExternalChange(restartedServices)).toMatchObject({
      previous: { activeSlot: 1 },
      next: { activeSlot: 2 },
    });
  });

  const OWN_WRITES: Record<string, (services: Services) => Promise<unknown>> = {
    write_pset: services => services.psetService.writePset(getToolState(services), 2, STRIKER_PSET),
    clear_slot: services => services.psetService.clearSlot(getToolState(services), 2),
    set_active_slot: services => services.psetService.setActiveSlot(getToolState(services), 2),
    write_setup: services => writeToolName(services, 'Door line 4'),
    write_wifi: services =>
      services.setupService.writeWifi(getToolState(services), PLANT_WIFI, 'torque-2027'),
    factory_reset: services => services.factoryResetService.resetTool(getToolState(services), null),
  };

  test.each(Object.entries(OWN_WRITES))(
    'is not reported for an unconfirmed %s from this phone',
    async (_command, runWrite) => {
      const { phone, services, tool } = await startConnectedServices(createProgrammedTool());
      phone.usb.faults.detachBeforeReply();
      await expect(runWrite(services)).rejects.toMatchObject({ code: 'not_confirmed' });

      await plugInAndConnect(phone, services, tool);

      expect(await getExternalChange(services)).toBeNull();
    },
  );

  test('is not reported for a write whose snapshot and audit entry were not stored', async () => {
    const { phone, services, tool } = await startConnectedServices();
    await jest.advanceTimersByTimeAsync(0);
    phone.database.faults.failingPattern = /INTO (backups|audit_entries)/;
    await expect(writeToolName(services, 'Spare')).rejects.toMatchObject({ code: 'not_confirmed' });
    phone.database.faults.failingPattern = null;

    await plugInAndConnect(phone, services, tool);

    expect(await getExternalChange(services)).toBeNull();
  });

  test('holds only the edit made elsewhere that follows an unconfirmed write', async () => {
    const { phone, services, tool } = await startConnectedServices(createSpareTool());
    phone.usb.faults.detachBeforeReply();
    await expect(writeToolName(services, 'Spare')).rejects.toMatchObject({ code: 'not_confirmed' });
    tool.writePsetElsewhere(4, LATCH_PSET);

    await plugInAndConnect(phone, services, tool);

    expect(await getExternalChange(services, '24F01911')).toMatchObject({
      previous: { setup: { toolName: 'Spare' }, psets: [] },
      next: { setup: { toolName: 'Spare' }, psets: [{ slot: 4 }] },
    });
  });
});

describe('a change that the user has not reviewed', () => {
  async function connectChangedTool() {
    const app = await startConnectedServices(createProgrammedTool());
    app.tool.configureElsewhere({ activeSlot: 2 });
    await plugInAndConnect(app.phone, app.services, app.tool);
    await jest.advanceTimersByTimeAsync(0);
    return app;
  }

  test('persists across an app restart', async () => {
    const { phone } = await connectChangedTool();

    const restartedServices = await startServices(phone);

    expect(await getExternalChange(restartedServices)).toMatchObject({ next: { activeSlot: 2 } });
  });

  test('is merged with a later one', async () => {
    const { phone, services, tool } = await connectChangedTool();
    tool.configureElsewhere({ wifi: PLANT_WIFI });

    await plugInAndConnect(phone, services, tool);

    expect(await getExternalChange(services)).toMatchObject({
      previous: { activeSlot: 1, wifi: null },
      next: { activeSlot: 2, wifi: PLANT_WIFI },
    });
  });

  test('does not gain a later write from this phone', async () => {
    const { phone, services, tool } = await connectChangedTool();
    await writeToolName(services, 'Door line 4');

    await plugInAndConnect(phone, services, tool);

    expect(await getExternalChange(services)).toMatchObject({
      previous: { activeSlot: 1, setup: { toolName: 'Door line 4' } },
      next: { activeSlot: 2, setup: { toolName: 'Door line 4' } },
    });
  });

  test('is deleted once this phone has overwritten it', async () => {
    const { services } = await connectChangedTool();

    await services.psetService.setActiveSlot(getToolState(services), 3);

    expect(await getExternalChange(services)).toBeNull();
  });

  test('is kept after a failed attempt to overwrite it', async () => {
    const { services, tool } = await connectChangedTool();
    tool.setTriggerHeld(true);

    const write = services.psetService.setActiveSlot(getToolState(services), 3);

    await expect(write).rejects.toMatchObject({ code: 'tool_busy' });
    expect(await getExternalChange(services)).toMatchObject({ next: { activeSlot: 2 } });
  });

  test('is deleted once it has been reverted elsewhere', async () => {
    const { phone, services, tool } = await connectChangedTool();
    tool.configureElsewhere({ activeSlot: 1 });

    await plugInAndConnect(phone, services, tool);

    expect(await getExternalChange(services)).toBeNull();
  });

  test('keeps its Wi-Fi settings after a restore without Wi-Fi', async () => {
    const { phone, services, tool } = await startConnectedServices();
    const backup = await services.backupService.backUpTool('24F01873', 'Night shift');
    tool.configureElsewhere({ wifi: PLANT_WIFI });
    await plugInAndConnect(phone, services, tool);

    await restoreBackup(services, backup);

    expect(await getExternalChange(services)).toMatchObject({
      previous: { wifi: null },
      next: { wifi: PLANT_WIFI },
    });
  });
});
