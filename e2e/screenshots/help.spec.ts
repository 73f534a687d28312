import type { PreviewApp } from '../support/PreviewApp';
import { captureScreen, captureState } from '../support/screenshots';

async function openFromSettings(app: PreviewApp, ...buttonNames: (string | RegExp)[]) {
  await app.openApp({ scenario: 'fresh-install' });
  await app.openTab('Settings');
  for (const buttonName of buttonNames) {
    await app.pressButton(buttonName);
  }
}

captureScreen('help', app => openFromSettings(app, 'Help'));
captureScreen('help-connect', app => openFromSettings(app, 'Help', /Connect a tool/));
captureState('help-psets', app => openFromSettings(app, 'Help', /Program a Pset/));
captureScreen('about', app => openFromSettings(app, 'About'));
captureState('about-license', app => openFromSettings(app, 'About', /@babel\/runtime/));
