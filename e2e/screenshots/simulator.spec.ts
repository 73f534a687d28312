import { TABLET_VIEWPORT } from '../support/browser';
import { captureState } from '../support/screenshots';

const WITH_PANEL = { panel: 'visible', link: 'benchmark' };

captureState('simulator-docked', async app => {
  await app.page.setViewportSize(TABLET_VIEWPORT);
  await app.openApp(WITH_PANEL);
  await app.connectTool();
  await app.pressButton('Run with fault');
});

captureState('simulator-filled-window', async app => {
  await app.page.setViewportSize(TABLET_VIEWPORT);
  await app.openApp(WITH_PANEL);
  await app.connectTool();
  await app.getControl('switch', /Fill the window/).click();
  await app.pressButton('Open simulator');
});

captureState('simulator-handle', async app => {
  await app.openApp(WITH_PANEL);
  await app.connectTool();
});

captureState('simulator-drawer', async app => {
  await app.openApp({ ...WITH_PANEL, scenario: 'fresh-install' });
  await app.pressButton('Open simulator');
});
