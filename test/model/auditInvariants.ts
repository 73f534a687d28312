// Judges the audit log by the simulated tools' own memory.
import type { AuditEntry } from '@/domain/audit';

import type { ObservedTool } from './ObservedTool';
import type { ReportedOutcome } from './runDisturbed';
import type { Write } from './writeOperations';

export interface Attempt extends Write {
  tool: ObservedTool;
  /** Unique, and stored with each audit entry of this attempt. */
  technicianName: string;
  reportedOutcome: ReportedOutcome;
  /** The app was killed or the disk filled up, so the attempt may not have been stored. */
  wasStorageLost: boolean;
  /** The serials of the tools that received a write command during the attempt. */
  receivingSerials: string[];
  /** The indexes in `tool.versions` that were current when the attempt started and ended. */
  startIndex: number;
  endIndex: number;
}

/** Call it after every tool has been connected again. Returns each attempt's audited outcome. */
export function checkAuditLog(attempts: Attempt[], auditEntries: AuditEntry[]): string[] {
  const entriesByAttempt = attempts.map(({ technicianName }) =>
    auditEntries.filter(entry => entry.technicianName === technicianName),
  );
  expect(entriesByAttempt.flat()).toHaveLength(auditEntries.length);
  attempts.forEach((attempt, index) => checkAttempt(attempt, entriesByAttempt[index]!));
  return entriesByAttempt.map(entries =>
    entries.map(entry => entry.failureCode ?? 'ok').join(', '),
  );
}

function checkAttempt(attempt: Attempt, entries: AuditEntry[]) {
  checkEntryCount(attempt, entries);
  checkSerial(attempt, entries);
  checkReportedSuccess(attempt, entries);
  for (const entry of entries) {
    checkEntryOutcome(attempt, entry);
    checkEntryDetail(attempt, entry);
  }
}

/** One entry, plus a linked one if it was unconfirmed. Without an entry, nothing was sent. */
function checkEntryCount(attempt: Attempt, entries: AuditEntry[]) {
  const [entry] = entries;
  if (!entry) {
    const { wasStorageLost, receivingSerials } = attempt;
    expect({ wasStorageLost, receivingSerials }).toEqual({
      wasStorageLost: true,
      receivingSerials: [],
    });
    return;
  }
  const expectedLinks = entry.failureCode === 'not_confirmed' ? [null, entry.id] : [null];
  expect(entries.map(({ linkedEntryId }) => linkedEntryId)).toEqual(expectedLinks);
}

function checkSerial({ tool, receivingSerials }: Attempt, entries: AuditEntry[]) {
  const serials = [...receivingSerials, ...entries.map(entry => entry.toolSerial)];
  expect(serials.filter(serial => serial !== tool.memory.serial)).toEqual([]);
}

function checkReportedSuccess({ reportedOutcome }: Attempt, entries: AuditEntry[]) {
  if (reportedOutcome === 'ok') {
    expect(entries.at(-1)?.result).toBe('ok');
  }
}

function checkEntryOutcome(attempt: Attempt, entry: AuditEntry) {
  const { failureCode } = entry;
  const hasChangedTool = findWriteIndex(attempt) !== null;
  const heldFlags = listReadableValues(attempt, entry).map(values => attempt.isHeldBy(values));
  if (failureCode === null) {
    expect(heldFlags).toContain(true);
  } else if (failureCode === 'read_back_mismatch') {
    expect(heldFlags).toContain(false);
  } else if (failureCode === 'not_applied' && hasChangedTool) {
    // The tool stored another value, or was changed elsewhere before it was connected again.
    expect(heldFlags).toContain(false);
  } else if (failureCode !== 'not_confirmed') {
    // Every other failure tells the user that the tool is unchanged.
    expect({ failureCode, hasChangedTool }).toEqual({ failureCode, hasChangedTool: false });
  }
}

function checkEntryDetail(attempt: Attempt, { detail }: AuditEntry) {
  const writeIndex = findWriteIndex(attempt);
  if (writeIndex !== null) {
    const previous = attempt.tool.versions[writeIndex - 1]!.values;
    expect(detail).toMatchObject(attempt.getExpectedDetail(previous));
  }
}

/** The index of the version that the attempt wrote; null if it changed nothing. */
function findWriteIndex({ tool, startIndex, endIndex }: Attempt) {
  const index = tool.versions
    .slice(0, endIndex + 1)
    .findLastIndex(version => version.isWrittenByApp);
  return index > startIndex ? index : null;
}

/** The values that the entry's read-back can have seen. A linked one precedes the next write. */
function listReadableValues(attempt: Attempt, { linkedEntryId }: AuditEntry) {
  const { tool, startIndex, endIndex } = attempt;
  const nextWriteIndex = tool.versions.findIndex(
    (version, index) => index > endIndex && version.isWrittenByApp,
  );
  const linkedEndIndex = nextWriteIndex === -1 ? Infinity : nextWriteIndex - 1;
  const lastIndex = linkedEntryId === null ? endIndex : linkedEndIndex;
  return tool.versions
    .slice(findWriteIndex(attempt) ?? startIndex, lastIndex + 1)
    .map(version => version.values);
}
