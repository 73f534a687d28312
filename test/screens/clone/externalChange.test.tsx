import { screen } from '@testing-library/react-native';

import { LATCH_PSET } from '@dev/simulator/samplePsets';
import { createProgrammedTool } from '@test/fixtures/psets';
import { pressButton, renderConnectedApp } from '@test/support/app';
import { swapTool } from '@test/support/cloneScreens';

async function renderChangedTool() {
  const app = await renderConnectedApp(createProgrammedTool());
  await pressButton('Disconnect');
  app.tool.writePsetElsewhere(1, { ...LATCH_PSET, torqueTarget: 8.3 });
  await pressButton('Connect');
  return app;
}

test('the banner opens the old and new values', async () => {
  await renderChangedTool();

  await pressButton('Changed since last connection');

  expect(screen.getByLabelText('Torque target: from 8.0 to 8.3 N·m')).toBeOnTheScreen();
});

test('the banner remains after a reconnection', async () => {
  const { phone, tool } = await renderChangedTool();

  await swapTool(phone, tool, tool);

  expect(screen.getByText('Changed since last connection')).toBeVisible();
});

test('the list of snapshots names what changed', async () => {
  await renderChangedTool();
  await pressButton('Clone');

  await pressButton('Snapshots');

  expect(screen.getByRole('button', { name: 'Latest' })).toHaveTextContent(/Changed: Pset 1$/);
});

test('Keep changes removes the banner', async () => {
  await renderChangedTool();
  await pressButton('Changed since last connection');

  await pressButton('Keep changes');

  expect(screen.queryByText('Changed since last connection')).toBeNull();
});

test('Restore snapshot brings the earlier values back', async () => {
  const { tool } = await renderChangedTool();
  await pressButton('Changed since last connection');

  await pressButton('Restore snapshot');
  await pressButton('Restore');

  expect(tool.findPset(1)).toMatchObject({ torqueTarget: 8 });
});

test('the banner remains if the user leaves the restore before writing', async () => {
  await renderChangedTool();
  await pressButton('Changed since last connection');
  await pressButton('Restore snapshot');

  await pressButton('Back');

  expect(screen.getByText('Changed since last connection')).toBeVisible();
});

test('a completed restore removes the banner', async () => {
  await renderChangedTool();
  await pressButton('Changed since last connection');
  await pressButton('Restore snapshot');

  await pressButton('Restore');
  await pressButton('Done');

  expect(screen.queryByText('Changed since last connection')).toBeNull();
});
