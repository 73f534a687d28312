import { roundClockOffset } from '@/domain/clockOffset';

test.each([
  [2600, 3, 'seconds', 'ahead'],
  [-90_000, 90, 'seconds', 'behind'],
  [5_400_000, 90, 'minutes', 'ahead'],
  [-7_200_000, 2, 'hours', 'behind'],
  [259_200_000, 3, 'days', 'ahead'],
  [-1_799_501_520_000, 57, 'years', 'behind'],
])('an offset of %d ms is %d %s %s', (offsetMs, count, unit, direction) => {
  expect(roundClockOffset(offsetMs)).toEqual({ count, unit, direction });
});
