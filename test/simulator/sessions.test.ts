import { HINGE_PSET } from '@dev/simulator/samplePsets';

import { attachTool, openRawPort } from './connectTool';

describe('request IDs and sessions', () => {
  const write = {
    command: 'write_pset',
    slot: 2,
    pset: HINGE_PSET,
    expectedRevision: null,
    expectedSerial: '24F01873',
  };

  async function openToolPort() {
    const attachment = attachTool();
    return { ...attachment, ...(await openRawPort(attachment)) };
  }

  test('a repeated write is answered again but executed once', async () => {
    const { tool, sendRequest } = await openToolPort();
    await sendRequest(5, write);

    expect(await sendRequest(5, write)).toMatchObject({ type: 'response' });
    expect(tool.memory.eventLog).toMatchObject([{ event: 'pset_written', value: 2 }]);
  });

  test('a repeated write that was rejected is rejected again', async () => {
    const { tool, sendRequest } = await openToolPort();
    tool.setTriggerHeld(true);
    await sendRequest(5, write);
    tool.setTriggerHeld(false);

    expect((await sendRequest(5, write)).body.code).toBe('tool_busy');
  });

  test('a write with a lower ID is stale', async () => {
    const { sendRequest } = await openToolPort();
    await sendRequest(5, write);

    expect((await sendRequest(4, { ...write, slot: 3 })).body.code).toBe('stale_request');
  });

  test('a stale write does not displace the reply to the last write', async () => {
    const { sendRequest } = await openToolPort();
    await sendRequest(5, write);
    await sendRequest(4, { ...write, slot: 3 });

    expect(await sendRequest(5, write)).toMatchObject({ type: 'response' });
  });

  test.each([
    ['second', 'response'],
    ['first', 'rejection'],
  ])('after hello with sessionId "%s" a lower write ID gets a %s', async (sessionId, type) => {
    const { sendRequest } = await openToolPort();
    await sendRequest(5, write);

    await sendRequest(1, { command: 'hello', sessionId });

    expect(await sendRequest(2, { ...write, slot: 3 })).toMatchObject({ type });
  });

  test.each([
    ['another serial', { ...write, expectedSerial: '24F01911' }, 'serial_mismatch'],
    ['slot 33', { ...write, slot: 33 }, 'invalid_request'],
    ['an unknown command', { command: 'toString' }, 'unsupported_command'],
    ['no object as its body', 7, 'unsupported_command'],
  ])('a request with %s is rejected', async (_, body, code) => {
    const { sendRequest } = await openToolPort();

    expect(await sendRequest(2, body)).toMatchObject({ type: 'rejection', body: { code } });
  });
});
