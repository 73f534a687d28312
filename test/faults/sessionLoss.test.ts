// Behind a bridge chip or a controller, the port stays open while the tool restarts or is exchanged.
import { MULTI_STEP_PSET } from '@test/fixtures/psets';
import { advanceUntilSettled, readAuditOutcomes } from '@test/support/firmware';
import { getToolState, startConnectedServices } from '@test/support/services';

async function restartToolDuringWrite() {
  const { phone, services, tool } = await startConnectedServices();
  tool.faults.restartBeforeReply();
  const write = services.psetService.writePset(getToolState(services), 2, MULTI_STEP_PSET);
  await jest.advanceTimersByTimeAsync(0);
  // The status poll loses its reply, so the write's retry is the first request to be rejected.
  phone.usb.faults.dropBytes(5, 1);
  await advanceUntilSettled(write.catch(() => undefined));
  return { phone, services };
}

test('a write whose retry reaches a restarted tool is unconfirmed, not refused', async () => {
  const { phone } = await restartToolDuringWrite();

  expect(await readAuditOutcomes(phone)).toEqual(['not_confirmed']);
});

test('a tool that has lost its session is disconnected', async () => {
  const { services } = await restartToolDuringWrite();

  expect(services.connectionService.store.getState()).toMatchObject({
    phase: 'disconnected',
    failureCode: 'tool_disconnected',
  });
});

test('a repeated handshake that another serial answers ends the connection', async () => {
  const { services, tool } = await startConnectedServices();
  const client = services.connectionService.getClient('24F01873');
  tool.memory.serial = '24F01911';

  await expect(client.readInfo()).rejects.toMatchObject({ code: 'serial_mismatch' });

  expect(services.connectionService.store.getState().phase).toBe('disconnected');
});
