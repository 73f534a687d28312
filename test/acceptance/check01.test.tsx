import { screen } from '@testing-library/react-native';

import { FakePhone } from '@test/fakes/FakePhone';
import { openTab, renderApp } from '@test/support/app';

test('check 1: a fresh install shows "Plug in tool" and an empty Library', async () => {
  await renderApp(await FakePhone.create());

  await openTab('Tool');
  expect(screen.getByText('Plug in tool')).toBeVisible();

  await openTab('Library');
  expect(screen.getByText('Your Library is empty')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Create a virtual Pset' })).toBeVisible();
});
