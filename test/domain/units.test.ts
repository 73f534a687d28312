import fc from 'fast-check';

import { convertFromNm, convertToNm, TORQUE_FRACTION_DIGITS, TORQUE_UNITS } from '@/domain/units';

test('stores 18, 20 and 22 ft·lb as 24.40, 27.12 and 29.83 N·m', () => {
  expect([18, 20, 22].map(torque => convertToNm(torque, 'ftlb'))).toEqual([24.4, 27.12, 29.83]);
});

test('shows 18 N·m with two decimals in ft·lb and one in in·lb', () => {
  expect(TORQUE_UNITS.map(unit => convertFromNm(18, unit))).toEqual([18, 13.28, 159.3]);
});

test.each(TORQUE_UNITS)('shows a torque typed in %s as it was typed', unit => {
  const property = fc.property(fc.integer({ min: 1, max: 100_000 }), scaledTorque => {
    const torque = scaledTorque / 10 ** TORQUE_FRACTION_DIGITS[unit];
    expect(convertFromNm(convertToNm(torque, unit), unit)).toBe(torque);
  });
  fc.assert(property, { seed: 1, numRuns: 1000 });
});
