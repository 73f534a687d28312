import { expect } from '@playwright/test';

import { test } from '../support/PreviewApp';

test('an upgrade with the dev panel’s package survives an unplug and a reload', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await app.openApp({ panel: 'shown' });
  await app.connectTool();
  await page.evaluate(() => preview.scenario.tools[0].faults.detachAtOffset(500_000));
  await app.pressButton('Valid');
  await app.pressButton('Install 2.5.0');
  await app.pressButton('Install');
  await app.waitForText('A firmware upgrade is unfinished');

  await app.restartApp();
  await page.evaluate(() => preview.scenario.usb.attachTool(preview.scenario.tools[0]));
  await app.pressButton(/Resume$/);

  await expect(app.getText('Firmware 2.5.0 installed')).toBeVisible();
});
