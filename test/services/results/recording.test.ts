import { SimulatedTool } from '@dev/simulator/SimulatedTool';
import type { FakePhone } from '@test/fakes/FakePhone';
import { runRundowns } from '@test/fixtures/results';
import { connectAttachedTool, startConnectedServices } from '@test/support/services';

type Connection = Awaited<ReturnType<typeof startConnectedServices>>;

function waitForStatusPoll() {
  return jest.advanceTimersByTimeAsync(2100);
}

async function connectTool(tool = new SimulatedTool()) {
  const connection = await startConnectedServices(tool);
  await jest.advanceTimersByTimeAsync(0);
  return connection;
}

async function runWhileDisconnected({ phone, services }: Connection, operateTool: () => unknown) {
  services.connectionService.disconnect();
  await jest.advanceTimersByTimeAsync(0);
  operateTool();
  await connectAttachedTool(phone, services);
  await jest.advanceTimersByTimeAsync(0);
}

async function readStoredKeys(phone: FakePhone) {
  const rows = await phone.database.execute<{ key: string }>(
    "SELECT counterEpoch || ':' || cycleNumber AS key FROM results ORDER BY counterEpoch, cycleNumber",
  );
  return rows.map(row => row.key);
}

function listFetchRequests(tool: SimulatedTool) {
  return tool.receivedRequests.filter(request => request.command === 'read_results');
}

function listLosses({ services, tool }: Connection) {
  return services.resultService.listLosses(tool.memory.serial);
}

describe('live results', () => {
  test('stores a reported rundown without fetching it', async () => {
    const { phone, tool } = await connectTool();

    runRundowns(tool, 2);
    await waitForStatusPoll();

    expect(await readStoredKeys(phone)).toEqual(['1:1', '1:2']);
    expect(listFetchRequests(tool)).toEqual([]);
  });

  test('treats a repeated event as one rundown', async () => {
    const { phone, services, tool } = await connectTool();
    const onRundownFinished = jest.fn();
    services.resultService.events.on('rundownFinished', onRundownFinished);

    tool.events.emit('result', tool.runRundown()!);
    await waitForStatusPoll();

    expect(await readStoredKeys(phone)).toEqual(['1:1']);
    expect(services.resultService.store.getState().results).toHaveLength(1);
    expect(onRundownFinished).toHaveBeenCalledTimes(1);
  });

  test('reports a burst of results as two changes', async () => {
    const { services, tool } = await connectTool();
    const topics: string[] = [];
    services.events.on('recordsChanged', topic => topics.push(topic));

    runRundowns(tool, 30);
    await waitForStatusPoll();

    expect(topics.filter(topic => topic === 'results')).toHaveLength(2);
  });

  test('reports a change of the findings once in four seconds of rundowns', async () => {
    const { services, tool } = await connectTool();
    const topics: string[] = [];
    services.events.on('recordsChanged', topic => topics.push(topic));

    for (let index = 0; index < 4; index++) {
      tool.runRundown();
      await jest.advanceTimersByTimeAsync(1000);
    }

    expect(topics.filter(topic => topic === 'findings')).toHaveLength(1);
  });

  test('never publishes a result of the previous tool', async () => {
    const connection = await connectTool(runRundowns(new SimulatedTool(), 5));
    const otherTool = runRundowns(new SimulatedTool({ serial: 'OTHER' }), 1);

    await runWhileDisconnected(connection, () => connection.phone.usb.attachTool(otherTool));

    expect(connection.services.resultService.store.getState().results).toEqual(
      otherTool.getResults(),
    );
  });
});

describe('missed results', () => {
  test('fetches only those made while unplugged, newest first', async () => {
    const connection = await connectTool();
    runRundowns(connection.tool, 3);
    await waitForStatusPoll();

    await runWhileDisconnected(connection, () => runRundowns(connection.tool, 14));

    expect(listFetchRequests(connection.tool)).toMatchObject([
      { firstCycleNumber: 8, count: 10 },
      { firstCycleNumber: 4, count: 4 },
    ]);
    expect(await readStoredKeys(connection.phone)).toHaveLength(17);
  });

  test('fetches a result whose event was dropped', async () => {
    const { phone, tool } = await connectTool();

    phone.usb.faults.dropBytes(20, 5);
    runRundowns(tool, 2);
    await waitForStatusPoll();

    expect(listFetchRequests(tool)).toMatchObject([{ firstCycleNumber: 1, count: 1 }]);
    expect(await readStoredKeys(phone)).toEqual(['1:1', '1:2']);
  });

  test('completes an interrupted fetch on the next connection', async () => {
    const connection = await connectTool();
    const { phone, tool } = connection;
    phone.usb.faults.detachAtRequest(2, 'before', 'read_results');
    await runWhileDisconnected(connection, () => runRundowns(tool, 35));
    expect(await readStoredKeys(phone)).toHaveLength(10);

    await runWhileDisconnected(connection, () => phone.usb.attachTool(tool));

    expect(await readStoredKeys(phone)).toHaveLength(35);
  });

  test('keeps equal cycle numbers of two counter epochs', async () => {
    const connection = await connectTool(runRundowns(new SimulatedTool(), 2));

    await runWhileDisconnected(connection, () => {
      connection.tool.restartCounter();
      connection.tool.runRundown();
    });

    expect(await readStoredKeys(connection.phone)).toEqual(['1:1', '1:2', '2:1']);
  });
});

describe('a full disk', () => {
  test('is reported once, however often it fails', async () => {
    const { phone, services, tool } = await connectTool();
    const onBackgroundError = jest.fn();
    services.events.on('backgroundError', onBackgroundError);

    phone.database.faults.isDiskFull = true;
    runRundowns(tool, 3);
    await jest.advanceTimersByTimeAsync(0);

    expect(onBackgroundError).toHaveBeenCalledTimes(1);
  });

  test('loses no result once space is free', async () => {
    const { phone, tool } = await connectTool();
    phone.database.faults.isDiskFull = true;
    tool.runRundown();
    await waitForStatusPoll();

    phone.database.faults.isDiskFull = false;
    await waitForStatusPoll();

    expect(await readStoredKeys(phone)).toEqual(['1:1']);
  });
});

describe('overwritten results', () => {
  function connectSmallTool(rundownCount: number) {
    return connectTool(runRundowns(new SimulatedTool({ resultCapacity: 5 }), rundownCount));
  }

  test('are not a loss if they predate the first connection', async () => {
    const connection = await connectSmallTool(12);

    await runWhileDisconnected(connection, () => runRundowns(connection.tool, 1));

    expect(await listLosses(connection)).toEqual([]);
  });

  test('are not a loss if they were stored in time', async () => {
    const connection = await connectSmallTool(0);

    runRundowns(connection.tool, 12);
    await waitForStatusPoll();

    expect(await listLosses(connection)).toEqual([]);
  });

  test('are recorded once, across connections', async () => {
    const connection = await connectSmallTool(2);

    await runWhileDisconnected(connection, () => runRundowns(connection.tool, 12));
    await runWhileDisconnected(connection, () => runRundowns(connection.tool, 1));

    expect(await listLosses(connection)).toMatchObject([
      { firstCycleNumber: 3, lastCycleNumber: 9 },
    ]);
  });

  test('are counted from cycle 1 in a new counter epoch', async () => {
    const connection = await connectSmallTool(20);

    await runWhileDisconnected(connection, () => {
      connection.tool.restartCounter();
      runRundowns(connection.tool, 8);
    });

    expect(await listLosses(connection)).toMatchObject([
      { counterEpoch: 2, firstCycleNumber: 1, lastCycleNumber: 3 },
    ]);
  });
});
