import { screen } from '@testing-library/react-native';

import { FakePhone } from '@test/fakes/FakePhone';
import { openTab, pressButton, renderApp } from '@test/support/app';

beforeEach(async () => {
  await renderApp(await FakePhone.create());
  await openTab('Settings');
  await pressButton('About');
});

test('shows the app’s version and the device', () => {
  expect(screen.getByText('1.0.0 (build 1)')).toBeOnTheScreen();
  expect(screen.getByText('Test phone')).toBeOnTheScreen();
  expect(screen.getByText('Android 16')).toBeOnTheScreen();
});

test('opens the licence text of a package', async () => {
  await pressButton(/@babel\/runtime/);

  expect(screen.getByText(/Permission is hereby granted/)).toBeOnTheScreen();
});
