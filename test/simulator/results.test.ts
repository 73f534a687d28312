import { createHash } from 'node:crypto';

import { Buffer } from 'buffer';
import { mean } from 'simple-statistics';

import { FACTORY_CONFIGURATION } from '@/domain/configuration';
import { decodeCurve } from '@/protocol/curveCodec';
import { DOOR_LINE_PSETS, HINGE_PSET } from '@dev/simulator/samplePsets';
import { SimulatedTool } from '@dev/simulator/SimulatedTool';

import { connectTool } from './connectTool';

const LOCK_ON_NOK = { setup: { ...FACTORY_CONFIGURATION.setup, lockOnNok: true } };

async function runAndReadCurve(pset, jointFault) {
  const { client, tool } = await connectTool({ configuration: { psets: [{ slot: 1, pset }] } });
  const result = tool.runRundown(jointFault);
  const tail = await client.readBytes('read_curve', { counterEpoch: 1, cycleNumber: 1 });
  return { result, samples: decodeCurve(tail) };
}

async function readLogText(client, kind) {
  await client.sendRequest('open_log', { kind });
  return Buffer.from(await client.readBytes('read_log', { kind, offset: 0 })).toString();
}

function measureDeliveredTorque(tool) {
  return mean(Array.from({ length: 500 }, () => tool.runRundown() && tool.referenceTorqueNm));
}

describe('batches', () => {
  const configuration = { psets: [{ slot: 1, pset: { ...HINGE_PSET, batchCount: 2 } }] };

  test('count OK rundowns only, and restart when complete', () => {
    const tool = new SimulatedTool({ configuration });

    const results = [undefined, 'rehit', undefined, undefined].map(fault => tool.runRundown(fault));

    expect(results.map(({ batch }) => batch.position)).toEqual([1, 1, 2, 1]);
  });

  test('restart when the active Pset is written', () => {
    const tool = new SimulatedTool({ configuration });
    tool.runRundown();

    tool.writePsetElsewhere(1, HINGE_PSET);

    expect(tool.runRundown().batch).toEqual({ position: 1, count: 6 });
  });
});

describe('the tool refuses to run', () => {
  test('without an active Pset', () => {
    const tool = new SimulatedTool({ configuration: FACTORY_CONFIGURATION });

    expect(tool.runRundown()).toBeNull();
    expect(tool.memory.errorLog).toMatchObject([{ errorCode: 'E057' }]);
  });

  test('after a NOK while lock-out is on', () => {
    const tool = new SimulatedTool({ configuration: LOCK_ON_NOK });
    tool.runRundown('seized_thread');

    expect(tool.runRundown()).toBeNull();
    expect(tool.memory.errorLog).toMatchObject([{ errorCode: 'E056' }]);
  });

  test('only until it is unlocked', async () => {
    const { client, tool } = await connectTool({ configuration: LOCK_ON_NOK });
    tool.runRundown('seized_thread');

    await client.sendWrite('unlock', {});

    expect(tool.runRundown().status).toBe('ok');
  });
});

describe('a tool that reads 3% low', () => {
  test('over-tightens by 3%', () => {
    expect(measureDeliveredTorque(new SimulatedTool({ sensorGain: 0.97 }))).toBeCloseTo(8.29, 1);
  });

  test('delivers its target after calibration against the reference', async () => {
    const { client, tool } = await connectTool({ sensorGain: 0.97 });
    const { torque } = tool.runRundown();

    await client.sendWrite('write_calibration', {
      expectedFactor: 1,
      calibrationFactor: tool.referenceTorqueNm / torque,
      calibratedAt: Date.now(),
    });

    expect(measureDeliveredTorque(tool)).toBeCloseTo(8.04, 1);
  });
});

