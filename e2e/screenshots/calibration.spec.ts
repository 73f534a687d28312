import { readFile } from 'node:fs/promises';

import type { PreviewApp } from '../support/PreviewApp';
import { captureQueryStates, captureScreen, captureState } from '../support/screenshots';

async function openSetupStep(app: PreviewApp) {
  await app.openConnectedApp();
  await app.pressButton(/^Calibration/);
  await app.fillField('Serial number', 'RT-2041');
  await app.fillField('Certificate number', 'DAkkS-26-1187');
  await app.fillField('Technician (optional)', 'Maria Keller');
}

async function enterReadings(app: PreviewApp, readingCount: number, ratio = 1) {
  await app.waitForText('Waiting for a rundown');
  for (let number = 1; number <= readingCount; number++) {
    const referenceNm = await app.page.evaluate(() => {
      const [tool] = preview.scenario.tools;
      tool.runRundown();
      return tool.referenceTorqueNm!;
    });
    await app.fillField(`Reference ${number}`, (referenceNm * ratio).toFixed(3));
  }
}

async function openMeasureStep(app: PreviewApp, readingCount: number, ratio = 1) {
  await openSetupStep(app);
  await app.pressButton('Start measuring');
  await enterReadings(app, readingCount, ratio);
}

async function openReviewStep(app: PreviewApp, ratio = 1) {
  await openMeasureStep(app, 3, ratio);
  await app.pressButton('Review');
}

async function openWrittenStep(app: PreviewApp) {
  await openReviewStep(app);
  await app.pressButton('Write');
  await enterReadings(app, 2);
}

async function openRecord(app: PreviewApp) {
  await openWrittenStep(app);
  await app.pressButton('Finish');
  await app.waitForText('Adjusted and verified');
}

captureScreen('calibration-setup', openSetupStep);
captureState('calibration-waiting', app => openMeasureStep(app, 0));
captureScreen('calibration-measure', app => openMeasureStep(app, 3));
captureScreen('calibration-review', app => openReviewStep(app, 1.015));
captureState('calibration-rejected', app => openReviewStep(app, 1.2));
captureScreen('calibration-written', openWrittenStep);
captureScreen('calibration-record', openRecord);

captureQueryStates('calibration', /calibration_runs/, async (app, injectFault) => {
  await app.openConnectedApp();
  await injectFault();
  await app.pressButton(/^Calibration/);
});

captureQueryStates('calibration-history', /calibration_runs/, async (app, injectFault) => {
  await app.openConnectedApp();
  await app.pressButton('Disconnect');
  await app.pressButton(/^Door line 3/);
  await injectFault();
  await app.pressButton('Calibration history');
});

// The record has no loading state, because every screen that leads to it has read its data.
captureState('calibration-record-error', async app => {
  await openRecord(app);
  await app.pressButton('Back');
  await app.pressButton(/^Calibration/);
  await app.pressButton('Calibration history');
  await app.page.evaluate(
    () => void (preview.platform.database.faults.failingPattern = /calibration_runs/),
  );
  await app.pressButton(/Factor/);
  await app.waitForText('Retry');
});

captureState('calibration-invalid-reading', async app => {
  await openMeasureStep(app, 2);
  await app.fillField('Reference 2', '12.1 Nm');
  await app.pressButton('Review');
});

captureState('calibration-no-controller', async app => {
  await openSetupStep(app);
  await app.selectRadio('Via controller');
});

captureState('calibration-writing', async app => {
  await openReviewStep(app);
  await app.page.evaluate(() => preview.scenario.usb.faults.suppressReplies());
  await app.pressButton('Write');
});

captureState('calibration-printed-record', async app => {
  await openRecord(app);
  const download = app.page.waitForEvent('download');
  await app.pressButton('Share record');
  const html = await readFile(await (await download).path(), 'utf8');
  await app.page.goto('about:blank');
  await app.page.setViewportSize({ width: 794, height: 1123 });
  await app.page.setContent(html);
});

captureState('calibration-history-empty', async app => {
  await openSetupStep(app);
  await app.pressButton('Calibration history');
});

captureScreen('calibration-history', async app => {
  await openRecord(app);
  await app.pressButton('Back');
  await app.pressButton(/^Calibration/);
  await app.pressButton('Start measuring');
  await enterReadings(app, 3, 1.2);
  await app.pressButton('Review');
  await app.pressButton('Edit readings');
  await app.pressButton('Back');
  await app.pressButton('Calibration history');
});
