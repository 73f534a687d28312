import type { Result, ResultFilter } from '@/domain/result';
import { FakePhone } from '@test/fakes/FakePhone';
import { createResults, storeResults } from '@test/fixtures/results';
import { startServices } from '@test/support/services';

async function startWithResults(results: Result[]) {
  const phone = await FakePhone.create();
  const { database, resultService } = await startServices(phone);
  await storeResults(database, 'A', results);
  await storeResults(database, 'B', createResults(3));

  async function exportCycleNumbers(filter: ResultFilter) {
    await resultService.exportResults(filter, 'Results', [
      { header: 'Rundown', getCell: result => result.cycleNumber },
    ]);
    return phone.sharedFiles[0]!.text.trim().split('\r\n').slice(1).map(Number);
  }
  return { resultService, exportCycleNumbers };
}

test('exports each result of the tool once, across pages', async () => {
  const { exportCycleNumbers } = await startWithResults(createResults(1000));

  expect(await exportCycleNumbers({ toolSerial: 'A' })).toEqual(
    Array.from({ length: 1000 }, (_, index) => index + 1),
  );
});

test('a period includes its start and excludes its end', async () => {
  const { exportCycleNumbers } = await startWithResults(createResults(5, index => ({ at: index })));

  expect(await exportCycleNumbers({ toolSerial: 'A', startAt: 1, endAt: 3 })).toEqual([2, 3]);
});

test('a history page continues after the previous one', async () => {
  const { resultService } = await startWithResults(createResults(52));
  const firstPage = await resultService.listHistoryPage({ toolSerial: 'A' });

  const secondPage = await resultService.listHistoryPage({ toolSerial: 'A' }, firstPage.at(-1));

  expect(secondPage).toEqual(createResults(2).reverse());
});
