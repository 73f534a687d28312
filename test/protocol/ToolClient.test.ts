import { findToolModel } from '@/domain/toolModel';
import { ToolClient } from '@/protocol/ToolClient';
import { connectTool } from '@test/simulator/connectTool';

import { connectScriptedPort } from './scriptedPort';

const TOOL_INFO = {
  ...findToolModel('CT-18P'),
  protocolVersion: 1,
  mode: 'application',
  serial: '24F01873',
  firmwareVersion: '2.4.1',
  hardwareRev: 'C',
  batteryPercent: 82,
  controllerSerial: null,
  blockSize: 1024,
  windowSize: 3,
};

async function startScriptedSession(toolInfo = TOOL_INFO) {
  const { transport, requests, sendFrame } = await connectScriptedPort();
  const session = ToolClient.startSession(transport);
  sendFrame(1, toolInfo);

  /** Returns the bodies sent after the handshake, once `elapsedMs` have passed. */
  async function getSentBodies(elapsedMs = 0) {
    await jest.advanceTimersByTimeAsync(elapsedMs);
    return requests.slice(1).map(request => request.body);
  }
  return { client: await session, sendFrame, getSentBodies };
}

test('refuses another protocol version, whatever the shape of its reply', async () => {
  await expect(startScriptedSession({ protocolVersion: 2 })).rejects.toMatchObject({
    code: 'protocol_unsupported',
  });
});

test('refuses a reply that breaks its schema', async () => {
  await expect(startScriptedSession({ ...TOOL_INFO, windowSize: 0 })).rejects.toMatchObject({
    code: 'tool_reply_invalid',
  });
});

test('keeps no more requests in flight than the advertised window', async () => {
  const { client, getSentBodies } = await startScriptedSession();

  [1, 2, 3, 4, 5].forEach(slot => client.sendRequest('read_pset', { slot }));

  expect((await getSentBodies()).map(body => body.slot)).toEqual([1, 2, 3]);
});

test('sends one more request for each reply', async () => {
  const { client, sendFrame, getSentBodies } = await startScriptedSession();
  [1, 2, 3, 4, 5].forEach(slot => client.sendRequest('read_pset', { slot }));
  await getSentBodies();

  sendFrame(2, { toolPset: null });

  expect((await getSentBodies()).map(body => body.slot)).toEqual([1, 2, 3, 4]);
});

test('sends one write at a time, with the expected serial', async () => {
  const { client, getSentBodies } = await startScriptedSession();

  void client.sendWrite('unlock', {});
  void client.sendWrite('factory_reset', {});

  expect(await getSentBodies()).toEqual([{ command: 'unlock', expectedSerial: '24F01873' }]);
});

test.each([
  [19_999, 1],
  [20_000, 2],
])('after %i ms verify_firmware has had %i attempts', async (elapsedMs, attemptCount) => {
  const { client, getSentBodies } = await startScriptedSession();

  void client.sendWrite('verify_firmware', {});

  expect(await getSentBodies(elapsedMs)).toHaveLength(attemptCount);
});

test('ignores an unknown event', async () => {
  const { client, sendFrame } = await startScriptedSession();
  const onResult = jest.fn();
  client.onResult(onResult);

  sendFrame(0, { event: 'temperature', celsius: 40 }, 'event');

  expect(onResult).not.toHaveBeenCalled();
});

test('reports the result of each rundown', async () => {
  const { client, tool } = await connectTool();
  const onResult = jest.fn();
  client.onResult(onResult);

  const result = tool.runRundown();
  await jest.advanceTimersByTimeAsync(0);

  expect(onResult.mock.calls).toEqual([[result]]);
});

test('reads the whole state of a tool', async () => {
  const { client, tool } = await connectTool();
  tool.setClockOffsetMs(90_000);

  expect(await client.readToolState()).toMatchObject({
    info: { serial: '24F01873', model: 'CT-18P', firmwareVersion: '2.4.1' },
    status: { activeSlot: 1, batteryPercent: 82, cycleCount: 0, oldestCycleNumber: 1 },
    calibration: { calibrationFactor: 1 },
    setup: { toolName: 'Door line 3' },
    wifi: null,
    psets: [{ slot: 1, pset: { name: 'Latch M6', torqueTarget: 8 } }],
    clockOffsetMs: 90_000,
  });
});
