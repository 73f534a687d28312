import { screen } from '@testing-library/react-native';

import { createProgrammedTool } from '@test/fixtures/psets';
import { fillField, pressButton, renderConnectedApp } from '@test/support/app';
import { takeBackup } from '@test/support/cloneScreens';

test('check 7: restoring a backup returns a changed Pset to its earlier values', async () => {
  const { tool } = await renderConnectedApp(createProgrammedTool());
  await takeBackup('Night shift');
  await pressButton('Back');
  await pressButton('Latch M6');
  await fillField('Torque target', '8.3');
  await pressButton('Write');
  await pressButton('Overwrite');
  await pressButton('Back');
  expect(tool.findPset(1)).toMatchObject({ torqueTarget: 8.3 });

  await pressButton('Clone');
  await pressButton('Night shift');
  await pressButton('Restore');

  expect(screen.getByText('Restored and verified')).toBeVisible();
  expect(tool.findPset(1)).toMatchObject({ torqueMin: 7.5, torqueTarget: 8, torqueMax: 8.5 });
});
