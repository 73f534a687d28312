import type { ExportService } from '@/services/ExportService';
import { getFileName } from '@dev/platform/MemoryFileStore';
import { FakePhone } from '@test/fakes/FakePhone';
import { startServices } from '@test/support/services';

let phone: FakePhone;
let exportService: ExportService;

beforeEach(async () => {
  phone = await FakePhone.create();
  ({ exportService } = await startServices(phone));
});

function shareTwoChunks() {
  return exportService.shareCsv('torques.csv', ['Pset', 'Torque'], async appendRows => {
    await appendRows([['Tür', 12.5]]);
    await appendRows([['铰链', 8]]);
  });
}

function shareNote(fileName: string) {
  return exportService.shareText(fileName, 'text/plain', 'note');
}

function listFileNames() {
  return phone.fileStore.listFilePaths().map(getFileName);
}

test('a CSV file has one byte order mark, one header and every chunk', async () => {
  await shareTwoChunks();

  expect(phone.sharedFiles).toMatchObject([
    {
      name: 'torques.csv',
      mimeType: 'text/csv',
      text: '\uFEFFPset,Torque\r\nTür,12.5\r\n铰链,8\r\n',
    },
  ]);
});

test('a CSV file has semicolons and decimal commas in German', async () => {
  phone.languageTags = ['de-DE'];

  await shareTwoChunks();

  expect(phone.sharedFiles[0]?.text).toBe('\uFEFFPset;Torque\r\nTür;12,5\r\n铰链;8\r\n');
});

test('a partial file is neither shared nor kept when the disk fills up', async () => {
  phone.fileStore.freeByteCount = 30;

  await expect(shareTwoChunks()).rejects.toThrow('ENOSPC');

  expect(phone.sharedFiles).toEqual([]);
  expect(listFileNames()).toEqual([]);
});

test('an export does not replace an earlier one of the same name', async () => {
  await shareNote('a.txt');
  await shareNote('a.txt');

  expect(listFileNames()).toEqual(['a.txt', 'a.txt']);
});

test('the first export after an app restart deletes the earlier ones', async () => {
  await shareNote('earlier.txt');
  ({ exportService } = await startServices(phone));

  await shareNote('later.txt');

  expect(listFileNames()).toEqual(['later.txt']);
});

test('a slow deletion of earlier exports does not delete a concurrent export', async () => {
  const deletePath = phone.fileStore.deletePath.bind(phone.fileStore);
  phone.fileStore.deletePath = path =>
    new Promise(resolve => setTimeout(() => resolve(deletePath(path)), 100));

  void Promise.all([shareNote('a.txt'), shareNote('b.txt')]);
  await jest.advanceTimersByTimeAsync(100);

  expect(listFileNames()).toEqual(['a.txt', 'b.txt']);
});
