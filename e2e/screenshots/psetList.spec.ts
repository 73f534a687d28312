import { writePsetFile } from '@/domain/library/sharedFile';
import { AXLE_CLAMP, HINGE, SEAL_PLATE } from '@test/fixtures/library';

import { importFile, waitForToastToClose } from '../support/library';
import type { PreviewApp } from '../support/PreviewApp';
import { captureQueryStates, captureScreen, captureState } from '../support/screenshots';

const DOOR_LINE_TOOL_INDEX = 0;
const SPARE_TOOL_INDEX = 1;
const CT_08P_TOOL_INDEX = 2;

async function connectTool(app: PreviewApp, toolIndex: number) {
  await app.openApp({ scenario: 'fresh-install' });
  await app.page.evaluate(
    index => preview.scenario.usb.attachTool(preview.scenario.tools[index]!),
    toolIndex,
  );
  await app.connectTool();
}

async function openPsetList(app: PreviewApp, toolIndex = DOOR_LINE_TOOL_INDEX) {
  await connectTool(app, toolIndex);
  await app.pressButton(/^Psets/);
}

async function chooseMenuItem(app: PreviewApp, name: string) {
  await app.pressButton('Menu for Pset 1');
  await app.pressButton(name);
}

async function openLoadScreen(app: PreviewApp, toolIndex?: number) {
  await openPsetList(app, toolIndex);
  await importFile(app, writePsetFile([HINGE, SEAL_PLATE, AXLE_CLAMP]));
  await app.openTab('Tool');
  await chooseMenuItem(app, 'Load from Library');
  await waitForToastToClose(app);
}

captureScreen('pset-list', async app => {
  await openPsetList(app);
  await app.pressButton(/^05/);
  await app.fillField('Name', 'Seal plate B');
  await app.pressButton('Back');
});

captureState('pset-list-menu', async app => {
  await openPsetList(app);
  await app.pressButton('Menu for Pset 3');
});

for (const [state, menuItem] of Object.entries({
  copy: 'Copy to slot',
  activate: 'Set active',
  clear: 'Clear slot',
  'load-empty': 'Load from Library',
})) {
  captureState(`pset-list-${state}`, async app => {
    await openPsetList(app);
    await chooseMenuItem(app, menuItem);
  });
}

captureState('pset-list-none-used', async app => {
  await openPsetList(app, SPARE_TOOL_INDEX);
  await app.selectRadio('Used 0');
});

captureState('home-no-active-pset', app => connectTool(app, SPARE_TOOL_INDEX));

captureScreen('pset-list-load', app => openLoadScreen(app));

captureQueryStates('pset-list-load', /virtual_psets/, async (app, injectFault) => {
  await openPsetList(app);
  await injectFault();
  await chooseMenuItem(app, 'Load from Library');
});

captureState('pset-list-load-incompatible', async app => {
  await openLoadScreen(app, CT_08P_TOOL_INDEX);
  await app.pressButton(/^Hinge M8/);
});
