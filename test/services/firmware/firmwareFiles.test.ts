import { FakePhone } from '@test/fakes/FakePhone';
import {
  advanceUntilSettled,
  buildSmallPackage,
  listPackages,
  openPackage,
  prepareUpgrade,
} from '@test/support/firmware';
import { startServices } from '@test/support/services';

const OTHER_ORIGIN_URL = 'https://files.example.com/CT-18P_2.5.0.zip';
const samplePackage = buildSmallPackage();

async function prepareDownload() {
  const phone = await FakePhone.create();
  const services = await startServices(phone);
  await listPackages(phone, services, samplePackage);
  const [listedFirmware] = await services.catalogueService.getFirmwareListing();
  const downloadPackage = (overrides = {}) =>
    services.firmwareDownloadService.downloadPackage({ ...listedFirmware, ...overrides });
  return { phone, services, downloadPackage };
}

describe('stored packages', () => {
  test('a package that is opened twice is stored once', async () => {
    const { phone, file, getServices } = await prepareUpgrade();

    const secondFile = await openPackage(phone, getServices(), samplePackage.bytes);

    expect(secondFile).toEqual(file);
    expect(phone.fileStore.listFilePaths()).toEqual([`/documents/${file.path}`]);
  });

  test('opening a package again repairs its damaged image', async () => {
    const { phone, file, getServices } = await prepareUpgrade();
    await phone.fileStore.writeFile(`/documents/${file.path}`, 'damaged');

    await openPackage(phone, getServices(), samplePackage.bytes);

    expect(await phone.fileStore.computeSha256(`/documents/${file.path}`)).toBe(file.imageSha256);
  });

  test('a refused package leaves no file', async () => {
    const { phone, services } = await prepareDownload();
    const { bytes } = buildSmallPackage({ imageSha256: '0'.repeat(64) });

    await expect(openPackage(phone, services, bytes)).rejects.toThrow();

    expect(phone.fileStore.listFilePaths()).toEqual([]);
  });

  test('a picked file over 64 MiB is refused before it is copied', async () => {
    const { phone, services } = await prepareDownload();
    phone.pickedFile = { name: 'video.mp4', byteCount: 67_108_865, copyToCache: jest.fn() };

    await expect(services.firmwareFileService.pickPackage()).rejects.toMatchObject({
      code: 'firmware_too_large',
    });

    expect(phone.pickedFile.copyToCache).not.toHaveBeenCalled();
  });

  test('deleting a package removes its image', async () => {
    const { phone, file, getServices } = await prepareUpgrade();

    await getServices().firmwareFileService.deleteFile(file);

    expect(phone.fileStore.listFilePaths()).toEqual([]);
  });

  test('the package of an unfinished upgrade cannot be deleted', async () => {
    const { tool, file, runUpgrade, getServices } = await prepareUpgrade();
    tool.faults.detachAtOffset(5000);
    await runUpgrade();

    await expect(getServices().firmwareFileService.deleteFile(file)).rejects.toMatchObject({
      code: 'firmware_in_use',
    });
  });

  test('listed and stored packages are sorted by model, then newest first', async () => {
    const { phone, services } = await prepareDownload();
    await openPackage(phone, services, buildSmallPackage({ version: '2.10.0' }).bytes);
    await openPackage(phone, services, buildSmallPackage({ model: 'CA-60R' }).bytes);

    expect(await services.firmwareFileService.listOptions()).toMatchObject([
      { model: 'CA-60R', version: '2.5.0' },
      { model: 'CT-18P', version: '2.10.0' },
      { model: 'CT-18P', version: '2.5.0' },
    ]);
  });
});

describe('a download', () => {
  test('stores the listed package with no tool attached', async () => {
    const { services, downloadPackage } = await prepareDownload();

    await downloadPackage();

    expect(await services.firmwareFileService.listOptions()).toMatchObject([
      { file: { version: '2.5.0', source: 'cloud' } },
    ]);
  });

  test('carries the access token', async () => {
    const { phone, downloadPackage } = await prepareDownload();

    await downloadPackage();

    expect(phone.cloud.requests.at(-1)?.headers).toEqual({
      Authorization: `Bearer ${phone.secrets.get('accessToken')}`,
    });
  });

  test.each([
    ['interrupted', 'server_unreachable'],
    ['slow', 'server_unreachable'],
    ['serverError', 'server_error'],
    ['unauthorized', 'session_expired'],
    ['malformed', 'firmware_corrupt'],
  ] as const)('with the fault %s fails with %s, and keeps no file', async (fault, code) => {
    const { phone, downloadPackage } = await prepareDownload();
    phone.cloud.setFault(fault);

    await expect(advanceUntilSettled(downloadPackage())).rejects.toMatchObject({ code });

    expect(phone.fileStore.listFilePaths()).toEqual([]);
  });

  test('ends the session on a 401 from the API’s origin', async () => {
    const { phone, services, downloadPackage } = await prepareDownload();
    phone.cloud.setFault('unauthorized');

    await expect(downloadPackage()).rejects.toThrow();

    expect(services.accountService.store.getState().accessToken).toBeNull();
  });

  test('keeps the session on a 401 from another origin', async () => {
    const { phone, services, downloadPackage } = await prepareDownload();
    phone.cloud.setFault('unauthorized');

    await expect(downloadPackage({ url: OTHER_ORIGIN_URL })).rejects.toMatchObject({
      code: 'server_error',
    });

    expect(services.accountService.store.getState().accessToken).not.toBeNull();
  });

  test('sends no access token to another origin', async () => {
    const { phone, downloadPackage } = await prepareDownload();

    await expect(downloadPackage({ url: OTHER_ORIGIN_URL })).rejects.toThrow();

    expect(phone.cloud.requests.at(-1)).toEqual({ url: OTHER_ORIGIN_URL, headers: {} });
  });

  test('refuses a valid package whose SHA-256 is not the listed one', async () => {
    const { downloadPackage } = await prepareDownload();

    const download = downloadPackage({ sha256: '0'.repeat(64) });

    await expect(download).rejects.toMatchObject({ code: 'firmware_corrupt' });
  });

  test('stops when the server sends more than 64 MiB', async () => {
    const { phone, downloadPackage } = await prepareDownload();
    const { firmwareFiles, firmwareItems } = phone.cloud.server;
    firmwareFiles.set(firmwareItems[0].url, new Uint8Array(67_108_865));

    await expect(downloadPackage()).rejects.toMatchObject({ code: 'firmware_too_large' });
  });

  test('says that there is no network in airplane mode', async () => {
    const { phone, downloadPackage } = await prepareDownload();
    phone.setOnline(false);

    await expect(downloadPackage()).rejects.toMatchObject({ code: 'offline' });
  });

  test('that the app’s end cut short is discarded at the next start', async () => {
    const { phone, downloadPackage } = await prepareDownload();
    phone.cloud.latencyMs = 1000;
    void downloadPackage();
    await jest.advanceTimersByTimeAsync(1500);
    expect(phone.fileStore.listFilePaths()).toHaveLength(1);

    await startServices(phone);

    expect(phone.fileStore.listFilePaths()).toEqual([]);
  });
});
