import { getErrorCode } from '@/domain/appError';
import { prepareRetrieval } from '@test/support/logs';

test('reports progress up to the total size of the three logs', async () => {
  const { services, runRetrieval } = await prepareRetrieval();
  const receivedByteCounts: unknown[] = [];
  services.logRetrievalService.store.subscribe(({ progress }) =>
    receivedByteCounts.push(progress?.receivedByteCount),
  );

  const { files } = await runRetrieval();

  expect(files.map(file => file.bytes)).toEqual([64, 121_910, 22]);
  expect(receivedByteCounts.slice(-4)).toEqual([114_752, 121_974, 121_996, undefined]);
});

test('keeps the screen awake only while retrieving', async () => {
  const { phone, startRetrieval } = await prepareRetrieval();

  void startRetrieval();
  await jest.advanceTimersByTimeAsync(200);
  expect(phone.isScreenKeptAwake).toBe(true);

  await jest.advanceTimersByTimeAsync(1000);
  expect(phone.isScreenKeptAwake).toBe(false);
});

test('a cancelled retrieval stores nothing', async () => {
  const { phone, services, runRetrieval, listRetrievals } = await prepareRetrieval();
  setTimeout(() => services.logRetrievalService.cancelRetrieval(), 200);

  await expect(runRetrieval()).rejects.toMatchObject({ code: 'cancelled' });

  expect(await listRetrievals()).toEqual([]);
  expect(phone.fileStore.listFilePaths()).toEqual([]);
});

test('cancelling does not wait for a tool that has stopped answering', async () => {
  const { phone, services, startRetrieval } = await prepareRetrieval();
  const outcome = startRetrieval().catch(getErrorCode);
  await jest.advanceTimersByTimeAsync(200);
  phone.usb.faults.suppressReplies();

  services.logRetrievalService.cancelRetrieval();

  expect(await outcome).toBe('cancelled');
});

test('reads at most three chunks ahead of a stalled disk', async () => {
  const { phone, tool, startRetrieval } = await prepareRetrieval();
  phone.fileStore.appendFile = async (_path, content) =>
    content.length === 0 ? undefined : new Promise(() => {});

  void startRetrieval();
  await jest.advanceTimersByTimeAsync(1000);

  // The result log's only block, and two chunks of 16 blocks.
  expect(tool.receivedRequests.filter(({ command }) => command === 'read_log')).toHaveLength(33);
});
