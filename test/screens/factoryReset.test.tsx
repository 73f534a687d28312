import { screen } from '@testing-library/react-native';

import { FACTORY_CONFIGURATION } from '@/domain/configuration';
import { STRIKER_PSET } from '@dev/simulator/samplePsets';
import { createProgrammedTool } from '@test/fixtures/psets';
import { fillField, pressButton, pressControl, renderConnectedApp } from '@test/support/app';
import { readAuditEntries } from '@test/support/services';

async function renderFactoryReset(typedWord = 'RESET') {
  const app = await renderConnectedApp(createProgrammedTool());
  await pressButton('Factory Reset');
  await fillField('Type RESET to confirm', typedWord);
  return app;
}

test('says what is erased and what is kept', async () => {
  await renderFactoryReset();

  expect(screen.getByLabelText('Erased')).toHaveTextContent(/Every Pset.*General Setup.*Wi-Fi/);
  expect(screen.getByLabelText('Kept')).toHaveTextContent(
    /Calibration and firmware.*counters.*records/,
  );
});

test.each(['', 'reset', 'RESET!'])('sends nothing after "%s" is typed', async typedWord => {
  const { tool } = await renderFactoryReset(typedWord);

  await pressButton('Reset tool');

  expect(screen.getByText('Type RESET in capital letters.')).toBeVisible();
  expect(tool.receivedWrites).toEqual([]);
});

test.each(['RESET', ' RESET ', 'ＲＥＳＥＴ'])(
  'resets and audits after "%s" is typed',
  async typedWord => {
    const { phone, tool } = await renderFactoryReset(typedWord);

    await pressButton('Reset tool');

    expect(tool.getConfiguration()).toEqual(FACTORY_CONFIGURATION);
    expect(await readAuditEntries(phone)).toMatchObject([{ action: 'reset', result: 'ok' }]);
  },
);

test('takes a backup first by default', async () => {
  await renderFactoryReset();

  await pressButton('Reset tool');

  await pressButton('Clone');
  expect(screen.getByRole('button', { name: 'Door line 3, before reset' })).toHaveTextContent(
    /5 Psets/,
  );
});

test('takes no backup if the user declines it', async () => {
  await renderFactoryReset();
  await pressControl('switch', /Back up first/);

  await pressButton('Reset tool');

  await pressButton('Clone');
  expect(screen.getByText('No backups to restore')).toBeVisible();
});

test('erases nothing if the backup cannot be stored', async () => {
  const { phone, tool } = await renderFactoryReset();
  phone.database.faults.failingPattern = /INTO backups/;

  await pressButton('Reset tool');

  expect(tool.receivedWrites).toEqual([]);
});

test('does not erase a change that the app has not read yet', async () => {
  const { tool } = await renderFactoryReset();
  await pressControl('switch', /Back up first/);
  tool.writePsetElsewhere(9, STRIKER_PSET);

  await pressButton('Reset tool');

  expect(screen.getByText('The tool was changed elsewhere')).toBeOnTheScreen();
  expect(tool.receivedWrites).toEqual([]);
});
