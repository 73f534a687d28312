import { screen, within } from '@testing-library/react-native';

import type { Result } from '@/domain/result';
import { SimulatedTool } from '@dev/simulator/SimulatedTool';
import { FakePhone } from '@test/fakes/FakePhone';
import { storeResults } from '@test/fixtures/results';
import { pressButton, renderApp, renderConnectedApp } from '@test/support/app';

export async function openLiveResults(tool?: SimulatedTool) {
  const connection = await renderConnectedApp(tool);
  await pressButton(/^Live Results/);
  return connection;
}

/** Opens Live Results with `results` stored on the phone and no longer on the tool. */
export async function openStoredResults(results: Result[]) {
  const phone = await FakePhone.create();
  const tool = new SimulatedTool();
  phone.usb.attachTool(tool, { hasPermission: true });
  await renderApp(phone);
  await storeResults(phone.database, tool.memory.serial, results);
  await pressButton('Connect');
  await pressButton(/^Live Results/);
  return phone;
}

/** The status of each rendered result row, from top to bottom. */
export function listRowStatuses() {
  return screen
    .queryAllByRole('button', { name: /rpm$/ })
    .map(row => within(row).getByText(/^[A-Za-z ]+$/).props.children);
}
