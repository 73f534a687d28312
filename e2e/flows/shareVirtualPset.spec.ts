import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';

import { importFile } from '../support/library';
import { PreviewApp, test } from '../support/PreviewApp';

async function createPsetInFootPounds(app: PreviewApp) {
  await app.openApp({ scenario: 'fresh-install' });
  await app.openTab('Library');
  await app.pressButton('Create a virtual Pset');
  await app.pressButton(/^CA-60R/);
  await app.pressButton(/^Common Settings/);
  await app.selectRadio('ft·lb');
  await app.fillField('Name', 'Axle clamp');
  await app.fillField('Torque min', '18');
  await app.fillField('Torque target', '20');
  await app.fillField('Torque max', '22');
  await app.pressButton('Save');
}

/** Resolves to the text of the shared file. */
async function sharePset(app: PreviewApp) {
  await app.pressButton('Menu for Axle clamp');
  const download = app.page.waitForEvent('download');
  await app.pressButton('Share');
  return readFile(await (await download).path(), 'utf8');
}

async function loadPsetOntoCa60r(app: PreviewApp) {
  await app.page.evaluate(() => preview.scenario.usb.attachTool(preview.scenario.tools[3]));
  await app.openTab('Tool');
  await app.connectTool();
  await app.pressButton(/^Psets/);
  await app.pressButton('Menu for Pset 4');
  await app.pressButton('Load from Library');
  await app.pressButton(/^Axle clamp CA-60R/);
  await app.waitForText('Pset 4 written and verified');
}

test('a Pset entered in ft·lb on one phone reaches a CA-60R on another in N·m', async ({
  app: engineerApp,
  browser,
}) => {
  await createPsetInFootPounds(engineerApp);
  const sharedText = await sharePset(engineerApp);

  const technicianApp = new PreviewApp(await browser.newPage());
  await technicianApp.openApp({ scenario: 'fresh-install' });
  await importFile(technicianApp, sharedText);
  await loadPsetOntoCa60r(technicianApp);

  const pset = await technicianApp.page.evaluate(() => preview.scenario.tools[3].findPset(4));
  await technicianApp.page.close();
  expect(pset).toMatchObject({ torqueMin: 24.4, torqueTarget: 27.12, torqueMax: 29.83 });
});
