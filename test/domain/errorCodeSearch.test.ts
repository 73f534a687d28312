import type { Severity } from '@/domain/errorCode';
import { createSearchIndex, searchErrorCodes } from '@/domain/errorCodeSearch';
import { createErrorCode } from '@test/fixtures/errorCodes';

const INDEX = createSearchIndex([
  createErrorCode({ code: 'E001', remedy: 'Remove the battery for 12 seconds.' }),
  createErrorCode({ code: 'E012', severity: 'fault' }),
  createErrorCode({ code: 'E015', title: 'Motor überhitzt', cause: 'Spiel zu groß' }),
  createErrorCode({ code: 'E031', title: 'Battery low', severity: 'warn' }),
  createErrorCode({ code: 'E120', title: '电机温度偏高' }),
]);

function findCodes(query: string, severity: Severity | null = null) {
  return searchErrorCodes(INDEX, { query, severity }).map(errorCode => errorCode.code);
}

test.each(['E012', 'e12', 'E 012', '12', '012', ' e-12 ', 'Ｅ０１２'])(
  '"%s" finds E012 first',
  query => {
    expect(findCodes(query)[0]).toBe('E012');
  },
);

test('ranks the exact code before a longer code, and both before a number in the text', () => {
  expect(findCodes('12')).toEqual(['E012', 'E120', 'E001']);
});

test('a partly typed code finds the codes that start with it', () => {
  expect(findCodes('E01')).toEqual(['E012', 'E015']);
});

test('ranks a title match before a remedy match', () => {
  expect(findCodes('battery')).toEqual(['E031', 'E001']);
});

test.each(['UBERHITZT', 'überhitzt', 'gross'])('"%s" ignores case and accents', query => {
  expect(findCodes(query)).toEqual(['E015']);
});

test('requires every word, in any order', () => {
  expect(findCodes('low  battery')).toEqual(['E031']);
});

test('finds a word inside Chinese text', () => {
  expect(findCodes('温度')).toEqual(['E120']);
});

test('treats regular expression syntax as text', () => {
  expect(findCodes('.*(')).toEqual([]);
});

test('an empty query lists every code in order', () => {
  expect(findCodes(' ')).toEqual(['E001', 'E012', 'E015', 'E031', 'E120']);
});

test('combines the severity with the query', () => {
  expect(findCodes('battery', 'warn')).toEqual(['E031']);
});
