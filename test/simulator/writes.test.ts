import { FACTORY_CONFIGURATION } from '@/domain/configuration';
import { HINGE_PSET, LATCH_PSET, SEAL_PLATE_PSET } from '@dev/simulator/samplePsets';

import { connectTool } from './connectTool';

const SETUP = { ...FACTORY_CONFIGURATION.setup, toolName: 'Spare' };
const WIFI = {
  wifiSsid: 'Plant',
  wifiSecurity: 'wpa2',
  ipMode: 'dhcp',
  ipAddress: null,
  subnetMask: null,
  gateway: null,
};
const HINGE_WRITE = { slot: 2, pset: HINGE_PSET, expectedRevision: null };

async function readRevision(client, slot) {
  return (await client.sendRequest('read_pset', { slot })).toolPset.revision;
}

describe('guards', () => {
  const calibration = { expectedFactor: 1, calibrationFactor: 1.02, calibratedAt: 0 };

  test.each([
    ['write_pset', { ...HINGE_WRITE, slot: 1 }, 'revision_mismatch'],
    ['clear_slot', { slot: 1, expectedRevision: 'outdated' }, 'revision_mismatch'],
    ['set_active_slot', { slot: 2, expectedRevision: 'cleared' }, 'revision_mismatch'],
    ['write_calibration', { ...calibration, expectedFactor: 1.01 }, 'revision_mismatch'],
    ['write_calibration', { ...calibration, calibrationFactor: 1.2 }, 'invalid_request'],
    ['write_wifi', { settings: WIFI, password: null }, 'invalid_request'],
    ['verify_firmware', {}, 'unsupported_command'],
  ])('%s with an unmet precondition changes nothing (%#)', async (command, request, code) => {
    const { client, tool } = await connectTool();
    const previousMemory = JSON.stringify(tool.memory);

    await expect(client.sendWrite(command, request)).rejects.toMatchObject({ code });
    expect(JSON.stringify(tool.memory)).toBe(previousMemory);
  });

  test.each([
    ['a torque above the rated maximum', { ...HINGE_PSET, torqueMax: 18.01 }],
    ['a minimum above the target', { ...HINGE_PSET, torqueMin: 12.5 }],
    ['a speed above the range', { ...HINGE_PSET, speedRpm: 1001 }],
    ['a final delay', { ...SEAL_PLATE_PSET, steps: SEAL_PLATE_PSET.steps.slice(0, 2) }],
    ['a single step', { ...SEAL_PLATE_PSET, steps: SEAL_PLATE_PSET.steps.slice(0, 1) }],
  ])('a Pset with %s is invalid', async (_, pset) => {
    const { client } = await connectTool();

    const write = client.sendWrite('write_pset', { ...HINGE_WRITE, pset });

    await expect(write).rejects.toMatchObject({ code: 'invalid_request' });
  });

  test('the active slot cannot be cleared', async () => {
    const { client } = await connectTool();
    const expectedRevision = await readRevision(client, 1);

    const write = client.sendWrite('clear_slot', { slot: 1, expectedRevision });

    await expect(write).rejects.toMatchObject({ code: 'invalid_request' });
  });

  test('a tool without a radio does not support Wi-Fi', async () => {
    const { client } = await connectTool({ model: 'CT-08P' });

    const write = client.sendWrite('write_wifi', { settings: WIFI, password: 'passphrase' });

    await expect(write).rejects.toMatchObject({ code: 'unsupported_command' });
  });
});

