import { screen } from '@testing-library/react-native';

import { createProgrammedTool } from '@test/fixtures/psets';
import {
  fillField,
  pressButton,
  renderConnectedApp,
  restartApp,
  runExternalEvent,
} from '@test/support/app';
import { swapTool } from '@test/support/cloneScreens';

/** Opens the tool's page after an app restart, with nothing plugged in. */
async function renderRecentTool() {
  const { phone, tool } = await renderConnectedApp(createProgrammedTool());
  await runExternalEvent(() => phone.usb.detachTool(tool));
  await restartApp(phone);
  await pressButton('CT-18P · 24F01873 · Today');
}

test.each([
  ['Statistics', 'Statistics'],
  ['Results', 'All results'],
  ['Logs', 'Logs'],
  ['Calibration history', 'Calibration history'],
  ['Snapshots', 'Snapshots'],
  ['Audit Log', 'Audit Log'],
])('%s opens with nothing plugged in', async (linkName, heading) => {
  await renderRecentTool();

  await pressButton(linkName);

  expect(screen.getByRole('heading', { name: heading })).toBeVisible();
});

test('a snapshot shows its Psets with nothing plugged in', async () => {
  await renderRecentTool();
  await pressButton('Snapshots');

  await pressButton('Latest');

  expect(screen.getByText('Seal plate')).toBeVisible();
});

test('a snapshot can be kept in the Library', async () => {
  await renderRecentTool();
  await pressButton('Snapshots');
  await pressButton(/^Menu for Today/);
  await pressButton('Save to Library');

  await pressButton('Save');

  expect(screen.getByText('Door line 3, 9 Jan 2027 saved to the Library')).toBeOnTheScreen();
});

test('a tool beyond those on Connect is found by its serial', async () => {
  const { phone, tool } = await renderConnectedApp();
  let connectedTool = tool;
  for (const serial of ['A1', 'A2', 'A3', 'A4', 'A5']) {
    const nextTool = createProgrammedTool(serial);
    await swapTool(phone, connectedTool, nextTool);
    connectedTool = nextTool;
  }
  await pressButton('Disconnect');
  await pressButton('Show all 6');

  await fillField('Search by name, model or serial', '1873');

  expect(screen.getByText(/^CT-18P · /)).toHaveTextContent('CT-18P · 24F01873 · Today');
});
