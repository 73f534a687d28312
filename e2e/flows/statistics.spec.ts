import { expect } from '@playwright/test';

import { test } from '../support/PreviewApp';
import { openStatistics } from '../support/statistics';

// A Saturday. The default scenario's joint began to drift five days earlier.
const NOW = new Date(2027, 0, 9, 14, 32);

test.beforeEach(async ({ app, page }) => {
  await page.clock.setSystemTime(NOW);
  await openStatistics(app);
});

test('a new user reads the failing Pset, the reason and the first day', async ({ app }) => {
  await expect(
    app.getText('Pset 2 · Striker M8 has been failing since Mon 4 Jan'),
  ).toBeInViewport();
  await expect(app.getText(/^The angle was too high in/)).toBeInViewport();
});

test('one tap on the finding shows the control chart of the failing quantity', async ({ app }) => {
  await app.pressButton(/See the evidence/);

  await expect(app.getControl('heading', 'Pset 2 · Striker M8')).toBeVisible();
  await expect(app.getText('Angle control chart')).toBeInViewport();
  await expect(app.getText('The change began on Mon 4 Jan')).toBeInViewport();
});

test('the evidence leads to the curve of a failed rundown', async ({ app }) => {
  await app.pressButton(/See the evidence/);
  await app.selectRadio('NOKs');
  await app
    .getControl('button', /Angle high.*rpm$/)
    .first()
    .click();

  await app.waitForText('Tightening curve');
});
