import { saveBundledVersion } from '@/database/catalogueStateRepository';
import { saveErrorCodes } from '@/database/errorCodeRepository';
import type { Language } from '@/domain/language';
import { getBundledErrorCodes } from '@/services/cloud/importBundledErrorCodes';
import { TOOL_ERROR_CODES } from '@dev/simulator/errorCodes';
import { createErrorCode } from '@test/fixtures/errorCodes';
import { startSignedInServices } from '@test/support/cloud';
import { startServices } from '@test/support/services';

function listCodesAndSeverities(language: Language) {
  return getBundledErrorCodes(language).codes.map(({ code, severity }) => `${code} ${severity}`);
}

test.each(['en', 'de', 'es', 'fr', 'zh'] as const)('bundles version 7 in %s', language => {
  expect(getBundledErrorCodes(language).version).toBe(7);
});

test.each(['de', 'es', 'fr', 'zh'] as const)(
  '%s has the same codes and severities as English',
  language => {
    expect(listCodesAndSeverities(language)).toEqual(listCodesAndSeverities('en'));
  },
);

test('the simulator raises only bundled codes', () => {
  const bundledCodes = getBundledErrorCodes('en').codes.map(errorCode => errorCode.code);

  expect(Object.values(TOOL_ERROR_CODES).filter(code => !bundledCodes.includes(code))).toEqual([]);
});

test('an app update replaces older stored text', async () => {
  const { phone } = await startSignedInServices();
  const codes = [createErrorCode({ code: 'E015', sourceVersion: 6 })];
  await saveErrorCodes(phone.database, 'en', { version: 6, codes });
  await saveBundledVersion(phone.database, 6);

  const { catalogueService } = await startServices(phone);

  expect(await catalogueService.findErrorCode('en', 'E015')).toMatchObject({
    title: 'Motor running hot',
    sourceVersion: 7,
  });
});

test('an app update keeps newer synced text', async () => {
  const { phone, services } = await startSignedInServices();
  await services.syncService.syncCatalogues();
  await saveBundledVersion(phone.database, 6);

  const { catalogueService } = await startServices(phone);

  expect(await catalogueService.findErrorCode('en', 'E015')).toMatchObject({ sourceVersion: 8 });
});
