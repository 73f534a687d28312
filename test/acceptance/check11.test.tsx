import { screen } from '@testing-library/react-native';

import { FakePhone } from '@test/fakes/FakePhone';
import { fillField, openTab, renderApp } from '@test/support/app';

test('check 11: in airplane mode, E012 shows its cause and remedy from local data', async () => {
  const phone = await FakePhone.create();
  phone.setOnline(false);
  await renderApp(phone);

  await openTab('Errors');
  await fillField('Search by code or text', 'E012');

  expect(screen.getByText(/^The drive was under load at start-up/)).toBeVisible();
  expect(screen.getByText(/^Lift the tool off the fastener/)).toBeVisible();
  expect(phone.cloud.requests).toEqual([]);
});
