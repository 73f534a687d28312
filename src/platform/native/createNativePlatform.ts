// uuid needs `crypto.getRandomValues`, which Hermes lacks.
import 'react-native-get-random-values';

import * as fileSystem from '@dr.pogodin/react-native-fs';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { Linking } from 'react-native';
import * as zipLibrary from 'react-native-zip-archive';

import type { Platform } from '@/platform/platform';
import { createRemoteCloud } from '@/platform/remoteCloud';

import { datePicker } from './datePicker';
import { readDeviceInfo } from './deviceInfo';
import { createInboxClaimer, createIntentClaimer } from './fileClaimer';
import { createFileDownloader } from './fileDownloader';
import { createFilePicker } from './filePicker';
import { createFileStore } from './fileStore';
import { createIncomingFiles } from './incomingFiles';
import { createNetworkMonitor } from './networkMonitor';
import { secureStore } from './secureStore';
import { shareSheet } from './shareSheet';
import NativeIncomingFile from './specs/NativeIncomingFile';
import NativeUsbSerial from './specs/NativeUsbSerial';
import { openDatabase } from './sqlDatabase';
import { createUsbSerial } from './usbSerial';
import { createZipArchiver } from './zipArchiver';

export function createNativePlatform(serverUrl: string): Platform {
  const fileStore = createFileStore(fileSystem);
  const claimFile = NativeIncomingFile
    ? createIntentClaimer(fileStore, NativeIncomingFile)
    : createInboxClaimer(fileStore);

  return {
    usbSerial: createUsbSerial(NativeUsbSerial),
    openDatabase,
    keyValueStore: createAsyncStorage('snugpoint'),
    secureStore,
    fileStore,
    fileDownloader: createFileDownloader(fileSystem),
    filePicker: createFilePicker(fileStore),
    incomingFiles: createIncomingFiles(Linking, claimFile),
    zipArchiver: createZipArchiver(zipLibrary, fileSystem, fileStore),
    shareSheet,
    datePicker,
    keepAwake: { activate: activateKeepAwake, deactivate: deactivateKeepAwake },
    networkMonitor: createNetworkMonitor(),
    deviceInfo: readDeviceInfo(),
    cloud: createRemoteCloud(serverUrl),
  };
}
