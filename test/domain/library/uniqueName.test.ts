import { createUniqueName } from '@/domain/library/uniqueName';

test.each([
  ['keeps an unused name', 'Hinge', ['Latch'], 'Hinge'],
  ['takes the first unused number', 'Hinge', ['Hinge', 'Hinge (2)'], 'Hinge (3)'],
  ['counts on from a numbered name', 'Hinge (2)', ['Hinge (2)'], 'Hinge (3)'],
  ['keeps a year in brackets', 'Hub (2027)', ['Hub (2027)'], 'Hub (2027) (2)'],
  [
    'shortens a name to fit',
    'Door hinge upper M8',
    ['Door hinge upper M8'],
    'Door hinge upper (2)',
  ],
  ['never splits a surrogate pair', '🔩'.repeat(20), ['🔩'.repeat(20)], `${'🔩'.repeat(16)} (2)`],
])('%s', (_, name, usedNames, expected) => {
  expect(createUniqueName(name, 20, candidate => usedNames.includes(candidate))).toBe(expected);
});
