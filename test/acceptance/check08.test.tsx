import { screen } from '@testing-library/react-native';

import { SimulatedTool } from '@dev/simulator/SimulatedTool';
import { pressButton, renderConnectedApp } from '@test/support/app';
import { swapTool, takeBackup } from '@test/support/cloneScreens';

test('check 8: a CT-18P backup on a CA-60R shows "Incompatible tool" and writes nothing', async () => {
  const { phone, tool } = await renderConnectedApp(new SimulatedTool({ model: 'CT-18P' }));
  await takeBackup('Night shift');
  const otherTool = new SimulatedTool({ model: 'CA-60R', serial: '25B00317' });
  await swapTool(phone, tool, otherTool);
  await pressButton('Clone');

  await pressButton('Menu for Night shift');
  await pressButton(/Restore/);

  expect(screen.getByText('Incompatible tool')).toBeVisible();
  expect(otherTool.receivedWrites).toEqual([]);
});
