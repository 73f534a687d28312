import {
  ANGLE_MONITOR_PSET,
  createProgrammedTool,
  TORQUE_CONTROL_PSET,
  VALID_PSETS,
} from '@test/fixtures/psets';
import { getToolState, readAuditEntries, startConnectedServices } from '@test/support/services';

async function startPsetService() {
  const { phone, services, tool } = await startConnectedServices(createProgrammedTool());
  return { phone, tool, psetService: services.psetService, reading: getToolState(services) };
}

test.each(VALID_PSETS)('writes a $strategy Pset to an empty slot', async pset => {
  const { psetService, reading, tool } = await startPsetService();

  await psetService.writePset(reading, 32, pset);

  expect(tool.findPset(32)).toEqual(pset);
});

test('audits an overwrite with the previous and the new Pset', async () => {
  const { psetService, reading, phone } = await startPsetService();

  await psetService.writePset(reading, 1, ANGLE_MONITOR_PSET);

  expect(await readAuditEntries(phone)).toMatchObject([
    { result: 'ok', detail: { slot: 1, previous: TORQUE_CONTROL_PSET, next: ANGLE_MONITOR_PSET } },
  ]);
});

test('audits a Pset that exceeds the tool’s range, and sends nothing', async () => {
  const { psetService, reading, phone, tool } = await startPsetService();

  const write = psetService.writePset(reading, 1, { ...TORQUE_CONTROL_PSET, torqueMax: 18.01 });

  await expect(write).rejects.toMatchObject({ code: 'pset_invalid' });
  expect(tool.receivedWrites).toEqual([]);
  expect(await readAuditEntries(phone)).toMatchObject([{ failureCode: 'pset_invalid' }]);
});

test.each([1, 32])('leaves slot %d alone if it changed after the user saw it', async slot => {
  const { psetService, reading, tool } = await startPsetService();
  tool.writePsetElsewhere(slot, ANGLE_MONITOR_PSET);

  const write = psetService.writePset(reading, slot, TORQUE_CONTROL_PSET);

  await expect(write).rejects.toMatchObject({ code: 'revision_mismatch' });
  expect(tool.findPset(slot)).toEqual(ANGLE_MONITOR_PSET);
});

test('sends nothing to another tool than the one that the user saw', async () => {
  const { psetService, reading, tool } = await startPsetService();
  const otherReading = { ...reading, info: { ...reading.info, serial: '24F01911' } };

  const write = psetService.writePset(otherReading, 32, TORQUE_CONTROL_PSET);

  await expect(write).rejects.toMatchObject({ code: 'serial_mismatch' });
  expect(tool.receivedWrites).toEqual([]);
});

test('clears a slot', async () => {
  const { psetService, reading, tool } = await startPsetService();

  await psetService.clearSlot(reading, 2);

  expect(tool.findPset(2)).toBeNull();
});

test('does not clear the active slot', async () => {
  const { psetService, reading, tool } = await startPsetService();

  await expect(psetService.clearSlot(reading, 1)).rejects.toMatchObject({
    code: 'invalid_request',
  });
  expect(tool.findPset(1)).toEqual(TORQUE_CONTROL_PSET);
});

test('sets a slot active, so that the next rundown uses it', async () => {
  const { psetService, reading, tool } = await startPsetService();

  await psetService.setActiveSlot(reading, 2);

  expect(tool.runRundown()).toMatchObject({ psetSlot: 2, psetName: 'Hinge M8' });
});
