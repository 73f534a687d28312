import { screen } from '@testing-library/react-native';

import { HINGE, LATCH } from '@test/fixtures/library';
import {
  fillField,
  openTab,
  pressButton,
  pressControl,
  renderConnectedApp,
} from '@test/support/app';
import { LANDSCAPE_WINDOW, PORTRAIT_WINDOW, resizeWindow } from '@test/support/device';
import { renderAppWithLibrary } from '@test/support/library';
import { renderEditor } from '@test/support/psetEditor';

test('rotating twice keeps the state that no draft stores', async () => {
  await renderEditor(3);
  await pressButton(/^Common Settings/);

  await resizeWindow(LANDSCAPE_WINDOW);
  await resizeWindow(PORTRAIT_WINDOW);

  expect(screen.getByRole('button', { name: /^Common Settings/ })).toBeExpanded();
});

test('a sheet still saves its text after its list has moved to the left pane', async () => {
  await renderConnectedApp();
  await openTab('Settings');
  await pressButton(/^Technician name/);
  await fillField('Name', 'Ana Ruiz');

  await resizeWindow(LANDSCAPE_WINDOW);
  await pressButton('Save');

  expect(screen.getByText('Ana Ruiz')).toBeOnTheScreen();
});

describe('the Library', () => {
  beforeEach(async () => {
    await renderAppWithLibrary([HINGE, LATCH]);
    await openTab('Library');
  });

  test('keeps its search text', async () => {
    await fillField('Search by name or model', 'latch');

    await resizeWindow(LANDSCAPE_WINDOW);

    expect(screen.getByLabelText('Search by name or model')).toHaveDisplayValue('latch');
  });

  test('keeps its selection', async () => {
    await pressButton('Select');
    await pressControl('checkbox', 'Hinge M8');

    await resizeWindow(LANDSCAPE_WINDOW);

    expect(screen.getByRole('checkbox', { name: 'Hinge M8' })).toBeChecked();
  });
});
