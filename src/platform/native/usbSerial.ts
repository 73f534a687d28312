import { Buffer } from 'buffer';

import type { SerialPort, SerialPortListener, UsbSerial } from '@/platform/usbSerial';

import type { Spec as UsbSerialModule } from './specs/NativeUsbSerial';

const BAUD_RATE = 3_000_000;

export function createUsbSerial(nativeModule: UsbSerialModule | null): UsbSerial | null {
  if (!nativeModule?.isUsbHostSupported()) {
    return null;
  }
  let nextConnectionId = 1;
  return {
    listDevices: () => nativeModule.listDevices(),
    requestPermission: deviceName => nativeModule.requestPermission(deviceName),
    openPort: (deviceName, listener) =>
      openPort(nativeModule, deviceName, nextConnectionId++, listener),
    onDevicesChanged(listener) {
      const subscription = nativeModule.onDevicesChanged(listener);
      return () => subscription.remove();
    },
  };
}

async function openPort(
  nativeModule: UsbSerialModule,
  deviceName: string,
  connectionId: number,
  listener: SerialPortListener,
): Promise<SerialPort> {
  // React Native still delivers the events that it queued before a subscription was removed.
  let isSubscribed = true;

  // Events are not buffered, so subscribe before opening. The ID excludes an earlier port's events.
  const dataSubscription = nativeModule.onData(event => {
    if (isSubscribed && event.connectionId === connectionId) {
      listener.onData(Buffer.from(event.base64, 'base64'));
    }
  });
  const closeSubscription = nativeModule.onPortClosed(event => {
    if (isSubscribed && event.connectionId === connectionId) {
      removeSubscriptions();
      listener.onClose();
    }
  });

  function removeSubscriptions(): void {
    isSubscribed = false;
    dataSubscription.remove();
    closeSubscription.remove();
  }

  try {
    await nativeModule.openPort(deviceName, connectionId, BAUD_RATE);
  } catch (error) {
    removeSubscriptions();
    throw error;
  }
  return {
    write: bytes => nativeModule.writeBytes(connectionId, Buffer.from(bytes).toString('base64')),
    close() {
      removeSubscriptions();
      return nativeModule.closePort(connectionId);
    },
  };
}
