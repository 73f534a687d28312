// The tool's results are fetched newest first, which takes seconds on the benchmark link.
import { getPeriodBounds } from '@/domain/period';
import { createScenario } from '@dev/simulator/scenarios';
import { SimulatedTool } from '@dev/simulator/SimulatedTool';
import { BENCHMARK_LINK, SimulatedUsb } from '@dev/simulator/SimulatedUsb';
import { FakePhone } from '@test/fakes/FakePhone';
import { runRundowns } from '@test/fixtures/results';
import { connectAttachedTool, startServices } from '@test/support/services';

const TOOL_SERIAL = '24F01873';

async function connectAndFetch(tool: SimulatedTool, durationMs: number) {
  const phone = await FakePhone.create(new SimulatedUsb(BENCHMARK_LINK));
  phone.usb.attachTool(tool);
  const services = await startServices(phone);
  void connectAttachedTool(phone, services);
  await jest.advanceTimersByTimeAsync(durationMs);
  return { phone, services };
}

function startFetching300Results() {
  return connectAndFetch(runRundowns(new SimulatedTool(), 300), 300);
}

describe('while missed results are being fetched', () => {
  test('the progress is published', async () => {
    const { services } = await startFetching300Results();

    expect(services.resultService.store.getState().fetchProgress?.totalCount).toBe(300);
  });

  test('today has no counts', async () => {
    const { services } = await startFetching300Results();

    expect((await services.statisticsService.loadHealth(TOOL_SERIAL)).today).toBeNull();
  });

  test('a finding names no first day', async () => {
    const { memory } = createScenario('default').tools[0];
    const { services } = await connectAndFetch(new SimulatedTool({ memory }), 8000);

    expect((await services.statisticsService.loadHealth(TOOL_SERIAL)).findings).toMatchObject([
      { revision: { psetSlot: 2 }, onsetAt: null, beforeOnset: null, meanShift: null },
    ]);
  });

  test('an export waits for all of them', async () => {
    const { phone, services } = await startFetching300Results();

    void services.resultService.exportResults({ toolSerial: TOOL_SERIAL }, 'Results', [
      { header: 'Rundown', getCell: result => result.cycleNumber },
    ]);
    await jest.advanceTimersByTimeAsync(2000);

    expect(phone.sharedFiles[0].text.trim().split('\r\n').slice(1)).toHaveLength(300);
  });

  test('a summary waits for all of them', async () => {
    const { phone, services } = await startFetching300Results();
    const scope = { toolSerial: TOOL_SERIAL, ...getPeriodBounds('today', Date.now()) };

    void services.statisticsService.exportSummary({ scope }, 'Statistics', [
      { header: 'Cycles', getCell: row => row.revision.cycleCount },
      { header: 'n', getCell: row => row.torque.sample.sampleCount },
    ]);
    await jest.advanceTimersByTimeAsync(2000);

    expect(phone.sharedFiles[0].text.trim()).toBe('Cycles,n\r\n300,300');
  });
});
