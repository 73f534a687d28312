import type { Route } from '@playwright/test';
import { addDays } from 'date-fns/addDays';

import type { PreviewApp } from './PreviewApp';

export const EMAIL = 'technician@example.com';

export async function openSignIn(app: PreviewApp) {
  await app.openApp();
  await app.openTab('Settings');
  await app.pressButton('Sign in');
}

export async function requestCode(app: PreviewApp) {
  await openSignIn(app);
  await app.fillField('Email address', EMAIL);
  await app.pressButton('Send code');
}

/** Stops on the Account screen. */
export async function signIn(app: PreviewApp, readCode: () => Promise<string>) {
  await requestCode(app);
  await app.fillField('Six-digit code', await readCode());
  await app.waitForText('On this device');
}

const SESSION = {
  userId: 'user',
  accessToken: 'token',
  expiresAt: addDays(Date.now(), 30).toISOString(),
};

export function stubReply(app: PreviewApp, path: string, reply: Parameters<Route['fulfill']>[0]) {
  return app.page.route(`/api${path}*`, route => route.fulfill(reply));
}

/** Like `signIn`, but needs no server. */
export async function signInWithStubs(app: PreviewApp) {
  await stubReply(app, '/auth/request', { status: 204 });
  await stubReply(app, '/auth/verify', { json: SESSION });
  await stubReply(app, '/errorcodes', { json: { version: 8, codes: [] } });
  await stubReply(app, '/firmware', { json: { items: [] } });
  await signIn(app, async () => '481902');
}
