import { STRIKER_PSET } from '@dev/simulator/samplePsets';
import { createProgrammedTool } from '@test/fixtures/psets';
import { startConnectedServices } from '@test/support/services';

test('a backup records its source tool and active slot', async () => {
  const { services } = await startConnectedServices(createProgrammedTool());

  await services.backupService.backUpTool('24F01873', 'Night shift');

  expect(await services.backupService.listBackups()).toMatchObject([
    {
      name: 'Night shift',
      model: 'CT-18P',
      family: 'CT',
      firmwareVersion: '2.4.1',
      sourceSerial: '24F01873',
      payload: { activeSlot: 1 },
    },
  ]);
});

test('a backup holds a change made since the last status poll', async () => {
  const { services, tool } = await startConnectedServices();
  tool.writePsetElsewhere(9, STRIKER_PSET);

  const backup = await services.backupService.backUpTool('24F01873', 'Night shift');

  expect(backup.payload.psets).toContainEqual({ slot: 9, pset: STRIKER_PSET });
});

test('no backup is stored after an unplug during the reading', async () => {
  const { phone, services } = await startConnectedServices();
  phone.usb.faults.detachAtRequest(1, 'before', 'read_pset');

  const backup = services.backupService.backUpTool('24F01873', 'Night shift');

  await expect(backup).rejects.toMatchObject({ code: 'tool_disconnected' });
  expect(await services.backupService.listBackups()).toEqual([]);
});

test('a second backup with the same name is numbered', async () => {
  const { backupService } = (await startConnectedServices()).services;
  await backupService.backUpTool('24F01873', 'Night shift');

  await backupService.backUpTool('24F01873', 'Night shift');

  expect(await backupService.listBackups()).toMatchObject([
    { name: 'Night shift (2)' },
    { name: 'Night shift' },
  ]);
});

test('a backup renamed to the name of another is numbered', async () => {
  const { backupService } = (await startConnectedServices()).services;
  await backupService.backUpTool('24F01873', 'Night shift');
  const { id } = await backupService.backUpTool('24F01873', 'Day shift');

  await backupService.renameBackup(id, 'Night shift');

  expect(await backupService.findBackup(id)).toMatchObject({ name: 'Night shift (2)' });
});

test('a backup renamed to its own name is not numbered', async () => {
  const { backupService } = (await startConnectedServices()).services;
  const { id } = await backupService.backUpTool('24F01873', 'Night shift');

  expect(await backupService.renameBackup(id, 'Night shift')).toBe('Night shift');
});
