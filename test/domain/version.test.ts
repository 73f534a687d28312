import { compareVersions } from '@/domain/version';

test.each([
  ['2.10.0', '2.9.0', 1],
  ['2.9.0', '2.10.0', -1],
  ['2.9', '2.9.0', 0],
  ['2.9', '2.9.1', -1],
  ['10', '9.99.99', 1],
])('compares %s with %s as %i', (left, right, expectedOrder) => {
  expect(compareVersions(left, right)).toBe(expectedOrder);
});
