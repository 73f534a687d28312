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
