import { screen } from '@testing-library/react-native';

import type { SharedPset } from '@/domain/library/sharedFile';
import { SimulatedTool } from '@dev/simulator/SimulatedTool';
import { AXLE_CLAMP, HINGE, LATCH, REVISED_HINGE } from '@test/fixtures/library';
import { pressButton } from '@test/support/app';
import { createDoorLineTool, renderAppWithLibrary } from '@test/support/library';

async function openLoadScreen(slot: number, library: SharedPset[], tool = createDoorLineTool()) {
  await renderAppWithLibrary(library, tool);
  await pressButton(/^Psets,/);
  await pressButton(`Menu for Pset ${slot}`);
  await pressButton('Load from Library');
  return tool;
}

test('writes the chosen virtual Pset', async () => {
  const tool = await openLoadScreen(6, [REVISED_HINGE]);

  await pressButton('Hinge M8');

  expect(tool.findPset(6)).toEqual(REVISED_HINGE.pset);
});

test('returns to the Pset List after the write', async () => {
  await openLoadScreen(6, [REVISED_HINGE]);

  await pressButton('Hinge M8');

  expect(screen.getByText('8 of 32 slots used')).toBeVisible();
});

test('lists the changed values before it overwrites a slot', async () => {
  await openLoadScreen(3, [REVISED_HINGE]);

  await pressButton('Hinge M8');

  expect(screen.getByLabelText('Torque target: from 12.0 to 12.5 N·m')).toBeVisible();
});

test('blocks a Pset of another tool family', async () => {
  const tool = await openLoadScreen(6, [AXLE_CLAMP]);

  await pressButton('Other tool family');

  expect(screen.getByText('Incompatible tool')).toBeVisible();
  expect(tool.receivedWrites).toEqual([]);
});

test('names a value beyond the range of the tool instead of clamping it', async () => {
  const tool = await openLoadScreen(6, [HINGE], new SimulatedTool({ model: 'CT-08P' }));

  await pressButton('Outside tool range');

  expect(
    screen.getByText('Torque target: Can’t be above the tool maximum of 8.0 N·m.'),
  ).toBeVisible();
  expect(tool.receivedWrites).toEqual([]);
});

test('warns before it loads a target below the rated minimum of the tool', async () => {
  const torques = { torqueMin: 1.8, torqueTarget: 2, torqueMax: 2.2 };
  const pset = { ...LATCH.pset, ...torques, thresholdTorque: 0.5, downshiftTorque: 1 };
  const tool = await openLoadScreen(6, [{ targetModel: 'CT-08P', pset }]);

  await pressButton('Latch M6');

  expect(screen.getByText(/Below 3.6 N·m, the tool’s rated minimum/)).toBeVisible();
  expect(tool.receivedWrites).toEqual([]);
});

test('leads to the Library when it is empty', async () => {
  await openLoadScreen(6, []);

  await pressButton('Open Library');

  expect(screen.getByText('Your Library is empty')).toBeVisible();
});
