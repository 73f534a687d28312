import { EMAIL, openSignIn, requestCode, signInWithStubs, stubReply } from '../support/account';
import type { PreviewApp } from '../support/PreviewApp';
import { captureQueryStates, captureScreen, captureState } from '../support/screenshots';

/** Completes the Socket.IO handshake, then sends one change notice. */
function stubChangeNotice(app: PreviewApp) {
  return app.page.routeWebSocket(/socket\.io/, socket => {
    socket.send('0{"sid":"engine","upgrades":[],"pingInterval":60000,"pingTimeout":60000}');
    socket.onMessage(() => {
      socket.send('40{"sid":"socket"}');
      socket.send('42["catalogue_changed",{"catalogue":"errorCodes"}]');
    });
  });
}

async function openSettings(app: PreviewApp) {
  await app.openApp();
  await app.openTab('Settings');
}

captureScreen('settings', async app => {
  await signInWithStubs(app);
  await app.pressButton('Sync now');
  await app.waitForText('Last synced');
  await app.restartApp();
  await app.openTab('Settings');
});

captureState('settings-signed-out', openSettings);

captureState('settings-language', async app => {
  await openSettings(app);
  await app.pressButton(/^Language/);
});

captureState('settings-technician', async app => {
  await openSettings(app);
  await app.pressButton(/^Technician name/);
  await app.fillField('Name', 'Marta Kowalska');
});

captureState('settings-updates-available', async app => {
  await stubChangeNotice(app);
  await signInWithStubs(app);
  await app.pressButton('Back');
  await app.waitForText('Updates available');
});

captureState('settings-session-expired', async app => {
  await signInWithStubs(app);
  await app.pressButton('Back');
  await stubReply(app, '/errorcodes', { status: 401 });
  await app.pressButton('Sync now');
  await app.waitForText('Sign in again');
});

captureScreen('sign-in', openSignIn);

captureState('sign-in-rate-limited', async app => {
  await stubReply(app, '/auth/request', { status: 429, headers: { 'Retry-After': '600' } });
  await requestCode(app);
  await app.waitForText('Too many attempts');
});

captureState('sign-in-wrong-code', async app => {
  await stubReply(app, '/auth/request', { status: 204 });
  await stubReply(app, '/auth/verify', { status: 401 });
  await requestCode(app);
  await app.fillField('Six-digit code', '481 902');
  await app.waitForText('That code is wrong or has expired');
});

captureScreen('account', async app => {
  await stubChangeNotice(app);
  await signInWithStubs(app);
  await app.waitForText('Updates available');
});

captureQueryStates('account', /FROM catalogue_state/, async (app, injectFault) => {
  await signInWithStubs(app);
  await app.restartApp();
  await injectFault();
  await app.openTab('Settings');
  await app.pressButton(new RegExp(EMAIL));
});

captureState('account-syncing', async app => {
  await signInWithStubs(app);
  await app.page.route('/api/firmware', () => {});
  await app.pressButton('Sync now');
  await app.waitForText('Syncing…');
});

captureState('account-synced', async app => {
  await signInWithStubs(app);
  await app.pressButton('Sync now');
  await app.waitForText('Last synced');
});

captureState('account-sync-failed', async app => {
  await signInWithStubs(app);
  await stubReply(app, '/firmware', { status: 503 });
  await app.pressButton('Sync now');
  await app.waitForText('The server has a problem');
});

captureState('account-offline', async app => {
  await signInWithStubs(app);
  await app.page.context().setOffline(true);
  await app.waitForText('No network');
});
