import { createProgrammedTool } from '@test/fixtures/psets';

import { pressButton, renderConnectedApp, selectRadio } from './app';

/** Starts on Tool Home. */
export async function openSlot(slot: number) {
  await pressButton(/^Psets/);
  await pressButton(new RegExp(`^${String(slot).padStart(2, '0')}`));
}

export async function renderEditor(slot: number, tool = createProgrammedTool()) {
  const app = await renderConnectedApp(tool);
  await openSlot(slot);
  return app;
}

export async function chooseStrategy(name: RegExp) {
  await pressButton(/^Strategy/);
  await selectRadio(name);
}

export async function addStep(typeName: string) {
  await pressButton('Add step');
  await pressButton(new RegExp(`^${typeName}`));
}
