import { SimulatedTool } from '@dev/simulator/SimulatedTool';
import { FakePhone } from '@test/fakes/FakePhone';
import { MULTI_STEP_PSET } from '@test/fixtures/psets';
import { readAuditOutcomes } from '@test/support/firmware';
import {
  connectAttachedTool,
  getToolState,
  startConnectedServices,
  startServices,
} from '@test/support/services';

describe('a tool that sends nothing', () => {
  async function connectSilentTool() {
    const phone = await FakePhone.create();
    const tool = new SimulatedTool();
    phone.usb.attachTool(tool);
    phone.usb.faults.suppressReplies();
    void connectAttachedTool(phone, await startServices(phone));
    return { phone, tool };
  }

  test('report 3: gets three attempts, 3 s apart', async () => {
    const { tool } = await connectSilentTool();
    const startTime = Date.now();
    const attemptTimes: number[] = [];
    tool.events.on('request', () => attemptTimes.push(Date.now() - startTime));

    await jest.advanceTimersByTimeAsync(60_000);

    expect(attemptTimes).toEqual([0, 3000, 6000]);
  });

  test.each([
    [8999, 1],
    [9000, 0],
  ])('report 3: after %i ms has %i open ports', async (elapsedMs, openPortCount) => {
    const { phone } = await connectSilentTool();

    await jest.advanceTimersByTimeAsync(elapsedMs);

    expect(phone.usb.openPortCount).toBe(openPortCount);
  });
});

test('report 4: a read error rejects the requests in flight and those beyond the window', async () => {
  const { phone, services } = await startConnectedServices(new SimulatedTool({ windowSize: 2 }));
  const client = services.connectionService.getClient('24F01873');
  phone.usb.faults.suppressReplies();
  const requests = [1, 2, 3].map(slot =>
    client.sendRequest('read_pset', { slot }).catch(error => error.code),
  );
  await jest.advanceTimersByTimeAsync(0);

  phone.usb.faults.failRead();

  expect(await Promise.all(requests)).toEqual(Array(3).fill('tool_disconnected'));
});

describe('after 20 replugs, each with a rundown whose event the closed port repeats', () => {
  async function replugRepeatedly({ phone, services, tool }) {
    for (let replugCount = 0; replugCount < 20; replugCount++) {
      tool.runRundown();
      await jest.advanceTimersByTimeAsync(0);
      await phone.usb.faults.cycleConnection(1);
      await connectAttachedTool(phone, services);
    }
    await jest.advanceTimersByTimeAsync(10_000);
  }

  test('report 8: a write is sent as one frame', async () => {
    const app = await startConnectedServices();
    await replugRepeatedly(app);

    await app.services.psetService.writePset(getToolState(app.services), 2, MULTI_STEP_PSET);

    expect(app.tool.receivedWrites).toHaveLength(1);
  });

  test('report 8: each rundown has one row', async () => {
    const app = await startConnectedServices();
    const { resultService } = app.services;

    await replugRepeatedly(app);

    expect(resultService.store.getState().results).toHaveLength(20);
    expect(await resultService.listHistoryPage({ toolSerial: '24F01873' })).toHaveLength(20);
  });

  test('report 8: the counts of listeners, ports and timers are unchanged', async () => {
    const app = await startConnectedServices();
    const countResources = () => ({
      deviceListeners: app.phone.usb.listenerCount,
      connectionListeners: Object.values(app.services.connectionService.events.events).flat()
        .length,
      openPorts: app.phone.usb.openPortCount,
      timers: jest.getTimerCount(),
    });
    await jest.advanceTimersByTimeAsync(10_000);
    const initialCounts = countResources();

    await replugRepeatedly(app);

    expect(countResources()).toEqual(initialCounts);
  });
});

const WRITES = {
  write_pset: services =>
    services.psetService.writePset(getToolState(services), 2, MULTI_STEP_PSET),
  factory_reset: services => services.factoryResetService.resetTool(getToolState(services), null),
};

describe.each([
  ['write_pset', 'read_error_first'],
  ['write_pset', 'detach_event_first'],
  ['factory_reset', 'read_error_first'],
  ['factory_reset', 'detach_event_first'],
] as const)('a detach before the reply to %s, with %s', (command, order) => {
  async function detachDuringWrite() {
    const { phone, services, tool } = await startConnectedServices();
    const newPhases: string[] = [];
    services.connectionService.store.subscribe(({ phase }, previousState) => {
      if (phase !== previousState.phase) {
        newPhases.push(phase);
      }
    });
    phone.usb.faults.detachBeforeReply(command, order);
    await expect(WRITES[command](services)).rejects.toMatchObject({ code: 'not_confirmed' });
    return { phone, services, tool, newPhases };
  }

  test('report 10: makes one disconnect transition', async () => {
    const { newPhases } = await detachDuringWrite();

    expect(newPhases).toEqual(['disconnected']);
  });

  test('report 10: leaves one unconfirmed audit entry', async () => {
    const { phone } = await detachDuringWrite();

    expect(await readAuditOutcomes(phone)).toEqual(['not_confirmed']);
  });

  test('report 10: is read back after reconnecting', async () => {
    const { phone, services, tool } = await detachDuringWrite();

    phone.usb.attachTool(tool);
    await connectAttachedTool(phone, services);
    await jest.advanceTimersByTimeAsync(0);

    expect(await readAuditOutcomes(phone)).toEqual(['not_confirmed', 'ok']);
  });
});
