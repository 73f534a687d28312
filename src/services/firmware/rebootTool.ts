import { AppError } from '@/domain/appError';
import type { ToolClient } from '@/protocol/ToolClient';
import { type ConnectionService, getSessionInfo } from '@/services/ConnectionService';

/** Swapping images takes up to 30 s on common microcontrollers. */
const REBOOT_TIMEOUT_MS = 90_000;
const RETRY_INTERVAL_MS = 250;

/** Sends a command that reboots the tool, and resolves to the same tool's next session. */
export async function rebootTool(
  connectionService: ConnectionService,
  client: ToolClient,
  command: 'enter_bootloader' | 'activate_firmware',
): Promise<ToolClient> {
  const { serial } = client.info;
  const earlierNames = connectionService.store.getState().devices.map(device => device.deviceName);
  await client.sendWrite(command, {});
  connectionService.disconnect();

  const deadline = Date.now() + REBOOT_TIMEOUT_MS;
  while (!getSessionInfo(connectionService.store.getState())) {
    if (Date.now() >= deadline) {
      throw new AppError('reboot_timeout', `${serial} did not return in ${REBOOT_TIMEOUT_MS} ms`);
    }
    await new Promise<void>(resolve => setTimeout(resolve, RETRY_INTERVAL_MS));
    await connectNewDevice(connectionService, earlierNames);
  }
  try {
    return connectionService.getClient(serial);
  } catch (error) {
    // The user did not ask to connect to this other tool.
    connectionService.disconnect();
    throw error;
  }
}

/** A tool may enumerate before it answers, so only a denied permission ends the wait. */
async function connectNewDevice(
  connectionService: ConnectionService,
  earlierNames: string[],
): Promise<void> {
  const { devices } = connectionService.store.getState();
  for (const device of devices.filter(({ deviceName }) => !earlierNames.includes(deviceName))) {
    await connectionService.connect(device);
    if (connectionService.store.getState().failureCode === 'permission_denied') {
      throw new AppError('permission_denied', `USB permission for ${device.deviceName} was denied`);
    }
  }
}
