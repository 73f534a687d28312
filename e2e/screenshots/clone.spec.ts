import { reviewReplacement, swapTool, unplugTools } from '../support/clone';
import type { PreviewApp } from '../support/PreviewApp';
import { captureQueryStates, captureScreen, captureState } from '../support/screenshots';

/** Goes from Tool Home to Clone, and backs the tool up. */
async function takeBackup(app: PreviewApp, name: string) {
  await app.pressButton('Clone');
  await app.pressButton('Backup');
  await app.fillField('Backup name', name);
  await app.pressButton('Save');
  const toast = app.getText('saved to the Library');
  await toast.waitFor();
  await toast.waitFor({ state: 'hidden' });
}

async function reconnectAfterExternalChange(app: PreviewApp) {
  await app.openConnectedApp();
  await app.pressButton('Disconnect');
  await app.page.evaluate(() => {
    const [tool] = preview.scenario.tools;
    const changedValues = { torqueTarget: 13.5, torqueMax: 15 };
    tool.writePsetElsewhere(3, { ...tool.findPset(3)!, ...changedValues });
    tool.writePsetElsewhere(8, null);
    tool.configureElsewhere({ setup: { ...tool.getConfiguration().setup, buzzer: false } });
  });
  await app.connectTool();
}

async function openReplacementReview(app: PreviewApp) {
  await app.openConnectedApp();
  await swapTool(app, 'spare');
  await reviewReplacement(app);
  await app.waitForText('What changes on this tool');
}

captureScreen('clone', async app => {
  await app.openConnectedApp();
  await swapTool(app, 'otherFamily');
  await takeBackup(app, 'Chassis line 2, week 1');
  await swapTool(app, 'doorLine');
  await takeBackup(app, 'Door line 3, night shift');
});

captureState('clone-empty', async app => {
  await app.openConnectedApp();
  await app.pressButton('Clone');
  await app.waitForText('No backups to restore');
});

captureQueryStates('clone', /name IS NOT NULL/, async (app, injectFault) => {
  await app.openConnectedApp();
  await injectFault();
  await app.pressButton('Clone');
});

captureState('clone-backup-name', async app => {
  await app.openConnectedApp();
  await app.pressButton('Clone');
  await app.pressButton('Backup');
  await app.waitForText('Back up this tool');
});

captureState('clone-backup-menu', async app => {
  await app.openConnectedApp();
  await takeBackup(app, 'Door line 3, night shift');
  await app.pressButton('Menu for Door line 3, night shift');
  await app.waitForText('Rename');
});

captureScreen('clone-backup-detail', async app => {
  await app.openConnectedApp();
  await takeBackup(app, 'Door line 3, night shift');
  await app.pressButton('Back');
  await app.openTab('Library');
  await app.pressButton(/^Door line 3, night shift/);
  await app.waitForText('Taken');
});

captureQueryStates('clone-backup-detail', /backups WHERE id/, async (app, injectFault) => {
  await app.openConnectedApp();
  await app.pressButton('Disconnect');
  await app.pressButton(/^Door line 3/);
  await app.pressButton('Snapshots');
  await injectFault();
  await app.pressButton(/Latest/);
});

captureScreen('clone-replace-tool', async app => {
  await app.openConnectedApp();
  await swapTool(app, 'otherFamily');
  await swapTool(app, 'smallerModel');
  await swapTool(app, 'spare');
  await app.pressButton('Clone');
  await app.pressButton(/^Replace a tool/);
  await app.waitForText('Which tool is being replaced?');
});

captureState('clone-replace-tool-empty', async app => {
  await app.openConnectedApp();
  await app.pressButton('Clone');
  await app.pressButton(/^Replace a tool/);
  await app.waitForText('No other tool to copy from');
});

captureQueryStates('clone-replace-tool', /tools JOIN backups/, async (app, injectFault) => {
  await app.openConnectedApp();
  await injectFault();
  await app.pressButton('Clone');
  await app.pressButton(/^Replace a tool/);
});

captureScreen('restore-review', openReplacementReview);

captureQueryStates('restore', /backups WHERE id/, async (app, injectFault) => {
  await app.openConnectedApp();
  await swapTool(app, 'spare');
  await injectFault();
  await reviewReplacement(app);
});

