import { FakePhone } from '@test/fakes/FakePhone';
import { startServices } from '@test/support/services';

test('the screen stays on until the last lock is released', async () => {
  const phone = await FakePhone.create();
  const { keepAwakeService } = await startServices(phone);
  const releaseFirstLock = keepAwakeService.acquireWakeLock();
  const releaseSecondLock = keepAwakeService.acquireWakeLock();

  releaseFirstLock();
  expect(phone.isScreenKeptAwake).toBe(true);
  releaseSecondLock();

  expect(phone.isScreenKeptAwake).toBe(false);
});
