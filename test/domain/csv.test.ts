import { formatCsvRows } from '@/domain/csv';

test('English uses commas and decimal points', () => {
  expect(formatCsvRows([['Hinge', 1234.5, null]], 'en-US')).toBe('Hinge,1234.5,\r\n');
});

test('German uses semicolons and decimal commas', () => {
  expect(formatCsvRows([['Hinge', 1234.5, null]], 'de-DE')).toBe('Hinge;1234,5;\r\n');
});

test('a time is ISO 8601 with the local offset', () => {
  const times = [new Date('2027-01-09T13:32:05Z'), new Date('2027-07-09T22:30:00Z')];

  expect(formatCsvRows([times], 'de')).toBe(
    '2027-01-09T14:32:05+01:00;2027-07-10T00:30:00+02:00\r\n',
  );
});

test('text with a delimiter, quote or line break stays in its cell', () => {
  expect(formatCsvRows([['a;b', '1/4" bit', 'a\nb']], 'de')).toBe('"a;b";"1/4"" bit";"a\nb"\r\n');
});

test.each([
  '=1+1',
  '+1+1',
  '-1+1',
  '@SUM(A1)',
  '  =1+1',
  '\t=1',
  '\r=1',
  '＝1+1',
  '=1\n+1',
  '-1\n+1',
])('escapes the formula %j', formula => {
  expect(formatCsvRows([[formula]], 'en')).toBe(`"'${formula}"\r\n`);
});

test.each([
  ['en', '-1.5\r\n'],
  ['de', '-1,5\r\n'],
])('a negative number is not escaped in %s', (languageTag, expectedText) => {
  expect(formatCsvRows([[-1.5]], languageTag)).toBe(expectedText);
});

test('no rows add no blank line', () => {
  expect(formatCsvRows([], 'en')).toBe('');
});
