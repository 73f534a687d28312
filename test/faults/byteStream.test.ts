import { createProgrammedTool } from '@test/fixtures/psets';
import { advanceUntilSettled } from '@test/support/firmware';
import { getToolState, startConnectedServices } from '@test/support/services';

/** Inside the reply that holds the Pset of slot 2. */
const LOSS_OFFSET = 1000;

async function backUpWithLostBytes(byteCount: number) {
  const { phone, services, tool } = await startConnectedServices(createProgrammedTool());
  tool.receivedRequests.length = 0;
  phone.usb.faults.dropBytes(LOSS_OFFSET, byteCount);
  await advanceUntilSettled(services.backupService.backUpTool('24F01873', 'Night shift'));
  return { services, tool };
}

test.each([1, 64])(
  'report 1: stores a complete backup after %i bytes are lost',
  async byteCount => {
    const { services, tool } = await backUpWithLostBytes(byteCount);

    const backups = await services.backupService.listBackups();

    expect(backups.map(backup => backup.payload)).toEqual([tool.getConfiguration()]);
  },
);

test.each([1, 64])('report 1: requests a Pset again whose reply lost %i bytes', async byteCount => {
  const { tool } = await backUpWithLostBytes(byteCount);

  const psetRequests = tool.receivedRequests.filter(request => request.command === 'read_pset');

  expect(psetRequests.slice(5)).toEqual([{ command: 'read_pset', slot: 2 }]);
});

test.each([1, 2, 3])('report 2: reads the same tool from fragments, with seed %i', async seed => {
  const { phone, services } = await startConnectedServices(createProgrammedTool());
  const unfragmentedReading = getToolState(services);
  phone.usb.faults.fragmentOutput(seed);

  expect(await services.connectionService.refreshTool('24F01873')).toEqual(unfragmentedReading);
});

test('report 2: decodes both a result and a reply that arrive in one chunk', async () => {
  const { phone, services, tool } = await startConnectedServices();
  phone.usb.faults.coalesceFrames();
  const result = tool.runRundown();

  const setup = await services.connectionService
    .getClient('24F01873')
    .sendRequest('read_setup', {});

  expect(setup.toolName).toBe('Door line 3');
  expect(services.resultService.store.getState().results).toEqual([result]);
});

test('packet-aligned write: requests of 128 consecutive lengths are answered without a retry', async () => {
  const { phone, services } = await startConnectedServices();
  const client = services.connectionService.getClient('24F01873');
  const onReply = jest.fn();
  phone.usb.faults.holdPacketAlignedWrite();

  for (let tailLength = 0; tailLength < 128; tailLength++) {
    void client.sendRequest('read_status', {}, new Uint8Array(tailLength)).then(onReply);
    await jest.advanceTimersByTimeAsync(0);

    expect(onReply).toHaveBeenCalledTimes(tailLength + 1);
  }
});
