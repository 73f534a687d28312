import { encodeFrame } from '@/protocol/frame';
import { BENCHMARK_LINK } from '@dev/simulator/SimulatedUsb';

import { attachTool, connectTool, openRawPort, openSession, runUntilSettled } from './connectTool';

const READ_CLOCK = { command: 'read_clock' };

function countRequests(tool, command) {
  return tool.receivedRequests.filter(body => body.command === command).length;
}

/** Returns the fake time that `promise` takes to resolve. */
function getSimulatedDurationMs(promise) {
  const startTime = Date.now();
  return runUntilSettled(promise.then(() => Date.now() - startTime));
}

describe('the benchmark link', () => {
  test('takes two latencies and the transfer time for a round trip', async () => {
    const { client } = await connectTool({}, BENCHMARK_LINK);

    expect(await getSimulatedDurationMs(client.sendRequest('read_clock', {}))).toBe(17);
  });

  test('carries a full window of chunks at its rate', async () => {
    const { client, tool } = await connectTool({}, BENCHMARK_LINK);
    Array.from({ length: 30 }, () => tool.runRundown());
    await runUntilSettled(client.sendRequest('open_log', { kind: 'result' }));

    const chunks = Array.from({ length: 100 }, () =>
      client.readBytes('read_log', { kind: 'result', offset: 0 }),
    );

    // 100 frames of 1,039 bytes take 416 ms at 250 kB/s, after one round trip.
    expect(await getSimulatedDurationMs(Promise.all(chunks))).toBe(432);
  });
});

describe('byte stream faults', () => {
  test.each([1, 64])('dropBytes of %i costs one retry', async byteCount => {
    const { client, tool, usb } = await connectTool();
    usb.faults.dropBytes(20, byteCount);

    await runUntilSettled(client.sendRequest('read_status', {}));

    expect(countRequests(tool, 'read_status')).toBe(2);
  });

  test('fragmentOutput splits a reply into chunks that decode to it', async () => {
    const attachment = attachTool();
    attachment.usb.faults.fragmentOutput(1);

    const { chunks, frames } = await openRawPort(attachment);

    expect(chunks.length).toBeGreaterThan(5);
    expect(frames).toMatchObject([{ body: { serial: '24F01873' } }]);
  });

  test('coalesceFrames joins a result event and the next reply', async () => {
    const attachment = attachTool();
    const { chunks, frames, sendRequest } = await openRawPort(attachment);
    attachment.usb.faults.coalesceFrames();

    attachment.tool.runRundown();
    await sendRequest(2, READ_CLOCK);

    expect(frames.map(({ type }) => type)).toEqual(['response', 'event', 'response']);
    expect(chunks).toHaveLength(2);
  });

  test('suppressReplies leaves three attempts unanswered', async () => {
    const { tool, usb } = attachTool();
    usb.faults.suppressReplies();

    await expect(openSession(usb)).rejects.toMatchObject({ code: 'tool_not_responding' });
    expect(countRequests(tool, 'hello')).toBe(3);
  });

  test.each([
    [64, 0],
    [65, 1],
  ])('under holdPacketAlignedWrite, %i bytes deliver %i requests', async (length, count) => {
    const attachment = attachTool();
    const { port } = await openRawPort(attachment);
    attachment.usb.faults.holdPacketAlignedWrite();
    const frame = { type: 'request', requestId: 2, body: READ_CLOCK, tail: new Uint8Array(27) };

    await runUntilSettled(port.write(encodeFrame(frame).slice(0, length)));

    expect(countRequests(attachment.tool, 'read_clock')).toBe(count);
  });

  test.each([
    [{ dropRate: 1 }, 0, 0],
    [{ corruptRate: 1 }, 0, 0],
    [{ duplicateRate: 1 }, 0, 4],
    [{ lateRate: 1 }, 7999, 0],
    [{ lateRate: 1 }, 8000, 1],
  ])('with %j each way, after %i ms there are %i replies', async (rates, elapsedMs, replyCount) => {
    const attachment = attachTool();
    const { frames, sendRequest } = await openRawPort(attachment);
    attachment.usb.faults.injectFrameFaults({ seed: 1, ...rates });

    await sendRequest(2, READ_CLOCK);
    await jest.advanceTimersByTimeAsync(elapsedMs);

    expect(frames.filter(({ requestId }) => requestId === 2)).toHaveLength(replyCount);
  });

  test('each write is executed once over an unreliable link', async () => {
    const { client, tool, usb } = await connectTool();
    const rates = { dropRate: 0.02, corruptRate: 0.02, duplicateRate: 0.2, lateRate: 0.1 };
    usb.faults.injectFrameFaults({ seed: 1, ...rates });

    const writes = Array.from({ length: 100 }, () => client.sendWrite('unlock', {}));
    await runUntilSettled(Promise.all(writes));

    expect(tool.receivedWrites.length).toBeGreaterThan(100);
    expect(tool.memory.eventLog).toHaveLength(100);
  });

  test('limitReceiveBuffers discards nothing within the advertised window', async () => {
    const { tool, usb } = attachTool();
    tool.faults.limitReceiveBuffers(2);
    const { client } = await openSession(usb);

    await client.readToolState();

    expect(tool.faults.discardedRequestCount).toBe(0);
  });

  test('limitReceiveBuffers discards requests beyond the buffer count', async () => {
    const { client, tool } = await connectTool();
    tool.faults.limitReceiveBuffers(2);

    await runUntilSettled(Promise.all([1, 2, 3].map(() => client.sendRequest('read_clock', {}))));

    expect(tool.faults.discardedRequestCount).toBe(1);
  });
});

