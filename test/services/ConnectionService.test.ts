import { SimulatedTool } from '@dev/simulator/SimulatedTool';
import { FakePhone } from '@test/fakes/FakePhone';
import {
  connectAttachedTool,
  getToolState,
  startConnectedServices,
  startServices,
} from '@test/support/services';

test('two simultaneous connect calls make one handshake', async () => {
  const phone = await FakePhone.create();
  const tool = new SimulatedTool();
  phone.usb.attachTool(tool);
  const services = await startServices(phone);

  await Promise.all([connectAttachedTool(phone, services), connectAttachedTool(phone, services)]);

  expect(tool.receivedRequests.filter(({ command }) => command === 'hello')).toHaveLength(1);
});

test('the status poll reveals a Pset that was changed elsewhere', async () => {
  const { services, tool } = await startConnectedServices();

  tool.writePsetElsewhere(1, { ...tool.findPset(1)!, name: 'Renamed' });
  await jest.advanceTimersByTimeAsync(2000);

  expect(getToolState(services).psets[0]!.pset.name).toBe('Renamed');
});

test('a tool that stops answering the status poll is disconnected', async () => {
  const { phone, services } = await startConnectedServices();

  phone.usb.faults.suppressReplies();
  await jest.advanceTimersByTimeAsync(11_000);

  expect(services.connectionService.store.getState()).toMatchObject({
    phase: 'disconnected',
    failureCode: 'tool_not_responding',
  });
});

test('polling stops after a disconnect', async () => {
  const { services, tool } = await startConnectedServices();
  await jest.advanceTimersByTimeAsync(0);
  services.connectionService.disconnect();
  tool.receivedRequests.length = 0;

  await jest.advanceTimersByTimeAsync(10_000);

  expect(tool.receivedRequests).toEqual([]);
});

test('gives no client for a serial other than the connected one', async () => {
  const { services } = await startConnectedServices();

  expect(() => services.connectionService.getClient('24F01911')).toThrow(
    'Connected serial is 24F01873, expected 24F01911',
  );
});
