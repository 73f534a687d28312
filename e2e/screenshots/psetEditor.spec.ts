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

captureScreen('virtual-pset-editor', async app => {
  await app.openApp({ scenario: 'fresh-install' });
  await app.openTab('Library');
  await app.pressButton('Create a virtual Pset');
  await app.pressButton(/^CA-60R/);
  await app.pressButton(/^Strategy/);
  await app.selectRadio(/^Angle Control/);
  await app.fillField('Angle target', '90');
});
