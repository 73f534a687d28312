import { screen } from '@testing-library/react-native';

import { SimulatedTool } from '@dev/simulator/SimulatedTool';
import { DOOR_LINE_SETUP } from '@test/fixtures/audit';
import { advanceTime, pressButton, renderConnectedApp, runExternalEvent } from '@test/support/app';
import { readAuditEntries } from '@test/support/services';

async function renderLockedTool() {
  const setup = { ...DOOR_LINE_SETUP, lockOnNok: true };
  const app = await renderConnectedApp(new SimulatedTool({ configuration: { setup } }));
  await runExternalEvent(() => app.tool.runRundown('stripped_thread'));
  await advanceTime(2000);
  return app;
}

test('Tool Home shows that a NOK has locked the tool', async () => {
  await renderLockedTool();

  expect(screen.getByText('Tool locked after a NOK')).toBeVisible();
});

test('Unlock removes the banner', async () => {
  await renderLockedTool();

  await pressButton('Unlock');

  expect(screen.queryByText('Tool locked after a NOK')).toBeNull();
});

test('Unlock is audited as a setup write', async () => {
  const { phone } = await renderLockedTool();

  await pressButton('Unlock');

  expect(await readAuditEntries(phone)).toMatchObject([
    { action: 'write_setup', result: 'ok', detail: { kind: 'unlock' } },
  ]);
});
