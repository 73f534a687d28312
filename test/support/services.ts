// Starts the services without any screen. Benchmarks use this too, so it needs nothing from Jest.
import type { AuditEntry } from '@/domain/audit';
import { createServices, type Services } from '@/services/createServices';
import { SimulatedTool } from '@dev/simulator/SimulatedTool';
import type { SimulatedUsb } from '@dev/simulator/SimulatedUsb';
import { FakePhone } from '@test/fakes/FakePhone';

/** Calling it again for the same phone is an app restart. */
export async function startServices(phone: FakePhone) {
  return createServices(await phone.startAppProcess());
}

/** Connects to the device that was attached last. */
export async function connectAttachedTool(phone: FakePhone, services: Services) {
  const devices = await phone.usb.listDevices();
  await services.connectionService.connect(devices.at(-1)!);
}

export async function startConnectedServices(tool = new SimulatedTool(), usb?: SimulatedUsb) {
  const phone = await FakePhone.create(usb);
  phone.usb.attachTool(tool, { hasPermission: true });
  const services = await startServices(phone);
  await connectAttachedTool(phone, services);
  return { phone, services, tool };
}

/** The app's latest reading of the tool. */
export function getToolState(services: Services) {
  return services.connectionService.store.getState().tool!;
}

/** In the order in which they were appended. */
export async function readAuditEntries(phone: FakePhone): Promise<AuditEntry[]> {
  const rows = await phone.database.execute<AuditEntry & { detail: string }>(
    'SELECT * FROM audit_entries ORDER BY rowid',
  );
  return rows.map(row => ({ ...row, detail: JSON.parse(row.detail) }));
}
