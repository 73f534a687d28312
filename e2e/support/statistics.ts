import { expect } from '@playwright/test';

import type { PreviewApp } from './PreviewApp';

/** Opens the default scenario's Statistics, and waits until its whole history is stored. */
export async function openStatistics(app: PreviewApp) {
  await app.openConnectedApp();
  await app.pressButton(/^Statistics.*Pset 2 is failing/);
  await app.waitForText(/Before that day/);
  await expect(app.getText('Fetching earlier results')).toBeHidden();
  await app.waitForText('Torque distribution');
}
