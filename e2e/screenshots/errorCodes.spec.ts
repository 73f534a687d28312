import type { PreviewApp } from '../support/PreviewApp';
import { captureScreen, captureState } from '../support/screenshots';

async function searchErrorCodes(app: PreviewApp, query: string) {
  await app.openApp();
  await app.openTab('Errors');
  await app.getControl('searchbox', 'Search by code or text').fill(query);
}

captureScreen('errors', app => searchErrorCodes(app, 'transducer'));

captureState('errors-no-match', async app => {
  await searchErrorCodes(app, 'E999');
  await app.waitForText('No matching code');
});

captureState('errors-loading', async app => {
  await app.openApp();
  await app.page.evaluate(() => {
    preview.platform.database.faults.stallingPattern = /error_codes/;
  });
  await app.openTab('Errors');
});

captureState('errors-failed', async app => {
  await app.openApp();
  await app.page.evaluate(() => {
    preview.platform.database.faults.failingPattern = /error_codes/;
  });
  await app.openTab('Errors');
  await app.waitForText('Something went wrong');
});