describe('stored results', () => {
  async function connectAfterOverwrite() {
    const connection = await connectTool({ resultCapacity: 3 });
    Array.from({ length: 5 }, () => connection.tool.runRundown());
    return connection;
  }

  test('the status names the oldest one that was not overwritten', async () => {
    const { client } = await connectAfterOverwrite();

    const status = await client.sendRequest('read_status', {});

    expect(status).toMatchObject({ oldestCycleNumber: 3, cycleCount: 5 });
  });

  test('a range returns those still held', async () => {
    const { client } = await connectAfterOverwrite();

    const request = { counterEpoch: 1, firstCycleNumber: 1, count: 4 };
    const { results } = await client.sendRequest('read_results', request);

    expect(results.map(result => result.cycleNumber)).toEqual([3, 4]);
  });

  test('an overwritten curve is not found', async () => {
    const { client } = await connectAfterOverwrite();

    const curve = client.readBytes('read_curve', { counterEpoch: 1, cycleNumber: 2 });

    await expect(curve).rejects.toMatchObject({ code: 'not_found' });
  });

  test('a counter restart begins a new epoch at cycle 1', async () => {
    const { tool } = await connectAfterOverwrite();

    tool.restartCounter();

    expect(tool.runRundown()).toMatchObject({ counterEpoch: 2, cycleNumber: 1 });
  });

  test('those of an earlier epoch are not found', async () => {
    const { client, tool } = await connectAfterOverwrite();
    tool.restartCounter();

    const request = { counterEpoch: 1, firstCycleNumber: 3, count: 1 };

    await expect(client.sendRequest('read_results', request)).rejects.toMatchObject({
      code: 'not_found',
    });
  });
});

describe('curves', () => {
  test.each(DOOR_LINE_PSETS)('of $pset.name peak at the reported values', async ({ pset }) => {
    const { result, samples } = await runAndReadCurve(pset);

    expect(Math.max(...samples.map(({ torque }) => torque))).toBeCloseTo(result.torque, 1.9);
    expect(Math.abs(samples.at(-1).angle - result.angle)).toBeLessThanOrEqual(0.5);
  });

  test('pass the threshold torque at angle 0', async () => {
    const { samples } = await runAndReadCurve(HINGE_PSET);

    expect(samples.findLast(({ angle }) => angle < 0).torque).toBeLessThan(3);
    expect(samples.find(({ angle }) => angle > 0).torque).toBeGreaterThan(3);
  });

  test('return to zero torque after shut-off', async () => {
    const { samples } = await runAndReadCurve(HINGE_PSET);

    expect(samples.at(-1).torque).toBe(0);
  });

  test('have at most 2,000 samples, even after a long timeout', async () => {
    const pset = { ...HINGE_PSET, strategy: 'torque_control', timeoutSeconds: 60 };

    const { samples } = await runAndReadCurve(pset, 'stripped_thread');

    expect(samples.length).toBeLessThanOrEqual(2000);
  });
});

describe('logs', () => {
  test.each([
    [
      'result',
      'time,cycle,pset,torque_nm,angle_deg,speed_rpm,status,error_code\n' +
        '2027-01-09T13:32:00.000Z,1,1,6.84,46,50,nok_torque_low,E051\n',
    ],
    ['event', 'time,event,value\n2027-01-09T13:32:00.000Z,battery_fitted,100\n'],
    ['error', 'time,error_code,cycle\n2027-01-09T13:32:00.000Z,E051,1\n'],
  ])('the %s log is CSV with a header row', async (kind, expectedText) => {
    const { client, tool } = await connectTool();
    tool.setBatteryPercent(100);
    tool.runRundown('trigger_released');

    expect(await readLogText(client, kind)).toBe(expectedText);
  });

  test('an empty log has only its header', async () => {
    const { client } = await connectTool();

    expect(await readLogText(client, 'error')).toBe('time,error_code,cycle\n');
  });

  test('an open log keeps its length and hash while the tool runs', async () => {
    const { client, tool } = await connectTool();
    Array.from({ length: 30 }, () => tool.runRundown());
    const header = await client.sendRequest('open_log', { kind: 'result' });
    tool.runRundown();

    const chunks = await Promise.all(
      [0, 1024].map(offset => client.readBytes('read_log', { kind: 'result', offset })),
    );

    const bytes = Buffer.concat(chunks);
    const sha256 = createHash('sha256').update(bytes).digest('hex');
    expect({ byteCount: bytes.length, sha256 }).toEqual(header);
  });

  test('a log that is not open is not found', async () => {
    const { client } = await connectTool();

    const chunk = client.readBytes('read_log', { kind: 'event', offset: 0 });

    await expect(chunk).rejects.toMatchObject({ code: 'not_found' });
  });
});
