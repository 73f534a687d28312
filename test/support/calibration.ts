import type { SimulatedTool } from '@dev/simulator/SimulatedTool';

import { fillField, pressButton, runExternalEvent } from './app';

/** Goes from Tool Home to the Measure step. */
export async function openMeasureStep(technicianName = '') {
  await pressButton(/^Calibration/);
  await fillField('Serial number', 'RT-2041');
  await fillField('Certificate number', 'DAkkS-26-1187');
  await fillField('Technician (optional)', technicianName);
  await pressButton('Start measuring');
}

/** Runs the tool once for each ratio, and enters the tool's torque times that ratio. */
export async function enterReadings(tool: SimulatedTool, ratios: number[]) {
  for (const [index, ratio] of ratios.entries()) {
    await runExternalEvent(() => tool.runRundown());
    await fillField(
      `Reference ${index + 1}`,
      (tool.getResults().at(-1)!.torque * ratio).toFixed(3),
    );
  }
}
