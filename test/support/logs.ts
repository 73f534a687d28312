import { BENCHMARK_LINK, SimulatedUsb } from '@dev/simulator/SimulatedUsb';
import { FakePhone } from '@test/fakes/FakePhone';
import { createToolWithEvents } from '@test/fixtures/logs';

import { advanceUntilSettled } from './firmware';
import { connectAttachedTool, startServices } from './services';

/** The default tool's logs take about 500 ms of fake time to arrive. */
export async function prepareRetrieval(tool = createToolWithEvents(3000)) {
  const phone = await FakePhone.create(new SimulatedUsb(BENCHMARK_LINK));
  phone.usb.attachTool(tool, { hasPermission: true });
  const services = await startServices(phone);
  await advanceUntilSettled(connectAttachedTool(phone, services));
  const startRetrieval = () => services.logRetrievalService.retrieveLogs(tool.memory.serial);
  return {
    phone,
    services,
    tool,
    startRetrieval,
    runRetrieval: () => advanceUntilSettled(startRetrieval()),
    listRetrievals: () => services.logFileService.listRetrievals(tool.memory.serial),
  };
}
