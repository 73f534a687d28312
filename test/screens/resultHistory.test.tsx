import { screen } from '@testing-library/react-native';

import type { FakePhone } from '@test/fakes/FakePhone';
import { createResult, TORQUE_HIGH } from '@test/fixtures/results';
import { pressButton, runExternalEvent, selectRadio } from '@test/support/app';
import { listRowStatuses, openStoredResults } from '@test/support/resultScreens';

let phone: FakePhone;

beforeEach(async () => {
  phone = await openStoredResults([
    createResult({ cycleNumber: 1, psetName: '=Hinge, left', ...TORQUE_HIGH }),
    createResult({ cycleNumber: 2 }),
    createResult({ cycleNumber: 3, at: new Date(2027, 0, 9, 0, 30).getTime() }),
  ]);
  await pressButton('All results');
});

test('groups results by local day', () => {
  const dayTitles = screen.getAllByRole('heading', { name: /day$/ });

  expect(dayTitles.map(title => title.props.children)).toEqual(['Today', 'Yesterday']);
});

test('filters by outcome', async () => {
  await selectRadio('NOK');

  expect(listRowStatuses()).toEqual(['Torque high']);
});

test('exports the filtered results with their limits', async () => {
  await selectRadio('NOK');

  await pressButton('Export to CSV');

  expect(phone.sharedFiles[0]?.text.trim().split('\r\n').slice(1)).toEqual([
    `2027-01-08T14:32:08+01:00,24F01873,1,3,"'=Hinge, left",a1b2c3d4,NOK,Torque high,13.42,11,12,13,47,35,,64,180,Torque high,1,,,`,
  ]);
});

test('opens from Recent tools with no tool connected', async () => {
  await runExternalEvent(() => phone.usb.faults.failRead());
  await pressButton(/24F01873/);

  await pressButton('Results');

  expect(listRowStatuses()).toEqual(['OK', 'OK', 'Torque high']);
});
