// The phone entry point for development: native storage and sharing, with simulated tools.
import { Storage } from '@op-engineering/op-sqlite';
import { AppRegistry } from 'react-native';

import { App } from '@/App';
import { createNativePlatform } from '@/platform/native/createNativePlatform';
import { LastMailSection } from '@dev/cloud/LastMailSection';
import { FirmwareSection } from '@dev/firmware/FirmwareSection';
import { SampleAttachments } from '@dev/firmware/SampleAttachments';
import { DevPanel } from '@dev/panel/DevPanel';
import { DevShell } from '@dev/panel/DevShell';
import { loadStoredScenario } from '@dev/simulator/storedScenario';

import { name as appName } from '../app.json';

const scenario = loadStoredScenario(new Storage({ name: 'simulator.sqlite' }));
const nativePlatform = createNativePlatform('http://localhost:5170');
const attachments = new SampleAttachments(nativePlatform.incomingFiles, nativePlatform.fileStore);
const platform = { ...nativePlatform, usbSerial: scenario.usb, incomingFiles: attachments };
const panel = (
  <DevPanel scenario={scenario}>
    <LastMailSection mailSinkUrl="http://localhost:5172" />
    <FirmwareSection attachments={attachments} />
  </DevPanel>
);

function Root() {
  return (
    <DevShell panel={panel}>
      <App platform={platform} />
    </DevShell>
  );
}

AppRegistry.registerComponent(appName, () => Root);
