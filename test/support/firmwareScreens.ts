import type { PackageOptions } from '@dev/firmware/buildPackage';
import { SimulatedTool } from '@dev/simulator/SimulatedTool';
import { SimulatedUsb } from '@dev/simulator/SimulatedUsb';
import { FakePhone } from '@test/fakes/FakePhone';

import { advanceTime, pressButton, renderApp } from './app';
import { buildSmallPackage, listPackages } from './firmware';
import { startServices } from './services';

export const REBOOT_DURATION_MS = 1250;

/** Stops on Tool Home, with version 2.5.0 listed. */
export async function renderWithListing({
  tool = new SimulatedTool(),
  usb = new SimulatedUsb(),
} = {}) {
  const phone = await FakePhone.create(usb);
  await listPackages(phone, await startServices(phone), buildSmallPackage());
  usb.attachTool(tool);
  await renderApp(phone);
  await pressButton('Connect');
  await advanceTime(2000);
  return { phone, tool };
}

export async function chooseFile(phone: FakePhone, options?: PackageOptions) {
  phone.setPickedFile('firmware.zip', buildSmallPackage(options).bytes);
  await pressButton('Choose a file');
}

export async function renderCheckStep(options?: PackageOptions, tool?: SimulatedTool) {
  const app = await renderWithListing({ tool });
  await pressButton('Firmware');
  await chooseFile(app.phone, options);
  return app;
}

/** Renders after each of the two reboots. */
export async function installFirmware() {
  await pressButton('Install 2.5.0');
  await advanceTime(REBOOT_DURATION_MS);
  await advanceTime(REBOOT_DURATION_MS);
}
