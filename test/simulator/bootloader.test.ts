import { createHash } from 'node:crypto';

import { connectTool, openSession, runUntilSettled } from './connectTool';

const BLOCK_SIZE = 1024;
const IMAGE = createImage(3000);

function createImage(length) {
  return Uint8Array.from({ length }, (_, index) => index % 251);
}

async function reconnectAfterReboot(usb) {
  await jest.advanceTimersByTimeAsync(1000);
  return (await openSession(usb)).client;
}

async function beginFirmware(client, image = IMAGE) {
  const imageSha256 = createHash('sha256').update(image).digest('hex');
  const request = { version: '2.5.0', imageLength: image.length, imageSha256 };
  return (await client.sendWrite('begin_firmware', request)).offset;
}

async function sendBlock(client, offset, image = IMAGE) {
  const block = image.subarray(offset, offset + BLOCK_SIZE);
  return (await client.sendRequest('send_block', { offset }, block)).offset;
}

async function sendImage(client, image = IMAGE) {
  let offset = await beginFirmware(client, image);
  while (offset < image.length) {
    offset = await sendBlock(client, offset, image);
  }
}

async function installImage(client, image = IMAGE) {
  await sendImage(client, image);
  await client.sendWrite('verify_firmware', {});
  await client.sendWrite('activate_firmware', {});
}

async function connectBootloader() {
  const { tool, usb, client } = await connectTool();
  await client.sendWrite('enter_bootloader', {});
  return { tool, usb, client: await reconnectAfterReboot(usb) };
}

async function connectAfterFirstBlock() {
  const connection = await connectBootloader();
  await beginFirmware(connection.client);
  await sendBlock(connection.client, 0);
  return connection;
}

describe('entering the bootloader', () => {
  test.each([49, null])('is refused at a battery level of %s', async batteryPercent => {
    const { client } = await connectTool({ batteryPercent });

    const write = client.sendWrite('enter_bootloader', {});

    await expect(write).rejects.toMatchObject({ code: 'battery_low' });
  });

  test('enumerates again with a new device name and without permission', async () => {
    const { client, usb } = await connectTool();

    await client.sendWrite('enter_bootloader', {});
    await jest.advanceTimersByTimeAsync(1000);

    expect(await usb.listDevices()).toMatchObject([
      { deviceName: '/dev/bus/usb/001/003', hasPermission: false },
    ]);
  });

  test('lasts across an unplug, with the previous version', async () => {
    const { tool, usb } = await connectBootloader();

    usb.attachTool(tool);

    const { client } = await openSession(usb);
    expect(client.info).toMatchObject({ mode: 'bootloader', firmwareVersion: '2.4.1' });
  });

  test('disables the commands of the application', async () => {
    const { client } = await connectBootloader();

    const status = client.sendRequest('read_status', {});

    await expect(status).rejects.toMatchObject({ code: 'unsupported_command' });
  });
});

describe('a transfer', () => {
  test.each([2047, 2048, 2049])('of %i bytes boots the new version', async length => {
    const { client, usb } = await connectBootloader();

    await installImage(client, createImage(length));

    const { info } = await reconnectAfterReboot(usb);
    expect(info).toMatchObject({ mode: 'application', firmwareVersion: '2.5.0' });
  });

  test.each([0, 2048])('ignores a block at %i while it expects 1024', async offset => {
    const { client } = await connectAfterFirstBlock();

    expect(await sendBlock(client, offset)).toBe(1024);
  });

  test('resumes at the stored length for the same image', async () => {
    const { client } = await connectAfterFirstBlock();

    expect(await beginFirmware(client)).toBe(1024);
  });

  test('restarts for another image', async () => {
    const { client } = await connectAfterFirstBlock();

    expect(await beginFirmware(client, createImage(2000))).toBe(0);
  });

  test('needs begin_firmware again in a new session', async () => {
    const { usb } = await connectAfterFirstBlock();
    const { client } = await openSession(usb);

    await expect(sendBlock(client, 1024)).rejects.toMatchObject({ code: 'invalid_request' });
  });

  test('cannot be activated before it is verified', async () => {
    const { client } = await connectBootloader();
    await sendImage(client);

    const write = client.sendWrite('activate_firmware', {});

    await expect(write).rejects.toMatchObject({ code: 'image_invalid' });
  });

  test('completes on a tool rebuilt from its saved memory, after a partial block', async () => {
    const { client, tool } = await connectAfterFirstBlock();
    tool.faults.acceptPartialBlock(100);
    await sendBlock(client, 1024);
    const rebuilt = await connectTool({ memory: structuredClone(tool.memory) });

    await installImage(rebuilt.client);

    expect(rebuilt.tool.receivedRequests[2]).toEqual({ command: 'send_block', offset: 1124 });
    expect(rebuilt.tool.memory.firmwareVersion).toBe('2.5.0');
  });
});

