import type { Backup } from '@/domain/backup';
import { createRestorePlan, type RestoreOptions } from '@/domain/clone/restorePlan';
import { FACTORY_CONFIGURATION } from '@/domain/configuration';
import type { Services } from '@/services/createServices';
import { SimulatedTool, type SimulatedToolOptions } from '@dev/simulator/SimulatedTool';
import type { FakePhone } from '@test/fakes/FakePhone';

import { connectAttachedTool, getToolState, startConnectedServices } from './services';

/** A factory-fresh CT-18P. */
export function createSpareTool(options: SimulatedToolOptions = {}) {
  const configuration = { ...FACTORY_CONFIGURATION, ...options.configuration };
  return new SimulatedTool({ serial: '24F01911', ...options, configuration });
}

export async function plugInAndConnect(phone: FakePhone, services: Services, tool: SimulatedTool) {
  services.connectionService.disconnect();
  phone.usb.detachTool(tool);
  phone.usb.attachTool(tool);
  await connectAttachedTool(phone, services);
}

/** Backs `source` up, then connects `target` instead. */
export async function prepareRestore(source: SimulatedTool, target: SimulatedTool) {
  const { phone, services } = await startConnectedServices(source);
  const backup = await services.backupService.backUpTool(source.memory.serial, 'Night shift');
  await plugInAndConnect(phone, services, target);
  return { phone, services, backup };
}

export function restoreBackup(
  services: Services,
  backup: Backup,
  { isReplacement = false, isWifiIncluded = false }: Partial<RestoreOptions> = {},
) {
  const plan = createRestorePlan(backup, getToolState(services), { isReplacement, isWifiIncluded });
  return services.restoreService.runRestore(plan, 'torque-2027');
}
