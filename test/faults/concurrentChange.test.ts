// A controller or another phone changes the tool between two of the app's requests.
import { SLOTS } from '@/domain/pset';
import type { Services } from '@/services/createServices';
import { STRIKER_PSET } from '@dev/simulator/samplePsets';
import type { SimulatedTool } from '@dev/simulator/SimulatedTool';
import { AUDIT_DETAILS, DOOR_LINE_SETUP } from '@test/fixtures/audit';
import { ANGLE_MONITOR_PSET, createProgrammedTool } from '@test/fixtures/psets';
import { readAuditOutcomes } from '@test/support/firmware';
import { getToolState, startConnectedServices } from '@test/support/services';

const WRITES: Record<string, (services: Services) => Promise<void>> = {
  write_pset: services => services.psetService.writePset(getToolState(services), 2, STRIKER_PSET),
  clear_slot: services => services.psetService.clearSlot(getToolState(services), 2),
  set_active_slot: services => services.psetService.setActiveSlot(getToolState(services), 2),
  write_setup: services =>
    services.setupService.writeSetup(getToolState(services), DOOR_LINE_SETUP),
  write_wifi: services =>
    services.setupService.writeWifi(
      getToolState(services),
      AUDIT_DETAILS.write_wifi.next,
      'torque-2027',
    ),
  factory_reset: services => services.factoryResetService.resetTool(getToolState(services), null),
};

function runAfterRequest(tool: SimulatedTool, requestNumber: number, changeTool: () => void) {
  let requestCount = 0;
  tool.events.on('request', () => {
    if (++requestCount === requestNumber) {
      changeTool();
    }
  });
}

test('a backup of a tool that changes while it is read holds only the new Psets', async () => {
  const { services, tool } = await startConnectedServices(createProgrammedTool());
  const psets = SLOTS.map(slot => ({ slot, pset: STRIKER_PSET }));
  // The seventh request reads the second Pset.
  runAfterRequest(tool, 7, () => tool.configureElsewhere({ psets }));

  const backup = await services.backupService.backUpTool('24F01873', 'Night shift');

  expect(backup.payload.psets).toEqual(psets);
});

test('the reading of a tool that never stops changing ends with an error', async () => {
  const { services, tool } = await startConnectedServices();
  tool.events.on('request', () => tool.writePsetElsewhere(2, STRIKER_PSET));

  const reading = services.connectionService.refreshTool('24F01873');

  await expect(reading).rejects.toMatchObject({ code: 'tool_reply_invalid' });
});

test.each(Object.entries(WRITES))(
  '%s is rejected if the tool changes between the app’s check and the write',
  async (_command, runWrite) => {
    const { services, tool } = await startConnectedServices(createProgrammedTool());
    runAfterRequest(tool, 1, () => tool.configureElsewhere({ activeSlot: 3 }));

    await expect(runWrite(services)).rejects.toMatchObject({ code: 'revision_mismatch' });
  },
);

test.each(['write_pset', 'clear_slot', 'set_active_slot'])(
  '%s is refused after a rename, which leaves the Pset’s revision unchanged',
  async command => {
    const { services, tool } = await startConnectedServices(createProgrammedTool());
    tool.writePsetElsewhere(2, { ...ANGLE_MONITOR_PSET, name: 'Renamed' });

    await expect(WRITES[command]!(services)).rejects.toMatchObject({ code: 'revision_mismatch' });
  },
);

test('a change to another slot does not block a write', async () => {
  const { phone, services, tool } = await startConnectedServices(createProgrammedTool());
  tool.writePsetElsewhere(9, STRIKER_PSET);

  await WRITES.write_pset!(services);

  expect(await readAuditOutcomes(phone)).toEqual(['ok']);
});