describe('writes', () => {
  test('the next rundown follows a Pset that was written and set active', async () => {
    const { client, tool } = await connectTool();
    await client.sendWrite('write_pset', HINGE_WRITE);
    const expectedRevision = await readRevision(client, 2);

    await client.sendWrite('set_active_slot', { slot: 2, expectedRevision });

    expect(tool.runRundown()).toMatchObject({
      psetSlot: 2,
      psetRevision: expectedRevision,
      limits: { torqueTarget: 12 },
    });
  });

  test('clear_slot empties a slot', async () => {
    const { client } = await connectTool();
    await client.sendWrite('write_pset', HINGE_WRITE);
    const expectedRevision = await readRevision(client, 2);

    await client.sendWrite('clear_slot', { slot: 2, expectedRevision });

    expect(await client.sendRequest('read_pset', { slot: 2 })).toEqual({ toolPset: null });
  });

  test.each([
    [{ name: 'Renamed', mode: 'industrial', units: 'ftlb' }, true],
    [{ torqueTarget: 8.01 }, false],
  ])('after changing %j, the revision is unchanged: %s', async (changes, isUnchanged) => {
    const { client, tool } = await connectTool();
    const previousRevision = await readRevision(client, 1);

    tool.writePsetElsewhere(1, { ...LATCH_PSET, ...changes });

    expect((await readRevision(client, 1)) === previousRevision).toBe(isUnchanged);
  });

  test('an edit from another phone raises the configuration revision', async () => {
    const { client, tool } = await connectTool();

    tool.configureElsewhere({ setup: SETUP });

    expect((await client.sendRequest('read_status', {})).configurationRevision).toBe(2);
  });

  test('Wi-Fi reads back with a new revision and without its password', async () => {
    const { client } = await connectTool();

    await client.sendWrite('write_wifi', { settings: WIFI, password: 'passphrase' });

    expect(await client.sendRequest('read_wifi', {})).toEqual({ wifi: WIFI, wifiRevision: 1 });
  });

  test('the clock keeps running from the time that was set', async () => {
    const { client } = await connectTool();

    await client.sendWrite('set_clock', { time: 1000 });
    jest.advanceTimersByTime(500);

    expect(await client.sendRequest('read_clock', {})).toEqual({ time: 1500 });
  });

  test('a service is recorded at the current cycle count', async () => {
    const { client, tool } = await connectTool();
    tool.runRundown();

    await client.sendWrite('record_service', { at: 1000 });

    expect(tool.memory.lastService).toEqual({ at: 1000, cycleCount: 1 });
  });

  test('a factory reset clears the configuration and keeps calibration and counters', async () => {
    const { client, tool } = await connectTool({
      configuration: { wifi: WIFI },
      calibration: { calibrationFactor: 1.02 },
    });
    tool.runRundown();

    await client.sendWrite('factory_reset', {});

    expect(tool.getConfiguration()).toEqual(FACTORY_CONFIGURATION);
    expect(tool.memory).toMatchObject({ calibration: { calibrationFactor: 1.02 }, cycleCount: 1 });
  });
});

describe('restore', () => {
  const commit = {
    restoreId: 'restore',
    expectedConfigurationRevision: 1,
    stagedSlots: [2, 10],
    activeSlot: 10,
    setup: SETUP,
    wifi: null,
  };

  async function stageRestore() {
    const { client, tool } = await connectTool({ configuration: { wifi: WIFI } });
    await client.sendWrite('begin_restore', { restoreId: 'restore' });
    await client.sendRequest('stage_pset', { restoreId: 'restore', slot: 10, pset: HINGE_PSET });
    await client.sendRequest('stage_pset', { restoreId: 'restore', slot: 2, pset: LATCH_PSET });
    return { client, tool };
  }

  test('staging changes no slot', async () => {
    const { tool } = await stageRestore();

    expect(tool.getConfiguration().psets).toEqual([{ slot: 1, pset: LATCH_PSET }]);
  });

  test('the commit replaces all slots, the active slot and setup, and keeps Wi-Fi', async () => {
    const { client, tool } = await stageRestore();

    await client.sendWrite('commit_restore', commit);

    expect(tool.getConfiguration()).toEqual({
      setup: SETUP,
      wifi: WIFI,
      activeSlot: 10,
      psets: [
        { slot: 2, pset: LATCH_PSET },
        { slot: 10, pset: HINGE_PSET },
      ],
    });
  });

  test.each([
    [{ restoreId: 'another' }, 'invalid_request'],
    [{ stagedSlots: [2, 3, 10] }, 'invalid_request'],
    [{ activeSlot: 1 }, 'invalid_request'],
    [{ expectedConfigurationRevision: 0 }, 'revision_mismatch'],
  ])('a commit with %j is rejected with %s', async (changes, code) => {
    const { client, tool } = await stageRestore();

    const write = client.sendWrite('commit_restore', { ...commit, ...changes });

    await expect(write).rejects.toMatchObject({ code });
    expect(tool.getConfiguration().psets).toEqual([{ slot: 1, pset: LATCH_PSET }]);
  });

  test('beginning again empties the staging area', async () => {
    const { client } = await stageRestore();
    await client.sendWrite('begin_restore', { restoreId: 'restore' });

    const write = client.sendWrite('commit_restore', commit);

    await expect(write).rejects.toMatchObject({ code: 'invalid_request' });
  });
});

describe('storeDifferentValue', () => {
  test('acknowledges a write but stores another value', async () => {
    const { client, tool } = await connectTool();
    tool.faults.storeDifferentValue();

    await client.sendWrite('write_pset', HINGE_WRITE);

    expect(tool.findPset(2)).toEqual({ ...HINGE_PSET, reverseAllowed: false });
  });

  test('affects one write only', async () => {
    const { client, tool } = await connectTool();
    tool.faults.storeDifferentValue();
    await client.sendWrite('write_setup', { setup: SETUP });

    await client.sendWrite('write_setup', { setup: SETUP });

    expect(tool.getConfiguration().setup).toEqual(SETUP);
  });
});
