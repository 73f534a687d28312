import { fireEvent, screen } from '@testing-library/react-native';

import { openTab, pressButton, renderConnectedApp, runExternalEvent } from '@test/support/app';
import {
  hideKeyboard,
  LANDSCAPE_WINDOW,
  PORTRAIT_WINDOW,
  resizeWindow,
  showKeyboard,
} from '@test/support/device';
import { sumEdgeSpacing } from '@test/support/layout';
import { renderEditor } from '@test/support/psetEditor';

async function renderPromptSheet() {
  await renderConnectedApp();
  await openTab('Settings');
  await pressButton(/^Technician name/);
}

describe.each([
  ['screen', () => renderEditor(3), 'Pset 3', 'Write'],
  ['sheet', renderPromptSheet, 'Technician name', 'Save'],
])('a %s', (_container, renderForm, title, buttonName) => {
  beforeEach(() => renderForm());

  test('keeps its main button 12 dp above a 300 dp keyboard', async () => {
    const button = screen.getByRole('button', { name: buttonName });
    const nativeEvent = { layout: { x: 0, y: 0, ...PORTRAIT_WINDOW } };
    await runExternalEvent(() => fireEvent(button, 'layout', { nativeEvent, persist() {} }));

    await showKeyboard(544);

    expect(sumEdgeSpacing(button, 'Bottom')).toBe(312);
  });

  test('keeps its title above a portrait keyboard', async () => {
    await showKeyboard(544);

    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
  });

  test('hides its title, not its field or button, above a landscape keyboard', async () => {
    await resizeWindow(LANDSCAPE_WINDOW);

    await showKeyboard(170);

    expect(screen.queryByRole('heading', { name: title })).toBeNull();
    expect(screen.getByLabelText('Name')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: buttonName })).toBeOnTheScreen();
  });

  test('shows its title again when the landscape keyboard closes', async () => {
    await resizeWindow(LANDSCAPE_WINDOW);
    await showKeyboard(170);

    await hideKeyboard();

    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
  });
});
