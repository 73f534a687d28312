import { screen, within } from '@testing-library/react-native';

import type { SharedPset } from '@/domain/library/sharedFile';
import { DOOR_LINE_PSETS } from '@dev/simulator/samplePsets';
import { SimulatedTool } from '@dev/simulator/SimulatedTool';
import { FakePhone } from '@test/fakes/FakePhone';

import { pressButton, renderApp } from './app';
import { startServices } from './services';

/** Slots 1–5, 8 and 12 are used, and slot 3 is active. */
export function createDoorLineTool() {
  return new SimulatedTool({ configuration: { psets: DOOR_LINE_PSETS, activeSlot: 3 } });
}

/** Renders the app with `virtualPsets` in its Library, connected to `tool` if one is given. */
export async function renderAppWithLibrary(virtualPsets: SharedPset[], tool?: SimulatedTool) {
  const phone = await FakePhone.create();
  const { sharedFileService } = await startServices(phone);
  await sharedFileService.importPsets(virtualPsets, 'keep_both');
  if (tool) {
    phone.usb.attachTool(tool);
  }
  await renderApp(phone);
  if (tool) {
    await pressButton('Connect');
  }
  return phone;
}

export function getSheet() {
  return within(screen.UNSAFE_getByProps({ role: 'dialog' }));
}
