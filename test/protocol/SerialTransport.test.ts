import { EMPTY_TAIL } from '@/protocol/frame';
import { SerialTransport } from '@/protocol/SerialTransport';
import { attachTool } from '@test/simulator/connectTool';

import { connectScriptedPort } from './scriptedPort';

const REQUEST = { body: { command: 'read_clock' }, tail: EMPTY_TAIL };

describe('replies', () => {
  test('are matched to requests by ID, in any order', async () => {
    const { transport, sendFrame } = await connectScriptedPort();
    const replies = Promise.all([transport.send(REQUEST), transport.send(REQUEST)]);

    sendFrame(2, { time: 20 });
    sendFrame(1, { time: 10 });

    expect(await replies).toMatchObject([{ body: { time: 10 } }, { body: { time: 20 } }]);
  });

  test('a duplicate does not answer the next request', async () => {
    const { transport, sendFrame } = await connectScriptedPort();
    void transport.send(REQUEST);
    sendFrame(1, { time: 10 });
    const reply = transport.send(REQUEST);

    sendFrame(1, { time: 10 });
    sendFrame(2, { time: 20 });

    expect((await reply).body).toEqual({ time: 20 });
  });

  test('a late one answers its request and ends the retries', async () => {
    const { transport, requests, sendFrame } = await connectScriptedPort();
    const reply = transport.send(REQUEST);
    await jest.advanceTimersByTimeAsync(4000);

    sendFrame(1, { time: 10 });
    await jest.advanceTimersByTimeAsync(60_000);

    expect((await reply).body).toEqual({ time: 10 });
    expect(requests).toHaveLength(2);
  });

  test('an echo of the request is not taken for one', async () => {
    const { transport, sendFrame } = await connectScriptedPort();
    const reply = transport.send(REQUEST);

    sendFrame(1, REQUEST.body, 'request');
    sendFrame(1, { time: 10 });

    expect((await reply).body).toEqual({ time: 10 });
  });
});

describe('without a reply', () => {
  test.each([
    [2999, [1]],
    [3000, [1, 1]],
    [6000, [1, 1, 1]],
    [60_000, [1, 1, 1]],
  ])('after %i ms the request IDs sent are %j', async (elapsedMs, expectedIds) => {
    const { transport, requests } = await connectScriptedPort();
    transport.send(REQUEST).catch(() => {});

    await jest.advanceTimersByTimeAsync(elapsedMs);

    expect(requests.map(request => request.requestId)).toEqual(expectedIds);
  });

  test('the port closes with tool_not_responding after 9 s', async () => {
    const { transport, port } = await connectScriptedPort();
    const errorCode = transport.send(REQUEST).catch(error => error.code);

    await jest.advanceTimersByTimeAsync(9000);

    expect(await errorCode).toBe('tool_not_responding');
    expect(port.close).toHaveBeenCalledTimes(1);
  });
});

describe('link loss', () => {
  test('rejects a pending request and cancels its retries', async () => {
    const { transport, listener } = await connectScriptedPort();
    const reply = transport.send(REQUEST);

    listener.onClose();

    await expect(reply).rejects.toMatchObject({ code: 'tool_disconnected' });
    expect(jest.getTimerCount()).toBe(0);
  });

  test('rejects later requests without writing', async () => {
    const { transport, listener, requests } = await connectScriptedPort();

    listener.onClose();

    await expect(transport.send(REQUEST)).rejects.toMatchObject({ code: 'tool_disconnected' });
    expect(requests).toEqual([]);
  });

  test('is detected by a failed write', async () => {
    const { transport, port } = await connectScriptedPort();
    port.write.mockRejectedValue(new Error('I/O error'));

    await expect(transport.send(REQUEST)).rejects.toMatchObject({ code: 'tool_disconnected' });
  });

  test('is reported once, even if the app also closes', async () => {
    const { transport, listener } = await connectScriptedPort();
    const onClose = jest.fn();
    transport.onClose(onClose);

    listener.onClose();
    await transport.close();

    expect(onClose).toHaveBeenCalledTimes(1);
  });
});

describe('connect', () => {
  test('fails with permission_denied if the user refuses', async () => {
    const { usb, deviceName } = attachTool({}, { hasPermission: false });
    usb.faults.denyPermission(1);

    const connection = new SerialTransport(usb, deviceName).connect();

    await expect(connection).rejects.toMatchObject({ code: 'permission_denied' });
  });

  test('fails with port_open_failed if the port cannot be claimed', async () => {
    const { usb, deviceName } = attachTool();
    usb.faults.failOpen(1);

    const connection = new SerialTransport(usb, deviceName).connect();

    await expect(connection).rejects.toMatchObject({ code: 'port_open_failed' });
  });
});
