export type DecimalErrorCode = 'empty' | 'not_a_number' | 'too_many_decimals';
type ParsedDecimal = { value: number } | { errorCode: DecimalErrorCode };

const DECIMAL_PATTERN = /^[+-]?(?:\d+\.?\d*|\.\d+)$/;
// Only these are normalised: NFKC on the whole text would also read "12²" as 122.
const FULL_WIDTH_PATTERN = /[０-９．，＋－]/g;

/**
 * Parses a typed number. One comma or one point is the decimal separator in every language.
 * Grouping is never accepted, so "1,000" has three decimals.
 */
export function parseDecimal(text: string, maxFractionDigits: number): ParsedDecimal {
  const normalizedText = text
    .trim()
    .replace(FULL_WIDTH_PATTERN, character => character.normalize('NFKC'))
    .replace(/[,。]/, '.');
  if (normalizedText === '') {
    return { errorCode: 'empty' };
  }
  const value = Number(normalizedText);
  if (!DECIMAL_PATTERN.test(normalizedText) || !Number.isFinite(value)) {
    return { errorCode: 'not_a_number' };
  }
  const [, fractionDigits = ''] = normalizedText.split('.');
  return fractionDigits.length > maxFractionDigits ? { errorCode: 'too_many_decimals' } : { value };
}

/** Rounds half up in decimal: 1.005 becomes 1.01, although its binary value is slightly lower. */
export function roundDecimal(value: number, fractionDigits: number): number {
  const scale = 10 ** fractionDigits;
  return Math.round(Number((value * scale).toPrecision(15))) / scale;
}
