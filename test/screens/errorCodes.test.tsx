import { screen } from '@testing-library/react-native';

import { FakePhone } from '@test/fakes/FakePhone';
import { createResult } from '@test/fixtures/results';
import { fillField, openTab, pressButton, renderApp, selectRadio } from '@test/support/app';
import { openStoredResults } from '@test/support/resultScreens';

async function searchErrorCodes(query: string, windowSize?: { width: number; height: number }) {
  await renderApp(await FakePhone.create(), windowSize);
  await openTab('Errors');
  await fillField('Search by code or text', query);
}

test('expands only the first match', async () => {
  await searchErrorCodes('E01');

  expect(screen.getByRole('button', { expanded: true })).toHaveTextContent(/^E010/);
});

test('an entry shows its source version and the last sync', async () => {
  await searchErrorCodes('12');

  expect(screen.getByText('Source version 7')).toBeVisible();
  expect(screen.getByText('Not synced yet')).toBeVisible();
});

test('tapping a match shows its remedy', async () => {
  await searchErrorCodes('E01');

  await pressButton(/E012/);

  expect(screen.getByText(/^Lift the tool off the fastener/)).toBeVisible();
});

test('tapping an expanded match collapses it', async () => {
  await searchErrorCodes('E012');

  await pressButton(/E012/);

  expect(screen.queryByText('Remedy')).toBeNull();
});

test('a severity chip hides the other severities', async () => {
  await searchErrorCodes('E01');

  await selectRadio('Warning');

  expect(screen.getByText('E015')).toBeVisible();
  expect(screen.queryByText('E012')).toBeNull();
});

test('"Show all codes" clears a search and a filter that match nothing', async () => {
  await searchErrorCodes('E012');
  await selectRadio('Info');

  await pressButton('Show all codes');

  expect(screen.getByText('Self-test failed')).toBeVisible();
});

test('a tablet keeps the list and opens one entry in the second pane', async () => {
  await searchErrorCodes('E01', { width: 1200, height: 800 });

  await pressButton(/E012/);

  expect(screen.getAllByText('Transducer zero out of range')).toHaveLength(2);
  expect(screen.getAllByText('Remedy')).toHaveLength(1);
});

test('shows the codes in the device language', async () => {
  const phone = await FakePhone.create();
  phone.languageTags = ['de-DE'];
  await renderApp(phone);

  await openTab(/^(Errors|Fehler)/);

  expect(screen.getByText('Selbsttest fehlgeschlagen')).toBeVisible();
});

test('Retry loads the codes after a read failure', async () => {
  const phone = await FakePhone.create();
  await renderApp(phone);
  phone.database.faults.failingPattern = /error_codes/;
  await openTab('Errors');
  phone.database.faults.failingPattern = null;

  await pressButton('Retry');

  expect(screen.getByText('Self-test failed')).toBeVisible();
});

describe("a result's unknown code", () => {
  beforeEach(async () => {
    await openStoredResults([createResult({ status: 'error', errorCode: 'E999' })]);
    await pressButton(/rpm$/);
    await pressButton(/Error code E999/);
  });

  test('is still displayed', () => {
    expect(screen.getByText('Unknown code E999')).toBeVisible();
  });

  test('leads to the sign-in for a sync', async () => {
    await pressButton('Open Account to sync');

    expect(screen.getByLabelText('Email address')).toBeVisible();
  });

  test('is shown again after Back from Account', async () => {
    await pressButton('Open Account to sync');

    await pressButton('Back');

    expect(screen.getByText('Unknown code E999')).toBeVisible();
  });
});
