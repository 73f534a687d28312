import { AppRegistry } from 'react-native';

import { App } from '@/App';
import { createNativePlatform } from '@/platform/native/createNativePlatform';

import { name as appName } from './app.json';

// babel.config.js inlines the variable, and fails a release build that lacks it.
const serverUrl = process.env.SNUGPOINT_SERVER_URL || 'http://localhost:5170';
const platform = createNativePlatform(serverUrl);

function Root() {
  return <App platform={platform} />;
}

AppRegistry.registerComponent(appName, () => Root);
