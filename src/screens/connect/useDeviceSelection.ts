import { useState } from 'react';

import { useServices } from '@/hooks/useServices';
import type { UsbDevice } from '@/platform/usbSerial';
import type { ConnectionState } from '@/services/ConnectionService';
import { useConnectionStore } from '@/stores/useConnectionStore';

export interface DeviceSelection extends Pick<
  ConnectionState,
  'phase' | 'devices' | 'failureCode'
> {
  /** The device that the user chose, else the first one. */
  selectedDevice: UsbDevice | undefined;
  selectDevice(deviceName: string): void;
  connectDevice(): void;
}

export function useDeviceSelection(): DeviceSelection {
  const { connectionService } = useServices();
  const { phase, devices, deviceName, failureCode } = useConnectionStore(state => state);
  const [selectedName, selectDevice] = useState(deviceName);
  const selectedDevice = devices.find(device => device.deviceName === selectedName) ?? devices[0];

  return {
    phase,
    devices,
    selectedDevice,
    selectDevice,
    // A device that was plugged in again has a new name, and starts without the earlier failure.
    failureCode: selectedDevice?.deviceName === deviceName ? failureCode : null,
    connectDevice: () => selectedDevice && connectionService.connect(selectedDevice),
  };
}
