import { parseDecimal, roundDecimal } from '@/domain/decimal';

test.each([
  '12.5',
  '12,5',
  ' 12,50 ',
  '+12.5',
  '１２．５',
  '１２，５',
  '12。5',
  '\u00A012.5\u3000',
])('reads %j as 12.5', text => {
  expect(parseDecimal(text, 2)).toEqual({ value: 12.5 });
});

test.each([
  ['12,', 12],
  [',5', 0.5],
])('reads the unfinished number %j as %d', (text, value) => {
  expect(parseDecimal(text, 2)).toEqual({ value });
});

test.each([
  '12,5x',
  '12 N·m',
  '1 000',
  '1,000.5',
  '1.000,5',
  '1e3',
  '0x10',
  '12²',
  '-',
  'Infinity',
])('refuses %j instead of reading part of it', text => {
  expect(parseDecimal(text, 2)).toEqual({ errorCode: 'not_a_number' });
});

test.each(['', '  '])('reports %j as empty', text => {
  expect(parseDecimal(text, 2)).toEqual({ errorCode: 'empty' });
});

test.each([
  ['1,000', 2],
  ['12.25', 1],
  ['90.0', 0],
])('refuses %j in a field with %d decimals', (text, maxFractionDigits) => {
  expect(parseDecimal(text, maxFractionDigits)).toEqual({ errorCode: 'too_many_decimals' });
});

test('rounds a decimal half up although its binary value is lower', () => {
  expect(roundDecimal(1.005, 2)).toBe(1.01);
});
