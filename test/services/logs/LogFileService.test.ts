import type { LogEntry } from '@/domain/logs/logEntry';
import { prepareRetrieval } from '@test/support/logs';

test('pages return every entry once, newest first', async () => {
  const { services, runRetrieval } = await prepareRetrieval();
  const eventFile = (await runRetrieval()).files[1]!;
  const entries: LogEntry[] = [];

  let endOffset: number | null = eventFile.bytes;
  while (endOffset !== null) {
    const page = await services.logFileService.readPage(eventFile, endOffset);
    entries.push(...page.entries);
    endOffset = page.nextEndOffset;
  }

  expect(entries).toMatchObject(
    Array.from({ length: 3000 }, (_, index) => ({ event: { value: 3000 - index } })),
  );
});

test('lists the newest retrieval first', async () => {
  const { runRetrieval, listRetrievals } = await prepareRetrieval();
  const olderRetrieval = await runRetrieval();
  const newerRetrieval = await runRetrieval();

  expect(await listRetrievals()).toEqual([newerRetrieval, olderRetrieval]);
});

test('lists no retrieval of another tool', async () => {
  const { services, runRetrieval } = await prepareRetrieval();
  await runRetrieval();

  expect(await services.logFileService.listRetrievals('99Z99999')).toEqual([]);
});

test('deleting a retrieval removes only its own files', async () => {
  const { phone, services, runRetrieval } = await prepareRetrieval();
  await runRetrieval();
  const keptPaths = phone.fileStore.listFilePaths();
  const { id } = await runRetrieval();

  await services.logFileService.deleteRetrieval(id);

  expect(phone.fileStore.listFilePaths()).toEqual(keptPaths);
});
