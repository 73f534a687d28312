import { screen, within } from '@testing-library/react-native';

import type { Result } from '@/domain/result';
import { SimulatedTool } from '@dev/simulator/SimulatedTool';
import { FakePhone } from '@test/fakes/FakePhone';
import { storeResults } from '@test/fixtures/results';
import { pressButton, renderApp, renderConnectedApp } from '@test/support/app';
import { startServices } from '@test/support/services';

export async function openLiveResults(tool?: SimulatedTool) {
  const connection = await renderConnectedApp(tool);
  await pressButton(/^Live Results/);
  return connection;
}

/** Stops on Tool Home, with `results` stored on the phone and no longer on the tool. */
export async function connectWithResults(results: Result[], settings = {}) {
  const phone = await FakePhone.create();
  const tool = new SimulatedTool();
  const { database, settingsService } = await startServices(phone);
  await storeResults(database, tool.memory.serial, results);
  await settingsService.updateSettings(settings);
  phone.usb.attachTool(tool);
  await renderApp(phone);
  await pressButton('Connect');
  return { phone, tool };
}

export async function openStoredResults(results: Result[]) {
  const { phone } = await connectWithResults(results);
  await pressButton(/^Live Results/);
  return phone;
}

/** The status of each rendered result row, from top to bottom. */
export function listRowStatuses() {
  return screen
    .queryAllByRole('button', { name: /rpm$/ })
    .map(row => within(row).getByText(/^[A-Za-z ]+$/).props.children);
}
