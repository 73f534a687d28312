import { expect } from '@playwright/test';

import { test } from '../support/PreviewApp';
import { fillTorques, openSlotEditor } from '../support/psetEditor';

test('the next rundown follows a changed target', async ({ app, page }) => {
  await openSlotEditor(app, 3);
  await fillTorques(app, '14', '15', '16');
  await app.pressButton('Write');
  await app.pressButton('Overwrite');
  await app.waitForText('Pset 3 written and verified');
  await app.pressButton('Back');
  await app.pressButton('Back');
  await app.pressButton(/^Live Results/);

  const torque = await page.evaluate(() => preview.scenario.tools[0].runRundown()!.torque);

  expect(torque).toBeCloseTo(15, 0);
  await app.waitForText('Target 15.0');
  await app.waitForText(torque.toFixed(2));
});

test('Write scrolls to the first of two errors', async ({ app }) => {
  await openSlotEditor(app, 4);
  await app.fillField('Name', '');
  await app.pressButton(/^Common Settings/);
  await app.fillField('Free speed', '5000');
  await app.getText('Reverse allowed').scrollIntoViewIfNeeded();
  await expect(app.getText('Enter a name.')).not.toBeInViewport();

  await app.pressButton('Write');

  await expect(app.getText('Enter a name.')).toBeInViewport();
});

test('the return key moves to the next field, also in the next card', async ({ app, page }) => {
  await openSlotEditor(app, 3);
  await app.getControl('textbox', 'Name').focus();

  for (const label of ['Torque min', 'Torque target', 'Torque max', 'Threshold torque']) {
    await page.keyboard.press('Enter');
    await expect(app.getControl('textbox', label)).toBeFocused();
  }
});
