import type { PreviewApp } from '../support/PreviewApp';
import {
  captureQueryStates,
  captureScreen,
  captureState,
  type InjectFault,
} from '../support/screenshots';
import { openStatistics } from '../support/statistics';

async function openUnusedTool(app: PreviewApp, injectFault?: InjectFault) {
  await app.openApp({ scenario: 'fresh-install' });
  await app.page.evaluate(() => void preview.scenario.usb.attachTool(preview.scenario.tools[0]));
  await app.connectTool();
  await app.waitForText('No cycles today');
  await injectFault?.();
  await app.pressButton(/^Statistics/);
}

function runRundowns(app: PreviewApp, rundownCount: number) {
  return app.page.evaluate(count => {
    for (let index = 0; index < count; index++) {
      preview.scenario.tools[0].runRundown();
    }
  }, rundownCount);
}

/** Also waits for the status poll that updates the tool's counters. */
async function openFirstRundowns(app: PreviewApp, rundownCount: number) {
  await openUnusedTool(app);
  await runRundowns(app, rundownCount);
  await app.waitForText(`0 NOK of ${rundownCount}`);
  await app.waitForText(`${rundownCount}Total cycles`);
}

async function scrollToHeading(app: PreviewApp, name: string) {
  await app.getControl('heading', name).evaluate(heading => heading.scrollIntoView());
}

captureScreen('statistics', openStatistics);

captureState('statistics-usage', async app => {
  await openStatistics(app);
  await scrollToHeading(app, 'Service');
});

captureScreen('statistics-evidence', async app => {
  await openStatistics(app);
  await app.pressButton(/See the evidence/);
  await app.waitForText('Angle control chart');
});

captureState('statistics-nok-rundowns', async app => {
  await openStatistics(app);
  await app.pressButton(/See the evidence/);
  await app.selectRadio('NOKs');
});

captureState('statistics-30-days', async app => {
  await openStatistics(app);
  await app.selectRadio('30 days');
  await scrollToHeading(app, 'NOK reasons of Pset 3');
});

captureState('statistics-pset-sheet', async app => {
  await openStatistics(app);
  await app.pressButton('Pset 3 · Hinge M8');
});

captureState('statistics-record-service', async app => {
  await openStatistics(app);
  await app.pressButton('Record service');
});

captureState('statistics-empty', openUnusedTool);

captureState('statistics-too-little-data', app => openFirstRundowns(app, 8));

captureState('statistics-preliminary', app => openFirstRundowns(app, 45));

captureState('statistics-versions', async app => {
  await openStatistics(app);
  await app.page.evaluate(() => {
    const [tool] = preview.scenario.tools;
    tool.writePsetElsewhere(3, { ...tool.findPset(3)!, torqueMax: 13.5 });
  });
  await runRundowns(app, 5);
  await app.pressButton(/Choose a version/);
});

captureState('statistics-calibration-mark', async app => {
  await openFirstRundowns(app, 20);
  await app.page.evaluate(() => preview.scenario.tools[0].calibrateElsewhere(1.016));
  await runRundowns(app, 30);
  await app.waitForText(/^Calibrated/);
  await scrollToHeading(app, 'Torque control chart');
});

captureState('statistics-multi-step', async app => {
  await openStatistics(app);
  await app.pressButton(/^5 · Seal plate/);
  await app.selectRadio('Angle');
});

// The preview cannot save its database while a statement stalls inside a transaction.
captureQueryStates('statistics', /BEGIN/, openUnusedTool);

captureQueryStates('pset-statistics', /AS scaledValues/, async (app, injectFault) => {
  await openFirstRundowns(app, 8);
  await app.pressButton(/^3 · Hinge M8/);
  await injectFault();
  await app.selectRadio('Angle');
});
