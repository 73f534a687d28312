import { screen } from '@testing-library/react-native';

import { fillField, pressButton } from '@test/support/app';
import { renderEditor } from '@test/support/psetEditor';

test('check 4: min 12, target 10 and max 15 give an inline error, and nothing is sent', async () => {
  const { tool } = await renderEditor(6);

  await fillField('Torque min', '12');
  await fillField('Torque target', '10');
  await fillField('Torque max', '15');
  await pressButton('Write');

  expect(screen.getByText('Min can’t be above the target of 10.0 N·m.')).toBeVisible();
  expect(tool.receivedWrites).toEqual([]);
});
