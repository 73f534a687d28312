import type { Platform } from '@/platform/platform';
import type { UsbSerial } from '@/platform/usbSerial';

/** One run of the app. After `kill`, its code can reach neither storage nor the tool. */
export class FakeAppProcess {
  readonly platform: Platform;
  private readonly cleanups: (() => unknown)[] = [];
  private isKilled = false;

  constructor(phonePlatform: Platform) {
    this.platform = {
      ...phonePlatform,
      usbSerial: phonePlatform.usbSerial && this.trackUsbSerial(phonePlatform.usbSerial),
      fileStore: this.suspendAfterKill(phonePlatform.fileStore),
      keyValueStore: this.suspendAfterKill(phonePlatform.keyValueStore),
      keepAwake: this.suspendAfterKill(phonePlatform.keepAwake),
      openDatabase: async () => {
        const database = await phonePlatform.openDatabase();
        // Fails unless the process died inside a transaction.
        this.cleanups.push(() => database.execute('ROLLBACK').catch(() => undefined));
        return this.suspendAfterKill(database);
      },
    };
  }

  async kill() {
    this.isKilled = true;
    await Promise.all(this.cleanups.map(runCleanup => runCleanup()));
  }

  private trackUsbSerial(usbSerial: UsbSerial): UsbSerial {
    return this.suspendAfterKill<UsbSerial>({
      listDevices: () => usbSerial.listDevices(),
      requestPermission: deviceName => usbSerial.requestPermission(deviceName),
      openPort: async (deviceName, listener) => {
        const port = await usbSerial.openPort(deviceName, listener);
        this.cleanups.push(() => port.close());
        return this.suspendAfterKill(port);
      },
      onDevicesChanged: listener => {
        const unsubscribe = usbSerial.onDevicesChanged(listener);
        this.cleanups.push(unsubscribe);
        return unsubscribe;
      },
    });
  }

  /** Once the process is killed, each method of `target` does nothing and never resolves. */
  private suspendAfterKill<Target extends object>(target: Target): Target {
    return new Proxy(target, {
      get: (_target, property) => {
        const value = Reflect.get(target, property);
        if (typeof value !== 'function') {
          return value;
        }
        return this.isKilled ? () => new Promise(() => {}) : value.bind(target);
      },
    });
  }
}
