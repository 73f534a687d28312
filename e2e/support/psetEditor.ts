import type { PreviewApp } from './PreviewApp';

/** Opens the default scenario and stops in the editor of `slot`. */
export async function openSlotEditor(app: PreviewApp, slot: number) {
  await app.openConnectedApp();
  await app.pressButton(/^Psets/);
  await app.pressButton(new RegExp(`^${String(slot).padStart(2, '0')}`));
  await app.waitForText('Common Settings');
}

export async function addSteps(app: PreviewApp, typeNames: string[]) {
  for (const typeName of typeNames) {
    await app.pressButton('Add step');
    await app.pressButton(new RegExp(`^${typeName}`));
  }
}

export async function fillTorques(app: PreviewApp, min: string, target: string, max: string) {
  await app.fillField('Torque min', min);
  await app.fillField('Torque target', target);
  await app.fillField('Torque max', max);
}
