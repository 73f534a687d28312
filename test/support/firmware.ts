// Runs firmware upgrades through the services, on the fake clock.
import type { Services } from '@/services/createServices';
import { buildPackage, type PackageOptions, type SamplePackage } from '@dev/firmware/buildPackage';
import { SimulatedTool } from '@dev/simulator/SimulatedTool';
import type { SimulatedUsb } from '@dev/simulator/SimulatedUsb';
import { FakePhone } from '@test/fakes/FakePhone';

import { signIn } from './cloud';
import { connectAttachedTool, readAuditEntries, startServices } from './services';

/** 20 blocks, so that each one is 5%. */
const SMALL_IMAGE_LENGTH = 20 * 1024;

export function buildSmallPackage(options?: PackageOptions) {
  return buildPackage({ imageLength: SMALL_IMAGE_LENGTH, ...options });
}

export async function advanceUntilSettled<Value>(task: Promise<Value>) {
  let isSettled = false;
  void Promise.allSettled([task]).then(() => (isSettled = true));
  while (!isSettled) {
    await jest.advanceTimersByTimeAsync(50);
  }
  return task;
}

export async function openPackage(phone: FakePhone, services: Services, bytes: Uint8Array) {
  await phone.fileStore.writeFile('/cache/opened', bytes);
  return services.upgradeService.openPackage('/cache/opened');
}

/** Publishes the packages, signs in and syncs the listing. */
export async function listPackages(
  phone: FakePhone,
  services: Services,
  ...packages: SamplePackage[]
) {
  for (const { manifest, bytes } of packages) {
    phone.cloud.server.publishFirmware({ model: manifest.model, version: manifest.version }, bytes);
  }
  await signIn(phone, services);
  await services.syncService.syncCatalogues();
}

interface UpgradeOptions {
  tool?: SimulatedTool;
  usb?: SimulatedUsb;
  samplePackage?: SamplePackage;
}

/** Stores a package, and then connects the tool. */
export async function prepareUpgrade({
  tool = new SimulatedTool(),
  usb,
  samplePackage = buildSmallPackage(),
}: UpgradeOptions = {}) {
  const phone = await FakePhone.create(usb);
  let services = await startServices(phone);
  const file = await openPackage(phone, services, samplePackage.bytes);

  async function reconnectTool() {
    phone.usb.attachTool(tool);
    await advanceUntilSettled(connectAttachedTool(phone, services));
  }
  await reconnectTool();

  function startUpgrade() {
    return services.upgradeService.startUpgrade(
      services.connectionService.store.getState().info!,
      file,
    );
  }
  return {
    phone,
    tool,
    file,
    reconnectTool,
    startUpgrade,
    runUpgrade: () => advanceUntilSettled(startUpgrade()),
    restartApp: async () => void (services = await startServices(phone)),
    getServices: () => services,
    getUpgradeState: () => services.upgradeService.store.getState(),
  };
}

export function getBlockOffsets(tool: SimulatedTool) {
  return tool.receivedRequests
    .filter(request => request.command === 'send_block')
    .map(request => request.offset as number);
}

/** Each audit entry's failure code, or `ok`. */
export async function readAuditOutcomes(phone: FakePhone) {
  return (await readAuditEntries(phone)).map(entry => entry.failureCode ?? 'ok');
}
