/** Returns `name`, or the first of "name (2)", "name (3)", ... that is unused, within `maxLength`. */
export function createUniqueName(
  name: string,
  maxLength: number,
  isUsed: (candidate: string) => boolean,
): string {
  const stemCharacters = [...name.replace(/ \(\d{1,3}\)$/, '')];
  let candidate = name;
  for (let copyNumber = 2; isUsed(candidate); copyNumber++) {
    const suffix = ` (${copyNumber})`;
    const stem = stemCharacters.slice(0, maxLength - suffix.length).join('');
    candidate = stem.trimEnd() + suffix;
  }
  return candidate;
}
