import type { Unsubscribe } from './unsubscribe';

export interface UsbDevice {
  /** The operating system's path for the device. It changes on every attach. */
  deviceName: string;
  vendorId: number;
  productId: number;
  productName: string | null;
  hasPermission: boolean;
}

export interface SerialPortListener {
  onData(bytes: Uint8Array): void;
  /** Called at most once, after a detach or an I/O error. Not called after `close()`. */
  onClose(): void;
}

export interface SerialPort {
  /** Writes are sent in call order. Rejects if the port is closed. */
  write(bytes: Uint8Array): Promise<void>;
  /** Idempotent; never rejects. */
  close(): Promise<void>;
}

export interface UsbSerial {
  listDevices(): Promise<UsbDevice[]>;
  /** Prompts unless permission is already held. Resolves to false on denial or detach. */
  requestPermission(deviceName: string): Promise<boolean>;
  openPort(deviceName: string, listener: SerialPortListener): Promise<SerialPort>;
  onDevicesChanged(listener: () => void): Unsubscribe;
}
