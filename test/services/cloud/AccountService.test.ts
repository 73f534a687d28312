import { FakePhone } from '@test/fakes/FakePhone';
import { EMAIL, signIn, startSignedInServices } from '@test/support/cloud';
import { startServices } from '@test/support/services';

test('stores the token in the keystore and nowhere else', async () => {
  const { phone } = await startSignedInServices();
  const [accessToken] = phone.cloud.server.accessTokens;

  expect([...phone.secrets.values()]).toEqual([accessToken]);
  expect([...phone.storedItems.values()].join()).not.toContain(accessToken);
});

test('stays signed in after a restart', async () => {
  const { phone } = await startSignedInServices();

  const { syncService } = await startServices(phone);

  expect(await syncService.syncCatalogues()).toBe(true);
});

test('a restart after the token has expired ends the session and keeps the address', async () => {
  const { phone } = await startSignedInServices();
  jest.setSystemTime(Date.UTC(2027, 1, 9));

  const { accountService } = await startServices(phone);

  expect(accountService.store.getState()).toMatchObject({
    account: { email: 'technician@example.com' },
    accessToken: null,
  });
});

test('ignores a token that an earlier installation left in the keystore', async () => {
  const { phone } = await startSignedInServices();
  phone.storedItems.clear();

  const { accountService } = await startServices(phone);

  expect(accountService.store.getState()).toMatchObject({ account: null, accessToken: null });
});

test("requests the mail in the app's language", async () => {
  const phone = await FakePhone.create();
  phone.languageTags = ['de-CH'];
  const { accountService } = await startServices(phone);

  await accountService.requestCode(EMAIL);

  expect(phone.cloud.requests[0]!.headers['Accept-Language']).toBe('de');
});

test("does not accept a network's login page as proof that a code was sent", async () => {
  const phone = await FakePhone.create();
  const { accountService } = await startServices(phone);
  phone.cloud.setFault('malformed');

  await expect(accountService.requestCode(EMAIL)).rejects.toMatchObject({
    code: 'server_reply_invalid',
  });
});

test("provides the token for a URL on the API's origin", async () => {
  const { phone, services } = await startSignedInServices();

  const headers = services.accountService.getAuthorizationHeaders(
    'https://cloud.example.com/a.zip',
  );

  expect(headers).toEqual({ Authorization: `Bearer ${phone.secrets.get('accessToken')}` });
});

test.each([
  'https://files.example.com/a.zip',
  'http://cloud.example.com/api/a.zip',
  'https://cloud.example.com:8443/api/a.zip',
  'https://cloud.example.com.example.org/a.zip',
  'https://cloud.example.com@example.org/a.zip',
])('provides no token for %s', async url => {
  const { services } = await startSignedInServices();

  expect(services.accountService.getAuthorizationHeaders(url)).toEqual({});
});

test('sign-out revokes the token', async () => {
  const { phone, services } = await startSignedInServices();

  await services.accountService.signOut();
  await jest.advanceTimersByTimeAsync(0);

  expect(phone.cloud.server.accessTokens.size).toBe(0);
});

test('sign-out closes the socket', async () => {
  const { phone, services } = await startSignedInServices();

  await services.accountService.signOut();

  expect(phone.cloud.server.socketListeners.size).toBe(0);
});

test('sign-out without a network removes the account and the token from the phone', async () => {
  const { phone, services } = await startSignedInServices();
  phone.setOnline(false);

  await services.accountService.signOut();

  expect(phone.secrets.size).toBe(0);
  expect(phone.storedItems.has('account')).toBe(false);
});

test('a 401 deletes the token and keeps the address', async () => {
  const { phone, services } = await startSignedInServices();
  phone.cloud.server.accessTokens.clear();

  await services.syncService.syncCatalogues();

  expect(phone.secrets.size).toBe(0);
  expect(services.accountService.store.getState().account?.email).toBe('technician@example.com');
});

test('a late 401 for an earlier token does not end the new session', async () => {
  const { phone, services } = await startSignedInServices();
  phone.cloud.server.accessTokens.clear();
  phone.cloud.latencyMs = 5000;
  await services.accountService.signOut();
  await jest.advanceTimersByTimeAsync(0);
  phone.cloud.latencyMs = 0;
  await signIn(phone, services);

  await jest.advanceTimersByTimeAsync(5000);

  expect(await services.syncService.syncCatalogues()).toBe(true);
});
