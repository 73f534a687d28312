// The Wi-Fi password is write-only. Each search must find the SSID, which shows that it could
// have found the password too.
import { inspect } from 'node:util';

import { createRestorePlan } from '@/domain/clone/restorePlan';
import type { FakePhone } from '@test/fakes/FakePhone';
import { PLANT_WIFI } from '@test/fixtures/audit';
import { fillField, pressButton, renderConnectedApp } from '@test/support/app';
import { getToolState, startConnectedServices } from '@test/support/services';

const PASSWORD = 'CorrectHorse42';

type ConnectedServices = Awaited<ReturnType<typeof startConnectedServices>>;

/** Returns a function that lists all text stored since, including rows that were deleted again. */
function watchStorage(phone: FakePhone) {
  const statements = jest.spyOn(phone.database, 'execute').mock.calls;
  return function readStoredText() {
    const { fileStore, storedItems, secrets } = phone;
    const files = fileStore.listFilePaths().map(path => Buffer.from(fileStore.readFile(path)));
    return [...statements, ...storedItems, ...secrets, ...files].join('\n');
  };
}

function expectSsidWithoutPassword(text: string | undefined) {
  expect(text).toContain('Plant-Assembly');
  expect(text).not.toContain(PASSWORD);
}

async function fillWifiForm() {
  await pressButton('Wi-Fi');
  await fillField('Password', PASSWORD);
  await fillField('Network name (SSID)', 'Plant-Assembly');
}

function writeWifi({ services }: ConnectedServices) {
  return services.setupService.writeWifi(getToolState(services), PLANT_WIFI, PASSWORD);
}

test('a draft does not store the password', async () => {
  const readStoredText = watchStorage((await renderConnectedApp()).phone);

  await fillWifiForm();

  expectSsidWithoutPassword(readStoredText());
});

test('the audit export does not hold the password', async () => {
  const { phone } = await renderConnectedApp();
  await fillWifiForm();
  await pressButton('Write');
  await pressButton('Back');

  await pressButton('Audit');
  await pressButton('Export to CSV');

  expectSsidWithoutPassword(phone.sharedFiles[0]?.text);
});

test('a write, its snapshot, a backup and its restore store the password nowhere', async () => {
  const app = await startConnectedServices();
  const { phone, services } = app;
  const readStoredText = watchStorage(phone);

  await writeWifi(app);
  const backup = await services.backupService.backUpTool('24F01873', 'Shift A');
  const options = { isReplacement: false, isWifiIncluded: true };
  const plan = createRestorePlan(backup, getToolState(services), options);
  await services.restoreService.runRestore(plan, PASSWORD);
  await jest.advanceTimersByTimeAsync(0);

  expectSsidWithoutPassword(readStoredText());
});

test('a shared backup does not hold the password', async () => {
  const app = await startConnectedServices();
  await writeWifi(app);
  const backup = await app.services.backupService.backUpTool('24F01873', 'Shift A');

  await app.services.sharedFileService.shareBackup(backup);

  expectSsidWithoutPassword(app.phone.sharedFiles[0]?.text);
});

test('a shared snapshot does not hold the password', async () => {
  const app = await startConnectedServices();
  await writeWifi(app);
  await jest.advanceTimersByTimeAsync(0);
  const [snapshot] = await app.services.snapshotService.listSnapshots('24F01873');

  await app.services.sharedFileService.shareBackup(snapshot!);

  expectSsidWithoutPassword(app.phone.sharedFiles[0]?.text);
});

test.each<[string, (app: ConnectedServices) => void]>([
  ['tool_busy', ({ tool }) => tool.setTriggerHeld(true)],
  ['read_back_mismatch', ({ tool }) => tool.faults.storeDifferentValue()],
  [
    'tool_not_responding',
    ({ phone, tool }) => tool.onChange(() => phone.usb.faults.suppressReplies()),
  ],
  ['tool_disconnected', ({ phone }) => phone.usb.faults.detachBeforeReply('write_wifi')],
])('a %s error does not hold the password', async (errorCode, injectFault) => {
  const app = await startConnectedServices();
  injectFault(app);

  const errorText = writeWifi(app).catch(error => inspect(error, { depth: null }));
  await jest.advanceTimersByTimeAsync(9000);

  expect(await errorText).toContain(errorCode);
  expect(await errorText).not.toContain(PASSWORD);
});
