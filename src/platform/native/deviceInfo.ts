import {
  getBuildNumber,
  getModel,
  getSystemName,
  getSystemVersion,
  getVersion,
} from 'react-native-device-info';
import { getLocales } from 'react-native-localize';

import type { DeviceInfo } from '@/platform/device';

export function readDeviceInfo(): DeviceInfo {
  return {
    appVersion: getVersion(),
    buildNumber: getBuildNumber(),
    deviceModel: getModel(),
    systemName: getSystemName(),
    systemVersion: getSystemVersion(),
    getLanguageTags: () => getLocales().map(locale => locale.languageTag),
  };
}
