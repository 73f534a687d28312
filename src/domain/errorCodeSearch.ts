import type { ErrorCode, Severity } from './errorCode';
import { normalizeSearchText } from './text';

/** Matches "e12", "e 012", "e-012" and "12", and captures the digits. */
const CODE_QUERY_PATTERN = /^e?[\s-]*(\d+)$/;

/** An entry with its text normalised in advance, so that a keystroke only compares strings. */
export interface SearchableErrorCode {
  errorCode: ErrorCode;
  /** "012" for E012. */
  paddedDigits: string;
  /** "12" for E012. */
  unpaddedDigits: string;
  titleText: string;
  fullText: string;
}

export interface ErrorCodeFilter {
  query: string;
  /** Null matches every severity. */
  severity: Severity | null;
}

export function createSearchIndex(errorCodes: ErrorCode[]): SearchableErrorCode[] {
  return errorCodes.map(errorCode => {
    const { code, title, cause, remedy } = errorCode;
    const paddedDigits = code.replace(/\D/g, '');
    const titleText = normalizeSearchText(`${code} ${title}`);
    const fullText = `${titleText} ${normalizeSearchText(`${cause} ${remedy}`)}`;
    return {
      errorCode,
      paddedDigits,
      unpaddedDigits: String(Number(paddedDigits)),
      titleText,
      fullText,
    };
  });
}

/** Returns the exact code first, then partly typed codes, then title matches, then the rest. */
export function searchErrorCodes(
  index: SearchableErrorCode[],
  { query, severity }: ErrorCodeFilter,
): ErrorCode[] {
  const normalizedQuery = normalizeSearchText(query);
  const digits = CODE_QUERY_PATTERN.exec(normalizedQuery)?.[1];
  const words = normalizedQuery.split(/\s+/);
  const terms = digits ? [words.join('')] : words;

  const exactMatches: ErrorCode[] = [];
  const prefixMatches: ErrorCode[] = [];
  const titleMatches: ErrorCode[] = [];
  const textMatches: ErrorCode[] = [];
  for (const { errorCode, paddedDigits, unpaddedDigits, titleText, fullText } of index) {
    if (severity && errorCode.severity !== severity) {
      continue;
    }
    if (digits === paddedDigits || digits === unpaddedDigits) {
      exactMatches.push(errorCode);
    } else if (digits && (paddedDigits.startsWith(digits) || unpaddedDigits.startsWith(digits))) {
      prefixMatches.push(errorCode);
    } else if (containsEveryTerm(fullText, terms)) {
      (containsEveryTerm(titleText, terms) ? titleMatches : textMatches).push(errorCode);
    }
  }
  return exactMatches.concat(prefixMatches, titleMatches, textMatches);
}

function containsEveryTerm(text: string, terms: string[]): boolean {
  return terms.every(term => text.includes(term));
}
