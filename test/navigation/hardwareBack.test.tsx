import { screen } from '@testing-library/react-native';

import { fillField, pressButton } from '@test/support/app';
import { pressHardwareBack } from '@test/support/device';
import { renderEditor } from '@test/support/psetEditor';
import { readAuditEntries } from '@test/support/services';

test('Back closes a sheet and stays on the screen', async () => {
  await renderEditor(3);
  await pressButton(/^Strategy/);

  await pressHardwareBack();

  expect(screen.queryByRole('radio', { name: /^Angle Control/ })).toBeNull();
  expect(screen.getByRole('button', { name: 'Write' })).toBeOnTheScreen();
});

test('a second Back leaves the screen', async () => {
  await renderEditor(3);
  await pressButton(/^Strategy/);

  await pressHardwareBack();
  await pressHardwareBack();

  expect(screen.getByRole('heading', { name: 'Psets' })).toBeOnTheScreen();
});

test('Back declines a confirmation', async () => {
  const { phone } = await renderEditor(3);
  await fillField('Name', 'Hinge M10');
  await pressButton('Write');

  await pressHardwareBack();

  expect(await readAuditEntries(phone)).toEqual([]);
});

test('Back keeps the edits of the screen that it leaves', async () => {
  await renderEditor(3);
  await fillField('Name', 'Hinge M10');

  await pressHardwareBack();
  await pressButton(/^03/);

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Hinge M10');
});
