import type { SimulatedTool } from '@dev/simulator/SimulatedTool';
import type { FakePhone } from '@test/fakes/FakePhone';

import { fillField, pressButton, runExternalEvent } from './app';

/** Stops on the Tool Home of `nextTool`, which may be `tool` itself. */
export async function swapTool(phone: FakePhone, tool: SimulatedTool, nextTool: SimulatedTool) {
  await runExternalEvent(() => phone.usb.detachTool(tool));
  await runExternalEvent(() => phone.usb.attachTool(nextTool));
  await pressButton('Connect');
}

/** Goes from Tool Home to Clone, and backs the tool up. */
export async function takeBackup(name: string) {
  await pressButton('Clone');
  await pressButton('Backup');
  await fillField('Backup name', name);
  await pressButton('Save');
}

/** Goes from Tool Home to the review of the snapshot of "Door line 3". */
export async function reviewReplacement() {
  await pressButton('Clone');
  await pressButton('Replace a tool');
  await pressButton('Door line 3');
}
