import { createBackup } from '@/domain/backup';
import { readSharedFile, writePsetFile } from '@/domain/library/sharedFile';
import type { Services } from '@/services/createServices';
import type { SharedFileService } from '@/services/SharedFileService';
import { createExternalFile } from '@dev/platform/memoryExternalFile';
import { FakePhone } from '@test/fakes/FakePhone';
import {
  createNamedPset,
  HINGE,
  LATCH,
  NIGHT_SHIFT_BACKUP,
  REVISED_HINGE,
} from '@test/fixtures/library';
import { startServices } from '@test/support/services';

const MEGABYTE = 1024 * 1024;

let phone: FakePhone;
let services: Services;
let service: SharedFileService;

beforeEach(async () => {
  phone = await FakePhone.create();
  services = await startServices(phone);
  service = services.sharedFileService;
});

function createFile(content: string | Uint8Array) {
  return createExternalFile(phone.fileStore, 'attachment.dat', content);
}

function countReadBytes() {
  const { mock } = jest.spyOn(phone.fileStore, 'readBytes');
  return () => mock.calls.reduce((total, [, , length]) => total + length, 0);
}

async function listPsetNames() {
  return (await services.virtualPsetService.listVirtualPsets()).map(({ pset }) => pset.name);
}

async function listBackupNames() {
  return (await services.backupService.listBackups()).map(({ name }) => name);
}

describe('sharing', () => {
  test('names the file after the Pset, its model and the date', async () => {
    jest.setSystemTime(new Date(2027, 0, 9, 12));

    await service.sharePsets([createNamedPset('Hinge 3/8"')]);

    expect(phone.sharedFiles).toMatchObject([
      { name: 'Hinge-3-8_CT-18P_2027-01-09.json', mimeType: 'application/json' },
    ]);
  });

  test('shares a snapshot under the name of its tool', async () => {
    await service.shareBackup(createBackup('1', null, NIGHT_SHIFT_BACKUP));

    expect(readSharedFile(phone.sharedFiles[0]!.bytes)).toEqual({
      type: 'backup',
      backup: { ...NIGHT_SHIFT_BACKUP, name: 'Door line 3' },
    });
  });
});

describe('openFile', () => {
  test.each([
    ['a valid file', writePsetFile([HINGE])],
    ['a refused file', '%PDF-1.7'],
  ])('deletes the cached copy of %s', async (_, content) => {
    await Promise.allSettled([service.openFile(createFile(content))]);

    expect(phone.fileStore.listFilePaths()).toEqual([]);
  });

  test('reads only the first bytes of a file above 5 MB, even if no size was reported', async () => {
    const getReadByteCount = countReadBytes();
    const file = { ...createFile(new Uint8Array(5 * MEGABYTE + 1)), byteCount: null };

    await expect(service.openFile(file)).rejects.toMatchObject({ code: 'file_too_large' });
    expect(getReadByteCount()).toBeLessThan(1024);
  });

  test('reads only the first bytes of an unrelated document', async () => {
    const getReadByteCount = countReadBytes();
    const file = createFile('%PDF-1.7'.padEnd(4 * MEGABYTE));

    await expect(service.openFile(file)).rejects.toMatchObject({ code: 'file_unrelated' });
    expect(getReadByteCount()).toBeLessThan(1024);
  });

  test('does not copy a file above 64 MB', async () => {
    const file = { name: 'video.mp4', byteCount: 64 * MEGABYTE + 1, copyToCache: jest.fn() };

    await expect(service.openFile(file)).rejects.toMatchObject({ code: 'file_too_large' });
    expect(file.copyToCache).not.toHaveBeenCalled();
  });

  test('hands on a zip above 5 MB with its cached copy', async () => {
    const openedFile = await service.openFile(createFile('PK\x03\x04'.padEnd(6 * MEGABYTE)));

    expect(openedFile).toEqual({ type: 'zip', cachedPath: phone.fileStore.listFilePaths()[0] });
  });

  test('reports a file that its app no longer provides', async () => {
    const file = { ...createFile(''), copyToCache: () => Promise.reject(new Error('EACCES')) };

    await expect(service.openFile(file)).rejects.toMatchObject({ code: 'file_unreadable' });
  });

  test('reports a full disk', async () => {
    phone.fileStore.freeByteCount = 0;

    await expect(service.openFile(createFile('{}'))).rejects.toMatchObject({
      code: 'storage_full',
    });
  });
});

describe('importPsets', () => {
  test('keeps the ID of a replaced Pset', async () => {
    const { id } = await services.virtualPsetService.saveVirtualPset(HINGE);

    await service.importPsets([REVISED_HINGE], 'replace');

    expect(await services.virtualPsetService.listVirtualPsets()).toMatchObject([
      { id, pset: { torqueTarget: 12.5 } },
    ]);
  });

  test('drops neither of two Psets that have the same name in one file', async () => {
    await service.importPsets([HINGE], 'replace');

    await service.importPsets([HINGE, REVISED_HINGE], 'replace');

    expect(await listPsetNames()).toEqual(['Hinge M8', 'Hinge M8']);
  });

  test('gives a kept duplicate a name that the file does not use either', async () => {
    await service.importPsets([HINGE], 'keep_both');

    await service.importPsets([HINGE, createNamedPset('Hinge M8 (2)')], 'keep_both');

    expect(await listPsetNames()).toEqual(['Hinge M8 (3)', 'Hinge M8 (2)', 'Hinge M8']);
  });

  test('saves nothing if the second Pset cannot be stored', async () => {
    await phone.database.execute(
      `CREATE TRIGGER reject_second_row BEFORE INSERT ON virtual_psets
        WHEN EXISTS (SELECT 1 FROM virtual_psets)
        BEGIN SELECT RAISE(ABORT, 'database or disk is full'); END`,
    );

    await expect(service.importPsets([HINGE, LATCH], 'keep_both')).rejects.toThrow('disk is full');
    expect(await listPsetNames()).toEqual([]);
  });
});

describe('importBackup', () => {
  const backup = { ...NIGHT_SHIFT_BACKUP, name: 'Night' };

  beforeEach(() => service.importBackup(backup, 'keep_both'));

  test('replaces the same backup, whatever its name', async () => {
    await service.importBackup({ ...backup, name: 'Renamed' }, 'replace');

    expect(await listBackupNames()).toEqual(['Renamed']);
  });

  test('keeps both copies of the same backup on request', async () => {
    await service.importBackup(backup, 'keep_both');

    expect(await listBackupNames()).toEqual(['Night (2)', 'Night']);
  });

  test('never replaces a backup of another tool that has the same name', async () => {
    await service.importBackup({ ...backup, sourceSerial: '24F01911' }, 'replace');

    expect(await listBackupNames()).toEqual(['Night (2)', 'Night']);
  });
});
