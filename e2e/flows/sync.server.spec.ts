import { expect } from '@playwright/test';

import { EMAIL, signIn } from '../support/account';
import type { PreviewApp } from '../support/PreviewApp';
import { test } from '../support/server';

const SOCKET_IO_CONNECT_PACKET = '40';

/** Resolves to the app's socket once the server has accepted its token. */
async function waitForConnectedSocket({ page }: PreviewApp) {
  const socket = await page.waitForEvent('websocket', { timeout: 0 });
  await socket.waitForEvent('framereceived', frame =>
    String(frame.payload).startsWith(SOCKET_IO_CONNECT_PACKET),
  );
  return socket;
}

test('signs in with the mailed code and syncs from version 7 to 8', async ({ app, server }) => {
  await signIn(app, () => server.readMailedCode(EMAIL));
  await app.pressButton('Back');
  await app.openTab('Errors');
  await app.getControl('searchbox', 'Search by code or text').fill('E027');
  await app.waitForText('Version 7 · not synced yet');

  await app.openTab('Settings');
  await app.pressButton('Sync now');
  await app.openTab('Errors');

  await expect(app.getText('Version 8 · synced')).toBeVisible();
  await expect(app.getText('Gear backlash high')).toBeVisible();
});

test('shows "Updates available" when a new code is published', async ({ app, server }) => {
  await Promise.all([waitForConnectedSocket(app), signIn(app, () => server.readMailedCode(EMAIL))]);
  await expect(app.getText('Updates available')).toBeHidden();

  await server.publishErrorCodes([
    {
      code: 'E099',
      lang: 'en',
      severity: 'info',
      title: 'Work light dimmed',
      cause: 'The work light is too hot.',
      remedy: 'Let the tool cool down.',
    },
  ]);

  await expect(app.getText('Updates available')).toBeVisible();
});

test('sign-out revokes the token and closes the socket', async ({ app, server }) => {
  const [socket] = await Promise.all([
    waitForConnectedSocket(app),
    signIn(app, () => server.readMailedCode(EMAIL)),
  ]);
  const token = await app.page.evaluate(() =>
    preview.platform.secureStore.getSecret('accessToken'),
  );
  expect(await server.isTokenAccepted(token!)).toBe(true);

  await app.pressButton(/^Sign out/);
  await app.pressButton('Sign out');

  await expect.poll(() => server.isTokenAccepted(token!)).toBe(false);
  await expect.poll(() => socket.isClosed()).toBe(true);
});
