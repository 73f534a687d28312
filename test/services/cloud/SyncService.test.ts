import { startSignedInServices } from '@test/support/cloud';

test('updates the error codes from version 7 to version 8', async () => {
  const { services } = await startSignedInServices();

  await services.syncService.syncCatalogues();

  expect(await services.catalogueService.getStatus()).toMatchObject({
    errorCodeVersion: 8,
    errorCodeCount: 68,
  });
});
