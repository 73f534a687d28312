import { screen } from '@testing-library/react-native';

import { fillField, openTab, pressButton, renderApp } from '@test/support/app';
import { startSignedInServices } from '@test/support/cloud';

test('check 12: Sync now updates the code list to version 8 and the last-sync date', async () => {
  const { phone } = await startSignedInServices();
  await renderApp(phone);
  await openTab('Errors');
  await fillField('Search by code or text', 'E027');
  expect(screen.getByText('No matching code')).toBeVisible();
  expect(screen.getByText('Version 7 · not synced yet · available offline')).toBeVisible();

  await openTab('Settings');
  await pressButton('Sync now');

  expect(screen.getByText('Last synced 9 Jan 2027, 14:32')).toBeVisible();
  await openTab('Errors');
  expect(screen.getByText('Gear backlash high')).toBeVisible();
  expect(screen.getByText('Version 8 · synced 9 Jan 2027 · available offline')).toBeVisible();
});
