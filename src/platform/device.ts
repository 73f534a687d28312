import type { Unsubscribe } from './unsubscribe';

export interface KeepAwake {
  activate(): void;
  deactivate(): void;
}

export interface NetworkMonitor {
  /** True on any network, with or without internet access: the server may be inside the plant. */
  isConnected(): Promise<boolean>;
  onConnectionChanged(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface DeviceInfo {
  appVersion: string;
  buildNumber: string;
  deviceModel: string;
  systemName: string;
  systemVersion: string;
  /** BCP 47 tags of the device's languages, most preferred first. */
  getLanguageTags(): string[];
}
