import { type CodegenTypes, type TurboModule, TurboModuleRegistry } from 'react-native';

type UsbDeviceInfo = {
  deviceName: string;
  vendorId: number;
  productId: number;
  productName: string | null;
  hasPermission: boolean;
};

type DataEvent = { connectionId: number; base64: string };
type PortClosedEvent = { connectionId: number };

/** Bytes cross as base64, because codegen supports no binary type in events. */
export interface Spec extends TurboModule {
  isUsbHostSupported(): boolean;
  listDevices(): Promise<UsbDeviceInfo[]>;
  requestPermission(deviceName: string): Promise<boolean>;
  /** The caller chooses `connectionId`, so that it can subscribe before the first event. */
  openPort(deviceName: string, connectionId: number, baudRate: number): Promise<void>;
  /** A failed write also closes the port and emits `onPortClosed`. */
  writeBytes(connectionId: number, base64: string): Promise<void>;
  /** Resolves even if the port is already closed, and does not emit `onPortClosed`. */
  closePort(connectionId: number): Promise<void>;

  readonly onData: CodegenTypes.EventEmitter<DataEvent>;
  readonly onPortClosed: CodegenTypes.EventEmitter<PortClosedEvent>;
  readonly onDevicesChanged: CodegenTypes.EventEmitter<void>;
}

/** Null on iOS. */
export default TurboModuleRegistry.get<Spec>('NativeUsbSerial');
