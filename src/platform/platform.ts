import type { Cloud } from './cloud';
import type { DatePicker } from './datePicker';
import type { DeviceInfo, KeepAwake, NetworkMonitor } from './device';
import type {
  FileDownloader,
  FilePicker,
  FileStore,
  IncomingFiles,
  ShareSheet,
  ZipArchiver,
} from './files';
import type { KeyValueStore, SecureStore, SqlDatabase } from './storage';
import type { UsbSerial } from './usbSerial';

/** Everything that the app needs from outside JavaScript. An entry point passes one to `<App>`. */
export interface Platform {
  /** Null on iOS and on Android devices without USB host support. */
  usbSerial: UsbSerial | null;
  openDatabase(): Promise<SqlDatabase>;
  keyValueStore: KeyValueStore;
  secureStore: SecureStore;
  fileStore: FileStore;
  fileDownloader: FileDownloader;
  filePicker: FilePicker;
  incomingFiles: IncomingFiles;
  zipArchiver: ZipArchiver;
  shareSheet: ShareSheet;
  datePicker: DatePicker;
  keepAwake: KeepAwake;
  networkMonitor: NetworkMonitor;
  deviceInfo: DeviceInfo;
  cloud: Cloud;
}
