import { writeBackupFile, writePsetFile } from '@/domain/library/sharedFile';
import {
  AXLE_CLAMP,
  HINGE,
  LATCH,
  NIGHT_SHIFT_BACKUP,
  REVISED_HINGE,
  SEAL_PLATE,
} from '@test/fixtures/library';

import { importFile, pickImportFile, waitForToastToClose } from '../support/library';
import type { PreviewApp } from '../support/PreviewApp';
import {
  captureQueryStates,
  captureScreen,
  captureState,
  type InjectFault,
} from '../support/screenshots';

const PSET_FILE = writePsetFile([HINGE, SEAL_PLATE, AXLE_CLAMP]);
const BACKUP_FILE = writeBackupFile(NIGHT_SHIFT_BACKUP);

async function openEmptyLibrary(app: PreviewApp, injectFault?: InjectFault) {
  await app.openApp({ scenario: 'fresh-install' });
  await injectFault?.();
  await app.openTab('Library');
}

async function openFilledLibrary(app: PreviewApp) {
  await app.openApp({ scenario: 'fresh-install' });
  await app.page.evaluate(() => preview.scenario.usb.attachTool(preview.scenario.tools[0]));
  await app.connectTool();
  await importFile(app, PSET_FILE);
  await importFile(app, BACKUP_FILE);
  await waitForToastToClose(app);
}

async function previewHingeFile(app: PreviewApp) {
  await pickImportFile(app, 'Hinge-M8_CT-18P_2027-01-09.json', writePsetFile([HINGE]));
  await app.waitForText('1 virtual Pset');
}

captureScreen('library', openFilledLibrary);

captureScreen('library-empty', app => openEmptyLibrary(app));

captureQueryStates('library', /virtual_psets/, openEmptyLibrary);

captureState('library-choose-model', async app => {
  await openEmptyLibrary(app);
  await app.pressButton('Create a virtual Pset');
});

captureState('library-draft', async app => {
  await openEmptyLibrary(app);
  await app.pressButton('Create a virtual Pset');
  await app.pressButton(/^CA-60R/);
  await app.fillField('Name', 'Wheel hub');
  await app.pressButton('Back');
});

captureState('library-menu', async app => {
  await openFilledLibrary(app);
  await app.pressButton('Menu for Hinge M8');
});

captureState('library-selection', async app => {
  await openFilledLibrary(app);
  await app.pressButton('Select');
  await app.getControl('checkbox', /^Hinge M8/).click();
  await app.getControl('checkbox', /^Seal plate/).click();
});

captureState('library-no-matches', async app => {
  await openFilledLibrary(app);
  await app.page.getByLabel('Search by name or model').fill('wheel');
});

captureScreen('import-pset', async app => {
  await openEmptyLibrary(app);
  await previewHingeFile(app);
  await app.waitForText('Add to Library');
});

captureScreen('import-duplicates', async app => {
  await openFilledLibrary(app);
  const text = writePsetFile([LATCH, SEAL_PLATE, REVISED_HINGE]);
  await pickImportFile(app, '3-Psets_2027-01-09.json', text);
  await app.pressButton(/^Hinge M8 Differs/);
});

captureScreen('import-backup', async app => {
  await openEmptyLibrary(app);
  await pickImportFile(app, 'Door-line-3-night-shift_24F01873_2027-01-04.json', BACKUP_FILE);
  await app.waitForText('Add to Library');
});

captureState('import-edited', async app => {
  await openEmptyLibrary(app);
  await pickImportFile(app, 'edited.json', PSET_FILE.replace('CT-18P', 'CT-08P'));
  await app.waitForText('The file was changed');
});

captureQueryStates('import', /virtual_psets/, async (app, injectFault) => {
  await openEmptyLibrary(app, injectFault);
  await previewHingeFile(app);
});

captureState('import-saving', async app => {
  await openEmptyLibrary(app);
  await app.page.evaluate(() => {
    preview.platform.database.faults.stallingPattern = /^BEGIN/;
  });
  await previewHingeFile(app);
  await app.pressButton('Add to Library');
});

captureState('import-saved', async app => {
  await openEmptyLibrary(app);
  await importFile(app, PSET_FILE);
});
