import { screen } from '@testing-library/react-native';

import { SimulatedTool } from '@dev/simulator/SimulatedTool';
import { FakePhone } from '@test/fakes/FakePhone';
import { createProgrammedTool } from '@test/fixtures/psets';
import {
  fillField,
  openTab,
  pressButton,
  renderApp,
  renderConnectedApp,
  runExternalEvent,
} from '@test/support/app';
import { swapTool, takeBackup } from '@test/support/cloneScreens';

async function renderBackupDetail() {
  const app = await renderConnectedApp(createProgrammedTool());
  await takeBackup('Night shift');
  await pressButton('Back');
  await openTab('Library');
  await pressButton('Night shift');
  return app;
}

test('Clone lists compatible backups above newer incompatible ones', async () => {
  const { phone, tool } = await renderConnectedApp();
  const otherTool = new SimulatedTool({ model: 'CA-60R', serial: '25B00317' });
  await takeBackup('Week 1');
  await swapTool(phone, tool, otherTool);
  await takeBackup('Week 2');
  await swapTool(phone, otherTool, tool);

  await pressButton('Clone');

  const texts = screen.getAllByText(
    /^Week \d$|^Restore a backup|^Not for this tool|^Other tool family/,
  );
  expect(texts.map(text => text.props.children)).toEqual([
    'Restore a backup',
    'Week 1',
    'Not for this tool',
    'Week 2',
    'Other tool family',
  ]);
});

test('a full disk during a backup says so and keeps the earlier backups', async () => {
  const { phone } = await renderConnectedApp();
  await takeBackup('Week 1');
  await pressButton('Back');
  phone.database.faults.isDiskFull = true;

  await takeBackup('Week 2');

  expect(screen.getByText(/^Free some space and try again/)).toBeOnTheScreen();
  expect(await phone.database.execute('SELECT name FROM backups ORDER BY name')).toEqual([
    { name: null },
    { name: 'Week 1' },
  ]);
});

test('the name of a failed backup is offered again', async () => {
  const { phone } = await renderConnectedApp();
  phone.database.faults.isDiskFull = true;
  await takeBackup('Week 2');
  await pressButton('Close');

  await pressButton('Backup');

  expect(screen.getByLabelText('Backup name')).toHaveDisplayValue('Week 2');
});

test('the detail shows every value of a Pset', async () => {
  await renderBackupDetail();

  await pressButton('Hinge M8');

  expect(screen.getByLabelText(/^Angle max.*64°/)).toBeOnTheScreen();
});

test('the detail asks for a tool instead of offering Restore while none is connected', async () => {
  const { phone, tool } = await renderBackupDetail();

  await runExternalEvent(() => phone.usb.detachTool(tool));

  expect(screen.getByText('Connect a tool to restore these values.')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Restore' })).toBeNull();
});

test('Restore from the Library begins a new review while a finished one is still open', async () => {
  const phone = await FakePhone.create();
  phone.usb.attachTool(new SimulatedTool());
  // Only a wide window keeps the tabs beside the flow.
  await renderApp(phone, { width: 1180, height: 820 });
  await pressButton('Connect');
  await takeBackup('Night shift');
  await openTab('Library');
  await pressButton('Night shift');
  await pressButton('Restore');
  await pressButton('Restore');
  await openTab('Library');

  await pressButton('Restore');

  expect(screen.getByText('What changes on this tool')).toBeVisible();
});

test('a restore that was opened from the Library does not reopen for the next tool', async () => {
  const { phone, tool } = await renderBackupDetail();
  await pressButton('Restore');

  await swapTool(phone, tool, createProgrammedTool('24F01911'));

  expect(screen.getByRole('button', { name: 'Disconnect' })).toBeVisible();
});

test('Rename changes the name', async () => {
  await renderBackupDetail();
  await pressButton('More actions');
  await pressButton('Rename');

  await fillField('Backup name', ' Day shift ');
  await pressButton('Rename');

  expect(screen.getByRole('heading', { name: 'Day shift' })).toBeVisible();
});

test('Delete removes the backup after a confirmation', async () => {
  await renderBackupDetail();
  await pressButton('More actions');
  await pressButton('Delete');

  await pressButton('Delete');

  expect(screen.getByText('Create a virtual Pset')).toBeVisible();
});

test('Share sends the backup as one file', async () => {
  const { phone } = await renderBackupDetail();
  await pressButton('More actions');

  await pressButton('Share');

  expect(phone.sharedFiles).toMatchObject([{ name: 'Night-shift_24F01873_2027-01-09.json' }]);
});
