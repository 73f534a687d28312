import { writePsetFile } from '@/domain/library/sharedFile';
import { HINGE } from '@test/fixtures/library';

import { PHONE_VIEWPORT, TABLET_VIEWPORT } from '../support/browser';
import { importFile } from '../support/library';
import type { PreviewApp } from '../support/PreviewApp';
import { addSteps, fillTorques, openSlotEditor } from '../support/psetEditor';
import { captureScreen, captureState } from '../support/screenshots';

function scrollToCommonSettings(app: PreviewApp) {
  return app.getText('Common Settings').evaluate(element => element.scrollIntoView());
}

captureScreen('pset-editor-error', async app => {
  await openSlotEditor(app, 3);
  await fillTorques(app, '12.0', '10.0', '15.0');
});

captureScreen('pset-editor-multi-step', app => openSlotEditor(app, 5));

captureScreen('pset-editor-step', async app => {
  await openSlotEditor(app, 5);
  await app.pressButton(/^3 · Angle/);
  await app.getText('Move down').scrollIntoViewIfNeeded();
});

captureScreen('pset-editor-prevailing', app => openSlotEditor(app, 4));

captureScreen('pset-editor-overwrite', async app => {
  await openSlotEditor(app, 3);
  await fillTorques(app, '12.0', '13.5', '15.0');
  await app.pressButton('Write');
  await app.waitForText('Overwrite Pset 3?');
});

captureState('pset-editor-new', app => openSlotEditor(app, 6));

captureState('pset-editor-strategies', async app => {
  await openSlotEditor(app, 6);
  await app.pressButton(/^Strategy/);
});

captureState('pset-editor-no-steps', async app => {
  await openSlotEditor(app, 6);
  await app.pressButton(/^Strategy/);
  await app.selectRadio(/^Multi-step/);
});

captureState('pset-editor-eight-steps', async app => {
  await openSlotEditor(app, 5);
  await addSteps(app, ['Delay', 'Angle', 'Delay', 'Torque', 'Angle']);
  await app.getText('Assembly').scrollIntoViewIfNeeded();
});

captureState('pset-editor-common-settings', async app => {
  await openSlotEditor(app, 1);
  await app.selectRadio('Industrial');
  await app.pressButton(/^Common Settings/);
  await app.selectRadio('ft·lb');
  await scrollToCommonSettings(app);
});

captureState('pset-editor-warning', async app => {
  await openSlotEditor(app, 1);
  await app.fillField('Torque target', '8.5');
});

captureState('pset-editor-menu', async app => {
  await openSlotEditor(app, 1);
  await app.fillField('Torque target', '8.2');
  await app.pressButton('More actions');
});

captureState('pset-editor-slot-changed', async app => {
  await openSlotEditor(app, 2);
  await app.pressButton(/^Common Settings/);
  await app.selectRadio('in·lb');
  await app.page.evaluate(() => preview.scenario.tools[0].writePsetElsewhere(2, null));
  await app.getText('This slot has changed').scrollIntoViewIfNeeded();
});

captureState('pset-editor-step-issues', async app => {
  await openSlotEditor(app, 5);
  await app.pressButton(/^1 · Torque/);
  await app.fillField('Step 1 · Torque max', '6');
  await app.pressButton(/^2 · Delay/);
  await app.fillField('Step 2 · Delay', '10001');
  await app.pressButton(/^2 · Delay/);
});

captureState('pset-editor-suggestions', async app => {
  await openSlotEditor(app, 1);
  await app.fillField('Torque target', '10');
  await app.pressButton('More actions');
  await app.pressButton(/^Use suggested values/);
});

captureState('pset-editor-writing', async app => {
  await openSlotEditor(app, 6);
  await app.fillField('Torque target', '10');
  await app.page.evaluate(() => preview.scenario.usb.faults.suppressReplies());
  await app.pressButton('Write');
});

captureState('pset-editor-written', async app => {
  await openSlotEditor(app, 6);
  await app.fillField('Torque target', '10');
  await app.pressButton('Write');
  await app.waitForText('Pset 6 written and verified');
});

captureScreen('virtual-pset-editor', async app => {
  await app.openApp({ scenario: 'fresh-install' });
  await app.openTab('Library');
  await app.pressButton('Create a virtual Pset');
  await app.pressButton(/^CA-60R/);
  await app.pressButton(/^Strategy/);
  await app.selectRadio(/^Angle Control/);
  await app.fillField('Angle target', '90');
});

captureState('virtual-pset-editor-deleted', async app => {
  await app.page.setViewportSize(TABLET_VIEWPORT);
  await app.openApp({ scenario: 'fresh-install' });
  await importFile(app, writePsetFile([HINGE]));
  await app.pressButton(/^Hinge M8/);
  await app.pressButton('Menu for Hinge M8');
  await app.pressButton('Delete');
  await app.waitForText('Delete Hinge M8?');
  await app.pressButton('Delete');
  await app.page.setViewportSize(PHONE_VIEWPORT);
  await app.waitForText('No longer in the Library');
});

captureState('virtual-pset-editor-unknown-model', async app => {
  await app.openApp({ scenario: 'fresh-install' });
  // The simulator has no such model to save a Pset from, and an import refuses one.
  await app.page.evaluate(
    row => preview.platform.database.execute('INSERT INTO virtual_psets VALUES (?, ?, ?, ?)', row),
    ['1', 'CT-25P', JSON.stringify(HINGE.pset), 0],
  );
  await app.openTab('Library');
  await app.pressButton(/^Hinge M8/);
});
