import { Buffer } from 'buffer';

import type { LogKind } from '@/domain/toolLog';

import { type LogEntry, parseLogLine, UNREADABLE_ENTRY } from './logEntry';

const LINE_FEED = 0x0a;

export interface LogPage {
  /** Newest first. */
  entries: LogEntry[];
  /** The file offset at which the next, older page ends; null after the oldest page. */
  nextEndOffset: number | null;
}

/** `bytes` starts at `startOffset` of a log file, which may be inside a line, and ends with a line. */
export function parseLogPage(kind: LogKind, bytes: Uint8Array, startOffset: number): LogPage {
  // The first line is skipped: it is the header, or its start is in the next page.
  const firstLineLength = bytes.subarray(0, -1).indexOf(LINE_FEED) + 1;
  const isOldestPage = startOffset === 0;
  if (firstLineLength === 0) {
    // The only line is the header, or is longer than a page.
    return isOldestPage
      ? { entries: [], nextEndOffset: null }
      : { entries: [UNREADABLE_ENTRY], nextEndOffset: startOffset };
  }
  const lines = Buffer.from(bytes).toString('utf8', firstLineLength).split(/\r?\n/);
  const entries = lines.filter(line => line !== '').map(line => parseLogLine(kind, line));
  return {
    entries: entries.reverse(),
    nextEndOffset: isOldestPage ? null : startOffset + firstLineLength,
  };
}