captureState('restore-password-missing', async app => {
  await openReplacementReview(app);
  await app.getControl('switch', /^Also restore Wi-Fi/).click();
  await app.pressButton('Replace tool');
  await app.waitForText('Enter the network’s password.');
});

captureState('restore-earlier-snapshot', async app => {
  await reconnectAfterExternalChange(app);
  await app.pressButton(/^Changed since last connection/);
  await app.pressButton('Restore snapshot');
  await app.waitForText('What changes on this tool');
});

captureState('restore-running', async app => {
  await openReplacementReview(app);
  await app.page.evaluate(() => {
    const { usb, tools } = preview.scenario;
    const spare = tools[1];
    spare.onChange(() => usb.faults.suppressReplies(spare.getConfiguration().psets.length > 0));
  });
  await app.pressButton('Replace tool');
  await app.waitForText('7 of 7 Psets sent.');
});

captureState('restore-unplugged', async app => {
  await openReplacementReview(app);
  await app.page.evaluate(() => preview.scenario.usb.faults.detachBeforeReply('commit_restore'));
  await app.pressButton('Replace tool');
  await app.waitForText('Write not confirmed');
});

captureScreen('restore-done', async app => {
  await openReplacementReview(app);
  await app.pressButton('Replace tool');
  await app.waitForText('Restored and verified');
});

captureScreen('restore-incompatible', async app => {
  await app.openConnectedApp();
  await swapTool(app, 'smallerModel');
  await reviewReplacement(app);
  await app.waitForText('Incompatible tool');
});

captureState('home-changed-elsewhere', reconnectAfterExternalChange);

captureScreen('home-changed-elsewhere-sheet', async app => {
  await reconnectAfterExternalChange(app);
  await app.pressButton(/^Changed since last connection/);
  await app.waitForText('Keep changes');
});

captureScreen('snapshots', async app => {
  await reconnectAfterExternalChange(app);
  await app.pressButton('Clone');
  await app.pressButton(/^Snapshots/);
  await app.waitForText('Latest');
});

captureQueryStates('snapshots', /FROM backups/, async (app, injectFault) => {
  await app.openConnectedApp();
  await app.pressButton('Disconnect');
  await app.pressButton(/^Door line 3/);
  await injectFault();
  await app.pressButton('Snapshots');
});

captureState('connect-recent-tools', async app => {
  await app.openConnectedApp();
  await app.pressButton('Disconnect');
  await unplugTools(app);
  await app.waitForText('Recent tools');
});

captureState('connect-recent-tools-error', async app => {
  await app.openConnectedApp();
  await app.page.evaluate(
    () => void (preview.platform.database.faults.failingPattern = /FROM tools/),
  );
  await app.pressButton('Disconnect');
  await app.waitForText('Retry');
});

// The full list has no loading or error state, because Connect has read its data.
captureScreen('recent-tools', async app => {
  await app.openConnectedApp();
  await swapTool(app, 'otherFamily');
  await swapTool(app, 'smallerModel');
  await swapTool(app, 'spare');
  await unplugTools(app);
  await app.pressButton('Show all 4');
});

captureScreen('recent-tool', async app => {
  await app.openConnectedApp();
  await unplugTools(app);
  await app.pressButton(/^Door line 3/);
  await app.waitForText('Stored on this device');
});

async function openFactoryReset(app: PreviewApp, typedWord = '') {
  await app.openConnectedApp();
  await app.pressButton('Factory Reset');
  await app.fillField('Type RESET to confirm', typedWord);
}

captureScreen('factory-reset', openFactoryReset);

captureState('factory-reset-word-missing', async app => {
  await openFactoryReset(app);
  await app.pressButton('Reset tool');
  await app.waitForText('Type RESET in capital letters.');
});

captureState('factory-reset-running', async app => {
  await openFactoryReset(app, 'RESET');
  await app.page.evaluate(() => preview.scenario.usb.faults.suppressReplies());
  await app.pressButton('Reset tool');
});

captureState('factory-reset-done', async app => {
  await openFactoryReset(app, 'RESET');
  await app.pressButton('Reset tool');
  await app.waitForText('Tool reset. Its backup is in the Library.');
});
