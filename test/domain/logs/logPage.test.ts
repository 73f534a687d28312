import { Buffer } from 'buffer';
import fc from 'fast-check';

import { parseLogPage } from '@/domain/logs/logPage';

const HEADER = 'time,error_code,cycle\n';
const OLDER_LINE = '2027-01-08T09:15:30.000Z,E001,\n';
const NEWER_LINE = '2027-01-08T09:15:31.000Z,E002,\n';

function parseText(text: string, startOffset = 0) {
  return parseLogPage('error', Buffer.from(text), startOffset);
}

test.each(['', HEADER])('the log %j has no entries', text => {
  expect(parseText(text)).toEqual({ entries: [], nextEndOffset: null });
});

test('leaves a partial first line to the next page', () => {
  expect(parseText(`E001,\n${NEWER_LINE}`, 100)).toMatchObject({
    entries: [{ errorCode: 'E002' }],
    nextEndOffset: 106,
  });
});

test.each([
  ['CRLF line ends', (text: string) => text.replaceAll('\n', '\r\n')],
  ['a byte order mark', (text: string) => `\uFEFF${text}`],
  ['no final line end', (text: string) => text.trimEnd()],
  ['blank lines', (text: string) => text.replaceAll('\n', '\n\n')],
])('reads a log with %s', (_description, transformText) => {
  const { entries } = parseText(transformText(HEADER + OLDER_LINE + NEWER_LINE));

  expect(entries).toMatchObject([{ errorCode: 'E002' }, { errorCode: 'E001' }]);
});

test('an unclosed quote affects only its own line', () => {
  const { entries } = parseText(`${HEADER}"${OLDER_LINE}${NEWER_LINE}`);

  expect(entries.map(entry => entry.kind)).toEqual(['error', 'unreadable']);
});

test('paging advances through arbitrary bytes', () => {
  fc.assert(
    fc.property(fc.uint8Array({ minLength: 1, size: 'large' }), bytes => {
      expect(parseLogPage('result', bytes, 100).nextEndOffset).toBeLessThan(100 + bytes.length);
    }),
  );
});
