// The phone entry point for development: native storage and sharing, with simulated tools.
import { AppRegistry } from 'react-native';

import { App } from '@/App';
import { createNativePlatform } from '@/platform/native/createNativePlatform';
import { createScenario } from '@dev/simulator/scenarios';

import { name as appName } from '../app.json';

const scenario = createScenario('default');
const platform = { ...createNativePlatform('http://localhost:5170'), usbSerial: scenario.usb };

function Root() {
  return <App platform={platform} />;
}

AppRegistry.registerComponent(appName, () => Root);
