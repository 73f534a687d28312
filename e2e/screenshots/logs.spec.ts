import { expect } from '@playwright/test';

import type { PreviewApp } from '../support/PreviewApp';
import { captureQueryStates, captureScreen, captureState } from '../support/screenshots';

async function openLogs(app: PreviewApp) {
  await app.openConnectedApp();
  await app.pressButton('Logs');
  await app.waitForText('No logs yet');
}

async function retrieveLogs(app: PreviewApp) {
  await app.pressButton('Retrieve');
  await app.waitForText('Logs retrieved and verified');
  await expect(app.getText('Logs retrieved and verified')).toBeHidden();
}

async function openViewer(app: PreviewApp, logName: RegExp) {
  await openLogs(app);
  await retrieveLogs(app);
  await app.pressButton(logName);
  await app.waitForText(/\d:\d\d:\d\d/);
}

captureState('logs-empty', openLogs);

captureScreen('logs', async app => {
  await openLogs(app);
  await retrieveLogs(app);
  await retrieveLogs(app);
});

captureState('logs-retrieving', async app => {
  await openLogs(app);
  await retrieveLogs(app);
  await app.page.evaluate(() => {
    const { fileStore } = preview.platform;
    const appendFile = fileStore.appendFile.bind(fileStore);
    let appendCount = 0;
    fileStore.appendFile = (path, content) =>
      ++appendCount > 7 ? new Promise(() => {}) : appendFile(path, content);
  });
  await app.pressButton('Retrieve');
  await app.waitForText(/^64 KB of/);
});

captureState('logs-disk-full', async app => {
  await openLogs(app);
  await app.page.evaluate(() => (preview.platform.database.faults.isDiskFull = true));
  await app.pressButton('Retrieve');
  await app.waitForText('Everything stored earlier is safe.');
});

captureState('logs-unplugged', async app => {
  await openLogs(app);
  await retrieveLogs(app);
  await app.pressButton('Back');
  await app.pressButton('Disconnect');
  await app.pressButton(/Door line 3/);
  await app.pressButton(/Logs/);
  await app.waitForText('Latest retrieval');
});

captureQueryStates('logs', /log_files/, async (app, injectFault) => {
  await app.openConnectedApp();
  await injectFault();
  await app.pressButton('Logs');
});

captureScreen('log-viewer-results', app => openViewer(app, /Result log/));
captureState('log-viewer-events', app => openViewer(app, /Event log/));
captureState('log-viewer-errors', app => openViewer(app, /Error log/));

for (const [state, injectFault] of Object.entries({
  loading: () => void (preview.platform.fileStore.readBytes = () => new Promise(() => {})),
  error: () => void (preview.platform.fileStore.readBytes = () => Promise.reject(new Error('EIO'))),
})) {
  captureState(`log-viewer-${state}`, async app => {
    await openLogs(app);
    await retrieveLogs(app);
    await app.page.evaluate(injectFault);
    await app.pressButton(/Result log/);
  });
}
