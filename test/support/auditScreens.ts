import type { FakePhone } from '@test/fakes/FakePhone';
import { type EntryOptions, storeAuditEntries } from '@test/fixtures/audit';

import { pressButton, renderConnectedApp } from './app';

export async function openAuditLog(
  entries: EntryOptions[],
  faults?: Partial<FakePhone['database']['faults']>,
) {
  const { phone } = await renderConnectedApp();
  await storeAuditEntries(phone.database, entries);
  Object.assign(phone.database.faults, faults);
  await pressButton('Audit');
  return phone;
}
