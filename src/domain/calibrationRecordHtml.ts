import escapeHtml from 'escape-html';

export interface RecordSection {
  title: string;
  facts: { label: string; value: string }[];
  /** The first row is the header. */
  table?: string[][];
}

/** A calibration record in the user's words, for the screen and for print. */
export interface RecordDocument {
  languageTag: string;
  title: string;
  outcome: string;
  outcomeDetail: string;
  sections: RecordSection[];
  signatureLabel: string;
}

const STYLE_SHEET = `
  @page { margin: 16mm; }
  body { max-width: 46em; margin: 2em auto; padding: 0 1em; font: 10pt/1.35 system-ui, sans-serif; }
  header { display: flex; justify-content: space-between; align-items: baseline; border-bottom: 2px solid; }
  header span { font-weight: 700; letter-spacing: 0.3em; }
  h1 { margin: 0 0 0.3em; font-size: 1.7em; }
  h2 { margin: 1.2em 0 0.3em; font-size: 1.1em; }
  section { break-inside: avoid; }
  table { width: 100%; border-collapse: collapse; table-layout: fixed; }
  th, td { padding: 0.22em 0; border-bottom: 1px solid lightgray; text-align: left; overflow-wrap: anywhere; }
  th { color: dimgray; font-weight: 400; }
  .outcome { padding: 0.7em 1em; border: 1px solid; border-radius: 6px; }
  .outcome strong { display: block; font-size: 1.25em; }
  footer { width: 50%; margin-top: 4em; border-top: 1px solid; color: dimgray; }
  @media print { body { margin: 0 auto; } }
`;

/** A self-contained, printable page. Every text is escaped. */
export function formatRecordHtml(record: RecordDocument): string {
  return `<!doctype html>
<html lang="${escapeHtml(record.languageTag)}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
${formatElement('title', record.title)}
<style>${STYLE_SHEET}</style>
</head>
<body>
<header>${formatElement('h1', record.title)}<span>SNUGPOINT</span></header>
<p class="outcome">${formatElement('strong', record.outcome)}${escapeHtml(record.outcomeDetail)}</p>
${record.sections.map(formatSection).join('\n')}
${formatElement('footer', record.signatureLabel)}
</body>
</html>
`;
}

function formatSection({ title, facts, table = [] }: RecordSection): string {
  const readingRows = table.map((cells, rowIndex) =>
    cells.map(cell => formatElement(rowIndex === 0 ? 'th' : 'td', cell)),
  );
  const factRows = facts.map(({ label, value }) => [
    formatElement('th', label),
    formatElement('td', value),
  ]);
  const tables = [readingRows, factRows].filter(rows => rows.length > 0).map(formatTable);
  return `<section>${formatElement('h2', title)}${tables.join('')}</section>`;
}

function formatTable(rows: string[][]): string {
  return `<table>${rows.map(cells => `<tr>${cells.join('')}</tr>`).join('')}</table>`;
}

function formatElement(tagName: string, text: string): string {
  return `<${tagName}>${escapeHtml(text)}</${tagName}>`;
}
