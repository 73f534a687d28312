import type { PreviewApp } from '../support/PreviewApp';
import { captureQueryStates, captureScreen, captureState } from '../support/screenshots';

async function searchErrorCodes(app: PreviewApp, query: string) {
  await app.openApp();
  await app.openTab('Errors');
  await app.getControl('searchbox', 'Search by code or text').fill(query);
}

captureScreen('errors', app => searchErrorCodes(app, 'E01'));

captureState('errors-no-match', async app => {
  await searchErrorCodes(app, 'E999');
  await app.waitForText('No matching code');
});

captureQueryStates('errors', /error_codes/, async (app, injectFault) => {
  await app.openApp();
  await injectFault();
  await app.openTab('Errors');
});

async function openCodeOfResult(app: PreviewApp) {
  await app.page.evaluate(() => void preview.scenario.usb.attachTool(preview.scenario.tools[0]));
  await app.connectTool();
  await app.pressButton(/^Live Results/);
  await app.page.evaluate(() => void preview.scenario.tools[0].runRundown('motor_hot'));
  await app
    .getControl('button', /Tool error/)
    .first()
    .click();
  await app.pressButton(/^Error code E015/);
}

captureScreen('error-code-detail', async app => {
  await app.openApp({ scenario: 'fresh-install' });
  await openCodeOfResult(app);
  await app.waitForText('Source version 7');
});

captureQueryStates('error-code-detail', /error_codes/, async (app, injectFault) => {
  await app.openApp({ scenario: 'fresh-install' });
  await injectFault();
  await openCodeOfResult(app);
});

captureState('error-code-unknown', async app => {
  await app.openApp({ scenario: 'fresh-install' });
  await app.page.evaluate(() =>
    preview.platform.database.execute("DELETE FROM error_codes WHERE code = 'E015'"),
  );
  await openCodeOfResult(app);
  await app.waitForText('Unknown code E015');
});
