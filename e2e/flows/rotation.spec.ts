import { expect } from '@playwright/test';

import { PHONE_VIEWPORT, TABLET_VIEWPORT } from '../support/browser';
import { test } from '../support/PreviewApp';
import { openSlotEditor } from '../support/psetEditor';

const LANDSCAPE_VIEWPORT = { width: 844, height: 390 };

test('edits made before and after rotating reach the tool', async ({ app, page }) => {
  await openSlotEditor(app, 3);
  await app.fillField('Torque max', '16');
  await page.setViewportSize(LANDSCAPE_VIEWPORT);
  await expect(app.getControl('heading', 'Psets')).toBeVisible();
  await app.fillField('Torque target', '15');
  await page.setViewportSize(PHONE_VIEWPORT);

  await app.pressButton('Write');
  await app.pressButton('Overwrite');
  await app.waitForText('Pset 3 written and verified');

  const limits = await page.evaluate(() => preview.scenario.tools[0].runRundown()!.limits);
  expect(limits).toMatchObject({ torqueTarget: 15, torqueMax: 16 });
});

test('the second pane appears at 840 dp', async ({ app, page }) => {
  await page.setViewportSize({ width: 839, height: 600 });
  await openSlotEditor(app, 3);
  await expect(app.getControl('heading', 'Psets')).toBeHidden();

  await page.setViewportSize({ width: 840, height: 600 });

  await expect(app.getControl('heading', 'Psets')).toBeInViewport();
  await expect(app.getControl('heading', 'Pset 3')).toBeInViewport();
});

test('switching slots in the list pane keeps the edits', async ({ app, page }) => {
  await openSlotEditor(app, 3);
  await page.setViewportSize(TABLET_VIEWPORT);
  await app.fillField('Name', 'Hinge M10');

  await app.pressButton(/^04/);
  await expect(app.getControl('heading', 'Pset 4')).toBeVisible();
  await app.pressButton(/^03/);

  await expect(app.getControl('textbox', 'Name')).toHaveValue('Hinge M10');
});

test('the whole rail fits between the system bars of a phone in landscape', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 880, height: 312 });

  await app.openApp();

  await expect(app.getControl('tab', 'Settings')).toBeInViewport({ ratio: 1 });
});

// At 200 dp, the scroll view is lower than the field with its label.
for (const height of [400, 200]) {
  test(`the focused field scrolls into view when the keyboard leaves ${height} dp`, async ({
    app,
    page,
  }) => {
    await openSlotEditor(app, 3);
    const field = app.getControl('textbox', 'Threshold torque');
    await field.focus();

    await page.setViewportSize({ ...PHONE_VIEWPORT, height });

    await expect(field).toBeInViewport({ ratio: 1 });
  });
}
