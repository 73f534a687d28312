import { Buffer } from 'buffer';

import { getErrorCode } from '@/domain/appError';
import { formatLog } from '@dev/simulator/commands/formatLog';
import { prepareRetrieval } from '@test/support/logs';
import { startServices } from '@test/support/services';

test.each([1, 64])('report 1: stores complete logs after %i bytes are lost', async byteCount => {
  const { phone, tool, runRetrieval } = await prepareRetrieval();
  phone.usb.faults.dropBytes(40_000, byteCount);

  const { files } = await runRetrieval();

  const texts = files.map(({ path }) =>
    Buffer.from(phone.fileStore.readFile(`/documents/${path}`)).toString(),
  );
  expect(texts).toEqual([
    formatLog(tool.memory, 'result'),
    formatLog(tool.memory, 'event'),
    formatLog(tool.memory, 'error'),
  ]);
});

test('report 1: requests only the damaged log block again', async () => {
  const { phone, tool, runRetrieval } = await prepareRetrieval();
  phone.usb.faults.dropBytes(40_000, 1);

  await runRetrieval();

  const blocks = tool.receivedRequests
    .filter(request => request.command === 'read_log')
    .map(request => JSON.stringify(request));
  expect(blocks.length - new Set(blocks).size).toBe(1);
});

test('stores nothing if the tool is unplugged', async () => {
  const { phone, runRetrieval, listRetrievals } = await prepareRetrieval();
  phone.usb.faults.detachAtRequest(60, 'before', 'read_log');

  await expect(runRetrieval()).rejects.toMatchObject({ code: 'tool_disconnected' });

  expect(await listRetrievals()).toEqual([]);
  expect(phone.fileStore.listFilePaths()).toEqual([]);
});

test('reports a tool that stops answering', async () => {
  const { phone, runRetrieval } = await prepareRetrieval();
  setTimeout(() => phone.usb.faults.suppressReplies(), 200);

  await expect(runRetrieval()).rejects.toMatchObject({ code: 'tool_not_responding' });
});

test('stores nothing if a file differs from the tool’s SHA-256', async () => {
  const { phone, runRetrieval } = await prepareRetrieval();
  setTimeout(
    () => phone.fileStore.readFile(phone.fileStore.listFilePaths()[1]!).fill(0, 0, 1),
    200,
  );

  await expect(runRetrieval()).rejects.toMatchObject({ code: 'log_corrupt' });

  expect(phone.fileStore.listFilePaths()).toEqual([]);
});

test('a disk that fills up is reported, and keeps the earlier retrieval', async () => {
  const { phone, runRetrieval, listRetrievals } = await prepareRetrieval();
  const earlierRetrieval = await runRetrieval();
  const earlierPaths = phone.fileStore.listFilePaths();
  phone.fileStore.freeByteCount = 50_000;

  expect(await runRetrieval().catch(getErrorCode)).toBe('storage_full');

  expect(await listRetrievals()).toEqual([earlierRetrieval]);
  expect(phone.fileStore.listFilePaths()).toEqual(earlierPaths);
});

test('a full database is reported before any file is written', async () => {
  const { phone, runRetrieval } = await prepareRetrieval();
  phone.database.faults.isDiskFull = true;

  expect(await runRetrieval().catch(getErrorCode)).toBe('storage_full');

  expect(phone.fileStore.listFilePaths()).toEqual([]);
});

test('the next start discards only the retrieval during which the app was killed', async () => {
  const { phone, tool, runRetrieval, startRetrieval } = await prepareRetrieval();
  const earlierRetrieval = await runRetrieval();
  void startRetrieval();
  await jest.advanceTimersByTimeAsync(200);
  expect(phone.fileStore.listFilePaths()).toHaveLength(6);

  const { logFileService } = await startServices(phone);
  await jest.advanceTimersByTimeAsync(0);

  expect(await logFileService.listRetrievals(tool.memory.serial)).toEqual([earlierRetrieval]);
  expect(phone.fileStore.listFilePaths()).toHaveLength(3);
});
