import { screen } from '@testing-library/react-native';

import { pressButton, renderConnectedApp } from '@test/support/app';
import { enterReadings, openMeasureStep } from '@test/support/calibration';

test('check 10: readings that give a factor of 1.2 are rejected, and the factor is unchanged', async () => {
  const { tool } = await renderConnectedApp();
  await openMeasureStep();

  await enterReadings(tool, [1.2, 1.2, 1.2]);
  await pressButton('Review');

  expect(screen.getByText('Calibration rejected')).toBeVisible();
  expect(screen.getByText('1.2000')).toBeVisible();
  expect(screen.getByText('Factor outside 0.90–1.10')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Write' })).toBeNull();
  expect(tool.receivedWrites).toEqual([]);
  expect(tool.memory.calibration.calibrationFactor).toBe(1);
});
