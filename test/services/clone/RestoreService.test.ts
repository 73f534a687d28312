import { FACTORY_CONFIGURATION, type WifiSettings } from '@/domain/configuration';
import { STRIKER_PSET } from '@dev/simulator/samplePsets';
import { SimulatedTool } from '@dev/simulator/SimulatedTool';
import { PLANT_WIFI } from '@test/fixtures/audit';
import { createProgrammedTool } from '@test/fixtures/psets';
import { createSpareTool, prepareRestore, restoreBackup } from '@test/support/clone';
import { getToolState, readAuditEntries } from '@test/support/services';

const STATIC_WIFI: WifiSettings = {
  ...PLANT_WIFI,
  ipMode: 'static',
  ipAddress: '10.0.0.21',
  subnetMask: '255.255.255.0',
  gateway: '10.0.0.1',
};

function createNetworkedTool() {
  return new SimulatedTool({ configuration: { wifi: STATIC_WIFI } });
}

test('clears the slots that are empty in the backup', async () => {
  const spare = createSpareTool({ configuration: { psets: [{ slot: 30, pset: STRIKER_PSET }] } });
  const { services, backup } = await prepareRestore(createProgrammedTool(), spare);

  await restoreBackup(services, backup);

  expect(spare.getConfiguration().psets.map(({ slot }) => slot)).toEqual([1, 2, 3, 4, 5]);
});

test('makes one snapshot', async () => {
  const { services, backup } = await prepareRestore(createProgrammedTool(), createSpareTool());

  await restoreBackup(services, backup);

  const snapshots = await services.snapshotService.listSnapshots('24F01911');
  expect(snapshots.map(snapshot => snapshot.payload.psets.length)).toEqual([5, 0]);
});

test('makes one audit entry', async () => {
  const { phone, services, backup } = await prepareRestore(
    createProgrammedTool(),
    createSpareTool(),
  );

  await restoreBackup(services, backup);

  expect(await readAuditEntries(phone)).toMatchObject([
    {
      action: 'restore',
      result: 'ok',
      toolSerial: '24F01911',
      detail: { backupName: 'Night shift' },
    },
  ]);
});

test('a backup from firmware 2.9.0 restores on 2.10.0', async () => {
  const source = new SimulatedTool({ firmwareVersion: '2.9.0' });
  const spare = createSpareTool({ firmwareVersion: '2.10.0' });
  const { services, backup } = await prepareRestore(source, spare);

  await restoreBackup(services, backup);

  expect(spare.getConfiguration().psets).toEqual(source.getConfiguration().psets);
});

test('a backup from firmware 2.10.0 is refused on 2.9.0 before any write', async () => {
  const source = new SimulatedTool({ firmwareVersion: '2.10.0' });
  const spare = createSpareTool({ firmwareVersion: '2.9.0' });
  const { services, backup } = await prepareRestore(source, spare);

  const restore = restoreBackup(services, backup);

  await expect(restore).rejects.toMatchObject({ code: 'incompatible_tool' });
  expect(spare.receivedWrites).toEqual([]);
});

test('does not overwrite a change that was made after the review', async () => {
  const spare = createSpareTool();
  const { services, backup } = await prepareRestore(createProgrammedTool(), spare);
  spare.writePsetElsewhere(9, STRIKER_PSET);

  const restore = restoreBackup(services, backup);

  await expect(restore).rejects.toMatchObject({ code: 'revision_mismatch' });
  expect(spare.getConfiguration().psets).toEqual([{ slot: 9, pset: STRIKER_PSET }]);
});

test('fails if the tool stores other values than it acknowledged', async () => {
  const spare = createSpareTool();
  const { services, backup } = await prepareRestore(createProgrammedTool(), spare);
  spare.faults.storeDifferentValue();

  await expect(restoreBackup(services, backup)).rejects.toMatchObject({
    code: 'read_back_mismatch',
  });
});

test('reports each staged Pset, then the read-back', async () => {
  const { services, backup } = await prepareRestore(new SimulatedTool(), createSpareTool());
  const reports: unknown[] = [];
  services.restoreService.progressStore.subscribe(progress => reports.push(progress));

  await restoreBackup(services, backup);

  expect(reports).toEqual([
    { stage: 'writing', stagedPsetCount: 0, psetCount: 1 },
    { stage: 'writing', stagedPsetCount: 1, psetCount: 1 },
    { stage: 'verifying', stagedPsetCount: 1, psetCount: 1 },
    null,
  ]);
});

describe('the tool name and static address', () => {
  const SOURCE_IDENTITY = { setup: { toolName: 'Door line 3' }, wifi: STATIC_WIFI };

  test('go back to the same serial', async () => {
    const tool = createNetworkedTool();
    const { services, backup } = await prepareRestore(tool, tool);
    await services.factoryResetService.resetTool(getToolState(services), null);

    await restoreBackup(services, backup, { isWifiIncluded: true });

    expect(tool.getConfiguration()).toMatchObject(SOURCE_IDENTITY);
  });

  test('go to a confirmed replacement', async () => {
    const spare = createSpareTool();
    const { services, backup } = await prepareRestore(createNetworkedTool(), spare);

    await restoreBackup(services, backup, { isReplacement: true, isWifiIncluded: true });

    expect(spare.getConfiguration()).toMatchObject(SOURCE_IDENTITY);
  });

  test('do not go to any other tool, which uses DHCP', async () => {
    const spare = createSpareTool();
    const { services, backup } = await prepareRestore(createNetworkedTool(), spare);

    await restoreBackup(services, backup, { isWifiIncluded: true });

    expect(spare.getConfiguration()).toMatchObject({ setup: { toolName: '' }, wifi: PLANT_WIFI });
  });

  test('do not displace the static address that another tool has', async () => {
    const wifi = { ...STATIC_WIFI, wifiSsid: 'Workshop', ipAddress: '10.0.0.22' };
    const spare = createSpareTool({ configuration: { wifi } });
    const { services, backup } = await prepareRestore(createNetworkedTool(), spare);

    await restoreBackup(services, backup, { isWifiIncluded: true });

    expect(spare.getConfiguration().wifi).toEqual({ ...STATIC_WIFI, ipAddress: '10.0.0.22' });
  });
});

describe('Wi-Fi', () => {
  test('is not restored unless it is requested', async () => {
    const spare = createSpareTool();
    const { services, backup } = await prepareRestore(createNetworkedTool(), spare);

    await restoreBackup(services, backup, { isReplacement: true });

    expect(spare.getConfiguration().wifi).toBeNull();
  });

  test('is not sent to a tool without a radio', async () => {
    const source = new SimulatedTool({
      configuration: { ...FACTORY_CONFIGURATION, wifi: PLANT_WIFI },
    });
    const spare = createSpareTool({ model: 'CT-08P' });
    const { services, backup } = await prepareRestore(source, spare);

    await restoreBackup(services, backup, { isWifiIncluded: true });

    expect(spare.receivedWrites.at(-1)).toMatchObject({ command: 'commit_restore', wifi: null });
  });

  test('is sent with the typed password', async () => {
    const spare = createSpareTool();
    const { services, backup } = await prepareRestore(createNetworkedTool(), spare);

    await restoreBackup(services, backup, { isWifiIncluded: true });

    expect(spare.memory.wifiPassword).toBe('torque-2027');
  });
});
