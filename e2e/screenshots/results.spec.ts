import { expect } from '@playwright/test';

import type { JointFault } from '@dev/simulator/rundown/jointFaults';

import type { PreviewApp } from '../support/PreviewApp';
import {
  captureQueryStates,
  captureScreen,
  captureState,
  type InjectFault,
} from '../support/screenshots';

const TREND_DELAY_MS = 1000;

async function openLiveResults(app: PreviewApp) {
  await app.openConnectedApp();
  await app.pressButton(/^Live Results/);
  await app.waitForText('Last 200 results');
  await expect(app.getText('Fetching earlier results')).toBeHidden();
}

/** Tool 0 has an active Pset, and tool 1 has no Psets. Neither has run. */
async function openUnusedTool(app: PreviewApp, toolIndex: 0 | 1, injectFault?: InjectFault) {
  await app.openApp({ scenario: 'fresh-install' });
  await injectFault?.();
  await app.page.evaluate(
    index => void preview.scenario.usb.attachTool(preview.scenario.tools[index]),
    toolIndex,
  );
  await app.connectTool();
  await app.pressButton(/^Live Results/);
}

async function runRundown(app: PreviewApp, jointFault?: JointFault) {
  await app.page.evaluate(fault => void preview.scenario.tools[0].runRundown(fault), jointFault);
}

async function openNewNok(app: PreviewApp, jointFault: JointFault, status: RegExp) {
  await runRundown(app, jointFault);
  await app.waitForText(status);
  await app.getControl('button', status).first().click();
  await app.waitForText('Tightening curve');
}

captureScreen('live-results', async app => {
  await openLiveResults(app);
  await runRundown(app, 'trigger_released');
  await runRundown(app);
  await runRundown(app);
  await app.page.waitForTimeout(TREND_DELAY_MS);
});

captureScreen('live-results-nok', async app => {
  await openLiveResults(app);
  await runRundown(app, 'seized_thread');
  await app.page.waitForTimeout(TREND_DELAY_MS);
});

captureState('live-results-paused', async app => {
  await openLiveResults(app);
  await app.pressButton('Pause');
  await runRundown(app);
  await runRundown(app);
});

captureState('live-results-locked', async app => {
  await openLiveResults(app);
  await app.page.evaluate(() => {
    const [tool] = preview.scenario.tools;
    tool.configureElsewhere({ setup: { ...tool.getConfiguration().setup, lockOnNok: true } });
  });
  await runRundown(app, 'oily_thread');
  await app.waitForText(/^Unlock/);
});

captureState('live-results-fetching-after-loss', async app => {
  await openUnusedTool(app, 0);
  await app.page.evaluate(() => {
    const { usb, tools } = preview.scenario;
    usb.faults.suppressReplies();
    tools[0].memory.resultCapacity = 60;
    Array.from({ length: 95 }, () => tools[0].runRundown());
    usb.faults.clear();
    // Stalls the fetch partway, by withholding the replies for the older results.
    const handleRequest = tools[0].handleRequest.bind(tools[0]);
    tools[0].handleRequest = request =>
      Number(request.body.firstCycleNumber) < 60 ? null : handleRequest(request);
  });
  await app.waitForText('35 results are missing');
  await app.waitForText('Fetching earlier results');
});

captureState('live-results-disk-full', async app => {
  await openUnusedTool(app, 0);
  await app.page.evaluate(() => (preview.platform.database.faults.isDiskFull = true));
  await runRundown(app);
  await app.waitForText('Some results aren’t saved yet');
});

captureState('live-results-empty', app => openUnusedTool(app, 0));

captureState('live-results-no-active-pset', app => openUnusedTool(app, 1));

captureQueryStates('live-results', /detail FROM results/, (app, injectFault) =>
  openUnusedTool(app, 0, injectFault),
);

captureScreen('result-history', async app => {
  await openLiveResults(app);
  await app.pressButton('All results');
  await app.selectRadio('NOK');
  await app.waitForText(/^Today$/);
});

captureState('result-history-empty', async app => {
  await openUnusedTool(app, 0);
  await runRundown(app);
  await app.pressButton('All results');
  await app.selectRadio('NOK');
  await app.waitForText('No NOK results');
});

captureQueryStates('result-history', /detail FROM results/, async (app, injectFault) => {
  await openUnusedTool(app, 0);
  await runRundown(app);
  await injectFault();
  await app.pressButton('All results');
});

captureScreen('result-detail', async app => {
  await openLiveResults(app);
  await openNewNok(app, 'seized_thread', /Torque high/);
});

captureState('result-detail-compared', async app => {
  await openLiveResults(app);
  await openNewNok(app, 'stripped_thread', /Angle high/);
  await app.getControl('switch', /^Compare/).click();
  await app.waitForText('10 OK curves');
});

captureState('result-detail-tool-error-by-time', async app => {
  await openUnusedTool(app, 0);
  await openNewNok(app, 'motor_hot', /Tool error/);
  await app.selectRadio('By time');
});

captureState('result-detail-steps', async app => {
  await openUnusedTool(app, 0, () =>
    app.page.evaluate(() => preview.scenario.tools[0].configureElsewhere({ activeSlot: 5 })),
  );
  await openNewNok(app, 'rehit', /Torque high/);
  await app.page.getByText('Not reached').last().scrollIntoViewIfNeeded();
});

captureState('result-detail-curve-overwritten', async app => {
  await openUnusedTool(app, 0);
  await runRundown(app);
  await app.page.evaluate(() => preview.scenario.tools[0].restartCounter());
  await app.pressButton(/rpm$/);
  await app.waitForText('No longer on the tool');
});

captureQueryStates('result-detail', /detail FROM results/, async (app, injectFault) => {
  await openUnusedTool(app, 0);
  await runRundown(app);
  await app.pressButton('All results');
  await app.waitForText(/^Today$/);
  // Until a restart, the detail of a live result is read from memory.
  await app.restartApp();
  await app.pressButton(/Door line 3/);
  await app.pressButton('Results');
  await app.waitForText(/rpm$/);
  await injectFault();
  await app.pressButton(/rpm$/);
});

captureQueryStates('result-detail-curve', /FROM curves/, async (app, injectFault) => {
  await openUnusedTool(app, 0);
  await runRundown(app);
  await app.waitForText('Last result');
  await injectFault();
  await app.pressButton(/rpm$/);
});

captureState('result-detail-not-connected', async app => {
  await openUnusedTool(app, 0);
  await runRundown(app);
  await app.waitForText('Last result');
  await app.page.evaluate(() => preview.scenario.usb.detachTool(preview.scenario.tools[0]));
  await app.pressButton(/Door line 3/);
  await app.pressButton('Results');
  await app.pressButton(/rpm$/);
  await app.waitForText('The curve needs the tool');
});
