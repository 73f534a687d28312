import { captureScreen, captureState } from '../support/screenshots';

captureScreen('connect-plug-in', async app => {
  await app.openApp({ scenario: 'fresh-install' });
  await app.waitForText('Plug in tool');
});

captureScreen('connect-tool-found', async app => {
  await app.openApp();
  await app.waitForText('Tool found');
});

captureState('connect-device-list', async app => {
  await app.openApp();
  await app.page.evaluate(() => {
    const { usb, tools } = preview.scenario;
    usb.attachTool(tools[3], { hasPermission: false });
  });
  await app.selectRadio(/CA-60R/);
});

captureState('connect-permission-prompt', async app => {
  await app.openApp({ scenario: 'fresh-install' });
  await app.page.evaluate(() => {
    const { usb, tools } = preview.scenario;
    usb.faults.delayPermission(60_000);
    usb.attachTool(tools[0], { hasPermission: false });
  });
  await app.pressButton('Connect');
  await app.waitForText('Tap OK when Android asks');
});

captureScreen('connect-permission-denied', async app => {
  await app.openApp({ scenario: 'fresh-install' });
  await app.page.evaluate(() => {
    const { usb, tools } = preview.scenario;
    usb.faults.denyPermission(1);
    usb.attachTool(tools[0], { hasPermission: false });
  });
  await app.pressButton('Connect');
  await app.waitForText('USB access denied');
});

captureState('connect-connecting', async app => {
  await app.openApp();
  await app.page.evaluate(() => preview.scenario.usb.faults.suppressReplies());
  await app.pressButton('Connect');
  await app.waitForText('Connecting…');
});

captureState('connect-not-responding', async app => {
  await app.openApp();
  await app.page.evaluate(() => preview.scenario.usb.faults.suppressReplies());
  await app.pressButton('Connect');
  await app.waitForText('Tool not responding');
});

captureState('connect-after-unplug', async app => {
  await app.openConnectedApp();
  await app.page.evaluate(() => preview.scenario.usb.detachTool(preview.scenario.tools[0]));
  await app.waitForText('Plug in tool');
});

captureScreen('connect-unsupported', async app => {
  await app.openApp({ system: 'ios' });
  await app.waitForText('The cable needs Android');
});

captureScreen('tool-home', app => app.openConnectedApp());

captureState('database-unavailable', async app => {
  await app.openApp();
  await app.page.evaluate(() => preview.platform.database.execute('PRAGMA user_version = 999'));
  await app.page.waitForFunction(() => !preview.storage.hasUnsavedValues());
  await app.page.reload();
  await app.waitForText('Your records need a newer Snugpoint');
});