describe('transfer faults', () => {
  test('corruptStoredByte fails verification, which discards the image', async () => {
    const { client, tool } = await connectBootloader();
    tool.faults.corruptStoredByte(2999);

    await expect(installImage(client)).rejects.toMatchObject({ code: 'image_invalid' });
    expect(await beginFirmware(client)).toBe(0);
  });

  test('dropAcknowledgement causes one retry, which changes nothing', async () => {
    const { client, tool } = await connectBootloader();
    tool.faults.dropAcknowledgement(1);

    await runUntilSettled(installImage(client));

    const offsets = tool.receivedRequests.flatMap(({ offset }) => offset ?? []);
    expect(offsets).toEqual([0, 1024, 1024, 2048]);
  });

  test.each([
    ['rebootAtOffset', 'tool_disconnected'],
    ['stallAtOffset', 'tool_not_responding'],
    ['detachAtOffset', 'tool_disconnected'],
  ])('%s ends the transfer with %s', async (faultName, code) => {
    const { client, tool } = await connectBootloader();
    tool.faults[faultName](1500);

    await expect(runUntilSettled(sendImage(client))).rejects.toMatchObject({ code });
  });

  test.each([
    [true, 2048],
    [false, 0],
  ])('with keepsOffset %s the transfer resumes at %i', async (keepsOffset, expectedOffset) => {
    const { client, tool, usb } = await connectBootloader();
    tool.faults.rebootAtOffset(1500, { keepsOffset });
    await runUntilSettled(sendImage(client).catch(() => {}));

    expect(await beginFirmware(await reconnectAfterReboot(usb))).toBe(expectedOffset);
  });
});

describe('activation faults', () => {
  test.each([
    ['revertFirmware', undefined, { mode: 'application', firmwareVersion: '2.4.1' }],
    ['alterPsetOnUpgrade', 1, { configuration: { psets: [{ pset: { reverseAllowed: false } }] } }],
    ['alterCalibrationOnUpgrade', 1.05, { calibration: { calibrationFactor: 1.05 } }],
  ])('%s shows in the memory after the upgrade', async (faultName, argument, expectedMemory) => {
    const { client, tool } = await connectBootloader();
    tool.faults[faultName](argument);

    await installImage(client);

    expect(tool.memory).toMatchObject(expectedMemory);
  });

  test.each([
    ['delayBoot', 'tool'],
    ['delayEnumeration', 'usb'],
  ])('%s keeps the tool off the bus for its duration', async (faultName, owner) => {
    const connection = await connectBootloader();
    connection[owner].faults[faultName](20_000);
    await installImage(connection.client);

    await jest.advanceTimersByTimeAsync(19_999);
    expect(await connection.usb.listDevices()).toHaveLength(0);
    await jest.advanceTimersByTimeAsync(1);
    expect(await connection.usb.listDevices()).toHaveLength(1);
  });

  test('skipEnumeration leaves the tool detached', async () => {
    const { client, usb } = await connectBootloader();
    usb.faults.skipEnumeration();

    await runUntilSettled(installImage(client));

    expect(await usb.listDevices()).toEqual([]);
  });

  test('attachDifferentTool brings up another serial', async () => {
    const { client, usb } = await connectBootloader();
    const { tool: otherTool } = await connectTool({ serial: '24F01911' });
    usb.faults.attachDifferentTool(otherTool);

    await installImage(client);

    expect((await reconnectAfterReboot(usb)).info.serial).toBe('24F01911');
  });
});
