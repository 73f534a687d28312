import { screen } from '@testing-library/react-native';

import { SLOTS } from '@/domain/pset';
import { SimulatedTool } from '@dev/simulator/SimulatedTool';
import { TORQUE_CONTROL_PSET } from '@test/fixtures/psets';
import { pressButton, renderConnectedApp } from '@test/support/app';
import { getSheet } from '@test/support/library';

test('check 6: with all slots used, Copy to slot asks to overwrite and offers no 33rd', async () => {
  const psets = SLOTS.map(slot => ({
    slot,
    pset: { ...TORQUE_CONTROL_PSET, name: `Joint ${slot}` },
  }));
  const { tool } = await renderConnectedApp(new SimulatedTool({ configuration: { psets } }));
  await pressButton(/^Psets, 32 of 32/);

  await pressButton('Menu for Pset 5');
  await pressButton('Copy to slot');

  expect(getSheet().getAllByRole('button')).toHaveLength(32);
  expect(screen.queryByText('33')).toBeNull();

  await pressButton('Joint 32');

  expect(screen.getByText('Overwrite Pset 32?')).toBeVisible();
  expect(tool.receivedWrites).toEqual([]);
});
