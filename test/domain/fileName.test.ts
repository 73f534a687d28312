import { createFileName } from '@/domain/fileName';

test.each([
  ['joins words and parts', ['Hinge M8', '24F01873'], 'Hinge-M8_24F01873_2027-01-09.csv'],
  ['drops path and URL syntax', ['../a\\b: 50%#?'], 'a-b-50_2027-01-09.csv'],
  ['keeps letters of any script', ['铰链 कील'], '铰链-कील_2027-01-09.csv'],
  ['composes a decomposed accent', ['Tu\u0308r'], 'Tür_2027-01-09.csv'],
  ['skips an empty part', ['audit', ''], 'audit_2027-01-09.csv'],
  ['falls back to the date alone', ['⚙️ !'], '2027-01-09.csv'],
  ['shortens by whole characters', ['𠀀'.repeat(60)], `${'𠀀'.repeat(48)}_2027-01-09.csv`],
])('%s', (_behaviour, nameParts, expectedName) => {
  expect(createFileName(nameParts, Date.now(), 'csv')).toBe(expectedName);
});

test('uses the local date', () => {
  expect(createFileName(['log'], Date.UTC(2027, 0, 9, 23, 30), 'zip')).toBe('log_2027-01-10.zip');
});
