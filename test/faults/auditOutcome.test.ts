import { readAuditOutcomes } from '@test/support/firmware';
import { getToolState, startConnectedServices } from '@test/support/services';

test('a clock sync succeeds although the clock’s read-back arrives 2.5 s late', async () => {
  const { phone, services, tool } = await startConnectedServices();
  const unsubscribe = tool.events.on('request', ({ command }) => {
    if (command === 'read_clock') {
      unsubscribe();
      jest.setSystemTime(Date.now() + 2500);
    }
  });

  await services.setupService.syncClock(getToolState(services));

  expect(await readAuditOutcomes(phone)).toEqual(['ok']);
});

test('a factory reset that stops at its backup is audited', async () => {
  const { phone, services } = await startConnectedServices();
  phone.usb.faults.detachBeforeReply('read_setup');

  const reset = services.factoryResetService.resetTool(getToolState(services), 'Before reset');

  await expect(reset).rejects.toMatchObject({ code: 'tool_disconnected' });
  expect(await readAuditOutcomes(phone)).toEqual(['tool_disconnected']);
});
