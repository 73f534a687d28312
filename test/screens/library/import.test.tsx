import { screen } from '@testing-library/react-native';

import { type SharedPset, writePsetFile } from '@/domain/library/sharedFile';
import type { IncomingFiles } from '@/platform/files';
import { buildPackage } from '@dev/firmware/buildPackage';
import { createExternalFile } from '@dev/platform/memoryExternalFile';
import { FakePhone } from '@test/fakes/FakePhone';
import { HINGE, LATCH, REVISED_HINGE } from '@test/fixtures/library';
import { fillField, mountApp, openTab, pressButton, runExternalEvent } from '@test/support/app';
import { createDoorLineTool, renderAppWithLibrary } from '@test/support/library';

const HINGE_FILE = writePsetFile([HINGE]);
const REVISED_HINGE_FILE = writePsetFile([REVISED_HINGE]);

async function pickFile(library: SharedPset[], content: string | Uint8Array) {
  const phone = await renderAppWithLibrary(library);
  phone.setPickedFile('attachment.dat', content);
  await openTab('Library');
  await pressButton('Import');
  return phone;
}

describe('a picked file', () => {
  test('is previewed with its values', async () => {
    await pickFile([], HINGE_FILE);

    expect(screen.getByLabelText(/^Threshold torque: .*3.0 N·m$/)).toBeVisible();
  });

  test('is not saved if the user goes back', async () => {
    await pickFile([], HINGE_FILE);

    await pressButton('Back');

    expect(screen.getByText('Your Library is empty')).toBeVisible();
  });

  test('is listed after Add to Library', async () => {
    await pickFile([], HINGE_FILE);

    await pressButton('Add to Library');

    expect(screen.getByLabelText('Menu for Hinge M8')).toBeVisible();
  });

  test('shows how it differs from its duplicate', async () => {
    await pickFile([HINGE], REVISED_HINGE_FILE);

    expect(screen.getByLabelText('Torque target: from 12.0 to 12.5 N·m')).toBeVisible();
  });

  test('overwrites its duplicate on Replace', async () => {
    await pickFile([HINGE], REVISED_HINGE_FILE);

    await pressButton('Replace');

    expect(screen.getByRole('button', { name: /^Hinge M8/ })).toHaveTextContent(/12.5 N·m/);
  });

  test('is listed beside its duplicate on Keep both', async () => {
    await pickFile([HINGE], REVISED_HINGE_FILE);

    await pressButton('Keep both');

    expect(screen.getByRole('button', { name: 'Hinge M8' })).toHaveTextContent(/12.0 N·m/);
    expect(screen.getByRole('button', { name: 'Hinge M8 (2)' })).toHaveTextContent(/12.5 N·m/);
  });

  test('is refused with the cause if it was edited', async () => {
    await pickFile([], HINGE_FILE.replace('"torqueTarget": 12', '"torqueTarget": 13'));

    expect(screen.getByText('The file was changed after it was shared')).toBeVisible();
  });

  test('can be imported again from its preview after a full disk', async () => {
    const phone = await pickFile([], HINGE_FILE);
    phone.database.faults.isDiskFull = true;
    await pressButton('Add to Library');
    await pressButton('Close');

    phone.database.faults.isDiskFull = false;
    await pressButton('Add to Library');

    expect(screen.getByLabelText('Menu for Hinge M8')).toBeVisible();
  });

  test('is stored as firmware if it is a zip', async () => {
    await pickFile([], buildPackage({ imageLength: 1024 }).bytes);

    expect(screen.getByText('CT-18P 2.5.0 is on this device')).toBeOnTheScreen();
  });
});

describe('a file that another app opens', () => {
  test('is previewed at a cold start', async () => {
    const phone = await FakePhone.create();
    const launchFiles = [createExternalFile(phone.fileStore, 'hinge.json', HINGE_FILE)];
    const incomingFiles: IncomingFiles = {
      onFileOpened(listener) {
        launchFiles.splice(0).forEach(listener);
        return () => {};
      },
    };

    await mountApp({ ...(await phone.startAppProcess()), incomingFiles });

    expect(screen.getByText('1 virtual Pset')).toBeVisible();
  });

  test('returns to the open editor with its edits', async () => {
    const phone = await renderAppWithLibrary([], createDoorLineTool());
    await pressButton('Hinge M8');
    await fillField('Torque target', '12,7');

    await runExternalEvent(() => phone.openAttachment('hinge.json', HINGE_FILE));
    await pressButton('Add to Library');

    expect(screen.getByLabelText('Torque target')).toHaveDisplayValue('12,7');
  });

  test('leaves the preview of an earlier file open below it', async () => {
    const phone = await pickFile([], HINGE_FILE);

    await runExternalEvent(() => phone.openAttachment('latch.json', writePsetFile([LATCH])));
    await pressButton('Add to Library');

    expect(screen.getByText('attachment.dat')).toBeVisible();
  });

  test('is refused with the cause if it is unrelated', async () => {
    const phone = await renderAppWithLibrary([]);

    await runExternalEvent(() => phone.openAttachment('hinge.json', '%PDF-1.7'));

    expect(screen.getByText('Not a Snugpoint file')).toBeVisible();
  });
});
