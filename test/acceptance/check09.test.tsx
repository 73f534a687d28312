import { strFromU8, unzipSync } from 'fflate';

import { createToolWithEvents } from '@test/fixtures/logs';
import { pressButton, renderConnectedApp } from '@test/support/app';

test('check 9: Share opens the share sheet with a single zip that contains 3 files', async () => {
  const { phone } = await renderConnectedApp(createToolWithEvents(1, { serial: '24F01873' }));
  await pressButton('Logs');
  await pressButton('Retrieve');

  await pressButton('Share');

  expect(phone.sharedFiles).toMatchObject([
    { name: 'logs_24F01873_2027-01-09.zip', mimeType: 'application/zip' },
  ]);
  const entries = Object.entries(unzipSync(phone.sharedFiles[0]!.bytes));
  expect(Object.fromEntries(entries.map(([name, bytes]) => [name, strFromU8(bytes)]))).toEqual({
    'result-log_24F01873_2027-01-09.csv':
      'time,cycle,pset,torque_nm,angle_deg,speed_rpm,status,error_code\n',
    'event-log_24F01873_2027-01-09.csv':
      'time,event,value\n2027-01-08T09:15:30.000Z,calibrated,1\n',
    'error-log_24F01873_2027-01-09.csv': 'time,error_code,cycle\n',
  });
});
