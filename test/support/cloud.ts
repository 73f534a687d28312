// Signs in to the in-memory cloud without any screen.
import type { Services } from '@/services/createServices';
import { FakePhone } from '@test/fakes/FakePhone';

import { startServices } from './services';

export const EMAIL = 'technician@example.com';

export function getMailedCode(phone: FakePhone) {
  return phone.cloud.server.mailbox.at(-1)!.code;
}

export async function signIn(phone: FakePhone, { accountService }: Services) {
  await accountService.requestCode(EMAIL);
  await accountService.signIn(EMAIL, getMailedCode(phone));
}

/** The phone stays signed in for a later `renderApp(phone)`. */
export async function startSignedInServices() {
  const phone = await FakePhone.create();
  const services = await startServices(phone);
  await signIn(phone, services);
  return { phone, services };
}
