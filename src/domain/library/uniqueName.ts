/** Returns `name`, or the first of "name (2)", "name (3)", ... that is unused and fits `maxLength`. */
export function createUniqueName(name: string, usedNames: Set<string>, maxLength: number): string {
  const stemCharacters = [...name.replace(/ \(\d+\)$/, '')];
  let candidate = name;
  for (let copyNumber = 2; usedNames.has(candidate); copyNumber++) {
    const suffix = ` (${copyNumber})`;
    const stem = stemCharacters.slice(0, maxLength - suffix.length).join('');
    candidate = stem.trimEnd() + suffix;
  }
  return candidate;
}
