/** The same in every language. */
export const RESET_WORD = 'RESET';

/** Ignores surrounding spaces and full-width forms, which keyboards add by themselves. */
export function isResetWord(text: string): boolean {
  return text.normalize('NFKC').trim() === RESET_WORD;
}
