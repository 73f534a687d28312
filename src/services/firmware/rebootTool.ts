import { AppError } from '@/domain/appError';
import type { ToolClient } from '@/protocol/ToolClient';
import { type ConnectionService, getSessionInfo } from '@/services/ConnectionService';

/** Swapping images takes up to 30 s on common microcontrollers. */
const REBOOT_TIMEOUT_MS = 90_000;
/** From then on, the tool's earlier device name is tried too, because Android may reuse it. */
const SHUTDOWN_DURATION_MS = 3000;
const RETRY_INTERVAL_MS = 250;

/** Sends a command that reboots the tool, and resolves to the same tool's next session. */
export async function rebootTool(
  connectionService: ConnectionService,
  client: ToolClient,
  command: 'enter_bootloader' | 'activate_firmware',
): Promise<ToolClient> {
  const { serial } = client.info;
  const { devices, deviceName } = connectionService.store.getState();
  const earlierNames = devices.map(device => device.deviceName);
  const unrelatedNames = earlierNames.filter(name => name !== deviceName);
  await client.sendWrite(command, {});
  connectionService.disconnect();

  const startTime = Date.now();
  while (!getSessionInfo(connectionService.store.getState())) {
    if (Date.now() - startTime >= REBOOT_TIMEOUT_MS) {
      throw new AppError('reboot_timeout', `${serial} did not return in ${REBOOT_TIMEOUT_MS} ms`);
    }
    await new Promise<void>(resolve => setTimeout(resolve, RETRY_INTERVAL_MS));
    const hasShutDown = Date.now() - startTime >= SHUTDOWN_DURATION_MS;
    await connectNewDevice(connectionService, hasShutDown ? unrelatedNames : earlierNames);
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
  ignoredNames: string[],
): Promise<void> {
  const { devices } = connectionService.store.getState();
  for (const device of devices.filter(({ deviceName }) => !ignoredNames.includes(deviceName))) {
    await connectionService.connect(device);
    if (connectionService.store.getState().failureCode === 'permission_denied') {
      throw new AppError('permission_denied', `USB permission for ${device.deviceName} was denied`);
    }
  }
}