describe('detach faults', () => {
  test('failRead closes the port and leaves the device listed', async () => {
    const attachment = attachTool();
    const { onClose } = await openRawPort(attachment);

    attachment.usb.faults.failRead();

    expect(onClose).toHaveBeenCalledTimes(1);
    expect(await attachment.usb.listDevices()).toHaveLength(1);
  });

  test.each([
    ['before', ['unlocked']],
    ['after', ['unlocked', 'factory_reset']],
  ])('detachAtRequest %s the second request executes %j', async (timing, expectedEvents) => {
    const { client, tool, usb } = await connectTool();
    usb.faults.detachAtRequest(2, timing);
    await client.sendWrite('unlock', {});

    const write = client.sendWrite('factory_reset', {});

    await expect(write).rejects.toMatchObject({ code: 'tool_disconnected' });
    expect(tool.memory.eventLog.map(({ event }) => event)).toEqual(expectedEvents);
  });

  test.each([
    ['read_error_first', ['close', 'detach']],
    ['detach_event_first', ['detach', 'close']],
  ])('detachBeforeReply with %s reports %j', async (order, expectedEvents) => {
    const { client, transport, usb } = await connectTool();
    const events = [];
    transport.onClose(() => events.push('close'));
    usb.onDevicesChanged(() => events.push('detach'));
    usb.faults.detachBeforeReply('unlock', order);

    await client.sendWrite('unlock', {}).catch(() => {});

    expect(events).toEqual(expectedEvents);
  });

  test('cycleConnection replugs, and the closed port repeats its last data', async () => {
    const attachment = attachTool();
    const { frames } = await openRawPort(attachment);

    await attachment.usb.faults.cycleConnection(3);

    expect(await attachment.usb.listDevices()).toMatchObject([
      { deviceName: '/dev/bus/usb/001/005' },
    ]);
    expect(frames.map(({ requestId }) => requestId)).toEqual([1, 1]);
  });

  test('a tool that is unplugged while it reboots stays away', async () => {
    const { client, tool, usb } = await connectTool();
    await client.sendWrite('enter_bootloader', {});
    await jest.advanceTimersByTimeAsync(500);

    usb.detachTool(tool);
    await jest.runAllTimersAsync();

    expect(await usb.listDevices()).toEqual([]);
  });
});

describe('permission and enumeration faults', () => {
  test('denyPermission denies only the given number of prompts', async () => {
    const { usb, deviceName } = attachTool({}, { hasPermission: false });
    usb.faults.denyPermission(1);

    expect(await usb.requestPermission(deviceName)).toBe(false);
    expect(await usb.requestPermission(deviceName)).toBe(true);
  });

  test('a detach during delayPermission resolves the prompt to false', async () => {
    const { tool, usb, deviceName } = attachTool({}, { hasPermission: false });
    usb.faults.delayPermission(60_000);
    const isGranted = usb.requestPermission(deviceName);

    usb.detachTool(tool);

    expect(await isGranted).toBe(false);
  });

  test('omitUsbSerialNumber lists the device without descriptor strings', async () => {
    const { usb } = attachTool();

    usb.faults.omitUsbSerialNumber();

    expect(await usb.listDevices()).toMatchObject([{ productName: null }]);
  });

  test('attachUnrelatedDevice lists another device first', async () => {
    const { usb } = attachTool();

    usb.faults.attachUnrelatedDevice();

    expect(await usb.listDevices()).toMatchObject([
      { productName: 'FT232R USB UART' },
      { productName: 'CT-18P' },
    ]);
  });
});
