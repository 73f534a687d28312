import { screen } from '@testing-library/react-native';

import { writeBackupFile } from '@/domain/library/sharedFile';
import { HINGE, NIGHT_SHIFT_BACKUP } from '@test/fixtures/library';
import { openTab, pressButton, runExternalEvent, selectRadio } from '@test/support/app';
import { renderAppWithLibrary } from '@test/support/library';

const BACKUP_FILE = writeBackupFile(NIGHT_SHIFT_BACKUP);

async function previewBackup() {
  const phone = await renderAppWithLibrary([HINGE]);
  await openTab('Library');
  await runExternalEvent(() => phone.openAttachment('backup.json', BACKUP_FILE));
  return phone;
}

async function importBackup() {
  const phone = await previewBackup();
  await pressButton('Add to Library');
  return phone;
}

test('previews the source and the Psets of a backup file', async () => {
  await previewBackup();

  expect(screen.getByText('Backup of tool 24F01873')).toBeVisible();
  expect(screen.getByText('Lock nut M6')).toBeVisible();
});

test('lists only backups under the Backups filter', async () => {
  await importBackup();

  await selectRadio('Backups 1');

  expect(screen.getByText('Door line 3, night shift')).toBeVisible();
  expect(screen.queryByText('Hinge M8')).toBeNull();
});

test('opens a backup from its row', async () => {
  await importBackup();

  await pressButton('Door line 3, night shift');

  expect(screen.getByText('CT-18P · 24F01873')).toBeVisible();
});

test('offers Replace and Keep both for a backup that the Library has', async () => {
  const phone = await importBackup();

  await runExternalEvent(() => phone.openAttachment('copy.json', BACKUP_FILE));

  expect(screen.getByRole('button', { name: 'Replace' })).toBeVisible();
  expect(screen.getByRole('button', { name: 'Keep both' })).toBeVisible();
});

test('shares an imported backup with the content that it came with', async () => {
  const phone = await importBackup();

  await pressButton('Menu for Door line 3, night shift');
  await pressButton('Share');

  expect(JSON.parse(phone.sharedFiles[0]!.text)).toEqual(JSON.parse(BACKUP_FILE));
});
