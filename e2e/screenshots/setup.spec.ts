import type { PreviewApp } from '../support/PreviewApp';
import { captureScreen, captureState } from '../support/screenshots';

async function openGeneralSetup(app: PreviewApp) {
  await app.openApp();
  await app.page.evaluate(() => preview.scenario.tools[0].setClockOffsetMs(-250_000));
  await app.connectTool();
  await app.pressButton('General Setup');
  await app.getControl('switch', /Lock-out on NOK/).click();
}

async function openWifi(app: PreviewApp) {
  await app.openConnectedApp();
  await app.pressButton('Wi-Fi');
}

captureScreen('general-setup', openGeneralSetup);

captureState('general-setup-draft', async app => {
  await openGeneralSetup(app);
  await app.pressButton('Back');
  await app.pressButton('General Setup');
  await app.waitForText('These edits aren’t on the tool yet.');
});

captureState('general-setup-writing', async app => {
  await openGeneralSetup(app);
  await app.page.evaluate(() => preview.scenario.usb.faults.suppressReplies());
  await app.pressButton('Write');
});

captureState('general-setup-clock-synced', async app => {
  await openGeneralSetup(app);
  await app.pressButton('Sync time');
  await app.waitForText('In sync');
});

captureState('tool-home-locked', async app => {
  await app.openApp();
  await app.page.evaluate(() => (preview.scenario.tools[0].memory.isLocked = true));
  await app.connectTool();
  await app.waitForText('Tool locked after a NOK');
});

captureScreen('wifi', async app => {
  await openWifi(app);
  await app.fillField('Password', 'correct horse');
  await app.selectRadio('Static');
  await app.fillField('IP address', '10.0.4.21');
  await app.fillField('Gateway', '10.0.4.1');
});

captureState('wifi-errors', async app => {
  await openWifi(app);
  await app.fillField('Password', 'short');
  await app.selectRadio('Static');
  await app.fillField('IP address', '10.0.4.255');
  await app.fillField('Gateway', '10.0.5.1');
  await app.pressButton('Write');
  await app.waitForText('Use 8 to 63 characters.');
});

captureState('wifi-open-network', async app => {
  await openWifi(app);
  await app.selectRadio('Open');
});

captureState('wifi-no-radio', async app => {
  await app.openApp({ scenario: 'fresh-install' });
  await app.page.evaluate(() => preview.scenario.usb.attachTool(preview.scenario.tools[2]));
  await app.connectTool();
  await app.pressButton('Wi-Fi');
  await app.waitForText('This tool has no Wi-Fi');
});
