import { createBackup } from '@/domain/backup';
import { createBackupSearch, createVirtualPsetSearch } from '@/domain/library/librarySearch';
import { AXLE_CLAMP, createNamedPset, HINGE, NIGHT_SHIFT_BACKUP } from '@test/fixtures/library';

const searchPsets = createVirtualPsetSearch(
  [HINGE, AXLE_CLAMP, createNamedPset('Türschloß (M6)')].map((sharedPset, index) => ({
    ...sharedPset,
    id: String(index),
    updatedAt: 0,
  })),
);

test.each([
  [' ', ['Hinge M8', 'Axle clamp', 'Türschloß (M6)']],
  ['HINGE', ['Hinge M8']],
  ['m8 hinge', ['Hinge M8']],
  ['ca60', ['Axle clamp']],
  ['turschloss', ['Türschloß (M6)']],
  ['(m6', ['Türschloß (M6)']],
  ['hinge ca-60r', []],
])('the query %j finds %j', (query, expectedNames) => {
  expect(searchPsets(query).map(({ pset }) => pset.name)).toEqual(expectedNames);
});

test('finds a backup by the serial of its tool', () => {
  const backup = createBackup('1', 'Night shift', NIGHT_SHIFT_BACKUP);

  expect(createBackupSearch([backup])('24f01873')).toEqual([backup]);
});
