import type { Services } from '@/services/createServices';
import type { FakePhone } from '@test/fakes/FakePhone';
import { createErrorCode } from '@test/fixtures/errorCodes';
import { startSignedInServices } from '@test/support/cloud';

let phone: FakePhone;
let services: Services;

beforeEach(async () => {
  ({ phone, services } = await startSignedInServices());
  phone.cloud.requests.length = 0;
});

function syncCatalogues() {
  return services.syncService.syncCatalogues();
}

function listErrorCodeQueries() {
  return phone.cloud.requests.flatMap(({ url }) => url.split('/errorcodes?')[1] ?? []);
}

function publishFirmware(url = 'firmware/a.zip') {
  phone.cloud.server.publishFirmware({ model: 'CT-18P', version: '2.5.0', url }, new Uint8Array());
}

async function readStoredCatalogues() {
  return {
    status: await services.catalogueService.getStatus(),
    errorCodes: await phone.database.execute('SELECT * FROM error_codes'),
    versions: await phone.database.execute('SELECT * FROM error_code_versions'),
  };
}

describe('a successful sync', () => {
  test('updates the error codes to version 8 and stores the time', async () => {
    await syncCatalogues();

    expect(await services.catalogueService.getStatus()).toMatchObject({
      errorCodeVersion: 8,
      errorCodeCount: 68,
      lastSyncAt: Date.UTC(2027, 0, 9, 13, 32),
    });
  });

  test.each([
    ['firmware/a.zip', 'https://cloud.example.com/api/firmware/a.zip'],
    ['https://files.example.com/a.zip', 'https://files.example.com/a.zip'],
  ])('lists the firmware at %s with an absolute URL', async (url, expectedUrl) => {
    publishFirmware(url);

    await syncCatalogues();

    expect(await services.catalogueService.getFirmwareListing()).toMatchObject([
      { model: 'CT-18P', version: '2.5.0', url: expectedUrl },
    ]);
  });

  test('removes withdrawn firmware from the listing', async () => {
    publishFirmware();
    await syncCatalogues();
    phone.cloud.server.firmwareItems = [];

    await syncCatalogues();

    expect(await services.catalogueService.getFirmwareListing()).toEqual([]);
  });

  test('runs once for two simultaneous calls', async () => {
    await Promise.all([syncCatalogues(), syncCatalogues()]);

    expect(listErrorCodeQueries()).toEqual(['since=7&lang=en']);
  });
});

describe('languages', () => {
  test('fetches English too, each language from its own version', async () => {
    await syncCatalogues();
    phone.languageTags = ['de'];

    await syncCatalogues();

    expect(listErrorCodeQueries().slice(1)).toEqual(['since=8&lang=en', 'since=7&lang=de']);
  });

  test('switching language after a sync loses no codes', async () => {
    phone.languageTags = ['de'];

    await syncCatalogues();

    expect(await services.catalogueService.listErrorCodes('fr')).toHaveLength(68);
  });

  test.each([
    ['a synced translation is used', 'de', 'E015', 'de'],
    ['an unchanged bundled translation is used', 'fr', 'E012', 'fr'],
    ['an outdated translation falls back to English', 'fr', 'E015', 'en'],
    ['a missing translation falls back to English', 'fr', 'E027', 'en'],
  ] as const)('%s', async (_title, language, code, lang) => {
    phone.languageTags = ['de'];

    await syncCatalogues();

    expect(await services.catalogueService.findErrorCode(language, code)).toMatchObject({ lang });
  });
});

describe("a server version below the app's", () => {
  beforeEach(async () => {
    phone.languageTags = ['de'];
    await syncCatalogues();
    phone.languageTags = ['en'];
    phone.cloud.server.restoreVersion(7);
    await syncCatalogues();
  });

  test('triggers a full fetch', async () => {
    expect(listErrorCodeQueries().slice(2)).toEqual(['since=8&lang=en', 'since=0&lang=en']);
  });

  test('deletes no code', async () => {
    expect(await services.catalogueService.getStatus()).toMatchObject({
      errorCodeVersion: 7,
      errorCodeCount: 68,
    });
  });

  test('stops showing a translation of the withdrawn version', async () => {
    expect(await services.catalogueService.findErrorCode('de', 'E015')).toMatchObject({
      lang: 'en',
      sourceVersion: 7,
    });
  });

  test('makes the next sync of another language a full fetch', async () => {
    phone.languageTags = ['de'];

    await syncCatalogues();

    expect(listErrorCodeQueries().at(-1)).toBe('since=0&lang=de');
  });
});

test('a server with an empty catalogue removes no bundled translation', async () => {
  phone.cloud.server.restoreVersion(0);

  await syncCatalogues();

  expect(await services.catalogueService.findErrorCode('de', 'E015')).toMatchObject({ lang: 'de' });
});

describe('a failed sync changes nothing', () => {
  test.each([
    ['offline', '', 'server_unreachable'],
    ['slow', '/firmware', 'server_unreachable'],
    ['serverError', '/firmware', 'server_error'],
    ['serverError', 'lang=de', 'server_error'],
    ['malformed', '/errorcodes', 'server_reply_invalid'],
    ['unauthorized', '', 'session_expired'],
    ['rateLimited', '', 'rate_limited'],
  ] as const)('with the fault %s on "%s"', async (fault, urlPart, expectedErrorCode) => {
    phone.languageTags = ['de'];
    publishFirmware();
    const initialCatalogues = await readStoredCatalogues();
    phone.cloud.setFault(fault, urlPart);

    await Promise.all([syncCatalogues(), jest.advanceTimersByTimeAsync(10_000)]);

    expect(services.syncService.store.getState().errorCode).toBe(expectedErrorCode);
    expect(await readStoredCatalogues()).toEqual(initialCatalogues);
  });

  test('when one entry is invalid', async () => {
    phone.cloud.server.publishErrorCodes([createErrorCode({ remedy: '' })]);
    const initialCatalogues = await readStoredCatalogues();

    expect(await syncCatalogues()).toBe(false);
    expect(await readStoredCatalogues()).toEqual(initialCatalogues);
  });

  test('when its last database statement fails', async () => {
    publishFirmware();
    const initialCatalogues = await readStoredCatalogues();
    phone.database.faults.failingPattern = /SET lastSyncAt/;

    expect(await syncCatalogues()).toBe(false);
    expect(await readStoredCatalogues()).toEqual(initialCatalogues);
  });
});

describe('a change notice', () => {
  test('starts no sync', async () => {
    phone.cloud.server.publishErrorCodes([createErrorCode()]);
    await jest.advanceTimersByTimeAsync(60_000);

    expect(phone.cloud.requests).toEqual([]);
  });

  test('remains after a failed sync', async () => {
    publishFirmware();
    phone.cloud.setFault('serverError');

    await syncCatalogues();

    expect(services.syncService.store.getState().noticeCount).toBe(1);
  });

  test('remains if it arrives during a sync', async () => {
    phone.cloud.latencyMs = 1000;
    setTimeout(publishFirmware, 500);

    await Promise.all([syncCatalogues(), jest.advanceTimersByTimeAsync(1000)]);

    expect(services.syncService.store.getState().noticeCount).toBe(1);
  });
});
