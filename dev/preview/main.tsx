// The browser entry point.
// Query parameters: scenario=fresh-install, system=ios, panel=hidden, link=instant.
import { createRoot } from 'react-dom/client';

import { App } from '@/App';
import { LastMailSection } from '@dev/cloud/LastMailSection';
import { FirmwareSection } from '@dev/firmware/FirmwareSection';
import { DevPanel } from '@dev/panel/DevPanel';
import { DevShell } from '@dev/panel/DevShell';
import { createScenario, type Scenario } from '@dev/simulator/scenarios';
import { BENCHMARK_LINK } from '@dev/simulator/SimulatedUsb';

import { createPreviewPlatform, type PreviewPlatform } from './createPreviewPlatform';
import { PreviewStorage } from './PreviewStorage';

declare global {
  /** Lets Playwright and the browser console reach the stand-ins. */
  var preview: { scenario: Scenario; platform: PreviewPlatform; storage: PreviewStorage };
}

const parameters = new URLSearchParams(location.search);
const scenarioName = parameters.get('scenario') === 'fresh-install' ? 'fresh-install' : 'default';
const storage = new PreviewStorage(scenarioName);
const scenario = createScenario(scenarioName, {
  link: parameters.get('link') === 'instant' ? undefined : BENCHMARK_LINK,
  savedState: await storage.loadValue('scenario'),
});
scenario.onChange(() => storage.scheduleSave('scenario', () => scenario.getState()));

const usbSerial = parameters.get('system') === 'ios' ? null : scenario.usb;
const platform = await createPreviewPlatform(storage, usbSerial);
await Promise.all([...document.fonts].map(font => font.load()));
globalThis.preview = { scenario, platform, storage };

const panel = (
  <DevPanel scenario={scenario}>
    <LastMailSection mailSinkUrl="/mail" />
    <FirmwareSection attachments={platform.incomingFiles} />
  </DevPanel>
);
const app = <App platform={platform} />;
createRoot(document.getElementById('root') as HTMLElement).render(
  parameters.get('panel') === 'hidden' ? app : <DevShell panel={panel}>{app}</DevShell>,
);
