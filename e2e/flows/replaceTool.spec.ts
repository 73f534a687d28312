import { expect } from '@playwright/test';

import { reviewReplacement, swapTool } from '../support/clone';
import { test } from '../support/PreviewApp';

test('a spare takes over from a tool that was never backed up', async ({ app, page }) => {
  await app.openConnectedApp();
  await app.restartApp();
  await swapTool(app, 'spare');

  await reviewReplacement(app);
  await app.getControl('switch', /^Also restore Wi-Fi/).click();
  await app.fillField('Password', 'torque-2027');
  await app.pressButton('Replace tool');
  await app.waitForText('Restored and verified');
  await app.pressButton('Done');

  await app.waitForText('Door line 3');
  await app.waitForText('CT-18P · 24F01911');
  const [brokenConfiguration, spareConfiguration] = await page.evaluate(() =>
    preview.scenario.tools.map(tool => tool.getConfiguration()),
  );
  expect(spareConfiguration).toEqual(brokenConfiguration);

  await app.pressButton('Audit');
  await app.waitForText('Snapshot restored');
});
