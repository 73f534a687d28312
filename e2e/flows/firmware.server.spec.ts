import { execSync } from 'node:child_process';

import { expect } from '@playwright/test';

import { EMAIL, signIn } from '../support/account';
import { test } from '../support/server';

// The server's seed publishes the generated packages.
test.beforeAll(() => void execSync('npm run generate:firmware'));

test('downloads a listed package from the server and installs it', async ({ app, server }) => {
  await signIn(app, () => server.readMailedCode(EMAIL));
  await app.pressButton('Sync now');
  await app.waitForText('Last synced');
  await app.pressButton('Back');
  await app.openTab('Tool');
  await app.connectTool();

  await app.pressButton(/Firmware 2.5.0 is available/);
  await app.pressButton(/Version 2.5.0/);
  await app.pressButton('Install 2.5.0');

  await expect(app.getText('Firmware 2.5.0 installed')).toBeVisible();
});
