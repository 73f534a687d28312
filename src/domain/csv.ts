import { format } from 'date-fns/format';
import Papa from 'papaparse';

export type CsvCell = string | number | Date | null;

/** Makes spreadsheets read the file as UTF-8. */
export const BYTE_ORDER_MARK = '\uFEFF';

/** Text that a spreadsheet would evaluate. A plain negative number is not a formula. */
const FORMULA_PATTERN = /^(?!-\d+(?:[.,]\d+)?$)(?:[\t\r]|\s*[=+\-@＝＋－＠])/;

/** Formats complete lines. Locales with a decimal comma get semicolons between the cells. */
export function formatCsvRows(rows: CsvCell[][], languageTag: string): string {
  if (rows.length === 0) {
    return '';
  }
  const hasDecimalComma = (0.5).toLocaleString(languageTag).includes(',');
  const text = Papa.unparse(
    rows.map(row => row.map(cell => formatCell(cell, hasDecimalComma))),
    { delimiter: hasDecimalComma ? ';' : ',', escapeFormulae: FORMULA_PATTERN },
  );
  return `${text}\r\n`;
}

/** ISO 8601 with the local offset. */
export function formatCsvTime(time: Date | number): string {
  return format(time, "yyyy-MM-dd'T'HH:mm:ssxxx");
}

function formatCell(cell: CsvCell, hasDecimalComma: boolean): string {
  if (cell instanceof Date) {
    return formatCsvTime(cell);
  }
  if (typeof cell === 'number') {
    return hasDecimalComma ? String(cell).replace('.', ',') : String(cell);
  }
  return cell ?? '';
}
