import { CurveService } from '@/services/results/CurveService';
import { LATCH_PSET } from '@dev/simulator/samplePsets';
import { SimulatedTool } from '@dev/simulator/SimulatedTool';
import { runRundowns } from '@test/fixtures/results';
import { startConnectedServices } from '@test/support/services';

async function startWithOneResult() {
  const connection = await startConnectedServices(new SimulatedTool({ resultCapacity: 20 }));
  const curveService = new CurveService(connection.services);
  const result = connection.tool.runRundown()!;
  const { serial } = connection.tool.memory;
  return {
    ...connection,
    loadCurve: () => curveService.loadCurve(serial, result),
    async loadReferenceCurves() {
      await jest.advanceTimersByTimeAsync(0);
      return curveService.loadReferenceCurves(serial, result);
    },
  };
}

test('keeps a fetched curve for use without the tool', async () => {
  const { services, loadCurve } = await startWithOneResult();
  const fetchedCurve = await loadCurve();

  services.connectionService.disconnect();

  expect(await loadCurve()).toEqual({ ...fetchedCurve, availability: 'available' });
});

test('needs the tool for a curve that was never fetched', async () => {
  const { services, loadCurve } = await startWithOneResult();

  services.connectionService.disconnect();

  expect(await loadCurve()).toEqual({ availability: 'not_connected' });
});

test('reports a curve that the tool has overwritten', async () => {
  const { tool, loadCurve } = await startWithOneResult();

  runRundowns(tool, 20);

  expect(await loadCurve()).toEqual({ availability: 'not_on_tool' });
});

test('returns the curve although the disk is full', async () => {
  const { phone, loadCurve } = await startWithOneResult();

  phone.database.faults.isDiskFull = true;

  expect(await loadCurve()).toMatchObject({ availability: 'available' });
});

test('compares only with other OK rundowns of the same revision', async () => {
  const { tool, loadReferenceCurves } = await startWithOneResult();
  runRundowns(tool, 2);
  tool.runRundown('trigger_released');
  tool.writePsetElsewhere(1, { ...LATCH_PSET, torqueTarget: 8.2 });
  runRundowns(tool, 3);

  expect(await loadReferenceCurves()).toHaveLength(2);
});

test('compares with at most 10 rundowns', async () => {
  const { tool, loadReferenceCurves } = await startWithOneResult();
  runRundowns(tool, 15);

  expect(await loadReferenceCurves()).toHaveLength(10);
});

test('compares with the stored curves when the tool is unplugged', async () => {
  const { services, tool, loadReferenceCurves } = await startWithOneResult();
  runRundowns(tool, 3);
  await loadReferenceCurves();
  runRundowns(tool, 12);
  await jest.advanceTimersByTimeAsync(0);

  services.connectionService.disconnect();

  expect(await loadReferenceCurves()).toHaveLength(3);
});
