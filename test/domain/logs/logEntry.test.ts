import { parseLogLine } from '@/domain/logs/logEntry';

const TIME = '2027-01-08T09:15:30.000Z';

test('reads every column of a result', () => {
  expect(parseLogLine('result', `${TIME},48213,3,12.04,47.5,180,error,E012`)).toEqual({
    kind: 'result',
    at: Date.UTC(2027, 0, 8, 9, 15, 30),
    cycleNumber: 48_213,
    psetSlot: 3,
    torque: 12.04,
    angle: 47.5,
    speedRpm: 180,
    status: 'error',
    errorCode: 'E012',
  });
});

test('keeps the measurements of a result whose status is unknown', () => {
  expect(parseLogLine('result', `${TIME},1,3,12.04,47,180,nok_yield,`)).toMatchObject({
    torque: 12.04,
    status: null,
  });
});

test.each([
  ['pset_written,3', { name: 'pset_written', value: 3 }],
  ['firmware_upgraded,2.10', { name: 'firmware_upgraded', value: '2.10' }],
  ['battery_fitted,', { name: 'battery_fitted', value: null }],
  ['locked,', { name: 'locked' }],
  ['motor_replaced,', null],
  ['pset_written,33', null],
])('reads the event %s as %j', (cells, expectedEvent) => {
  expect(parseLogLine('event', `${TIME},${cells}`)).toMatchObject({ event: expectedEvent });
});

test('an error outside a rundown has no cycle number', () => {
  expect(parseLogLine('error', `${TIME},E012,`)).toMatchObject({ cycleNumber: null });
});

test('ignores appended columns', () => {
  expect(parseLogLine('error', `${TIME},E012,7,41.5`)).toMatchObject({ cycleNumber: 7 });
});

test.each([
  ['missing columns', `${TIME},1,3`],
  ['an empty torque', `${TIME},1,3,,47,180,ok,`],
  ['a torque that is not a number', `${TIME},1,3,12.0x,47,180,ok,`],
  ['an impossible date', '2027-02-30T09:15:30.000Z,1,3,12.04,47,180,ok,'],
])('a result with %s is unreadable', (_description, line) => {
  expect(parseLogLine('result', line).kind).toBe('unreadable');
});
