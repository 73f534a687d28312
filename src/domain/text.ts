/** Counts code points, so that an emoji or a rare Chinese character counts once. */
export function countCharacters(text: string): number {
  return [...text].length;
}

/** Removes case, accents and full-width forms, so that "Überhitzt" matches "uberhitzt". */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replaceAll('ß', 'ss')
    .trim();
}
